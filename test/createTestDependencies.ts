import type { AppDependencies } from '@/types/dependencies';
import type { WorkshopChanges } from '@/types/workshop';

import { createMemoryImageStore } from '../dev/standIns/createMemoryImageStore';
import { generateSequentialId, START_TIME } from './factories';
import { createFakeRepository } from './fakes/createFakeRepository';

// Rendering the whole catalog would take most of a test's time, so a test passes what it needs.
const EMPTY_CATALOG = { contentVersion: 1, blueprints: [], parts: [], steps: [], stepParts: [] };

/** In-memory stand-ins. The clock starts at `START_TIME` and moves only by `advanceClock`. */
export function createTestDependencies(data: WorkshopChanges = {}) {
  let currentTimeMs = Date.parse(START_TIME);
  const dependencies = {
    repository: createFakeRepository(data),
    bundledCatalog: EMPTY_CATALOG,
    imageStore: createMemoryImageStore(),
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'canceled' }),
      getPendingPhoto: jest.fn().mockResolvedValue(undefined),
    },
    playLightHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    openSystemSettings: jest.fn(),
    focusScreenReader: jest.fn(),
    interceptHardwareBack: jest.fn(() => jest.fn()),
    getCurrentTime: () => new Date(currentTimeMs),
    generateId: generateSequentialId,
  } satisfies AppDependencies;

  return {
    ...dependencies,
    advanceClock(seconds: number) {
      currentTimeMs += seconds * 1000;
    },
  };
}
