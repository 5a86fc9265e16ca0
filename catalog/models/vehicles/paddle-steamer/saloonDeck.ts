import {
  addMirrorX,
  addMirrorZ,
  brick,
  mirrorX,
  mirrorZ,
  plate,
  repeatGroup,
  splitSteps,
  stage,
  step,
  windowFrame,
} from '../../../authoring';
import {
  ARCH_OFFSET_PLATES,
  bay,
  CAPITAL_OFFSET_PLATES,
  createArcadeSteps,
  createDeckPlates,
  createEndBay,
  stackTwoCourses,
} from './arcades';
import { BAY_LENGTH_STUDS, SALOON_DECK_Y, STERN_Z, TOP_DECK_Y } from './layout';

const LINTEL_Y = SALOON_DECK_Y + CAPITAL_OFFSET_PLATES;
const TOP_COURSE_Y = SALOON_DECK_Y + ARCH_OFFSET_PLATES;

const leftPiers = stackTwoCourses(
  repeatGroup(brick('1x2', 'white', [-3, SALOON_DECK_Y, -10]), 4, [0, 0, BAY_LENGTH_STUDS]),
);
const leftWindows = [-8, -6].flatMap((z) =>
  repeatGroup(windowFrame('1x2', 'darkBlue', [-3, SALOON_DECK_Y, z], 'left'), 3, [
    0,
    0,
    BAY_LENGTH_STUDS,
  ]),
);
const rearWall = addMirrorX([
  stackTwoCourses(brick('1x1', 'white', [-3, SALOON_DECK_Y, -11])),
  windowFrame('2x1', 'darkBlue', [-2, SALOON_DECK_Y, -11], 'back'),
]);
const frontWall = mirrorZ(rearWall);
const lintels = [
  addMirrorZ([
    plate('6x1', 'white', [-3, LINTEL_Y, -11]),
    addMirrorX(plate('1x6', 'white', [-3, LINTEL_Y, -10])),
  ]),
  addMirrorX(plate('1x8', 'white', [-3, LINTEL_Y, -4])),
];
const topCourse = [
  addMirrorZ([
    brick('4x1', 'white', [-2, TOP_COURSE_Y, -11]),
    addMirrorX(brick('1x8', 'white', [-3, TOP_COURSE_Y, -11])),
  ]),
  addMirrorX(brick('1x6', 'white', [-3, TOP_COURSE_Y, -3])),
];

export const saloonDeck = stage(
  'Saloon deck',
  splitSteps(
    [
      'Lay the red saloon deck over the engine room.',
      'Carry it forward over the arches and the boilers.',
    ],
    createDeckPlates('red', SALOON_DECK_Y),
  ),
  createArcadeSteps({
    side: 'left',
    floorY: SALOON_DECK_Y,
    firstBayIndex: 0,
    bayTexts: [
      'Start the promenade at the back left corner, with a bay like those below.',
      'Add the next bay, still above the engine room.',
      'Build the middle bay of the left promenade.',
      'Keep going with a fourth bay.',
      'The fifth bay reaches the front left corner.',
    ],
    capitalText: 'Give all ten columns their brass caps.',
    archText: 'Run five arches along the left promenade.',
  }),
  step(
    'Put a bay across the stern, overlooking the wheel.',
    createEndBay([bay.railing, bay.columns], SALOON_DECK_Y, STERN_Z),
  ),
  step(
    'Cap its two columns, and arch it over.',
    createEndBay([bay.capitals, bay.arch], SALOON_DECK_Y, STERN_Z),
  ),
  step(
    "Leave three rows of studs free, then stand the saloon's rear windows between two posts.",
    rearWall,
  ),
  step("Space four piers along the saloon's left side.", leftPiers),
  step('Fill each gap with a pair of windows.', leftWindows),
  step("Space four more piers along the saloon's right side.", mirrorX(leftPiers)),
  step('Give this side its six windows too.', mirrorX(leftWindows)),
  step('Close the saloon with its front windows and their posts.', frontWall),
  splitSteps(
    [
      'Tie the windows and piers together with plates, from the back.',
      'Complete that band around the front of the saloon.',
    ],
    lintels,
  ),
  splitSteps(
    [
      'Raise the back of the saloon to the height of the arches.',
      'Bring the front of the saloon up level with it.',
    ],
    topCourse,
  ),
  createArcadeSteps({
    side: 'right',
    floorY: SALOON_DECK_Y,
    firstBayIndex: 0,
    bayTexts: [
      'Start the right promenade at the stern.',
      'Frame the first pair of saloon windows with the next bay.',
      'Build the middle bay of the right promenade.',
      'Frame the last pair of windows.',
      'Finish the row at the front right corner.',
    ],
    capitalText: 'Cap the ten new columns in brass.',
    archText: 'Run five arches along the right promenade.',
  }),
  step(
    'Put the last bay across the front, above the entrance.',
    createEndBay([bay.railing, bay.columns], SALOON_DECK_Y, 14),
  ),
  step(
    'Finish it with two caps and the last arch.',
    createEndBay([bay.capitals, bay.arch], SALOON_DECK_Y, 14),
  ),
  splitSteps(
    [
      'Roof the rear half of the saloon and its promenades.',
      'Roof the front half. This is the floor of the top deck.',
    ],
    createDeckPlates('tan', TOP_DECK_Y),
  ),
);
