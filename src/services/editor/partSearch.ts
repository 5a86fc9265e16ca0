import { findLibraryPart, LIBRARY_COLORS, LIBRARY_PARTS } from '@/services/partLibrary';
import type { PartInput } from '@/types/draft';
import type { LibraryPart } from '@/types/partLibrary';
import type { Part } from '@/types/records';
import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

import { formatPartName } from './partEdits';

export type PartIdentity = Pick<PartInput, 'name' | 'code'>;

interface PartSuggestion {
  /** The library's matches, or else a custom part named after the query. Never empty. */
  parts: PartIdentity[];
  /** Set if the query names a color. */
  colorHex?: string;
}

/** Longest first, so that "dark red" matches before "red". */
const COLOR_TERMS = LIBRARY_COLORS.map(({ name, hex }) => ({
  term: ` ${normalizeSearchText(name)} `,
  hex,
})).sort((first, second) => second.term.length - first.term.length);

/** Finds parts by name, size or code. A part with exactly that name or code comes first. */
function searchLibraryParts(query: string): LibraryPart[] {
  const matchesQuery = createSearchMatcher(query);
  const normalizedQuery = normalizeSearchText(query);
  const matches = LIBRARY_PARTS.filter(({ name, code }) => matchesQuery(`${name} ${code}`));
  const exactMatches = matches.filter(
    ({ name, code }) => code === normalizedQuery || normalizeSearchText(name) === normalizedQuery,
  );
  return [...new Set([...exactMatches, ...matches])];
}

/** Separates a library color's name from the other words of `query`, as in "dark red 2x4". */
function extractColor(query: string): { partQuery: string; colorHex?: string } {
  const paddedQuery = ` ${normalizeSearchText(query)} `;
  const color = COLOR_TERMS.find(({ term }) => paddedQuery.includes(term));
  return color
    ? { partQuery: paddedQuery.replace(color.term, ' '), colorHex: color.hex }
    : { partQuery: query };
}

export function suggestParts(query: string): PartSuggestion {
  const { partQuery, colorHex } = extractColor(query);
  const parts = searchLibraryParts(partQuery);
  return parts.length > 0 ? { parts, colorHex } : { parts: [{ name: query.trim(), code: '' }] };
}

/** False for a library part under its library name, and for an empty name and code. */
export function hasCustomIdentity({ name, code }: PartIdentity): boolean {
  return (name !== '' || code !== '') && findLibraryPart(code)?.name !== name;
}

/** Finds a blueprint's own parts by color, name, size or code. */
export function searchParts(parts: readonly Part[], query: string): Part[] {
  const matchesQuery = createSearchMatcher(query);
  return parts.filter((part) => matchesQuery(`${formatPartName(part)} ${part.code ?? ''}`));
}
