import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/shared/TextButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import type { PartInput } from '@/types/draft';

import type { PartFormMethods } from '../../hooks/usePartForm';
import { ColorField } from './ColorField';
import { LibrarySearch } from './LibrarySearch';
import { PartIdentityFields } from './PartIdentityFields';
import { QuantityField } from './QuantityField';

interface PartFieldsProps {
  form: PartFormMethods;
  initialInput: PartInput;
  isCustomPart: boolean;
  autoFocus: boolean;
  onToggleCustomPart: () => void;
}

/** Each field subscribes to its own value, so a change renders no other field. */
export const PartFields = memo(function PartFields({
  form,
  initialInput,
  isCustomPart,
  autoFocus,
  onToggleCustomPart,
}: PartFieldsProps): ReactElement {
  const { isNarrow, hasLargeText } = useScreenLayout();
  const labelSuffix = isNarrow || hasLargeText ? '' : ' name and code';
  const customPartLabel = `Not listed? Type your own${labelSuffix}`;
  return (
    <>
      {isCustomPart ? (
        <PartIdentityFields form={form} autoFocus={autoFocus} />
      ) : (
        <LibrarySearch form={form} initialInput={initialInput} autoFocus={autoFocus} />
      )}
      <TextButton
        label={isCustomPart ? 'Pick from the library instead' : customPartLabel}
        onPress={() => onToggleCustomPart()}
        style={styles.modeButton}
      />
      <ColorField form={form} />
      <QuantityField control={form.control} />
    </>
  );
});

const styles = StyleSheet.create({
  modeButton: { justifyContent: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
