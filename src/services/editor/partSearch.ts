import { findLibraryPart, LIBRARY_PARTS } from '@/services/partLibrary';
import type { PartInput } from '@/types/draft';
import type { LibraryPart } from '@/types/partLibrary';
import type { Part } from '@/types/records';
import { createSearchMatcher, normalizeSearchText } from '@/utils/search';

import { formatPartName } from './partEdits';
import { extractQueryColor } from './queryColor';

/** The stem needn't be a word: "plat", of "plates", is a substring of "Plate". */
const PLURAL_PATTERN = /([a-z]{3})e?s\b/gi;

export type PartIdentity = Pick<PartInput, 'name' | 'code'>;

interface PartSuggestion {
  /** The library's matches, or else a custom part named after the query and then similar parts. */
  parts: PartIdentity[];
  /** Set if the query names a color. */
  colorHex?: string;
}

/** Rewrites "grey tyre, 2 by 4" in the library's spelling. */
function normalizeSpelling(text: string): string {
  return text
    .replace(/(\d)\s*by/gi, '$1x')
    .replace(/\bgrey/gi, 'gray')
    .replace(/\btyre/gi, 'tire')
    .replace(/[,#]/g, ' ');
}

function createPartMatcher(query: string): (text: string) => boolean {
  const matchesQuery = createSearchMatcher(normalizeSpelling(query).replace(PLURAL_PATTERN, '$1'));
  // A half-typed word, such as "tyr", matches only the original spelling.
  return (text) => matchesQuery(`${text}, ${normalizeSpelling(text)}`);
}

/** Finds parts by name, size or code. A part with exactly that name or code comes first. */
function searchLibraryParts(query: string): LibraryPart[] {
  const matchesQuery = createPartMatcher(query);
  const normalizedQuery = normalizeSearchText(query);
  const matches = LIBRARY_PARTS.filter(({ name, code }) => matchesQuery(`${name} ${code}`));
  const exactMatches = matches.filter(
    ({ name, code }) => code === normalizedQuery || normalizeSearchText(name) === normalizedQuery,
  );
  return [...new Set([...exactMatches, ...matches])];
}

function listSingularWords(text: string): string[] {
  const words = normalizeSearchText(normalizeSpelling(text)).split(' ');
  return words.map((word) => word.replace(/s$/, ''));
}

/** Finds parts that share a word or size with `query`, as the 2 × 2 plate does with "flat 2x2". */
function searchSimilarParts(query: string): LibraryPart[] {
  const queryWords = new Set(listSingularWords(query));
  return LIBRARY_PARTS.filter(({ name }) =>
    listSingularWords(name).some((word) => queryWords.has(word)),
  );
}

export function suggestParts(query: string): PartSuggestion {
  const { partQuery, colorHex } = extractQueryColor(query);
  const matches = searchLibraryParts(partQuery);
  if (matches.length > 0) {
    return { parts: matches, colorHex };
  }
  return { parts: [{ name: partQuery, code: '' }, ...searchSimilarParts(partQuery)], colorHex };
}

/** False for a library part under its library name, and for an empty name and code. */
export function hasCustomIdentity({ name, code }: PartIdentity): boolean {
  return (name !== '' || code !== '') && findLibraryPart(code)?.name !== name;
}

/** Finds a blueprint's own parts by color, name, size or code. */
export function searchParts(parts: readonly Part[], query: string): Part[] {
  const matchesQuery = createPartMatcher(query);
  return parts.filter((part) => matchesQuery(`${formatPartName(part)} ${part.code ?? ''}`));
}
