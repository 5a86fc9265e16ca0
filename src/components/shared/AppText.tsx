import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Text } from 'react-native';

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
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
