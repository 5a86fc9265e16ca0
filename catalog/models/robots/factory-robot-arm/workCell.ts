import {
  addMirrorX,
  addMirrorZ,
  axle,
  brick,
  cornerSlope,
  grille,
  holedBrick,
  mirrorZ,
  type Piece,
  plate,
  type Position,
  repeatAround,
  repeatGroup,
  roundTile,
  slope,
  stage,
  step,
  tile,
  translateGroup,
} from '../../../authoring';

const RAIL_Y = 4;
const BELT_Y = 5;
const CRATE_Z_POSITIONS = [-6, -1];

function createCrate(position: Position): Piece[] {
  return translateGroup(
    [brick('2x2', 'nougat', [0, 0, 0]), tile('2x2', 'tan', [0, 3, 0])],
    position,
  );
}

const pedestalBack = [
  addMirrorX(cornerSlope('darkGray', [-7, 2, -3], 'backLeft'), -4),
  slope('2x2', 'darkGray', [-5, 2, -3], 'back'),
];

export const floor = stage(
  'Factory floor',
  step(
    'Push four floor plates together, and join them with the gray plate, mostly on the left half.',
    repeatAround(plate('8x8', 'sandGreen', [-8, 0, -8])),
    plate('8x6', 'darkGray', [-7, 1, -3]),
  ),
  step(
    "Start the robot's stand with a row of slopes at the back left of that plate.",
    pedestalBack,
  ),
  step(
    'Bring the slopes around the sides and the front.',
    addMirrorX(slope('2x2', 'darkGray', [-7, 2, -1], 'left'), -4),
    mirrorZ(pedestalBack),
  ),
  step(
    'Leave a wooden tray with two finished crates behind the stand.',
    plate('4x2', 'brown', [-8, 1, -6]),
    [-8, -6].map((x) => createCrate([x, 2, -6])),
  ),
  step(
    'Mark the danger zone with a striped line in front of the stand.',
    repeatGroup(tile('2x1', 'yellow', [-8, 1, 3]), 3, [3, 0, 0]),
    repeatGroup(tile('1x1', 'black', [-6, 1, 3]), 3, [3, 0, 0]),
  ),
);

const rollerRail = holedBrick('1x6', 'blue', [6, RAIL_Y, 2], 'x');

export const conveyor = stage(
  'Conveyor',
  step(
    'Set three supports across the right half of the floor, and bridge them to carry the conveyor belt.',
    [-8, -3, 2].map((z) => brick('6x2', 'lightGray', [1, 1, z])),
    repeatGroup(plate('4x6', 'darkGray', [2, RAIL_Y, -8]), 2, [0, 0, 6]),
  ),
  step(
    'Run a blue rail along each side. Both reach past the front of the bed.',
    addMirrorX([addMirrorZ(rollerRail), holedBrick('1x4', 'blue', [6, RAIL_Y, -2], 'x')], 4),
  ),
  step(
    'Slide three axles through the front ends of the rails as rollers.',
    [2, 3, 4].map((holeIndex) => axle(6, 'black', rollerRail, 'left', { holeIndex })),
  ),
  step(
    'Lay the black belt, leaving two square gaps for crates.',
    tile('4x2', 'black', [2, BELT_Y, -8]),
    repeatGroup(
      [
        addMirrorX(tile('1x2', 'black', [2, BELT_Y, -6]), 4),
        tile('4x2', 'black', [2, BELT_Y, -4]),
        tile('4x1', 'black', [2, BELT_Y, -2]),
      ],
      2,
      [0, 0, 5],
    ),
  ),
  step(
    'Fill each gap with a brown tray.',
    CRATE_Z_POSITIONS.map((z) => plate('2x2', 'brown', [3, BELT_Y, z])),
  ),
  step(
    'Send a crate down the line on each tray.',
    CRATE_Z_POSITIONS.map((z) => createCrate([3, BELT_Y + 1, z])),
  ),
  step(
    'Cap both rails with smooth tiles that cross the seams.',
    addMirrorX(repeatGroup(tile('1x4', 'lightGray', [6, RAIL_Y + 3, -8]), 4, [0, 0, 4]), 4),
  ),
);

export const controlDesk = stage(
  'Control desk',
  step(
    'Build the control desk in the front left corner, with a sloping screen.',
    brick('4x2', 'white', [-7, 1, 5]),
    slope('2x2', 'transBlue', [-7, 4, 5], 'front'),
    grille('2x1', 'darkGray', [-5, 4, 5]),
  ),
  step(
    'Add the stop and start buttons, and the line is ready to run.',
    roundTile('1x1', 'red', [-5, 4, 6]),
    roundTile('1x1', 'lime', [-4, 4, 6]),
  ),
);
