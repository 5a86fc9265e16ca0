import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/overlay/Dialog';
import { TextButton } from '@/components/shared/TextButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { hasUnsavedChanges, type EditorProps } from '../editorStore';

interface LeaveDialogProps extends EditorProps {
  /** Each resolves to false if its write fails, and the editor then stays open. */
  onKeepDraft: () => Promise<boolean>;
  onDiscard: () => Promise<boolean>;
}

/** Asks before the editor is left with changes, by its close button, hardware Back or a swipe. */
export function LeaveDialog({
  editor,
  onKeepDraft,
  onDiscard,
}: LeaveDialogProps): ReactElement | null {
  const navigation = useRootNavigation();
  const hasChanges = useStore(editor, hasUnsavedChanges);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (editor.getState().isClosing) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function closeDialog(): void {
    setBlockedAction(undefined);
  }

  async function leaveEditor(
    action: NavigationAction,
    write: () => Promise<boolean>,
  ): Promise<void> {
    closeDialog();
    if (await write()) {
      navigation.dispatch(action);
    }
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      title="Leave without saving?"
      message="You can finish a draft later, from the Catalog."
      onDismiss={closeDialog}
    >
      <Button label="Keep as draft" onPress={() => leaveEditor(blockedAction, onKeepDraft)} />
      <Button label="Continue editing" variant="tonal" onPress={closeDialog} />
      <TextButton
        label="Discard changes"
        color="danger"
        onPress={() => leaveEditor(blockedAction, onDiscard)}
      />
    </Dialog>
  );
}
