import type { StepLog } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { groupBy, memoizeByReference, sumBy } from '@/utils/collections';

import { parseEpochDay, type EpochDay } from './epochDays';

const ISO_DATE_LENGTH = 'yyyy-MM-dd'.length;

/** Consecutive step logs that share a day. */
export interface LogBatch {
  day: EpochDay;
  logs: StepLog[];
}

/** Has a key for each day with a step log. A day has several batches if its logs aren't adjacent. */
export type DailyActivity = ReadonlyMap<EpochDay, readonly LogBatch[]>;

export type StepLogData = Pick<WorkshopData, 'stepLogs' | 'archivedStepLogs'>;

/** A log counts for the date that it was written with, so a change of time zone never moves it. */
function getLogDate(log: StepLog): string {
  return log.completedAt.slice(0, ISO_DATE_LENGTH);
}

const splitByDay = memoizeByReference((logs: readonly StepLog[]): LogBatch[] => {
  const batches: LogBatch[] = [];
  let endIndex = 0;
  while (endIndex < logs.length) {
    const startIndex = endIndex;
    const date = getLogDate(logs[startIndex]);
    while (endIndex < logs.length && getLogDate(logs[endIndex]) === date) {
      endIndex += 1;
    }
    batches.push({ day: parseEpochDay(date), logs: logs.slice(startIndex, endIndex) });
  }
  return batches;
});

/** The archive changes only at launch. Once it is indexed there, no tap has to scan it. */
export function indexArchivedLogs({ archivedStepLogs }: StepLogData): void {
  splitByDay(archivedStepLogs);
}

export function getDailyActivity({ stepLogs, archivedStepLogs }: StepLogData): DailyActivity {
  return groupBy(splitByDay(archivedStepLogs).concat(splitByDay(stepLogs)), (batch) => batch.day);
}

export function countDaySteps(activity: DailyActivity, day: EpochDay): number {
  return sumBy(activity.get(day) ?? [], (batch) => batch.logs.length);
}
