import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { ViewStyle } from 'react-native';

import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { Blueprint } from '@/types/records';

import { BlueprintCard } from './BlueprintCard';
import { CardGrid } from './CardGrid';

const MIN_TABLET_COLUMN_WIDTH_POINTS = 200;

interface BlueprintGridProps {
  ref?: Ref<FlashListRef<Blueprint[]>>;
  blueprints: readonly Blueprint[];
  /** An element, not a component: that would remount and drop a search field's focus. */
  header?: ReactElement;
  emptyState?: ReactElement;
  contentStyle?: ViewStyle;
}

function countColumns({ width, hasLargeText }: ScreenLayout): number {
  const columnCount = Math.max(2, Math.floor(width / MIN_TABLET_COLUMN_WIDTH_POINTS));
  return hasLargeText ? Math.ceil(columnCount / 2) : columnCount;
}

function renderCard(blueprint: Blueprint): ReactElement {
  return <BlueprintCard blueprint={blueprint} />;
}

export function BlueprintGrid({
  ref,
  blueprints,
  header,
  emptyState,
  contentStyle,
}: BlueprintGridProps): ReactElement {
  return (
    <CardGrid
      ref={ref}
      items={blueprints}
      columnCount={countColumns(useScreenLayout())}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
    />
  );
}
