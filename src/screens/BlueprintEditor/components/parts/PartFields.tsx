import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/shared/TextButton';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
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

/** The longest wording that fits on one line. */
function getModeButtonLabel(
  isCustomPart: boolean,
  { isNarrow, hasLargeText }: ScreenLayout,
): string {
  if (isCustomPart) {
    return hasLargeText ? 'Use the library' : 'Pick from the library instead';
  }
  if (hasLargeText) {
    return 'Not listed?';
  }
  return isNarrow ? 'Not listed? Type your own' : 'Not listed? Type your own name and code';
}

/** Each field subscribes to its own value, so a change renders no other field. */
export const PartFields = memo(function PartFields({
  form,
  initialInput,
  isCustomPart,
  autoFocus,
  onToggleCustomPart,
}: PartFieldsProps): ReactElement {
  const layout = useScreenLayout();
  return (
    <>
      {isCustomPart ? (
        <PartIdentityFields form={form} autoFocus={autoFocus} />
      ) : (
        <LibrarySearch form={form} initialInput={initialInput} autoFocus={autoFocus} />
      )}
      <TextButton
        label={getModeButtonLabel(isCustomPart, layout)}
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
