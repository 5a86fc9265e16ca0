import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

// Android keeps a bitmap of each Svg's size, so the gradient is a narrow strip that is stretched.
const STRIP_WIDTH_POINTS = 16;

export const Backdrop = memo(function Backdrop(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  // Twice the window's width, so that rounding leaves no gap.
  const scaleX = (2 * useWindowDimensions().width) / STRIP_WIDTH_POINTS;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.strip, { transform: [{ scaleX }] }]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.backdropTop} />
              <Stop offset="0.5" stopColor={colors.backdropMiddle} />
              <Stop offset="1" stopColor={colors.backdropBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  strip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: STRIP_WIDTH_POINTS,
  },
});
