import type { KeyValueStorage } from '@/types/repository';

import { BACKUP_KEY_PREFIX } from './keys';

export interface StoredEntries {
  keys: readonly string[];
  /** Without the backups, which the app never reads. */
  values: ReadonlyMap<string, string>;
}

/**
 * When iOS cannot read a value, it rejects once and then omits that key until the process restarts.
 * A retry would take the value for missing and overwrite it, so the reader keeps rejecting instead.
 */
export function createEntryReader(storage: KeyValueStorage): () => Promise<StoredEntries> {
  let unreadKeys: readonly string[] = [];

  return async () => {
    const keys = await storage.getAllKeys();
    const omittedKey = unreadKeys.find((key) => !keys.includes(key));
    if (omittedKey) {
      throw new Error(`Key ${omittedKey} is no longer listed after a rejected read`);
    }

    unreadKeys = keys.filter((key) => !key.startsWith(BACKUP_KEY_PREFIX));
    const entries = await storage.multiGet(unreadKeys);
    unreadKeys = [];

    const values = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    return { keys, values: new Map(values) };
  };
}
