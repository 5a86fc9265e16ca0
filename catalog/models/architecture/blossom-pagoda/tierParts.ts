import {
  addMirrorX,
  createBrick,
  createCone,
  createCornerPlate,
  createCornerSlope,
  createPlate,
  createRoundBrick,
  createWindowFrame,
  fillArea,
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

export const WALL_HEIGHT_PLATES = 9;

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

export function createRoom(width: number, y: number): Room {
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
export function createSmallRoom(y: number): SmallRoom {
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

/** A roof that extends two studs past a room `width` studs wide, whose floor is at `roomY`. */
export function createRoof(width: number, roomY: number): Roof {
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
