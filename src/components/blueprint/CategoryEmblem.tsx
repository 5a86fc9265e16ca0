import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { getPaint } from '@/services/diagram/paint';
import { buildPartPaths } from '@/services/diagram/partPaths';
import { formatViewBox } from '@/services/diagram/rectangle';
import { createEmblem } from '@/services/emblems';
import type { Category } from '@/types/records';

const STROKE_WIDTH_LDU = 0.7;

interface CategoryEmblemProps {
  category: Category;
  partColors: readonly string[];
}

/** The cover of a blueprint that has neither a thumbnail nor a photo. It fills its parent. */
export const CategoryEmblem = memo(function CategoryEmblem({
  category,
  partColors,
}: CategoryEmblemProps): ReactElement {
  const { pieces, viewBox } = createEmblem(category, partColors);
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)}>
      {pieces.map(({ part, colorHex, offset }, index) => (
        <G
          key={index}
          transform={`translate(${offset.x} ${offset.y})`}
          strokeWidth={STROKE_WIDTH_LDU}
          strokeLinejoin="round"
        >
          {buildPartPaths(part, colorHex).map((path) => (
            <Path key={path.key} d={path.pathData} {...getPaint(path)} />
          ))}
        </G>
      ))}
    </Svg>
  );
});
