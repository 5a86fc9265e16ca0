import { useEffect, useState } from 'react';

import { useDispatch } from '@/hooks/useWorkshop';
import { deleteDraft, saveDraft } from '@/services/editor/draftStorage';
import { createSerialQueue } from '@/store/serialQueue';
import type { WorkshopState } from '@/store/workshopStore';

import { hasUnsavedChanges, type EditorStore } from '../editorStore';

/** Resolves to true once the current draft is stored, and to false if its write fails. */
export type FlushDraft = () => Promise<boolean>;

/** Each task writes the draft as it is when its turn comes, so fast typing queues no writes. */
function createDraftWriter(editor: EditorStore, dispatch: WorkshopState['dispatch']): FlushDraft {
  const enqueueTask = createSerialQueue();
  let storedDraft = editor.getState().draft;

  async function writeDraft(): Promise<boolean> {
    const state = editor.getState();
    if (state.isClosing || state.draft === storedDraft) {
      return true;
    }
    const isSaved = await dispatch(hasUnsavedChanges(state) ? saveDraft : deleteDraft, state.draft);
    if (isSaved) {
      storedDraft = state.draft;
    }
    return isSaved;
  }

  return () => enqueueTask(writeDraft);
}

/** Saves on every change, because a write that starts on backgrounding may not finish. */
export function useDraftAutosave(editor: EditorStore): FlushDraft {
  const dispatch = useDispatch();
  const [flushDraft] = useState(() => createDraftWriter(editor, dispatch));
  useEffect(() => editor.subscribe(flushDraft), [editor, flushDraft]);
  return flushDraft;
}
