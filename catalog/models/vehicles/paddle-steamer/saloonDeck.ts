import {
  addMirrorX,
  addMirrorZ,
  type Color,
  createBrick,
  createPlate,
  createStage,
  createStep,
  createWindowFrame,
  mirrorX,
  mirrorZ,
  type Piece,
  repeatGroup,
  splitSteps,
} from '../../../authoring';
import {
  ARCH_OFFSET_PLATES,
  bay,
  CAPITAL_OFFSET_PLATES,
  createArcadeSteps,
  createEndBay,
  stackTwoCourses,
} from './arcades';
import {
  BAY_LENGTH_STUDS,
  FRONT_ROW_Z,
  LEFT_EDGE_X,
  SALOON_DECK_Y,
  STERN_Z,
  TOP_DECK_Y,
} from './layout';

const LINTEL_Y = SALOON_DECK_Y + CAPITAL_OFFSET_PLATES;
const TOP_COURSE_Y = SALOON_DECK_Y + ARCH_OFFSET_PLATES;

const leftPiers = stackTwoCourses(
  repeatGroup(createBrick('1x2', 'white', [-3, SALOON_DECK_Y, -10]), 4, [0, 0, BAY_LENGTH_STUDS]),
);
const leftWindows = [-8, -6].flatMap((z) =>
  repeatGroup(createWindowFrame('1x2', 'darkBlue', [-3, SALOON_DECK_Y, z], 'left'), 3, [
    0,
    0,
    BAY_LENGTH_STUDS,
  ]),
);
const rearWall = addMirrorX([
  stackTwoCourses(createBrick('1x1', 'white', [-3, SALOON_DECK_Y, -11])),
  createWindowFrame('2x1', 'darkBlue', [-2, SALOON_DECK_Y, -11], 'back'),
]);
const frontWall = mirrorZ(rearWall);
const lintels = [
  addMirrorZ([
    createPlate('6x1', 'white', [-3, LINTEL_Y, -11]),
    addMirrorX(createPlate('1x6', 'white', [-3, LINTEL_Y, -10])),
  ]),
  addMirrorX(createPlate('1x8', 'white', [-3, LINTEL_Y, -4])),
];
const topCourse = [
  addMirrorZ([
    createBrick('4x1', 'white', [-2, TOP_COURSE_Y, -11]),
    addMirrorX(createBrick('1x8', 'white', [-3, TOP_COURSE_Y, -11])),
  ]),
  addMirrorX(createBrick('1x6', 'white', [-3, TOP_COURSE_Y, -3])),
];

/** The plates of an upper deck. Their seams fall inside the arches' spans, which bonds the bays. */
function createDeckPlates(color: Color, floorY: number): Piece[] {
  const y = floorY - 1;
  return [
    ...repeatGroup(
      [
        createPlate('6x8', color, [LEFT_EDGE_X, y, STERN_Z]),
        createPlate('4x8', color, [1, y, STERN_Z]),
      ],
      2,
      [0, 0, 14],
    ),
    createPlate('4x6', color, [LEFT_EDGE_X, y, -7]),
    createPlate('6x6', color, [-1, y, -7]),
    createPlate('4x8', color, [LEFT_EDGE_X, y, 7]),
    createPlate('6x8', color, [-1, y, 7]),
  ];
}

export const saloonDeck = createStage(
  'Middle deck',
  splitSteps(
    [
      'Lay the red middle deck over the engine room.',
      'Carry it forward over the arches and the boilers.',
    ],
    createDeckPlates('red', SALOON_DECK_Y),
  ),
  createArcadeSteps({
    side: 'left',
    floorY: SALOON_DECK_Y,
    firstBayIndex: 0,
    bayTexts: [
      'Passengers stroll around this deck. Start its railing at the back left corner, like the ones below.',
      'Add the next railing and its columns, still above the engine room.',
      'The third set goes in the middle of the left side.',
      'Keep going with a fourth.',
      'The fifth railing reaches the front left corner.',
    ],
    capitalTexts: [
      'Give the five columns nearest the stern their yellow caps.',
      'Cap the other five, toward the bow.',
    ],
    archTexts: [
      'Run three arches along the tops of the columns, starting at the stern.',
      'Two more arches finish the row.',
    ],
  }),
  createStep(
    'Put a railing and two columns across the stern, where people can watch the wheel.',
    createEndBay([bay.railing, bay.columns], SALOON_DECK_Y, STERN_Z),
  ),
  createStep(
    'Cap those two columns, and join them with an arch.',
    createEndBay([bay.capitals, bay.arch], SALOON_DECK_Y, STERN_Z),
  ),
  createStep(
    "Leave three rows of studs free, then stand the dining room's back windows between two posts.",
    rearWall,
  ),
  createStep("Space four wide posts along the dining room's left side.", leftPiers),
  createStep('Fill each gap with a pair of windows.', leftWindows),
  createStep(
    'Stand four more wide posts on the right, straight across from the first four.',
    mirrorX(leftPiers),
  ),
  createStep('Give this side its six windows too.', mirrorX(leftWindows)),
  createStep('Close the dining room with its front windows and their posts.', frontWall),
  splitSteps(
    [
      'Tie the windows and posts together with a thin white band, starting at the back.',
      'Complete that band around the front of the room.',
    ],
    lintels,
  ),
  splitSteps(
    [
      'Raise the back of the dining room to the height of the arches.',
      'Bring the front of the room up level with it.',
    ],
    topCourse,
  ),
  createArcadeSteps({
    side: 'right',
    floorY: SALOON_DECK_Y,
    firstBayIndex: 0,
    bayTexts: [
      'Now for the right edge of this deck. Start its railing and columns at the stern.',
      'The next railing goes outside the first pair of side windows.',
      'Line the third one up with the middle pair.',
      'Put a fourth outside the last pair of windows.',
      'Finish the row at the front right corner.',
    ],
    capitalTexts: [
      'Top the back five of the new columns with yellow caps.',
      'Put caps on the front five too.',
    ],
    archTexts: [
      'Link the columns with three arches, from the stern forward.',
      'Add the last two arches, to match the left side.',
    ],
  }),
  createStep(
    'Put one more railing and its columns across the front, above the entrance.',
    createEndBay([bay.railing, bay.columns], SALOON_DECK_Y, FRONT_ROW_Z),
  ),
  createStep(
    'Finish it with two caps and the last arch.',
    createEndBay([bay.capitals, bay.arch], SALOON_DECK_Y, FRONT_ROW_Z),
  ),
  splitSteps(
    [
      'Roof the back half of the dining room and its walkways.',
      'Roof the front half. This is the floor of the top deck.',
    ],
    createDeckPlates('tan', TOP_DECK_Y),
  ),
);
