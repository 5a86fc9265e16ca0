import { createBlueprintContent, createHistoryEntry } from '@test/factories';
import { createFakeRepository, type FakeRepository } from '@test/fakes/createFakeRepository';

import { bundledCatalog } from '@/repositories/bundledCatalog';
import { applyCatalogUpdate } from '@/services/catalogUpdate';
import type { AppDependencies } from '@/types/dependencies';
import { NewerFormatError } from '@/types/repository';
import { EMPTY_WORKSHOP_DATA } from '@/types/workshop';

import { createLongTextData } from './sampleData/longTextData';
import { createSampleData } from './sampleData/sampleData';
import { createMemoryImageStore } from './standIns/createMemoryImageStore';
import { deniedPhotoPicker } from './standIns/deniedPhotoPicker';

type Scenario = () => Partial<AppDependencies>;

/** Holds the bundled catalog already, so that launch writes nothing. */
function createInstalledRepository(): FakeRepository {
  return createFakeRepository(applyCatalogUpdate(EMPTY_WORKSHOP_DATA, bundledCatalog));
}

const SCENARIOS: Record<string, Scenario | undefined> = {
  empty: () => ({}),
  sample: () => ({ repository: createFakeRepository(createSampleData(new Date())) }),
  'long-text': () => ({ repository: createFakeRepository(createLongTextData(new Date())) }),
  'photo-denied': () => ({ photoPicker: deniedPhotoPicker }),
  'write-fails': () => {
    const repository = createInstalledRepository();
    repository.failNextWrite();
    return { repository };
  },
  'disk-full': () => ({
    repository: {
      ...createFakeRepository(createSampleData(new Date())),
      saveAll: () => Promise.reject(new Error('Simulated full disk')),
    },
  }),
  'read-fails': () => {
    const repository = createInstalledRepository();
    repository.failNextRead();
    return { repository };
  },
  'newer-format': () => {
    const repository = createInstalledRepository();
    repository.failNextRead(new NewerFormatError(2, 1));
    return { repository };
  },
  'corrupt-data': () => ({
    repository: { ...createInstalledRepository(), open: async () => ({ hasCorruptData: true }) },
  }),
  'incomplete-blueprint': () => ({
    repository: createFakeRepository({
      ...createBlueprintContent(),
      steps: [],
      history: [createHistoryEntry()],
    }),
  }),
  // The long-text blueprint's cover is a photo, so the Catalog throws while it renders.
  'render-fails': () => ({
    repository: createFakeRepository(createLongTextData(new Date())),
    imageStore: {
      ...createMemoryImageStore(),
      resolveImageUri() {
        throw new Error('Simulated render error');
      },
    },
  }),
};

/** A scenario keeps its records and images in memory, so it never touches real data. */
export function createScenarioDependencies(scenarioName: string): Partial<AppDependencies> {
  const createOverrides = SCENARIOS[scenarioName];
  if (!createOverrides) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario "${scenarioName}". Expected one of: ${names}.`);
  }
  return {
    repository: createFakeRepository(),
    imageStore: createMemoryImageStore(),
    ...createOverrides(),
  };
}
