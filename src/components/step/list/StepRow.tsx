import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import TextInitial from 'lucide-react-native/icons/text-initial';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { listUsedParts, type Instructions } from '@/services/stepViewer/instructions';
import { radii, spacing, type Theme } from '@/theme/theme';

import { getItemLayout } from './itemLayout';

const PICTURE_SIZE_POINTS = 48;

interface StepRowProps {
  instructions: Instructions;
  stepIndex: number;
  currentStep?: number;
  isDisplayed: boolean;
  onPress: (stepIndex: number) => void;
}

export const StepRow = memo(function StepRow({
  instructions,
  stepIndex,
  currentStep,
  isDisplayed,
  onPress,
}: StepRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const screenLayout = useScreenLayout();
  const { height, textLineCount } = getItemLayout(screenLayout);
  const step = instructions.steps[stepIndex - 1];
  const firstPart = listUsedParts(instructions, step.id).at(0);
  const isDone = currentStep !== undefined && stepIndex < currentStep;
  const isCurrent = stepIndex === currentStep;
  const labelParts = [`Step ${stepIndex}`, isDone && 'done', isCurrent && 'current', step.text];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isDisplayed}
      onPress={() => onPress(stepIndex)}
      style={[styles.row, { height }, isDisplayed && styles.displayedRow]}
    >
      {firstPart ? (
        <PartThumbnail
          code={firstPart.code}
          colorHex={firstPart.colorHex}
          size={PICTURE_SIZE_POINTS}
        />
      ) : (
        <View style={styles.textIcon}>
          <AppIcon icon={TextInitial} size={20} color={colors.textSecondary} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isCurrent ? 'accent' : 'text'}>
          {isCurrent && !screenLayout.hasLargeText
            ? `Step ${stepIndex} · Current`
            : `Step ${stepIndex}`}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={textLineCount}>
          {step.text}
        </AppText>
      </View>
      {isDone ? <AppIcon icon={CircleCheck} size={20} color={colors.success} /> : null}
      {isCurrent ? <AppIcon icon={CircleDot} size={20} color={colors.accent} /> : null}
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.sm,
      padding: 6,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radii.card,
    },
    displayedRow: { borderColor: colors.accent },
    textIcon: {
      alignItems: 'center',
      justifyContent: 'center',
      width: PICTURE_SIZE_POINTS,
      height: PICTURE_SIZE_POINTS,
      borderRadius: radii.inset,
      backgroundColor: colors.inset,
    },
    text: { flex: 1 },
  });
