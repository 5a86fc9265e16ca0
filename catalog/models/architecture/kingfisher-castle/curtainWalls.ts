import {
  createBrick,
  createInvertedSlope,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillArea,
  type Group,
  mirrorX,
  repeatGroup,
  rotateGroup,
  selectLevels,
  splitSteps,
  translateGroup,
} from '../../../authoring';
import { getStoneColor, GROUND_Y } from './masonry';
import { createRoseBush } from './ornaments';

const CORBEL_Y = GROUND_Y + 9;
const WALK_Y = GROUND_Y + 12;
const CAP_Y = WALK_Y + 4;

const merlon = [
  createBrick('1x1', 'lightGray', [1, WALK_Y + 1, 1]),
  createSlope('1x1', 'darkGray', [1, CAP_Y, 1], 'front'),
];

/** A wall from x = 0 that faces front. Each of `bannerXs` is the left edge of a two-stud banner. */
function createWall(length: number, bannerXs: readonly number[]): Group {
  const corbels = repeatGroup(
    createInvertedSlope('2x2', 'lightGray', [1, CORBEL_Y, 0], 'front'),
    length / 4,
    [4, 0, 0],
  );
  const banners = bannerXs.map((x) => [
    createBrick('2x1', 'yellow', [x, GROUND_Y + 3, 0]),
    repeatGroup(createBrick('2x1', 'orange', [x, GROUND_Y + 6, 0]), 2, [0, 3, 0]),
  ]);
  const stones = fillArea('brick', `${length}x1`, getStoneColor, [0, GROUND_Y, 0], {
    courseCount: 4,
    maxLength: 4,
    around: [corbels, banners],
  });
  return [
    stones,
    banners,
    corbels,
    fillArea('plate', `${length}x2`, 'tan', [0, WALK_Y, 0], { on: [stones, corbels] }),
    repeatGroup(merlon, length / 2, [2, 0, 0]),
  ];
}

const leftWall = translateGroup(rotateGroup(createWall(16, [3, 11]), 3), [-10, 0, -9]);
const rightWall = translateGroup(rotateGroup(createWall(20, [3, 15]), 1), [10, 0, 7]);
const frontLeftWall = translateGroup(createWall(4, []), [-9, 0, 8]);
const frontRightWall = mirrorX(frontLeftWall);

export const leftRampart = createStage(
  'Left wall',
  createStep(
    "Before the wall goes up, plant two rose bushes near the island's left edge.",
    [-6, 0].map((z) => createRoseBush([-13, GROUND_Y, z])),
  ),
  createStep(
    'Start a wall with a dark row that runs forward from the keep, down the left side of the island.',
    selectLevels(leftWall, GROUND_Y),
  ),
  createStep(
    'Lay the next row, with two yellow bricks for the fringes of the banners.',
    selectLevels(leftWall, GROUND_Y + 3),
  ),
  createStep(
    'Go along again, with orange over each yellow fringe.',
    selectLevels(leftWall, GROUND_Y + 6),
  ),
  splitSteps(
    [
      "At the back, lean two supports out toward the moat, with the banner's top between them.",
      'Add two more supports around the front banner.',
    ],
    selectLevels(leftWall, CORBEL_Y),
  ),
  createStep("Lay the guards' walkway over the supports.", selectLevels(leftWall, WALK_Y)),
  createStep(
    'Pave the inner half of the walkway.',
    repeatGroup(createTile('1x4', 'tan', [-11, WALK_Y + 1, -9]), 4, [0, 0, 4]),
  ),
  createStep(
    'Line its outer edge with battlements, a stud apart.',
    selectLevels(leftWall, WALK_Y + 1),
  ),
  createStep(
    'Cap every battlement with a dark stone that slopes toward the moat.',
    selectLevels(leftWall, CAP_Y),
  ),
);

export const frontLeftWallSteps = [
  createStep(
    'Stack a short wall that runs right from the watchtower.',
    selectLevels(frontLeftWall, GROUND_Y, CORBEL_Y),
  ),
  createStep(
    'Lean a support forward from it, with a small brick on either side.',
    selectLevels(frontLeftWall, CORBEL_Y),
  ),
  createStep(
    'Give it a walkway and two capped battlements.',
    selectLevels(frontLeftWall, WALK_Y, CAP_Y + 1),
  ),
];

export const rightRampart = createStage(
  'Right wall',
  createStep(
    'Stack a matching short wall on the right of the gatehouse.',
    selectLevels(frontRightWall, GROUND_Y, CORBEL_Y),
  ),
  createStep(
    'Lean its support toward the moat, between two small bricks.',
    selectLevels(frontRightWall, CORBEL_Y),
  ),
  createStep(
    'Top it with a walkway and a pair of capped battlements.',
    selectLevels(frontRightWall, WALK_Y, CAP_Y + 1),
  ),
  createStep(
    "Run the right wall's dark bottom row forward from the star tower.",
    selectLevels(rightWall, GROUND_Y),
  ),
  createStep(
    'Add a light gray row, with yellow fringes for two more banners.',
    selectLevels(rightWall, GROUND_Y + 3),
  ),
  splitSteps(
    [
      'Start the third row at the back, with orange over the yellow fringe.',
      'Fill the stretch between the banners.',
      'Run the row on to the front, through the other banner.',
    ],
    selectLevels(rightWall, GROUND_Y + 6),
  ),
  splitSteps(
    [
      "At the back, lean two supports out to the right, with the banner's top between them.",
      'Add two more supports along the middle of the wall.',
      'End the row with the top of the front banner and one last support.',
    ],
    selectLevels(rightWall, CORBEL_Y),
  ),
  createStep('Top the right wall with its walkway.', selectLevels(rightWall, WALK_Y)),
  createStep(
    'Pave the side that faces the courtyard.',
    repeatGroup(createTile('1x4', 'tan', [10, WALK_Y + 1, -13]), 5, [0, 0, 4]),
  ),
  createStep(
    'Space ten battlements along the edge over the moat.',
    selectLevels(rightWall, WALK_Y + 1),
  ),
  createStep('Give all ten their sloping caps.', selectLevels(rightWall, CAP_Y)),
);
