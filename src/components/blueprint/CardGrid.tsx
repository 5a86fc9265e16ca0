import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList, type VirtualListProps } from '@/components/shared/VirtualList';
import { spacing } from '@/theme/theme';
import { splitIntoRows } from '@/utils/gridRows';

const CELL_PADDING_POINTS = 5;

interface CardGridProps<Item> extends Omit<VirtualListProps<Item[]>, 'data' | 'renderItem'> {
  items: readonly Item[];
  columnCount: number;
  renderItem: (item: Item) => ReactElement;
  isFullWidth?: (item: Item) => boolean;
}

/**
 * Each list item is a whole row. With FlashList's `numColumns`, rows overlap once a data change
 * moves a row's tallest card to another column.
 */
export function CardGrid<Item>({
  items,
  columnCount,
  renderItem,
  isFullWidth,
  contentContainerStyle,
  ...listProps
}: CardGridProps<Item>): ReactElement {
  const rows = useMemo(
    () => splitIntoRows(items, columnCount, isFullWidth),
    [items, columnCount, isFullWidth],
  );

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<Item[]>) => {
      const widthPercent = isFullWidth?.(row[0]) ? 100 : 100 / columnCount;
      return (
        <View style={styles.row}>
          {row.map((item, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, { width: `${widthPercent}%` }]}>
              {renderItem(item)}
            </View>
          ))}
        </View>
      );
    },
    [columnCount, isFullWidth, renderItem],
  );

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => (isFullWidth?.(row[0]) ? 'fullWidth' : 'columns')}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING_POINTS, paddingBottom: spacing.md },
  header: { paddingHorizontal: CELL_PADDING_POINTS, paddingBottom: CELL_PADDING_POINTS },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING_POINTS },
});
