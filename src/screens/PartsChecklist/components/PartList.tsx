import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/shared/VirtualList';
import type { ChecklistItem } from '@/services/checklist/checklistItems';
import { spacing } from '@/theme/theme';

import { ColorHeading } from './ColorHeading';
import { PartRow } from './PartRow';

interface PartListProps {
  items: readonly ChecklistItem[];
  /** A change of `query` scrolls to the first result. */
  query: string | undefined;
  emptyState: ReactElement;
  /** Shown above the rows, and scrolls with them. */
  children: ReactNode;
}

function renderItem({ item }: ListRenderItemInfo<ChecklistItem>): ReactElement {
  return item.type === 'color' ? <ColorHeading {...item} /> : <PartRow {...item} />;
}

export function PartList({ items, query, emptyState, children }: PartListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChecklistItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
