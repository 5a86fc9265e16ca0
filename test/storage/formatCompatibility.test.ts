import { RECORDS_PER_PAGE } from '@/repositories/storage/pages';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import version1 from './fixtures/version1.json';
import { launchStore } from './launchStore';
import { readStoredData } from './storedData';

// Installed apps hold this format. If a test here fails, add a migration: never edit the fixture.
describe('format version 1', () => {
  async function createFixtureStorage() {
    const storage = createFakeStorage();
    await storage.multiSet(Object.entries(version1.storedValues));
    return storage;
  }

  test('opens with every committed record', async () => {
    const data = await readStoredData(await createFixtureStorage());

    expect(data).toMatchObject(version1.expectedRecords);
  });

  test('launches without a corruption notice', async () => {
    const store = await launchStore(await createFixtureStorage());

    expect(store.getStatus()).toBe('ready');
    expect(store.onDataRepaired).not.toHaveBeenCalled();
  });

  test('keeps its page sizes, from which a reader detects missing pages', () => {
    expect(RECORDS_PER_PAGE).toMatchObject({
      blueprints: 100,
      parts: 500,
      steps: 200,
      stepParts: 1000,
      favorites: 200,
      sessions: 50,
      partChecks: 200,
      stepLogs: 200,
      archivedStepLogs: 500,
      notes: 50,
      history: 100,
      settings: 10,
      drafts: 3,
      draftParts: 100,
      draftSteps: 25,
      draftStepParts: 200,
    });
  });
});
