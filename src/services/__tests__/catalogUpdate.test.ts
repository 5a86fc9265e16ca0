import {
  createBlueprintContent,
  createData,
  createFavorite,
  createNote,
  createPartCheck,
  createSession,
} from '@test/factories';

import { applyCatalogUpdate, isCatalogCurrent } from '../catalogUpdate';

const PREVIOUS_CONTENT = createBlueprintContent({ source: 'bundled', partCount: 4, stepCount: 6 });
const NEXT_CONTENT = createBlueprintContent({ source: 'bundled', partCount: 2, stepCount: 3 });
const SETTINGS = { contentVersion: 500, fadesEarlierPieces: false };
const STORED_DATA = createData(PREVIOUS_CONTENT, { settings: [SETTINGS] });

function updateCatalog(...sources) {
  const data = createData(STORED_DATA, ...sources);
  return { ...data, ...applyCatalogUpdate(data, { ...NEXT_CONTENT, contentVersion: 7 }) };
}

describe('applyCatalogUpdate', () => {
  test("replaces a bundled blueprint's parts, steps and step parts", () => {
    expect(updateCatalog()).toMatchObject(NEXT_CONTENT);
  });

  test('sets contentVersion and keeps the other settings', () => {
    expect(updateCatalog().settings).toEqual([{ ...SETTINGS, contentVersion: 7 }]);
  });

  test('clamps currentStep to the new total without finishing the build', () => {
    const session = createSession({ currentStep: 6 });

    const { sessions } = updateCatalog({ sessions: [session] });

    expect(sessions).toEqual([{ ...session, currentStep: 3 }]);
  });

  test('keeps the reference of a session that is in range', () => {
    const session = createSession({ currentStep: 3 });

    expect(updateCatalog({ sessions: [session] }).sessions[0]).toBe(session);
  });

  test('keeps favorites, notes and part checks', () => {
    const userRecords = {
      favorites: [createFavorite()],
      notes: [createNote()],
      partChecks: [createPartCheck()],
    };

    expect(updateCatalog(userRecords)).toMatchObject(userRecords);
  });

  test.each(['user', 'bundled'])('keeps a %s blueprint that the catalog lacks', (source) => {
    const content = createBlueprintContent({ id: 'other', source });

    const { blueprints, parts, steps, stepParts } = createData(NEXT_CONTENT, content);
    expect(updateCatalog(content)).toMatchObject({ blueprints, parts, steps, stepParts });
  });

  test('does not duplicate the step parts of steps that were lost', () => {
    const catalog = { ...PREVIOUS_CONTENT, contentVersion: 500 };

    const { stepParts } = applyCatalogUpdate({ ...STORED_DATA, steps: [] }, catalog);

    expect(stepParts).toEqual(catalog.stepParts);
  });
});

describe('isCatalogCurrent', () => {
  test.each([
    [true, 500],
    [false, 501],
    [false, 499],
  ])('is %s for contentVersion %i when 500 is stored', (expected, contentVersion) => {
    expect(isCatalogCurrent(STORED_DATA, { ...PREVIOUS_CONTENT, contentVersion })).toBe(expected);
  });

  test('is false when a bundled record is missing', () => {
    const data = { ...STORED_DATA, parts: STORED_DATA.parts.slice(1) };

    expect(isCatalogCurrent(data, { ...PREVIOUS_CONTENT, contentVersion: 500 })).toBe(false);
  });
});
