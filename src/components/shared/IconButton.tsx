import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_POINTS, radii, type Theme } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

export type IconButtonVariant = 'raised' | 'accent' | 'tonal' | 'plain';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: IconButtonVariant;
  color?: ColorName;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  variant = 'raised',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isIconFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.circle, styles[variant], style]} {...touchableProps}>
      <AppIcon
        icon={icon}
        size={21}
        color={colors[color]}
        fill={isIconFilled ? colors[color] : 'none'}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    circle: {
      width: MIN_TARGET_POINTS,
      height: MIN_TARGET_POINTS,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    raised: { backgroundColor: colors.card, boxShadow: shadow },
    accent: { backgroundColor: colors.accent, boxShadow: shadow },
    tonal: { backgroundColor: colors.inset },
    plain: {},
  });
