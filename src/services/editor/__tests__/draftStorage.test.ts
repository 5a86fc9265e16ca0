import { createTestDraft, getStepId } from '@test/editor/createTestDraft';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createRuleContext,
} from '@test/factories';

import { deleteDraft, findLatestNewDraft, findStoredDraft, saveDraft } from '../draftStorage';
import { moveStep, removeStep, setStepText } from '../stepEdits';

const draft = createTestDraft();
const otherDraft = createTestDraft({ id: 'tower' });

function storeDrafts(...drafts) {
  return drafts.reduce(
    (data, nextDraft) => ({ ...data, ...saveDraft(data, nextDraft, createRuleContext()) }),
    createData(),
  );
}

it('restores a draft with its steps in order', () => {
  const reorderedDraft = moveStep(draft, getStepId(4), 0);
  const data = storeDrafts(draft, otherDraft, reorderedDraft);
  expect(findStoredDraft(data, BLUEPRINT_ID)).toEqual(reorderedDraft);
});

it('changes only the draft record and the steps for a keystroke in a step', () => {
  const editedDraft = setStepText(draft, getStepId(1), 'Changed');
  const changes = saveDraft(storeDrafts(draft, otherDraft), editedDraft, createRuleContext());
  expect(Object.keys(changes)).toEqual(['drafts', 'draftSteps']);
});

it('stores no step part of a removed step', () => {
  expect(storeDrafts(draft, removeStep(draft, getStepId(1))).draftStepParts).toHaveLength(3);
});

it('deletes every record of one draft and none of another', () => {
  const data = storeDrafts(draft, otherDraft);
  expect({ ...data, ...deleteDraft(data, draft) }).toEqual(storeDrafts(otherDraft));
});

it('changes nothing when there is no draft to delete', () => {
  expect(deleteDraft(storeDrafts(otherDraft), draft)).toEqual({});
});

it('restores no step part whose part was lost to corruption', () => {
  const data = { ...storeDrafts(draft), draftParts: [] };
  expect(findStoredDraft(data, BLUEPRINT_ID).stepParts).toEqual([]);
});

describe('findLatestNewDraft', () => {
  it('finds the most recently changed draft', () => {
    const drafts = [
      { blueprintId: 'tower', updatedAt: '2026-03-01T10:00:00.000Z' },
      { blueprintId: 'bridge', updatedAt: '2026-03-02T10:00:00.000Z' },
    ];
    expect(findLatestNewDraft(createData({ drafts })).blueprintId).toBe('bridge');
  });

  it('ignores the draft of a saved blueprint', () => {
    const { drafts } = storeDrafts(draft);
    expect(findLatestNewDraft(createData(createBlueprintContent(), { drafts }))).toBeUndefined();
  });
});
