import { useState, type ReactElement } from 'react';

import { DraftCard } from '@/components/draft/DraftCard';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWorkshopStore } from '@/hooks/useWorkshop';
import { findLatestNewDraft } from '@/services/editor/draftStorage';

import { hasUnsavedChanges, type EditorProps } from '../../editorStore';
import type { FlushDraft } from '../../hooks/useDraftAutosave';

export interface DraftOfferProps extends EditorProps {
  onKeepDraft: FlushDraft;
}

/** Offers an unfinished blueprint in place of an untouched new one. */
export function DraftOffer({ editor, onKeepDraft }: DraftOfferProps): ReactElement | null {
  const navigation = useRootNavigation();
  const workshopStore = useWorkshopStore();
  // Read once: removing the card on a keystroke would move the focused field.
  const [offeredDraft] = useState(() => {
    const state = editor.getState();
    const isUntouched = state.isNewBlueprint && !hasUnsavedChanges(state);
    return isUntouched ? findLatestNewDraft(workshopStore.getState().data) : undefined;
  });

  async function openDraft(blueprintId: string): Promise<void> {
    // The offered draft replaces what was typed here, so that has to be stored first.
    if (await onKeepDraft()) {
      navigation.navigate('BlueprintEditor', { blueprintId });
    }
  }

  return offeredDraft ? <DraftCard draft={offeredDraft} onOpen={openDraft} /> : null;
}
