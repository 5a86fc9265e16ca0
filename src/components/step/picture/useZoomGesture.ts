import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { Point } from '@/services/diagram/space';
import { panZoom, scaleZoom, snapZoom, type Zoom, type ZoomLimits } from '@/services/viewport/zoom';

export const ZOOM_TIMING = { duration: 200 };
const MAX_TAP_DISTANCE_POINTS = 24;

interface ZoomGestureOptions {
  liveZoom: SharedValue<Zoom>;
  limits: ZoomLimits;
  /** Otherwise one finger swipes between steps, and panning takes two. */
  pansWithOneFinger: boolean;
  onPinchStart: () => void;
  onRelease: (zoom: Zoom) => void;
  onDoubleTap: (point: Point) => void;
}

/**
 * Pinch and pan update `liveZoom` on the UI thread, and report it only on release. The gesture is
 * kept from step to step, because a new one copies all of its worklets to that thread.
 */
export function useZoomGesture(options: ZoomGestureOptions): ComposedGesture {
  const { liveZoom, limits, pansWithOneFinger } = options;
  const onPinchStart = useLatestCallback(options.onPinchStart);
  const onRelease = useLatestCallback(options.onRelease);
  const onDoubleTap = useLatestCallback(options.onDoubleTap);
  const sharedLimits = useSharedValue(limits);
  useEffect(() => sharedLimits.set(limits), [sharedLimits, limits]);

  return useMemo(() => {
    function releaseZoom(): void {
      'worklet';
      const zoom = snapZoom(liveZoom.get());
      scheduleOnRN(onRelease, { ...zoom });
      liveZoom.set(withTiming({ ...zoom }, ZOOM_TIMING));
    }

    const pinch = Gesture.Pinch()
      .withTestId('zoom-pinch')
      .onStart(() => {
        scheduleOnRN(onPinchStart);
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        // Relative to the view on iOS and Android. The browser preview gets page coordinates.
        const focalPoint = { x: focalX, y: focalY };
        liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, focalPoint, sharedLimits.get()));
      })
      .onEnd(releaseZoom);

    const pan = Gesture.Pan()
      .withTestId('zoom-pan')
      .minPointers(pansWithOneFinger ? 1 : 2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        liveZoom.set(panZoom(liveZoom.get(), { x: changeX, y: changeY }, sharedLimits.get()));
      })
      .onEnd(releaseZoom);

    const doubleTap = Gesture.Tap()
      .withTestId('zoom-double-tap')
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE_POINTS)
      .onStart(({ x, y }) => {
        scheduleOnRN(onDoubleTap, { x, y });
      });

    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [liveZoom, sharedLimits, pansWithOneFinger, onPinchStart, onRelease, onDoubleTap]);
}
