import type { KeyValueStorage } from '@/types/repository';

import type { Change } from './changes';
import { JOURNAL_KEY_PREFIX, TRANSACTION_KEY } from './keys';

/** Applies every change or, if it rejects or the process dies before the commit, none. */
export type TransactionWriter = (changes: readonly Change[]) => Promise<void>;

type Write = readonly [key: string, value: string | undefined];

/** The journal entry of a key that was absent before the transaction. */
const ABSENT_VALUE = 'absent';
const OPEN_TRANSACTION: Write = [TRANSACTION_KEY, 'open'];

function findJournalKeys(values: ReadonlyMap<string, string>): string[] {
  return [...values.keys()].filter((key) => key.startsWith(JOURNAL_KEY_PREFIX));
}

/** The writes that undo the open transaction. Without one, journal entries are obsolete. */
function findRollbackWrites(values: ReadonlyMap<string, string>): Write[] {
  const journalKeys = values.has(TRANSACTION_KEY) ? findJournalKeys(values) : [];
  return journalKeys.map((journalKey) => {
    const entry = values.get(journalKey);
    const key = journalKey.slice(JOURNAL_KEY_PREFIX.length);
    return [key, entry === ABSENT_VALUE ? undefined : entry];
  });
}

async function applyWrites(storage: KeyValueStorage, writes: readonly Write[]): Promise<void> {
  const entries = writes.filter((write): write is [string, string] => write[1] !== undefined);
  const removedKeys = writes.filter(([, value]) => value === undefined).map(([key]) => key);
  if (entries.length > 0) {
    await storage.multiSet(entries);
  }
  if (removedKeys.length > 0) {
    await storage.multiRemove(removedKeys);
  }
}

async function commitTransaction(storage: KeyValueStorage): Promise<void> {
  try {
    await storage.multiRemove([TRANSACTION_KEY]);
  } catch (error) {
    // iOS keeps the rejected removal in memory and may persist it later, which would commit a
    // save that was reported as failed. This write replaces it there, even if it is rejected too.
    await applyWrites(storage, [OPEN_TRANSACTION]);
    throw error;
  }
}

/** Undoes an open transaction in memory only, so that launch needs no free disk space. */
export function getCommittedValues(values: ReadonlyMap<string, string>): Map<string, string> {
  const committedValues = new Map(values);
  for (const [key, value] of findRollbackWrites(values)) {
    if (value === undefined) {
      committedValues.delete(key);
    } else {
      committedValues.set(key, value);
    }
  }
  return committedValues;
}

/** `values` is what `storage` holds now, including the journal that an earlier process left. */
export function createTransactionWriter(
  storage: KeyValueStorage,
  values: ReadonlyMap<string, string>,
): TransactionWriter {
  let journalKeys = findJournalKeys(values);
  let rollbackWrites = findRollbackWrites(values);

  /** Each step is forgotten only once it succeeds, so a failed rollback is repeated. */
  async function resolveJournal(): Promise<void> {
    if (rollbackWrites.length > 0) {
      // Rewriting the marker makes iOS persist its manifest of keys before the journal is removed.
      await applyWrites(storage, [...rollbackWrites, OPEN_TRANSACTION]);
      rollbackWrites = [];
    }
    if (journalKeys.length > 0) {
      await storage.multiRemove([TRANSACTION_KEY, ...journalKeys]);
      journalKeys = [];
    }
  }

  return async (changes) => {
    await resolveJournal();

    const journalWrites = changes.map(({ key, previousValue }): Write => [
      JOURNAL_KEY_PREFIX + key,
      previousValue ?? ABSENT_VALUE,
    ]);
    journalKeys = journalWrites.map(([key]) => key);
    await applyWrites(storage, [...journalWrites, OPEN_TRANSACTION]);

    rollbackWrites = changes.map(({ key, previousValue }) => [key, previousValue]);
    const writes = changes.map(({ key, value }): Write => [key, value]);
    await applyWrites(storage, writes);
    await commitTransaction(storage);
    rollbackWrites = [];

    // The save has succeeded either way: the next transaction repeats a failed cleanup.
    await Promise.allSettled([resolveJournal()]);
  };
}
