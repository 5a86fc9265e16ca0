import { createStore, type StoreApi } from 'zustand';

import { createDraft, isDraftChanged } from '@/services/editor/drafts';
import { findStoredDraft } from '@/services/editor/draftStorage';
import { findBlueprint } from '@/services/lookups';
import type { BlueprintDraft } from '@/types/draft';
import type { WorkshopData } from '@/types/workshop';

export type EditorSegment = 'details' | 'parts' | 'steps';
export type PhotoErrorCause = 'denied' | 'failed';

interface EditorState {
  isNewBlueprint: boolean;
  /** The saved blueprint, or an empty one, which `draft` is compared with. */
  baseline: BlueprintDraft;
  draft: BlueprintDraft;
  isDraftRestored: boolean;
  segment: EditorSegment;
  /** Each sheet is open while its id is set. The id of a new part isn't in `draft` yet. */
  editedPartId?: string;
  editedStepId?: string;
  partPickerStepId?: string;
  actionsStepId?: string;
  /** Each new object scrolls `rowId` into view, or Details to its top. */
  scrollRequest?: { rowId?: string };
  /** Set by the first Save, so that a list shows no errors while it is being written. */
  showsListErrors: boolean;
  /** A step part's typed quantity while it is invalid. `draft` has the one before typing. */
  quantityError?: { partId: string; text: string; message: string };
  photoError?: { stepId: string; cause: PhotoErrorCause };
  /** Set from the start of Save or Discard, so that no autosave stores the draft again. */
  isClosing: boolean;
}

/**
 * The state of one open editor. It is passed as a prop, since sheets see no context of a screen.
 * The lists are here and not in a form, because react-hook-form clones its values on every change.
 */
export type EditorStore = StoreApi<EditorState>;

export interface EditorProps {
  editor: EditorStore;
}

export interface StepProps extends EditorProps {
  stepId: string;
}

function getInitialSegment({ pendingPart, pendingPhotoStepId }: BlueprintDraft): EditorSegment {
  if (pendingPhotoStepId) {
    return 'steps';
  }
  return pendingPart ? 'parts' : 'details';
}

/** Restores a stored draft of `blueprintId`, with the sheet that was interrupted. */
export function createEditorStore(data: WorkshopData, blueprintId: string): EditorStore {
  const baseline = createDraft(data, blueprintId);
  const draft = findStoredDraft(data, blueprintId) ?? baseline;
  return createStore<EditorState>(() => ({
    isNewBlueprint: !findBlueprint(data, blueprintId),
    baseline,
    draft,
    isDraftRestored: draft !== baseline,
    segment: getInitialSegment(draft),
    editedPartId: draft.pendingPart?.partId,
    editedStepId: draft.pendingPhotoStepId,
    showsListErrors: false,
    isClosing: false,
  }));
}

export function updateDraft(
  editor: EditorStore,
  applyEdit: (draft: BlueprintDraft) => BlueprintDraft,
): void {
  editor.setState(({ draft }) => ({ draft: applyEdit(draft) }));
}

export function hasUnsavedChanges({ draft, baseline }: EditorState): boolean {
  return isDraftChanged(draft, baseline);
}
