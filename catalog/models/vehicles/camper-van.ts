import {
  addMirrorX,
  addMirrorZ,
  brick,
  cornerBrick,
  fillRing,
  fillSlopeRow,
  headlightBrick,
  jumper,
  mirrorX,
  type ModelSource,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  roundTile,
  type Side,
  slope,
  stage,
  step,
  tile,
  wheel,
  wheelHolder,
} from '../../authoring';

const SKIRT_Y = 1;
const FLOOR_Y = 4;
const WALL_Y = 5;
const BELT_Y = 8;
const WINDOW_Y = 9;
const ROOF_Y = 12;
const RACK_Y = 13;
const BOARD_Y = 16;

const holders = [-4, 3].map((z) => wheelHolder('4x1', 'black', [-2, 0, z], 'x'));

function createWheels(side: Side): Piece[] {
  return holders.flatMap((holder) => wheel('wide', 'white', holder, side));
}

const leftWindows = repeatGroup(
  [
    brick('1x2', 'white', [-3, WINDOW_Y, -7]),
    repeatGroup(brick('1x1', 'transBlue', [-3, WINDOW_Y, -5]), 2, [0, 0, 1]),
  ],
  3,
  [0, 0, 4],
);
const leftRoofEdge = fillSlopeRow('1x12', 'white', [-3, RACK_Y, -7], 'left');

const chassis = stage(
  'Frame and wheels',
  step(
    'Lay a wheel holder one stud from each end of the floor, and a bumper two studs beyond it.',
    addMirrorZ(plate('6x2', 'white', [-3, 0, 6])),
    holders,
    plate('6x4', 'azure', [-3, 0, -2]),
  ),
  step(
    'Join the whole row with two beams down the middle.',
    addMirrorZ(brick('2x6', 'azure', [-1, SKIRT_Y, 1])),
  ),
  step('Click two white wheels onto the left side, each with its tire.', createWheels('left')),
  step('Add the two wheels and tires on the right.', createWheels('right')),
  step(
    'Wrap all four corners, and stand a low wall between the wheels on each side.',
    addMirrorX([
      addMirrorZ(cornerBrick('azure', [-3, SKIRT_Y, 5], 'frontLeft')),
      brick('1x4', 'azure', [-3, SKIRT_Y, -2]),
    ]),
  ),
  step(
    'Cover everything so far with the cabin floor.',
    plate('6x6', 'azure', [-3, FLOOR_Y, -7]),
    plate('6x8', 'azure', [-3, FLOOR_Y, -1]),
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
    slope('4x2', 'orange', [-2, WALL_Y, 2], 'front'),
  ),
  step('Close the right side.', repeatGroup(brick('1x6', 'azure', [2, WALL_Y, -6]), 2, [0, 0, 6])),
  step(
    'Make a white patch on the nose, narrow at the bottom and wider above.',
    plate('2x1', 'white', [-1, WALL_Y, 6]),
    addMirrorX(plate('1x1', 'azure', [-2, WALL_Y, 6])),
    repeatGroup(plate('4x1', 'white', [-2, WALL_Y + 1, 6]), 2, [0, 1, 0]),
  ),
  step(
    'Point a headlight forward on each side of the patch.',
    addMirrorX(headlightBrick('1x1', 'yellow', [-3, WALL_Y, 6], 'front')),
  ),
  step(
    'Run a white band around the top of the walls. From here up, the van is white.',
    fillRing('plate', '6x14', 'white', [-3, BELT_Y, -7]),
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
    'Lean both halves of the windshield between two sloping posts.',
    addMirrorX([
      slope('1x2', 'white', [-3, WINDOW_Y, 5], 'front'),
      slope('2x2', 'transBlue', [-2, WINDOW_Y, 5], 'front'),
    ]),
  ),
  step(
    'Lock all the glass in with the roof.',
    plate('6x1', 'white', [-3, ROOF_Y, -7]),
    repeatGroup(plate('6x6', 'white', [-3, ROOF_Y, -6]), 2, [0, 0, 6]),
  ),
  step(
    'Round off the left and rear edges of the roof.',
    leftRoofEdge,
    fillSlopeRow('4x1', 'white', [-2, RACK_Y, -7], 'back'),
  ),
  step(
    'Carry the curve along the right edge and over the windshield.',
    mirrorX(leftRoofEdge),
    fillSlopeRow('6x1', 'white', [-3, RACK_Y, 5], 'front'),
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
    'A turquoise and white camper with a split windshield and a surfboard on the roof. ' +
    'Look through the windows to find the bed made up in the back.',
  stages: [chassis, cabin, roof, surfboard],
};
