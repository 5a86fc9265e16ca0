import { loadGeometry } from '@/repositories/bundledCatalog';

import { getBundledContent } from './bundledContent';
import { LARGEST_BLUEPRINT } from './largestBlueprint';
import { layOutPicture, resumeBuild } from './stepViewer';

/** The model and the step that `openDiagram` shows by default. */
export const GEOMETRY = loadGeometry(LARGEST_BLUEPRINT.id);
export const STEP_INDEX = GEOMETRY.stepViewIndexes.length - 2;

export async function openPicture(sessionOverrides, content) {
  const dependencies = await resumeBuild(sessionOverrides, content);
  await layOutPicture();
  return dependencies;
}

export function openDiagram(blueprintId = LARGEST_BLUEPRINT.id, currentStep = STEP_INDEX) {
  return openPicture({ blueprintId, currentStep }, getBundledContent(blueprintId));
}
