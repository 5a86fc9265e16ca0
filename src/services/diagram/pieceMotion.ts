import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import { groupBy } from '@/utils/collections';

import { getEntryDirection, getMotionKey } from './entryDirection';
import { joinRecords, type DiagramPath } from './paths';
import { getPieces } from './pieces';
import { getDotProduct, projectVector, scaleVector, TOWARD_VIEWER, type Point } from './space';
import { decodeStep } from './viewEncoding';

/** New pieces that move together. */
interface MovingGroup {
  /** Where the pieces start, relative to their final position, in projected LDU. */
  startOffset: Point;
  paths: readonly DiagramPath[];
}

const TRAVEL_DISTANCE_LDU = 40;

/** The step's new pieces by direction of entry, with those from the near side last. */
export function buildMovingGroups(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
): MovingGroup[] {
  const pieces = getPieces(geometry, viewIndex);
  const newPieces = pieces.filter((piece) => piece.stepIndex === stepIndex);
  return [...groupBy(newPieces, (piece) => getMotionKey(piece, pieces)).values()]
    .map((group) => ({ group, direction: getEntryDirection(group[0], pieces) }))
    .sort(
      (first, second) =>
        getDotProduct(first.direction, TOWARD_VIEWER) -
        getDotProduct(second.direction, TOWARD_VIEWER),
    )
    .map(({ group, direction }) => {
      const selection = pieces.map((piece) => group.includes(piece));
      // In the step before its own, only the pieces that move with it hide any part of a piece.
      const records = decodeStep(geometry.views[viewIndex], stepIndex - 1, selection);
      return {
        startOffset: projectVector(scaleVector(direction, TRAVEL_DISTANCE_LDU)),
        paths: joinRecords(geometry, records, stepIndex),
      };
    });
}
