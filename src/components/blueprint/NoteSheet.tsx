import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FieldError } from '@/components/shared/FieldError';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { InputFrame } from '@/components/shared/InputFrame';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import { MAX_NOTE_LENGTH } from '@/types/records';
import { formatNumber } from '@/utils/format';
import { clamp } from '@/utils/math';

import { useNoteForm } from './useNoteForm';

/** For the keyboard and the rest of the sheet. Longer text scrolls inside the field. */
const RESERVED_HEIGHT_POINTS = 540;
const MIN_FIELD_HEIGHT_POINTS = 68;
const MAX_FIELD_HEIGHT_POINTS = 180;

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
  const { text, length, error, changeText, submitNote, discardChanges } = useNoteForm(
    blueprintId,
    onClose,
  );
  useImperativeHandle(ref, () => ({ submitNote }));
  const fieldHeight = clamp(
    height - RESERVED_HEIGHT_POINTS,
    MIN_FIELD_HEIGHT_POINTS,
    MAX_FIELD_HEIGHT_POINTS,
  );

  return (
    <>
      {/* Above the scroll view, so that neither the keyboard nor a toast hides it. */}
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      <SheetScrollView>
        <FieldLabel
          label="Note"
          hint={`${formatNumber(length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        />
        <InputFrame
          aria-label="Note"
          accessibilityHint={error}
          placeholder="Where the pieces are, what's missing, what to try next"
          value={text}
          onChangeText={changeText}
          multiline
          autoFocus
          surface="card"
          borderColor={error ? 'danger' : 'outline'}
          focusedBorderColor={error ? 'danger' : 'accent'}
          style={{ height: fieldHeight, minHeight: fieldHeight }}
        />
      </SheetScrollView>
      <SheetFooter>
        {error ? (
          <Button
            label="Don't save"
            variant="tonal"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            onPress={discardChanges}
            style={styles.button}
          />
        ) : null}
        <Button
          label="Save note"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          onPress={submitNote}
          style={styles.button}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // With large text, a second row of buttons would leave the field no room above the keyboard.
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
