import { useMemo, type ReactElement } from 'react';

import { CardGrid } from '@/components/blueprint/CardGrid';
import { countCoverCardColumns } from '@/components/blueprint/CoverCard';
import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTabListRef } from '@/hooks/useTabListRef';
import { useWorkshop } from '@/hooks/useWorkshop';
import { listHistoryItems, type HistoryItem } from '@/services/history';

import { HistoryRow } from './components/HistoryRow';
import { MonthHeading } from './components/MonthHeading';

function renderItem(item: HistoryItem): ReactElement {
  return item.type === 'month' ? <MonthHeading month={item} /> : <HistoryRow entry={item.entry} />;
}

function isMonthItem(item: HistoryItem): boolean {
  return item.type === 'month';
}

export function HistoryScreen(): ReactElement {
  const history = useWorkshop((data) => data.history);
  const items = useMemo(() => listHistoryItems(history), [history]);
  const columnCount = countCoverCardColumns(useScreenLayout());
  // The tab keeps its scroll offset, which would hide a build that was just finished.
  const listRef = useTabListRef<HistoryItem[]>(history.at(-1)?.id);

  return (
    <Screen isFullWidth>
      <TabHeader title="History" />
      {items.length === 0 ? (
        <EmptyScreenContent
          illustrationName="trophy"
          title="No builds yet"
          message="Finished builds will appear here."
        />
      ) : (
        <CardGrid
          ref={listRef}
          items={items}
          columnCount={columnCount}
          renderItem={renderItem}
          isFullWidth={isMonthItem}
        />
      )}
    </Screen>
  );
}
