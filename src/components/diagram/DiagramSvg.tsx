import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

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
  /** The background's color, against which earlier pieces fade. Without it, none fades. */
  fadeColor?: string;
}

interface DiagramSvgProps extends DiagramViewport {
  paths: readonly DiagramPath[];
  /** Fits the picture to its parent. `width` and `height` then set only the stroke widths. */
  fillsParent?: boolean;
}

export const PARENT_FRAME = { width: '100%', height: '100%', style: StyleSheet.absoluteFill };

// Most paths are the same in neighboring steps, and then skip react-native-svg's prop parsing.
const MemoizedPath = memo(Path);

export function DiagramSvg({
  paths,
  viewBox,
  width,
  height,
  fadeColor,
  fillsParent = false,
}: DiagramSvgProps): ReactElement | null {
  const scale = getViewBoxScale(viewBox, { width, height });
  // Before its first layout a viewport has no size, and a stroke width would be infinite.
  if (scale <= 0) {
    return null;
  }
  const strokeWidths = getStrokeWidths(scale);
  const frame = fillsParent ? PARENT_FRAME : { width, height };
  return (
    <Svg
      {...frame}
      viewBox={formatViewBox(viewBox)}
      strokeWidth={strokeWidths.regular}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {paths.map((path) => (
        <MemoizedPath
          key={path.key}
          d={path.pathData}
          strokeWidth={path.isBold ? strokeWidths.bold : undefined}
          {...getPaint(path, fadeColor)}
        />
      ))}
    </Svg>
  );
}
