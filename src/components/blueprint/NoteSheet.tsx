import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { TextField } from '@/components/shared/TextField';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MAX_NOTE_LENGTH } from '@/types/records';
import { formatNumber } from '@/utils/format';

import { useNoteForm } from './useNoteForm';

/** Keeps the field and its error above the keyboard. Longer text scrolls inside the field. */
const FIELD_TO_WINDOW_HEIGHT_RATIO = 0.18;

interface NoteSheetProps {
  blueprintId: string;
  isOpen: boolean;
  onClose: () => void;
}

interface NoteFormHandle {
  submitNote: () => Promise<void>;
}

interface NoteFormProps extends Omit<NoteSheetProps, 'isOpen'> {
  ref: Ref<NoteFormHandle>;
}

/** Dismissing the sheet submits it, so it stays open while it holds text that isn't saved. */
export function NoteSheet({ blueprintId, isOpen, onClose }: NoteSheetProps): ReactElement {
  const formRef = useRef<NoteFormHandle>(null);
  return (
    <Sheet title="Bench note" isOpen={isOpen} onClose={() => formRef.current?.submitNote()}>
      <NoteForm ref={formRef} blueprintId={blueprintId} onClose={onClose} />
    </Sheet>
  );
}

function NoteForm({ ref, blueprintId, onClose }: NoteFormProps): ReactElement {
  const { height } = useScreenLayout();
  const { text, length, error, changeText, submitNote } = useNoteForm(blueprintId, onClose);
  useImperativeHandle(ref, () => ({ submitNote }));

  return (
    <>
      <SheetScrollView>
        <TextField
          label="Note"
          hint={`${formatNumber(length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
          placeholder="Where the pieces are, what's missing, what to try next"
          value={text}
          onChangeText={changeText}
          error={error}
          multiline
          autoFocus
          style={{ height: height * FIELD_TO_WINDOW_HEIGHT_RATIO }}
        />
      </SheetScrollView>
      <SheetFooter>
        {error ? (
          <Button
            label="Don't save"
            variant="tonal"
            onPress={() => onClose()}
            style={styles.button}
          />
        ) : null}
        <Button label="Save note" onPress={submitNote} style={styles.button} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
