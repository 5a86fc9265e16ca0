import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { ChartDay } from '@/services/stats/chartDays';
import { spacing } from '@/theme/theme';
import { fontFamilies } from '@/theme/typography';
import { formatCount } from '@/utils/format';

interface DayLabelsProps {
  day: ChartDay;
  width: number;
  /** The top of the step count. */
  countY: number;
  /** The bottom of the bar. */
  baselineY: number;
}

/** Native text, which follows the system font size as SVG text doesn't. */
export function DayLabels({ day, width, countY, baselineY }: DayLabelsProps): ReactElement {
  const { date, stepCount, isToday } = day;
  const dateText = format(date, 'EEEE, MMMM d');
  const weekdayInitial = format(date, 'EEEEE');
  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : dateText}: ${formatCount(stepCount, 'step')}`}
      style={{ width, paddingTop: baselineY + spacing.xs }}
    >
      {stepCount > 0 ? (
        <AppText variant="badge" isCentered style={[styles.count, { top: countY }]}>
          {stepCount}
        </AppText>
      ) : null}
      <AppText
        variant="badge"
        color={isToday ? 'accent' : 'textSecondary'}
        isCentered
        style={!isToday && styles.pastDate}
      >
        {`${weekdayInitial}\n${date.getDate()}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', right: -spacing.xs, left: -spacing.xs },
  pastDate: { fontFamily: fontFamilies.medium },
});
