import { getLastStepIndex } from '@/services/diagram/pieces';
import { encodeView, type SubpathRecord } from '@/services/diagram/viewEncoding';
import { VIEW_INDEXES, type Assembly, type CompiledViews, type ViewIndex } from '@/types/geometry';

import { assignLayers } from './layers';
import { createOccluderSearch } from './occluderSearch';
import { listSceneFaces } from './sceneFaces';
import { listClippings, listVisibleSubpaths } from './visibleSubpaths';

/** One list of records for each region of each face. */
export function listRegionRecords(
  assembly: Assembly,
  viewIndex: ViewIndex,
  getCommandsIndex: (commands: string) => number,
): SubpathRecord[][] {
  const stepCount = getLastStepIndex(assembly);
  const faces = listSceneFaces(assembly, viewIndex);
  const findOccluders = createOccluderSearch(faces);
  const layerIndexes = assignLayers(faces, findOccluders);
  return faces.flatMap((face, faceIndex) => {
    const clippings = listClippings(face, findOccluders(face));
    return face.template.regions.map((region) =>
      listVisibleSubpaths(region, face, clippings).map((subpath) => ({
        ...subpath,
        lastStepIndex: subpath.lastStepIndex ?? stepCount,
        layerIndex: layerIndexes[faceIndex],
        placementIndex: face.placementIndex,
        commandsIndex: getCommandsIndex(subpath.commands),
      })),
    );
  });
}

/** The placements' `stepIndex` starts at 1 and never decreases. */
export function compileViews(assembly: Assembly): CompiledViews {
  const indexesByCommands = new Map<string, number>();

  function internCommands(commands: string): number {
    const index = indexesByCommands.get(commands) ?? indexesByCommands.size;
    indexesByCommands.set(commands, index);
    return index;
  }

  const views = VIEW_INDEXES.map((viewIndex) =>
    encodeView(listRegionRecords(assembly, viewIndex, internCommands).flat()),
  );
  return { views, pathCommands: [...indexesByCommands.keys()] };
}
