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
}

/** A library part in its true shape; any other part as a swatch of its color. */
export const PartPicture = memo(function PartPicture({
  code,
  colorHex,
  size,
}: PartPictureProps): ReactElement {
  const part = findLibraryPart(code);
  if (!part) {
    return <ColorSwatch colorHex={colorHex} size={size} />;
  }
  return (
    <DiagramSvg
      paths={buildPartPaths(part, colorHex)}
      viewBox={getPartViewBox(part)}
      width={size}
      height={size}
    />
  );
});
