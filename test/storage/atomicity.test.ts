import { createRepository } from '@/repositories/createRepository';
import { loadAllCollections } from '@/repositories/loadAllCollections';
import { RECORDS_PER_PAGE } from '@/repositories/storage/pages';
import { applyCatalogUpdate } from '@/services/catalogUpdate';
import { deleteBlueprint } from '@/services/editor/deleteBlueprint';
import { createDraft, pruneStepParts } from '@/services/editor/drafts';
import { saveBlueprint } from '@/services/editor/saveBlueprint';
import { completeStep } from '@/services/sessions/stepProgress';
import { createEndedSessionLogs } from '@test/createStepLogs';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createFavorite,
  createNote,
  createPartCheck,
  createSession,
} from '@test/factories';
import type { FakeStorage } from '@test/fakes/createFakeStorage';

import { launchStore } from './launchStore';
import {
  BUNDLED_ID,
  createCatalog,
  createSeededStorage,
  readStoredData,
  readStoredValues,
} from './storedData';

/** With the catalog's steps this is just over one page, so removing steps also removes a page. */
const STEP_COUNT = RECORDS_PER_PAGE.steps - 15;
const LATER_CHANGES = { notes: [createNote({ blueprintId: BUNDLED_ID })] };

const ACTIONS = {
  Next: (data, _, context) =>
    completeStep(data, { blueprintId: BUNDLED_ID, stepIndex: 9 }, context),
  Finish: (data, _, context) =>
    completeStep(data, { blueprintId: BLUEPRINT_ID, stepIndex: STEP_COUNT }, context),
  Save: (data, _, context) => {
    const draft = createDraft(data, BLUEPRINT_ID);
    const edits = { title: 'Edited', parts: draft.parts.slice(1), steps: draft.steps.slice(0, 9) };
    return saveBlueprint(data, pruneStepParts({ ...draft, ...edits }), context);
  },
  Delete: (data) => deleteBlueprint(data, { blueprintId: BLUEPRINT_ID }),
  'a catalog update': (data) => applyCatalogUpdate(data, createCatalog(2, 3)),
};

function createInitialStorage() {
  return createSeededStorage(createBlueprintContent({ stepCount: STEP_COUNT }), {
    sessions: [
      createSession({ currentStep: STEP_COUNT }),
      createSession({ id: 'session-2', blueprintId: BUNDLED_ID, currentStep: 9 }),
    ],
    partChecks: [createPartCheck()],
    favorites: [createFavorite()],
    notes: [createNote()],
    // The next log adds a page.
    stepLogs: createEndedSessionLogs(RECORDS_PER_PAGE.stepLogs - 1),
  });
}

function createIndexes(count: number) {
  return [...Array(count).keys()];
}

describe.each(Object.entries(ACTIONS))('%s', (_, rule) => {
  let initialStorage: FakeStorage;
  let dataBefore;
  let dataAfter;
  let writeIndexes: number[];

  async function runAction(scheduleFault?: (storage: FakeStorage) => void) {
    const storage = initialStorage.restartProcess();
    const store = await launchStore(storage);
    scheduleFault?.(storage);
    const isSaved = await store.dispatch(rule, undefined);
    storage.stopFailingWrites();
    return { storage, store, isSaved, reportedData: isSaved ? dataAfter : dataBefore };
  }

  beforeAll(async () => {
    initialStorage = await createInitialStorage();
    const { storage } = await runAction();
    dataBefore = await readStoredData(initialStorage);
    dataAfter = await readStoredData(storage);
    writeIndexes = createIndexes(storage.getDiskWriteCount());
  });

  test('leaves the state before or the state after, given a crash at any write', async () => {
    const states = new Set<string>();

    for (const writeIndex of writeIndexes) {
      const { storage } = await runAction((target) => target.crashAtWrite(writeIndex));
      states.add(JSON.stringify(await readStoredData(storage)));
    }

    expect([...states].map((state) => JSON.parse(state))).toEqual([dataBefore, dataAfter]);
  });

  test('keeps the recovered state through the first save after a crash', async () => {
    for (const writeIndex of writeIndexes) {
      const { storage } = await runAction((target) => target.crashAtWrite(writeIndex));
      const restartedStorage = storage.restartProcess();
      const repository = createRepository(restartedStorage);
      const dataAfterCrash = await loadAllCollections(repository);

      await repository.saveAll(LATER_CHANGES);

      expect(await readStoredData(restartedStorage)).toEqual({
        ...dataAfterCrash,
        ...LATER_CHANGES,
      });
    }
  });

  describe.each([
    ['any one write fails', 1],
    ['the disk fills up at any write', Infinity],
  ])('when %s', (_, failureCount) => {
    const failAtWrite = (writeIndex: number) =>
      runAction((storage) => storage.failWrites(writeIndex, failureCount));

    test('shows and stores the state that it reported', async () => {
      for (const writeIndex of writeIndexes) {
        const { storage, store, reportedData } = await failAtWrite(writeIndex);

        expect(store.getData()).toEqual(reportedData);
        expect(await readStoredData(storage)).toEqual(reportedData);
      }
    });

    test('keeps the reported state when iOS persists the rejected writes later', async () => {
      for (const writeIndex of writeIndexes) {
        const { storage, reportedData } = await failAtWrite(writeIndex);

        storage.persistMemory();

        expect(await readStoredData(storage)).toEqual(reportedData);
      }
    });

    test('applies the next save to the reported state', async () => {
      for (const writeIndex of writeIndexes) {
        const { storage, store, reportedData } = await failAtWrite(writeIndex);

        await store.dispatch(() => LATER_CHANGES, undefined);

        expect(await readStoredData(storage)).toEqual({ ...reportedData, ...LATER_CHANGES });
      }
    });
  });
});

describe('the rollback of a Finish whose commit was rejected', () => {
  async function saveAfterRejectedCommit(scheduleFault?: (storage: FakeStorage) => void) {
    const storage = await createInitialStorage();
    const store = await launchStore(storage);
    const dataBefore = store.getData();
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Rejected commit'));
    await store.dispatch(ACTIONS.Finish, undefined);

    const previousWriteCount = storage.getDiskWriteCount();
    scheduleFault?.(storage);
    await store.dispatch(() => LATER_CHANGES, undefined);
    storage.stopFailingWrites();
    const writeIndexes = createIndexes(storage.getDiskWriteCount() - previousWriteCount);
    return { storage, store, dataBefore, writeIndexes };
  }

  test('leaves no journal entry', async () => {
    const { storage } = await saveAfterRejectedCommit();

    const keys = Object.keys(await readStoredValues(storage));

    expect(keys.filter((key) => /journal|transaction/.test(key))).toEqual([]);
  });

  test('survives a crash at any write', async () => {
    const { writeIndexes, dataBefore } = await saveAfterRejectedCommit();

    for (const writeIndex of writeIndexes) {
      const { storage } = await saveAfterRejectedCommit((target) =>
        target.crashAtWrite(writeIndex),
      );

      expect(await readStoredData(storage)).toEqual({ ...dataBefore, notes: expect.any(Array) });
    }
  });

  test('is repeated after the disk fills up at any write', async () => {
    const { writeIndexes, dataBefore } = await saveAfterRejectedCommit();

    for (const writeIndex of writeIndexes) {
      const { storage, store } = await saveAfterRejectedCommit((target) =>
        target.failWrites(writeIndex, Infinity),
      );
      await store.dispatch(() => LATER_CHANGES, undefined);

      expect(await readStoredData(storage)).toEqual({ ...dataBefore, ...LATER_CHANGES });
    }
  });
});

test('keeps the journal until the iOS manifest lists a restored file', async () => {
  const notes = [createNote({ text: 'Too long for the manifest. '.repeat(50) })];
  const storage = await createSeededStorage({ notes });
  const repository = createRepository(storage);
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Rejected commit'));
  await expect(repository.save('notes', [])).rejects.toThrow();
  // The first rollback writes the file, but not the manifest.
  storage.failWrites(1, 1);
  await expect(repository.save('notes', [])).rejects.toThrow();

  storage.crashAtWrite(2);
  await repository.save('favorites', [createFavorite()]);

  expect((await readStoredData(storage)).notes).toEqual(notes);
});
