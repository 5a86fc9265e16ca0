import {
  createBrick,
  createCornerBrick,
  createCornerSlope,
  createSlope,
  mirrorX,
  mirrorZ,
  rotateGroup,
  splitBackRow,
} from '..';

it('turns the front to the right', () => {
  expect(rotateGroup(createSlope('1x2', 'red', [0, 0, 1], 'front'), 1)).toEqual([
    createSlope('2x1', 'red', [1, 0, -1], 'right'),
  ]);
});

it('mirrors the side that a slope faces', () => {
  expect(mirrorX(createSlope('2x1', 'red', [1, 0, 0], 'right'))).toEqual([
    createSlope('2x1', 'red', [-3, 0, 0], 'left'),
  ]);
});

it('mirrors the elbow of a corner brick', () => {
  expect(mirrorX(createCornerBrick('red', [0, 0, 0], 'backLeft'), 3)).toEqual([
    createCornerBrick('red', [4, 0, 0], 'backRight'),
  ]);
});

it('mirrors the low corner of a corner slope', () => {
  expect(mirrorZ(createCornerSlope('red', [1, 0, 0], 'backLeft'), 3)).toEqual([
    createCornerSlope('red', [1, 0, 4], 'frontLeft'),
  ]);
});

it('separates the pieces at the minimum z from the rest', () => {
  const backLeft = createBrick('1x1', 'red', [0, 0, -2]);
  const backRight = createBrick('1x4', 'red', [1, 0, -2]);
  const front = createBrick('1x1', 'red', [0, 0, -1]);
  expect(splitBackRow([backLeft, front, backRight])).toEqual({
    backRow: [backLeft, backRight],
    rest: [front],
  });
});
