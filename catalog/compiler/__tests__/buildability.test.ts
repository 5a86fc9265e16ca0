import {
  createArch,
  createAxle,
  createAxleBrick,
  createBrick,
  createCone,
  createCornerBrick,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPin,
  createPlate,
  createRoundPlate,
  createSideStudBrick,
  createTallArch,
  createTile,
  createWheelHolder,
  createWheels,
  repeatGroup,
  rotateGroup,
  translateGroup,
} from '../../authoring';
import { compileModel } from '../compileModel';
import { formatViolation } from '../violation';
import { createTestModel } from './createTestModel';

function listViolations(rule, ...groups) {
  return compileModel(createTestModel(...groups))
    .violations.filter((violation) => violation.rule === rule)
    .map(formatViolation);
}

function listBrokenRules(...groups) {
  const rules = compileModel(createTestModel(...groups)).violations.map(({ rule }) => rule);
  return [...new Set(rules)].filter((rule) => rule !== 'instructions');
}

const base = createPlate('8x8', 'green', [0, 0, 0]);
const holder = createWheelHolder('2x2', 'black', [0, 0, 0], 'x');
const rightWheel = createWheels('small', 'white', holder, 'right');
const backHoledBrick = createHoledBrick('2x1', 'red', [0, 1, 2], 'z');
const frontHoledBrick = createHoledBrick('2x1', 'red', [0, 1, 3], 'z');

describe('colors', () => {
  it('rejects a part in a color that it was never made in', () => {
    expect(listBrokenRules(createPlate('8x8', 'blue', [0, 0, 0]))).toEqual(['color']);
  });
});

describe('overlaps', () => {
  it('names the step and both placements', () => {
    expect(
      listViolations(
        'overlap',
        createBrick('2x2', 'red', [0, 0, 0]),
        createBrick('2x2', 'blue', [1, 0, 1]),
      ),
    ).toEqual([
      '[overlap] Step 2: blue Brick 2 × 2 at [1, 0, 1] overlaps red Brick 2 × 2 at [0, 0, 0] (step 1).',
    ]);
  });

  it.each([0, 1, 2, 3])(
    'accepts a brick in the notch of a corner brick at %i turns',
    (turnCount) => {
      const pair = [
        createCornerBrick('red', [3, 1, 3], 'backLeft'),
        createBrick('1x1', 'blue', [4, 1, 4]),
      ];
      expect(listViolations('overlap', base, rotateGroup(pair, turnCount, [4, 4]))).toEqual([]);
    },
  );

  it('accepts a plate under a tall arch', () => {
    const threshold = createPlate('2x1', 'red', [1, 1, 0]);
    expect(listBrokenRules(base, threshold, createTallArch('4x1', 'tan', [0, 1, 0]))).toEqual([]);
  });

  it('rejects a plate that cuts into the curve of a low arch', () => {
    const threshold = createPlate('2x1', 'red', [1, 1, 0]);
    expect(listBrokenRules(base, threshold, createArch('4x1', 'tan', [0, 1, 0]))).toEqual([
      'overlap',
    ]);
  });

  it('rejects a brick half a stud off the studs below it', () => {
    expect(listBrokenRules(base, createBrick('2x2', 'red', [0.5, 1, 0.5]))).toContain('overlap');
  });

  it('rejects a brick against a side stud', () => {
    const studBrick = createSideStudBrick('1x1', 'red', [0, 1, 0], 'right');
    expect(listBrokenRules(base, studBrick, createBrick('1x1', 'red', [1, 1, 0]))).toEqual([
      'overlap',
    ]);
  });

  it('rejects a pin that is not aligned with the hole', () => {
    const offsetPin = translateGroup(createPin('black', backHoledBrick, 'front'), [0.5, 0, 0]);
    expect(listBrokenRules(base, backHoledBrick, offsetPin)).toContain('overlap');
  });

  it('rejects a pin in a cross-shaped hole', () => {
    const crossBrick = createAxleBrick('2x1', 'red', [0, 0, 0], 'z');
    expect(listBrokenRules(crossBrick, createPin('black', crossBrick, 'front'))).toContain(
      'overlap',
    );
  });
});

describe('wheels', () => {
  function createFender(clearancePlates) {
    return [
      repeatGroup(createPlate('2x2', 'red', [0, 1, 0]), clearancePlates, [0, 1, 0]),
      createPlate('3x2', 'red', [0, clearancePlates + 1, 0]),
    ];
  }

  it('accepts a small tire with two plates of clearance', () => {
    expect(listBrokenRules(holder, rightWheel, ...createFender(2))).toEqual([]);
  });

  it('rejects a small tire with one plate of clearance', () => {
    expect(listBrokenRules(holder, rightWheel, ...createFender(1))).toEqual(['overlap']);
  });

  it('rejects a piece that hangs below the wheels', () => {
    expect(listBrokenRules(holder, createBrick('2x2', 'red', [0, -3, 0]), rightWheel)).toEqual([
      'wheels',
    ]);
  });

  it('rejects a tire that does not reach the ground', () => {
    const leftWheel = createWheels('wide', 'white', holder, 'left');
    expect(listBrokenRules(holder, leftWheel, rightWheel)).toEqual(['wheels']);
  });

  it('rejects a wheel on a side of the holder that has no pin', () => {
    expect(listBrokenRules(holder, createWheels('small', 'white', holder, 'front'))).toEqual([
      'connection',
    ]);
  });
});

describe('connections', () => {
  it('rejects a piece that only a later step would hold', () => {
    const floating = createBrick('2x2', 'red', [0, 4, 0]);
    expect(
      listViolations('connection', base, floating, createBrick('2x2', 'red', [0, 1, 0])),
    ).toEqual([
      expect.stringContaining('Step 2: red Brick 2 × 2 at [0, 4, 0] is neither on the ground'),
    ]);
  });

  it('rejects a finished model of two bodies', () => {
    expect(listBrokenRules(base, createBrick('2x2', 'red', [8, 0, 0]))).toEqual(['connection']);
  });

  it('accepts separate pieces on the ground that a later piece joins', () => {
    const legs = repeatGroup(createBrick('1x1', 'red', [0, 0, 0]), 2, [3, 0, 0]);
    expect(listBrokenRules(legs, createPlate('4x1', 'red', [0, 3, 0]))).toEqual([]);
  });

  it('rejects a brick on a tile', () => {
    expect(
      listBrokenRules(createTile('2x2', 'red', [0, 0, 0]), createBrick('2x2', 'red', [0, 1, 0])),
    ).toEqual(['connection']);
  });

  it('rejects an inverted slope that has studs only under its overhang', () => {
    expect(listBrokenRules(base, createInvertedSlope('1x2', 'red', [0, 1, -1], 'front'))).toEqual([
      'connection',
    ]);
  });

  it('accepts a brick centered on a jumper', () => {
    expect(
      listBrokenRules(
        createJumper('1x2', 'red', [0, 0, 0]),
        createBrick('1x1', 'red', [0, 1, 0.5]),
      ),
    ).toEqual([]);
  });

  it("accepts a round plate whose tube takes a cone's stud", () => {
    expect(
      listBrokenRules(
        createCone('2x2', 'red', [0, 0, 0]),
        createRoundPlate('2x2', 'red', [0, 6, 0]),
      ),
    ).toEqual([]);
  });

  it('accepts a brick that only a pin holds', () => {
    const joiningPin = createPin('black', backHoledBrick, 'front');
    expect(listBrokenRules(backHoledBrick, joiningPin, frontHoledBrick)).toEqual([]);
  });

  it('accepts two bricks that only an axle joins', () => {
    const joiningAxle = createAxle(4, 'black', backHoledBrick, 'front');
    expect(listBrokenRules([backHoledBrick, frontHoledBrick], joiningAxle)).toEqual([]);
  });
});

describe('insertion', () => {
  const overhang = [createBrick('1x1', 'red', [6, 1, 7]), createPlate('4x1', 'red', [6, 4, 7])];

  it('rejects a brick between a piece below and a piece above', () => {
    expect(listBrokenRules(base, overhang, createBrick('1x1', 'blue', [7, 1, 7]))).toEqual([
      'insertion',
    ]);
  });

  it('accepts a brick that hangs under an overhang', () => {
    expect(listBrokenRules(base, overhang, createBrick('1x1', 'blue', [9, 1, 7]))).toEqual([]);
  });

  it('rejects a tile that has no room to clear its stud', () => {
    const shelf = [createPlate('1x1', 'red', [6, 1, 7]), createPlate('2x1', 'red', [6, 2, 7])];
    expect(listBrokenRules(base, shelf, createTile('1x1', 'blue', [7, 1, 7]))).toEqual([
      'insertion',
    ]);
  });

  it('rejects a pin between two bricks that are already in place', () => {
    const joiningPin = createPin('black', backHoledBrick, 'front');
    expect(listBrokenRules(base, [backHoledBrick, frontHoledBrick], joiningPin)).toContain(
      'insertion',
    );
  });

  it('rejects a brick that must go onto studs and a pin at once', () => {
    const joiningPin = createPin('black', backHoledBrick, 'front');
    expect(listBrokenRules(base, backHoledBrick, joiningPin, frontHoledBrick)).toEqual([
      'insertion',
    ]);
  });

  it('rejects an axle that is walled in at both ends', () => {
    const walls = repeatGroup(createBrick('2x1', 'blue', [0, 1, 1]), 2, [0, 0, 5]);
    const walledAxle = createAxle(4, 'black', backHoledBrick, 'front');
    expect(listBrokenRules(base, [walls, backHoledBrick], walledAxle)).toEqual(['insertion']);
  });
});

describe('visibility', () => {
  it('rejects a piece that its own step covers', () => {
    const covered = [createPlate('1x1', 'red', [3, 1, 3]), createPlate('6x6', 'red', [1, 2, 1])];
    expect(listBrokenRules(base, covered)).toEqual(['visibility']);
  });

  it('turns the view for a piece behind a wall', () => {
    const wall = repeatGroup(createBrick('8x1', 'red', [0, 1, 1]), 3, [0, 3, 0]);
    const { geometry } = compileModel(
      createTestModel(base, wall, createPlate('1x1', 'red', [3, 1, 0])),
    );
    expect(geometry.stepViewIndexes).toEqual([0, 0, 1]);
  });
});

describe('step size', () => {
  function createStack(pieceCount) {
    return repeatGroup(createBrick('2x2', 'red', [0, 0, 0]), pieceCount, [0, 3, 0]);
  }

  it('accepts 10 pieces', () => {
    expect(listBrokenRules(createStack(10))).toEqual([]);
  });

  it('rejects 11 pieces', () => {
    expect(listBrokenRules(createStack(11))).toEqual(['step-size']);
  });

  it('rejects 5 kinds', () => {
    const colors = ['red', 'blue', 'green', 'white', 'black'];
    const stack = colors.map((color, index) => createBrick('2x2', color, [0, index * 3, 0]));
    expect(listBrokenRules(stack)).toEqual(['step-size']);
  });
});

describe('diagram cost', () => {
  it('rejects a model whose diagram exceeds the SVG element limit', () => {
    // Glass faces that overlap can't share an element.
    const colors = ['transClear', 'transRed', 'transYellow', 'transBlue'];
    const diagonals = colors.map((color, index) =>
      repeatGroup(createBrick('1x1', color, [2 * index, 0, 0]), 24, [1, 2, 1]),
    );
    expect(listViolations('diagram-cost', diagonals)).toContainEqual(
      expect.stringMatching(/Step 1: the frontRight view has \d+ elements/),
    );
  });

  it('rejects a model whose diagram exceeds the path data limit', () => {
    // Bare studs add path data, but share their elements.
    const floor = repeatGroup(repeatGroup(base, 8, [8, 0, 0]), 6, [0, 0, 8]);
    expect(listViolations('diagram-cost', floor)).toContainEqual(
      expect.stringMatching(/Step 1: the frontRight view has \d+ bytes of path data/),
    );
  });
});

it('reports every broken rule at once', () => {
  expect(
    listBrokenRules(createPlate('8x8', 'blue', [0, 0, 0]), createBrick('1x1', 'red', [0, 0, 0])),
  ).toEqual(['color', 'overlap', 'connection']);
});
