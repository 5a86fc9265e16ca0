import {
  addMirrorX,
  addMirrorZ,
  type Color,
  createBrick,
  createCone,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPin,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWheelHolder,
  createWheels,
  fillHipRoof,
  type ModelSource,
  type Piece,
  repeatGroup,
  splitSteps,
} from '../../authoring';

const DECK_Y = 5;
const WAIST_Y = 13;
const ELBOW_Y = 17;
const CHEST_Y = 20;
const SHOULDER_Y = 27;
const TRAY_Y = 30;
const CHIN_Y = 31;
const EYE_Y = 35;

const holders = [-3, 2].map((z) => createWheelHolder('4x1', 'black', [-2, 0, z], 'x'));

function createBowTieRow(wingWidth: 1 | 2, y: number): Piece[] {
  return [
    ...addMirrorX(createPlate(`${wingWidth}x1`, 'red', [-3, y, 1])),
    createPlate(`${6 - 2 * wingWidth}x1`, 'white', [wingWidth - 3, y, 1]),
  ];
}

function createGlass(color: Color, x: number, z: number): Piece[] {
  return [
    createRoundPlate('1x1', 'white', [x, TRAY_Y + 1, z]),
    createRoundBrick('1x1', color, [x, TRAY_Y + 2, z]),
  ];
}

const base = createStage(
  'Wheeled base',
  createStep(
    'Set the wheel holders four studs apart, and join them with a long plate down the middle.',
    holders,
    createPlate('2x8', 'darkGray', [-1, 1, -4]),
  ),
  createStep(
    'Click two wheels onto the left side, and give each a tire.',
    createWheels('wide', 'white', holders, 'left'),
  ),
  createStep(
    'Add the wheels on the right side too.',
    createWheels('wide', 'white', holders, 'right'),
  ),
  createStep(
    'Widen the base with a strip on each side.',
    addMirrorX(createPlate('1x8', 'darkGray', [1, 1, -4])),
  ),
  createStep(
    'Slope the front and the back of the base, with a vented wall along each side.',
    addMirrorZ(createSlope('4x2', 'darkRed', [-2, 2, -4], 'back')),
    addMirrorX(createHoledBrick('1x4', 'lightGray', [1, 2, -2], 'x')),
  ),
  createStep(
    'Cover the base, and put a yellow light on each corner.',
    createPlate('4x6', 'darkRed', [-2, DECK_Y, -3]),
    addMirrorZ(addMirrorX(createRoundTile('1x1', 'yellow', [1, DECK_Y + 1, 2]))),
  ),
  createStep(
    'Raise the column in the center, with a yellow ring halfway up.',
    createRoundBrick('2x2', 'lightGray', [-1, DECK_Y + 1, -1]),
    createRoundPlate('2x2', 'yellow', [-1, DECK_Y + 4, -1]),
    createRoundBrick('2x2', 'lightGray', [-1, DECK_Y + 5, -1]),
  ),
);

const torso = createStage(
  'Vest and bow tie',
  createStep(
    'Center the waist on the column, with a black brick at the back and a shirt button at the front.',
    createPlate('4x4', 'black', [-2, WAIST_Y, -2]),
    createBrick('2x1', 'black', [-1, WAIST_Y + 1, -2]),
    createHoledBrick('2x1', 'white', [-1, WAIST_Y + 1, 1], 'z'),
  ),
  createStep(
    'Widen the vest on both sides.',
    addMirrorX(addMirrorZ(createInvertedSlope('2x2', 'black', [1, WAIST_Y + 1, 0], 'right'))),
  ),
  createStep(
    'Lay the back of the vest, then stick a long gray arm out on each side.',
    createBrick('6x1', 'black', [-3, ELBOW_Y, -2]),
    addMirrorX(createBrick('8x2', 'lightGray', [1, ELBOW_Y, -1])),
  ),
  createStep(
    'Close the front of that row, with the white shirt widening.',
    addMirrorX(createBrick('1x1', 'black', [2, ELBOW_Y, 1])),
    createBrick('4x1', 'white', [-2, ELBOW_Y, 1]),
  ),
  createStep(
    'Stack a white sleeve on each arm, just outside the vest, with a black armband in the middle.',
    addMirrorX([
      createRoundBrick('2x2', 'white', [3, CHEST_Y, -1]),
      createRoundPlate('2x2', 'black', [3, CHEST_Y + 3, -1]),
      createRoundBrick('2x2', 'white', [3, CHEST_Y + 4, -1]),
    ]),
  ),
  createStep(
    'Clamp both arms with a wide brick, and put the charging port behind it.',
    createHoledBrick('6x1', 'lightGray', [-3, CHEST_Y, -2], 'z'),
    createBrick('6x2', 'black', [-3, CHEST_Y, -1]),
  ),
  createStep(
    'Tie the port to the vest with a layer of plates.',
    createPlate('6x2', 'black', [-3, CHEST_Y + 3, -2]),
    createPlate('6x1', 'black', [-3, CHEST_Y + 3, 0]),
  ),
  createStep(
    'Start the bow tie on the front row. Lay two layers, red at the ends and white between.',
    createBowTieRow(1, CHEST_Y),
    createBowTieRow(2, CHEST_Y + 1),
  ),
  createStep(
    'Lay the middle of the bow, with its dark knot.',
    addMirrorX(createPlate('2x1', 'red', [1, CHEST_Y + 2, 1])),
    createPlate('2x1', 'darkRed', [-1, CHEST_Y + 2, 1]),
  ),
  createStep(
    'Finish the bow with the first two layers in reverse.',
    createBowTieRow(2, CHEST_Y + 3),
    createBowTieRow(1, CHEST_Y + 4),
  ),
  createStep(
    'Bring the vest up level with the sleeves, and stack the white collar over the bow.',
    createBrick('6x1', 'black', [-3, CHEST_Y + 4, -2]),
    addMirrorX(createBrick('1x2', 'black', [2, CHEST_Y + 4, -1])),
    repeatGroup(createPlate('6x1', 'white', [-3, CHEST_Y + 5, 1]), 2, [0, 1, 0]),
  ),
  createStep(
    'Close the chest and center the neck on it. Cap each sleeve with a smooth shoulder.',
    createPlate('6x4', 'black', [-3, SHOULDER_Y, -2]),
    createRoundBrick('2x2', 'white', [-1, SHOULDER_Y + 1, -1]),
    addMirrorX(createTile('2x2', 'white', [3, SHOULDER_Y, -1])),
  ),
);

const eyeMount = createHoledBrick('4x1', 'darkGray', [-2, EYE_Y, 0], 'z');

const head = createStage(
  'Head',
  createStep(
    'Center the chin on the neck, and cover all but its front row.',
    createPlate('4x4', 'lightGray', [-2, CHIN_Y, -2]),
    addMirrorX(createBrick('2x3', 'lightGray', [0, CHIN_Y + 1, -2])),
  ),
  createStep(
    'On that row, lay the lower lip, then a black mouth between two cheeks, then a smooth tile.',
    createPlate('4x1', 'lightGray', [-2, CHIN_Y + 1, 1]),
    createPlate('2x1', 'black', [-1, CHIN_Y + 2, 1]),
    addMirrorX(createPlate('1x1', 'lightGray', [1, CHIN_Y + 2, 1])),
    createTile('4x1', 'lightGray', [-2, CHIN_Y + 3, 1]),
  ),
  createStep(
    'Raise the back of the head, with two pins pointing forward from the holed brick.',
    createBrick('4x2', 'lightGray', [-2, EYE_Y, -2]),
    eyeMount,
    [0, 2].map((holeIndex) => createPin('black', eyeMount, 'front', { holeIndex })),
  ),
  createStep(
    'Push a blue eye onto each pin, and lock both in with a plate.',
    addMirrorX(createHoledBrick('2x1', 'azure', [0, EYE_Y, 1], 'z')),
    createPlate('4x4', 'lightGray', [-2, EYE_Y + 3, -2]),
  ),
  splitSteps(
    ['Start the dome of the head at the back.', 'Close the dome at the front.'],
    fillHipRoof('4x4', 'lightGray', [-2, EYE_Y + 4, -2]),
  ),
  createStep(
    'Top the dome with a yellow knob, like the bell on a hotel desk.',
    createJumper('2x2', 'lightGray', [-1, EYE_Y + 7, -1]),
    createCone('1x1', 'yellow', [-0.5, EYE_Y + 8, -0.5]),
  ),
);

const service = createStage(
  'Towel and tray',
  createStep(
    'Lay a white plate across the arm on the right, and put a dark hand at the end.',
    createPlate('2x4', 'white', [5, CHEST_Y, -2]),
    createSlope('2x2', 'darkGray', [7, CHEST_Y, -1], 'left'),
  ),
  createStep(
    'Drape the towel from the front of that plate, with a red stripe near the bottom.',
    createTile('2x4', 'white', [5, CHEST_Y + 1, -2]),
    repeatGroup(createBrick('2x1', 'white', [5, ELBOW_Y, 1]), 2, [0, -3, 0]),
    createPlate('2x1', 'red', [5, ELBOW_Y - 4, 1]),
    createPlate('2x1', 'white', [5, ELBOW_Y - 5, 1]),
  ),
  createStep(
    'Raise the other arm high, with a flat round hand on top.',
    repeatGroup(createRoundBrick('2x2', 'lightGray', [-9, CHEST_Y, -1]), 3, [0, 3, 0]),
    createRoundPlate('2x2', 'darkGray', [-9, TRAY_Y - 1, -1]),
  ),
  createStep(
    'Center the tray on the hand, and start a green bottle near its back edge.',
    createPlate('4x6', 'lightOrange', [-10, TRAY_Y, -3]),
    createRoundBrick('1x1', 'green', [-9, TRAY_Y + 1, -2]),
  ),
  createStep(
    'Give the bottle a white label, a neck and a red cap.',
    createRoundPlate('1x1', 'white', [-9, TRAY_Y + 4, -2]),
    createCone('1x1', 'green', [-9, TRAY_Y + 5, -2]),
    createRoundTile('1x1', 'red', [-9, TRAY_Y + 8, -2]),
  ),
  createStep(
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
