import type { ReactElement } from 'react';

import { StatRow } from '@/components/shared/StatRow';
import type { HistoryEntry } from '@/types/records';
import { formatDuration } from '@/utils/format';

import { createCountStat } from './createCountStat';

export function BuildStats({ entry }: { entry: HistoryEntry }): ReactElement {
  return (
    <StatRow
      stats={[
        createCountStat(entry.pieceCount, 'piece'),
        { value: formatDuration(entry.activeSeconds), label: 'building' },
        createCountStat(entry.sessionCount, 'session'),
      ]}
    />
  );
}
