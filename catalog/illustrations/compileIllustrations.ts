import type { ModelGeometry } from '@/types/geometry';

import { createStage, createStep, type Group } from '../authoring';
import { compileAssembly, compileStages } from '../compiler/compileAssembly';
import type { CatalogModel } from '../compiler/compileRecords';
import { createModelSvg } from '../raster/diagramSvg';
import { compileViews } from '../visibility/compileViews';
import { chart } from './chart';
import { heart } from './heart';
import { pile } from './pile';
import { search } from './search';
import { trophy } from './trophy';

const ILLUSTRATIONS = { chart, heart, pile, search, trophy };
const SIZE_PIXELS = 600;

/** An illustration is only drawn, so the buildability rules don't apply to it. */
function createIllustrationSvg(name: string, pieces: Group): string {
  const model: CatalogModel = {
    id: name,
    title: name,
    description: name,
    category: 'micro',
    stages: [createStage(name, createStep(name, pieces))],
  };
  const assembly = compileAssembly(model);
  const geometry: ModelGeometry = {
    ...assembly,
    stages: compileStages(model),
    bestViewIndex: 0,
    stepViewIndexes: [0],
    ...compileViews(assembly),
  };
  return createModelSvg(geometry, { viewIndex: 0, width: SIZE_PIXELS, height: SIZE_PIXELS });
}

/** The SVG of each illustration, keyed by the path of its PNG within assets/catalog/. */
export function compileIllustrations(): Map<string, string> {
  return new Map(
    Object.entries(ILLUSTRATIONS).map(([name, pieces]) => [
      `illustrations/${name}.png`,
      createIllustrationSvg(name, pieces),
    ]),
  );
}
