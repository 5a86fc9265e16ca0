import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { useWorkshop } from '@/hooks/useWorkshop';
import { listHistoryItems, type HistoryItem } from '@/services/history';

import { HistoryRow } from './components/HistoryRow';
import { MonthHeading } from './components/MonthHeading';

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  return item.type === 'month' ? <MonthHeading month={item} /> : <HistoryRow entry={item.entry} />;
}

export function HistoryScreen(): ReactElement {
  const history = useWorkshop((data) => data.history);
  const items = useMemo(() => listHistoryItems(history), [history]);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);

  // The tab keeps its scroll offset, which would hide a build that was just finished.
  const newestEntryId = history.at(-1)?.id;
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [newestEntryId]);

  return (
    <Screen>
      <TabHeader title="History" />
      {items.length === 0 ? (
        <EmptyScreenContent
          illustrationName="trophy"
          title="No builds yet"
          message="Finished builds will appear here."
        />
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.type}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
