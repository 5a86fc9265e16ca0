import {
  addMirrorX,
  addMirrorZ,
  type Color,
  createBrick,
  createCone,
  createCornerSlope,
  createInvertedSlope,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  fillHipRoof,
  fillRing,
  fillSlopeRow,
  mirrorZ,
  type ModelSource,
  type Piece,
  repeatAround,
  repeatGroup,
  selectLevels,
  splitBackRow,
  splitSteps,
  type StepSource,
  translateGroup,
} from '../../authoring';

const ISLAND_Y = 5;
const SHAFT_Y = 8;
const STRIPE_HEIGHT_PLATES = 6;
const GALLERY_Y = 36;
const HOUSE_ROOF_Y = 17;
const TOWER_CENTER = [-3, -1] as const;

const rocks = createStage(
  'Sea and rocks',
  createStep(
    'Push four plates together to make the sea.',
    addMirrorX(addMirrorZ(createPlate('8x6', 'blue', [0, 0, 0]))),
  ),
  createStep(
    'Line up jagged rocks near the back edge, across the seam.',
    addMirrorX(createCornerSlope('darkGray', [-7, 1, -5], 'backLeft')),
    repeatGroup(createSlope('2x3', 'lightGray', [-5, 1, -6], 'back'), 2, [6, 0, 0]),
    createSlope('4x2', 'darkGray', [-3, 1, -5], 'back'),
    createSlope('2x2', 'darkGray', [3, 1, -5], 'back'),
  ),
  createStep(
    'Bring the rocks forward on both sides, one steep and one shallow.',
    createSlope('2x2', 'lightGray', [-7, 1, -3], 'left'),
    createSlope('3x2', 'darkGray', [-8, 1, -1], 'left'),
    createSlope('3x2', 'darkGray', [5, 1, -3], 'right'),
    createSlope('2x2', 'lightGray', [5, 1, -1], 'right'),
  ),
  createStep(
    'Turn the front left corner, and run the shore to the middle.',
    createCornerSlope('darkGray', [-7, 1, 1], 'frontLeft'),
    createSlope('2x3', 'lightGray', [-5, 1, 1], 'front'),
    createSlope('4x2', 'darkGray', [-3, 1, 1], 'front'),
  ),
  createStep(
    'Close the ring, with a flat landing stone between the last rocks.',
    createSlope('1x3', 'lightGray', [1, 1, 1], 'front'),
    createBrick('3x2', 'darkGray', [2, 1, 1]),
    createCornerSlope('darkGray', [5, 1, 1], 'frontRight'),
  ),
  createStep(
    'Cover the island: bare rock on the left and grass on the right.',
    createPlate('6x6', 'darkGray', [-6, 4, -4]),
    createPlate('6x6', 'green', [0, 4, -4]),
  ),
);

function createRoundCorners(color: Color, y: number): Piece[] {
  return repeatAround(createRoundBrick('1x1', color, [-5, y, -3]), TOWER_CENTER);
}

/** Two courses whose long bricks cross. The short bricks of the lower course take `windowColor`. */
function createStripeSteps(
  stripeIndex: number,
  color: Color,
  windowColor: Color,
  [lowerText, upperText]: readonly [string, string],
): StepSource[] {
  const y = SHAFT_Y + stripeIndex * STRIPE_HEIGHT_PLATES;
  return [
    createStep(
      lowerText,
      createBrick('4x2', color, [-5, y, -2]),
      addMirrorZ(createBrick('2x1', windowColor, [-4, y, -3]), -1),
      createRoundCorners(color, y),
    ),
    createStep(
      upperText,
      createBrick('2x4', color, [-4, y + 3, -3]),
      addMirrorX(createBrick('1x2', color, [-5, y + 3, -2]), -3),
      createRoundCorners(color, y + 3),
    ),
  ];
}

const towerFoot = splitBackRow(fillHipRoof('6x6', 'white', [-6, ISLAND_Y, -4], { courseCount: 1 }));

const tower = createStage(
  'Tower',
  createStep("Start the tower's sloping foot along the back of the bare rock.", towerFoot.backRow),
  createStep('Carry the foot around both sides and the front.', towerFoot.rest),
  createStripeSteps(0, 'red', 'red', [
    'Bridge the foot with a red cross, and round off its four corners.',
    'Finish the first stripe, turning the long brick the other way.',
  ]),
  createStripeSteps(1, 'white', 'black', [
    'Change to white, with a dark window at the front and the back.',
    'Lock both windows in with an all-white layer.',
  ]),
  createStripeSteps(2, 'red', 'red', [
    'Begin the second red stripe, long brick from left to right.',
    'Cross it with another red layer.',
  ]),
  createStripeSteps(3, 'white', 'black', [
    'Go back to white, with two more windows above the first pair.',
    'Complete the top white stripe.',
  ]),
  createStep(
    'Lean a red support out from each side, with round corners between them.',
    repeatAround(createInvertedSlope('2x2', 'red', [-4, GALLERY_Y - 4, 0], 'front'), TOWER_CENTER),
    createRoundCorners('red', GALLERY_Y - 4),
  ),
);

const lenses = repeatAround(
  createRoundBrick('2x2', 'transYellow', [-5, GALLERY_Y, -3]),
  TOWER_CENTER,
);
const backCapSlopes = addMirrorX(createCornerSlope('red', [-5, GALLERY_Y + 7, -3], 'backLeft'), -3);

const lantern = createStage(
  'Lantern',
  createStep(
    'Lay the balcony on the supports, with four glowing lights in the middle.',
    createPlate('6x6', 'darkGray', [-6, GALLERY_Y - 1, -4]),
    lenses,
  ),
  createStep(
    'Put two short railing posts on each edge of the balcony.',
    repeatAround(
      [-5, -2].map((x) => createRoundPlate('1x1', 'white', [x, GALLERY_Y, 1])),
      TOWER_CENTER,
    ),
  ),
  createStep(
    'Join each pair of posts with a handrail.',
    repeatAround(createTile('4x1', 'white', [-5, GALLERY_Y + 1, 1]), TOWER_CENTER),
  ),
  createStep(
    'Stack four more lights on the first four, so that ships can see them from far away.',
    translateGroup(lenses, [0, 3, 0]),
  ),
  createStep(
    'Join the lights with a ceiling, and start the cap with its two back corners.',
    createPlate('4x4', 'red', [-5, GALLERY_Y + 6, -3]),
    backCapSlopes,
  ),
  createStep(
    'Close the cap, and top it with a lightning rod.',
    mirrorZ(backCapSlopes, -1),
    createJumper('2x2', 'red', [-4, GALLERY_Y + 10, -2]),
    createCone('1x1', 'black', [-3.5, GALLERY_Y + 11, -1.5]),
  ),
);

const fittings = [
  repeatGroup(createBrick('2x1', 'red', [3, ISLAND_Y, -1]), 3, [0, 3, 0]),
  createWindowFrame('1x2', 'white', [5, ISLAND_Y + 3, -3], 'right'),
  createWindowFrame('2x1', 'white', [2, ISLAND_Y + 3, -4], 'back'),
];
const houseWalls = [
  fittings,
  fillRing('brick', '6x4', 'tan', [0, ISLAND_Y, -4], { courseCount: 4, around: fittings }),
];

const house = createStage(
  "Keeper's house",
  createStep(
    "Outline the keeper's house at the back of the grass, with a red door in front.",
    selectLevels(houseWalls, ISLAND_Y),
  ),
  splitSteps(
    [
      'Continue the walls, with a window in the back one.',
      'Fit another on the right, and carry the wall around past the door.',
    ],
    selectLevels(houseWalls, ISLAND_Y + 3),
  ),
  createStep(
    'Raise the walls and the door to the tops of the windows.',
    selectLevels(houseWalls, ISLAND_Y + 6),
  ),
  createStep(
    'Tie the walls together with one full ring of bricks.',
    selectLevels(houseWalls, ISLAND_Y + 9),
  ),
  createStep(
    'Slope the roof down to the front and the back.',
    addMirrorZ(fillSlopeRow('6x2', 'darkBlue', [0, HOUSE_ROOF_Y, -4], 'back'), -2),
  ),
  createStep(
    'Add the ridge, with a chimney at its right end.',
    fillSlopeRow('5x2', 'darkBlue', [0, HOUSE_ROOF_Y + 3, -3], 'front', { family: 'ridge' }),
    createBrick('1x2', 'tan', [5, HOUSE_ROOF_Y + 3, -3]),
    createRoundBrick('1x1', 'red', [5, HOUSE_ROOF_Y + 6, -3]),
  ),
  createStep(
    'Lay a path from the door to the landing, and two beams on the water below it.',
    createTile('2x2', 'tan', [3, ISLAND_Y, 0]),
    createTile('3x1', 'tan', [2, 4, 2]),
    repeatGroup(createPlate('2x1', 'brown', [3, 1, 3]), 2, [0, 0, 2]),
  ),
  createStep(
    'Lay two boards over the beams to make the dock.',
    repeatGroup(createTile('1x3', 'nougat', [3, 2, 3]), 2, [1, 0, 0]),
  ),
  createStep(
    'Roll three white waves toward the rocks, and float a red marker to warn the boats.',
    createSlope('2x1', 'white', [-2, 1, 3], 'front'),
    createSlope('2x1', 'white', [-4, 1, 5], 'front'),
    createSlope('1x2', 'white', [7, 1, -1], 'right'),
    createRoundPlate('1x1', 'white', [-7, 1, 4]),
    createCone('1x1', 'red', [-7, 2, 4]),
  ),
);

export const model: ModelSource = {
  title: 'Gull Rock Lighthouse',
  description:
    'A red-and-white striped lighthouse with a glowing lamp and a railed balcony. ' +
    "The keeper's house shares its rocky island, a few steps above the dock.",
  stages: [rocks, tower, lantern, house],
};
