import * as fc from 'fast-check';

import {
  markAllParts,
  openChecklist,
  resetChecklist,
  togglePartCheck,
} from '@/services/checklist/partChecks';
import { deleteBlueprint } from '@/services/editor/deleteBlueprint';
import { saveDraft } from '@/services/editor/draftStorage';
import { saveBlueprint } from '@/services/editor/saveBlueprint';
import { toggleFavorite } from '@/services/favorites';
import { findOpenSession, getSteps } from '@/services/lookups';
import { saveNote } from '@/services/notes';
import { discardBuild, pauseBuild, restartBuild, startBuild } from '@/services/sessions/lifecycle';
import {
  completeStep,
  continueFromStep,
  recordStepActivity,
} from '@/services/sessions/stepProgress';
import { dismissBanner } from '@/services/settings';
import type { WorkshopData } from '@/types/workshop';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createPart,
  generateSequentialId,
  START_TIME,
} from '@test/factories';
import type { FakeStorage } from '@test/fakes/createFakeStorage';

import { launchStore } from './launchStore';
import { BUNDLED_ID, createCatalog, createSeededStorage, readStoredData } from './storedData';

const SEED = Number(process.env.FAST_CHECK_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAST_CHECK_RUNS ?? 20);
const SECONDS_PER_DAY = 86_400;

interface Device {
  storage: FakeStorage;
  store: Awaited<ReturnType<typeof launchStore>>;
  catalogStepCount: number;
  currentTimeMs: number;
}

function createEditedDraft({ stepNumbers }) {
  return {
    blueprintId: BLUEPRINT_ID,
    title: 'Edited',
    category: 'robots',
    difficulty: 'expert',
    estMinutes: '5',
    parts: [createPart()],
    steps: stepNumbers.map((stepNumber) => ({
      id: `${BLUEPRINT_ID}-step-${stepNumber}`,
      blueprintId: BLUEPRINT_ID,
      text: `Instruction ${stepNumber}`,
    })),
    stepParts: [],
  };
}

const RULES = {
  completeCurrentStep: (data, { blueprintId }, context) => {
    const stepIndex = findOpenSession(data, blueprintId)?.currentStep ?? 1;
    return completeStep(data, { blueprintId, stepIndex }, context);
  },
  togglePartCheck: (data, { blueprintId, partNumber }, context) =>
    togglePartCheck(data, { blueprintId, partId: `${blueprintId}-part-${partNumber}` }, context),
  saveDraft: (data, input, context) => saveDraft(data, createEditedDraft(input), context),
  saveBlueprint: (data, input, context) => saveBlueprint(data, createEditedDraft(input), context),
  completeStep,
  continueFromStep,
  deleteBlueprint,
  discardBuild,
  dismissBanner,
  markAllParts,
  openChecklist,
  pauseBuild,
  recordStepActivity,
  resetChecklist,
  restartBuild,
  saveNote,
  startBuild,
  toggleFavorite,
};

async function launchDevice(device: Device) {
  device.storage = device.storage.restartProcess();
  device.store = await launchStore(device.storage, {
    bundledCatalog: createCatalog(device.catalogStepCount, device.catalogStepCount),
    getCurrentTime: () => new Date(device.currentTimeMs),
    generateId: generateSequentialId,
  });
}

const COMMANDS = {
  async dispatchRule({ store }: Device, { ruleName, input }) {
    expect(await store.dispatch(RULES[ruleName], input)).toBe(true);
  },
  async dispatchWithFailure({ store, storage }: Device, { ruleName, input, fault }) {
    storage.failWrites(fault.writeIndex, fault.writeCount);
    await store.dispatch(RULES[ruleName], input);
    storage.stopFailingWrites();
    if (fault.isPersistedLater) {
      storage.persistMemory();
    }
  },
  async dispatchWithCrash(device: Device, { ruleName, input, fault }) {
    const dataBefore = device.store.getData();
    device.storage.crashAtWrite(fault.writeIndex);
    await device.store.dispatch(RULES[ruleName], input);
    expect([dataBefore, device.store.getData()]).toContainEqual(
      await readStoredData(device.storage),
    );
    await launchDevice(device);
  },
  async updateCatalog(device: Device, { catalogStepCount }) {
    device.catalogStepCount = catalogStepCount;
    await launchDevice(device);
  },
  launchDevice,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constant('dispatchRule') },
    fc.constant('dispatchWithFailure'),
    fc.constantFrom(...Object.keys(COMMANDS)),
  ),
  // Weighted so that builds get finished.
  ruleName: fc.oneof(
    fc.constant('startBuild'),
    { weight: 3, arbitrary: fc.constant('completeCurrentStep') },
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(RULES)) },
  ),
  input: fc.record({
    blueprintId: fc.constantFrom(BLUEPRINT_ID, BUNDLED_ID),
    stepIndex: fc.integer({ min: 0, max: 7 }),
    partNumber: fc.integer({ min: 1, max: 5 }),
    stepNumbers: fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 1 }),
    text: fc.string({ unit: 'binary' }),
  }),
  fault: fc.record({
    writeIndex: fc.nat(8),
    writeCount: fc.constantFrom(1, 2, Infinity),
    isPersistedLater: fc.boolean(),
  }),
  catalogStepCount: fc.integer({ min: 2, max: 6 }),
  clockChangeSeconds: fc.oneof(
    { weight: 3, arbitrary: fc.nat(120) },
    fc.integer({ min: -SECONDS_PER_DAY, max: SECONDS_PER_DAY }),
  ),
});

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findViolations(data: WorkshopData) {
  const unfinishedSessions = data.sessions.filter((session) => session.state !== 'completed');
  return {
    blueprintsWithTwoSessions: findDuplicates(
      unfinishedSessions.map((session) => session.blueprintId),
    ),
    sessionsOutOfRange: unfinishedSessions.filter(
      (session) => getSteps(data, session.blueprintId)[session.currentStep - 1] === undefined,
    ),
    stepsLoggedTwice: findDuplicates(data.stepLogs.map((log) => `${log.sessionId} ${log.stepId}`)),
    negativeTimes: [...data.sessions, ...data.history].filter((record) => record.activeSeconds < 0),
  };
}

test('keeps its invariants through random actions, clock changes, faults and relaunches', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 100, size: 'max' });

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const device = {
      storage: await createSeededStorage(createBlueprintContent()),
      catalogStepCount: 3,
      currentTimeMs: Date.parse(START_TIME),
    } as Device;
    await launchDevice(device);

    for (const command of commands) {
      device.currentTimeMs += command.clockChangeSeconds * 1000;
      await COMMANDS[command.name](device, command);

      expect(await readStoredData(device.storage)).toEqual(device.store.getData());
      expect(device.store.onDataRepaired).not.toHaveBeenCalled();
      expect(findViolations(device.store.getData())).toEqual({
        blueprintsWithTwoSessions: [],
        sessionsOutOfRange: [],
        stepsLoggedTwice: [],
        negativeTimes: [],
      });
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
