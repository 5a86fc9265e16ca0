import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useWorkshop, useWorkshopStore } from '@/hooks/useWorkshop';
import { loadGeometry } from '@/repositories/bundledCatalog';
import {
  type ChecklistItem,
  createChecklistItems,
  sortPartsByColor,
} from '@/services/checklist/checklistItems';
import {
  getReadyChecks,
  getUnchangedPartIds,
  NO_READY_CHECKS,
} from '@/services/checklist/readyChecks';
import { getStageParts } from '@/services/checklist/stageParts';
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
  const stages = loadGeometry(blueprintId)?.stages ?? [];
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

  const content = useWorkshop(
    useShallow(({ parts, steps, stepParts }) => ({ parts, steps, stepParts })),
  );
  const currentStage = useCurrentStage(blueprintId);
  const listedStage = filter === 'stage' ? currentStage : undefined;
  const sortedParts = useMemo(
    () =>
      sortPartsByColor(
        listedStage
          ? getStageParts(content, blueprintId, listedStage)
          : getParts(content, blueprintId),
      ),
    [content, blueprintId, listedStage],
  );
  const items = useMemo(
    () => createChecklistItems(sortedParts, query, hiddenPartIds),
    [sortedParts, query, hiddenPartIds],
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
