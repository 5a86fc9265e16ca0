import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getOverviewZoom,
  invertZoom,
  isZoomed,
  toggleZoom,
  type Zoom,
  type ZoomLimits,
} from '@/services/viewport/zoom';

import { useZoomGesture, ZOOM_TIMING } from './useZoomGesture';

interface ZoomViewProps {
  zoom: Zoom;
  limits: ZoomLimits;
  onZoomChange: (zoom: Zoom) => void;
  /** Content that stays sharp when scaled, such as a photo. */
  children?: ReactNode;
  /** Content that has to be redrawn: it fills the viewport with what `drawnZoom` shows. */
  renderRegion?: (drawnZoom: Zoom) => ReactNode;
  /** All of that content, drawn below the region to fill the area that a gesture exposes. */
  renderOverview?: (overviewZoom: Zoom) => ReactNode;
}

function getZoomStyle({ scale, x, y }: Zoom): Pick<ViewStyle, 'transform'> {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

/**
 * The outer layer follows the fingers and is never reset. A redrawn region sits in an inner layer
 * with the inverse of its zoom, and both change in one React commit, so redrawing moves nothing.
 * At rest the two layers cancel out, and the region is shown pixel for pixel.
 */
export function ZoomView({
  zoom,
  limits,
  onZoomChange,
  children,
  renderRegion,
  renderOverview,
}: ZoomViewProps): ReactElement {
  const liveZoom = useSharedValue({ ...zoom });
  const liveStyle = useAnimatedStyle(() => getZoomStyle(liveZoom.get()));
  const [settledZoom, setSettledZoom] = useState(zoom);
  const [isPinching, setIsPinching] = useState(false);
  const overviewZoom = useMemo(() => getOverviewZoom(limits), [limits]);
  // Of an animation's two ends, the wider region is the one that covers the viewport throughout.
  const drawnZoom = zoom.scale > settledZoom.scale ? settledZoom : zoom;

  useEffect(() => {
    const settleZoom = (): void => setSettledZoom(zoom);
    liveZoom.set(withTiming({ ...zoom }, ZOOM_TIMING, () => scheduleOnRN(settleZoom)));
  }, [liveZoom, zoom]);

  function commitZoom(releasedZoom: Zoom): void {
    setIsPinching(false);
    setSettledZoom(releasedZoom);
    onZoomChange(releasedZoom);
  }

  const gesture = useZoomGesture({
    liveZoom,
    limits,
    pansWithOneFinger: isZoomed(zoom),
    onPinchStart: () => setIsPinching(true),
    onRelease: commitZoom,
    onDoubleTap: (point) => onZoomChange(toggleZoom(zoom, point, limits)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.layer, liveStyle]}>
          {children}
          {renderOverview && (isPinching || isZoomed(zoom)) ? (
            <View style={[styles.layer, getZoomStyle(invertZoom(overviewZoom))]}>
              {renderOverview(overviewZoom)}
            </View>
          ) : null}
          {renderRegion ? (
            <View style={[styles.layer, getZoomStyle(invertZoom(drawnZoom))]}>
              {renderRegion(drawnZoom)}
            </View>
          ) : null}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', transformOrigin: 'left top' },
});
