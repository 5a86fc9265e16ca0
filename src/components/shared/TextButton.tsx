import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: LucideIcon;
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  color = 'accent',
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={[styles.row, style]} {...touchableProps}>
      {icon ? <AppIcon icon={icon} size={18} color={colors[color]} /> : null}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});
