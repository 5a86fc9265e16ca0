import {
  addMirrorX,
  createArch,
  createOpening,
  createPlate,
  createRoundPlate,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  fillHipRoof,
  fillRing,
  repeatAround,
  rotateGroup,
  selectLevels,
  splitBackRow,
  splitSteps,
} from '../../../authoring';

const DECK_Y = 14;
const MILL_FLOOR_Y = 17;
const SHOULDER_Y = 29;
const NECK_Y = 32;
export const CAP_Y = 42;

const storeFittings = [
  createArch('4x1', 'white', [-2, 10, 3]),
  [1, 2, 3].map((turnCount) =>
    rotateGroup(createWindowFrame('2x1', 'white', [-1, 4, 3], 'front'), turnCount),
  ),
];
const store = [
  storeFittings,
  fillRing('brick', '8x8', 'tan', [-4, 1, -4], {
    courseCount: 4,
    around: storeFittings,
    openings: [createOpening('2x1', [-1, 1, 3], 9)],
  }),
];

export const flourStore = createStage(
  'Flour room',
  createStep(
    'Push four plates together for the field.',
    repeatAround(createPlate('8x8', 'green', [3, 0, 3]), [3, 3]),
  ),
  createStep(
    'Outline the flour room a stud in from the back left corner, with a doorway in front.',
    selectLevels(store, 1),
  ),
  splitSteps(
    [
      'Center a window in the back wall and one in the left wall, and fill the back corners.',
      'Add a third window on the right, and carry the wall around to the doorway.',
    ],
    selectLevels(store, 4),
  ),
  createStep('Raise the walls to the tops of the windows.', selectLevels(store, 7)),
  createStep(
    'Put an arch over the doorway, and run the wall over the windows.',
    selectLevels(store, 10),
  ),
  createStep(
    'Lay the wooden deck like a pinwheel, one stud over every wall.',
    repeatAround(createPlate('6x4', 'brown', [-5, DECK_Y - 1, 1])),
  ),
  createStep(
    'Put two short posts on each edge of the deck.',
    repeatAround(addMirrorX(createRoundPlate('1x1', 'white', [2, DECK_Y, 4]))),
  ),
  createStep(
    'Join each pair with a rail.',
    repeatAround(createTile('6x1', 'white', [-3, DECK_Y + 1, 4])),
  ),
);

const skirt = splitBackRow(fillHipRoof('8x8', 'red', [-4, DECK_Y, -4], { courseCount: 1 }));
const millWindows = [
  createWindowFrame('2x1', 'white', [-1, MILL_FLOOR_Y + 3, -3], 'back'),
  createWindowFrame('1x2', 'white', [-3, MILL_FLOOR_Y + 3, -1], 'left'),
];
const millFloor = fillRing('brick', '6x6', 'red', [-3, MILL_FLOOR_Y, -3], {
  courseCount: 4,
  around: millWindows,
  on: [skirt.backRow, skirt.rest],
});
const shoulder = splitBackRow(fillHipRoof('6x6', 'red', [-3, SHOULDER_Y, -3], { courseCount: 1 }));
const neck = fillRing('brick', '4x4', 'red', [-2, NECK_Y, -2], { courseCount: 3 });

export const tower = createStage(
  'Tower',
  createStep("Start the tower's sloping base just inside the back rail.", skirt.backRow),
  createStep('Carry the slopes around the sides and the front.', skirt.rest),
  createStep('Join the slopes with a square of bricks.', selectLevels(millFloor, MILL_FLOOR_Y)),
  createStep('Center a window at the back and on the left, away from the sails.', millWindows),
  splitSteps(
    [
      'Fill in the back corners, on both sides of the window.',
      'Carry that layer around the front.',
    ],
    selectLevels(millFloor, MILL_FLOOR_Y + 3),
  ),
  createStep('Build up level with both frames.', selectLevels(millFloor, MILL_FLOOR_Y + 6)),
  createStep(
    'Lock the frames in with a full ring of red.',
    selectLevels(millFloor, MILL_FLOOR_Y + 9),
  ),
  createStep('Narrow the tower again, starting with slopes along the back.', shoulder.backRow),
  createStep('Complete that ring of slopes.', shoulder.rest),
  splitSteps(
    [
      "Start the tower's slim neck on top of the slopes.",
      'Add a second layer to the neck, crossing the corners.',
      'Finish the neck with a third layer.',
    ],
    neck,
  ),
);
