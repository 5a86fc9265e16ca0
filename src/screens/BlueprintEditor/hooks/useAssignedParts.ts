import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findPart, getStepParts } from '@/services/lookups';
import type { Part } from '@/types/records';

import type { EditorStore } from '../editorStore';

export function useAssignedParts(editor: EditorStore, stepId: string): Part[] {
  return useStore(
    editor,
    useShallow(({ draft }) =>
      getStepParts(draft, stepId).flatMap(({ partId }) => findPart(draft, partId) ?? []),
    ),
  );
}
