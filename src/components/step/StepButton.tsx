import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme/theme';

/** Two lines of a label at this scale fit the button's height. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface StepButtonProps {
  label: string;
  direction?: 'back' | 'forward';
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** Unlike `Button` it keeps its size whatever its label, so Back and Next never move. */
export function StepButton({
  label,
  direction = 'forward',
  icon: Icon,
  disabled,
  onPress,
}: StepButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useScreenLayout();
  const styles = useStyles(createStyles);
  const color = direction === 'back' ? 'text' : 'onAccent';
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.pill, styles[direction], isShort && styles.shortPill]}
    >
      <AppText
        variant="button"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, !isShort && styles.largeLabel]}
      >
        {label}
      </AppText>
      {Icon ? <Icon size={22} color={colors[color]} /> : null}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      height: 60,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
    },
    shortPill: { height: 52 },
    back: { flex: 1, flexDirection: 'row-reverse', backgroundColor: colors.card },
    forward: { flex: 2, flexDirection: 'row', backgroundColor: colors.accent },
    label: { flexShrink: 1, lineHeight: 20 },
    largeLabel: { fontSize: 18, lineHeight: 23 },
  });
