import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { loadGeometry } from '@/repositories/bundledCatalog';
import { CORNER_NAMES, turnView } from '@/services/viewport/camera';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';

const QUARTER_TURN_COUNTS = { left: 1, right: -1 };

export type TurnDirection = keyof typeof QUARTER_TURN_COUNTS;

export interface ModelView {
  geometry: ModelGeometry;
  viewIndex: ViewIndex;
}

interface ModelViewState {
  /** Undefined until the first turn, which loads the geometry. */
  view: ModelView | undefined;
  turnModel: (direction: TurnDirection) => void;
}

export function useModelView(blueprintId: string): ModelViewState {
  const [view, setView] = useState<ModelView>();

  function turnModel(direction: TurnDirection): void {
    const geometry = loadGeometry(blueprintId);
    if (geometry) {
      const currentViewIndex = view?.viewIndex ?? geometry.bestViewIndex;
      const viewIndex = turnView(currentViewIndex, QUARTER_TURN_COUNTS[direction]);
      setView({ geometry, viewIndex });
      AccessibilityInfo.announceForAccessibility(`From the ${CORNER_NAMES[viewIndex]}`);
    }
  }

  return { view, turnModel };
}
