import type { ModelGeometry } from '@/types/geometry';
import { memoizeByReference } from '@/utils/collections';

import { getBrightness } from './colorMixing';
import { SHADES, type ShadeIndex } from './shade';
import { FOREGROUND_LAYER_OFFSET, Layer, type SubpathRecord } from './viewEncoding';

const SHADE_COUNT = SHADES.length;

/** One SVG element. */
export interface DiagramPath {
  /** Unique in a diagram, and stable between steps so that unchanged elements are kept. */
  key: number;
  colorHex: string;
  shade: ShadeIndex;
  /** Whether it belongs to pieces that the displayed step adds. */
  isNew?: boolean;
  /** The top studs of a new opaque piece keep a thin outline, so that its edges stand out. */
  isBold?: boolean;
  pathData: string;
}

/**
 * For each placement, the rank of its color from dark to light. Of two faces that share an edge the
 * later one's outline shows, so the light outline of a dark piece gives way to its neighbor's.
 */
const getColorRanks = memoizeByReference(({ parts, placements }: ModelGeometry): number[] => {
  const colorHexes = [...new Set(Object.values(parts).map(({ colorHex }) => colorHex))].sort(
    (first, second) => getBrightness(first) - getBrightness(second),
  );
  return placements.map(({ partId }) => colorHexes.indexOf(parts[partId].colorHex));
});

/** New and earlier glass can share a layer, but not a path. */
function getLayerRank(layerIndex: number, isNew: boolean): number {
  return isNew ? 2 * (layerIndex + FOREGROUND_LAYER_OFFSET) + 1 : 2 * layerIndex;
}

/** Joins the records of one layer and paint, and returns the paths in paint order. */
export function joinRecords(
  geometry: ModelGeometry,
  records: readonly SubpathRecord[],
  newStepIndex?: number,
): DiagramPath[] {
  const { parts, placements, pathFragments } = geometry;
  const colorRanks = getColorRanks(geometry);
  const paths = new Map<number, DiagramPath>();
  for (const record of records) {
    const { layerIndex, placementIndex, shade } = record;
    const isNew = placements[placementIndex].stepIndex === newStepIndex;
    const rank = getLayerRank(layerIndex, isNew) * placements.length + colorRanks[placementIndex];
    const key = rank * SHADE_COUNT + shade;
    let path = paths.get(key);
    if (!path) {
      const { colorHex } = parts[placements[placementIndex].partId];
      const isBold = isNew && layerIndex !== Layer.Detail;
      path = { key, colorHex, shade, isNew, isBold, pathData: '' };
      paths.set(key, path);
    }
    path.pathData +=
      pathFragments[record.startXIndex] +
      pathFragments[record.startYIndex] +
      pathFragments[record.commandsIndex];
  }
  return [...paths.values()].sort((first, second) => first.key - second.key);
}
