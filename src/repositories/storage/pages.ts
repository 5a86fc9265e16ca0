import type { CollectionName } from '@/types/workshop';

import type { Change } from './changes';
import { getPageKey } from './keys';
import { assertRecordsValid } from './validation';

/** Android writes a value of about 2 MB, and then rejects every read of it. */
const MAX_VALUE_BYTES = 1_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * Part of the stored format. A page stays under `MAX_VALUE_BYTES` when every text field is at its
 * maximum length and every character is a 6-byte JSON escape.
 */
export const RECORDS_PER_PAGE: Record<CollectionName, number> = {
  blueprints: 100,
  parts: 500,
  steps: 200,
  stepParts: 1000,
  favorites: 200,
  sessions: 50,
  partChecks: 200,
  stepLogs: 200,
  archivedStepLogs: 500,
  notes: 50,
  history: 100,
  settings: 10,
  drafts: 3,
  draftParts: 100,
  draftSteps: 25,
  draftStepParts: 200,
};

/** The last page is never full, and may be empty, so a reader can tell that a page is missing. */
export function countPages(collection: CollectionName, recordCount: number): number {
  return Math.floor(recordCount / RECORDS_PER_PAGE[collection]) + 1;
}

/** Returns `undefined` for a page past the end of `records`. */
export function serializePage(
  collection: CollectionName,
  records: readonly object[],
  pageIndex: number,
): string | undefined {
  if (pageIndex >= countPages(collection, records.length)) {
    return undefined;
  }
  const pageSize = RECORDS_PER_PAGE[collection];
  return JSON.stringify(records.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize));
}

/** Ids and URIs have no maximum length, so `RECORDS_PER_PAGE` alone doesn't enforce the limit. */
function assertWithinValueLimit({ key, value = '' }: Change): void {
  const canExceedLimit = value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (canExceedLimit && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new Error(`Page ${key} exceeds the limit of ${MAX_VALUE_BYTES} bytes`);
  }
}

function findChangedIndexes(previous: readonly object[], next: readonly object[]): number[] {
  const changedIndexes = [];
  const recordCount = Math.max(previous.length, next.length);
  for (let index = 0; index < recordCount; index += 1) {
    if (previous[index] !== next[index]) {
      changedIndexes.push(index);
    }
  }
  return changedIndexes;
}

/** The pages in which a record differs by reference. Throws if one could not be loaded again. */
export function getPageChanges(
  collection: CollectionName,
  previous: readonly object[],
  next: readonly object[],
): Change[] {
  const changedIndexes = findChangedIndexes(previous, next);
  const writtenIndexes = changedIndexes.filter((index) => index < next.length);
  assertRecordsValid(collection, next, writtenIndexes);

  // An empty last page has no changed record, but is added or removed when the length changes.
  const endIndexes = previous.length === next.length ? [] : [previous.length, next.length];
  const pageIndexes = [...changedIndexes, ...endIndexes].map((index) =>
    Math.floor(index / RECORDS_PER_PAGE[collection]),
  );
  const changes = [...new Set(pageIndexes)].map((pageIndex) => ({
    key: getPageKey(collection, pageIndex),
    previousValue: serializePage(collection, previous, pageIndex),
    value: serializePage(collection, next, pageIndex),
  }));
  changes.forEach(assertWithinValueLimit);
  return changes;
}
