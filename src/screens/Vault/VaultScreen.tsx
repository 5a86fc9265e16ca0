import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl, type Segment } from '@/components/shared/SegmentedControl';
import { TabHeader } from '@/components/shared/TabHeader';
import { useWorkshop } from '@/hooks/useWorkshop';
import { listVaultItems, type VaultItem, type VaultSortOrder } from '@/services/vault';
import { spacing } from '@/theme/theme';

import { VaultRow } from './components/VaultRow';

const SORT_SEGMENTS: readonly Segment<VaultSortOrder>[] = [
  { value: 'progress_descending', label: 'Most progress' },
  { value: 'progress_ascending', label: 'Least progress' },
  { value: 'recently_favorited', label: 'Recent' },
];

function renderItem({ item }: ListRenderItemInfo<VaultItem>): ReactElement {
  return <VaultRow item={item} />;
}

function useVaultItems(sortOrder: VaultSortOrder): VaultItem[] {
  const data = useWorkshop(
    useShallow(({ favorites, blueprints, sessions, steps }) => ({
      favorites,
      blueprints,
      sessions,
      steps,
    })),
  );
  return useMemo(() => listVaultItems(data, sortOrder), [data, sortOrder]);
}

export function VaultScreen(): ReactElement {
  const [sortOrder, setSortOrder] = useState<VaultSortOrder>('progress_descending');
  const items = useVaultItems(sortOrder);
  const listRef = useRef<FlashListRef<VaultItem>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <TabHeader title="Vault" />
      {items.length === 0 ? (
        <EmptyScreenContent
          illustrationName="heart"
          title="No favorites yet"
          message="Tap the heart on any blueprint to keep it here."
        />
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.blueprint.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <SegmentedControl
              label="Sort by"
              segments={SORT_SEGMENTS}
              selectedValue={sortOrder}
              onSelect={setSortOrder}
            />
          }
          ListHeaderComponentStyle={styles.sortControl}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sortControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
