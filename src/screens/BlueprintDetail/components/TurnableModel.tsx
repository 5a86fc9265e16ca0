import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ModelImage } from '@/components/blueprint/ModelImage';
import { ModelDiagram } from '@/components/diagram/ModelDiagram';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import type { ModelView, TurnDirection } from '../hooks/useModelView';

const SWIPE_THRESHOLD_POINTS = 20;

interface TurnableModelProps {
  blueprintId: string;
  /** Without it, the model's image is shown. */
  view: ModelView | undefined;
  onTurn: (direction: TurnDirection) => void;
}

/** Fills its parent. */
export function TurnableModel({ blueprintId, view, onTurn }: TurnableModelProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const swipeGesture = Gesture.Pan()
    .withTestId('model-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS])
    .failOffsetY([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) {
        onTurn(translationX < 0 ? 'left' : 'right');
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label="Finished model"
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {view && size ? (
          <ModelDiagram {...view} {...size} />
        ) : (
          <ModelImage blueprintId={blueprintId} />
        )}
      </View>
    </GestureDetector>
  );
}
