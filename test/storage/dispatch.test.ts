import { togglePartCheck } from '@/services/checklist/partChecks';
import { toggleFavorite } from '@/services/favorites';
import { BLUEPRINT_ID, createBlueprintContent, createSession, START_TIME } from '@test/factories';

import { launchStore } from './launchStore';
import { BUNDLED_ID, createSeededStorage, readStoredData } from './storedData';

const INPUT = { blueprintId: BUNDLED_ID };

test('stores 50 checks for 50 taps that do not wait for each other', async () => {
  const content = createBlueprintContent({ partCount: 50 });
  const storage = await createSeededStorage(content);
  const store = await launchStore(storage);

  await Promise.all(
    content.parts.map((part) =>
      store.dispatch(togglePartCheck, { blueprintId: BLUEPRINT_ID, partId: part.id }),
    ),
  );

  const { partChecks, sessions } = await readStoredData(storage);
  expect(partChecks.filter((check) => check.ready)).toHaveLength(50);
  expect(sessions).toHaveLength(1);
});

test('passes a rule the time of the call, not the time at which it leaves the queue', async () => {
  let now = new Date(START_TIME);
  const store = await launchStore(await createSeededStorage(), { getCurrentTime: () => now });

  const result = store.dispatch(toggleFavorite, INPUT);
  now = new Date('2026-03-10T12:00:05.000Z');
  await result;

  expect(store.getData().favorites[0].addedAt).toBe(START_TIME);
});

test('neither writes nor publishes for a rule without changes', async () => {
  const storage = await createSeededStorage();
  const store = await launchStore(storage);
  const previousData = store.getData();

  expect(await store.dispatch(() => ({}), undefined)).toBe(true);

  expect(storage.getDiskWriteCount()).toBe(0);
  expect(store.getData()).toBe(previousData);
});

test('reports a failed write and keeps the previous state', async () => {
  const storage = await createSeededStorage();
  const store = await launchStore(storage);
  const previousData = store.getData();
  storage.failWrites(0, 1);

  expect(await store.dispatch(toggleFavorite, INPUT)).toBe(false);

  expect(store.onSaveFailed).toHaveBeenCalledTimes(1);
  expect(store.getData()).toBe(previousData);
});

test('runs the action that is queued behind a rule that throws', async () => {
  const store = await launchStore(await createSeededStorage());
  const throwError = () => {
    throw new Error('Rule failure');
  };

  const results = await Promise.all([
    store.dispatch(throwError, undefined),
    store.dispatch(toggleFavorite, INPUT),
  ]);

  expect(results).toEqual([false, true]);
});

test('fails a save whose record the next launch would discard', async () => {
  const storage = await createSeededStorage();
  const store = await launchStore(storage);

  const isSaved = await store.dispatch(
    () => ({ sessions: [createSession({ activeSeconds: NaN })] }),
    undefined,
  );

  expect(isSaved).toBe(false);
  expect(store.onSaveFailed.mock.calls[0][0].message).toMatch(/sessions\[0\].*activeSeconds/s);
  expect(storage.getDiskWriteCount()).toBe(0);
});
