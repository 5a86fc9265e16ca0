import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getPaint } from '@/services/diagram/paint';
import { Shade } from '@/services/diagram/shade';

interface ColorSwatchProps {
  colorHex: string;
  size: number;
}

/** A rounded chip with the outline and shaded edge of a part picture, but the shape of no part. */
export function ColorSwatch({ colorHex, size }: ColorSwatchProps): ReactElement {
  const { fill, stroke } = getPaint({ colorHex, shade: Shade.Dark });
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect x={9} y={12} width={30} height={28} rx={9} fill={fill} stroke={stroke} />
      <Rect x={9} y={8} width={30} height={28} rx={9} fill={colorHex} stroke={stroke} />
    </Svg>
  );
}
