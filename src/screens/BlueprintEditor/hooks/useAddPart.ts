import { showErrorToast } from '@/components/shared/toasts';
import { useDependencies } from '@/hooks/useDependencies';
import { PART_LIMIT_MESSAGE } from '@/services/editor/listErrors';
import { MAX_PART_COUNT } from '@/types/records';

import type { EditorStore } from '../editorStore';

/** Opens the part sheet on a new part. At the limit, it closes the sheet and says why. */
export function useAddPart(editor: EditorStore): () => void {
  const { generateId } = useDependencies();
  return () => {
    if (editor.getState().draft.parts.length < MAX_PART_COUNT) {
      editor.setState({ editedPartId: generateId() });
    } else {
      editor.setState({ editedPartId: undefined });
      showErrorToast(PART_LIMIT_MESSAGE);
    }
  };
}
