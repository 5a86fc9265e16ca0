import { LIBRARY_COLORS } from '@/services/partLibrary';

interface QueryColor {
  /** The other words of the query, as they were typed. */
  partQuery: string;
  colorHex?: string;
}

const CLEAR_ALIASES = ['Clear', 'Transparent'];

/** The common names of library colors, by library name. */
const COLOR_ALIASES: Record<string, string[] | undefined> = {
  'Light Bluish Gray': ['Gray', 'Light Gray'],
  'Dark Bluish Gray': ['Dark Gray'],
  'Bright Light Orange': ['Light Orange'],
  Tan: ['Beige'],
  'Reddish Brown': ['Brown', 'Dark Brown'],
  'Medium Nougat': ['Nougat', 'Light Brown'],
  Lime: ['Lime Green', 'Light Green'],
  'Dark Blue': ['Navy', 'Navy Blue'],
  'Medium Blue': ['Light Blue'],
  'Medium Azure': ['Azure'],
  'Dark Purple': ['Purple'],
  'Bright Pink': ['Pink'],
  'Trans-Clear': CLEAR_ALIASES,
  'Trans-Red': ['Clear Red', 'Transparent Red'],
  'Trans-Yellow': ['Clear Yellow', 'Transparent Yellow'],
  'Trans-Light Blue': ['Trans-Blue', 'Clear Blue', 'Transparent Blue', 'Transparent Light Blue'],
};

/** Matches `name` as whole words in any case, with a space for a hyphen, and "grey" for "gray". */
function createNamePattern(name: string): RegExp {
  const source = name.replace(/[ -]/g, '[\\s-]+').replace('Gray', 'Gr[ae]y');
  return new RegExp(`(^|,?\\s)${source}([\\s,]+|$)`, 'i');
}

/** "Dark red" matches before "red", and "green" before the "transparent" that describes it. */
function getPriority(name: string): number {
  return CLEAR_ALIASES.includes(name) ? 0 : name.length;
}

const COLOR_PATTERNS = LIBRARY_COLORS.flatMap((color) =>
  [color.name, ...(COLOR_ALIASES[color.name] ?? [])].map((name) => ({ name, hex: color.hex })),
)
  .sort((first, second) => getPriority(second.name) - getPriority(first.name))
  .map(({ name, hex }) => ({ pattern: createNamePattern(name), hex }));

/** Separates a color's name from the other words of `query`, as in "dark red 2x4". */
export function extractQueryColor(query: string): QueryColor {
  const color = COLOR_PATTERNS.find(({ pattern }) => pattern.test(query));
  const partQuery = color ? query.replace(color.pattern, ' ') : query;
  return { partQuery: partQuery.trim(), colorHex: color?.hex };
}
