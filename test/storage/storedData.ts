import { createRepository } from '@/repositories/createRepository';
import { loadAllCollections } from '@/repositories/loadAllCollections';
import { applyCatalogUpdate } from '@/services/catalogUpdate';
import type { BundledCatalog, WorkshopChanges, WorkshopData } from '@/types/workshop';
import { createBlueprintContent, createData } from '@test/factories';
import { createFakeStorage, type FakeStorage } from '@test/fakes/createFakeStorage';

export const BUNDLED_ID = 'tower';

export function createCatalog(contentVersion = 1, stepCount = 20): BundledCatalog {
  return {
    contentVersion,
    ...createBlueprintContent({ id: BUNDLED_ID, source: 'bundled', title: 'Tower', stepCount }),
  };
}

/** Storage as an earlier launch left it: `createCatalog()` and the records of `sources`. */
export async function createSeededStorage(...sources: WorkshopChanges[]): Promise<FakeStorage> {
  const storage = createFakeStorage();
  const data = createData(...sources);
  await createRepository(storage).saveAll({
    ...data,
    ...applyCatalogUpdate(data, createCatalog()),
  });
  return storage.restartProcess();
}

/** The records that the next process reads, before any launch rule. */
export function readStoredData(storage: FakeStorage): Promise<WorkshopData> {
  return loadAllCollections(createRepository(storage.restartProcess()));
}

/** The raw values that the next process reads, by key. */
export async function readStoredValues(
  storage: FakeStorage,
): Promise<Record<string, string | null>> {
  const restartedStorage = storage.restartProcess();
  return Object.fromEntries(await restartedStorage.multiGet(await restartedStorage.getAllKeys()));
}
