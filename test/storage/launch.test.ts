import { bundledCatalog } from '@/repositories/bundledCatalog';
import { toggleFavorite } from '@/services/favorites';
import { dismissBanner } from '@/services/settings';
import { ARCHIVE_THRESHOLD_LOG_COUNT } from '@/services/stepLogArchive';
import { createEndedSessionLogs } from '@test/createStepLogs';
import { createData, createFavorite, createSession } from '@test/factories';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { launchStore } from './launchStore';
import { BUNDLED_ID, createCatalog, createSeededStorage, readStoredData } from './storedData';

describe('launch', () => {
  test('stores the catalog and no user records on a fresh install', async () => {
    const storage = createFakeStorage();

    await launchStore(storage);

    const settings = [{ contentVersion: 1, fadesEarlierPieces: true }];
    expect(await readStoredData(storage)).toEqual(createData(createCatalog(), { settings }));
  });

  test('stores the shipped catalog, whose records all pass validation', async () => {
    const storage = createFakeStorage();

    await launchStore(storage, { bundledCatalog });

    const { blueprints, parts, steps, stepParts } = bundledCatalog;
    expect(await readStoredData(storage)).toMatchObject({ blueprints, parts, steps, stepParts });
  });

  test('does not report a fresh install as corrupt', async () => {
    const store = await launchStore(createFakeStorage());

    expect(store.onDataRepaired).not.toHaveBeenCalled();
  });

  test('writes nothing when nothing has changed', async () => {
    const storage = await createSeededStorage({ sessions: [createSession()] });

    const store = await launchStore(storage);

    expect(store.getStatus()).toBe('ready');
    expect(storage.getDiskWriteCount()).toBe(0);
  });

  test('stores a catalog with a different contentVersion', async () => {
    const storage = await createSeededStorage();

    await launchStore(storage, { bundledCatalog: createCatalog(2, 3) });

    expect((await readStoredData(storage)).steps).toHaveLength(3);
  });

  test('pauses an interrupted build without adding time', async () => {
    const session = createSession({ state: 'in_progress', activeSeconds: 30 });
    const storage = await createSeededStorage({ sessions: [session] });

    await launchStore(storage, { getCurrentTime: () => new Date('2026-03-10T12:05:00.000Z') });

    expect((await readStoredData(storage)).sessions).toEqual([{ ...session, state: 'paused' }]);
  });

  test('archives the step logs of ended sessions', async () => {
    const stepLogs = createEndedSessionLogs(ARCHIVE_THRESHOLD_LOG_COUNT);
    const storage = await createSeededStorage({ stepLogs });

    await launchStore(storage);

    expect(await readStoredData(storage)).toMatchObject({
      stepLogs: [],
      archivedStepLogs: stepLogs,
    });
  });

  test('clears the dismissal of the banner', async () => {
    const storage = await createSeededStorage();
    await (await launchStore(storage)).dispatch(dismissBanner, undefined);

    const store = await launchStore(storage.restartProcess());

    expect(store.getData().settings).toEqual([{ contentVersion: 1, fadesEarlierPieces: true }]);
  });
});

describe('launch on a full disk', () => {
  async function launchUpdateOnFullDisk() {
    const storage = await createSeededStorage({
      sessions: [createSession({ blueprintId: BUNDLED_ID, state: 'in_progress', currentStep: 9 })],
    });
    storage.failWrites(0, Infinity);
    return { storage, store: await launchStore(storage, { bundledCatalog: createCatalog(2, 3) }) };
  }

  test('shows the updated catalog and the paused build', async () => {
    const { store } = await launchUpdateOnFullDisk();

    expect(store.getStatus()).toBe('ready');
    expect(store.getData().steps).toHaveLength(3);
    expect(store.getData().sessions).toMatchObject([{ state: 'paused', currentStep: 3 }]);
  });

  test('reports one failed save', async () => {
    const { store } = await launchUpdateOnFullDisk();

    expect(store.onSaveFailed).toHaveBeenCalledTimes(1);
  });

  test('stores the changes of the launch with the first successful save', async () => {
    const { storage, store } = await launchUpdateOnFullDisk();
    storage.stopFailingWrites();

    await store.dispatch(toggleFavorite, { blueprintId: BUNDLED_ID });

    expect(await readStoredData(storage)).toEqual(store.getData());
  });
});

describe('a rejected read', () => {
  async function launchWithReadFailure(failure: 'failNextRead' | 'failNextFileRead') {
    const storage = await createSeededStorage({ stepLogs: createEndedSessionLogs(50) });
    storage[failure]();
    return { storage, store: await launchStore(storage) };
  }

  test('fails the load and writes nothing', async () => {
    const { storage, store } = await launchWithReadFailure('failNextRead');

    expect(store.getStatus()).toBe('load_failed');
    expect(storage.getDiskWriteCount()).toBe(0);
  });

  test('blocks actions, which would overwrite the unread records', async () => {
    const { storage, store } = await launchWithReadFailure('failNextRead');

    const isSaved = await store.dispatch(() => ({ favorites: [createFavorite()] }), undefined);

    expect(isSaved).toBe(false);
    expect(storage.getDiskWriteCount()).toBe(0);
  });

  test('loads every record on a retry', async () => {
    const { store } = await launchWithReadFailure('failNextRead');

    await store.load();

    expect(store.getStatus()).toBe('ready');
    expect(store.getData().stepLogs).toHaveLength(50);
  });

  test('is not taken for a missing page when iOS omits the key on a retry', async () => {
    const { storage, store } = await launchWithReadFailure('failNextFileRead');

    await store.load();
    await store.load();

    expect(store.getStatus()).toBe('load_failed');
    expect(storage.getDiskWriteCount()).toBe(0);
  });
});

test('refuses a newer format version and writes nothing', async () => {
  const newerStorage = createFakeStorage();
  await newerStorage.multiSet([
    ['formatVersion', '2'],
    ['sessions', '{"columns":[]}'],
  ]);
  const storage = newerStorage.restartProcess();

  const store = await launchStore(storage);

  expect(store.getStatus()).toBe('newer_format');
  expect(storage.getDiskWriteCount()).toBe(0);
});
