import { groupBy, memoizeByReference } from '@/utils/collections';

import { getBoundingBox } from '../shapes/box';
import { canCover, getFaceBox } from './faceBoxes';
import type { SceneFace } from './sceneFaces';

/** Lists the faces that may cover a face, judged by their boxes. */
export type OccluderSearch = (face: SceneFace) => SceneFace[];

/** Compares pieces before faces, because most pieces have no line of sight in common. */
export function createOccluderSearch(sceneFaces: readonly SceneFace[]): OccluderSearch {
  const pieces = [...groupBy(sceneFaces, (face) => face.placementIndex).values()].map((faces) => {
    const faceBoxes = faces.map(getFaceBox);
    return { faces, faceBoxes, box: getBoundingBox(faceBoxes) };
  });
  const nearerPieces = pieces.map((back) => pieces.filter(({ box }) => canCover(box, back.box)));
  return memoizeByReference((back: SceneFace) => {
    const backBox = getFaceBox(back);
    return nearerPieces[back.placementIndex]
      .filter(({ box }) => canCover(box, backBox))
      .flatMap(({ faces, faceBoxes }) =>
        faces.filter((front, index) => front !== back && canCover(faceBoxes[index], backBox)),
      );
  });
}
