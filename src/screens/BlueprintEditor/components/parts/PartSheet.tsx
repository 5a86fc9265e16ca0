import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Sheet } from '@/components/shared/overlay/Sheet';
import { showToast } from '@/components/shared/toasts';
import { useConfirm } from '@/hooks/useConfirm';
import { createPartInput, formatPartName } from '@/services/editor/partEdits';
import { hasCustomIdentity } from '@/services/editor/partSearch';
import { findPart } from '@/services/lookups';
import type { Part } from '@/types/records';
import { formatCount } from '@/utils/format';

import { updateDraft, type EditorProps } from '../../editorStore';
import { useAddPart } from '../../hooks/useAddPart';
import { PartForm } from './PartForm';

interface PartSheetProps extends EditorProps {
  partId: string;
}

function describeMerge(part: Part): string {
  return `${formatPartName(part)} was already listed. It now has ${formatCount(part.quantity, 'piece')}.`;
}

export function PartSheet({ editor, partId }: PartSheetProps): ReactElement {
  const confirm = useConfirm();
  const addPart = useAddPart(editor);
  const isNewPart = useStore(editor, ({ draft }) => !findPart(draft, partId));
  const [isCustomPart, setIsCustomPart] = useState(() => {
    const { draft } = editor.getState();
    return hasCustomIdentity(draft.pendingPart?.input ?? createPartInput(draft, partId));
  });
  const [confirmation, setConfirmation] = useState<string>();

  async function closeSheet(): Promise<void> {
    if (editor.getState().draft.pendingPart) {
      const isConfirmed = await confirm({
        title: isNewPart ? 'Discard this part?' : 'Discard these changes?',
        message: "What you entered isn't in the parts list yet.",
        confirmLabel: 'Discard',
        cancelLabel: 'Continue editing',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      updateDraft(editor, (draft) => ({ ...draft, pendingPart: undefined }));
    }
    editor.setState({ editedPartId: undefined });
  }

  function handleDone(part: Part): void {
    if (part.id !== partId) {
      showToast(describeMerge(part));
    }
    void closeSheet();
  }

  // A toast would cover the next part's quantity, so the form shows this confirmation.
  function handleAddAnother(part: Part): void {
    const verb = isNewPart ? 'Added' : 'Updated';
    const message =
      part.id === partId
        ? `${verb} ${formatPartName(part)}, ${formatCount(part.quantity, 'piece')}.`
        : describeMerge(part);
    setConfirmation(message);
    AccessibilityInfo.announceForAccessibility(message);
    addPart();
  }

  return (
    <Sheet isOpen title={isNewPart ? 'Add a part' : 'Edit part'} onClose={closeSheet}>
      <PartForm
        key={partId}
        editor={editor}
        partId={partId}
        isCustomPart={isCustomPart}
        confirmation={confirmation}
        onToggleCustomPart={() => setIsCustomPart(!isCustomPart)}
        onDone={handleDone}
        onAddAnother={handleAddAnother}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
