import { useState, type ComponentPropsWithRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_POINTS, radii, spacing, type Theme } from '@/theme/theme';
import { fontFamilies, MAX_FONT_SCALE } from '@/theme/typography';

export type TextInputPropsWithRef = ComponentPropsWithRef<typeof TextInput>;

interface InputFrameProps extends TextInputPropsWithRef {
  surface: ColorName;
  borderColor: ColorName;
  focusedBorderColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The themed text input inside `TextField` and `SearchField`. Its border shows the focus. */
export function InputFrame({
  surface,
  borderColor,
  focusedBorderColor = 'accent',
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputFrameProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const frameColors = {
    backgroundColor: colors[surface],
    borderColor: colors[isFocused ? focusedBorderColor : borderColor],
  };
  return (
    <View style={[styles.frame, frameColors]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1.5,
      borderRadius: radii.inset,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_POINTS,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: fontFamilies.medium,
      fontSize: 16,
      color: colors.text,
    },
    multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  });
