import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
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
      <FieldLabel label={label} hint={hint} />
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
});
