import type { LibraryPart } from '@/types/partLibrary';

import { isTransparentColor } from './paint';
import { getPartProjection } from './partProjection';
import type { DiagramPath } from './paths';
import { scaleBounds, type Bounds } from './rectangle';
import { Shade, SHADES } from './shade';

/** A fixed margin takes more of a small part's picture, which keeps a sense of relative size. */
const PICTURE_MARGIN_LDU = 8;

/** One part, seen from the front right. */
export function buildPartPaths(part: LibraryPart, colorHex: string): DiagramPath[] {
  const { pathDataByShade, backPathData } = getPartProjection(part);
  // With nothing behind a lone part, it is the far edges showing through that make it read as glass.
  const backPath = {
    shade: Shade.Light,
    pathData: isTransparentColor(colorHex) ? backPathData : '',
  };
  const frontPaths = SHADES.map((shade) => ({ shade, pathData: pathDataByShade[shade] }));
  return [backPath, ...frontPaths]
    .filter(({ pathData }) => pathData !== '')
    .map(({ shade, pathData }, key) => ({ key, colorHex, shade, pathData }));
}

export function getPartViewBox(part: LibraryPart): Bounds {
  const bounds = getPartProjection(part).pictureBounds;
  return scaleBounds(bounds, 1 + (2 * PICTURE_MARGIN_LDU) / Math.max(bounds.width, bounds.height));
}
