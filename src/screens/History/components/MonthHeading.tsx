import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { CaptionedRow } from '@/components/shared/CaptionedRow';
import type { MonthItem } from '@/services/history';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';

export function MonthHeading({ month }: { month: MonthItem }): ReactElement {
  return (
    <CaptionedRow caption={formatCount(month.buildCount, 'build')} style={styles.row}>
      <AppText role="heading" variant="heading">
        {format(month.startTimeMs, 'MMMM yyyy')}
      </AppText>
    </CaptionedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
});
