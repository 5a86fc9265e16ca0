import { listChartDays, type ChartDay } from './chartDays';
import { getDailyActivity } from './dailyActivity';
import type { EpochDay } from './epochDays';
import { calculateCurrentStreak, calculateLongestStreak, type CurrentStreak } from './streaks';
import {
  calculateTotals,
  countBuildsByCategory,
  type CategoryTotal,
  type StatsData,
  type Totals,
} from './totals';

export interface Stats extends Totals {
  currentStreak: CurrentStreak | undefined;
  longestStreakDayCount: number;
  chartDays: ChartDay[];
  categoryTotals: CategoryTotal[];
}

export function calculateStats(data: StatsData, today: EpochDay): Stats {
  const activity = getDailyActivity(data);
  return {
    ...calculateTotals(data),
    currentStreak: calculateCurrentStreak(activity, today),
    longestStreakDayCount: calculateLongestStreak(activity),
    chartDays: listChartDays(activity, today),
    categoryTotals: countBuildsByCategory(data.history),
  };
}
