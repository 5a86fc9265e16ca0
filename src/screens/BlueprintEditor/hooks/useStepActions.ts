import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showErrorToast, showUndoToast } from '@/components/shared/toasts';
import { useDependencies } from '@/hooks/useDependencies';
import { STEP_LIMIT_MESSAGE } from '@/services/editor/listErrors';
import {
  findStepRowIndex,
  insertStep,
  isEmptyNewStep,
  moveStep,
  removeStep,
  restoreStep,
} from '@/services/editor/stepEdits';
import { MAX_STEP_COUNT } from '@/types/records';

import { updateDraft, type EditorStore } from '../editorStore';

export interface StepActions {
  /** Inserts an empty step and opens its sheet. */
  addStep: (rowIndex: number) => void;
  /** Keeps whatever was entered, valid or not. Only a new step that is still empty is dropped. */
  closeStepSheet: (stepId: string) => void;
  moveStep: (stepId: string, rowIndex: number) => void;
  removeStep: (stepId: string) => void;
}

export function useStepActions(editor: EditorStore): StepActions {
  const { generateId } = useDependencies();
  const dismissUndoRef = useRef<() => void>(undefined);
  useEffect(() => () => dismissUndoRef.current?.(), []);

  function checkStepLimit(): boolean {
    const isBelowLimit = editor.getState().draft.steps.length < MAX_STEP_COUNT;
    if (!isBelowLimit) {
      showErrorToast(STEP_LIMIT_MESSAGE);
    }
    return isBelowLimit;
  }

  return {
    addStep(rowIndex) {
      if (checkStepLimit()) {
        const stepId = generateId();
        updateDraft(editor, (draft) => insertStep(draft, stepId, rowIndex));
        editor.setState({ editedStepId: stepId });
        AccessibilityInfo.announceForAccessibility(`Step ${rowIndex + 1} added`);
      }
    },

    closeStepSheet(stepId) {
      const { draft, baseline } = editor.getState();
      const isDropped = isEmptyNewStep(draft, baseline, stepId);
      const previousStepId = draft.steps[findStepRowIndex(draft, stepId) - 1]?.id;
      editor.setState({
        draft: isDropped ? removeStep(draft, stepId) : draft,
        editedStepId: undefined,
        quantityError: undefined,
        photoError: undefined,
        scrollRequest: { rowId: isDropped ? previousStepId : stepId },
      });
    },

    moveStep(stepId, rowIndex) {
      updateDraft(editor, (draft) => moveStep(draft, stepId, rowIndex));
      editor.setState({ actionsStepId: undefined, scrollRequest: { rowId: stepId } });
      AccessibilityInfo.announceForAccessibility(`Moved to position ${rowIndex + 1}`);
    },

    removeStep(stepId) {
      const earlierDraft = editor.getState().draft;
      editor.setState({ draft: removeStep(earlierDraft, stepId), actionsStepId: undefined });
      dismissUndoRef.current?.();
      const message = `Step ${findStepRowIndex(earlierDraft, stepId) + 1} removed`;
      dismissUndoRef.current = showUndoToast(message, () => {
        if (checkStepLimit()) {
          updateDraft(editor, (draft) => restoreStep(draft, earlierDraft, stepId));
        }
      });
    },
  };
}
