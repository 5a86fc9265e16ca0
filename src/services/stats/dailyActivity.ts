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
  lastCompletedAt: string;
}

/** Has a key for each day with a step log. A blueprint can have several summaries on one day. */
export type DailyActivity = ReadonlyMap<EpochDay, readonly LogSummary[]>;

export type StepLogData = Pick<WorkshopData, 'stepLogs' | 'archivedStepLogs'>;

/** A log counts for the date that it was written with, so a change of time zone never moves it. */
function getLogDate(log: StepLog): string {
  return log.completedAt.slice(0, ISO_DATE_LENGTH);
}

/** The index of the first log after `startIndex` that has another date or blueprint. */
function findSummaryEndIndex(logs: readonly StepLog[], startIndex: number): number {
  const { blueprintId } = logs[startIndex];
  const date = getLogDate(logs[startIndex]);
  for (let index = startIndex + 1; index < logs.length; index += 1) {
    const log = logs[index];
    if (log.blueprintId !== blueprintId || getLogDate(log) !== date) {
      return index;
    }
  }
  return logs.length;
}

const summarizeLogs = memoizeByReference((logs: readonly StepLog[]): LogSummary[] => {
  const summaries: LogSummary[] = [];
  let startIndex = 0;
  while (startIndex < logs.length) {
    const endIndex = findSummaryEndIndex(logs, startIndex);
    const lastLog = logs[endIndex - 1];
    summaries.push({
      day: parseEpochDay(getLogDate(lastLog)),
      blueprintId: lastLog.blueprintId,
      stepCount: endIndex - startIndex,
      lastCompletedAt: lastLog.completedAt,
    });
    startIndex = endIndex;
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
