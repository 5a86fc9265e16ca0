import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ModelDiagram } from '@/components/diagram/ModelDiagram';
import { IconButton } from '@/components/shared/IconButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { turnView } from '@/services/viewport/camera';
import type { ModelGeometry } from '@/types/geometry';

const SWIPE_THRESHOLD_POINTS = 20;

/** Fills its parent. */
export function TurnableModel({ geometry }: { geometry: ModelGeometry }): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const [viewIndex, setViewIndex] = useState(geometry.bestViewIndex);

  function turnModel(direction: 1 | -1): void {
    setViewIndex((current) => turnView(current, direction));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS])
    .failOffsetY([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) {
        turnModel(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label="Finished model"
          onLayout={onLayout}
          style={StyleSheet.absoluteFill}
        >
          {size ? <ModelDiagram geometry={geometry} viewIndex={viewIndex} {...size} /> : null}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton label="Turn left" icon={RotateCw} onPress={() => turnModel(1)} />
        <IconButton label="Turn right" icon={RotateCcw} onPress={() => turnModel(-1)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
