import { createContext, useContext } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

const MIN_TABLET_WIDTH_POINTS = 700;
const MIN_REGULAR_WIDTH_POINTS = 350;
const MIN_REGULAR_HEIGHT_POINTS = 700;
const MIN_LARGE_FONT_SCALE = 1.35;

export interface ScreenLayout {
  width: number;
  height: number;
  /** The system's font scale, at most `MAX_FONT_SCALE`. */
  fontScale: number;
  isTablet: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** Any font scale above the default, including that of `hasLargeText`. */
  hasEnlargedText: boolean;
  /** Side-by-side text no longer fits, so columns should stack. */
  hasLargeText: boolean;
}

export function createScreenLayout({ width, height, fontScale }: ScaledSize): ScreenLayout {
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isTablet: width >= MIN_TABLET_WIDTH_POINTS,
    isNarrow: width < MIN_REGULAR_WIDTH_POINTS,
    isShort: height < MIN_REGULAR_HEIGHT_POINTS,
    hasEnlargedText: fontScale > 1,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}

export const ScreenLayoutContext = createContext(createScreenLayout(Dimensions.get('window')));

export function useScreenLayout(): ScreenLayout {
  return useContext(ScreenLayoutContext);
}
