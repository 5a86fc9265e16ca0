import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { spacing } from '@/theme/theme';

import { PartTiles } from './PartTiles';
import { StepScrollView } from './StepScrollView';
import { MAX_TILE_COLUMN_COUNT } from './tileLayout';

const MAX_HEIGHT_TO_WINDOW_RATIO = 0.32;

interface StepDetailsProps {
  step: StepContent;
}

/** In points. */
interface DetailsMetrics {
  /** Fits a bundled step's tiles and text, so that the diagram keeps its size between steps. */
  minHeight: number;
  gap: number;
  fontSize: number;
  lineHeight: number;
}

function getDetailsMetrics({ isShort, isTablet }: ScreenLayout): DetailsMetrics {
  if (isShort) {
    return { minHeight: 146, gap: 5, fontSize: 15, lineHeight: 19 };
  }
  if (isTablet) {
    return { minHeight: 184, gap: spacing.md, fontSize: 21, lineHeight: 28 };
  }
  return { minHeight: 190, gap: spacing.sm, fontSize: 17, lineHeight: 23 };
}

/** The parts and text below a picture. The text comes first if the parts take several rows. */
export const StepDetails = memo(function StepDetails({
  step: { index, text, parts },
}: StepDetailsProps): ReactElement {
  const screenLayout = useScreenLayout();
  const { height, fontScale, hasLargeText } = screenLayout;
  const { minHeight, gap, ...fontStyle } = getDetailsMetrics(screenLayout);
  const maxHeight = height * MAX_HEIGHT_TO_WINDOW_RATIO;
  const reservedHeight = hasLargeText ? maxHeight : Math.min(minHeight * fontScale, maxHeight);
  const isTextFirst = hasLargeText || parts.length > MAX_TILE_COLUMN_COUNT;
  const instruction = (
    <AppText variant="step" style={[styles.instruction, fontStyle]}>
      {text}
    </AppText>
  );
  return (
    <StepScrollView
      stepIndex={index}
      style={[styles.details, { maxHeight }]}
      contentStyle={{ minHeight: reservedHeight, gap, paddingTop: gap }}
    >
      {isTextFirst ? instruction : null}
      <PartTiles parts={parts} />
      {isTextFirst ? null : instruction}
    </StepScrollView>
  );
});

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  instruction: { paddingHorizontal: spacing.xs },
});
