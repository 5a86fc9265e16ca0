import type { ScreenLayout } from '@/hooks/useScreenLayout';
import { getColorName } from '@/services/colorNames';
import type { Size } from '@/services/diagram/rectangle';
import type { Part } from '@/types/records';

import { getPageMargin } from '../pageMargin';
import { estimateTextWidth } from './estimateTextWidth';

export const TILE_GAP_POINTS = 6;
/** Around the panel, and above and below the labels. */
export const TILE_PADDING_POINTS = 3;
/** A bundled step has at most this many parts, so it takes one row. */
export const MAX_TILE_COLUMN_COUNT = 4;
/** Every library part's name is within this length. A longer one needs a wide tile. */
const MAX_COLUMN_NAME_LENGTH = 24;
const MIN_WIDE_TILE_WIDTH_POINTS = 280;
const MIN_MEDIUM_TILE_WIDTH_POINTS = 145;
const MIN_SMALL_TILE_WIDTH_POINTS = 114;
const MIN_PANEL_HEIGHT_POINTS = 28;
/** Leaves most of a wide tile to long labels. */
const COMPACT_PANEL_HEIGHT_POINTS = 70;
const WIDE_PANEL_ASPECT_RATIO = 1.6;

/** In points. */
interface TileTypography {
  quantityFontSize: number;
  labelStyle: { fontSize: number; lineHeight: number; paddingHorizontal: number };
}

export interface TileLayout extends TileTypography {
  width: number;
  /** Puts the labels beside the panel, not below it. */
  isWide: boolean;
  /** Holds the quantity and the picture. */
  panel: Size;
}

export function hasLongLabels(parts: readonly Part[], { hasLargeText }: ScreenLayout): boolean {
  return hasLargeText || parts.some((part) => part.name.length > MAX_COLUMN_NAME_LENGTH);
}

function countColumns(parts: readonly Part[], screenLayout: ScreenLayout): number {
  if (hasLongLabels(parts, screenLayout)) {
    return Math.min(parts.length, screenLayout.isTablet ? 2 : 1);
  }
  const rowCount = Math.ceil(parts.length / MAX_TILE_COLUMN_COUNT);
  return Math.ceil(parts.length / rowCount);
}

function getTileTypography(tileWidth: number): TileTypography {
  if (tileWidth >= MIN_WIDE_TILE_WIDTH_POINTS) {
    return {
      quantityFontSize: 26,
      labelStyle: { fontSize: 15, lineHeight: 20, paddingHorizontal: 12 },
    };
  }
  if (tileWidth >= MIN_MEDIUM_TILE_WIDTH_POINTS) {
    return {
      quantityFontSize: 22,
      labelStyle: { fontSize: 13, lineHeight: 16, paddingHorizontal: 8 },
    };
  }
  if (tileWidth >= MIN_SMALL_TILE_WIDTH_POINTS) {
    return {
      quantityFontSize: 20,
      labelStyle: { fontSize: 12, lineHeight: 15, paddingHorizontal: 4 },
    };
  }
  return {
    quantityFontSize: 16,
    labelStyle: { fontSize: 11, lineHeight: 13, paddingHorizontal: 2 },
  };
}

/** Of the tile with the most lines. A name and a color each take one or two. */
function estimateLabelLineCount(
  parts: readonly Part[],
  fontSize: number,
  lineWidth: number,
): number {
  const countLines = (label: string): number =>
    estimateTextWidth(label, fontSize) > lineWidth ? 2 : 1;
  return Math.max(
    ...parts.map(({ name, colorHex }) => countLines(name) + countLines(getColorName(colorHex))),
  );
}

/** The panel above the labels gets the height that they leave. */
function getUpperPanelSize(
  parts: readonly Part[],
  content: Size,
  { labelStyle }: TileTypography,
  fontScale: number,
): Size {
  const lineWidth = content.width - 2 * labelStyle.paddingHorizontal;
  const lineCount = estimateLabelLineCount(parts, labelStyle.fontSize * fontScale, lineWidth);
  const labelsHeight = lineCount * labelStyle.lineHeight * fontScale + 2 * TILE_PADDING_POINTS;
  return { ...content, height: Math.max(content.height - labelsHeight, MIN_PANEL_HEIGHT_POINTS) };
}

/** For a non-empty `parts`. */
export function getTileLayout(
  parts: readonly Part[],
  tileHeight: number,
  screenLayout: ScreenLayout,
): TileLayout {
  const columnCount = countColumns(parts, screenLayout);
  const rowWidth = screenLayout.width - 2 * getPageMargin(screenLayout);
  const width = Math.floor((rowWidth - (columnCount - 1) * TILE_GAP_POINTS) / columnCount);
  const content = {
    width: width - 2 * TILE_PADDING_POINTS,
    height: hasLongLabels(parts, screenLayout)
      ? COMPACT_PANEL_HEIGHT_POINTS
      : tileHeight - 2 * TILE_PADDING_POINTS,
  };
  const typography = getTileTypography(width);
  const isWide = width >= MIN_WIDE_TILE_WIDTH_POINTS;
  const panel = isWide
    ? { ...content, width: content.height * WIDE_PANEL_ASPECT_RATIO }
    : getUpperPanelSize(parts, content, typography, screenLayout.fontScale);
  return { ...typography, width, isWide, panel };
}
