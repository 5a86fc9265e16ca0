import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/hooks/useDependencies';
import { getLocalDate, getLocalEpochDay, type EpochDay } from '@/services/stats/epochDays';

/** The local date, refreshed on focus, at midnight and on returning to the foreground. */
export function useToday(): EpochDay {
  const { getCurrentTime } = useDependencies();
  const [today, setToday] = useState(() => getLocalEpochDay(getCurrentTime()));

  useFocusEffect(
    useCallback(() => {
      let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

      function refreshToday(): void {
        const now = getCurrentTime();
        const day = getLocalEpochDay(now);
        setToday(day);
        clearTimeout(midnightTimeout);
        midnightTimeout = setTimeout(refreshToday, getLocalDate(day + 1).getTime() - now.getTime());
      }

      refreshToday();
      const subscription = AppState.addEventListener('change', refreshToday);
      return () => {
        subscription.remove();
        clearTimeout(midnightTimeout);
      };
    }, [getCurrentTime]),
  );

  return today;
}
