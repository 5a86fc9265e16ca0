import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckboxProps extends TouchableProps {
  isChecked: boolean;
  /** The row's content, before the box. The whole row is the target. */
  children: ReactNode;
}

export function Checkbox({
  isChecked,
  children,
  style,
  ...touchableProps
}: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {children}
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked ? (
          <AppIcon icon={Check} size={18} strokeWidth={3} color={colors.onAccent} />
        ) : null}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    box: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radii.small,
      borderColor: colors.outline,
    },
    checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
