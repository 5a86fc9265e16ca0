import type { WorkshopData } from '@/types/workshop';
import { groupBy, memoizeByReference, sumBy } from '@/utils/collections';

import { findBlueprint } from '../lookups';
import type { DailyActivity, LogBatch } from './dailyActivity';
import type { EpochDay } from './epochDays';

export interface CurrentStreak {
  dayCount: number;
  /** The blueprint that keeps the streak going. It may have been deleted. */
  blueprintId: string;
  needsStepToday: boolean;
}

interface BlueprintTotal {
  blueprintId: string;
  stepCount: number;
  lastLogTimeMs: number;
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

const listBatchTotals = memoizeByReference((batch: LogBatch): BlueprintTotal[] =>
  [...groupBy(batch.logs, (log) => log.blueprintId)].map(([blueprintId, logs]) => ({
    blueprintId,
    stepCount: logs.length,
    lastLogTimeMs: Date.parse(logs[logs.length - 1].completedAt),
  })),
);

/** The blueprint with the most steps. A tie goes to the one with the most recent log. */
function selectTopBlueprintId(batches: readonly LogBatch[]): string {
  const totalsByBlueprint = groupBy(batches.flatMap(listBatchTotals), (total) => total.blueprintId);
  const [topTotal] = [...totalsByBlueprint]
    .map(([blueprintId, totals]) => ({
      blueprintId,
      stepCount: sumBy(totals, (total) => total.stepCount),
      lastLogTimeMs: Math.max(...totals.map((total) => total.lastLogTimeMs)),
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
