import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList, type VirtualListProps } from '@/components/shared/VirtualList';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';

const CELL_PADDING_POINTS = spacing.md / 2;
const MIN_COLUMN_WIDTH_POINTS = 240;

interface CoverCardListProps<Item> extends Omit<VirtualListProps<Item>, 'renderItem'> {
  renderItem: (item: Item) => ReactElement;
}

function countColumns({ width, isTablet, hasLargeText }: ScreenLayout): number {
  if (!isTablet) {
    return 1;
  }
  return hasLargeText ? 2 : Math.floor(width / MIN_COLUMN_WIDTH_POINTS);
}

/** A single column on a phone, and a grid on a tablet. */
export function CoverCardList<Item>({
  renderItem,
  ...listProps
}: CoverCardListProps<Item>): ReactElement {
  const renderCell = useCallback(
    ({ item }: { item: Item }) => <View style={styles.cell}>{renderItem(item)}</View>,
    [renderItem],
  );
  return (
    <VirtualList
      numColumns={countColumns(useScreenLayout())}
      renderItem={renderCell}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING_POINTS, paddingBottom: spacing.sm },
  header: { paddingHorizontal: CELL_PADDING_POINTS, paddingBottom: CELL_PADDING_POINTS },
  cell: { flexGrow: 1, padding: CELL_PADDING_POINTS },
});
