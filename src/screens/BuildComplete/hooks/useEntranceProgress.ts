import { useEffect, useState } from 'react';
import { Animated, type EasingFunction } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

interface EntranceTiming {
  durationMs: number;
  delayMs?: number;
  easing: EasingFunction;
}

/** Runs from 0 to 1 once, on the native driver. With reduced motion it is 1 from the start. */
export function useEntranceProgress({
  durationMs,
  delayMs = 0,
  easing,
}: EntranceTiming): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      delay: delayMs,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress, durationMs, delayMs, easing]);

  return progress;
}
