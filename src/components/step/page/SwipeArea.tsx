import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

const ACTIVATION_DISTANCE_POINTS = 16;
const SWIPE_DISTANCE_POINTS = 56;
/** Left to the system's back gesture. */
const EDGE_WIDTH_POINTS = 28;
/** The page follows the finger by this fraction, as a hint that releasing changes the step. */
const DRAG_RATIO = 0.2;
const RETURN_DURATION_MS = 140;

export interface SwipeHandlers {
  onSwipeBack?: () => void;
  onSwipeForward?: () => void;
}

interface SwipeAreaProps extends SwipeHandlers {
  isEnabled: boolean;
  children: ReactNode;
}

export function SwipeArea({
  isEnabled,
  onSwipeBack,
  onSwipeForward,
  children,
}: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const handleSwipe = useLatestCallback((translationX: number) => {
    if (translationX > SWIPE_DISTANCE_POINTS) {
      onSwipeBack?.();
    } else if (translationX < -SWIPE_DISTANCE_POINTS) {
      onSwipeForward?.();
    }
  });

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('step-swipe')
        .enabled(isEnabled)
        .maxPointers(1)
        .hitSlop({ horizontal: -EDGE_WIDTH_POINTS })
        .activeOffsetX([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
        .failOffsetY([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
        .onUpdate(({ translationX }) => {
          offsetX.set(translationX * DRAG_RATIO);
        })
        .onEnd(({ translationX }, isCompleted) => {
          offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
          if (isCompleted) {
            scheduleOnRN(handleSwipe, translationX);
          }
        }),
    [isEnabled, offsetX, handleSwipe],
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
