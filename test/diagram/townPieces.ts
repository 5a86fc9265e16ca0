import { LIBRARY_COLORS } from '@/services/partLibrary';

import { listIndexes } from '../../catalog/authoring/footprint';
import { createPiece, GLASS } from './compilePieces';

const GREEN = '#237841';
const PIECES_PER_STEP = 4;
const HOUSES = [
  { x: 1, z: 1, courseCount: 20 },
  { x: 12, z: 2, courseCount: 16 },
  { x: 23, z: 1, courseCount: 14 },
  { x: 1, z: 12, courseCount: 14 },
  { x: 2, z: 23, courseCount: 9 },
  { x: 18, z: 18, courseCount: 5 },
];

/** A ring of 1 × 2 bricks, 8 studs square. Odd courses are transposed, which staggers the seams. */
function createCourse(courseIndex, colorHex) {
  const long = listIndexes(4).flatMap((index) => [
    [2 * index, 0, 0],
    [2 * index, 7, 0],
  ]);
  const short = listIndexes(3).flatMap((index) => [
    [0, 2 * index + 1, 1],
    [7, 2 * index + 1, 1],
  ]);
  return [...long, ...short].map(([x, z, quarterTurnCount]) => {
    const options = { colorHex: z === 3 && courseIndex % 4 > 1 ? GLASS : colorHex };
    return courseIndex % 2 === 0
      ? createPiece('3004', [x, 1 + 3 * courseIndex, z], { ...options, quarterTurnCount })
      : createPiece('3004', [z, 1 + 3 * courseIndex, x], {
          ...options,
          quarterTurnCount: 1 - quarterTurnCount,
        });
  });
}

function createRoof(y, colorHex) {
  const slopes = listIndexes(3).flatMap((row) =>
    [0, 4].flatMap((x) => [
      createPiece('3037', [x, y + 3 * row, row], { colorHex, quarterTurnCount: 2 }),
      createPiece('3037', [x, y + 3 * row, 6 - row], { colorHex }),
    ]),
  );
  return [
    ...slopes,
    ...listIndexes(4).map((index) => createPiece('3043', [2 * index, y + 9, 3], { colorHex })),
  ];
}

function createHouse({ x, z, courseCount }, houseIndex) {
  const walls = listIndexes(courseCount).flatMap((index) =>
    createCourse(index, LIBRARY_COLORS[2 * houseIndex + 1].hex),
  );
  const roof = createRoof(1 + 3 * courseCount, LIBRARY_COLORS[2 * houseIndex].hex);
  return [...walls, ...roof].map((piece) => ({ ...piece, x: piece.x + x, z: piece.z + z }));
}

/** Six hollow houses on a 32 × 32 base: about 1,200 pieces in 14 colors and 300 steps. */
export function createTownPieces() {
  const base = listIndexes(16).map((index) =>
    createPiece('41539', [8 * (index % 4), 0, 8 * Math.floor(index / 4)], { colorHex: GREEN }),
  );
  return [...base, ...HOUSES.flatMap(createHouse)].map((piece, index) => ({
    ...piece,
    stepIndex: Math.floor(index / PIECES_PER_STEP) + 1,
  }));
}
