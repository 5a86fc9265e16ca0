import { useState, type ReactElement } from 'react';

import { DraftCard } from '@/components/draft/DraftCard';
import { useWorkshopStore } from '@/hooks/useWorkshop';
import { findLatestNewDraft } from '@/services/editor/draftStorage';

import { hasUnsavedChanges, type EditorProps } from '../../editorStore';

/** Offers an unfinished blueprint in place of an untouched new one. */
export function DraftOffer({ editor }: EditorProps): ReactElement | null {
  const workshopStore = useWorkshopStore();
  // Read once: removing the card on a keystroke would move the focused field.
  const [offeredDraft] = useState(() => {
    const state = editor.getState();
    const isUntouched = state.isNewBlueprint && !hasUnsavedChanges(state);
    return isUntouched ? findLatestNewDraft(workshopStore.getState().data) : undefined;
  });
  return offeredDraft ? <DraftCard draft={offeredDraft} /> : null;
}
