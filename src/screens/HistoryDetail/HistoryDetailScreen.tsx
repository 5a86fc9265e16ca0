import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useDeleteHistoryEntry } from '@/hooks/useDeleteHistoryEntry';
import { useWorkshopStore } from '@/hooks/useWorkshop';
import { findHistoryEntry } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import type { RootScreenProps } from '@/types/navigation';

import { BuildAgainBar } from './components/BuildAgainBar';
import { BuildSummary } from './components/BuildSummary';
import { TimeComparison } from './components/TimeComparison';

export function HistoryDetailScreen({
  navigation,
  route,
}: RootScreenProps<'HistoryDetail'>): ReactElement {
  const store = useWorkshopStore();
  // An entry never changes. Reading it once keeps it visible while the screen closes after Delete.
  const [entry] = useState(() =>
    findHistoryEntry(store.getState().data, route.params.historyEntryId),
  );
  const deleteEntry = useDeleteHistoryEntry();

  if (!entry) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyScreenContent
          illustrationName="pile"
          title="Build not found"
          message="This build is no longer in your History."
        />
      </Screen>
    );
  }

  const deleteAndGoBack = async (): Promise<void> => {
    if ((await deleteEntry(entry)) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen>
      <ScreenHeader
        title="Finished build"
        trailing={
          <IconButton
            label="Delete from History"
            icon={Trash2}
            color="danger"
            onPress={deleteAndGoBack}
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
