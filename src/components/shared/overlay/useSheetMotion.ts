import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useScreenLayout } from '@/hooks/useScreenLayout';

const SLIDE_DURATION_MS = 260;
const DISMISS_DISTANCE_POINTS = 80;
const DISMISS_POINTS_PER_SECOND = 900;

interface SheetMotion {
  dragGesture: PanGesture;
  slideStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged down far or fast enough. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useScreenLayout();
  const offsetY = useSharedValue(height / 2);

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // Slides back in any case, because `onDismiss` may keep the sheet open.
      offsetY.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
      const isPastThreshold =
        translationY > DISMISS_DISTANCE_POINTS || velocityY > DISMISS_POINTS_PER_SECOND;
      if (isCompleted && isPastThreshold) {
        scheduleOnRN(onDismiss);
      }
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, slideStyle };
}
