import {
  addMirrorX,
  addMirrorZ,
  type Color,
  createBrick,
  createOpening,
  createPlate,
  createSlope,
  createStage,
  createStep,
  fillRing,
  fillSlopeRow,
  type Group,
  type ModelSource,
  type Piece,
  repeatAround,
  repeatGroup,
  selectLevels,
  splitSteps,
} from '../../authoring';

const BARN_CENTER_X = 2;
const BARN_CENTER_Z = -2;
const LOFT_Y = 14;
const ROOF_TOP_Y = 26;
const SILO_TOP_Y = 31;

/** Two courses whose long bricks cross. */
const siloSection = [
  createBrick('4x2', 'lightGray', [-8, 1, -1]),
  addMirrorZ(createBrick('2x1', 'lightGray', [-7, 1, 1])),
  createBrick('2x4', 'lightGray', [-7, 4, -2]),
  addMirrorX(createBrick('1x2', 'lightGray', [-8, 4, -1]), -6),
];
const siloShaft = repeatGroup(siloSection, 5, [0, 6, 0]);

const silo = createStage(
  'Silo',
  createStep(
    'Push four green plates together for the farmyard.',
    repeatAround(createPlate('8x8', 'green', [0, 0, 0])),
  ),
  splitSteps(
    [
      'The silo is a tower for grain. Start it with a gray cross in the middle of the left edge, over the seam.',
      'Add a second cross, with its long brick running the other way.',
      'Turn the long brick again for the third layer.',
      'Cross it once more. Switching direction each time makes the tower strong.',
      'Add the fifth layer. The silo is halfway up.',
      'Keep climbing, with the short bricks on the left and right.',
      'This time, the long brick runs from left to right.',
      'Turn it from back to front for layer eight.',
      'Cross that one too. Just one more to go!',
      'Top off the silo with its tenth layer.',
    ],
    siloShaft,
  ),
  createStep(
    'Cover the cross with blue plates.',
    createPlate('4x2', 'blue', [-8, SILO_TOP_Y, -1]),
    addMirrorZ(createPlate('2x1', 'blue', [-7, SILO_TOP_Y, 1])),
  ),
  createStep(
    'Dome the silo with two slopes, back to back, and a plate to hold them.',
    addMirrorX(createSlope('2x2', 'blue', [-8, SILO_TOP_Y + 1, -1], 'left'), -6),
    createPlate('2x2', 'blue', [-7, SILO_TOP_Y + 4, -1]),
  ),
);

const trim = [
  addMirrorX(repeatGroup(createBrick('1x1', 'white', [-1, 1, 2]), 3, [0, 3, 0]), BARN_CENTER_X),
  repeatAround(createBrick('6x1', 'white', [-1, 10, 2]), [BARN_CENTER_X, BARN_CENTER_Z]),
];
const sills = [
  addMirrorX(createPlate('1x4', 'white', [-3, 7, -4]), BARN_CENTER_X),
  createPlate('4x1', 'white', [0, 7, -7]),
];
const redWalls = fillRing('brick', '10x10', 'red', [-3, 1, -7], {
  courseCount: 4,
  around: [trim, sills],
  openings: [createOpening('4x1', [0, 1, 2], 9)],
});

const walls = createStage(
  'Walls',
  createStep(
    'Outline the barn beside the silo, with two white posts for its wide doorway.',
    selectLevels([redWalls, trim], 1),
  ),
  createStep('Go around again, crossing the seams.', selectLevels([redWalls, trim], 4)),
  createStep(
    'In the third layer, leave a long window in the back and in each side.',
    selectLevels([redWalls, trim], 7),
  ),
  createStep('Lay a white ledge in each of the three windows.', sills),
  createStep('Bridge the windows and the doorway with long white beams.', selectLevels(trim, 10)),
  createStep('Fill the four corners between the beams.', selectLevels(redWalls, 10)),
  createStep(
    'Tie the beams and corners together with a ring of red plates.',
    fillRing('plate', '10x10', 'red', [-3, LOFT_Y - 1, -7], { on: [redWalls, trim] }),
  ),
);

/** A row of slopes on both sides of the roof, with white trim at each gable. */
function createRoofRows(x: number, y: number): Piece[] {
  const leftRow = [
    addMirrorZ(createSlope('2x1', 'white', [x, y, -7], 'left'), BARN_CENTER_Z),
    fillSlopeRow('2x8', 'darkGray', [x, y, -6], 'left'),
  ];
  return addMirrorX(leftRow, BARN_CENTER_X);
}

function createLoftCourse(y: number, hatchColor: Color): Group {
  return [
    createBrick('8x1', 'red', [-2, y, -7]),
    addMirrorX(createBrick('3x1', 'red', [-2, y, 2]), BARN_CENTER_X),
    createBrick('2x1', hatchColor, [1, y, 2]),
  ];
}

const roof = createStage(
  'Hayloft and roof',
  createStep(
    'Start the roof so that it hangs one stud over both side walls, with white at the ends.',
    createRoofRows(-4, LOFT_Y),
  ),
  createStep(
    'Build up the front and back walls, with yellow hay showing in the middle of the front one.',
    createLoftCourse(LOFT_Y, 'yellow'),
  ),
  createStep(
    'Raise both walls again, with a dark opening above the hay.',
    createLoftCourse(LOFT_Y + 3, 'black'),
  ),
  createStep(
    'Stand a row of bricks on each row of slopes for the steep part of the roof.',
    addMirrorX(
      [
        addMirrorZ(createBrick('1x1', 'white', [-3, LOFT_Y + 3, -7]), BARN_CENTER_Z),
        createBrick('1x8', 'darkGray', [-3, LOFT_Y + 3, -6]),
      ],
      BARN_CENTER_X,
    ),
  ),
  createStep(
    'Lean the roof inward from both sides, and fill in the red walls between.',
    createRoofRows(-3, LOFT_Y + 6),
    addMirrorZ(createBrick('6x1', 'red', [-1, LOFT_Y + 6, -7]), BARN_CENTER_Z),
  ),
  createStep(
    'Step the roof and the walls in once more.',
    createRoofRows(-2, LOFT_Y + 9),
    addMirrorZ(createBrick('4x1', 'red', [0, LOFT_Y + 9, -7]), BARN_CENTER_Z),
  ),
  createStep(
    'Close the top with a big plate, edged in white at both ends.',
    createPlate('6x8', 'darkGray', [-1, ROOF_TOP_Y, -6]),
    addMirrorZ(createPlate('6x1', 'white', [-1, ROOF_TOP_Y, -7]), BARN_CENTER_Z),
  ),
  createStep(
    'Tie the two ends together with a long strip, and set a red-topped air vent in the middle.',
    createPlate('2x10', 'darkGray', [1, ROOF_TOP_Y + 1, -7]),
    createBrick('2x2', 'white', [1, ROOF_TOP_Y + 2, -3]),
    createPlate('2x2', 'red', [1, ROOF_TOP_Y + 5, -3]),
  ),
);

const yard = createStage(
  'Farmyard',
  createStep(
    'Fence the front left corner with two posts and a rail.',
    repeatGroup(createBrick('1x1', 'white', [-8, 1, 7]), 2, [5, 0, 0]),
    createPlate('6x1', 'white', [-8, 4, 7]),
  ),
  createStep(
    'Lay a dirt path out the door, and stack three hay bales beside it.',
    createPlate('4x6', 'tan', [0, 1, 2]),
    repeatGroup(createBrick('1x2', 'yellow', [6, 1, 4]), 2, [1, 0, 0]),
    createBrick('2x1', 'yellow', [6, 4, 4]),
  ),
);

export const model: ModelSource = {
  title: 'Harvest Barn and Silo',
  description:
    'A red barn with white trim, a full hayloft and a tall grain silo. ' +
    'It uses only plain bricks, plates and slopes, so it can come out of a mixed tub.',
  stages: [silo, walls, roof, yard],
};
