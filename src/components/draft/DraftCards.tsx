import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkshop } from '@/hooks/useWorkshop';
import { spacing } from '@/theme/theme';

import { DraftCard } from './DraftCard';

/** A card for each stored draft, with the most recently changed one first. */
export function DraftCards(): ReactElement | null {
  const drafts = useWorkshop((data) => data.drafts);
  if (drafts.length === 0) {
    return null;
  }
  const sortedDrafts = [...drafts].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return (
    <View style={styles.stack}>
      {sortedDrafts.map((draft) => (
        <DraftCard key={draft.blueprintId} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
