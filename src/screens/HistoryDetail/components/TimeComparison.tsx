import type { ReactElement } from 'react';

import { BarList, type Bar } from '@/components/shared/BarList';
import { ChartCard } from '@/components/shared/ChartCard';
import { useTheme } from '@/hooks/useTheme';
import { calculateMinutesOverEstimate } from '@/services/history';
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
    <ChartCard title={describeDifference(calculateMinutesOverEstimate(entry))}>
      <BarList
        bars={[
          createDurationBar('Your time', entry.activeSeconds, colors.accent),
          createDurationBar('Estimated', entry.estMinutes * 60, colors.accentMuted),
        ]}
      />
    </ChartCard>
  );
}
