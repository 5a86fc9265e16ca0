import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputFrame, type TextInputPropsWithRef } from '@/components/shared/InputFrame';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';
import { fontFamilies } from '@/theme/typography';
import { MAX_DRAFT_TEXT_LENGTH } from '@/types/draft';

interface QuantityInputProps extends TextInputPropsWithRef {
  label: string;
  error: string | undefined;
}

/** The typed quantity of a `Stepper`. Its parent shows `error`, for which it has no room. */
export function QuantityInput({ label, error, ...inputProps }: QuantityInputProps): ReactElement {
  const { fontScale } = useScreenLayout();
  const width = MIN_TARGET_POINTS * fontScale + spacing.sm;
  return (
    <View style={[styles.frame, { width }]}>
      <InputFrame
        aria-label={label}
        accessibilityHint={error}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={MAX_DRAFT_TEXT_LENGTH}
        surface="card"
        borderColor={error ? 'danger' : 'outline'}
        focusedBorderColor={error ? 'danger' : 'accent'}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: spacing.xs },
  input: { paddingHorizontal: 0, textAlign: 'center', fontFamily: fontFamilies.extraBold },
});
