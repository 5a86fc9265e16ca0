import {
  addMirrorX,
  addMirrorZ,
  brick,
  type Color,
  fillRing,
  fillSlopeRow,
  type Group,
  type ModelSource,
  opening,
  type Piece,
  plate,
  repeatAround,
  repeatGroup,
  selectLevels,
  slope,
  splitSteps,
  stage,
  step,
} from '../../authoring';

const BARN_CENTER_X = 2;
const BARN_CENTER_Z = -2;
const LOFT_Y = 14;
const ROOF_TOP_Y = 26;
const SILO_TOP_Y = 31;

/** Two courses whose long bricks cross. */
const siloSection = [
  brick('4x2', 'lightGray', [-8, 1, -1]),
  addMirrorZ(brick('2x1', 'lightGray', [-7, 1, 1])),
  brick('2x4', 'lightGray', [-7, 4, -2]),
  addMirrorX(brick('1x2', 'lightGray', [-8, 4, -1]), -6),
];
const siloShaft = repeatGroup(siloSection, 5, [0, 6, 0]);

const silo = stage(
  'Silo',
  step(
    'Push four green plates together for the farmyard.',
    repeatAround(plate('8x8', 'green', [0, 0, 0])),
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
  step(
    'Cover the cross with blue plates.',
    plate('4x2', 'blue', [-8, SILO_TOP_Y, -1]),
    addMirrorZ(plate('2x1', 'blue', [-7, SILO_TOP_Y, 1])),
  ),
  step(
    'Dome the silo with two slopes, back to back, and a plate to hold them.',
    addMirrorX(slope('2x2', 'blue', [-8, SILO_TOP_Y + 1, -1], 'left'), -6),
    plate('2x2', 'blue', [-7, SILO_TOP_Y + 4, -1]),
  ),
);

const trim = [
  addMirrorX(repeatGroup(brick('1x1', 'white', [-1, 1, 2]), 3, [0, 3, 0]), BARN_CENTER_X),
  repeatAround(brick('6x1', 'white', [-1, 10, 2]), [BARN_CENTER_X, BARN_CENTER_Z]),
];
const sills = [
  addMirrorX(plate('1x4', 'white', [-3, 7, -4]), BARN_CENTER_X),
  plate('4x1', 'white', [0, 7, -7]),
];
const redWalls = fillRing('brick', '10x10', 'red', [-3, 1, -7], {
  courseCount: 4,
  around: [trim, sills],
  openings: [opening('4x1', [0, 1, 2], 9)],
});

const walls = stage(
  'Walls',
  step(
    'Outline the barn beside the silo, with two white posts for its wide doorway.',
    selectLevels([redWalls, trim], 1),
  ),
  step('Go around again, crossing the seams.', selectLevels([redWalls, trim], 4)),
  step(
    'In the third layer, leave a long window in the back and in each side.',
    selectLevels([redWalls, trim], 7),
  ),
  step('Lay a white ledge in each of the three windows.', sills),
  step('Bridge the windows and the doorway with long white beams.', selectLevels(trim, 10)),
  step('Fill the four corners between the beams.', selectLevels(redWalls, 10)),
  step(
    'Tie the beams and corners together with a ring of red plates.',
    fillRing('plate', '10x10', 'red', [-3, LOFT_Y - 1, -7], { on: [redWalls, trim] }),
  ),
);

/** A row of slopes on both sides of the roof, with white trim at each gable. */
function createRoofRows(x: number, y: number): Piece[] {
  const leftRow = [
    addMirrorZ(slope('2x1', 'white', [x, y, -7], 'left'), BARN_CENTER_Z),
    fillSlopeRow('2x8', 'darkGray', [x, y, -6], 'left'),
  ];
  return addMirrorX(leftRow, BARN_CENTER_X);
}

function createLoftCourse(y: number, hatchColor: Color): Group {
  return [
    brick('8x1', 'red', [-2, y, -7]),
    addMirrorX(brick('3x1', 'red', [-2, y, 2]), BARN_CENTER_X),
    brick('2x1', hatchColor, [1, y, 2]),
  ];
}

const roof = stage(
  'Hayloft and roof',
  step(
    'Start the roof so that it hangs one stud over both side walls, with white at the ends.',
    createRoofRows(-4, LOFT_Y),
  ),
  step(
    'Build up the front and back walls, with yellow hay showing in the middle of the front one.',
    createLoftCourse(LOFT_Y, 'yellow'),
  ),
  step(
    'Raise both walls again, with a dark opening above the hay.',
    createLoftCourse(LOFT_Y + 3, 'black'),
  ),
  step(
    'Stand a row of bricks on each row of slopes for the steep part of the roof.',
    addMirrorX(
      [
        addMirrorZ(brick('1x1', 'white', [-3, LOFT_Y + 3, -7]), BARN_CENTER_Z),
        brick('1x8', 'darkGray', [-3, LOFT_Y + 3, -6]),
      ],
      BARN_CENTER_X,
    ),
  ),
  step(
    'Lean the roof inward from both sides, and fill in the red walls between.',
    createRoofRows(-3, LOFT_Y + 6),
    addMirrorZ(brick('6x1', 'red', [-1, LOFT_Y + 6, -7]), BARN_CENTER_Z),
  ),
  step(
    'Step the roof and the walls in once more.',
    createRoofRows(-2, LOFT_Y + 9),
    addMirrorZ(brick('4x1', 'red', [0, LOFT_Y + 9, -7]), BARN_CENTER_Z),
  ),
  step(
    'Close the top with a big plate, edged in white at both ends.',
    plate('6x8', 'darkGray', [-1, ROOF_TOP_Y, -6]),
    addMirrorZ(plate('6x1', 'white', [-1, ROOF_TOP_Y, -7]), BARN_CENTER_Z),
  ),
  step(
    'Tie the two ends together with a long strip, and set a red-topped air vent in the middle.',
    plate('2x10', 'darkGray', [1, ROOF_TOP_Y + 1, -7]),
    brick('2x2', 'white', [1, ROOF_TOP_Y + 2, -3]),
    plate('2x2', 'red', [1, ROOF_TOP_Y + 5, -3]),
  ),
);

const yard = stage(
  'Farmyard',
  step(
    'Fence the front left corner with two posts and a rail.',
    repeatGroup(brick('1x1', 'white', [-8, 1, 7]), 2, [5, 0, 0]),
    plate('6x1', 'white', [-8, 4, 7]),
  ),
  step(
    'Lay a dirt path out the door, and stack three hay bales beside it.',
    plate('4x6', 'tan', [0, 1, 2]),
    repeatGroup(brick('1x2', 'yellow', [6, 1, 4]), 2, [1, 0, 0]),
    brick('2x1', 'yellow', [6, 4, 4]),
  ),
);

export const model: ModelSource = {
  title: 'Harvest Barn and Silo',
  description:
    'A red barn with white trim, a full hayloft and a tall grain silo. ' +
    'It uses only plain bricks, plates and slopes, so it can come out of a mixed tub.',
  stages: [silo, walls, roof, yard],
};
