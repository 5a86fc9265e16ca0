import type { StepLog } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { groupBy, memoizeByReference, sumBy } from '@/utils/collections';

import { parseEpochDay, type EpochDay } from './epochDays';

const ISO_DATE_LENGTH = 'yyyy-MM-dd'.length;

/** Consecutive step logs that share a day and a blueprint. */
export interface LogSummary {
  day: EpochDay;
  blueprintId: string;
  stepCount: number;
  lastLogTimeMs: number;
}

/** Has a key for each day with a step log. A blueprint can have several summaries on one day. */
export type DailyActivity = ReadonlyMap<EpochDay, readonly LogSummary[]>;

export type StepLogData = Pick<WorkshopData, 'stepLogs' | 'archivedStepLogs'>;

/** A log counts for the date that it was written with, so a change of time zone never moves it. */
const summarizeLogs = memoizeByReference((logs: readonly StepLog[]): LogSummary[] => {
  const summaries: LogSummary[] = [];
  let endIndex = 0;
  while (endIndex < logs.length) {
    const startIndex = endIndex;
    const { blueprintId, completedAt } = logs[startIndex];
    const date = completedAt.slice(0, ISO_DATE_LENGTH);
    while (
      logs[endIndex]?.blueprintId === blueprintId &&
      logs[endIndex].completedAt.startsWith(date)
    ) {
      endIndex += 1;
    }
    summaries.push({
      day: parseEpochDay(date),
      blueprintId,
      stepCount: endIndex - startIndex,
      lastLogTimeMs: Date.parse(logs[endIndex - 1].completedAt),
    });
  }
  return summaries;
});

/** The archive changes only at launch, so summarizing it separately reads its logs only once. */
export function getDailyActivity({ stepLogs, archivedStepLogs }: StepLogData): DailyActivity {
  const summaries = summarizeLogs(archivedStepLogs).concat(summarizeLogs(stepLogs));
  return groupBy(summaries, (summary) => summary.day);
}

export function sumStepCounts(summaries: readonly LogSummary[]): number {
  return sumBy(summaries, (summary) => summary.stepCount);
}
