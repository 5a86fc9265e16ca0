import { getLastStepIndex } from '@/services/diagram/pieces';
import { encodeView } from '@/services/diagram/viewEncoding';
import { VIEW_INDEXES, type Assembly, type CompiledView, type ViewIndex } from '@/types/geometry';

import { sortBackToFront } from './drawOrder';
import { createFaceRecords } from './faceRecords';
import { buildOcclusionGraph } from './occlusionGraph';
import { listSceneFaces } from './sceneFaces';

function compileView(assembly: Assembly, viewIndex: ViewIndex): CompiledView {
  const stepCount = getLastStepIndex(assembly);
  const nodes = buildOcclusionGraph(listSceneFaces(assembly, viewIndex), stepCount);
  return encodeView(createFaceRecords(sortBackToFront(nodes), stepCount));
}

/** Indexed by `ViewIndex`. The placements' `stepIndex` starts at 1 and never decreases. */
export function compileViews(assembly: Assembly): CompiledView[] {
  return VIEW_INDEXES.map((viewIndex) => compileView(assembly, viewIndex));
}
