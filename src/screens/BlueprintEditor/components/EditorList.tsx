import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { VirtualList } from '@/components/shared/VirtualList';
import { spacing } from '@/theme/theme';

import type { EditorProps } from '../editorStore';

interface EditorListProps<Row> extends EditorProps {
  rows: readonly Row[];
  renderRow: ListRenderItem<Row>;
  header: ReactElement;
}

/** The virtualized list of a segment, which follows the editor's `scrollRequest`. */
export function EditorList<Row extends { id: string }>({
  editor,
  rows,
  renderRow,
  header,
}: EditorListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const scrollRequest = useStore(editor, (state) => state.scrollRequest);

  const scrollToRow = useEffectEvent((rowId: string | undefined) => {
    const item = rows.find((row) => row.id === rowId);
    if (item) {
      listRef.current?.scrollToItem({ item, viewPosition: 0.5, animated: false });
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
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
