import * as fc from 'fast-check';

import { bundledCatalog, loadGeometry } from '@/repositories/bundledCatalog';
import { getLibraryPart, LIBRARY_PARTS } from '@/services/partLibrary';
import { parseDescriptions } from '@test/stepWords/parseDescriptions';
import {
  createAssembly,
  isSideMounted,
  normalizeAssembly,
  QUARTER_TURN_COUNTS,
  turnPart,
} from '@test/stepWords/shapes';

import { describeStep } from '../describeStep';

const PLATE_8_BY_8 = '41539';
const JUMPER_2_BY_2 = '87580';
const BRICK_1_BY_2 = '3004';

function expectRoundTrip(assembly) {
  const stepCount = assembly.placements.at(-1).stepIndex;
  const descriptions = Array.from({ length: stepCount }, (_, index) =>
    describeStep(assembly, index + 1),
  );

  expect(normalizeAssembly(parseDescriptions(descriptions))).toEqual(normalizeAssembly(assembly));
}

function turnPiece({ x = 0, z = 0, quarterTurnCount = 0, ...fields }) {
  const { sizeX } = turnPart(getLibraryPart(fields.code), quarterTurnCount);
  return { ...fields, x: z, z: -x - sizeX, quarterTurnCount: (quarterTurnCount + 1) % 4 };
}

function expectRoundTripInEveryTurn(pieces) {
  QUARTER_TURN_COUNTS.reduce((turnedPieces) => {
    expectRoundTrip(createAssembly(turnedPieces));
    return turnedPieces.map(turnPiece);
  }, pieces);
}

/** A side-mounted part after one quarter turn, centered on a point. */
function createCenteredPiece(code, x, y, z) {
  const { sizeX, sizeZ, heightPlates } = turnPart(getLibraryPart(code), 1);
  return { code, x: x - sizeX / 2, y: y - heightPlates / 2, z: z - sizeZ / 2, quarterTurnCount: 1 };
}

function filterParts(...kinds) {
  return LIBRARY_PARTS.filter((part) => kinds.includes(part.kind));
}

it.each(bundledCatalog.blueprints)('rebuilds $title from its descriptions alone', ({ id }) => {
  expectRoundTrip(loadGeometry(id));
});

describe.each(LIBRARY_PARTS.filter((part) => !isSideMounted(part)))('$name', (part) => {
  const { code, heightPlates, topStudCells } = part;
  const [[socketX, socketZ]] = part.bottomCells;

  it('is rebuilt in every turn: on the table, on top, on a jumper and underneath', () => {
    expectRoundTripInEveryTurn([
      { code: PLATE_8_BY_8 },
      { code, x: 8 },
      { code, x: -20, z: 11 },
      { code, x: 1, y: 1, z: 2 },
      { code: JUMPER_2_BY_2, x: 30 },
      { code, x: 30.5 - socketX, y: 1, z: 0.5 - socketZ },
      ...topStudCells.slice(0, 1).map(([x, z]) => ({ code, x: 7 - x, y: -heightPlates, z: 1 - z })),
    ]);
  });
});

describe.each(filterParts('wheel_holder'))('wheels on $name', ({ code, sizeX, sizeZ }) => {
  it.each([
    ['4624', '3641'],
    ['6014', '6015'],
  ])('rebuilds wheel %s and tire %s on both pins', (wheelCode, tireCode) => {
    const distance = 0.1 + getLibraryPart(wheelCode).sizeZ / 2;
    const mountLeft = (partCode) => createCenteredPiece(partCode, -distance, 3 / 8, sizeZ / 2);
    const mountRight = (partCode) =>
      createCenteredPiece(partCode, sizeX + distance, 3 / 8, sizeZ / 2);

    expectRoundTripInEveryTurn([
      { code },
      { code, z: 4 },
      mountLeft(wheelCode),
      mountRight(wheelCode),
      mountRight(tireCode),
      mountLeft(tireCode),
    ]);
  });
});

describe.each(filterParts('hole_brick'))('shafts in $name', ({ code, holeOffsetsLdu }) => {
  it.each(filterParts('pin', 'axle'))('rebuilds $name in every hole at every depth', (shaft) => {
    for (const offsetLdu of holeOffsetsLdu) {
      for (let backZ = 0; backZ >= 1 - shaft.sizeX; backZ -= 0.5) {
        expectRoundTripInEveryTurn([
          { code },
          createCenteredPiece(shaft.code, offsetLdu / 20, 1.75, backZ + shaft.sizeX / 2),
        ]);
      }
    }
  });

  it('rebuilds a second brick that hangs on a pin', () => {
    const pin = createCenteredPiece('3673', holeOffsetsLdu[0] / 20, 2.75, 1);

    expectRoundTripInEveryTurn([
      { code: PLATE_8_BY_8, z: -7 },
      { code, y: 1 },
      pin,
      { code, y: 1, z: 1 },
    ]);
  });
});

it('tells apart identical pieces in random stacks', () => {
  const columns = fc.array(fc.record({ x: fc.nat(3), z: fc.nat(3) }), {
    minLength: 60,
    maxLength: 60,
  });

  fc.assert(
    fc.property(columns, fc.integer({ min: 1, max: 10 }), (positions, piecesPerStep) => {
      const pieces = positions.map(({ x, z }, index) => ({
        code: BRICK_1_BY_2,
        stepIndex: Math.floor(index / piecesPerStep) + 1,
        x: x * 2,
        y: positions.slice(0, index).filter((other) => other.x === x && other.z === z).length * 3,
        z: z * 5,
      }));

      expectRoundTrip(createAssembly(pieces));
    }),
    { numRuns: 30 },
  );
});
