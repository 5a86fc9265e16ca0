import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';

import { MAX_TILE_COLUMN_COUNT, PartTiles } from './PartTiles';
import { StepScrollView } from './StepScrollView';

const MAX_HEIGHT_TO_WINDOW_RATIO = 0.32;

interface DetailsMetrics {
  /** Fits a row of tiles and nearly every bundled text, so that the picture rarely changes its size. */
  minHeight: number;
  fontSize: number;
  lineHeight: number;
}

interface StepDetailsProps {
  text: string;
  parts: readonly Part[];
}

function getDetailsMetrics({ isShort, isTablet }: ScreenLayout): DetailsMetrics {
  if (isShort) {
    return { minHeight: 138, fontSize: 15, lineHeight: 20 };
  }
  if (isTablet) {
    return { minHeight: 172, fontSize: 21, lineHeight: 30 };
  }
  return { minHeight: 168, fontSize: 17, lineHeight: 24 };
}

/** The parts and text below a picture. The text comes first if the parts take several rows. */
export const StepDetails = memo(function StepDetails({
  text,
  parts,
}: StepDetailsProps): ReactElement {
  const screenLayout = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const { height, hasLargeText } = screenLayout;
  const { minHeight, fontSize, lineHeight } = getDetailsMetrics(screenLayout);
  const maxHeight = height * MAX_HEIGHT_TO_WINDOW_RATIO;
  const reservedHeight = hasLargeText ? maxHeight : Math.min(minHeight * fontScale, maxHeight);
  const isTextFirst = hasLargeText || parts.length > MAX_TILE_COLUMN_COUNT;
  const instruction = (
    <View style={[styles.instruction, { minHeight: 2 * lineHeight }]}>
      <AppText variant="step" style={{ fontSize, lineHeight }}>
        {text}
      </AppText>
    </View>
  );
  return (
    <StepScrollView
      style={[styles.details, { maxHeight }]}
      contentStyle={[styles.content, { minHeight: reservedHeight }]}
    >
      {isTextFirst ? instruction : null}
      <PartTiles parts={parts} style={styles.tiles} />
      {isTextFirst ? null : instruction}
    </StepScrollView>
  );
});

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  content: { flexGrow: 0, gap: spacing.sm, paddingTop: spacing.sm },
  tiles: { flexGrow: 1 },
  instruction: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
