import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  fillSlopeRow,
  type Group,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const LINTEL_Y = 10;
const ROOF_Y = 13;
const RIDGE_Y = 19;
const RIDGE_Z = -2;

function createBackWindowCourse(y: number): Group {
  return [
    addMirrorX(createBrick('3x1', 'white', [1, y, -4])),
    createBrick('2x1', 'blue', [-1, y, -4]),
    createBrick('1x2', 'blue', [-4, y, -3]),
    createBrick('1x1', 'white', [-4, y, -1]),
  ];
}

function createFrontWindowCourse(y: number): Group {
  return [
    createBrick('1x2', 'blue', [3, y, -3]),
    createBrick('2x1', 'blue', [-3, y, -1]),
    createBrick('2x1', 'white', [-1, y, -1]),
    createBrick('2x1', 'red', [1, y, -1]),
    createBrick('1x1', 'white', [3, y, -1]),
  ];
}

const walls = createStage(
  'Walls',
  createStep(
    'Push the two lawn plates together, big one on the left, and join them with the white back wall.',
    createPlate('8x8', 'green', [-8, 0, -4]),
    createPlate('6x8', 'green', [0, 0, -4]),
    createBrick('8x1', 'white', [-4, 1, -4]),
  ),
  createStep(
    'Add the side walls and the front wall, with a red brick to start the door.',
    addMirrorX(createBrick('1x3', 'white', [-4, 1, -3])),
    createBrick('4x1', 'white', [-3, 1, -1]),
    createBrick('2x1', 'red', [1, 1, -1]),
  ),
  createStep(
    'Raise the back wall and the left wall, with a blue window in each.',
    createBackWindowCourse(4),
  ),
  createStep(
    'Start a window on the right and one in front, and raise the door.',
    createFrontWindowCourse(4),
  ),
  createStep(
    'Repeat the left and back walls, so that both windows are two bricks tall.',
    createBackWindowCourse(7),
  ),
  createStep('Finish the other two windows and the door.', createFrontWindowCourse(7)),
  createStep(
    'Lock everything together with a ring of white bricks.',
    addMirrorZ(createBrick('8x1', 'white', [-4, LINTEL_Y, -4]), RIDGE_Z),
    addMirrorX(createBrick('1x2', 'white', [-4, LINTEL_Y, -3])),
  ),
);

const roof = createStage(
  'Roof',
  createStep(
    'The roof is made of straw, called thatch. Hang it one stud over the front and back, with white at each end.',
    addMirrorZ(fillSlopeRow('8x2', 'yellow', [-4, ROOF_Y, -5], 'back'), RIDGE_Z),
    addMirrorX(createBrick('1x2', 'white', [-4, ROOF_Y, -3])),
  ),
  createStep(
    'Close the roof with a second row of thatch on each side.',
    addMirrorZ(fillSlopeRow('8x2', 'yellow', [-4, ROOF_Y + 3, -4], 'back'), RIDGE_Z),
  ),
  createStep(
    'Hold the top together with a long plate, and stack the chimney at its left end.',
    createPlate('6x2', 'yellow', [-2, RIDGE_Y, -3]),
    createBrick('2x2', 'red', [-4, RIDGE_Y, -3]),
    createPlate('2x2', 'lightGray', [-4, RIDGE_Y + 3, -3]),
    createBrick('1x1', 'black', [-4, RIDGE_Y + 4, -3]),
  ),
);

const garden = createStage(
  'Garden',
  createStep(
    'Lay a path from the door, and plant a tree trunk on the far left.',
    createPlate('2x4', 'lightGray', [1, 1, 0]),
    repeatGroup(createBrick('2x2', 'brown', [-8, 1, 0]), 2, [0, 3, 0]),
  ),
  createStep(
    'Center a green plate on the trunk, and start the leafy treetop at the back.',
    createPlate('4x4', 'green', [-9, 7, -1]),
    createSlope('4x2', 'green', [-9, 8, -1], 'back'),
  ),
  createStep(
    'Add the front of the treetop, and join the halves with two small slopes.',
    createSlope('4x2', 'green', [-9, 8, 1], 'front'),
    addMirrorX(createSlope('2x2', 'green', [-9, 11, 0], 'left'), -7),
  ),
  createStep(
    'Grow three flowers in the front garden, and the cottage is ready to move into.',
    repeatGroup(
      [createBrick('1x1', 'green', [-3, 1, 2]), createPlate('1x1', 'red', [-3, 4, 2])],
      2,
      [7, 0, 0],
    ),
    createBrick('1x1', 'green', [-1, 1, 2]),
    createPlate('1x1', 'yellow', [-1, 4, 2]),
  ),
);

export const model: ModelSource = {
  title: 'Thatched Cottage',
  description:
    'A little white cottage with a straw roof, a red chimney and flowers by the path. ' +
    'It uses only plain bricks, plates and slopes, so it can come out of a mixed tub.',
  stages: [walls, roof, garden],
};
