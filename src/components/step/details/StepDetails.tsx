import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { spacing } from '@/theme/theme';

import { PartTiles } from './PartTiles';
import { StepScrollView } from './StepScrollView';
import { hasLongLabels } from './tileLayout';

/** Of the window's height: what large text may reserve, and what growing details may take. */
const MAX_RESERVED_HEIGHT_RATIO = 0.32;
const MAX_HEIGHT_RATIO = 0.36;
/** The most parts that a bundled step has. */
const MAX_FITTING_PART_COUNT = 4;
/** Keeps the tiles' size between steps of one and two lines. */
const MIN_LINE_COUNT = 2;

interface StepDetailsProps {
  step: StepContent;
  /** Lets a long step take height from its picture, as it always can with enlarged text. */
  canGrow?: boolean;
}

/** In points. */
interface DetailsMetrics {
  /** Fits every bundled step's tiles and text at the default font size. */
  height: number;
  gap: number;
  fontSize: number;
  lineHeight: number;
}

function getDetailsMetrics({ isShort, isTablet }: ScreenLayout): DetailsMetrics {
  if (isShort) {
    return { height: 153, gap: 5, fontSize: 15, lineHeight: 19 };
  }
  if (isTablet) {
    return { height: 200, gap: spacing.md, fontSize: 21, lineHeight: 28 };
  }
  return { height: 184, gap: spacing.sm, fontSize: 17, lineHeight: 23 };
}

/** The parts and text below a picture. The text comes first if the parts could push it away. */
export const StepDetails = memo(function StepDetails({
  step: { index, text, parts },
  canGrow = false,
}: StepDetailsProps): ReactElement {
  const screenLayout = useScreenLayout();
  const { height: windowHeight, fontScale, hasEnlargedText } = screenLayout;
  const { height, gap, fontSize, lineHeight } = getDetailsMetrics(screenLayout);
  const minHeight = Math.min(
    height * Math.max(fontScale, 1),
    windowHeight * MAX_RESERVED_HEIGHT_RATIO,
  );
  const maxHeight = canGrow || hasEnlargedText ? windowHeight * MAX_HEIGHT_RATIO : minHeight;
  const isTextFirst =
    hasEnlargedText || hasLongLabels(parts, screenLayout) || parts.length > MAX_FITTING_PART_COUNT;
  const textStyle = {
    fontSize,
    lineHeight,
    minHeight: isTextFirst ? 0 : MIN_LINE_COUNT * lineHeight,
  };
  const instruction = (
    <AppText variant="step" style={[styles.instruction, textStyle]}>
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
      <PartTiles parts={parts} style={styles.tiles} />
      {isTextFirst ? null : instruction}
    </StepScrollView>
  );
});

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  tiles: { flexGrow: 1 },
  instruction: { paddingHorizontal: spacing.xs },
});
