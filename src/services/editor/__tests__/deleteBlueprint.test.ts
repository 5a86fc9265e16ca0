import { createTestDraft } from '@test/editor/createTestDraft';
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

import { deleteBlueprint } from '../deleteBlueprint';
import { saveDraft } from '../draftStorage';

function createBlueprintRecords(blueprintId) {
  const sessionId = `${blueprintId}-session`;
  return createData(
    createBlueprintContent({ id: blueprintId }),
    saveDraft(createData(), createTestDraft({ id: blueprintId }), createRuleContext()),
    {
      favorites: [createFavorite({ blueprintId })],
      notes: [createNote({ blueprintId })],
      sessions: [createSession({ id: sessionId, blueprintId })],
      partChecks: [createPartCheck({ sessionId, partId: `${blueprintId}-part-1` })],
    },
  );
}

function applyDeletion(data) {
  return { ...data, ...deleteBlueprint(data, { blueprintId: BLUEPRINT_ID }) };
}

it('deletes every record of the blueprint and none of another', () => {
  const otherRecords = createBlueprintRecords('tower');
  expect(applyDeletion(createData(createBlueprintRecords(BLUEPRINT_ID), otherRecords))).toEqual(
    otherRecords,
  );
});

it('keeps step logs and history entries', () => {
  const keptRecords = { stepLogs: [createStepLog()], history: [createHistoryEntry()] };
  expect(applyDeletion(createData(createBlueprintContent(), keptRecords))).toEqual(
    createData(keptRecords),
  );
});

it("doesn't delete a bundled blueprint", () => {
  const data = createData(createBlueprintContent({ source: 'bundled' }));
  expect(applyDeletion(data)).toEqual(data);
});
