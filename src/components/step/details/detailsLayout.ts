import type { ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import { clamp } from '@/utils/math';

import { getPageMargin } from '../pageMargin';
import { estimateTextWidth } from './estimateTextWidth';

/** Of the window's height: what every step may reserve, and what a crowded one may grow to. */
const RESERVED_HEIGHT_RATIO = 0.32;
const MAX_HEIGHT_RATIO = 0.36;
const MAX_TILE_HEIGHT_POINTS = 116;
const MIN_LINE_COUNT = 2;
/** At the default font size. A user's longer text scrolls. */
const MAX_LINE_COUNT = 3;
/** Wrapping leaves the rest of a line empty. */
const LINE_FILL_RATIO = 0.9;

/** In points. */
interface DetailsMetrics {
  /** Fits a bundled step's tiles and text, so that the diagram keeps its size between steps. */
  minHeight: number;
  gap: number;
  fontSize: number;
  lineHeight: number;
}

interface DetailsLayout extends DetailsMetrics {
  maxHeight: number;
  tileHeight: number;
}

function getDetailsMetrics({ isShort, isTablet }: ScreenLayout): DetailsMetrics {
  if (isShort) {
    return { minHeight: 146, gap: 5, fontSize: 15, lineHeight: 19 };
  }
  if (isTablet) {
    return { minHeight: 200, gap: spacing.md, fontSize: 21, lineHeight: 28 };
  }
  return { minHeight: 188, gap: spacing.sm, fontSize: 17, lineHeight: 23 };
}

/** The tiles get the height that a bundled step's lines of `text` leave. */
export function getDetailsLayout(text: string, screenLayout: ScreenLayout): DetailsLayout {
  const { width, height, fontScale, hasLargeText } = screenLayout;
  const metrics = getDetailsMetrics(screenLayout);
  const reservedHeight = height * RESERVED_HEIGHT_RATIO;
  const maxHeight = hasLargeText ? reservedHeight : height * MAX_HEIGHT_RATIO;
  const minHeight = hasLargeText
    ? reservedHeight
    : Math.min(metrics.minHeight * Math.max(fontScale, 1), reservedHeight);
  const textWidth = estimateTextWidth(text, metrics.fontSize * fontScale);
  const lineWidth = (width - 2 * getPageMargin(screenLayout)) * LINE_FILL_RATIO;
  const lineCount = clamp(
    Math.ceil(textWidth / lineWidth),
    MIN_LINE_COUNT,
    Math.round(MAX_LINE_COUNT * fontScale),
  );
  const freeHeight = minHeight - 2 * metrics.gap - lineCount * metrics.lineHeight * fontScale;
  return {
    ...metrics,
    minHeight,
    maxHeight,
    tileHeight: Math.min(freeHeight, MAX_TILE_HEIGHT_POINTS * fontScale),
  };
}
