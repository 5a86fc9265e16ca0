import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/shared/FieldError';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';

import type { EditorProps } from '../../editorStore';
import { usePartForm, type PartFormMethods } from '../../hooks/usePartForm';
import { FormFooter } from '../FormFooter';
import { Notice } from '../Notice';
import { PartFields } from './PartFields';

interface PartFormProps extends EditorProps {
  partId: string;
  /** The name and code are typed, not picked from the library. */
  isCustomPart: boolean;
  /** About the part that was submitted before this one. */
  confirmation: string | undefined;
  onToggleCustomPart: () => void;
  onDone: (part: Part) => void;
  onAddAnother: (part: Part) => void;
  /** Called instead of `onDone` when there is nothing to submit. */
  onClose: () => void;
}

export function PartForm({
  editor,
  partId,
  isCustomPart,
  confirmation,
  onToggleCustomPart,
  onDone,
  onAddAnother,
  onClose,
}: PartFormProps): ReactElement {
  const { form, initialInput, submitPart } = usePartForm(editor, partId, isCustomPart);
  return (
    <>
      <SheetScrollView>
        {confirmation ? <Notice icon={CircleCheck} tone="green" message={confirmation} /> : null}
        <PartFields
          form={form}
          initialInput={initialInput}
          isCustomPart={isCustomPart}
          autoFocus={confirmation !== undefined}
          onToggleCustomPart={onToggleCustomPart}
        />
      </SheetScrollView>
      <FooterError control={form.control} isCustomPart={isCustomPart} />
      <FormFooter
        onAdd={() => submitPart(onAddAnother)}
        onDone={() => (editor.getState().draft.pendingPart ? submitPart(onDone) : onClose())}
      />
    </>
  );
}

interface FooterErrorProps extends Pick<PartFormMethods, 'control'> {
  isCustomPart: boolean;
}

/** Each text field shows its own error. The others stay above the buttons, so they are in view. */
function FooterError({ control, isCustomPart }: FooterErrorProps): ReactElement | null {
  const { errors } = useFormState({ control });
  const searchError = isCustomPart ? undefined : (errors.name ?? errors.code);
  const message = (searchError ?? errors.quantity ?? errors.root)?.message;
  return message ? (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
