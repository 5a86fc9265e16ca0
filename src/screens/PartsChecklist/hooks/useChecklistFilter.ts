import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useWorkshop, useWorkshopStore } from '@/hooks/useWorkshop';
import { getStages } from '@/repositories/bundledCatalog';
import { type ChecklistItem, createChecklistItems } from '@/services/checklist/checklistItems';
import {
  getReadyChecks,
  getUnchangedPartIds,
  NO_READY_CHECKS,
} from '@/services/checklist/readyChecks';
import { sumStageQuantities } from '@/services/checklist/stageQuantities';
import { findOpenSession, getParts } from '@/services/lookups';
import { findStage } from '@/services/stages';
import type { Stage } from '@/types/geometry';

export type PartFilter = 'all' | 'needed' | 'stage';

interface ChecklistFilter {
  filter: PartFilter;
  selectFilter: (filter: PartFilter) => void;
  /** Undefined for a model without stages. */
  currentStage: Stage | undefined;
  items: readonly ChecklistItem[];
}

function useCurrentStage(blueprintId: string): Stage | undefined {
  const currentStep = useWorkshop((data) => findOpenSession(data, blueprintId)?.currentStep ?? 1);
  const stages = getStages(blueprintId);
  return stages.length > 1 ? findStage(stages, currentStep) : undefined;
}

export function useChecklistFilter(blueprintId: string, query: string): ChecklistFilter {
  const store = useWorkshopStore();
  const [filter, setFilter] = useState<PartFilter>('all');
  // "Still needed" hides only the checks from before its selection, so checking a row keeps it.
  const [hiddenChecks, setHiddenChecks] = useState(NO_READY_CHECKS);
  const hiddenPartIds = useWorkshop(
    useShallow((data) => getUnchangedPartIds(hiddenChecks, getReadyChecks(data, blueprintId))),
  );

  const parts = useWorkshop((data) => getParts(data, blueprintId));
  const currentStage = useCurrentStage(blueprintId);
  const stageQuantities = useWorkshop(
    useShallow((data) =>
      filter === 'stage' && currentStage
        ? sumStageQuantities(data, blueprintId, currentStage)
        : undefined,
    ),
  );
  const items = useMemo(
    () => createChecklistItems(parts, { query, hiddenPartIds, stageQuantities }),
    [parts, query, hiddenPartIds, stageQuantities],
  );

  function selectFilter(nextFilter: PartFilter): void {
    setFilter(nextFilter);
    setHiddenChecks(
      nextFilter === 'needed'
        ? getReadyChecks(store.getState().data, blueprintId)
        : NO_READY_CHECKS,
    );
  }

  return { filter, selectFilter, currentStage, items };
}
