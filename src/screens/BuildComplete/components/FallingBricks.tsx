import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MAX_CONTENT_WIDTH_POINTS } from '@/theme/theme';

import { useEntranceProgress } from '../hooks/useEntranceProgress';

const FALL_DURATION_MS = 1900;
const STAGGER_MS = 80;
const FALL_EASING = Easing.out(Easing.cubic);
const FALL_DISTANCE_TO_BRICK_SIZE_RATIO = 4;
const BRICK_SIZE_TO_CONTENT_WIDTH_RATIO = 0.11;
/** Brick 1 × 2, Brick 1 × 1, Plate 2 × 2, Brick 2 × 2 and Plate 1 × 2. */
const PART_CODES = ['3004', '3005', '3022', '3003', '3023'];

/** Lowest first, and toward the sides and the top, which a model leaves free. */
const FINAL_POSES = [
  { left: '98%', top: '49%', degrees: 24 },
  { left: '3%', top: '52%', degrees: -18 },
  { left: '93%', top: '27%', degrees: -32 },
  { left: '2%', top: '28%', degrees: 38 },
  { left: '80%', top: '14%', degrees: 44 },
  { left: '17%', top: '15%', degrees: -14 },
  { left: '96%', top: '6%', degrees: -26 },
  { left: '4%', top: '4%', degrees: 20 },
  { left: '72%', top: '1%', degrees: 16 },
  { left: '28%', top: '1%', degrees: -36 },
] as const;

interface FallingBrickProps {
  /** Into `FINAL_POSES`. */
  index: number;
  colorHex: string;
  size: number;
}

/** Fills its parent. */
export function FallingBricks({
  colorHexes,
}: {
  colorHexes: readonly string[];
}): ReactElement | null {
  const { width } = useScreenLayout();
  const size = Math.min(width, MAX_CONTENT_WIDTH_POINTS) * BRICK_SIZE_TO_CONTENT_WIDTH_RATIO;
  if (colorHexes.length === 0) {
    return null;
  }
  return (
    // The inset keeps a brick at 100% inside the parent.
    <View aria-hidden style={[StyleSheet.absoluteFill, { right: size, bottom: size }]}>
      {FINAL_POSES.map((_pose, index) => (
        <FallingBrick
          key={index}
          index={index}
          colorHex={colorHexes[index % colorHexes.length]}
          size={size}
        />
      ))}
    </View>
  );
}

function FallingBrick({ index, colorHex, size }: FallingBrickProps): ReactElement {
  const progress = useEntranceProgress({
    durationMs: FALL_DURATION_MS,
    delayMs: index * STAGGER_MS,
    easing: FALL_EASING,
  });
  const { left, top, degrees } = FINAL_POSES[index];
  const opacity = progress.interpolate({ inputRange: [0, 0.3, 1], outputRange: [0, 1, 1] });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-size * FALL_DISTANCE_TO_BRICK_SIZE_RATIO, 0],
  });
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [`${-9 * degrees}deg`, `${degrees}deg`],
  });

  return (
    <Animated.View
      testID="falling-brick"
      style={[styles.brick, { left, top, opacity, transform: [{ translateY }, { rotate }] }]}
    >
      <PartPicture code={PART_CODES[index % PART_CODES.length]} colorHex={colorHex} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  brick: { position: 'absolute' },
});
