import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useDeleteHistoryEntry } from '@/hooks/useDeleteHistoryEntry';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findHistoryEntry } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import type { RootScreenProps } from '@/types/navigation';

import { BuildAgainBar } from './components/BuildAgainBar';
import { BuildSummary } from './components/BuildSummary';
import { TimeComparison } from './components/TimeComparison';

/** `ScreenStoreProvider` closes the screen once its entry is deleted. */
export function HistoryDetailScreen({
  route,
}: RootScreenProps<'HistoryDetail'>): ReactElement | null {
  const entry = useWorkshop((data) => findHistoryEntry(data, route.params.historyEntryId));
  const deleteEntry = useDeleteHistoryEntry();
  if (!entry) {
    return null;
  }

  return (
    <Screen>
      <ScreenHeader
        title="Finished build"
        trailing={
          <IconButton
            label="Delete from History"
            icon={Trash2}
            color="danger"
            onPress={() => deleteEntry(entry)}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <BuildSummary entry={entry} />
        <TimeComparison entry={entry} />
      </ScrollView>
      <BuildAgainBar blueprintId={entry.blueprintId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
