import { createRepository } from '@/repositories/createRepository';
import { RECORDS_PER_PAGE } from '@/repositories/storage/pages';
import { completeStep } from '@/services/sessions/stepProgress';
import { MAX_DRAFT_TEXT_LENGTH } from '@/types/draft';
import {
  MAX_NOTE_LENGTH,
  MAX_PART_CODE_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_STEP_COUNT,
  MAX_STEP_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/types/records';
import { COLLECTION_NAMES } from '@/types/workshop';
import { sumBy } from '@/utils/collections';
import {
  createBlueprint,
  createBlueprintContent,
  createData,
  createFavorite,
  createHistoryEntry,
  createNote,
  createPart,
  createPartCheck,
  createSession,
  createStep,
  createStepLog,
  START_TIME,
} from '@test/factories';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { launchStore } from './launchStore';
import { createSeededStorage, readStoredData } from './storedData';

const MEGABYTE = 1_000_000;
const UUID_LENGTH = 36;

function createRecords<Item>(count: number, createRecord: (id: string) => Item) {
  return Array.from({ length: count }, (_, index) =>
    createRecord(String(index).padStart(UUID_LENGTH, '0')),
  );
}

function createLargeData(stepLogCount: number) {
  return createData(
    ...createRecords(200, (id) => createBlueprintContent({ id, partCount: 20, stepCount: 30 })),
    {
      stepLogs: createRecords(stepLogCount, (id) =>
        createStepLog({ id, sessionId: id, blueprintId: id, stepId: id }),
      ),
      history: createRecords(1000, (id) => createHistoryEntry({ id, blueprintId: id })),
      sessions: createRecords(1000, (id) => createSession({ id, blueprintId: id })),
    },
  );
}

test('stores 50,000 step logs, 1,000 entries and 200 blueprints in values under 1 MB', async () => {
  const storage = createFakeStorage();
  const data = createLargeData(50_000);

  await createRepository(storage).saveAll(data);

  expect(await readStoredData(storage)).toEqual(data);
  expect(Math.max(...storage.writtenByteCounts)).toBeLessThan(MEGABYTE);
});

test('writes at most 256 KB for the Next that fills a page with the 50,000th log', async () => {
  const data = createLargeData(49_999);
  const recentLogCount = RECORDS_PER_PAGE.stepLogs - 1;
  const storage = await createSeededStorage({
    ...data,
    archivedStepLogs: data.stepLogs.slice(0, -recentLogCount),
    stepLogs: data.stepLogs.slice(-recentLogCount),
  });
  const store = await launchStore(storage);

  await store.dispatch(completeStep, { blueprintId: data.blueprints[0].id, stepIndex: 1 });

  expect(store.getData().stepLogs).toHaveLength(RECORDS_PER_PAGE.stepLogs);
  expect(sumBy(storage.writtenByteCounts, (byteCount) => byteCount)).toBeLessThanOrEqual(256_000);
});

describe.each([
  ['6-byte JSON escapes', '\u0001'],
  ['4-byte characters', '🧱'],
])('a full page of the longest text in %s', (_, character) => {
  const id = 'i'.repeat(100);
  const draftText = character.repeat(MAX_DRAFT_TEXT_LENGTH / character.length);
  const title = character.repeat(MAX_TITLE_LENGTH);
  const part = createPart({
    id,
    blueprintId: id,
    name: character.repeat(MAX_PART_NAME_LENGTH),
    code: character.repeat(MAX_PART_CODE_LENGTH),
  });
  const text = character.repeat(MAX_STEP_TEXT_LENGTH);
  const step = createStep({ id, blueprintId: id, text, imageUri: id });
  const stepPart = { stepId: id, partId: id, quantity: 999 };
  const stepLog = createStepLog({ id, sessionId: id, blueprintId: id, stepId: id });
  const largestRecords = {
    blueprints: createBlueprint({ id, title, description: character.repeat(1000) }),
    parts: part,
    steps: step,
    stepParts: stepPart,
    favorites: createFavorite({ blueprintId: id }),
    sessions: createSession({ id, blueprintId: id }),
    partChecks: createPartCheck({ sessionId: id, partId: id }),
    stepLogs: stepLog,
    archivedStepLogs: stepLog,
    notes: createNote({ blueprintId: id, text: character.repeat(MAX_NOTE_LENGTH) }),
    history: createHistoryEntry({ id, blueprintId: id, titleSnapshot: title }),
    settings: { contentVersion: 2 ** 52, bannerDismissedAt: START_TIME, fadesEarlierPieces: false },
    drafts: {
      blueprintId: id,
      title: draftText,
      category: 'architecture',
      difficulty: 'intermediate',
      estMinutes: draftText,
      pendingPart: {
        partId: id,
        input: { name: draftText, code: draftText, colorHex: draftText, quantity: draftText },
      },
      pendingPhotoStepId: id,
      removedImageUris: Array(MAX_STEP_COUNT).fill(`step-images/${'0'.repeat(UUID_LENGTH)}.jpg`),
      updatedAt: START_TIME,
    },
    draftParts: part,
    draftSteps: { ...step, text: draftText },
    draftStepParts: stepPart,
  };

  test.each(COLLECTION_NAMES)('is under 1 MB in %s', async (name) => {
    const storage = createFakeStorage();
    const records = Array(RECORDS_PER_PAGE[name]).fill(largestRecords[name]);

    await createRepository(storage).save(name, records);

    expect(Math.max(...storage.writtenByteCounts)).toBeLessThan(MEGABYTE);
  });
});

test('rejects a page over 1 MB before writing anything', async () => {
  const storage = createFakeStorage();
  const step = createStep({ imageUri: 'é'.repeat(MEGABYTE / 2) });

  await expect(createRepository(storage).save('steps', [step])).rejects.toThrow('Page steps');

  expect(storage.getDiskWriteCount()).toBe(0);
});
