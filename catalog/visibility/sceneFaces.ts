import { isTransparentColor } from '@/services/diagram/paint';
import { isFrontFace, listPieceFaces, type PositionedFace } from '@/services/diagram/partFaces';
import { getPieces } from '@/services/diagram/pieces';
import type { Assembly, ViewIndex } from '@/types/geometry';

export interface SceneFace extends PositionedFace {
  placementIndex: number;
  faceIndex: number;
  stepIndex: number;
  colorHex: string;
  isTransparent: boolean;
}

/** Every face of the finished model that points toward the viewer, hidden or not. */
export function listSceneFaces(assembly: Assembly, viewIndex: ViewIndex): SceneFace[] {
  return getPieces(assembly, viewIndex).flatMap((piece, placementIndex) => {
    const { stepIndex, colorHex } = piece;
    const isTransparent = isTransparentColor(colorHex);
    return listPieceFaces(piece)
      .map(({ template, position }, faceIndex) => ({
        template,
        position,
        placementIndex,
        faceIndex,
        stepIndex,
        colorHex,
        isTransparent,
      }))
      .filter(isFrontFace);
  });
}
