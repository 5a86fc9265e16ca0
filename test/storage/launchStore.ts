import { createRepository } from '@/repositories/createRepository';
import { createWorkshopStore, type StoreDependencies } from '@/store/workshopStore';
import type { KeyValueStorage } from '@/types/repository';
import { START_TIME } from '@test/factories';

import { createCatalog } from './storedData';

/** The real store and repository. By default, equal actions give equal ids and timestamps. */
export async function launchStore(
  storage: KeyValueStorage,
  overrides: Partial<StoreDependencies> = {},
) {
  let idCount = 0;
  const listeners = { onSaveFailed: jest.fn(), onDataRepaired: jest.fn() };
  const store = createWorkshopStore(
    {
      repository: createRepository(storage),
      bundledCatalog: createCatalog(),
      getCurrentTime: () => new Date(START_TIME),
      generateId: () => `generated-${++idCount}`,
      ...overrides,
    },
    listeners,
  );
  const { load, dispatch } = store.getState();
  await load();
  return {
    ...listeners,
    load,
    dispatch,
    getStatus: () => store.getState().status,
    getData: () => store.getState().data,
  };
}
