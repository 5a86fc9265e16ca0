import { useState } from 'react';

import { useDispatch, useWorkshopStore } from '@/hooks/useWorkshop';
import { findNote } from '@/services/lookups';
import { saveNote } from '@/services/notes';
import { MAX_NOTE_LENGTH } from '@/types/records';
import { formatCount } from '@/utils/format';
import { countCodePoints } from '@/utils/text';

interface NoteForm {
  text: string;
  /** In code points, after trimming. */
  length: number;
  error: string | undefined;
  changeText: (text: string) => void;
  submitNote: () => Promise<void>;
  /** Restores the note that the form opened with, and closes even if that write fails. */
  discardChanges: () => void;
}

function measureNote(text: string): number {
  return countCodePoints(text.trim());
}

function describeError(length: number, hasSaveFailed: boolean): string | undefined {
  if (length > MAX_NOTE_LENGTH) {
    return `Too long by ${formatCount(length - MAX_NOTE_LENGTH, 'character')}.`;
  }
  return hasSaveFailed ? "Your latest changes aren't saved yet." : undefined;
}

/** Saves on every change, because a write that starts on backgrounding may not finish. */
export function useNoteForm(blueprintId: string, onClose: () => void): NoteForm {
  const store = useWorkshopStore();
  const dispatch = useDispatch();
  const [initialText] = useState(() => findNote(store.getState().data, blueprintId)?.text ?? '');
  const [text, setText] = useState(initialText);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveText(nextText: string): Promise<boolean> {
    if (measureNote(nextText) > MAX_NOTE_LENGTH) {
      return false;
    }
    const isSaved = await dispatch(saveNote, { blueprintId, text: nextText });
    setHasSaveFailed(!isSaved);
    return isSaved;
  }

  function changeText(nextText: string): void {
    setText(nextText);
    void saveText(nextText);
  }

  async function submitNote(): Promise<void> {
    if (await saveText(text)) {
      onClose();
    }
  }

  function discardChanges(): void {
    void dispatch(saveNote, { blueprintId, text: initialText });
    onClose();
  }

  const length = measureNote(text);
  const error = describeError(length, hasSaveFailed);
  return { text, length, error, changeText, submitNote, discardChanges };
}
