import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BarList, type Bar } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import { useTheme } from '@/hooks/useTheme';
import { calculateMinutesOverEstimate } from '@/services/history';
import { spacing } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';
import { formatDuration, formatMinutes } from '@/utils/format';

function describeDifference(minutesOverEstimate: number): string {
  if (minutesOverEstimate === 0) {
    return 'Right on the estimate';
  }
  const direction = minutesOverEstimate > 0 ? 'over' : 'under';
  return `${formatMinutes(Math.abs(minutesOverEstimate))} ${direction} the estimate`;
}

function createDurationBar(label: string, seconds: number, color: string): Bar {
  return { label, value: seconds, valueText: formatDuration(seconds), color };
}

export function TimeComparison({ entry }: { entry: HistoryEntry }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {describeDifference(calculateMinutesOverEstimate(entry))}
      </AppText>
      <BarList
        bars={[
          createDurationBar('Your time', entry.activeSeconds, colors.accent),
          createDurationBar('Estimated', entry.estMinutes * 60, colors.accentMuted),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
