import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useBlueprintActions } from '@/hooks/useBlueprintActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { DetailsInput } from '@/services/editor/formSchemas';
import { findFirstListError } from '@/services/editor/listErrors';
import type { BlueprintDraft } from '@/types/draft';

import type { EditorSegment, EditorStore } from '../editorStore';
import type { DetailsForm } from './useDetailsForm';

interface EditorActions {
  /** Shows the first error, or else saves and opens Blueprint Detail. */
  submitBlueprint: () => Promise<void>;
  discardChanges: () => Promise<boolean>;
}

export function useEditorActions(editor: EditorStore, detailsForm: DetailsForm): EditorActions {
  const navigation = useRootNavigation();
  const { saveBlueprint, discardDraft } = useBlueprintActions();

  /** Stops autosave for a write that deletes the stored draft, and resumes it if that fails. */
  async function closeDraft(write: (draft: BlueprintDraft) => Promise<boolean>): Promise<boolean> {
    const { draft, isClosing } = editor.getState();
    if (isClosing) {
      return false;
    }
    editor.setState({ isClosing: true });
    const isSaved = await write(draft);
    editor.setState({ isClosing: isSaved });
    return isSaved;
  }

  function showError(segment: EditorSegment, message: string, rowId?: string): void {
    editor.setState({ segment, scrollRequest: { rowId }, showsListErrors: true });
    AccessibilityInfo.announceForAccessibility(message);
  }

  function showDetailsError({ title, estMinutes }: FieldErrors<DetailsInput>): void {
    showError('details', (title ?? estMinutes)?.message ?? '');
  }

  async function submitLists(): Promise<void> {
    const { draft } = editor.getState();
    const error = findFirstListError(draft);
    if (error) {
      showError(error.list, error.message, error.rowId);
      return;
    }
    const isSaved = await closeDraft(saveBlueprint);
    // If the editor was closed during the write, `popTo` would replace the screen below it.
    if (isSaved && navigation.isFocused()) {
      navigation.popTo('BlueprintDetail', { blueprintId: draft.blueprintId });
    }
  }

  return {
    submitBlueprint() {
      Keyboard.dismiss();
      return detailsForm.handleSubmit(submitLists, showDetailsError)();
    },
    discardChanges: () => closeDraft(discardDraft),
  };
}
