import { type ModelGeometry, VIEW_INDEXES } from '@/types/geometry';
import type { BlueprintContent } from '@/types/workshop';

import { listIndexes } from '../authoring/footprint';
import { CORNERS } from '../authoring/types';
import { compileViews } from '../visibility/compileViews';
import { measureVisibleFractions } from '../visibility/visibleFractions';
import { compileAssembly, compileStages } from './compileAssembly';
import { type CatalogModel, compileRecords } from './compileRecords';
import { listSteps } from './modelMetrics';
import { checkColors } from './rules/checkColors';
import { checkConnections } from './rules/checkConnections';
import { checkDiagramCost } from './rules/checkDiagramCost';
import { checkInsertions } from './rules/checkInsertions';
import { checkInstructions } from './rules/checkInstructions';
import { checkOverlaps } from './rules/checkOverlaps';
import { checkStepSizes } from './rules/checkStepSizes';
import {
  checkVisibility,
  MIN_VISIBLE_FRACTION,
  type VisibleFractions,
} from './rules/checkVisibility';
import { checkWheels } from './rules/checkWheels';
import { selectStepViews } from './selectStepViews';
import { type PlacedBody, simulateBuild } from './simulateBuild';
import type { Violation } from './violation';

export interface CompiledModel {
  id: string;
  records: BlueprintContent;
  geometry: ModelGeometry;
  /** In step order. A model with violations can be drawn, but not shipped. */
  violations: readonly Violation[];
}

function countHiddenPieces(
  bodies: readonly PlacedBody[],
  fractions: VisibleFractions,
  stepCount: number,
): number[][] {
  return listIndexes(stepCount).map((index) => {
    const stepBodies = bodies.filter(({ stepIndex }) => stepIndex === index + 1);
    return fractions.map(
      (viewFractions) =>
        stepBodies.filter((body) => viewFractions[body.placementIndex] < MIN_VISIBLE_FRACTION)
          .length,
    );
  });
}

export function compileModel(model: CatalogModel): CompiledModel {
  const records = compileRecords(model);
  const steps = listSteps(model);
  const bodies = simulateBuild(steps);
  const assembly = compileAssembly(model);
  const fractions = VIEW_INDEXES.map((viewIndex) => measureVisibleFractions(assembly, viewIndex));
  const bestViewIndex = VIEW_INDEXES[CORNERS.indexOf(model.bestCorner ?? 'frontRight')];
  const hiddenCounts = countHiddenPieces(bodies, fractions, steps.length);
  const geometry = {
    ...assembly,
    stages: compileStages(model),
    bestViewIndex,
    stepViewIndexes: selectStepViews(hiddenCounts, bestViewIndex),
    ...compileViews(assembly),
  };
  const violations = [
    ...checkColors(bodies),
    ...checkOverlaps(bodies),
    ...checkWheels(bodies),
    ...checkConnections(bodies),
    ...checkInsertions(bodies),
    ...checkVisibility(bodies, fractions, geometry.stepViewIndexes),
    ...checkStepSizes(steps),
    ...checkInstructions(model),
    ...checkDiagramCost(geometry),
  ].sort((first, second) => (first.stepIndex ?? 0) - (second.stepIndex ?? 0));
  return { id: model.id, records, geometry, violations };
}
