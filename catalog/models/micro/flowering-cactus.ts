import {
  addMirrorX,
  addMirrorZ,
  brick,
  invertedSlope,
  type ModelSource,
  type Piece,
  plate,
  type Position,
  repeatAround,
  repeatGroup,
  rotateGroup,
  roundBrick,
  roundPlate,
  type Size,
  stage,
  step,
  tile,
} from '../../authoring';

const STRIPE_Y = 4;
const SOIL_Y = 5;
const RIM_Y = 8;
const BRANCH_Y = 14;
const ARM_Y = 17;
const FLOWER_Y = 29;

function createStem(size: Size, position: Position, brickCount: number): Piece[] {
  return repeatGroup(roundBrick(size, 'lime', position), brickCount, [0, 3, 0]);
}

const leftBranch = [
  roundBrick('1x1', 'lime', [-1, BRANCH_Y, -1]),
  invertedSlope('3x1', 'lime', [-3, BRANCH_Y, 0], 'left'),
];
const leftArm = [
  createStem('1x1', [-3, ARM_Y, 0], 2),
  roundPlate('1x1', 'pink', [-3, ARM_Y + 6, 0]),
];

const pot = stage(
  'Pot',
  step(
    'Stand the bottom of the pot on its white saucer, leaning out to the back and the front.',
    plate('4x4', 'white', [-2, 0, -2]),
    addMirrorZ(addMirrorX(invertedSlope('2x2', 'orange', [-2, 1, -2], 'back'))),
  ),
  step(
    'Give the pot a white stripe, and heap the soil in the middle.',
    plate('4x4', 'white', [-2, STRIPE_Y, -2]),
    brick('2x2', 'brown', [-1, SOIL_Y, -1]),
  ),
  step(
    'Wrap the sides of the pot around the soil.',
    repeatAround(brick('3x1', 'orange', [-2, SOIL_Y, -2])),
  ),
  step(
    'Smooth over the rim, so that each tile covers a seam below.',
    repeatAround(tile('3x1', 'orange', [-1, RIM_Y, -2])),
  ),
);

const cactus = stage(
  'Cactus',
  step('Plant the trunk in the soil.', createStem('2x2', [-1, RIM_Y, -1], 2)),
  step('Reach a branch out to the left, with a round brick behind it.', leftBranch),
  step(
    'Reach another branch out to the right, with its round brick in front.',
    rotateGroup(leftBranch, 2),
  ),
  step('Grow the trunk tall. It holds both branches tight.', createStem('2x2', [-1, ARM_Y, -1], 4)),
  step(
    'Raise an arm at the tip of each branch, and top it with a pink bud.',
    leftArm,
    rotateGroup(leftArm, 2),
  ),
  step(
    'Spread four petals on top like a pinwheel, and join them with a yellow center. No watering needed!',
    repeatAround(plate('2x1', 'pink', [0, FLOWER_Y, -1])),
    roundPlate('2x2', 'yellow', [-1, FLOWER_Y + 1, -1]),
  ),
);

export const model: ModelSource = {
  title: 'Flowering Cactus',
  description:
    'A windowsill cactus waves both arms from its striped clay pot, with a big pink flower for a hat.',
  stages: [pot, cactus],
};
