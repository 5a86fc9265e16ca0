import { startOfMonth } from 'date-fns/startOfMonth';

import type { HistoryEntry } from '@/types/records';
import type { WorkshopChanges, WorkshopData } from '@/types/workshop';
import { groupBy } from '@/utils/collections';

import { findHistoryEntry } from './lookups';

export interface MonthItem {
  type: 'month';
  /** The start of the local calendar month. */
  startTimeMs: number;
  buildCount: number;
}

interface EntryItem {
  type: 'entry';
  entry: HistoryEntry;
  finishTimeMs: number;
}

export type HistoryItem = MonthItem | EntryItem;

function createEntryItem(entry: HistoryEntry): EntryItem {
  return { type: 'entry', entry, finishTimeMs: Date.parse(entry.finishedAt) };
}

/** Newest first, with each month's item before its entries. */
export function listHistoryItems(history: readonly HistoryEntry[]): HistoryItem[] {
  const entryItems = history
    .map(createEntryItem)
    .sort((first, second) => first.finishTimeMs - second.finishTimeMs)
    .reverse();
  // Local-time conversions are slow, so only the first entry of each month needs one.
  let monthStartMs = Infinity;
  const itemsByMonth = groupBy(entryItems, ({ finishTimeMs }) => {
    if (finishTimeMs < monthStartMs) {
      monthStartMs = startOfMonth(finishTimeMs).getTime();
    }
    return monthStartMs;
  });
  return [...itemsByMonth].flatMap(([startTimeMs, items]): HistoryItem[] => [
    { type: 'month', startTimeMs, buildCount: items.length },
    ...items,
  ]);
}

/** Negative when the build took less time than its estimate. */
export function calculateMinutesOverEstimate({ activeSeconds, estMinutes }: HistoryEntry): number {
  return Math.round(activeSeconds / 60) - estMinutes;
}

/** The session and its step logs remain, so Vault progress, step counts and streaks don't change. */
export function deleteHistoryEntry(
  data: WorkshopData,
  { historyEntryId }: { historyEntryId: string },
): WorkshopChanges {
  if (!findHistoryEntry(data, historyEntryId)) {
    return {};
  }
  return { history: data.history.filter((entry) => entry.id !== historyEntryId) };
}
