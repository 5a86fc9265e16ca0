import { getColorName } from '@/services/partLibrary';
import type { Part } from '@/types/records';
import { groupBy } from '@/utils/collections';
import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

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
  isLastInGroup: boolean;
}

export type ChecklistItem = ColorItem | PartItem;

interface NamedPart {
  part: Part;
  colorName: string;
}

/** Pads numbers, so that "Plate 2 × 10" sorts after "Plate 2 × 8". */
function createSortKey({ part, colorName }: NamedPart): string {
  const name = normalizeSearchText(part.name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
  return `${colorName}\n${name}`;
}

/** Ordered by color name, then by part name. */
export function sortPartsByColor(parts: readonly Part[]): NamedPart[] {
  const partsByHex = groupBy(parts, (part) => part.colorHex);
  const namedParts = [...partsByHex].flatMap(([colorHex, group]) => {
    const colorName = getColorName(colorHex);
    return group.map((part) => ({ part, colorName }));
  });
  const partsBySortKey = groupBy(namedParts, createSortKey);
  return [...partsBySortKey.keys()].sort().flatMap((sortKey) => partsBySortKey.get(sortKey) ?? []);
}

function createGroupItems(colorName: string, group: readonly NamedPart[]): ChecklistItem[] {
  const partItems = group.map(({ part }, index): PartItem => {
    const isLastInGroup = index === group.length - 1;
    return { type: 'part', part, colorName, isLastInGroup };
  });
  return [{ type: 'color', colorName, partCount: group.length }, ...partItems];
}

/** The list's rows: each color's heading, then its parts whose name, color or code match `query`. */
export function createChecklistItems(
  sortedParts: readonly NamedPart[],
  query: string,
  hiddenPartIds: ReadonlySet<string>,
): ChecklistItem[] {
  const matchesQuery = createSearchMatcher(query);
  const listedParts = sortedParts.filter(
    ({ part, colorName }) =>
      !hiddenPartIds.has(part.id) && matchesQuery(`${part.name} ${colorName} ${part.code ?? ''}`),
  );
  const groups = groupBy(listedParts, ({ colorName }) => colorName);
  return [...groups].flatMap(([colorName, group]) => createGroupItems(colorName, group));
}
