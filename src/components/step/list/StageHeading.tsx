import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { countCompletedSteps, countStageSteps } from '@/services/stepViewer/stageProgress';
import { radii, spacing, type Theme } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { Stage } from '@/types/geometry';
import { formatCount } from '@/utils/format';

import { getItemLayout } from './itemLayout';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE };

interface StageHeadingProps {
  stage: Stage;
  stageNumber: number;
  currentStep?: number;
}

export function StageHeading({
  stage,
  stageNumber,
  currentStep = 1,
}: StageHeadingProps): ReactElement {
  const styles = useStyles(createStyles);
  const { height } = getItemLayout(useScreenLayout());
  const stepCount = countStageSteps(stage);
  const completedCount = countCompletedSteps(stage, currentStep);
  const progressText =
    completedCount > 0 ? `${completedCount} of ${stepCount} done` : formatCount(stepCount, 'step');
  return (
    <View style={[styles.item, { height }]}>
      <View style={styles.panel}>
        <AppText role="heading" variant="subheading" {...SINGLE_LINE_PROPS}>
          {stage.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" {...SINGLE_LINE_PROPS}>
          {`Stage ${stageNumber} · ${progressText}`}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    item: { paddingHorizontal: spacing.lg, paddingVertical: 6, backgroundColor: colors.card },
    panel: {
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radii.inset,
      backgroundColor: colors.inset,
    },
  });
