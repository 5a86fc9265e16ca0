import type { ModelGeometry } from '@/types/geometry';
import { memoizeByReference } from '@/utils/collections';

import { getBrightness } from './colorMixing';
import { SHADES, type ShadeIndex } from './shade';
import { Layer, type SubpathRecord } from './viewEncoding';

/** One SVG element. */
export interface DiagramPath {
  /** Unique in a diagram, and stable between steps so that unchanged elements are kept. */
  key: number;
  colorHex: string;
  shade: ShadeIndex;
  /** Whether it belongs to pieces that the displayed step adds. */
  isNew?: boolean;
  /** The studs of a new piece keep a thin outline, so that its edges stand out. */
  isBold?: boolean;
  pathData: string;
}

/** Converting a fraction to text is slow, and faces on the stud grid share most coordinates. */
function createCoordinateFormatter(prefix: string): (tenths: number) => string {
  const textByTenths = new Map<number, string>();
  return (tenths) => {
    let text = textByTenths.get(tenths);
    if (!text) {
      text = `${prefix}${tenths / 10}`;
      textByTenths.set(tenths, text);
    }
    return text;
  };
}

const formatStartX = createCoordinateFormatter('M');
const formatStartY = createCoordinateFormatter(' ');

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

/** New pieces follow all other opaque ones, so that no neighbor paints over their bold outline. */
function getLayerRank(layerIndex: number, isNew: boolean): number {
  return layerIndex < Layer.FirstGlass
    ? layerIndex + (isNew ? Layer.FirstGlass : 0)
    : 2 * layerIndex + (isNew ? 1 : 0);
}

/** Joins the records of one layer and paint, and returns the paths in paint order. */
export function joinRecords(
  geometry: ModelGeometry,
  records: readonly SubpathRecord[],
  newStepIndex?: number,
): DiagramPath[] {
  const { parts, placements, pathCommands } = geometry;
  const colorRanks = getColorRanks(geometry);
  const paths = new Map<number, DiagramPath>();
  for (const { layerIndex, placementIndex, shade, xTenths, yTenths, commandsIndex } of records) {
    const { partId, stepIndex } = placements[placementIndex];
    const isNew = stepIndex === newStepIndex;
    const rank = getLayerRank(layerIndex, isNew) * placements.length + colorRanks[placementIndex];
    const key = rank * SHADES.length + shade;
    const pathData = formatStartX(xTenths) + formatStartY(yTenths) + pathCommands[commandsIndex];
    const path = paths.get(key);
    if (path) {
      path.pathData += pathData;
    } else {
      const isBold = isNew && layerIndex !== Layer.Detail;
      paths.set(key, { key, colorHex: parts[partId].colorHex, shade, isNew, isBold, pathData });
    }
  }
  return [...paths.values()].sort((first, second) => first.key - second.key);
}
