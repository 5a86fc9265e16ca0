import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCornerBrick,
  createGrille,
  createHoledBrick,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWheelHolder,
  createWheels,
  fillSlopeRow,
  mirrorX,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const CENTER_Z = 1;
const SKIRT_Y = 1;
const FLOOR_Y = 4;
const WALL_Y = 5;
const BELT_Y = 8;
const WINDOW_Y = 9;
const LOFT_Y = 12;
const ROOF_Y = 15;
const RACK_Y = 16;
const BOARD_Y = 19;

const holders = [-4, 5].map((z) => createWheelHolder('4x1', 'black', [-2, 0, z], 'x'));

const leftWindows = [
  repeatGroup(createBrick('1x2', 'white', [-3, WINDOW_Y, -7]), 2, [0, 0, 4]),
  createBrick('1x1', 'white', [-3, WINDOW_Y, 1]),
  [-5, -1, 2].map((z) =>
    repeatGroup(createBrick('1x1', 'transBlue', [-3, WINDOW_Y, z]), 2, [0, 0, 1]),
  ),
];
const leftRoofEdge = fillSlopeRow('1x10', 'white', [-3, RACK_Y, -7], 'left');

const chassis = createStage(
  'Frame and wheels',
  createStep(
    'Lay a wheel holder one stud from each end of the floor, and a bumper two studs beyond it.',
    addMirrorZ(createPlate('6x2', 'lightGray', [-3, 0, 8]), CENTER_Z),
    holders,
    createPlate('6x6', 'azure', [-3, 0, -2]),
  ),
  createStep(
    'Join the whole row with two beams down the middle.',
    addMirrorZ(createBrick('2x6', 'azure', [-1, SKIRT_Y, 3]), CENTER_Z),
  ),
  createStep(
    'Click two white wheels onto the left side, each with its tire.',
    createWheels('wide', 'white', holders, 'left'),
  ),
  createStep(
    'Add the two wheels and tires on the right.',
    createWheels('wide', 'white', holders, 'right'),
  ),
  createStep(
    'Wrap all four corners, and stand a low wall between the wheels on each side.',
    addMirrorX([
      addMirrorZ(createCornerBrick('azure', [-3, SKIRT_Y, 7], 'frontLeft'), CENTER_Z),
      createBrick('1x6', 'azure', [-3, SKIRT_Y, -2]),
    ]),
  ),
  createStep(
    'Cover everything so far with the cabin floor.',
    addMirrorZ(createPlate('6x8', 'azure', [-3, FLOOR_Y, -7]), CENTER_Z),
  ),
);

const cabin = createStage(
  'Cabin',
  createStep(
    'Build the left wall, then the back door between two red lights.',
    repeatGroup(createBrick('1x6', 'azure', [-3, WALL_Y, -6]), 2, [0, 0, 6]),
    createBrick('4x1', 'azure', [-2, WALL_Y, -7]),
    addMirrorX(createRoundBrick('1x1', 'transRed', [-3, WALL_Y, -7])),
  ),
  createStep(
    'Make the bed in the back, with two pillows and an orange blanket.',
    createSlope('2x1', 'white', [-2, WALL_Y, -6], 'front'),
    createSlope('2x1', 'yellow', [0, WALL_Y, -6], 'front'),
    addMirrorX(createTile('2x4', 'orange', [-2, WALL_Y, -5])),
  ),
  createStep(
    'Put a little cabinet against the wall, and the front seat ahead of it.',
    createBrick('1x2', 'tan', [-2, WALL_Y, -1]),
    createSlope('4x2', 'orange', [-2, WALL_Y, 1], 'front'),
  ),
  createStep(
    'Close the right side.',
    repeatGroup(createBrick('1x6', 'azure', [2, WALL_Y, -6]), 2, [0, 0, 6]),
  ),
  createStep(
    'Lay a wide brick across the floor ahead of the cabin, to start the nose.',
    createBrick('6x2', 'azure', [-3, WALL_Y, 6]),
  ),
  createStep(
    'Close the front with the gray radiator, between two glowing headlights.',
    createHoledBrick('4x1', 'lightGray', [-2, WALL_Y, 8], 'z'),
    addMirrorX(createRoundBrick('1x1', 'transYellow', [-3, WALL_Y, 8])),
  ),
  createStep(
    'Run an orange stripe around the top of the cabin, with a black dashboard at the front.',
    createPlate('6x1', 'orange', [-3, BELT_Y, -7]),
    addMirrorX([
      createPlate('1x4', 'orange', [-3, BELT_Y, -6]),
      createPlate('1x6', 'orange', [-3, BELT_Y, -2]),
    ]),
    createPlate('6x2', 'black', [-3, BELT_Y, 4]),
  ),
  createStep(
    'Cover the nose with a smooth hood, with two air vents in the middle.',
    addMirrorX([
      createTile('2x2', 'azure', [-3, BELT_Y, 6]),
      createGrille('1x2', 'lightGray', [-1, BELT_Y, 6]),
    ]),
    createTile('6x1', 'azure', [-3, BELT_Y, 8]),
  ),
);

const roof = createStage(
  'Windows and roof',
  createStep(
    'Line the left side with three windows, each with a white post behind it.',
    leftWindows,
  ),
  createStep(
    'Put the clear window over the back door.',
    addMirrorX(createBrick('2x1', 'transClear', [-2, WINDOW_Y, -7])),
  ),
  createStep('Match the windows and posts on the right.', mirrorX(leftWindows)),
  createStep(
    'Lean the wide windshield across the whole dashboard.',
    repeatGroup(createSlope('2x2', 'transBlue', [-3, WINDOW_Y, 4], 'front'), 3, [2, 0, 0]),
  ),
  createStep(
    'Raise the back and both sides for standing room, with three air holes in each side.',
    createBrick('6x1', 'white', [-3, LOFT_Y, -7]),
    addMirrorX([
      createBrick('1x2', 'white', [-3, LOFT_Y, -6]),
      createHoledBrick('1x4', 'white', [-3, LOFT_Y, -4], 'x'),
      createBrick('1x3', 'white', [-3, LOFT_Y, 0]),
    ]),
  ),
  createStep(
    'Slope the front down to meet the windshield.',
    addMirrorX(createSlope('3x2', 'white', [-3, LOFT_Y, 3], 'front')),
  ),
  createStep(
    'Lock the walls together with the roof.',
    createPlate('6x4', 'white', [-3, ROOF_Y, -7]),
    createPlate('6x1', 'white', [-3, ROOF_Y, -3]),
    createPlate('6x6', 'white', [-3, ROOF_Y, -2]),
  ),
  createStep(
    'Round off the left and rear edges of the roof.',
    leftRoofEdge,
    fillSlopeRow('4x1', 'white', [-2, RACK_Y, -7], 'back'),
  ),
  createStep('Carry the curve along the right edge.', mirrorX(leftRoofEdge)),
  createStep(
    'Finish the edge over the windshield, with a yellow lamp at each end.',
    fillSlopeRow('4x1', 'white', [-2, RACK_Y, 3], 'front'),
    addMirrorX(createSlope('1x1', 'transYellow', [-3, RACK_Y, 3], 'front')),
  ),
);

const surfboard = createStage(
  'Surfboard',
  createStep(
    'Lay two wooden bars across the roof for the surfboard rack, with two mounts on each.',
    repeatGroup(
      [
        createPlate('4x1', 'brown', [-2, RACK_Y, -4]),
        addMirrorX(createJumper('2x1', 'brown', [-2, RACK_Y + 1, -4])),
      ],
      2,
      [0, 0, 5],
    ),
  ),
  createStep(
    'Center a pad on each bar, and lay the long spine of the surfboard across them.',
    repeatGroup(createPlate('3x1', 'brown', [-1.5, BOARD_Y - 1, -4]), 2, [0, 0, 5]),
    createPlate('1x3', 'orange', [-0.5, BOARD_Y, -6]),
    createPlate('1x8', 'orange', [-0.5, BOARD_Y, -3]),
  ),
  createStep(
    'Widen the board with a shorter strip on each side.',
    addMirrorX(createPlate('1x8', 'orange', [-1.5, BOARD_Y, -4])),
  ),
  createStep(
    'Smooth both side strips, rounding their ends.',
    addMirrorX([
      repeatGroup(createRoundTile('1x1', 'orange', [-1.5, BOARD_Y + 1, -4]), 2, [0, 0, 7]),
      createTile('1x6', 'orange', [-1.5, BOARD_Y + 1, -3]),
    ]),
  ),
  createStep(
    'Stand the fin on the tail, run a yellow stripe up to the nose, and head for the beach.',
    createSlope('1x2', 'red', [-0.5, BOARD_Y + 1, -6], 'front'),
    repeatGroup(createTile('1x4', 'yellow', [-0.5, BOARD_Y + 1, -4]), 2, [0, 0, 4]),
    createRoundTile('1x1', 'yellow', [-0.5, BOARD_Y + 1, 4]),
  ),
);

export const model: ModelSource = {
  title: 'Surfside Camper Van',
  description:
    'A long-nosed turquoise camper with an orange stripe and a surfboard on its high roof. ' +
    'Look through the windows to find the bed made up in the back.',
  stages: [chassis, cabin, roof, surfboard],
};
