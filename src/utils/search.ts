const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’]/g;
const SIZE_PATTERN = /\d+(?:\s*[x*]\s*\d+)+/g;
const NORMALIZED_SIZE_PATTERN = /^\d+(?:x\d+)+$/;

/** Letters that have no Unicode decomposition into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '×': 'x',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Puts the smaller side of the footprint first: "4 x 2" becomes "2x4". A height stays last. */
function normalizeSize(size: string): string {
  const [width, depth, ...height] = size.split(/[x*]/).map(Number);
  return [Math.min(width, depth), Math.max(width, depth), ...height].join('x');
}

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(SIZE_PATTERN, normalizeSize)
    .replace(/\s+/g, ' ')
    .trim();
}

function createTermMatcher(term: string): (normalizedText: string) => boolean {
  if (NORMALIZED_SIZE_PATTERN.test(term)) {
    // A size matches whole numbers only, so "1x1" doesn't find "1x10".
    const pattern = new RegExp(`(^|[^\\dx])${term}(?!\\d)`);
    return (normalizedText) => pattern.test(normalizedText);
  }
  return (normalizedText) => normalizedText.includes(term);
}

/** `createSearchMatcher` for a caller that caches the results of `normalizeSearchText`. */
export function createNormalizedTextMatcher(query: string): (normalizedText: string) => boolean {
  const termMatchers = normalizeSearchText(query).split(' ').map(createTermMatcher);
  return (normalizedText) => termMatchers.every((matchesTerm) => matchesTerm(normalizedText));
}

/** Matches text that contains every word of `query`, in any order. An empty query matches all. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  if (query === '') {
    return () => true;
  }
  const matchesQuery = createNormalizedTextMatcher(query);
  return (text) => matchesQuery(normalizeSearchText(text));
}
