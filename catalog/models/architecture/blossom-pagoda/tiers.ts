import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createCornerSlope,
  createPlate,
  createRoundPlate,
  createStage,
  createStep,
  fillRing,
  mirrorZ,
  repeatAround,
  repeatGroup,
} from '../../../authoring';
import { createRoof, createRoom, createSmallRoom, WALL_HEIGHT_PLATES } from './tierParts';

const HALL_Y = 5;
const SECOND_TIER_Y = 18;
const THIRD_TIER_Y = 31;
const TOP_TIER_Y = 44;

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
