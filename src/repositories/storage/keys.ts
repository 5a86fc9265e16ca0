import type { CollectionName } from '@/types/workshop';

/** Every release stores its format version at this key, as a decimal integer. */
export const VERSION_KEY = 'formatVersion';
/** Present from the start of a transaction until its commit. */
export const TRANSACTION_KEY = 'transaction';
export const JOURNAL_KEY_PREFIX = 'journal:';
export const BACKUP_KEY_PREFIX = 'backup:';

const PAGE_SUFFIX_PATTERN = /^(?::([1-9]\d*))?$/;

/** `stepLogs`, `stepLogs:1`, `stepLogs:2` and so on. */
export function getPageKey(collection: CollectionName, pageIndex: number): string {
  return pageIndex === 0 ? collection : `${collection}:${pageIndex}`;
}

/** The page indexes of `collection` that occur in `keys`, in ascending order. */
export function findPageIndexes(collection: CollectionName, keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(collection))
    .map((key) => PAGE_SUFFIX_PATTERN.exec(key.slice(collection.length)))
    .filter((match) => match !== null)
    .map((match) => Number(match[1] ?? 0))
    .sort((first, second) => first - second);
}

/** Numbered, so that a second corruption of `key` doesn't overwrite the first backup. */
export function getUnusedBackupKey(key: string, usedKeys: readonly string[]): string {
  let backupNumber = 1;
  while (usedKeys.includes(`${BACKUP_KEY_PREFIX}${backupNumber}:${key}`)) {
    backupNumber += 1;
  }
  return `${BACKUP_KEY_PREFIX}${backupNumber}:${key}`;
}
