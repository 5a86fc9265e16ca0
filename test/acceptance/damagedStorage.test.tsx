import { fireEvent, screen } from '@testing-library/react-native';

import { createRepository } from '@/repositories/createRepository';
import { createDraft } from '@/services/editor/drafts';
import { saveDraft } from '@/services/editor/draftStorage';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createFavorite,
  createHistoryEntry,
  createNote,
  createPartCheck,
  createRuleContext,
  createSession,
  createStepLog,
} from '@test/factories';
import { createFakeStorage, type FakeStorage } from '@test/fakes/createFakeStorage';
import { flushUpdates, openTab, renderApp } from '@test/renderApp';
import { createCatalog, createSeededStorage, readStoredValues } from '@test/storage/storedData';

import { createMemoryImageStore } from '../../dev/standIns/createMemoryImageStore';

const TITLE_PATTERN = /^Test Crane,/;
const EXIT_PATTERN = /^(Go back|Pause)$/;

/** Each route is a tab and the buttons to press from there. */
const ROUTES: [string, ...(string | RegExp)[]][] = [
  ['Vault', TITLE_PATTERN, 'Preview steps'],
  ['History', TITLE_PATTERN],
  ['Stats'],
  ['Catalog', /^Resume Test Crane/, 'Parts Checklist', 'Mark all'],
  ['Catalog', TITLE_PATTERN, 'Edit'],
];

function renderAppOnStorage(storage: FakeStorage) {
  return renderApp(
    {},
    {
      repository: createRepository(storage),
      bundledCatalog: createCatalog(),
      imageStore: { ...createMemoryImageStore(), deleteImage: jest.fn() },
    },
  );
}

/** A user blueprint with photos, a draft and every kind of record that refers to it. */
function createWorkshopStorage() {
  const content = createBlueprintContent();
  const data = createData({
    ...content,
    steps: content.steps.map((step) => ({ ...step, imageUri: `step-images/${step.id}.jpg` })),
    favorites: [createFavorite()],
    sessions: [createSession({ currentStep: 4, sessionCount: 2 })],
    partChecks: [createPartCheck()],
    stepLogs: [createStepLog()],
    notes: [createNote()],
    history: [createHistoryEntry()],
  });
  const draftWithoutPhotos = createDraft(createData(content), BLUEPRINT_ID);
  const draftChanges = saveDraft(data, draftWithoutPhotos, createRuleContext());
  return createSeededStorage({ ...data, ...draftChanges });
}

/** Returns whether the button exists. */
async function pressButtonIfPresent(name: string | RegExp) {
  const button = screen.queryByRole('button', { name });
  if (button) {
    fireEvent.press(button);
    await flushUpdates();
  }
  return button !== null;
}

/** Follows each route as far as its buttons exist, and returns those that don't. */
async function visitEveryRoute() {
  const missingButtonNames = [];
  for (const [tabName, ...buttonNames] of ROUTES) {
    await openTab(tabName);
    for (const name of buttonNames) {
      if (!(await pressButtonIfPresent(name))) {
        missingButtonNames.push(name);
        break;
      }
    }
    await returnToTabs();
  }
  return missingButtonNames;
}

async function returnToTabs() {
  if (await pressButtonIfPresent(EXIT_PATTERN)) {
    await returnToTabs();
  }
}

describe('orphaned records', () => {
  test('every route is complete without corruption', async () => {
    await renderAppOnStorage(await createWorkshopStorage());

    expect(await visitEveryRoute()).toEqual([]);
  });

  // Each case names the text to overwrite in the value of each key.
  test.each([
    ['every blueprint', { blueprints: '[' }],
    ['every part and step', { parts: '[', steps: '[' }],
    [
      'one part and one step',
      { parts: `"${BLUEPRINT_ID}-part-1"`, steps: `"${BLUEPRINT_ID}-step-2"` },
    ],
    ['every session and draft', { sessions: '[', drafts: '[' }],
  ])('crash no screen and delete no photo after the loss of %s', async (_, textsByKey) => {
    const storage = await createWorkshopStorage();
    const values = await readStoredValues(storage);
    await storage.multiSet(
      Object.entries(textsByKey).map(([key, text]) => [key, values[key].replace(text, '0')]),
    );
    const { imageStore } = await renderAppOnStorage(storage);

    await visitEveryRoute();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(imageStore.deleteImage).not.toHaveBeenCalled();
  });
});

test('shows the catalog and the save error on a first launch with a full disk', async () => {
  const storage = createFakeStorage();
  storage.failWrites(0, Infinity);

  await renderAppOnStorage(storage);

  expect(await screen.findByRole('button', { name: /^Tower,/ })).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});
