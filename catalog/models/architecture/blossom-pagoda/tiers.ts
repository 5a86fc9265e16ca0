import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  cornerPlate,
  cornerSlope,
  fillArea,
  fillRing,
  fillSlopeRow,
  type Group,
  mirrorZ,
  type Piece,
  plate,
  repeatAround,
  repeatGroup,
  rotateGroup,
  roundBrick,
  roundPlate,
  stage,
  step,
  type StepSource,
  windowFrame,
} from '../../../authoring';

const HALL_Y = 5;
const SECOND_TIER_Y = 18;
const THIRD_TIER_Y = 31;
const TOP_TIER_Y = 44;
const WALL_HEIGHT_PLATES = 9;

function createPosts(width: number, y: number): Piece[] {
  return addMirrorX(
    repeatGroup(roundBrick('1x1', 'red', [-width / 2, y, -width / 2]), 3, [0, 3, 0]),
  );
}

/** The back wall between two posts: a window flanked by plaster, under a red beam. */
function createWall(width: number, y: number): Group {
  const edge = -width / 2;
  const frame = windowFrame('2x1', 'red', [-1, y, edge], 'back');
  return [
    frame,
    fillArea('brick', `${width - 2}x1`, 'white', [edge + 1, y, edge], {
      courseCount: 2,
      around: frame,
    }),
    brick(`${width - 2}x1`, 'red', [edge + 1, y + 6, edge]),
  ];
}

function createRoomSteps(roomName: string, width: number, y: number): StepSource[] {
  const backWall = createWall(width, y);
  return [
    step(`Stack a red post on each back corner of the ${roomName}.`, createPosts(width, y)),
    step(
      `Between the posts, build the ${roomName}’s back wall, with a beam over its window.`,
      backWall,
    ),
    step(`Build the same wall on the left of the ${roomName}.`, rotateGroup(backWall, 1)),
    step(`Give the ${roomName} its right wall.`, rotateGroup(backWall, 3)),
    step(`Close the front of the ${roomName}.`, mirrorZ(backWall)),
    step(
      `Fill the ${roomName}’s front corners with two more posts.`,
      mirrorZ(createPosts(width, y)),
    ),
  ];
}

/** Tiles for eaves that extend two studs past a room `width` studs wide, whose floor is at `roomY`. */
function createRoofSteps(roofName: string, width: number, roomY: number): StepSource[] {
  const edge = -width / 2;
  const y = roomY + WALL_HEIGHT_PLATES + 1;
  const tip = [
    cornerPlate('darkGray', [edge - 2, y, edge - 2], 'backLeft'),
    cone('1x1', 'yellow', [edge - 2, y + 1, edge - 2]),
  ];
  return [
    step(`Turn up each corner of the ${roofName} with a golden tip.`, repeatAround(tip)),
    step(
      `Tuck a corner slope inside each tip of the ${roofName}.`,
      repeatAround(cornerSlope('darkGray', [edge - 1, y, edge - 1], 'backLeft')),
    ),
    step(
      `Sweep shallow tiles down all four sides of the ${roofName}.`,
      repeatAround(fillSlopeRow(`${width - 2}x3`, 'darkGray', [edge + 1, y, edge - 2], 'back')),
    ),
  ];
}

export const hall = stage(
  'Hall',
  createRoomSteps('hall', 8, HALL_Y),
  step(
    'Cover the hall with wide eaves, two studs past every wall.',
    repeatAround(plate('6x6', 'red', [0, HALL_Y + WALL_HEIGHT_PLATES, 0])),
  ),
  step(
    'Join the four plates with a square of bricks in the middle.',
    fillRing('brick', '6x6', 'red', [-3, SECOND_TIER_Y - 3, -3]),
  ),
  createRoofSteps('lowest roof', 8, HALL_Y),
);

export const secondTier = stage(
  'Second tier',
  createRoomSteps('second tier', 6, SECOND_TIER_Y),
  step(
    'Lay the next eaves like a pinwheel, with a small hole in the middle.',
    repeatAround(plate('6x4', 'red', [-5, SECOND_TIER_Y + WALL_HEIGHT_PLATES, 1])),
  ),
  step(
    'Cover the hole with two bricks that lock the pinwheel together.',
    addMirrorZ(brick('4x2', 'red', [-2, THIRD_TIER_Y - 3, 0])),
  ),
  createRoofSteps('second roof', 6, SECOND_TIER_Y),
);

/** A 4 × 4 room, whose walls are no wider than their windows. */
function createSmallRoomSteps(roomName: string, y: number): StepSource[] {
  return [
    step(`Stack a post on each back corner of the ${roomName}.`, createPosts(4, y)),
    step(
      `Stand a white window on each side of the ${roomName}.`,
      repeatAround(windowFrame('2x1', 'white', [-1, y, 1], 'front')),
    ),
    step(
      `Put a beam on each window, and add the ${roomName}’s front posts.`,
      repeatAround(brick('2x1', 'red', [-1, y + 6, 1])),
      mirrorZ(createPosts(4, y)),
    ),
    step(
      `Center one big plate on the ${roomName} for its eaves.`,
      plate('8x8', 'red', [-4, y + WALL_HEIGHT_PLATES, -4]),
    ),
  ];
}

export const thirdTier = stage(
  'Third tier',
  createSmallRoomSteps('third tier', THIRD_TIER_Y),
  createRoofSteps('third roof', 4, THIRD_TIER_Y),
);

const PEAK_Y = TOP_TIER_Y + WALL_HEIGHT_PLATES + 4;
const backPeak = addMirrorX(cornerSlope('darkGray', [-2, PEAK_Y, -2], 'backLeft'));

export const topTier = stage(
  'Top tier',
  createSmallRoomSteps('top tier', TOP_TIER_Y),
  createRoofSteps('top roof', 4, TOP_TIER_Y),
  step('Start the peak with two corner slopes at the back.', backPeak),
  step(
    'Close the peak, and join it with a golden disc.',
    mirrorZ(backPeak),
    roundPlate('2x2', 'yellow', [-1, PEAK_Y + 3, -1]),
  ),
  step(
    'Raise the golden spire.',
    cone('2x2', 'yellow', [-1, PEAK_Y + 4, -1]),
    repeatGroup(roundPlate('1x1', 'yellow', [-0.5, PEAK_Y + 10, -0.5]), 2, [0, 1, 0]),
    cone('1x1', 'yellow', [-0.5, PEAK_Y + 12, -0.5]),
  ),
);
