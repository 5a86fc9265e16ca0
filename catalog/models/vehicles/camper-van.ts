import {
  addMirrorX,
  addMirrorZ,
  brick,
  cornerBrick,
  fillSlopeRow,
  grille,
  holedBrick,
  jumper,
  mirrorX,
  type ModelSource,
  plate,
  repeatGroup,
  roundBrick,
  roundTile,
  slope,
  stage,
  step,
  tile,
  wheels,
  wheelHolder,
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

const holders = [-4, 5].map((z) => wheelHolder('4x1', 'black', [-2, 0, z], 'x'));

const leftWindows = [
  repeatGroup(brick('1x2', 'white', [-3, WINDOW_Y, -7]), 2, [0, 0, 4]),
  brick('1x1', 'white', [-3, WINDOW_Y, 1]),
  [-5, -1, 2].map((z) => repeatGroup(brick('1x1', 'transBlue', [-3, WINDOW_Y, z]), 2, [0, 0, 1])),
];
const leftRoofEdge = fillSlopeRow('1x10', 'white', [-3, RACK_Y, -7], 'left');

const chassis = stage(
  'Frame and wheels',
  step(
    'Lay a wheel holder one stud from each end of the floor, and a bumper two studs beyond it.',
    addMirrorZ(plate('6x2', 'lightGray', [-3, 0, 8]), CENTER_Z),
    holders,
    plate('6x6', 'azure', [-3, 0, -2]),
  ),
  step(
    'Join the whole row with two beams down the middle.',
    addMirrorZ(brick('2x6', 'azure', [-1, SKIRT_Y, 3]), CENTER_Z),
  ),
  step(
    'Click two white wheels onto the left side, each with its tire.',
    wheels('wide', 'white', holders, 'left'),
  ),
  step('Add the two wheels and tires on the right.', wheels('wide', 'white', holders, 'right')),
  step(
    'Wrap all four corners, and stand a low wall between the wheels on each side.',
    addMirrorX([
      addMirrorZ(cornerBrick('azure', [-3, SKIRT_Y, 7], 'frontLeft'), CENTER_Z),
      brick('1x6', 'azure', [-3, SKIRT_Y, -2]),
    ]),
  ),
  step(
    'Cover everything so far with the cabin floor.',
    addMirrorZ(plate('6x8', 'azure', [-3, FLOOR_Y, -7]), CENTER_Z),
  ),
);

const cabin = stage(
  'Cabin',
  step(
    'Build the left wall, then the back door between two red lights.',
    repeatGroup(brick('1x6', 'azure', [-3, WALL_Y, -6]), 2, [0, 0, 6]),
    brick('4x1', 'azure', [-2, WALL_Y, -7]),
    addMirrorX(roundBrick('1x1', 'transRed', [-3, WALL_Y, -7])),
  ),
  step(
    'Make the bed in the back, with two pillows and an orange blanket.',
    slope('2x1', 'white', [-2, WALL_Y, -6], 'front'),
    slope('2x1', 'yellow', [0, WALL_Y, -6], 'front'),
    addMirrorX(tile('2x4', 'orange', [-2, WALL_Y, -5])),
  ),
  step(
    'Put a little cabinet against the wall, and the front seat ahead of it.',
    brick('1x2', 'tan', [-2, WALL_Y, -1]),
    slope('4x2', 'orange', [-2, WALL_Y, 1], 'front'),
  ),
  step('Close the right side.', repeatGroup(brick('1x6', 'azure', [2, WALL_Y, -6]), 2, [0, 0, 6])),
  step(
    'Lay a wide brick across the floor ahead of the cabin, to start the nose.',
    brick('6x2', 'azure', [-3, WALL_Y, 6]),
  ),
  step(
    'Close the front with the gray radiator, between two glowing headlights.',
    holedBrick('4x1', 'lightGray', [-2, WALL_Y, 8], 'z'),
    addMirrorX(roundBrick('1x1', 'transYellow', [-3, WALL_Y, 8])),
  ),
  step(
    'Run an orange stripe around the top of the cabin, with a black dashboard at the front.',
    plate('6x1', 'orange', [-3, BELT_Y, -7]),
    addMirrorX([
      plate('1x4', 'orange', [-3, BELT_Y, -6]),
      plate('1x6', 'orange', [-3, BELT_Y, -2]),
    ]),
    plate('6x2', 'black', [-3, BELT_Y, 4]),
  ),
  step(
    'Cover the nose with a smooth hood, with two air vents in the middle.',
    addMirrorX([
      tile('2x2', 'azure', [-3, BELT_Y, 6]),
      grille('1x2', 'lightGray', [-1, BELT_Y, 6]),
    ]),
    tile('6x1', 'azure', [-3, BELT_Y, 8]),
  ),
);

const roof = stage(
  'Windows and roof',
  step('Line the left side with three windows, each with a white post behind it.', leftWindows),
  step(
    'Put the clear window over the back door.',
    addMirrorX(brick('2x1', 'transClear', [-2, WINDOW_Y, -7])),
  ),
  step('Match the windows and posts on the right.', mirrorX(leftWindows)),
  step(
    'Lean the wide windshield across the whole dashboard.',
    repeatGroup(slope('2x2', 'transBlue', [-3, WINDOW_Y, 4], 'front'), 3, [2, 0, 0]),
  ),
  step(
    'Raise the back and both sides for standing room, with three air holes in each side.',
    brick('6x1', 'white', [-3, LOFT_Y, -7]),
    addMirrorX([
      brick('1x2', 'white', [-3, LOFT_Y, -6]),
      holedBrick('1x4', 'white', [-3, LOFT_Y, -4], 'x'),
      brick('1x3', 'white', [-3, LOFT_Y, 0]),
    ]),
  ),
  step(
    'Slope the front down to meet the windshield.',
    addMirrorX(slope('3x2', 'white', [-3, LOFT_Y, 3], 'front')),
  ),
  step(
    'Lock the walls together with the roof.',
    plate('6x4', 'white', [-3, ROOF_Y, -7]),
    plate('6x1', 'white', [-3, ROOF_Y, -3]),
    plate('6x6', 'white', [-3, ROOF_Y, -2]),
  ),
  step(
    'Round off the left and rear edges of the roof.',
    leftRoofEdge,
    fillSlopeRow('4x1', 'white', [-2, RACK_Y, -7], 'back'),
  ),
  step('Carry the curve along the right edge.', mirrorX(leftRoofEdge)),
  step(
    'Finish the edge over the windshield, with a yellow lamp at each end.',
    fillSlopeRow('4x1', 'white', [-2, RACK_Y, 3], 'front'),
    addMirrorX(slope('1x1', 'transYellow', [-3, RACK_Y, 3], 'front')),
  ),
);

const surfboard = stage(
  'Surfboard',
  step(
    'Lay two wooden bars across the roof for the surfboard rack, with two mounts on each.',
    repeatGroup(
      [
        plate('4x1', 'brown', [-2, RACK_Y, -4]),
        addMirrorX(jumper('2x1', 'brown', [-2, RACK_Y + 1, -4])),
      ],
      2,
      [0, 0, 5],
    ),
  ),
  step(
    'Center a pad on each bar, and lay the long spine of the surfboard across them.',
    repeatGroup(plate('3x1', 'brown', [-1.5, BOARD_Y - 1, -4]), 2, [0, 0, 5]),
    plate('1x3', 'orange', [-0.5, BOARD_Y, -6]),
    plate('1x8', 'orange', [-0.5, BOARD_Y, -3]),
  ),
  step(
    'Widen the board with a shorter strip on each side.',
    addMirrorX(plate('1x8', 'orange', [-1.5, BOARD_Y, -4])),
  ),
  step(
    'Smooth both side strips, rounding their ends.',
    addMirrorX([
      repeatGroup(roundTile('1x1', 'orange', [-1.5, BOARD_Y + 1, -4]), 2, [0, 0, 7]),
      tile('1x6', 'orange', [-1.5, BOARD_Y + 1, -3]),
    ]),
  ),
  step(
    'Stand the fin on the tail, run a yellow stripe up to the nose, and head for the beach.',
    slope('1x2', 'red', [-0.5, BOARD_Y + 1, -6], 'front'),
    repeatGroup(tile('1x4', 'yellow', [-0.5, BOARD_Y + 1, -4]), 2, [0, 0, 4]),
    roundTile('1x1', 'yellow', [-0.5, BOARD_Y + 1, 4]),
  ),
);

export const model: ModelSource = {
  title: 'Surfside Camper Van',
  description:
    'A long-nosed turquoise camper with an orange stripe and a surfboard on its high roof. ' +
    'Look through the windows to find the bed made up in the back.',
  stages: [chassis, cabin, roof, surfboard],
};
