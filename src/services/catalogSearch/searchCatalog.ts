import type { Blueprint } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { groupBy, memoizeByReference } from '@/utils/collections';
import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '@/utils/labels';
import { createNormalizedTextMatcher, normalizeSearchText } from '@/utils/search';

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

const getSearchText = memoizeByReference((blueprint: Blueprint) => {
  const { title, category, difficulty, description = '' } = blueprint;
  const details = [CATEGORY_LABELS[category], DIFFICULTY_LABELS[difficulty], description].join(' ');
  const titleText = normalizeSearchText(title);
  return { titleText, fullText: `${titleText} ${normalizeSearchText(details)}` };
});

/** Matches in the title come first. Otherwise the catalog's order is kept. */
export function searchCatalog(data: CatalogData, { text, filters }: CatalogQuery): Blueprint[] {
  const candidates = applyFilters(data, filters);
  if (text === '') {
    return candidates;
  }
  const matchesQuery = createNormalizedTextMatcher(text);
  const results = candidates.filter((blueprint) => matchesQuery(getSearchText(blueprint).fullText));
  const titleMatches = results.filter((blueprint) =>
    matchesQuery(getSearchText(blueprint).titleText),
  );
  return [...new Set([...titleMatches, ...results])];
}
