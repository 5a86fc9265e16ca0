import { LIBRARY_PARTS } from '@/services/partLibrary';

import { isFrontFace, listPieceFaces } from '../partFaces';
import { listProjectedFaces } from '../partProjection';
import { projectVector } from '../space';

const origin = { x: 40, y: 24, z: -60 };
const poses = LIBRARY_PARTS.flatMap((part) =>
  [0, 1, 2, 3].map((quarterTurnCount) => ({ part, origin, quarterTurnCount })),
);
const shapeFaces = poses.flatMap(listPieceFaces).filter(isFrontFace);

function listCommands({ template }) {
  return template.regions.map(({ shade, subpaths }) => [
    shade,
    subpaths.map(({ commands }) => commands),
  ]);
}

describe('listProjectedFaces', () => {
  it('has the shades and path commands of each shape in each orientation', () => {
    expect(poses.flatMap(listProjectedFaces).map(listCommands)).toEqual(
      shapeFaces.map(listCommands),
    );
  });

  it('positions each face at the projection of its position in view space', () => {
    const expectedPositions = shapeFaces
      .map(({ position }) => projectVector(position))
      .map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) }));

    expect(poses.flatMap(listProjectedFaces).map(({ position }) => position)).toEqual(
      expectedPositions,
    );
  });
});
