import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createCornerPlate,
  createCornerSlope,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  createWindowFrame,
  fillArea,
  fillRing,
  fillSlopeRow,
  type Group,
  mirrorZ,
  type Piece,
  repeatAround,
  repeatGroup,
  rotateGroup,
} from '../../../authoring';

type Room = Record<
  'backPosts' | 'backWall' | 'leftWall' | 'rightWall' | 'frontWall' | 'frontPosts',
  Group
>;
type SmallRoom = Record<'backPosts' | 'windows' | 'beamsAndFrontPosts' | 'eaves', Group>;
type Roof = Record<'tips' | 'corners' | 'sides', Group>;

const HALL_Y = 5;
const SECOND_TIER_Y = 18;
const THIRD_TIER_Y = 31;
const TOP_TIER_Y = 44;
const WALL_HEIGHT_PLATES = 9;

function createPosts(width: number, y: number): Piece[] {
  return addMirrorX(
    repeatGroup(createRoundBrick('1x1', 'red', [-width / 2, y, -width / 2]), 3, [0, 3, 0]),
  );
}

/** The back wall between two posts: a window flanked by plaster, under a red beam. */
function createWall(width: number, y: number): Group {
  const edge = -width / 2;
  const frame = createWindowFrame('2x1', 'red', [-1, y, edge], 'back');
  return [
    frame,
    fillArea('brick', `${width - 2}x1`, 'white', [edge + 1, y, edge], {
      courseCount: 2,
      around: frame,
    }),
    createBrick(`${width - 2}x1`, 'red', [edge + 1, y + 6, edge]),
  ];
}

function createRoom(width: number, y: number): Room {
  const backPosts = createPosts(width, y);
  const backWall = createWall(width, y);
  return {
    backPosts,
    backWall,
    leftWall: rotateGroup(backWall, 1),
    rightWall: rotateGroup(backWall, 3),
    frontWall: mirrorZ(backWall),
    frontPosts: mirrorZ(backPosts),
  };
}

/** A 4 × 4 room, whose walls are no wider than their windows. */
function createSmallRoom(y: number): SmallRoom {
  const backPosts = createPosts(4, y);
  return {
    backPosts,
    windows: repeatAround(createWindowFrame('2x1', 'white', [-1, y, 1], 'front')),
    beamsAndFrontPosts: [
      repeatAround(createBrick('2x1', 'red', [-1, y + 6, 1])),
      mirrorZ(backPosts),
    ],
    eaves: createPlate('8x8', 'red', [-4, y + WALL_HEIGHT_PLATES, -4]),
  };
}

/** Tiles for eaves that extend two studs past a room `width` studs wide, whose floor is at `roomY`. */
function createRoof(width: number, roomY: number): Roof {
  const edge = -width / 2;
  const y = roomY + WALL_HEIGHT_PLATES + 1;
  const tip = [
    createCornerPlate('darkGray', [edge - 2, y, edge - 2], 'backLeft'),
    createCone('1x1', 'yellow', [edge - 2, y + 1, edge - 2]),
  ];
  return {
    tips: repeatAround(tip),
    corners: repeatAround(createCornerSlope('darkGray', [edge - 1, y, edge - 1], 'backLeft')),
    sides: repeatAround(
      fillSlopeRow(`${width - 2}x3`, 'darkGray', [edge + 1, y, edge - 2], 'back'),
    ),
  };
}

const hallRoom = createRoom(8, HALL_Y);
const hallRoof = createRoof(8, HALL_Y);

export const hall = createStage(
  'Hall',
  createStep(
    'Start the hall with a red post near each back corner of the platform, one stud in.',
    hallRoom.backPosts,
  ),
  createStep(
    'Between the posts, build a white wall with a red window, and lay a beam on top.',
    hallRoom.backWall,
  ),
  createStep('Build the same wall down the left side.', hallRoom.leftWall),
  createStep('Make a third one on the right, facing it.', hallRoom.rightWall),
  createStep('Close the hall with a fourth wall across the front.', hallRoom.frontWall),
  createStep('Stack a post in each of the two empty corners.', hallRoom.frontPosts),
  createStep(
    'Cover the hall with four red plates that stick out two studs past every wall.',
    repeatAround(createPlate('6x6', 'red', [0, HALL_Y + WALL_HEIGHT_PLATES, 0])),
  ),
  createStep(
    'Join the four plates with a square of bricks in the middle.',
    fillRing('brick', '6x6', 'red', [-3, SECOND_TIER_Y - 3, -3]),
  ),
  createStep(
    "A pagoda's roof turns up at the corners. Give each corner a golden tip.",
    hallRoof.tips,
  ),
  createStep('Tuck a corner slope just inside each tip.', hallRoof.corners),
  createStep(
    "Fill in all four sides with long, low slopes. That's the first of four roofs.",
    hallRoof.sides,
  ),
);

const secondRoom = createRoom(6, SECOND_TIER_Y);
const secondRoof = createRoof(6, SECOND_TIER_Y);

export const secondTier = createStage(
  'Second floor',
  createStep(
    'The second floor stands on the red square. Stack a post on each of its back corners.',
    secondRoom.backPosts,
  ),
  createStep(
    'Fit a narrower wall between these posts, with its window and beam.',
    secondRoom.backWall,
  ),
  createStep('Turn the corner and build the left wall.', secondRoom.leftWall),
  createStep('Put the right wall straight across from it.', secondRoom.rightWall),
  createStep('Add the front wall, so that a window looks out each way.', secondRoom.frontWall),
  createStep('Finish this room with its two front posts.', secondRoom.frontPosts),
  createStep(
    'Lay the base of the next roof like a pinwheel, with a small hole in the middle.',
    repeatAround(createPlate('6x4', 'red', [-5, SECOND_TIER_Y + WALL_HEIGHT_PLATES, 1])),
  ),
  createStep(
    'Cover the hole with two bricks that lock the pinwheel together.',
    addMirrorZ(createBrick('4x2', 'red', [-2, THIRD_TIER_Y - 3, 0])),
  ),
  createStep('Put a golden tip on each corner of the pinwheel.', secondRoof.tips),
  createStep('Nestle a corner slope against each of the new tips.', secondRoof.corners),
  createStep('One wide slope on each side finishes the second roof.', secondRoof.sides),
);

const thirdRoom = createSmallRoom(THIRD_TIER_Y);
const thirdRoof = createRoof(4, THIRD_TIER_Y);

export const thirdTier = createStage(
  'Third floor',
  createStep(
    'The third floor is smaller still. Begin with its two back posts.',
    thirdRoom.backPosts,
  ),
  createStep(
    'Up here the walls are all window. Stand a white one on each side.',
    thirdRoom.windows,
  ),
  createStep(
    'Put a short beam on each window, and stack the two front posts.',
    thirdRoom.beamsAndFrontPosts,
  ),
  createStep('Center one big plate on the room to carry the third roof.', thirdRoom.eaves),
  createStep('Tip its four corners in gold, like the roofs below.', thirdRoof.tips),
  createStep('Set the corner slopes next, each running down toward a tip.', thirdRoof.corners),
  createStep('Slip a narrow slope into each gap between them.', thirdRoof.sides),
);

const topRoom = createSmallRoom(TOP_TIER_Y);
const topRoof = createRoof(4, TOP_TIER_Y);
const PEAK_Y = TOP_TIER_Y + WALL_HEIGHT_PLATES + 4;
const backPeak = addMirrorX(createCornerSlope('darkGray', [-2, PEAK_Y, -2], 'backLeft'));

export const topTier = createStage(
  'Top floor',
  createStep('One floor to go! Stack its back posts on top of the slopes.', topRoom.backPosts),
  createStep(
    'Stand the last four windows, one facing each way. They have the best view.',
    topRoom.windows,
  ),
  createStep(
    'Top these windows with beams, and fill the front corners with posts.',
    topRoom.beamsAndFrontPosts,
  ),
  createStep('Cover the top room with the other big red plate.', topRoom.eaves),
  createStep('The last four golden tips go on its corners.', topRoof.tips),
  createStep('Back each one with a corner slope, just as you did below.', topRoof.corners),
  createStep('Close the gap in each side of the top roof.', topRoof.sides),
  createStep('Start the peak with two corner slopes at the back.', backPeak),
  createStep(
    'Close the peak, and join it with a golden disk.',
    mirrorZ(backPeak),
    createRoundPlate('2x2', 'yellow', [-1, PEAK_Y + 3, -1]),
  ),
  createStep(
    'Raise the tall golden point on the very top.',
    createCone('2x2', 'yellow', [-1, PEAK_Y + 4, -1]),
    repeatGroup(createRoundPlate('1x1', 'yellow', [-0.5, PEAK_Y + 10, -0.5]), 2, [0, 1, 0]),
    createCone('1x1', 'yellow', [-0.5, PEAK_Y + 12, -0.5]),
  ),
);
