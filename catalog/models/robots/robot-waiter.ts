import {
  addMirrorX,
  addMirrorZ,
  brick,
  type Color,
  cone,
  fillHipRoof,
  holedBrick,
  invertedSlope,
  jumper,
  type ModelSource,
  type Piece,
  pin,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  splitSteps,
  stage,
  step,
  tile,
  wheels,
  wheelHolder,
} from '../../authoring';

const DECK_Y = 5;
const WAIST_Y = 13;
const ELBOW_Y = 17;
const CHEST_Y = 20;
const SHOULDER_Y = 27;
const TRAY_Y = 30;
const CHIN_Y = 31;
const EYE_Y = 35;

const holders = [-3, 2].map((z) => wheelHolder('4x1', 'black', [-2, 0, z], 'x'));

function createBowTieRow(wingWidth: 1 | 2, y: number): Piece[] {
  return [
    ...addMirrorX(plate(`${wingWidth}x1`, 'red', [-3, y, 1])),
    plate(`${6 - 2 * wingWidth}x1`, 'white', [wingWidth - 3, y, 1]),
  ];
}

function createGlass(color: Color, x: number, z: number): Piece[] {
  return [
    roundPlate('1x1', 'white', [x, TRAY_Y + 1, z]),
    roundBrick('1x1', color, [x, TRAY_Y + 2, z]),
  ];
}

const base = stage(
  'Wheeled base',
  step(
    'Set the wheel holders four studs apart, and join them with a long plate down the middle.',
    holders,
    plate('2x8', 'darkGray', [-1, 1, -4]),
  ),
  step(
    'Click two wheels onto the left side, and give each a tire.',
    wheels('wide', 'white', holders, 'left'),
  ),
  step('Add the wheels on the right side too.', wheels('wide', 'white', holders, 'right')),
  step(
    'Widen the base with a strip on each side.',
    addMirrorX(plate('1x8', 'darkGray', [1, 1, -4])),
  ),
  step(
    'Slope the front and the back of the base, with a vented wall along each side.',
    addMirrorZ(slope('4x2', 'darkRed', [-2, 2, -4], 'back')),
    addMirrorX(holedBrick('1x4', 'lightGray', [1, 2, -2], 'x')),
  ),
  step(
    'Cover the base, and put a yellow light on each corner.',
    plate('4x6', 'darkRed', [-2, DECK_Y, -3]),
    addMirrorZ(addMirrorX(roundTile('1x1', 'yellow', [1, DECK_Y + 1, 2]))),
  ),
  step(
    'Raise the column in the center, with a yellow ring halfway up.',
    roundBrick('2x2', 'lightGray', [-1, DECK_Y + 1, -1]),
    roundPlate('2x2', 'yellow', [-1, DECK_Y + 4, -1]),
    roundBrick('2x2', 'lightGray', [-1, DECK_Y + 5, -1]),
  ),
);

const torso = stage(
  'Vest and bow tie',
  step(
    'Center the waist on the column, with a black brick at the back and a shirt button at the front.',
    plate('4x4', 'black', [-2, WAIST_Y, -2]),
    brick('2x1', 'black', [-1, WAIST_Y + 1, -2]),
    holedBrick('2x1', 'white', [-1, WAIST_Y + 1, 1], 'z'),
  ),
  step(
    'Widen the vest on both sides.',
    addMirrorX(addMirrorZ(invertedSlope('2x2', 'black', [1, WAIST_Y + 1, 0], 'right'))),
  ),
  step(
    'Lay the back of the vest, then stick a long gray arm out on each side.',
    brick('6x1', 'black', [-3, ELBOW_Y, -2]),
    addMirrorX(brick('8x2', 'lightGray', [1, ELBOW_Y, -1])),
  ),
  step(
    'Close the front of that row, with the white shirt widening.',
    addMirrorX(brick('1x1', 'black', [2, ELBOW_Y, 1])),
    brick('4x1', 'white', [-2, ELBOW_Y, 1]),
  ),
  step(
    'Stack a white sleeve on each arm, just outside the vest, with a black armband in the middle.',
    addMirrorX([
      roundBrick('2x2', 'white', [3, CHEST_Y, -1]),
      roundPlate('2x2', 'black', [3, CHEST_Y + 3, -1]),
      roundBrick('2x2', 'white', [3, CHEST_Y + 4, -1]),
    ]),
  ),
  step(
    'Clamp both arms with a wide brick, and put the charging port behind it.',
    holedBrick('6x1', 'lightGray', [-3, CHEST_Y, -2], 'z'),
    brick('6x2', 'black', [-3, CHEST_Y, -1]),
  ),
  step(
    'Tie the port to the vest with a layer of plates.',
    plate('6x2', 'black', [-3, CHEST_Y + 3, -2]),
    plate('6x1', 'black', [-3, CHEST_Y + 3, 0]),
  ),
  step(
    'Start the bow tie on the front row. Lay two layers, red at the ends and white between.',
    createBowTieRow(1, CHEST_Y),
    createBowTieRow(2, CHEST_Y + 1),
  ),
  step(
    'Lay the middle of the bow, with its dark knot.',
    addMirrorX(plate('2x1', 'red', [1, CHEST_Y + 2, 1])),
    plate('2x1', 'darkRed', [-1, CHEST_Y + 2, 1]),
  ),
  step(
    'Finish the bow with the first two layers in reverse.',
    createBowTieRow(2, CHEST_Y + 3),
    createBowTieRow(1, CHEST_Y + 4),
  ),
  step(
    'Bring the vest up level with the sleeves, and stack the white collar over the bow.',
    brick('6x1', 'black', [-3, CHEST_Y + 4, -2]),
    addMirrorX(brick('1x2', 'black', [2, CHEST_Y + 4, -1])),
    repeatGroup(plate('6x1', 'white', [-3, CHEST_Y + 5, 1]), 2, [0, 1, 0]),
  ),
  step(
    'Close the chest and center the neck on it. Cap each sleeve with a smooth shoulder.',
    plate('6x4', 'black', [-3, SHOULDER_Y, -2]),
    roundBrick('2x2', 'white', [-1, SHOULDER_Y + 1, -1]),
    addMirrorX(tile('2x2', 'white', [3, SHOULDER_Y, -1])),
  ),
);

const eyeMount = holedBrick('4x1', 'darkGray', [-2, EYE_Y, 0], 'z');

const head = stage(
  'Head',
  step(
    'Center the chin on the neck, and cover all but its front row.',
    plate('4x4', 'lightGray', [-2, CHIN_Y, -2]),
    addMirrorX(brick('2x3', 'lightGray', [0, CHIN_Y + 1, -2])),
  ),
  step(
    'On that row, lay the lower lip, then a black mouth between two cheeks, then a smooth tile.',
    plate('4x1', 'lightGray', [-2, CHIN_Y + 1, 1]),
    plate('2x1', 'black', [-1, CHIN_Y + 2, 1]),
    addMirrorX(plate('1x1', 'lightGray', [1, CHIN_Y + 2, 1])),
    tile('4x1', 'lightGray', [-2, CHIN_Y + 3, 1]),
  ),
  step(
    'Raise the back of the head, with two pins pointing forward from the holed brick.',
    brick('4x2', 'lightGray', [-2, EYE_Y, -2]),
    eyeMount,
    [0, 2].map((holeIndex) => pin('black', eyeMount, 'front', { holeIndex })),
  ),
  step(
    'Push a blue eye onto each pin, and lock both in with a plate.',
    addMirrorX(holedBrick('2x1', 'azure', [0, EYE_Y, 1], 'z')),
    plate('4x4', 'lightGray', [-2, EYE_Y + 3, -2]),
  ),
  splitSteps(
    ['Start the dome of the head at the back.', 'Close the dome at the front.'],
    fillHipRoof('4x4', 'lightGray', [-2, EYE_Y + 4, -2]),
  ),
  step(
    'Top the dome with a yellow knob, like the bell on a hotel desk.',
    jumper('2x2', 'lightGray', [-1, EYE_Y + 7, -1]),
    cone('1x1', 'yellow', [-0.5, EYE_Y + 8, -0.5]),
  ),
);

const service = stage(
  'Towel and tray',
  step(
    'Lay a white plate across the arm on the right, and put a dark hand at the end.',
    plate('2x4', 'white', [5, CHEST_Y, -2]),
    slope('2x2', 'darkGray', [7, CHEST_Y, -1], 'left'),
  ),
  step(
    'Drape the towel from the front of that plate, with a red stripe near the bottom.',
    tile('2x4', 'white', [5, CHEST_Y + 1, -2]),
    repeatGroup(brick('2x1', 'white', [5, ELBOW_Y, 1]), 2, [0, -3, 0]),
    plate('2x1', 'red', [5, ELBOW_Y - 4, 1]),
    plate('2x1', 'white', [5, ELBOW_Y - 5, 1]),
  ),
  step(
    'Raise the other arm high, with a flat round hand on top.',
    repeatGroup(roundBrick('2x2', 'lightGray', [-9, CHEST_Y, -1]), 3, [0, 3, 0]),
    roundPlate('2x2', 'darkGray', [-9, TRAY_Y - 1, -1]),
  ),
  step(
    'Center the tray on the hand, and start a green bottle near its back edge.',
    plate('4x6', 'lightOrange', [-10, TRAY_Y, -3]),
    roundBrick('1x1', 'green', [-9, TRAY_Y + 1, -2]),
  ),
  step(
    'Give the bottle a white label, a neck and a red cap.',
    roundPlate('1x1', 'white', [-9, TRAY_Y + 4, -2]),
    cone('1x1', 'green', [-9, TRAY_Y + 5, -2]),
    roundTile('1x1', 'red', [-9, TRAY_Y + 8, -2]),
  ),
  step(
    'Set down three drinks on coasters: cherry soda, lemonade and ice water. Order up!',
    createGlass('transYellow', -10, 0),
    createGlass('transBlue', -7, 0),
    createGlass('transRed', -9, 2),
  ),
);

export const model: ModelSource = {
  title: 'Dapper Robot Waiter',
  description:
    'A robot in a black vest and a big red bow tie rolls to your table, with a towel on one arm and a tray of drinks held high.',
  stages: [base, torso, head, service],
};
