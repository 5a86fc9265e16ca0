import type { Assembly, Stage } from '@/types/geometry';
import { sumBy } from '@/utils/collections';

import { getColorSpec } from '../data/colorSpecs';
import { type CatalogModel, getPartId } from './compileRecords';
import { listSteps } from './modelMetrics';

export function compileAssembly(model: CatalogModel): Assembly {
  const steps = listSteps(model);
  const parts = Object.fromEntries(
    steps
      .flatMap(({ pieces }) => pieces)
      .map((piece) => [
        getPartId(model.id, piece),
        { code: piece.code, colorHex: getColorSpec(piece.color).hex },
      ]),
  );
  const placements = steps.flatMap(({ pieces }, index) =>
    pieces.map((piece) => {
      const { x, y, z, quarterTurnCount } = piece;
      return {
        partId: getPartId(model.id, piece),
        stepIndex: index + 1,
        x,
        y,
        z,
        quarterTurnCount,
      };
    }),
  );
  return { parts, placements };
}

export function compileStages({ stages }: CatalogModel): Stage[] {
  return stages.map(({ name, steps }, index) => {
    const earlierStepCount = sumBy(stages.slice(0, index), (stage) => stage.steps.length);
    return {
      name,
      firstStepIndex: earlierStepCount + 1,
      lastStepIndex: earlierStepCount + steps.length,
    };
  });
}
