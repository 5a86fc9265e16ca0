import * as fc from 'fast-check';

import { getLibraryPart, LIBRARY_COLORS, LIBRARY_PARTS } from '@/services/partLibrary';

import { createPiece } from './compilePieces';

const TURNED = { quarterTurnCount: 1 };

/** Pieces whose bounding boxes intersect, which no order of whole pieces draws correctly. */
export const INTERLOCKED_GROUPS = {
  'small wheels on a holder': [
    createPiece('4600', [1, 2, 0]),
    createPiece('4624', [0.1, 1.125, 0.5], TURNED),
    createPiece('3641', [0.1, 0.125, 0.1], TURNED),
    createPiece('4624', [3.1, 1.125, 0.5], TURNED),
    createPiece('3641', [3.1, 0.125, 0.1], TURNED),
  ],
  'a wide wheel on a holder': [
    createPiece('2926', [1, 3, 1]),
    createPiece('6014', [5.1, 1.75, 0.85], TURNED),
    createPiece('6015', [5.1, 0.25, 0.25], TURNED),
  ],
  'pins in a holed brick': [
    createPiece('3701', [0, 0, 1]),
    createPiece('3673', [0.6, 0.75, 0], TURNED),
    createPiece('2780', [2.6, 0.775, 1], TURNED),
  ],
  'an axle through two holed bricks': [
    createPiece('3700', [0, 0, 1]),
    createPiece('32064', [0, 0, 4]),
    createPiece('3706', [0.7, 1, 0], TURNED),
  ],
  'a tile through an arch': [
    createPiece('6182', [0, 0, 2]),
    createPiece('6636', [1, 0, 0], TURNED),
  ],
  'a round brick under an arch': [createPiece('6182', [0, 0, 1]), createPiece('3941', [1, 0, 0])],
  'a brick in the notch of a corner plate': [
    createPiece('2420', [0, 1, 0]),
    createPiece('3005', [1, 0, 0]),
  ],
  'a cone on a jumper': [createPiece('87580', [0, 0, 0]), createPiece('59900', [0.5, 1, 0.5])],
};

const GROUPS = [
  ...LIBRARY_PARTS.map(({ code }) => [createPiece(code, [0, 0, 0])]),
  ...Object.values(INTERLOCKED_GROUPS),
];
const PIECES_PER_STEP = 4;
const PILE_WIDTH_STUDS = 14;

function getFootprint({ code, quarterTurnCount }) {
  const { sizeX, sizeZ } = getLibraryPart(code);
  return quarterTurnCount % 2 === 0 ? [sizeX, sizeZ] : [sizeZ, sizeX];
}

function rotatePiece(piece, turnCount) {
  if (turnCount === 0) {
    return piece;
  }
  const [sizeX] = getFootprint(piece);
  const quarterTurnCount = (piece.quarterTurnCount + 1) % 4;
  return rotatePiece(
    { ...piece, x: piece.z, z: -piece.x - sizeX, quarterTurnCount },
    turnCount - 1,
  );
}

function listCellKeys(piece) {
  const hasSideFeature = ['wheel_holder', 'side_stud_brick'].includes(
    getLibraryPart(piece.code).kind,
  );
  const margin = hasSideFeature ? 1 : 0;
  const [sizeX, sizeZ] = getFootprint(piece);
  const keys = [];
  for (let x = Math.floor(piece.x) - margin; x < piece.x + sizeX + margin; x += 1) {
    for (let z = Math.floor(piece.z) - margin; z < piece.z + sizeZ + margin; z += 1) {
      keys.push(`${x}:${z}`);
    }
  }
  return keys;
}

/** Lowers each group onto the earlier ones. Parts with no hollow underside stay above the studs. */
function stackGroups(groups) {
  const levels = new Map();
  return groups.flatMap((group) => {
    const parts = group.map(({ code }) => getLibraryPart(code));
    const gap = ['wheel', 'tire', 'pin', 'axle', 'wheel_holder'].includes(parts[0].kind) ? 1 : 0;
    const keys = group.flatMap(listCellKeys);
    const base = Math.max(...keys.map((key) => levels.get(key) ?? 0)) + gap;
    const height = Math.max(...group.map(({ y }, index) => y + parts[index].heightPlates));
    keys.forEach((key) => levels.set(key, base + Math.ceil(height)));
    return group.map((piece) => ({ ...piece, y: piece.y + base }));
  });
}

/** Every library part and every interlocked group, in a random pile. */
export function createRandomPieces(seed) {
  const pose = fc.record({
    rank: fc.nat(),
    x: fc.nat(PILE_WIDTH_STUDS),
    z: fc.nat(PILE_WIDTH_STUDS),
    turnCount: fc.nat(3),
    colorIndex: fc.nat(),
  });
  const posedGroups = fc
    .sample(fc.noBias(pose), { seed, numRuns: GROUPS.length })
    .map((values, index) => ({ ...values, group: GROUPS[index] }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ group, x, z, turnCount, colorIndex }) =>
      group
        .map((piece) => rotatePiece(piece, turnCount))
        .map((piece, index) => ({
          ...piece,
          x: piece.x + x,
          z: piece.z + z,
          colorHex: LIBRARY_COLORS[(colorIndex + index) % LIBRARY_COLORS.length].hex,
        })),
    );
  return stackGroups(posedGroups).map((piece, index) => ({
    ...piece,
    stepIndex: Math.floor(index / PIECES_PER_STEP) + 1,
  }));
}
