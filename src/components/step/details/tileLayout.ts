import type { ScreenLayout } from '@/hooks/useScreenLayout';
import type { Part } from '@/types/records';

import { getPageMargin } from '../pageMargin';

/** Every library part's name is within this length. A longer one needs a row to itself. */
const MAX_SHORT_NAME_LENGTH = 24;

/** In points. */
interface TileText {
  /** `minWidth` fits any one-digit quantity, so that the panels of a grid align. */
  quantityStyle: { fontSize: number; minWidth: number; paddingLeft: number };
  labelStyle: { fontSize: number; lineHeight: number; marginLeft: number };
}

/** In points. */
interface TileVariant {
  /** At the default font size. */
  minWidth: number;
  /** Puts the labels below the picture, not beside it. */
  isStacked: boolean;
  pictureWidth: number;
  text: TileText;
}

export interface TileLayout extends TileVariant {
  width: number;
  gap: number;
}

const LARGE_TEXT: TileText = {
  quantityStyle: { fontSize: 26, minWidth: 44, paddingLeft: 8 },
  labelStyle: { fontSize: 15, lineHeight: 20, marginLeft: 12 },
};
const MEDIUM_TEXT: TileText = {
  quantityStyle: { fontSize: 22, minWidth: 34, paddingLeft: 4 },
  labelStyle: { fontSize: 13, lineHeight: 16, marginLeft: 10 },
};
const SMALL_TEXT: TileText = {
  quantityStyle: { fontSize: 17, minWidth: 26, paddingLeft: 3 },
  labelStyle: { fontSize: 12, lineHeight: 14, marginLeft: 5 },
};
const TINY_TEXT: TileText = {
  quantityStyle: { fontSize: 14, minWidth: 20, paddingLeft: 1 },
  labelStyle: { fontSize: 11, lineHeight: 13, marginLeft: 4 },
};

/** For parts that share one row, from the widest to the narrowest. */
const ROW_VARIANTS: readonly TileVariant[] = [
  { minWidth: 280, isStacked: false, pictureWidth: 112, text: LARGE_TEXT },
  { minWidth: 170, isStacked: true, pictureWidth: 100, text: MEDIUM_TEXT },
  { minWidth: 114, isStacked: true, pictureWidth: 80, text: SMALL_TEXT },
  { minWidth: 98, isStacked: true, pictureWidth: 64, text: TINY_TEXT },
];

/** Leaves most of a wide tile to long labels. */
const LIST_VARIANT: TileVariant = {
  minWidth: 280,
  isStacked: false,
  pictureWidth: 64,
  text: LARGE_TEXT,
};

/** For parts in two columns. */
const GRID_VARIANTS: readonly TileVariant[] = [
  LIST_VARIANT,
  { minWidth: 175, isStacked: false, pictureWidth: 40, text: SMALL_TEXT },
  { minWidth: 160, isStacked: false, pictureWidth: 40, text: TINY_TEXT },
  { minWidth: 150, isStacked: false, pictureWidth: 32, text: TINY_TEXT },
];

export function hasLongLabels(parts: readonly Part[], { hasLargeText }: ScreenLayout): boolean {
  return hasLargeText || parts.some((part) => part.name.length > MAX_SHORT_NAME_LENGTH);
}

/** Uses the first of `variants` that fits, or else the last. */
function layOutColumns(
  columnCount: number,
  variants: readonly TileVariant[],
  screenLayout: ScreenLayout,
): TileLayout {
  const gap = screenLayout.isShort ? 4 : 6;
  const rowWidth = screenLayout.width - 2 * getPageMargin(screenLayout);
  const width = Math.floor((rowWidth - (columnCount - 1) * gap) / columnCount);
  const textScale = Math.max(screenLayout.fontScale, 1);
  const variant = variants.find(({ minWidth }) => width >= minWidth * textScale);
  return { ...(variant ?? variants[variants.length - 1]), width, gap };
}

/** One row if `parts`, which is not empty, fits in it at the default font size; else two columns. */
export function getTileLayout(parts: readonly Part[], screenLayout: ScreenLayout): TileLayout {
  if (hasLongLabels(parts, screenLayout)) {
    const columnCount = screenLayout.isTablet ? Math.min(parts.length, 2) : 1;
    return layOutColumns(columnCount, [LIST_VARIANT], screenLayout);
  }
  const row = layOutColumns(parts.length, ROW_VARIANTS, screenLayout);
  return row.width >= row.minWidth ? row : layOutColumns(2, GRID_VARIANTS, screenLayout);
}
