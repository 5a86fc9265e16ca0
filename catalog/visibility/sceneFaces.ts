import { getMotionKey } from '@/services/diagram/entryDirection';
import { isTransparentColor } from '@/services/diagram/paint';
import { getPieces } from '@/services/diagram/pieces';
import type { Assembly, ViewIndex } from '@/types/geometry';

import { isFrontFace, listPieceFaces, type PositionedFace } from '../projection/partFaces';

export interface SceneFace extends PositionedFace {
  placementIndex: number;
  stepIndex: number;
  motionKey: string;
  isTransparent: boolean;
}

/** Every face of the finished model that points toward the viewer, hidden or not. */
export function listSceneFaces(assembly: Assembly, viewIndex: ViewIndex): SceneFace[] {
  const pieces = getPieces(assembly, viewIndex);
  return pieces.flatMap((piece, placementIndex) => {
    const pieceProperties = {
      placementIndex,
      stepIndex: piece.stepIndex,
      motionKey: getMotionKey(piece, pieces),
      isTransparent: isTransparentColor(piece.colorHex),
    };
    return listPieceFaces(piece)
      .filter(isFrontFace)
      .map((face) => ({ ...face, ...pieceProperties }));
  });
}
