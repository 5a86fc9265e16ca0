import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { MonthItem } from '@/services/history';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';

export function MonthHeading({ month }: { month: MonthItem }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {format(month.startTimeMs, 'MMMM yyyy')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatCount(month.buildCount, 'build')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
});
