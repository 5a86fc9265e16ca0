import { applyCatalogUpdate } from '@/services/catalogUpdate';
import type { KeyValueStorage, Repository } from '@/types/repository';
import { COLLECTION_NAMES, type WorkshopChanges } from '@/types/workshop';

import { mergeChanges } from './storage/changes';
import { createEntryReader } from './storage/entryReader';
import {
  createTransactionWriter,
  getCommittedValues,
  type TransactionWriter,
} from './storage/journal';
import { getPageChanges } from './storage/pages';
import { parseSnapshot, type Snapshot } from './storage/snapshot';

interface Connection {
  snapshot: Snapshot;
  writeTransaction: TransactionWriter;
}

/** docs/storage.md describes the stored format. */
export function createRepository(storage: KeyValueStorage): Repository {
  const readEntries = createEntryReader(storage);
  let connection: Connection | undefined;

  async function openConnection(): Promise<Connection> {
    const { keys, values } = await readEntries();
    return {
      snapshot: parseSnapshot({ keys, values: getCommittedValues(values) }),
      writeTransaction: createTransactionWriter(storage, values),
    };
  }

  async function getConnection(): Promise<Connection> {
    connection ??= await openConnection();
    return connection;
  }

  async function saveAll(collections: WorkshopChanges): Promise<void> {
    const { snapshot, writeTransaction } = await getConnection();
    const data = { ...snapshot.data, ...collections };
    const changedNames = COLLECTION_NAMES.filter((name) => data[name] !== snapshot.data[name]);
    const changes = mergeChanges([
      ...snapshot.pendingChanges,
      ...changedNames.flatMap((name) => getPageChanges(name, snapshot.data[name], data[name])),
    ]);
    if (changes.length > 0) {
      await writeTransaction(changes);
    }
    snapshot.data = data;
    snapshot.pendingChanges = [];
  }

  return {
    async open() {
      connection = undefined;
      const { snapshot } = await getConnection();
      return { hasCorruptData: snapshot.hasCorruptData };
    },
    async load(collection) {
      const { snapshot } = await getConnection();
      return snapshot.data[collection];
    },
    save: (collection, records) => saveAll({ [collection]: records }),
    saveAll,
    async upsertBundled(catalog, contentVersion) {
      const { snapshot } = await getConnection();
      await saveAll(applyCatalogUpdate(snapshot.data, { ...catalog, contentVersion }));
    },
  };
}
