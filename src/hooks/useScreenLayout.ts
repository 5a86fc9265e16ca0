import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH_POINTS = 700;
const MIN_REGULAR_WIDTH_POINTS = 350;
const MIN_REGULAR_HEIGHT_POINTS = 700;
const MIN_LARGE_FONT_SCALE = 1.35;

export interface ScreenLayout {
  width: number;
  height: number;
  isTablet: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** Side-by-side text no longer fits, so columns should stack. */
  hasLargeText: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: width >= MIN_TABLET_WIDTH_POINTS,
    isNarrow: width < MIN_REGULAR_WIDTH_POINTS,
    isShort: height < MIN_REGULAR_HEIGHT_POINTS,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
