import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { buildMovingGroups } from '@/services/diagram/pieceMotion';
import { getViewBoxScale } from '@/services/diagram/rectangle';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';

import { DiagramSvg, type DiagramViewport } from './DiagramSvg';

const DURATION_MS = 520;

interface MovingPiecesProps {
  geometry: ModelGeometry;
  stepIndex: number;
  viewIndex: ViewIndex;
  viewport: DiagramViewport;
  onAnimationEnd: (stepIndex: number) => void;
}

/** The step's pieces, moving into position. Only wrapper views move, so nothing is repainted. */
export function MovingPieces({
  geometry,
  stepIndex,
  viewIndex,
  viewport,
  onAnimationEnd,
}: MovingPiecesProps): ReactElement {
  const [remainingFraction] = useState(() => new Animated.Value(1));
  const groups = useMemo(
    () => buildMovingGroups(geometry, viewIndex, stepIndex),
    [geometry, viewIndex, stepIndex],
  );
  const scale = getViewBoxScale(viewport.viewBox, viewport);

  useEffect(() => {
    const animation = Animated.timing(remainingFraction, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.inOut(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished) {
        onAnimationEnd(stepIndex);
      }
    });
    return () => animation.stop();
  }, [remainingFraction, onAnimationEnd, stepIndex]);

  return (
    <>
      {groups.map(({ startOffset, paths }, groupIndex) => {
        const transform = [
          { translateX: Animated.multiply(remainingFraction, startOffset.x * scale) },
          { translateY: Animated.multiply(remainingFraction, startOffset.y * scale) },
        ];
        // Keyed by index, because detaching every view on a turn would stop the animation.
        return (
          <Animated.View key={groupIndex} style={[StyleSheet.absoluteFill, { transform }]}>
            <DiagramSvg paths={paths} {...viewport} />
          </Animated.View>
        );
      })}
    </>
  );
}
