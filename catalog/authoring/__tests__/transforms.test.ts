import {
  createCornerBrick,
  createCornerSlope,
  createSlope,
  mirrorX,
  mirrorZ,
  rotateGroup,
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
