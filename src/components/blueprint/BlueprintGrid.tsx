import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { ViewStyle } from 'react-native';

import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { Blueprint } from '@/types/records';

import { BlueprintCard } from './BlueprintCard';
import { CardGrid } from './CardGrid';

const DEFAULT_MIN_COLUMN_WIDTH_POINTS = 200;

interface BlueprintGridProps {
  ref?: Ref<FlashListRef<Blueprint[]>>;
  blueprints: readonly Blueprint[];
  /** Applies where there is room for more than two columns. */
  minColumnWidth?: number;
  /** An element, not a component: that would remount and drop a search field's focus. */
  header?: ReactElement;
  emptyState?: ReactElement;
  contentStyle?: ViewStyle;
}

function countColumns({ width, hasLargeText }: ScreenLayout, minColumnWidth: number): number {
  const columnCount = Math.max(2, Math.floor(width / minColumnWidth));
  return hasLargeText ? Math.ceil(columnCount / 2) : columnCount;
}

function renderCard(blueprint: Blueprint): ReactElement {
  return <BlueprintCard blueprint={blueprint} />;
}

export function BlueprintGrid({
  ref,
  blueprints,
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH_POINTS,
  header,
  emptyState,
  contentStyle,
}: BlueprintGridProps): ReactElement {
  return (
    <CardGrid
      ref={ref}
      items={blueprints}
      columnCount={countColumns(useScreenLayout(), minColumnWidth)}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
    />
  );
}
