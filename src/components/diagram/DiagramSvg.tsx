import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { getPaint, getStrokeWidths } from '@/services/diagram/paint';
import type { DiagramPath } from '@/services/diagram/paths';
import {
  formatViewBox,
  getViewBoxScale,
  type Bounds,
  type Size,
} from '@/services/diagram/rectangle';

export interface DiagramViewport extends Size {
  viewBox: Bounds;
  /** The color toward which earlier pieces fade. Without it, they keep their own. */
  fadeColor?: string;
}

interface DiagramSvgProps extends DiagramViewport {
  paths: readonly DiagramPath[];
}

// Most paths are the same in neighboring steps, and then skip react-native-svg's prop parsing.
const MemoizedPath = memo(Path);

export function DiagramSvg({
  paths,
  viewBox,
  width,
  height,
  fadeColor,
}: DiagramSvgProps): ReactElement | null {
  const scale = getViewBoxScale(viewBox, { width, height });
  // Before its first layout a viewport has no size, and a stroke width would be infinite.
  if (scale <= 0) {
    return null;
  }
  const strokeWidths = getStrokeWidths(scale);
  return (
    <Svg width={width} height={height} viewBox={formatViewBox(viewBox)}>
      <G strokeWidth={strokeWidths.regular} strokeLinejoin="round" strokeLinecap="round">
        {paths.map((path) => (
          <MemoizedPath
            key={path.key}
            d={path.pathData}
            strokeWidth={path.isBold ? strokeWidths.bold : undefined}
            {...getPaint(path, fadeColor)}
          />
        ))}
      </G>
    </Svg>
  );
}
