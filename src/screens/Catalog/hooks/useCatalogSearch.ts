import { useMemo, useState } from 'react';

import { useWorkshop } from '@/hooks/useWorkshop';
import { toggleFilter, type CatalogFilter } from '@/services/catalogSearch/filters';
import {
  EMPTY_QUERY,
  searchCatalog,
  type CatalogQuery,
} from '@/services/catalogSearch/searchCatalog';
import type { Blueprint } from '@/types/records';

export interface CatalogSearch extends CatalogQuery {
  results: readonly Blueprint[];
  setText: (text: string) => void;
  toggleFilter: (filter: CatalogFilter) => void;
  /** Clears the text too. */
  clearFilters: () => void;
}

/** A change of `resetKey` clears the query. */
export function useCatalogSearch(resetKey: string | undefined): CatalogSearch {
  const [query, setQuery] = useState(EMPTY_QUERY);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setQuery(EMPTY_QUERY);
  }

  const blueprints = useWorkshop((data) => data.blueprints);
  const sessions = useWorkshop((data) => data.sessions);
  const results = useMemo(
    () => searchCatalog({ blueprints, sessions }, query),
    [blueprints, sessions, query],
  );

  return {
    ...query,
    results,
    setText: (text) => setQuery((current) => ({ ...current, text })),
    toggleFilter: (filter) =>
      setQuery((current) => ({ ...current, filters: toggleFilter(current.filters, filter) })),
    clearFilters: () => setQuery(EMPTY_QUERY),
  };
}
