import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';
import { getVisibleBounds, type Bounds } from '@/services/diagram/rectangle';
import { buildModelPaths, buildStepPaths } from '@/services/diagram/stepPaths';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';

import { DiagramSvg } from './DiagramSvg';
import { MovingPieces } from './MovingPieces';

interface StepDiagramProps {
  geometry: ModelGeometry;
  stepIndex: number;
  viewIndex: ViewIndex;
  /** Fitted and centered in `width` × `height`. */
  viewBox: Bounds;
  width: number;
  height: number;
  fadesEarlierPieces: boolean;
  animatesNewPieces: boolean;
  /** Ends the step's animation, so that the moving pieces are not redrawn at the new scale. */
  isZoomed?: boolean;
}

/** The model so far. While the step's pieces move in, the previous step is drawn under them. */
export const StepDiagram = memo(function StepDiagram({
  geometry,
  stepIndex,
  viewIndex,
  viewBox,
  width,
  height,
  fadesEarlierPieces,
  animatesNewPieces,
  isZoomed = false,
}: StepDiagramProps): ReactElement {
  const backgroundColor = useTheme().colors.diagramSurface;
  const isMotionReduced = useReducedMotion();
  const [animatedStepIndex, setAnimatedStepIndex] = useState<number>();
  const isAnimating = animatesNewPieces && !isMotionReduced && animatedStepIndex !== stepIndex;
  if (isAnimating && isZoomed) {
    setAnimatedStepIndex(stepIndex);
  }
  const paths = useMemo(() => {
    const visibleBounds = getVisibleBounds(viewBox, { width, height });
    return isAnimating
      ? buildModelPaths(geometry, viewIndex, stepIndex - 1, visibleBounds)
      : buildStepPaths(geometry, viewIndex, stepIndex, visibleBounds);
  }, [geometry, viewIndex, stepIndex, isAnimating, viewBox, width, height]);
  const fadeColor = fadesEarlierPieces ? backgroundColor : undefined;
  const viewport = { viewBox, width, height, fadeColor };

  return (
    <View style={[styles.viewport, { width, height, backgroundColor }]}>
      <DiagramSvg paths={paths} {...viewport} />
      {isAnimating ? (
        <MovingPieces
          key={stepIndex}
          geometry={geometry}
          stepIndex={stepIndex}
          viewIndex={viewIndex}
          viewport={viewport}
          onAnimationEnd={setAnimatedStepIndex}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
});
