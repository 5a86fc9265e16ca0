import { memo, useMemo, type ReactElement } from 'react';

import { getModelViewBox } from '@/services/diagram/bounds';
import { buildModelPaths } from '@/services/diagram/stepPaths';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';

import { DiagramSvg } from './DiagramSvg';

interface ModelDiagramProps {
  geometry: ModelGeometry;
  viewIndex: ViewIndex;
  width: number;
  height: number;
}

/** The finished model, fitted and centered. */
export const ModelDiagram = memo(function ModelDiagram({
  geometry,
  viewIndex,
  width,
  height,
}: ModelDiagramProps): ReactElement {
  const paths = useMemo(() => buildModelPaths(geometry, viewIndex), [geometry, viewIndex]);
  const viewBox = useMemo(() => getModelViewBox(geometry, viewIndex), [geometry, viewIndex]);
  return <DiagramSvg paths={paths} viewBox={viewBox} width={width} height={height} />;
});
