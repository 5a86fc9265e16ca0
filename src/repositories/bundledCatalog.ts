import { CATALOG, MODEL_ASSETS, MODEL_STAGES } from '@assets/catalog';

import type { ModelGeometry, Stage } from '@/types/geometry';
import type { BundledCatalog } from '@/types/workshop';

export const bundledCatalog: BundledCatalog = CATALOG;

/** Evaluates the model's JSON module on the first call; later calls return the same object. */
export function loadGeometry(blueprintId: string): ModelGeometry | undefined {
  return MODEL_ASSETS.get(blueprintId)?.loadGeometry();
}

/** The geometry's `stages`, without loading the geometry. A user blueprint has none. */
export function getStages(blueprintId: string): readonly Stage[] {
  return MODEL_STAGES[blueprintId] ?? [];
}

/** The asset id of the model's transparent PNG, for an image's `source`. */
export function findThumbnail(blueprintId: string): number | undefined {
  return MODEL_ASSETS.get(blueprintId)?.loadThumbnail();
}
