import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { VirtualList } from '@/components/shared/VirtualList';
import { spacing } from '@/theme/theme';

import type { EditorProps } from '../editorStore';

interface EditorListProps<Row> extends EditorProps {
  rows: readonly Row[];
  getRowId: (row: Row) => string;
  renderRow: ListRenderItem<Row>;
  header: ReactElement;
  emptyState?: ReactElement;
}

/** False for the first and the last visible row, since either can be cut off. */
function isRowInView<Row>(list: FlashListRef<Row>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index > startIndex && index < endIndex;
}

/** The virtualized list of a segment, which follows the editor's `scrollRequest`. */
export function EditorList<Row>({
  editor,
  rows,
  getRowId,
  renderRow,
  header,
  emptyState,
}: EditorListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const scrollRequest = useStore(editor, (state) => state.scrollRequest);

  const scrollToRow = useEffectEvent((rowId: string | undefined) => {
    const index = rows.findIndex((row) => getRowId(row) === rowId);
    if (listRef.current && index !== -1 && !isRowInView(listRef.current, index)) {
      void listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });
  useEffect(() => {
    if (isLoaded && scrollRequest) {
      scrollToRow(scrollRequest.rowId);
    }
  }, [isLoaded, scrollRequest]);

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
