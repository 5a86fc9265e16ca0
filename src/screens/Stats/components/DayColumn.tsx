import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/hooks/useTheme';
import type { ChartDay } from '@/services/stats/chartDays';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/theme';
import { fontFamilies } from '@/theme/typography';
import { formatCount } from '@/utils/format';

const EMPTY_BAR_HEIGHT_POINTS = 4;
const MAX_BAR_WIDTH_POINTS = 44;
const BAR_WIDTH_FRACTION = 0.74;
const BAR_RADIUS_POINTS = 6;

interface DayColumnProps {
  day: ChartDay;
  width: number;
  pointsPerStep: number;
}

function getBarColor({ stepCount, isToday }: ChartDay): ColorName {
  if (stepCount === 0) {
    return 'track';
  }
  return isToday ? 'accent' : 'accentMuted';
}

/** The labels are native text, which follows the system font size as SVG text doesn't. */
export function DayColumn({ day, width, pointsPerStep }: DayColumnProps): ReactElement {
  const { date, stepCount, isToday } = day;
  const { colors } = useTheme();
  const barSize = {
    width: Math.min(Math.round(width * BAR_WIDTH_FRACTION), MAX_BAR_WIDTH_POINTS),
    height: EMPTY_BAR_HEIGHT_POINTS + Math.ceil(stepCount * pointsPerStep),
  };
  const dayName = isToday ? 'Today' : format(date, 'EEEE, MMMM d');
  const labelStyle = isToday
    ? { color: colors.accent }
    : { color: colors.textSecondary, fontFamily: fontFamilies.medium };

  return (
    <View
      accessible
      role="img"
      aria-label={`${dayName}: ${formatCount(stepCount, 'step')}`}
      style={[styles.column, { width }]}
    >
      <AppText variant="badge" style={[styles.value, stepCount === 0 && labelStyle]}>
        {stepCount}
      </AppText>
      <Svg {...barSize}>
        <Rect
          {...barSize}
          rx={Math.min(BAR_RADIUS_POINTS, barSize.height / 2)}
          fill={colors[getBarColor(day)]}
        />
      </Svg>
      <AppText variant="badge" isCentered style={[styles.date, labelStyle]}>
        {format(date, 'EEEEE')}
        {'\n'}
        {date.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'flex-end' },
  value: { marginBottom: 2 },
  date: { marginTop: spacing.xs },
});
