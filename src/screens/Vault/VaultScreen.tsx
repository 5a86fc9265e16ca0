import { useMemo, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CardGrid } from '@/components/blueprint/CardGrid';
import { countCoverCardColumns } from '@/components/blueprint/CoverCard';
import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl, type Segment } from '@/components/shared/SegmentedControl';
import { TabHeader } from '@/components/shared/TabHeader';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTabListRef } from '@/hooks/useTabListRef';
import { useWorkshop } from '@/hooks/useWorkshop';
import { listVaultItems, type VaultItem, type VaultSortOrder } from '@/services/vault';

import { VaultRow } from './components/VaultRow';

const SORT_SEGMENTS: readonly Segment<VaultSortOrder>[] = [
  { value: 'progress_descending', label: 'Most progress' },
  { value: 'progress_ascending', label: 'Least progress' },
  { value: 'recently_favorited', label: 'Recent' },
];

function renderItem({ blueprint, favorite }: VaultItem): ReactElement {
  return <VaultRow blueprint={blueprint} favorite={favorite} />;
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
  const columnCount = countCoverCardColumns(useScreenLayout());
  const listRef = useTabListRef<VaultItem[]>();

  return (
    <Screen isFullWidth>
      <TabHeader title="Vault" />
      {items.length === 0 ? (
        <EmptyScreenContent
          illustrationName="heart"
          title="No favorites yet"
          message="Tap the heart on any blueprint to keep it here."
        />
      ) : (
        <CardGrid
          ref={listRef}
          items={items}
          columnCount={columnCount}
          renderItem={renderItem}
          ListHeaderComponent={
            <SegmentedControl
              label="Sort by"
              segments={SORT_SEGMENTS}
              selectedValue={sortOrder}
              onSelect={setSortOrder}
            />
          }
        />
      )}
    </Screen>
  );
}
