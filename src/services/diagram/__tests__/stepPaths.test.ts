import { compilePieces, createPiece, GLASS, RED } from '@test/diagram/compilePieces';

import { getStepBounds } from '../bounds';
import { buildModelPaths, buildStepPaths } from '../stepPaths';

const BLUE = '#0055BF';
const BLACK = '#05131D';
/** Two sides, the top, and the wall and top of the stud. */
const BRICK_SUBPATH_COUNT = 5;

const brick = createPiece('3005', [0, 0, 0]);
const brickOnTop = createPiece('3005', [0, 3, 0], { colorHex: BLUE });

function countSubpaths(paths, colorHex) {
  return paths
    .filter((path) => path.colorHex === colorHex)
    .flatMap(({ pathData }) => pathData.match(/M/g)).length;
}

describe('buildStepPaths', () => {
  it('leaves out the pieces of later steps', () => {
    expect(countSubpaths(buildStepPaths(compilePieces([brick, brickOnTop]), 0, 1), BLUE)).toBe(0);
  });

  it('drops the top and the stud of a brick once they are covered', () => {
    const geometry = compilePieces([brick, brickOnTop]);

    const subpathCounts = [1, 2].map((stepIndex) =>
      countSubpaths(buildStepPaths(geometry, 0, stepIndex), RED),
    );

    expect(subpathCounts).toEqual([BRICK_SUBPATH_COUNT, 2]);
  });

  it('leaves out a piece outside the visible bounds', () => {
    const geometry = compilePieces([brick, { ...brickOnTop, x: 10 }]);

    const paths = buildStepPaths(geometry, 0, 2, getStepBounds(geometry, 0, 1));

    expect(countSubpaths(paths, BLUE)).toBe(0);
  });

  it('keeps every face of a piece that is partly inside the visible bounds', () => {
    const geometry = compilePieces([brick]);
    const corner = { ...getStepBounds(geometry, 0, 1), width: 1, height: 1 };

    expect(countSubpaths(buildStepPaths(geometry, 0, 1, corner), RED)).toBe(BRICK_SUBPATH_COUNT);
  });

  it('keeps the faces under a transparent piece', () => {
    const geometry = compilePieces([brick, { ...brickOnTop, colorHex: GLASS }]);

    expect(countSubpaths(buildStepPaths(geometry, 0, 2), RED)).toBe(BRICK_SUBPATH_COUNT);
  });

  it('draws a new piece after its neighbors', () => {
    const paths = buildStepPaths(compilePieces([brick, createPiece('3070', [1, 0, 0])]), 0, 2);

    expect(paths.map(({ isNew }) => isNew).slice(-4)).toEqual([false, true, true, true]);
  });

  it('draws a new piece after the earlier glass behind it', () => {
    const geometry = compilePieces([{ ...brick, colorHex: GLASS }, brickOnTop]);

    expect(buildStepPaths(geometry, 0, 2).at(-1).colorHex).toBe(BLUE);
  });

  it('draws a new piece before the earlier glass in front of it', () => {
    const geometry = compilePieces([{ ...brick, x: 1, colorHex: GLASS }, brick]);

    expect(buildStepPaths(geometry, 0, 2).at(-1).colorHex).toBe(GLASS);
  });

  it('draws nothing of a new piece that an earlier one hides', () => {
    const wall = createPiece('3008', [0, 0, 1]);
    const geometry = compilePieces([wall, createPiece('3070', [2, 0, 0], { colorHex: BLUE })]);

    expect(countSubpaths(buildStepPaths(geometry, 0, 2), BLUE)).toBe(0);
  });

  it('outlines the three faces of a new brick in bold, but not its stud', () => {
    const boldPaths = buildStepPaths(compilePieces([brick]), 0, 1).filter(({ isBold }) => isBold);

    expect(countSubpaths(boldPaths, RED)).toBe(3);
  });
});

describe('buildModelPaths', () => {
  it('marks no piece as new', () => {
    const paths = buildModelPaths(compilePieces([brick, brickOnTop]), 0);

    expect(new Set(paths.map(({ isNew }) => isNew))).toEqual(new Set([false]));
  });

  it('draws the top of a corner plate as one outline', () => {
    const cornerPlate = createPiece('2420', [0, 0, 0], { quarterTurnCount: 3 });
    const wallCount = 4;
    const studOutlineCount = 3 * 2;

    const paths = buildModelPaths(compilePieces([cornerPlate]), 0);

    expect(countSubpaths(paths, RED)).toBe(wallCount + 1 + studOutlineCount);
  });

  it('draws a dark piece before a lighter one', () => {
    const paths = buildModelPaths(compilePieces([brick, { ...brickOnTop, colorHex: BLACK }]), 0);

    expect(paths[0].colorHex).toBe(BLACK);
  });

  it('needs no more paths for ten bricks that overlap in depth than for one', () => {
    const row = Array.from({ length: 10 }, (_, index) => createPiece('3005', [index, 0, index]));

    expect(buildModelPaths(compilePieces(row), 0)).toHaveLength(
      buildModelPaths(compilePieces([brick]), 0).length,
    );
  });
});
