import { useMemo, useState } from 'react';

import { searchParts } from '@/services/editor/partSearch';
import type { Part } from '@/types/records';

/** A shorter list fits on the screen. */
const MIN_SEARCHABLE_PART_COUNT = 8;

interface PartSearch {
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
  matchingParts: Part[];
}

export function usePartSearch(parts: readonly Part[]): PartSearch {
  const [query, setQuery] = useState('');
  const matchingParts = useMemo(() => searchParts(parts, query), [parts, query]);
  const isSearchable = parts.length >= MIN_SEARCHABLE_PART_COUNT || query !== '';
  return { isSearchable, query, setQuery, matchingParts };
}
