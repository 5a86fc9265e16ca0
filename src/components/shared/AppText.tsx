import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import {
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  typography,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends ComponentPropsWithRef<typeof Text> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Letter spacing turns off the "fi" ligature, whose undotted i is hard on early readers.
  text: { letterSpacing: 0.02 },
  centered: { textAlign: 'center' },
});
