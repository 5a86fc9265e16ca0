import { getColorName } from '@/services/colorNames';
import type { Part } from '@/types/records';
import { groupBy, memoizeByReference } from '@/utils/collections';
import { createSearchMatcher, normalizeSearchText } from '@/utils/search';

const SORT_KEY_DIGIT_COUNT = 6;

export interface ColorItem {
  type: 'color';
  colorName: string;
  partCount: number;
}

export interface PartItem {
  type: 'part';
  part: Part;
  colorName: string;
  /** Less than `part.quantity` where the listed stage uses only some of the pieces. */
  quantity: number;
  isLastInGroup: boolean;
}

export type ChecklistItem = ColorItem | PartItem;

interface ChecklistCriteria {
  /** Matched against a part's name, color name and code. */
  query?: string;
  hiddenPartIds?: ReadonlySet<string>;
  /** Keyed by `partId`. If given, only these parts are listed. */
  stageQuantities?: ReadonlyMap<string, number>;
}

interface ColorGroup {
  colorName: string;
  parts: readonly Part[];
}

function groupInKeyOrder(
  parts: readonly Part[],
  getKey: (part: Part) => string,
): [string, Part[]][] {
  return [...groupBy(parts, getKey)].sort(([firstKey], [secondKey]) =>
    firstKey < secondKey ? -1 : 1,
  );
}

/** Pads numbers, so that "Plate 2 × 10" sorts after "Plate 2 × 8". */
function createSortKey({ name }: Part): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/** Ordered by color name, and within a color by part name. */
const groupPartsByColor = memoizeByReference((parts: readonly Part[]): ColorGroup[] =>
  groupInKeyOrder(parts, (part) => getColorName(part.colorHex)).map(([colorName, colorParts]) => ({
    colorName,
    parts: groupInKeyOrder(colorParts, createSortKey).flatMap(([, namedParts]) => namedParts),
  })),
);

/** The list's rows: each color's heading, then its parts that meet the criteria. */
export function createChecklistItems(
  allParts: readonly Part[],
  { query = '', hiddenPartIds, stageQuantities }: ChecklistCriteria = {},
): ChecklistItem[] {
  const matchesQuery = createSearchMatcher(query);

  function isListed({ id, name, code = '' }: Part, colorName: string): boolean {
    const isInStage = stageQuantities?.has(id) ?? true;
    return isInStage && !hiddenPartIds?.has(id) && matchesQuery(`${name} ${colorName} ${code}`);
  }

  return groupPartsByColor(allParts).flatMap(({ colorName, parts }): ChecklistItem[] => {
    const listedParts = parts.filter((part) => isListed(part, colorName));
    const partCount = listedParts.length;
    const partItems = listedParts.map((part, index): PartItem => {
      const quantity = stageQuantities?.get(part.id) ?? part.quantity;
      return { type: 'part', part, colorName, quantity, isLastInGroup: index === partCount - 1 };
    });
    return partCount === 0 ? [] : [{ type: 'color', colorName, partCount }, ...partItems];
  });
}
