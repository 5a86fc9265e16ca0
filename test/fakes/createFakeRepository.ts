import { applyCatalogUpdate } from '@/services/catalogUpdate';
import type { Repository } from '@/types/repository';
import {
  COLLECTION_NAMES,
  EMPTY_WORKSHOP_DATA,
  RECORD_SCHEMAS,
  type WorkshopChanges,
  type WorkshopData,
} from '@/types/workshop';

export interface FakeRepository extends Repository {
  failNextWrite(): void;
  /** Pass a `NewerFormatError` to simulate data from a later release. */
  failNextRead(error?: Error): void;
}

/** Like the real repository, the fake rejects a changed record that its schema rejects. */
function assertChangedRecordsValid(previous: WorkshopData, next: WorkshopData): void {
  const changedNames = COLLECTION_NAMES.filter((name) => next[name] !== previous[name]);
  for (const name of changedNames) {
    next[name]
      .filter((record, index) => record !== previous[name][index])
      .forEach((record) => RECORD_SCHEMAS[name].parse(record));
  }
}

export function createFakeRepository(initialData: Partial<WorkshopData> = {}): FakeRepository {
  let data: WorkshopData = { ...EMPTY_WORKSHOP_DATA, ...initialData };
  const scheduledErrors = new Map<'read' | 'write', Error>();

  function throwScheduledError(operation: 'read' | 'write'): void {
    const error = scheduledErrors.get(operation);
    scheduledErrors.delete(operation);
    if (error) {
      throw error;
    }
  }

  async function saveAll(changes: WorkshopChanges): Promise<void> {
    throwScheduledError('write');
    const next = { ...data, ...changes };
    assertChangedRecordsValid(data, next);
    data = next;
  }

  return {
    async open() {
      throwScheduledError('read');
      return { hasCorruptData: false };
    },
    async load(collection) {
      throwScheduledError('read');
      return data[collection];
    },
    save: (collection, records) => saveAll({ [collection]: records }),
    saveAll,
    upsertBundled: (catalog, contentVersion) =>
      saveAll(applyCatalogUpdate(data, { ...catalog, contentVersion })),
    failNextWrite() {
      scheduledErrors.set('write', new Error('Simulated write failure'));
    },
    failNextRead(error = new Error('Simulated read failure')) {
      scheduledErrors.set('read', error);
    },
  };
}
