import type { ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';

import { getPageMargin } from '../pageMargin';
import { estimateTextWidth } from './estimateTextWidth';

const MAX_HEIGHT_TO_WINDOW_RATIO = 0.32;
const MAX_TILE_HEIGHT_POINTS = 116;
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

/** The tiles get the height that a bundled step's two or three lines of `text` leave. */
export function getDetailsLayout(text: string, screenLayout: ScreenLayout): DetailsLayout {
  const { width, height, fontScale, hasLargeText } = screenLayout;
  const metrics = getDetailsMetrics(screenLayout);
  const textWidth = estimateTextWidth(text, metrics.fontSize);
  const lineWidth = (width - 2 * getPageMargin(screenLayout)) * LINE_FILL_RATIO;
  const lineCount = textWidth > 2 * lineWidth ? 3 : 2;
  const freeHeight = metrics.minHeight - 2 * metrics.gap - lineCount * metrics.lineHeight;
  const maxHeight = height * MAX_HEIGHT_TO_WINDOW_RATIO;
  return {
    ...metrics,
    minHeight: hasLargeText
      ? maxHeight
      : Math.min(metrics.minHeight * Math.max(fontScale, 1), maxHeight),
    maxHeight,
    tileHeight: Math.min(freeHeight, MAX_TILE_HEIGHT_POINTS),
  };
}
