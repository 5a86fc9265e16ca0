import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';

import { PartTiles } from './PartTiles';
import { StepScrollView } from './StepScrollView';

const MAX_LEADING_PART_COUNT = 4;

interface StepDetailsProps {
  text: string;
  parts: readonly Part[];
}

/** The parts and text below a picture. The text comes first if the parts could fill the view. */
export const StepDetails = memo(function StepDetails({
  text,
  parts,
}: StepDetailsProps): ReactElement {
  const { isShort, isTablet, hasLargeText } = useScreenLayout();
  const isTextFirst = hasLargeText || parts.length > MAX_LEADING_PART_COUNT;
  const instruction = (
    <AppText
      variant={isShort ? 'body' : 'step'}
      style={[styles.text, isTablet && styles.tabletText]}
    >
      {text}
    </AppText>
  );
  return (
    <StepScrollView contentStyle={isShort ? styles.compactContent : styles.content}>
      {isTextFirst ? instruction : null}
      <PartTiles parts={parts} />
      {isTextFirst ? null : instruction}
    </StepScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
  compactContent: { gap: spacing.xs, paddingTop: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  tabletText: { fontSize: 21, lineHeight: 30 },
});
