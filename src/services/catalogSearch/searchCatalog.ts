import type { Blueprint } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { groupBy } from '@/utils/collections';
import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '@/utils/labels';
import { createSearchMatcher } from '@/utils/text';

import type { CatalogFilter } from './filters';
import { orderCatalog } from './order';

type CatalogData = Pick<WorkshopData, 'blueprints' | 'sessions'>;

export interface CatalogQuery {
  text: string;
  filters: readonly CatalogFilter[];
}

export const EMPTY_QUERY: CatalogQuery = { text: '', filters: [] };

/** A blueprint must match one filter of every group that has any. */
function applyFilters(data: CatalogData, filters: readonly CatalogFilter[]): Blueprint[] {
  const groups = [...groupBy(filters, (filter) => filter.group).values()];
  return orderCatalog(data.blueprints).filter((blueprint) =>
    groups.every((group) => group.some((filter) => filter.matchesBlueprint(blueprint, data))),
  );
}

function getSearchableText({ title, category, difficulty, description = '' }: Blueprint): string {
  return [title, CATEGORY_LABELS[category], DIFFICULTY_LABELS[difficulty], description].join(' ');
}

/** Matches in the title come first. Otherwise the catalog's order is kept. */
export function searchCatalog(data: CatalogData, { text, filters }: CatalogQuery): Blueprint[] {
  const matchesText = createSearchMatcher(text);
  const results = applyFilters(data, filters).filter((blueprint) =>
    matchesText(getSearchableText(blueprint)),
  );
  const titleMatches = results.filter((blueprint) => matchesText(blueprint.title));
  return [...new Set([...titleMatches, ...results])];
}
