import { useStore } from 'zustand';

import { countUnassignedPieces, getAssignedQuantity } from '@/services/editor/assignments';
import { setStepPart } from '@/services/editor/stepEdits';
import type { Part } from '@/types/records';

import { updateDraft, type StepProps } from '../editorStore';

export interface StepPartProps extends StepProps {
  part: Part;
}

interface StepPartState {
  /** The pieces of the part in this step. */
  quantity: number;
  /** The pieces of the part that are in no step. */
  unassignedCount: number;
  setQuantity: (quantity: number) => void;
}

export function useStepPart({ editor, stepId, part }: StepPartProps): StepPartState {
  return {
    quantity: useStore(editor, ({ draft }) => getAssignedQuantity(draft, stepId, part.id)),
    unassignedCount: useStore(editor, ({ draft }) => countUnassignedPieces(draft, part)),
    setQuantity(quantity) {
      editor.setState({ quantityError: undefined });
      updateDraft(editor, (draft) => setStepPart(draft, { stepId, partId: part.id, quantity }));
    },
  };
}
