import {
  addMirrorX,
  addMirrorZ,
  createAxle,
  createBrick,
  createCornerSlope,
  createGrille,
  createHoledBrick,
  createPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  mirrorZ,
  type Piece,
  type Position,
  repeatAround,
  repeatGroup,
  translateGroup,
} from '../../../authoring';

const RAIL_Y = 4;
const BELT_Y = 5;
const CRATE_Z_POSITIONS = [-6, -1];

function createCrate(position: Position): Piece[] {
  return translateGroup(
    [createBrick('2x2', 'nougat', [0, 0, 0]), createTile('2x2', 'tan', [0, 3, 0])],
    position,
  );
}

const pedestalBack = [
  addMirrorX(createCornerSlope('darkGray', [-7, 2, -3], 'backLeft'), -4),
  createSlope('2x2', 'darkGray', [-5, 2, -3], 'back'),
];

export const floor = createStage(
  'Factory floor',
  createStep(
    'Push four floor plates together, and join them with the gray plate, mostly on the left half.',
    repeatAround(createPlate('8x8', 'sandGreen', [-8, 0, -8])),
    createPlate('8x6', 'darkGray', [-7, 1, -3]),
  ),
  createStep(
    "Start the robot's stand with a row of slopes at the back left of that plate.",
    pedestalBack,
  ),
  createStep(
    'Bring the slopes around the sides and the front.',
    addMirrorX(createSlope('2x2', 'darkGray', [-7, 2, -1], 'left'), -4),
    mirrorZ(pedestalBack),
  ),
  createStep(
    'Leave a wooden tray with two finished crates behind the stand.',
    createPlate('4x2', 'brown', [-8, 1, -6]),
    [-8, -6].map((x) => createCrate([x, 2, -6])),
  ),
  createStep(
    'Mark the danger zone with a striped line in front of the stand.',
    repeatGroup(createTile('2x1', 'yellow', [-8, 1, 3]), 3, [3, 0, 0]),
    repeatGroup(createTile('1x1', 'black', [-6, 1, 3]), 3, [3, 0, 0]),
  ),
);

const rollerRail = createHoledBrick('1x6', 'blue', [6, RAIL_Y, 2], 'x');

export const conveyor = createStage(
  'Conveyor',
  createStep(
    'Set three supports across the right half of the floor, and bridge them to carry the conveyor belt.',
    [-8, -3, 2].map((z) => createBrick('6x2', 'lightGray', [1, 1, z])),
    repeatGroup(createPlate('4x6', 'darkGray', [2, RAIL_Y, -8]), 2, [0, 0, 6]),
  ),
  createStep(
    'Run a blue rail along each side of the conveyor, reaching past its front.',
    addMirrorX([addMirrorZ(rollerRail), createHoledBrick('1x4', 'blue', [6, RAIL_Y, -2], 'x')], 4),
  ),
  createStep(
    'Slide three axles through the front ends of the rails as rollers.',
    [2, 3, 4].map((holeIndex) => createAxle(6, 'black', rollerRail, 'left', { holeIndex })),
  ),
  createStep(
    'Lay the black belt, leaving two square gaps for crates.',
    createTile('4x2', 'black', [2, BELT_Y, -8]),
    repeatGroup(
      [
        addMirrorX(createTile('1x2', 'black', [2, BELT_Y, -6]), 4),
        createTile('4x2', 'black', [2, BELT_Y, -4]),
        createTile('4x1', 'black', [2, BELT_Y, -2]),
      ],
      2,
      [0, 0, 5],
    ),
  ),
  createStep(
    'Fill each gap with a brown tray.',
    CRATE_Z_POSITIONS.map((z) => createPlate('2x2', 'brown', [3, BELT_Y, z])),
  ),
  createStep(
    'Send a crate down the line on each tray.',
    CRATE_Z_POSITIONS.map((z) => createCrate([3, BELT_Y + 1, z])),
  ),
  createStep(
    'Cap both rails with smooth tiles that cross the seams.',
    addMirrorX(repeatGroup(createTile('1x4', 'lightGray', [6, RAIL_Y + 3, -8]), 4, [0, 0, 4]), 4),
  ),
);

export const controlDesk = createStage(
  'Control desk',
  createStep(
    'Build the control desk in the front left corner, with a sloping screen.',
    createBrick('4x2', 'white', [-7, 1, 5]),
    createSlope('2x2', 'transBlue', [-7, 4, 5], 'front'),
    createGrille('2x1', 'darkGray', [-5, 4, 5]),
  ),
  createStep(
    'Add the stop and start buttons, and the line is ready to run.',
    createRoundTile('1x1', 'red', [-5, 4, 6]),
    createRoundTile('1x1', 'lime', [-4, 4, 6]),
  ),
);
