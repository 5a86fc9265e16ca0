import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ChartDay } from '@/services/stats/chartDays';
import type { ColorName } from '@/theme/colors';
import { typography } from '@/theme/typography';

import { DayLabels } from './DayLabels';

const EMPTY_BAR_HEIGHT_POINTS = 4;
const MAX_BAR_WIDTH_POINTS = 44;
const BAR_WIDTH_FRACTION = 0.74;
const BAR_RADIUS_POINTS = 6;
const COUNT_GAP_POINTS = 2;

interface ChartRowProps {
  days: readonly ChartDay[];
  columnWidth: number;
  pointsPerStep: number;
}

function getBarColor({ stepCount, isToday }: ChartDay): ColorName {
  if (stepCount === 0) {
    return 'track';
  }
  return isToday ? 'accent' : 'accentMuted';
}

/** The bars of consecutive days in one `Svg`, with each day's labels laid over it. */
export function ChartRow({ days, columnWidth, pointsPerStep }: ChartRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useScreenLayout();
  const countHeight = typography.badge.lineHeight * fontScale + COUNT_GAP_POINTS;
  const barWidth = Math.min(Math.round(columnWidth * BAR_WIDTH_FRACTION), MAX_BAR_WIDTH_POINTS);
  const barHeights = days.map(
    ({ stepCount }) => EMPTY_BAR_HEIGHT_POINTS + Math.ceil(stepCount * pointsPerStep),
  );
  const baselineY = countHeight + Math.max(...barHeights);

  return (
    <View style={styles.row}>
      <Svg width={days.length * columnWidth} height={baselineY} style={styles.bars}>
        {days.map((day, index) => (
          <Rect
            key={index}
            x={index * columnWidth + (columnWidth - barWidth) / 2}
            y={baselineY - barHeights[index]}
            width={barWidth}
            height={barHeights[index]}
            rx={Math.min(BAR_RADIUS_POINTS, barHeights[index] / 2)}
            fill={colors[getBarColor(day)]}
          />
        ))}
      </Svg>
      {days.map((day, index) => (
        <DayLabels
          key={index}
          day={day}
          width={columnWidth}
          countY={baselineY - barHeights[index] - countHeight}
          baselineY={baselineY}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bars: { position: 'absolute' },
});
