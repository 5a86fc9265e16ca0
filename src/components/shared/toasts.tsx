import { toast } from 'sonner-native';

import { announceOnIos } from './announceOnIos';
import { TextButton } from './TextButton';

const UNDO_DURATION_MS = 7000;
/** A toast with a button appears within reach of the thumb. */
const ACTION_TOAST_POSITION = 'bottom-center';

// The message is the toast's id, so a repeated message replaces its toast.
export function showToast(message: string): void {
  toast.success(message, { id: message });
  announceOnIos(message);
}

export function showErrorToast(message: string): void {
  toast.error(message, { id: message });
  announceOnIos(message);
}

/** Returns a function that dismisses the toast, for when `onUndo` no longer applies. */
export function showUndoToast(message: string, onUndo: () => void): () => void {
  const toastId = toast.success(message, {
    position: ACTION_TOAST_POSITION,
    duration: UNDO_DURATION_MS,
    action: <TextButton label="Undo" color="heroAccent" onPress={undoAction} />,
  });
  announceOnIos(message);

  function dismissToast(): void {
    toast.dismiss(toastId);
  }

  function undoAction(): void {
    dismissToast();
    onUndo();
  }

  return dismissToast;
}

/** For a message that is shown only once: it stays until the user dismisses it. */
export function showNoticeToast(message: string): void {
  toast.error(message, {
    id: message,
    position: ACTION_TOAST_POSITION,
    duration: Infinity,
    action: <TextButton label="OK" color="heroAccent" onPress={() => toast.dismiss(message)} />,
  });
  announceOnIos(message);
}
