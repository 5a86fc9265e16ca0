import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, where it is shorter than the accessible name. */
  text?: string;
  isActive?: boolean;
  /** The fill while inactive: `card` on the backdrop, `inset` inside a card or sheet. */
  surface?: 'card' | 'inset';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  text = label,
  isActive = false,
  surface = 'card',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const fill = isActive ? 'accent' : surface;
  const content = isActive ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      style={[styles.pill, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {icon ? <AppIcon icon={icon} size={16} color={colors[content]} /> : null}
      <AppText variant="captionStrong" color={content} style={styles.text}>
        {text}
      </AppText>
      {trailingIcon ? <AppIcon icon={trailingIcon} size={16} color={colors[content]} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
