import { createRepository } from '@/repositories/createRepository';
import { RECORDS_PER_PAGE } from '@/repositories/storage/pages';
import { deleteBlueprint } from '@/services/editor/deleteBlueprint';
import { createDraft } from '@/services/editor/drafts';
import { saveBlueprint } from '@/services/editor/saveBlueprint';
import { getParts } from '@/services/lookups';
import { replaceRecord } from '@/utils/collections';
import { createEndedSessionLogs } from '@test/createStepLogs';
import { BLUEPRINT_ID, createBlueprintContent } from '@test/factories';

import { launchStore } from './launchStore';
import { createSeededStorage, readStoredData, readStoredValues } from './storedData';

const PAGE_SIZE = RECORDS_PER_PAGE.stepLogs;

async function openRepository(stepLogCount: number) {
  const storage = await createSeededStorage({ stepLogs: createEndedSessionLogs(stepLogCount) });
  const repository = createRepository(storage);
  return { storage, repository, stepLogs: await repository.load('stepLogs') };
}

function listWrittenKeys(multiSet) {
  return multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
}

test('continues a collection that outgrows a page in numbered keys', async () => {
  const { storage } = await openRepository(PAGE_SIZE * 2 + 1);

  const keys = (await storage.getAllKeys()).filter((key) => key.includes('stepLogs'));

  expect(keys.sort()).toEqual(['stepLogs', 'stepLogs:1', 'stepLogs:2']);
});

test('rewrites only the page of a replaced record', async () => {
  const { storage, repository, stepLogs } = await openRepository(PAGE_SIZE * 3);
  const multiSet = jest.spyOn(storage, 'multiSet');
  const log = stepLogs[PAGE_SIZE];

  await repository.save('stepLogs', replaceRecord(stepLogs, log, { ...log, stepIndex: 2 }));

  expect(listWrittenKeys(multiSet)).toEqual(['journal:stepLogs:1', 'transaction', 'stepLogs:1']);
});

test('writes nothing for a new array of the same records', async () => {
  const { storage, repository, stepLogs } = await openRepository(PAGE_SIZE);

  await repository.save('stepLogs', [...stepLogs]);

  expect(storage.getDiskWriteCount()).toBe(0);
});

test.each([
  [PAGE_SIZE - 1, PAGE_SIZE],
  [PAGE_SIZE, PAGE_SIZE - 1],
  [PAGE_SIZE, PAGE_SIZE + 1],
  [PAGE_SIZE + 1, PAGE_SIZE],
  [0, PAGE_SIZE * 3],
  [PAGE_SIZE * 3, 0],
])('stores the same values after going from %i to %i records as a first save', async (from, to) => {
  const { storage, repository, stepLogs } = await openRepository(from);
  const nextStepLogs = [...stepLogs.slice(0, to), ...createEndedSessionLogs(to).slice(from)];

  await repository.save('stepLogs', nextStepLogs);

  const expectedStorage = await createSeededStorage({ stepLogs: nextStepLogs });
  expect(await readStoredValues(storage)).toEqual(await readStoredValues(expectedStorage));
});

describe('the oldest of 20 blueprints, whose steps fill 6 pages', () => {
  const laterIds = Array.from({ length: 19 }, (_, index) => `later-${index}`);
  const contents = [BLUEPRINT_ID, ...laterIds].map((id, index) =>
    createBlueprintContent({ id, partCount: 5 + index, stepCount: 55 }),
  );

  async function dispatchRule(rule) {
    const storage = await createSeededStorage(...contents);
    const store = await launchStore(storage);
    const multiSet = jest.spyOn(storage, 'multiSet');
    await store.dispatch(rule, { blueprintId: BLUEPRINT_ID });
    const stepPageKeys = listWrittenKeys(multiSet).filter((key) => key.startsWith('steps'));
    return { storage, stepPageKeys };
  }

  test('gains a step by a write of the last page only', async () => {
    const { stepPageKeys } = await dispatchRule((data, { blueprintId }, context) => {
      const draft = createDraft(data, blueprintId);
      const steps = [...draft.steps, { id: 'added', blueprintId, text: 'Press down.' }];
      return saveBlueprint(data, { ...draft, steps }, context);
    });

    expect(stepPageKeys).toEqual(['steps:5']);
  });

  test('is deleted by a write of its own page and the last page only', async () => {
    const { stepPageKeys } = await dispatchRule(deleteBlueprint);

    expect(stepPageKeys).toEqual(['steps', 'steps:5']);
  });

  test('is deleted without reordering the parts of the newest blueprint', async () => {
    const { storage } = await dispatchRule(deleteBlueprint);

    expect(getParts(await readStoredData(storage), laterIds.at(-1))).toEqual(contents.at(-1).parts);
  });

  test('is deleted without moving the bundled catalog, which launch would then restore', async () => {
    const storage = (await dispatchRule(deleteBlueprint)).storage.restartProcess();

    await launchStore(storage);

    expect(storage.getDiskWriteCount()).toBe(0);
  });
});
