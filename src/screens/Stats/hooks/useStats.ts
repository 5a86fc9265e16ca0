import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useWorkshop } from '@/hooks/useWorkshop';
import { calculateStats, type Stats } from '@/services/stats/calculateStats';

import { useToday } from './useToday';

export function useStats(): Stats {
  const today = useToday();
  const data = useWorkshop(
    useShallow(({ history, sessions, stepLogs, archivedStepLogs }) => ({
      history,
      sessions,
      stepLogs,
      archivedStepLogs,
    })),
  );
  return useMemo(() => calculateStats(data, today), [data, today]);
}
