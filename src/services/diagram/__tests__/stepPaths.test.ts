import { compilePieces, createPiece, GLASS } from '@test/diagram/compilePieces';

import { getStepBounds } from '../bounds';
import { buildModelPaths, buildStepPaths, listStepFaces } from '../stepPaths';

const brick = createPiece('3005', [0, 0, 0]);
const brickOnTop = createPiece('3005', [0, 3, 0]);

function countFaces(geometry, stepIndex, placementIndex, visibleBounds?) {
  return listStepFaces(geometry, 0, stepIndex, true, visibleBounds).filter(
    (face) => face.placementIndex === placementIndex,
  ).length;
}

describe('listStepFaces', () => {
  it('leaves out the pieces of later steps', () => {
    expect(countFaces(compilePieces([brick, brickOnTop]), 1, 1)).toBe(0);
  });

  it('drops the top and the stud of a brick once they are covered', () => {
    const geometry = compilePieces([brick, brickOnTop]);

    expect([countFaces(geometry, 1, 0), countFaces(geometry, 2, 0)]).toEqual([4, 2]);
  });

  it('leaves out a piece outside the visible bounds', () => {
    const geometry = compilePieces([brick, createPiece('3005', [10, 0, 0])]);

    expect(countFaces(geometry, 2, 1, getStepBounds(geometry, 0, 1))).toBe(0);
  });

  it('keeps every face of a piece that is partly inside the visible bounds', () => {
    const geometry = compilePieces([brick]);
    const corner = { ...getStepBounds(geometry, 0, 1), width: 1, height: 1 };

    expect(countFaces(geometry, 1, 0, corner)).toBe(4);
  });

  it('keeps the faces under a transparent piece', () => {
    expect(countFaces(compilePieces([brick, { ...brickOnTop, colorHex: GLASS }]), 2, 0)).toBe(4);
  });
});

describe('buildStepPaths', () => {
  it('draws a new piece after the neighbors that only touch it', () => {
    const paths = buildStepPaths(compilePieces([brick, createPiece('3070', [1, 0, 0])]), 0, 2);

    expect(paths.map(({ isNew }) => isNew).slice(-4)).toEqual([false, true, true, true]);
  });

  it('draws an earlier piece after a new one that it covers', () => {
    const paths = buildStepPaths(compilePieces([brick, createPiece('3070', [-1, 0, 0])]), 0, 2);

    expect(paths.at(-1).isNew).toBe(false);
  });
});

describe('buildModelPaths', () => {
  it('marks no piece as new', () => {
    const paths = buildModelPaths(compilePieces([brick, brickOnTop]), 0);

    expect(new Set(paths.map(({ isNew }) => isNew))).toEqual(new Set([false]));
  });

  it('needs no more paths for a row of ten bricks than for one', () => {
    const row = Array.from({ length: 10 }, (_, x) => createPiece('3005', [x, 0, 0]));

    expect(buildModelPaths(compilePieces(row), 0)).toHaveLength(
      buildModelPaths(compilePieces([brick]), 0).length,
    );
  });
});
