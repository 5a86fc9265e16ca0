import { countDaySteps, type DailyActivity } from './dailyActivity';
import { getLocalDate, type EpochDay } from './epochDays';

const CHART_DAY_COUNT = 14;

export interface ChartDay {
  date: Date;
  stepCount: number;
  isToday: boolean;
}

/** Oldest first. The last day is today, or tomorrow if a flight west has left logs dated then. */
export function listChartDays(activity: DailyActivity, today: EpochDay): ChartDay[] {
  const lastDay = activity.has(today + 1) ? today + 1 : today;
  const firstDay = lastDay - CHART_DAY_COUNT + 1;
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const day = firstDay + index;
    return {
      date: getLocalDate(day),
      stepCount: countDaySteps(activity, day),
      isToday: day === today,
    };
  });
}
