import { findOpenSession, hasCompletedSession } from '@/services/lookups';
import { CATEGORIES, DIFFICULTIES, type Blueprint } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { formatMinutes } from '@/utils/format';
import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '@/utils/labels';

export const FILTER_GROUPS = ['Category', 'Difficulty', 'Time', 'Status'] as const;

export type FilterGroup = (typeof FILTER_GROUPS)[number];

export interface CatalogFilter {
  group: FilterGroup;
  label: string;
  matchesBlueprint: (blueprint: Blueprint, data: Pick<WorkshopData, 'sessions'>) => boolean;
}

const TIME_LIMITS_MINUTES = [15, 30, 60];

const CATEGORY_FILTERS = CATEGORIES.map((category): CatalogFilter => ({
  group: 'Category',
  label: CATEGORY_LABELS[category],
  matchesBlueprint: (blueprint) => blueprint.category === category,
}));

const DIFFICULTY_FILTERS = DIFFICULTIES.map((difficulty): CatalogFilter => ({
  group: 'Difficulty',
  label: DIFFICULTY_LABELS[difficulty],
  matchesBlueprint: (blueprint) => blueprint.difficulty === difficulty,
}));

const TIME_FILTERS = TIME_LIMITS_MINUTES.map((maxMinutes): CatalogFilter => ({
  group: 'Time',
  label: `Up to ${formatMinutes(maxMinutes)}`,
  matchesBlueprint: (blueprint) => blueprint.estMinutes <= maxMinutes,
}));

const STATUS_FILTERS: CatalogFilter[] = [
  {
    group: 'Status',
    label: 'In progress',
    matchesBlueprint: (blueprint, data) => findOpenSession(data, blueprint.id) !== undefined,
  },
  {
    group: 'Status',
    label: 'Completed',
    matchesBlueprint: (blueprint, data) => hasCompletedSession(data, blueprint.id),
  },
  {
    group: 'Status',
    label: 'My blueprints',
    matchesBlueprint: (blueprint) => blueprint.source === 'user',
  },
];

export const CATALOG_FILTERS: readonly CatalogFilter[] = [
  ...CATEGORY_FILTERS,
  ...DIFFICULTY_FILTERS,
  ...TIME_FILTERS,
  ...STATUS_FILTERS,
];

/** Each time limit includes the shorter ones, so selecting a second would have no effect. */
export function isSingleChoice(group: FilterGroup): boolean {
  return group === 'Time';
}

export function toggleFilter(
  activeFilters: readonly CatalogFilter[],
  filter: CatalogFilter,
): CatalogFilter[] {
  if (activeFilters.includes(filter)) {
    return activeFilters.filter((activeFilter) => activeFilter !== filter);
  }
  return activeFilters
    .filter(({ group }) => group !== filter.group || !isSingleChoice(group))
    .concat(filter);
}
