import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useStyles } from '@/hooks/useStyles';
import { countCompletedSteps, countStageSteps } from '@/services/stepViewer/stageProgress';
import { spacing, type Theme } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { Stage } from '@/types/geometry';
import { formatCount } from '@/utils/format';

interface StageHeadingProps {
  stage: Stage;
  currentStep?: number;
}

export function StageHeading({ stage, currentStep = 1 }: StageHeadingProps): ReactElement {
  const styles = useStyles(createStyles);
  const stepCount = countStageSteps(stage);
  const completedCount = countCompletedSteps(stage, currentStep);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="subheading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.name}
      >
        {stage.name}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {completedCount > 0
          ? `${completedCount} of ${stepCount} done`
          : formatCount(stepCount, 'step')}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.card,
    },
    name: { flex: 1 },
  });
