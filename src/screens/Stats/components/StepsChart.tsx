import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { ChartDay } from '@/services/stats/chartDays';
import { spacing } from '@/theme/theme';

import { DayColumn } from './DayColumn';

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_INSET_POINTS = 4 * spacing.lg;
const PLOT_ASPECT_RATIO = 3.7;
const MAX_PLOT_HEIGHT_POINTS = 220;
const WRAPPED_PLOT_HEIGHT_POINTS = 56;
const DIGIT_WIDTH_POINTS = 7.6;
const DAY_OF_MONTH_DIGIT_COUNT = 2;

/** When the labels don't fit side by side, the days wrap into rows of nearly equal length. */
function countColumns(dayCount: number, chartWidth: number, labelWidth: number): number {
  const rowCount = Math.ceil(dayCount / Math.floor(chartWidth / labelWidth));
  return Math.ceil(dayCount / rowCount);
}

export function StepsChart({ days }: { days: readonly ChartDay[] }): ReactElement {
  const { width, fontScale } = useScreenLayout();
  const chartWidth = width - HORIZONTAL_INSET_POINTS;
  const maxStepCount = Math.max(1, ...days.map((day) => day.stepCount));
  const digitCount = Math.max(String(maxStepCount).length, DAY_OF_MONTH_DIGIT_COUNT);
  const labelWidth = digitCount * DIGIT_WIDTH_POINTS * fontScale;
  const columnCount = countColumns(days.length, chartWidth, labelWidth);
  const columnWidth = Math.floor(chartWidth / columnCount);
  const singleRowPlotHeight = Math.min(chartWidth / PLOT_ASPECT_RATIO, MAX_PLOT_HEIGHT_POINTS);
  const plotHeight = columnCount === days.length ? singleRowPlotHeight : WRAPPED_PLOT_HEIGHT_POINTS;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          Steps per day
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Last {days.length} days
        </AppText>
      </View>
      <View style={[styles.columns, { width: columnCount * columnWidth }]}>
        {days.map((day) => (
          <DayColumn
            key={day.date.getTime()}
            day={day}
            width={columnWidth}
            pointsPerStep={plotHeight / maxStepCount}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', rowGap: spacing.xl },
});
