import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ChartCard } from '@/components/shared/ChartCard';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { ChartDay } from '@/services/stats/chartDays';
import { spacing } from '@/theme/theme';
import { splitIntoRows } from '@/utils/gridRows';

import { ChartRow } from './ChartRow';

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
  const maxStepCount = Math.max(...days.map((day) => day.stepCount));
  const digitCount = Math.max(String(maxStepCount).length, DAY_OF_MONTH_DIGIT_COUNT);
  const labelWidth = digitCount * DIGIT_WIDTH_POINTS * fontScale;
  const columnCount = countColumns(days.length, chartWidth, labelWidth);
  const singleRowPlotHeight = Math.min(chartWidth / PLOT_ASPECT_RATIO, MAX_PLOT_HEIGHT_POINTS);
  const plotHeight = columnCount === days.length ? singleRowPlotHeight : WRAPPED_PLOT_HEIGHT_POINTS;

  return (
    <ChartCard title="Steps per day" caption={`Last ${days.length} days`}>
      {maxStepCount === 0 ? (
        <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
          The steps you complete will stack up here.
        </AppText>
      ) : null}
      <View style={styles.rows}>
        {splitIntoRows(days, columnCount).map((rowDays, rowIndex) => (
          <ChartRow
            key={rowIndex}
            days={rowDays}
            columnWidth={Math.floor(chartWidth / columnCount)}
            pointsPerStep={plotHeight / Math.max(1, maxStepCount)}
          />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { marginTop: spacing.lg },
  rows: { alignSelf: 'center', gap: spacing.md },
});
