import { memo, type ReactElement } from 'react';

import { buildPartPaths, getPartViewBox } from '@/services/diagram/partPaths';
import { findLibraryPart } from '@/services/partLibrary';

import { ColorSwatch } from './ColorSwatch';
import { DiagramSvg } from './DiagramSvg';

interface PartPictureProps {
  code?: string;
  /** `#RRGGBB`. */
  colorHex: string;
  size: number;
  /** Lets the picture of a long part be wider than `size`. */
  maxWidth?: number;
  /** Fits the picture to its parent. `size` then sets only the stroke widths. */
  fillsParent?: boolean;
}

/** A library part in its true shape; any other part as a swatch of its color. */
export const PartPicture = memo(function PartPicture({
  code,
  colorHex,
  size,
  maxWidth = size,
  fillsParent,
}: PartPictureProps): ReactElement {
  const part = findLibraryPart(code);
  if (!part) {
    return (
      <ColorSwatch colorHex={colorHex} size={Math.min(size, maxWidth)} fillsParent={fillsParent} />
    );
  }
  const viewBox = getPartViewBox(part);
  const aspectRatio = Math.max(1, viewBox.width / viewBox.height);
  return (
    <DiagramSvg
      paths={buildPartPaths(part, colorHex)}
      viewBox={viewBox}
      width={Math.min(size * aspectRatio, maxWidth)}
      height={size}
      fillsParent={fillsParent}
    />
  );
});
