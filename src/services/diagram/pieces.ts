import { getLibraryPart } from '@/services/partLibrary';
import type { Assembly, Placement, ViewIndex } from '@/types/geometry';
import type { LibraryPart } from '@/types/partLibrary';
import { memoizeByReference } from '@/utils/collections';

import {
  getPartSize,
  normalizeTurnCount,
  PLATE_HEIGHT_LDU,
  rotateVector,
  STUD_PITCH_LDU,
  type Vector,
} from './space';

/** A part in view space: the model is turned so that the viewer is at its front right. */
export interface PartPose {
  part: LibraryPart;
  /** The position of the origin of the part's shape. */
  origin: Vector;
  quarterTurnCount: number;
}

export interface Piece extends PartPose {
  colorHex: string;
  stepIndex: number;
}

/** A rotation moves the shape's origin away from the minimum corner that `placement` gives. */
function getModelOrigin(part: LibraryPart, placement: Placement): Vector {
  const diagonal = rotateVector(getPartSize(part), placement.quarterTurnCount);
  return {
    x: placement.x * STUD_PITCH_LDU - Math.min(diagonal.x, 0),
    y: placement.y * PLATE_HEIGHT_LDU,
    z: placement.z * STUD_PITCH_LDU - Math.min(diagonal.z, 0),
  };
}

function createPiece(assembly: Assembly, placement: Placement, viewIndex: ViewIndex): Piece {
  const { code, colorHex } = assembly.parts[placement.partId];
  const part = getLibraryPart(code);
  return {
    part,
    colorHex,
    stepIndex: placement.stepIndex,
    origin: rotateVector(getModelOrigin(part, placement), -viewIndex),
    quarterTurnCount: normalizeTurnCount(placement.quarterTurnCount - viewIndex),
  };
}

const getPieceCache = memoizeByReference<Assembly, Piece[][]>(() => []);

/** Indexed like `assembly.placements`. */
export function getPieces(assembly: Assembly, viewIndex: ViewIndex): readonly Piece[] {
  const piecesByView = getPieceCache(assembly);
  piecesByView[viewIndex] ??= assembly.placements.map((placement) =>
    createPiece(assembly, placement, viewIndex),
  );
  return piecesByView[viewIndex];
}

export function getLastStepIndex({ placements }: Assembly): number {
  return placements[placements.length - 1]?.stepIndex ?? 0;
}
