import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';

import { VirtualList } from '@/components/shared/VirtualList';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { BlueprintCard } from './BlueprintCard';

const CELL_PADDING_POINTS = 5;
const MIN_TABLET_COLUMN_WIDTH_POINTS = 200;

interface BlueprintGridProps {
  ref?: Ref<FlashListRef<Blueprint>>;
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

function renderCell({ item }: ListRenderItemInfo<Blueprint>): ReactElement {
  return (
    <View style={styles.cell}>
      <BlueprintCard blueprint={item} />
    </View>
  );
}

export function BlueprintGrid({
  ref,
  blueprints,
  header,
  emptyState,
  contentStyle,
}: BlueprintGridProps): ReactElement {
  return (
    <VirtualList
      ref={ref}
      data={blueprints}
      numColumns={countColumns(useScreenLayout())}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING_POINTS, paddingBottom: spacing.md },
  header: { paddingHorizontal: CELL_PADDING_POINTS },
  cell: { flexGrow: 1, padding: CELL_PADDING_POINTS },
});
