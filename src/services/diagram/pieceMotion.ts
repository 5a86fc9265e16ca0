import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import type { PartKind } from '@/types/partLibrary';
import { groupBy } from '@/utils/collections';

import { mergeFacePaths, type DiagramPath } from './paths';
import { getPieces, type Piece } from './pieces';
import { getPartSize } from './shapes/partShape';
import {
  addVectors,
  getDotProduct,
  ORIGIN,
  projectVector,
  rotateVector,
  scaleVector,
  TOWARD_VIEWER,
  type Axis,
  type Point,
  type Vector,
} from './space';
import { listStepFaces } from './stepPaths';

/** New pieces that move together. */
export interface MovingGroup {
  /** Where the pieces start, relative to their final position, in projected LDU. */
  startOffset: Point;
  paths: readonly DiagramPath[];
}

const TRAVEL_DISTANCE_LDU = 40;

/** The parts that go in from the side: their unturned axis, and the kind of part that holds them. */
const SIDE_MOUNTS: Partial<Record<PartKind, { axis: Axis; holderKind: PartKind }>> = {
  wheel: { axis: 'z', holderKind: 'wheel_holder' },
  tire: { axis: 'z', holderKind: 'wheel_holder' },
  pin: { axis: 'x', holderKind: 'hole_brick' },
  axle: { axis: 'x', holderKind: 'hole_brick' },
};

function getCenter({ part, origin, quarterTurnCount }: Piece): Vector {
  return addVectors(origin, rotateVector(scaleVector(getPartSize(part), 0.5), quarterTurnCount));
}

/** Upward, or along the piece's axis and away from the nearest holder. */
function getEntryDirection(piece: Piece, pieces: readonly Piece[]): Vector {
  const mount = SIDE_MOUNTS[piece.part.kind];
  if (!mount) {
    return { ...ORIGIN, y: 1 };
  }
  const [holderOffset = ORIGIN] = pieces
    .filter(({ part, stepIndex }) => part.kind === mount.holderKind && stepIndex <= piece.stepIndex)
    .map((holder) => addVectors(getCenter(holder), scaleVector(getCenter(piece), -1)))
    .sort((first, second) => getDotProduct(first, first) - getDotProduct(second, second));
  const direction = rotateVector({ ...ORIGIN, [mount.axis]: 1 }, piece.quarterTurnCount);
  return getDotProduct(direction, holderOffset) > 0 ? scaleVector(direction, -1) : direction;
}

/** The step's new pieces by direction of entry, with those from the near side last. */
export function buildMovingGroups(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
): MovingGroup[] {
  const pieces = getPieces(geometry, viewIndex);
  const newFaces = listStepFaces(geometry, viewIndex, stepIndex, true).filter(({ isNew }) => isNew);
  const newPieces = [...groupBy(newFaces, ({ placementIndex }) => placementIndex)]
    .map(([placementIndex, faces]) => ({
      faces,
      direction: getEntryDirection(pieces[placementIndex], pieces),
    }))
    .sort(
      (first, second) =>
        getDotProduct(first.direction, TOWARD_VIEWER) -
        getDotProduct(second.direction, TOWARD_VIEWER),
    );
  const groups = groupBy(newPieces, ({ direction }) => `${direction.x} ${direction.z}`);
  return [...groups.values()].map((group) => ({
    startOffset: projectVector(scaleVector(group[0].direction, TRAVEL_DISTANCE_LDU)),
    paths: mergeFacePaths(group.flatMap(({ faces }) => faces)),
  }));
}
