import { createRepository } from '@/repositories/createRepository';
import { RECORDS_PER_PAGE } from '@/repositories/storage/pages';
import { replaceRecord } from '@/utils/collections';

import { createSeededStorage, createStepLogs, readStoredValues } from './storedData';

const PAGE_SIZE = RECORDS_PER_PAGE.stepLogs;

async function openRepository(stepLogCount: number) {
  const storage = await createSeededStorage({ stepLogs: createStepLogs(stepLogCount) });
  const repository = createRepository(storage);
  return { storage, repository, stepLogs: await repository.load('stepLogs') };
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

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual(['journal:stepLogs:1', 'transaction', 'stepLogs:1']);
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
  const nextStepLogs = [...stepLogs.slice(0, to), ...createStepLogs(to).slice(from)];

  await repository.save('stepLogs', nextStepLogs);

  const expectedStorage = await createSeededStorage({ stepLogs: nextStepLogs });
  expect(await readStoredValues(storage)).toEqual(await readStoredValues(expectedStorage));
});
