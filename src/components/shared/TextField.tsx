import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputFrame, type TextInputPropsWithRef } from './InputFrame';

export interface TextFieldProps extends TextInputPropsWithRef {
  label: string;
  /** Shown opposite the label, such as "Optional" or a character count. */
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      <View style={styles.labelRow}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      <InputFrame
        aria-label={label}
        accessibilityHint={error}
        surface="card"
        borderColor={error ? 'danger' : 'outline'}
        focusedBorderColor={error ? 'danger' : 'accent'}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
