import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import type { Size } from '@/services/diagram/rectangle';

import { useEntranceProgress } from '../hooks/useEntranceProgress';

const FALL_DURATION_MS = 1900;
const STAGGER_MS = 70;
const FALL_EASING = Easing.out(Easing.cubic);
const BRICK_TO_AREA_WIDTH_RATIO = 0.11;
/** Brick 1 × 2, Brick 1 × 1, Plate 2 × 2, Brick 2 × 2 and Plate 1 × 2. */
const PART_CODES = ['3004', '3005', '3022', '3003', '3023'];

/** Where a brick's animation ends: `x` and `y` are fractions of the area. */
interface FinalPose {
  x: number;
  y: number;
  degrees: number;
}

/** Lowest first, and toward the sides and the top, which a model leaves free. */
const FINAL_POSES: readonly FinalPose[] = [
  { x: 0.97, y: 0.56, degrees: 24 },
  { x: 0.03, y: 0.52, degrees: -18 },
  { x: 0.88, y: 0.42, degrees: -32 },
  { x: 0.11, y: 0.38, degrees: 38 },
  { x: 0.98, y: 0.29, degrees: 12 },
  { x: 0.01, y: 0.26, degrees: -40 },
  { x: 0.84, y: 0.2, degrees: 44 },
  { x: 0.15, y: 0.16, degrees: -14 },
  { x: 0.96, y: 0.07, degrees: -26 },
  { x: 0.03, y: 0.04, degrees: 20 },
  { x: 0.76, y: 0.03, degrees: 16 },
  { x: 0.25, y: 0.01, degrees: -36 },
];

interface FallingBricksProps {
  colorHexes: readonly string[];
  area: Size;
}

export function FallingBricks({ colorHexes, area }: FallingBricksProps): ReactElement | null {
  if (colorHexes.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {FINAL_POSES.map((_pose, index) => (
        <FallingBrick key={index} index={index} colorHexes={colorHexes} area={area} />
      ))}
    </View>
  );
}

function FallingBrick({
  index,
  colorHexes,
  area,
}: FallingBricksProps & { index: number }): ReactElement {
  const progress = useEntranceProgress({
    durationMs: FALL_DURATION_MS,
    delayMs: index * STAGGER_MS,
    easing: FALL_EASING,
  });
  const { x, y, degrees } = FINAL_POSES[index];
  const size = area.width * BRICK_TO_AREA_WIDTH_RATIO;
  const top = y * (area.height - size);
  const inputRange = [0, 1];
  const animatedStyle = {
    opacity: progress.interpolate({ inputRange: [0, 0.3, 1], outputRange: [0, 1, 1] }),
    transform: [
      { translateY: progress.interpolate({ inputRange, outputRange: [-top - size, 0] }) },
      {
        rotate: progress.interpolate({
          inputRange,
          outputRange: [`${-9 * degrees}deg`, `${degrees}deg`],
        }),
      },
    ],
  };

  return (
    <Animated.View
      testID="falling-brick"
      style={[styles.brick, { top, left: x * (area.width - size) }, animatedStyle]}
    >
      <PartPicture
        code={PART_CODES[index % PART_CODES.length]}
        colorHex={colorHexes[index % colorHexes.length]}
        size={size}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  brick: { position: 'absolute' },
});
