import { memo, type ReactElement } from 'react';

import { useDeleteHistoryEntry } from '@/hooks/useDeleteHistoryEntry';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { HistoryEntry } from '@/types/records';

import { HistoryCard } from './HistoryCard';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  entry: HistoryEntry;
}

export const HistoryRow = memo(function HistoryRow({ entry }: HistoryRowProps): ReactElement {
  const navigation = useRootNavigation();
  const deleteEntry = useDeleteHistoryEntry();

  function openDetail(): void {
    navigation.navigate('HistoryDetail', { historyEntryId: entry.id });
  }

  return (
    <SwipeToDelete itemId={entry.id} onDelete={() => deleteEntry(entry)}>
      {(isSwiping) => (
        <HistoryCard
          entry={entry}
          onPress={isSwiping ? undefined : openDetail}
          onDelete={() => deleteEntry(entry)}
        />
      )}
    </SwipeToDelete>
  );
});
