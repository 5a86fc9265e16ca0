import type { LucideIcon } from 'lucide-react-native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/hooks/useTheme';
import type { Instructions } from '@/services/stepViewer/instructions';
import {
  countCompletedSteps,
  countStageSteps,
  describeStageProgress,
} from '@/services/stepViewer/stageProgress';
import { spacing } from '@/theme/theme';
import type { Stage } from '@/types/geometry';

/** Both links fit the narrowest screen at this scale, so the row never wraps. */
const MAX_ROW_FONT_SCALE = 1.2;

interface StageProgressProps {
  instructions: Instructions;
  stepIndex: number;
  currentStep?: number;
  onShowStep: (stepIndex: number) => void;
  onOpenList: () => void;
}

interface StageBarProps {
  stage: Stage;
  completedCount: number;
}

interface ProgressLinkProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Shows how far the build has come or, without a `currentStep`, where the displayed step is. */
export const StageProgress = memo(function StageProgress({
  instructions,
  stepIndex,
  currentStep = stepIndex,
  onShowStep,
  onOpenList,
}: StageProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      {/* The text below and the step list say the same in far fewer screen reader stops. */}
      <View aria-hidden style={styles.bars}>
        {instructions.stages.map((stage) => (
          <StageBar
            key={stage.firstStepIndex}
            stage={stage}
            completedCount={countCompletedSteps(stage, currentStep)}
          />
        ))}
      </View>
      <View style={styles.row}>
        {currentStep === stepIndex ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            style={styles.caption}
          >
            {describeStageProgress(instructions, currentStep)}
          </AppText>
        ) : (
          <ProgressLink
            label={`Return to step ${currentStep}`}
            icon={Undo2}
            onPress={() => onShowStep(currentStep)}
          />
        )}
        <ProgressLink label="All steps" icon={ListOrdered} onPress={onOpenList} />
      </View>
    </View>
  );
});

const StageBar = memo(function StageBar({ stage, completedCount }: StageBarProps): ReactElement {
  const stepCount = countStageSteps(stage);
  return (
    <ProgressBar
      label={stage.name}
      percent={(100 * completedCount) / stepCount}
      style={{ flex: stepCount }}
    />
  );
});

const ProgressLink = memo(function ProgressLink({
  label,
  icon,
  onPress,
}: ProgressLinkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <AppIcon icon={icon} size={17} color={colors.accent} />
      <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg },
  // The bars lie behind the top of the links' touch targets, and take no height of their own.
  bars: { position: 'absolute', top: spacing.sm, width: '100%', flexDirection: 'row', gap: 3 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  caption: { flexShrink: 1, paddingTop: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
});
