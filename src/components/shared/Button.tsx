import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/theme';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

/** `secondary` stands on the backdrop, and `tonal` inside a card, sheet or dialog. */
type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'card', content: 'text' },
  tonal: { fill: 'inset', content: 'text' },
  destructive: { fill: 'danger', content: 'onAccent' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      style={[styles.pill, styles[size], { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {icon ? <AppIcon icon={icon} size={20} color={colors[content]} /> : null}
      <AppText
        variant="button"
        color={content}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </AppText>
      {trailingIcon ? <AppIcon icon={trailingIcon} size={20} color={colors[content]} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: { minWidth: 76 },
  regular: { minHeight: 52 },
  large: { minHeight: 60 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18, lineHeight: 24 },
});
