import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/shared/Screen';
import type { RootScreenProps } from '@/types/navigation';

import { BuildStepsBar } from './components/BuildStepsBar';
import { ChecklistHeader } from './components/ChecklistHeader';
import { EmptyChecklist } from './components/EmptyChecklist';
import { FilterControl } from './components/FilterControl';
import { PartList } from './components/PartList';
import { SummaryCard } from './components/SummaryCard';
import { useChecklistFilter } from './hooks/useChecklistFilter';
import { useChecklistVisit } from './hooks/useChecklistVisit';

export function PartsChecklistScreen({ route }: RootScreenProps<'PartsChecklist'>): ReactElement {
  const { blueprintId } = route.params;
  const [query, setQuery] = useState<string>();
  const { filter, selectFilter, currentStage, items } = useChecklistFilter(
    blueprintId,
    query ?? '',
  );
  useChecklistVisit(blueprintId);

  function showAllParts(): void {
    setQuery(undefined);
    selectFilter('all');
  }

  return (
    <Screen>
      <ChecklistHeader blueprintId={blueprintId} query={query} onChangeQuery={setQuery} />
      <PartList
        items={items}
        query={query}
        emptyState={<EmptyChecklist hasQuery={Boolean(query?.trim())} onShowAll={showAllParts} />}
      >
        {query === undefined ? <SummaryCard blueprintId={blueprintId} /> : null}
        <FilterControl filter={filter} currentStage={currentStage} onSelect={selectFilter} />
      </PartList>
      <BuildStepsBar blueprintId={blueprintId} />
    </Screen>
  );
}
