import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** One action in a sheet. */
export function OptionRow({
  label,
  description,
  icon,
  isDestructive = false,
  ...touchableProps
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable label={label} accessibilityHint={description} style={styles.row} {...touchableProps}>
      {icon ? (
        <View style={styles.iconCircle}>
          <AppIcon icon={icon} size={20} color={colors[color]} />
        </View>
      ) : null}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingVertical: spacing.xs,
    },
    iconCircle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    text: { flex: 1 },
  });
