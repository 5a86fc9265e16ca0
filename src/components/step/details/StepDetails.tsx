import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { spacing } from '@/theme/theme';

import { getDetailsLayout } from './detailsLayout';
import { PartTiles } from './PartTiles';
import { StepScrollView } from './StepScrollView';
import { hasLongLabels, MAX_TILE_COLUMN_COUNT } from './tileLayout';

interface StepDetailsProps {
  step: StepContent;
}

/** The parts and text below a picture. The text comes first if the parts could push it away. */
export const StepDetails = memo(function StepDetails({
  step: { index, text, parts },
}: StepDetailsProps): ReactElement {
  const screenLayout = useScreenLayout();
  const { minHeight, maxHeight, tileHeight, gap, fontSize, lineHeight } = getDetailsLayout(
    text,
    screenLayout,
  );
  const isTextFirst = hasLongLabels(parts, screenLayout) || parts.length > MAX_TILE_COLUMN_COUNT;
  const instruction = (
    <AppText variant="step" style={[styles.instruction, { fontSize, lineHeight }]}>
      {text}
    </AppText>
  );
  return (
    <StepScrollView
      stepIndex={index}
      style={[styles.details, { maxHeight }]}
      contentStyle={{ minHeight, gap, paddingTop: gap }}
    >
      {isTextFirst ? instruction : null}
      <PartTiles parts={parts} tileHeight={tileHeight} />
      {isTextFirst ? null : instruction}
    </StepScrollView>
  );
});

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  instruction: { paddingHorizontal: spacing.xs },
});
