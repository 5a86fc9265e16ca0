import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/shared/Card';
import type { TouchableProps } from '@/components/shared/Touchable';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import type { Category } from '@/types/records';

import { BlueprintCover } from './BlueprintCover';

const MIN_TABLET_COLUMN_WIDTH_POINTS = 240;

interface CoverCardProps extends TouchableProps {
  blueprintId: string;
  category: Category;
  /** Whether something lies along the cover's top edge. */
  hasBadges?: boolean;
  children: ReactNode;
}

export function countCoverCardColumns({ width, isTablet, hasLargeText }: ScreenLayout): number {
  if (!isTablet) {
    return 1;
  }
  return hasLargeText ? 2 : Math.floor(width / MIN_TABLET_COLUMN_WIDTH_POINTS);
}

/** Otherwise the cover is above the text. */
export function isCoverBesideText({ isTablet, hasLargeText }: ScreenLayout): boolean {
  return !isTablet && !hasLargeText;
}

export function CoverCard({
  blueprintId,
  category,
  hasBadges,
  children,
  ...touchableProps
}: CoverCardProps): ReactElement {
  const layout = useScreenLayout();
  const isRow = isCoverBesideText(layout);
  const rowCoverStyle = layout.isNarrow ? styles.smallCover : styles.cover;
  const stackedCoverStyle = layout.hasLargeText ? styles.wideCover : styles.largeCover;
  return (
    <TouchableCard style={[styles.card, isRow && styles.row]} {...touchableProps}>
      <BlueprintCover
        blueprintId={blueprintId}
        category={category}
        hasBadges={hasBadges}
        style={isRow ? rowCoverStyle : stackedCoverStyle}
      />
      <View style={[styles.details, isRow && styles.rowDetails]}>{children}</View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  smallCover: { width: 76, height: 76 },
  cover: { width: 96, height: 96 },
  largeCover: { width: '100%', aspectRatio: 1.1 },
  wideCover: { width: '100%', aspectRatio: 2 },
  details: { gap: 2, padding: spacing.xs },
  rowDetails: { flex: 1 },
});
