import { useCallback } from 'react';

import { deleteHistoryEntry } from '@/services/history';
import type { HistoryEntry } from '@/types/records';
import { formatCount, formatDuration } from '@/utils/format';

import { useConfirm } from './useConfirm';
import { useDispatch } from './useWorkshop';

function describeDeletion({ titleSnapshot, pieceCount, activeSeconds }: HistoryEntry): string {
  const amounts = `1 build, ${formatCount(pieceCount, 'piece')} and ${formatDuration(activeSeconds)}`;
  return `“${titleSnapshot}” will be removed from History, and your totals in Stats will drop by ${amounts}. Your steps and streak stay.`;
}

/** The returned function asks for confirmation first. */
export function useDeleteHistoryEntry(): (entry: HistoryEntry) => Promise<void> {
  const confirm = useConfirm();
  const dispatch = useDispatch();
  return useCallback(
    async (entry) => {
      const isConfirmed = await confirm({
        title: 'Delete this build?',
        message: describeDeletion(entry),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(deleteHistoryEntry, { historyEntryId: entry.id });
      }
    },
    [confirm, dispatch],
  );
}
