import { CATALOG, MODEL_ASSETS } from '@assets/catalog';

import type { ModelGeometry } from '@/types/geometry';
import type { BundledCatalog } from '@/types/workshop';

export const bundledCatalog: BundledCatalog = CATALOG;

/** Evaluates the model's JSON module on the first call; later calls return the same object. */
export function loadGeometry(blueprintId: string): ModelGeometry | undefined {
  return MODEL_ASSETS.get(blueprintId)?.loadGeometry();
}

/** The asset id of the model's transparent square PNG, for an image's `source`. */
export function findThumbnail(blueprintId: string): number | undefined {
  return MODEL_ASSETS.get(blueprintId)?.loadThumbnail();
}
