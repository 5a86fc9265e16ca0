import type { Bounds, Size } from '@/services/diagram/rectangle';

import type { DiagramLayout } from './camera';

export interface Corner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

function isInCorner(piece: Bounds, corner: Corner, cornerSize: Size, viewport: Size): boolean {
  const edgeDistances = {
    left: piece.x,
    right: viewport.width - piece.x - piece.width,
    top: piece.y,
    bottom: viewport.height - piece.y - piece.height,
  };
  return (
    edgeDistances[corner.horizontal] < cornerSize.width &&
    edgeDistances[corner.vertical] < cornerSize.height
  );
}

/** The first of `corners` in which an area of `cornerSize` holds no new piece. */
export function findFreeCorner(
  { newPieces, zoomLimits }: DiagramLayout,
  corners: readonly Corner[],
  cornerSize: Size,
): Corner | undefined {
  return corners.find(
    (corner) =>
      !newPieces.some((piece) => isInCorner(piece, corner, cornerSize, zoomLimits.viewport)),
  );
}
