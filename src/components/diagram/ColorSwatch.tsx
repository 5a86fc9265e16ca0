import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getPaint } from '@/services/diagram/paint';
import { Shade } from '@/services/diagram/shade';

import { PARENT_FRAME } from './DiagramSvg';

interface ColorSwatchProps {
  colorHex: string;
  size: number;
  fillsParent?: boolean;
}

/** A rounded chip with the outline and shaded edge of a part picture, but the shape of no part. */
export function ColorSwatch({ colorHex, size, fillsParent }: ColorSwatchProps): ReactElement {
  const { fill, stroke } = getPaint({ colorHex, shade: Shade.Dark });
  const frame = fillsParent ? PARENT_FRAME : { width: size, height: size };
  return (
    <Svg {...frame} viewBox="0 0 48 48">
      <Rect x={9} y={12} width={30} height={28} rx={9} fill={fill} stroke={stroke} />
      <Rect x={9} y={8} width={30} height={28} rx={9} fill={colorHex} stroke={stroke} />
    </Svg>
  );
}
