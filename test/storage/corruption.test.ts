import { RECORDS_PER_PAGE } from '@/repositories/storage/pages';
import { toggleFavorite } from '@/services/favorites';
import { createEndedSessionLogs } from '@test/createStepLogs';
import {
  createBlueprintContent,
  createFavorite,
  createHistoryEntry,
  createNote,
  createSession,
} from '@test/factories';

import { launchStore } from './launchStore';
import {
  BUNDLED_ID,
  createCatalog,
  createSeededStorage,
  readStoredData,
  readStoredValues,
} from './storedData';

const TRUNCATED_JSON = '[{"blueprintId":"cra';

async function createCorruptStorage(key: string, value: string) {
  const storage = await createSeededStorage({
    favorites: [createFavorite()],
    notes: [createNote()],
  });
  await storage.multiSet([[key, value]]);
  return storage;
}

describe('a corrupt value', () => {
  test.each([TRUNCATED_JSON, '', 'null', '{}', '42', '[null,7]'])(
    'empties only its own collection: %j',
    async (value) => {
      const store = await launchStore(await createCorruptStorage('favorites', value));

      expect(store.getData()).toMatchObject({ favorites: [], notes: [createNote()] });
    },
  );

  test('is copied to a backup key', async () => {
    const storage = await createCorruptStorage('favorites', TRUNCATED_JSON);

    await launchStore(storage);

    expect(await readStoredValues(storage)).toMatchObject({
      favorites: '[]',
      'backup:1:favorites': TRUNCATED_JSON,
    });
  });

  test('does not overwrite an earlier backup', async () => {
    const storage = await createCorruptStorage('favorites', 'first');
    await launchStore(storage);
    await storage.multiSet([['favorites', 'second']]);

    await launchStore(storage);

    expect(await readStoredValues(storage)).toMatchObject({
      'backup:1:favorites': 'first',
      'backup:2:favorites': 'second',
    });
  });

  test('reaches its backup key after a crash at any write of the repair', async () => {
    const corruptStorage = await createCorruptStorage('favorites', TRUNCATED_JSON.repeat(100));
    const referenceStorage = corruptStorage.restartProcess();
    await launchStore(referenceStorage);
    const expectedValues = await readStoredValues(referenceStorage);
    expect(expectedValues['backup:1:favorites']).toBe(TRUNCATED_JSON.repeat(100));

    for (let index = 0; index < referenceStorage.getDiskWriteCount(); index += 1) {
      const storage = corruptStorage.restartProcess();
      storage.crashAtWrite(index);
      await launchStore(storage);
      const restartedStorage = storage.restartProcess();
      await launchStore(restartedStorage);

      const backups = Object.entries(await readStoredValues(restartedStorage))
        .filter(([key]) => key.startsWith('backup:'))
        .map(([, value]) => value);
      expect(backups).toEqual([expectedValues['backup:1:favorites']]);
    }
  });

  test('is backed up by the first successful save if the disk was full at launch', async () => {
    const storage = await createCorruptStorage('favorites', TRUNCATED_JSON);
    storage.failWrites(0, Infinity);
    const store = await launchStore(storage);
    storage.stopFailingWrites();

    await store.dispatch(toggleFavorite, { blueprintId: BUNDLED_ID });

    expect(await readStoredValues(storage)).toMatchObject({
      favorites: expect.stringContaining(BUNDLED_ID),
      'backup:1:favorites': TRUNCATED_JSON,
    });
  });

  test('is reported at one launch only', async () => {
    const storage = await createCorruptStorage('favorites', TRUNCATED_JSON);

    const firstStore = await launchStore(storage);
    const secondStore = await launchStore(storage.restartProcess());

    expect(firstStore.onDataRepaired).toHaveBeenCalledTimes(1);
    expect(secondStore.onDataRepaired).not.toHaveBeenCalled();
  });

  test.each(['blueprints', 'parts', 'steps', 'stepParts'] as const)(
    'in %s is restored from a catalog with the same contentVersion',
    async (name) => {
      const storage = await createCorruptStorage(name, TRUNCATED_JSON);

      await launchStore(storage);

      expect((await readStoredData(storage))[name]).toEqual(createCatalog()[name]);
    },
  );

  test('in formatVersion loses no record', async () => {
    const storage = await createCorruptStorage('formatVersion', '\u0000');

    await launchStore(storage);

    expect(await readStoredValues(storage)).toMatchObject({
      formatVersion: '1',
      favorites: JSON.stringify([createFavorite()]),
    });
  });
});

describe('an invalid record', () => {
  test('does not discard its valid neighbors', async () => {
    const [first, second, third] = ['a', 'b', 'c'].map((id) => createHistoryEntry({ id }));
    const page = JSON.stringify([first, { ...second, activeSeconds: -1 }, third]);

    const store = await launchStore(await createCorruptStorage('history', page));

    expect(store.getData().history).toEqual([first, third]);
  });

  test('does not leave currentStep past the remaining steps', async () => {
    const storage = await createSeededStorage(createBlueprintContent({ stepCount: 4 }), {
      sessions: [createSession({ currentStep: 4 })],
    });
    const { steps } = await readStoredData(storage);
    await storage.multiSet([['steps', JSON.stringify([...steps.slice(0, -1), {}])]]);

    const store = await launchStore(storage);

    expect(store.getData().sessions[0].currentStep).toBe(3);
  });
});

describe.each([
  ['first', 'stepLogs', 0],
  ['middle', 'stepLogs:1', 1],
  ['last', 'stepLogs:2', 2],
])('a missing %s page', (_, key, pageIndex) => {
  const pageSize = RECORDS_PER_PAGE.stepLogs;
  const stepLogs = createEndedSessionLogs(pageSize * 2.5);

  async function launchWithoutPage() {
    const storage = await createSeededStorage({ stepLogs });
    await storage.multiRemove([key]);
    return { storage, store: await launchStore(storage) };
  }

  test('does not discard the other pages', async () => {
    const { storage } = await launchWithoutPage();

    const expectedLogs = stepLogs.filter((_, index) => Math.floor(index / pageSize) !== pageIndex);
    expect((await readStoredData(storage)).stepLogs).toEqual(expectedLogs);
  });

  test('is reported at one launch only', async () => {
    const { storage, store } = await launchWithoutPage();

    const secondStore = await launchStore(storage.restartProcess());

    expect(store.onDataRepaired).toHaveBeenCalledTimes(1);
    expect(secondStore.onDataRepaired).not.toHaveBeenCalled();
  });
});
