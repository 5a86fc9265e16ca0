import { createTestDraft, getPartId, getStepId } from '@test/editor/createTestDraft';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createHistoryEntry,
  createPartCheck,
  createRuleContext,
  createSession,
  createStepLog,
  START_TIME,
} from '@test/factories';

import { createDraft } from '../drafts';
import { saveDraft } from '../draftStorage';
import { removePart, upsertPart } from '../partEdits';
import { saveBlueprint } from '../saveBlueprint';
import { moveStep, removeStep, setStepText } from '../stepEdits';

const content = createBlueprintContent();
const draft = createDraft(createData(content), BLUEPRINT_ID);
const context = createRuleContext(60);

function saveEdit(editedDraft, records = {}) {
  return saveBlueprint(createData(content, records), editedDraft, context);
}

function removeSteps(...stepIndexes) {
  return stepIndexes.reduce((result, index) => removeStep(result, getStepId(index)), draft);
}

it('creates a user blueprint with its parts, steps and step parts', () => {
  expect(saveBlueprint(createData(), draft, createRuleContext())).toEqual(content);
});

it('saves 1,000 parts and 2,000 steps', () => {
  const largestDraft = createTestDraft({ partCount: 1000, stepCount: 2000 });
  const { parts, steps } = saveBlueprint(createData(), largestDraft, context);
  expect([parts.length, steps.length]).toEqual([1000, 2000]);
});

it('keeps createdAt and sets updatedAt on an edit', () => {
  expect(saveEdit(draft).blueprints).toMatchObject([
    { createdAt: START_TIME, updatedAt: context.now.toISOString() },
  ]);
});

it('changes no other collection when only the title changes', () => {
  expect(Object.keys(saveEdit({ ...draft, title: 'Tower' }))).toEqual(['blueprints']);
});

it('renumbers moved steps and keeps their ids', () => {
  const { steps } = saveEdit(moveStep(draft, getStepId(4), 0));
  expect(steps).toMatchObject(
    [4, 1, 2, 3].map((number, index) => ({ id: getStepId(number), index: index + 1 })),
  );
});

it('trims step text', () => {
  expect(saveEdit(setStepText(draft, getStepId(1), ' Press down.\n')).steps[0].text).toBe(
    'Press down.',
  );
});

it('saves steps that use no parts', () => {
  expect(saveEdit({ ...draft, stepParts: [] }).stepParts).toEqual([]);
});

it('deletes the stored draft in the same changes', () => {
  const changes = saveEdit(draft, saveDraft(createData(), draft, context));
  expect(changes).toMatchObject({ drafts: [], draftParts: [], draftSteps: [], draftStepParts: [] });
});

it.each([
  [{ title: ' ' }, 'Enter a title.'],
  [{ parts: [] }, 'Add at least one part.'],
  [{ steps: [] }, 'Add at least one step.'],
])('rejects a draft with %j', (fields, expectedMessage) => {
  expect(() => saveEdit({ ...draft, ...fields })).toThrow(expectedMessage);
});

it('rejects an edit of a bundled blueprint', () => {
  const data = createData(createBlueprintContent({ source: 'bundled' }));
  expect(() => saveBlueprint(data, draft, context)).toThrow('is bundled');
});

describe('during a build that is open at step 3', () => {
  const session = createSession({ currentStep: 3 });
  const partChecks = [1, 2].map((number) => createPartCheck({ partId: getPartId(number) }));
  const records = { sessions: [session], partChecks };

  function saveDuringBuild(editedDraft) {
    return { ...records, ...saveEdit(editedDraft, records) };
  }

  function editFirstPart(fields) {
    return upsertPart(draft, getPartId(1), { ...draft.parts[0], ...fields }).draft;
  }

  it.each([
    ['follows its step to the front', moveStep(draft, getStepId(3), 0), 1],
    ['follows its step when a later step moves before it', moveStep(draft, getStepId(4), 0), 4],
    ['follows its step when an earlier step is removed', removeSteps(1), 2],
    ['moves to the next remaining step', moveStep(removeSteps(3), getStepId(4), 0), 1],
    ['moves to the last step when no later one remains', removeSteps(3, 4), 2],
  ])('currentStep %s', (_behavior, editedDraft, expectedStep) => {
    expect(saveDuringBuild(editedDraft).sessions).toEqual([
      { ...session, currentStep: expectedStep },
    ]);
  });

  it('removes the check of a removed part', () => {
    expect(saveDuringBuild(removePart(draft, getPartId(1))).partChecks).toEqual([partChecks[1]]);
  });

  it('unchecks a part whose quantity is raised', () => {
    expect(saveDuringBuild(editFirstPart({ quantity: 3 })).partChecks).toEqual([partChecks[1]]);
  });

  it.each([{ quantity: 1 }, { name: 'Beam' }])('keeps the check of a part set to %j', (fields) => {
    expect(saveDuringBuild(editFirstPart(fields)).partChecks).toEqual(partChecks);
  });
});

it.each(['not_started', 'completed'])('leaves a %s session at its step', (state) => {
  const changes = saveEdit(moveStep(draft, getStepId(1), 3), {
    sessions: [createSession({ state })],
  });
  expect(changes).not.toHaveProperty('sessions');
});

it('changes neither history nor step logs', () => {
  const changes = saveEdit(removeSteps(1), {
    history: [createHistoryEntry()],
    stepLogs: [createStepLog()],
  });
  expect(Object.keys(changes)).toEqual(['blueprints', 'steps', 'stepParts']);
});
