import type { WorkshopData } from '@/types/workshop';
import { groupBy } from '@/utils/collections';

import { findBlueprint } from '../lookups';
import { sumStepCounts, type DailyActivity, type LogSummary } from './dailyActivity';
import type { EpochDay } from './epochDays';

export interface CurrentStreak {
  dayCount: number;
  /** The blueprint that keeps the streak going. It may have been deleted. */
  blueprintId: string;
  needsStepToday: boolean;
}

/** The consecutive counted days that include `countedDay`, in ascending order. */
function listRunDays(activity: DailyActivity, countedDay: EpochDay): EpochDay[] {
  let firstDay = countedDay;
  while (activity.has(firstDay - 1)) {
    firstDay -= 1;
  }
  const days: EpochDay[] = [];
  for (let day = firstDay; activity.has(day); day += 1) {
    days.push(day);
  }
  return days;
}

/** The blueprint with the most steps. A tie goes to the one with the most recent log. */
function selectTopBlueprintId(runSummaries: readonly LogSummary[]): string {
  const summariesByBlueprint = groupBy(runSummaries, (summary) => summary.blueprintId);
  const [topTotal] = [...summariesByBlueprint]
    .map(([blueprintId, summaries]) => ({
      blueprintId,
      stepCount: sumStepCounts(summaries),
      lastLogTimeMs: Math.max(...summaries.map((summary) => Date.parse(summary.lastCompletedAt))),
    }))
    .sort(
      (first, second) =>
        second.stepCount - first.stepCount || second.lastLogTimeMs - first.lastLogTimeMs,
    );
  return topTotal.blueprintId;
}

/**
 * The run that includes today or else yesterday, or `undefined` if the streak has lapsed.
 * After a flight west, logs can be dated tomorrow, and they still count.
 */
export function calculateCurrentStreak(
  activity: DailyActivity,
  today: EpochDay,
): CurrentStreak | undefined {
  const countedDay = [today, today - 1, today + 1].find((day) => activity.has(day));
  if (countedDay === undefined) {
    return undefined;
  }
  const days = listRunDays(activity, countedDay);
  return {
    dayCount: days.length,
    blueprintId: selectTopBlueprintId(days.flatMap((day) => activity.get(day) ?? [])),
    needsStepToday: countedDay < today,
  };
}

export function calculateLongestStreak(activity: DailyActivity): number {
  const firstDays = [...activity.keys()].filter((day) => !activity.has(day - 1));
  return Math.max(0, ...firstDays.map((day) => listRunDays(activity, day).length));
}

/** A deleted blueprint has a title only while one of its history entries remains. */
export function findLastKnownTitle(
  data: Pick<WorkshopData, 'blueprints' | 'history'>,
  blueprintId: string,
): string | undefined {
  return (
    findBlueprint(data, blueprintId)?.title ??
    data.history.findLast((entry) => entry.blueprintId === blueprintId)?.titleSnapshot
  );
}
