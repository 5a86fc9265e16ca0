import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { findStage } from '@/services/stages';
import type { Instructions } from '@/services/stepViewer/instructions';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import { formatStepPosition } from '@/utils/format';

/** "Step 233 of 233" at this scale fits between the buttons on the narrowest screen. */
const MAX_NARROW_FONT_SCALE = 1.15;

interface StepHeaderProps {
  instructions: Instructions;
  stepIndex: number;
  leading: ReactNode;
  trailing: ReactNode;
}

/** Unlike `ScreenHeader` it never wraps, which would resize the diagram between steps. */
export function StepHeader({
  instructions: { blueprint, steps, stages },
  stepIndex,
  leading,
  trailing,
}: StepHeaderProps): ReactElement {
  const { isNarrow } = useScreenLayout();
  const stage = stages.length > 1 ? findStage(stages, stepIndex) : undefined;
  const maxFontScale = isNarrow ? MAX_NARROW_FONT_SCALE : MAX_TITLE_FONT_SCALE;
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.titles, !isNarrow && styles.indentedTitles]}>
        <AppText
          role="heading"
          variant={isNarrow ? 'subheading' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale}
        >
          {formatStepPosition(stepIndex, steps.length)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit={stage !== undefined}
          maxFontSizeMultiplier={maxFontScale}
        >
          {stage?.name ?? blueprint.title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  titles: { flex: 1 },
  indentedTitles: { marginLeft: spacing.xs },
});
