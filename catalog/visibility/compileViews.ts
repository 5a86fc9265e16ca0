import { getLastStepIndex } from '@/services/diagram/pieces';
import { encodeView, type RangedRecord } from '@/services/diagram/viewEncoding';
import { VIEW_INDEXES, type Assembly, type CompiledViews, type ViewIndex } from '@/types/geometry';

import { listFragments } from '../projection/contour';
import { findForegroundSteps, splitAtForegroundSteps } from './foregroundGlass';
import { assignLayers } from './layers';
import { createOccluderSearch } from './occluderSearch';
import { listSceneFaces } from './sceneFaces';
import { listClippings, listVisibleSubpaths } from './visibleSubpaths';

/** One list of records for each region of each face. */
export function listRegionRecords(
  assembly: Assembly,
  viewIndex: ViewIndex,
  getFragmentIndex: (fragment: string) => number,
): RangedRecord[][] {
  const stepCount = getLastStepIndex(assembly);
  const faces = listSceneFaces(assembly, viewIndex);
  const findOccluders = createOccluderSearch(faces);
  const layerIndexes = assignLayers(faces, findOccluders);
  const foregroundSteps = findForegroundSteps(faces, findOccluders);
  return faces.flatMap((face, faceIndex) => {
    const clippings = listClippings(face, findOccluders(face));
    return face.template.regions.map((region) =>
      listVisibleSubpaths(region, face, clippings).flatMap((subpath) => {
        const [startXIndex, startYIndex, commandsIndex] =
          listFragments(subpath).map(getFragmentIndex);
        const record = {
          firstStepIndex: subpath.firstStepIndex,
          lastStepIndex: subpath.lastStepIndex ?? stepCount,
          layerIndex: layerIndexes[faceIndex],
          placementIndex: face.placementIndex,
          shade: region.shade,
          startXIndex,
          startYIndex,
          commandsIndex,
        };
        return splitAtForegroundSteps(record, foregroundSteps.get(face) ?? []);
      }),
    );
  });
}

/** The placements' `stepIndex` starts at 1 and never decreases. */
export function compileViews(assembly: Assembly): CompiledViews {
  const indexesByFragment = new Map<string, number>();

  function internFragment(fragment: string): number {
    const index = indexesByFragment.get(fragment) ?? indexesByFragment.size;
    indexesByFragment.set(fragment, index);
    return index;
  }

  const views = VIEW_INDEXES.map((viewIndex) =>
    encodeView(listRegionRecords(assembly, viewIndex, internFragment).flat()),
  );
  return { views, pathFragments: [...indexesByFragment.keys()] };
}
