import type { StoredEntries } from './entryReader';
import { getUnusedBackupKey } from './keys';

/** `undefined` means that the key is absent. */
export interface Change {
  key: string;
  previousValue: string | undefined;
  value: string | undefined;
}

export function createChange(
  stored: StoredEntries,
  key: string,
  value: string | undefined,
): Change {
  return { key, previousValue: stored.values.get(key), value };
}

export function createBackupChange(stored: StoredEntries, key: string): Change {
  return createChange(stored, getUnusedBackupKey(key, stored.keys), stored.values.get(key));
}

/** One change per key, from its first `previousValue` to its last `value`. */
export function mergeChanges(changes: readonly Change[]): Change[] {
  const changesByKey = new Map<string, Change>();
  for (const change of changes) {
    const { previousValue } = changesByKey.get(change.key) ?? change;
    changesByKey.set(change.key, { ...change, previousValue });
  }
  return [...changesByKey.values()].filter((change) => change.value !== change.previousValue);
}
