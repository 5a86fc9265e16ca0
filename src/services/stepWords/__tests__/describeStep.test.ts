import { createAssembly } from '@test/stepWords/shapes';

import { describeStep } from '../describeStep';

const BASE = { code: '3036', colorHex: '#237841' };
const BRICK_1_BY_2 = '3004';

function describeLastPiece(pieces) {
  const assembly = createAssembly(pieces);
  return describeStep(assembly, assembly.placements.at(-1).stepIndex).at(-1);
}

it('gives one description for each piece of the step', () => {
  const assembly = createAssembly([
    BASE,
    { code: BRICK_1_BY_2, y: 1 },
    { code: '3005', y: 4, stepIndex: 2 },
  ]);

  expect(describeStep(assembly, 2)).toEqual([
    expect.stringMatching(/^Red Brick 1 × 2/),
    expect.stringMatching(/^Red Brick 1 × 1/),
  ]);
});

it("introduces the model's directions with the first piece", () => {
  expect(describeLastPiece([BASE])).toContain("The side nearest you is now the model's front.");
});

it('gives the color, part, orientation, anchor and offsets', () => {
  expect(describeLastPiece([BASE, { code: '3039', x: 7, y: 1, z: 1, quarterTurnCount: 1 }])).toBe(
    'Red Slope 45° 2 × 2, sloping down toward the right. ' +
      'Press it on top of the Green Plate 6 × 8 you just added. ' +
      "Leave 1 stud between it and that piece's back edge. " +
      "Let it stick out 1 stud past that piece's right edge.",
  );
});

it('joins two flush edges into one sentence', () => {
  expect(describeLastPiece([BASE, { code: BRICK_1_BY_2, y: 1, z: 5 }])).toContain(
    'Line up their front and left edges.',
  );
});

it('counts half studs on a jumper', () => {
  expect(describeLastPiece([{ code: '15573' }, { code: BRICK_1_BY_2, x: 0.5, y: 1 }])).toContain(
    "Let it stick out half a stud past that piece's right edge.",
  );
});

it('anchors on a piece with studs, not on a tile that it also covers', () => {
  const pieces = [{ code: '3024' }, { code: '3070', x: 1 }, { code: BRICK_1_BY_2, y: 1 }];

  expect(describeLastPiece(pieces)).toContain('on top of the Red Plate 1 × 1.');
});

describe('among identical pieces', () => {
  const row = [0, 2, 4, 6, 8, 10].map((x) => ({ code: BRICK_1_BY_2, x }));

  it('names the outermost one by its direction', () => {
    expect(describeLastPiece([...row, { code: '3069', y: 3 }])).toContain(
      'on top of the leftmost Red Brick 1 × 2.',
    );
  });

  it('counts along a short row', () => {
    expect(describeLastPiece([...row.slice(0, 4), { code: '3069', x: 2, y: 3 }])).toContain(
      'on top of the second Red Brick 1 × 2 from the left.',
    );
  });

  it('names the one under the last piece', () => {
    const tiles = [2, 3].map((x) => ({ code: '3070', x, y: 3 }));

    expect(describeLastPiece([...row, ...tiles])).toContain(
      'on top of the Red Brick 1 × 2 right under the piece you just added.',
    );
  });

  it('does not rely on color, which cannot be felt', () => {
    const pieces = [{ ...row[0], colorHex: '#0055BF' }, row[1], { code: '3069', y: 3 }];

    expect(describeLastPiece(pieces)).toContain('on top of the leftmost Blue Brick 1 × 2.');
  });

  it("locates an inner one from the model's sides", () => {
    expect(describeLastPiece([...row, { code: '3069', x: 2, y: 3 }])).toContain(
      "the Red Brick 1 × 2 that starts 2 studs in from the model's leftmost edge",
    );
  });

  it('continues a row from the last piece, without measuring again', () => {
    const tiles = [2, 4].map((x) => ({ code: '3069', x, y: 3 }));

    expect(describeLastPiece([...row, ...tiles])).toContain(
      'level with the bottom of the Red Tile 1 × 2 you just added.',
    );
  });
});

it('rejects a piece that nothing supports', () => {
  expect(() => describeLastPiece([BASE, { code: BRICK_1_BY_2, y: 5 }])).toThrow(
    'Placement 1 (Red Brick 1 × 2, step 2) has no support.',
  );
});
