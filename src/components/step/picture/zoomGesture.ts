import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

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

/** Pinch and pan update `liveZoom` on the UI thread, and report it only on release. */
export function createZoomGesture({
  liveZoom,
  limits,
  pansWithOneFinger,
  onPinchStart,
  onRelease,
  onDoubleTap,
}: ZoomGestureOptions): ComposedGesture {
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
      liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, limits));
    })
    .onEnd(releaseZoom);

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .minPointers(pansWithOneFinger ? 1 : 2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveZoom.set(panZoom(liveZoom.get(), { x: changeX, y: changeY }, limits));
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
}
