import { NewerFormatError } from '@/types/repository';
import {
  COLLECTION_NAMES,
  EMPTY_WORKSHOP_DATA,
  type CollectionName,
  type WorkshopData,
} from '@/types/workshop';

import type { StoredEntries } from './entryReader';
import type { Change } from './journal';
import { findPageIndexes, getPageKey, getUnusedBackupKey, VERSION_KEY } from './keys';
import { countPages, RECORDS_PER_PAGE, serializePage } from './pages';
import { areRecordsValid } from './validation';

const FORMAT_VERSION = 1;

export interface Snapshot {
  data: WorkshopData;
  /** What storage lacks to match `data`: the first pages of a fresh install, or a repair. */
  pendingChanges: readonly Change[];
  hasCorruptData: boolean;
}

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
  if (areRecordsValid(collection, candidates)) {
    return { records: candidates, isValid: true };
  }
  const records = candidates.filter((candidate) => areRecordsValid(collection, [candidate]));
  return { records, isValid: false };
}

function createChange(stored: StoredEntries, key: string, value: string | undefined): Change {
  return { key, previousValue: stored.values.get(key), value };
}

function createBackupChange(stored: StoredEntries, key: string): Change {
  return createChange(stored, getUnusedBackupKey(key, stored.keys), stored.values.get(key));
}

function parseCollection(stored: StoredEntries, collection: CollectionName): ParsedCollection {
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

function getVersionChanges(stored: StoredEntries): Change[] {
  const version = Number(stored.values.get(VERSION_KEY));
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(version, FORMAT_VERSION);
  }
  if (version === FORMAT_VERSION) {
    return [];
  }
  const change = createChange(stored, VERSION_KEY, String(FORMAT_VERSION));
  const isCorrupt = stored.values.has(VERSION_KEY);
  return isCorrupt ? [createBackupChange(stored, VERSION_KEY), change] : [change];
}

/** Keeps every valid record. Throws `NewerFormatError` for data that a later release wrote. */
export function parseSnapshot(stored: StoredEntries): Snapshot {
  let data = EMPTY_WORKSHOP_DATA;
  const pendingChanges = getVersionChanges(stored);
  for (const name of COLLECTION_NAMES) {
    const { records, repairChanges } = parseCollection(stored, name);
    data = { ...data, [name]: records };
    pendingChanges.push(...repairChanges);
  }

  const isFreshInstall = ![VERSION_KEY, ...COLLECTION_NAMES].some((key) => stored.values.has(key));
  return { data, pendingChanges, hasCorruptData: !isFreshInstall && pendingChanges.length > 0 };
}
