import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/shared/FieldError';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { TextButton } from '@/components/shared/TextButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { colorFieldSchema } from '@/services/editor/formSchemas';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';

import type { EditorProps } from '../../editorStore';
import { usePartForm } from '../../hooks/usePartForm';
import { FormFooter } from '../FormFooter';
import { Notice } from '../Notice';
import { ColorField } from './ColorField';
import { LibrarySearch } from './LibrarySearch';
import { PartIdentityFields } from './PartIdentityFields';
import { QuantityField } from './QuantityField';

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
  const { isNarrow, hasLargeText } = useScreenLayout();
  const labelSuffix = isNarrow || hasLargeText ? '' : ' name and code';
  const customPartLabel = `Not listed? Type your own${labelSuffix}`;
  const colorText = useWatch({ control: form.control, name: 'colorHex' });
  const colorHex = colorFieldSchema.safeParse(colorText).data;
  const isNextPart = confirmation !== undefined;
  // Each text field shows its own error. The others stay above the buttons, so they are in view.
  const { errors } = form.formState;
  const searchError = isCustomPart ? undefined : (errors.name ?? errors.code);
  const footerError = (searchError ?? errors.quantity ?? errors.root)?.message;

  return (
    <>
      <SheetScrollView>
        {confirmation ? <Notice icon={CircleCheck} tone="green" message={confirmation} /> : null}
        {isCustomPart ? (
          <PartIdentityFields form={form} autoFocus={isNextPart} />
        ) : (
          <LibrarySearch
            form={form}
            initialIdentity={initialInput}
            colorHex={colorHex ?? initialInput.colorHex}
            autoFocus={isNextPart}
          />
        )}
        <TextButton
          label={isCustomPart ? 'Pick from the library instead' : customPartLabel}
          onPress={() => onToggleCustomPart()}
          style={styles.modeButton}
        />
        <ColorField form={form} colorHex={colorHex} />
        <QuantityField control={form.control} />
      </SheetScrollView>
      {footerError ? (
        <View style={styles.error}>
          <FieldError message={footerError} />
        </View>
      ) : null}
      <FormFooter
        onAdd={() => submitPart(onAddAnother)}
        onDone={() => (editor.getState().draft.pendingPart ? submitPart(onDone) : onClose())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modeButton: { justifyContent: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: 0 },
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
