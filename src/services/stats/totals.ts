import { CATEGORIES, type Category, type HistoryEntry } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { sumBy } from '@/utils/collections';

import { isSessionOpen } from '../lookups';
import type { StepLogData } from './dailyActivity';

export type StatsData = StepLogData & Pick<WorkshopData, 'history' | 'sessions'>;

export interface Totals {
  buildCount: number;
  stepCount: number;
  pieceCount: number;
  buildMinutes: number;
}

export interface CategoryTotal {
  category: Category;
  buildCount: number;
}

export function calculateTotals(data: StatsData): Totals {
  // A completed session's time is in its history entry.
  const timedRecords = [...data.history, ...data.sessions.filter(isSessionOpen)];
  return {
    buildCount: data.history.length,
    stepCount: data.archivedStepLogs.length + data.stepLogs.length,
    pieceCount: sumBy(data.history, (entry) => entry.pieceCount),
    buildMinutes: Math.round(sumBy(timedRecords, (record) => record.activeSeconds) / 60),
  };
}

export function countBuildsByCategory(history: readonly HistoryEntry[]): CategoryTotal[] {
  return CATEGORIES.map((category) => ({
    category,
    buildCount: history.filter((entry) => entry.category === category).length,
  }));
}
