import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  createTile,
  type ModelSource,
  type Piece,
  type Position,
  repeatAround,
  repeatGroup,
  rotateGroup,
  type Size,
} from '../../authoring';

const STRIPE_Y = 4;
const SOIL_Y = 5;
const RIM_Y = 8;
const BRANCH_Y = 14;
const ARM_Y = 17;
const FLOWER_Y = 29;

function createStem(size: Size, position: Position, brickCount: number): Piece[] {
  return repeatGroup(createRoundBrick(size, 'lime', position), brickCount, [0, 3, 0]);
}

const leftBranch = [
  createRoundBrick('1x1', 'lime', [-1, BRANCH_Y, -1]),
  createInvertedSlope('3x1', 'lime', [-3, BRANCH_Y, 0], 'left'),
];
const leftArm = [
  createStem('1x1', [-3, ARM_Y, 0], 2),
  createRoundPlate('1x1', 'pink', [-3, ARM_Y + 6, 0]),
];

const pot = createStage(
  'Pot',
  createStep(
    'Stand the bottom of the pot on its white saucer, leaning out to the back and the front.',
    createPlate('4x4', 'white', [-2, 0, -2]),
    addMirrorZ(addMirrorX(createInvertedSlope('2x2', 'orange', [-2, 1, -2], 'back'))),
  ),
  createStep(
    'Give the pot a white stripe, and heap the soil in the middle.',
    createPlate('4x4', 'white', [-2, STRIPE_Y, -2]),
    createBrick('2x2', 'brown', [-1, SOIL_Y, -1]),
  ),
  createStep(
    'Wrap the sides of the pot around the soil.',
    repeatAround(createBrick('3x1', 'orange', [-2, SOIL_Y, -2])),
  ),
  createStep(
    'Smooth over the rim, so that each tile covers a seam below.',
    repeatAround(createTile('3x1', 'orange', [-1, RIM_Y, -2])),
  ),
);

const cactus = createStage(
  'Cactus',
  createStep('Plant the trunk in the soil.', createStem('2x2', [-1, RIM_Y, -1], 2)),
  createStep('Reach a branch out to the left, with a round brick behind it.', leftBranch),
  createStep(
    'Reach another branch out to the right, with its round brick in front.',
    rotateGroup(leftBranch, 2),
  ),
  createStep(
    'Grow the trunk tall. It holds both branches tight.',
    createStem('2x2', [-1, ARM_Y, -1], 4),
  ),
  createStep(
    'Raise an arm at the tip of each branch, and top it with a pink bud.',
    leftArm,
    rotateGroup(leftArm, 2),
  ),
  createStep(
    'Spread four petals on top like a pinwheel, and join them with a yellow center. No watering needed!',
    repeatAround(createPlate('2x1', 'pink', [0, FLOWER_Y, -1])),
    createRoundPlate('2x2', 'yellow', [-1, FLOWER_Y + 1, -1]),
  ),
);

export const model: ModelSource = {
  title: 'Flowering Cactus',
  description:
    'A windowsill cactus waves both arms from its striped clay pot, with a big pink flower for a hat.',
  stages: [pot, cactus],
};
