import type { CollectionName } from '@/types/workshop';

import { createBackupChange, createChange, type Change } from './changes';
import type { StoredEntries } from './entryReader';
import { findPageIndexes, getPageKey } from './keys';
import { countPages, RECORDS_PER_PAGE, serializePage } from './pages';
import { isRecordValid } from './validation';

interface ParsedPage {
  records: object[];
  isValid: boolean;
}

interface ParsedCollection {
  records: object[];
  repairChanges: Change[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parsePage(collection: CollectionName, value = ''): ParsedPage {
  const candidates = parseJson(value);
  if (!Array.isArray(candidates)) {
    return { records: [], isValid: false };
  }
  const records = candidates.filter((candidate) => isRecordValid(collection, candidate));
  return { records, isValid: records.length === candidates.length };
}

/** The valid records, and the changes that back up and repair corrupt or missing pages. */
export function parseCollection(
  stored: StoredEntries,
  collection: CollectionName,
): ParsedCollection {
  const storedIndexes = findPageIndexes(collection, [...stored.values.keys()]);
  const pageKeys = storedIndexes.map((pageIndex) => getPageKey(collection, pageIndex));
  const pages = pageKeys.map((key) => parsePage(collection, stored.values.get(key)));
  // `concat` copies whole arrays, where `flatMap` appends one record at a time.
  const records = ([] as object[]).concat(...pages.map((page) => page.records));

  const corruptKeys = pageKeys.filter((_, index) => !pages[index].isValid);
  const expectedIndexes = [...Array(countPages(collection, records.length)).keys()];
  const hasEveryPage =
    storedIndexes.join() === expectedIndexes.join() &&
    pages.slice(0, -1).every((page) => page.records.length === RECORDS_PER_PAGE[collection]);
  if (corruptKeys.length === 0 && hasEveryPage) {
    return { records, repairChanges: [] };
  }

  // The remaining records move up, so every page is rewritten and the surplus ones are removed.
  const pageChanges = [...new Set([...expectedIndexes, ...storedIndexes])].map((pageIndex) => {
    const value = serializePage(collection, records, pageIndex);
    return createChange(stored, getPageKey(collection, pageIndex), value);
  });
  const backupChanges = corruptKeys.map((key) => createBackupChange(stored, key));
  return { records, repairChanges: [...backupChanges, ...pageChanges] };
}
