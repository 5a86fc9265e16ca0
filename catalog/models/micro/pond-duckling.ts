import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createInvertedSlope,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const pond = createStage(
  'Pond',
  createStep(
    'Lay down the pond and float a lily pad in its front right corner.',
    createPlate('8x8', 'azure', [-4, 0, -4]),
    createRoundPlate('2x2', 'green', [2, 1, 2]),
  ),
  createStep(
    'Open a pink flower on the pad, and start a tall pond plant in the back left corner.',
    createRoundPlate('1x1', 'pink', [3, 2, 2]),
    createRoundBrick('1x1', 'green', [-4, 1, -4]),
  ),
  createStep(
    'Give the plant its fuzzy brown top, and leave two bubbles on the water at the front left.',
    createCone('1x1', 'brown', [-4, 4, -4]),
    createRoundTile('1x1', 'white', [-4, 1, 2]),
    createRoundTile('1x1', 'white', [-2, 1, 3]),
  ),
);

const duckling = createStage(
  'Duckling',
  createStep(
    'Set the belly in the middle of the pond, leaning out on all four sides.',
    addMirrorZ(createInvertedSlope('2x2', 'yellow', [-1, 1, -3], 'back')),
    addMirrorX(createInvertedSlope('2x2', 'yellow', [-2, 1, -1], 'left')),
  ),
  createStep(
    'Build the body along the middle: the tail tips up behind, and the chest slopes forward.',
    createInvertedSlope('2x2', 'yellow', [-1, 4, -4], 'back'),
    createBrick('2x3', 'yellow', [-1, 4, -2]),
    createSlope('2x2', 'yellow', [-1, 4, 1], 'front'),
  ),
  createStep(
    'Fold a wing against each side, with its tip toward the tail.',
    addMirrorX(createSlope('1x3', 'lightOrange', [-2, 4, -2], 'back')),
  ),
  createStep(
    'Give the tail its point, smooth the back, and put a round neck above the chest.',
    createSlope('2x1', 'yellow', [-1, 7, -4], 'front'),
    createTile('2x2', 'yellow', [-1, 7, -3]),
    createRoundPlate('2x2', 'yellow', [-1, 7, 0]),
  ),
  createStep(
    'Start the head on the neck, with the orange bill sticking out in front.',
    createPlate('2x2', 'yellow', [-1, 8, -1]),
    createPlate('2x3', 'orange', [-1, 8, 1]),
  ),
  createStep(
    'Lock the bill in with the cheeks, and smooth over its tip.',
    createPlate('2x3', 'yellow', [-1, 9, -1]),
    createTile('2x2', 'orange', [-1, 9, 2]),
  ),
  createStep(
    'Raise the back of the head, then stack two black plates in front of it for the eyes.',
    createBrick('2x1', 'yellow', [-1, 10, -1]),
    repeatGroup(createPlate('2x1', 'black', [-1, 10, 0]), 2, [0, 1, 0]),
  ),
  createStep(
    'Put a white twinkle on top of the eyes, and slope the face down to the bill.',
    repeatGroup(createPlate('2x1', 'yellow', [-1, 10, 1]), 2, [0, 1, 0]),
    createPlate('2x1', 'white', [-1, 12, 0]),
    createSlope('2x1', 'yellow', [-1, 12, 1], 'front'),
  ),
  createStep(
    'Crown the head with a little tuft of fluff. Your duckling is ready to paddle.',
    createJumper('2x2', 'yellow', [-1, 13, -1]),
    createSlope('1x1', 'lightOrange', [-0.5, 14, -0.5], 'front'),
  ),
);

export const model: ModelSource = {
  title: 'Pond Duckling',
  description: 'A yellow duckling paddles past a water lily, on a pond that fits in your palm.',
  bestCorner: 'frontLeft',
  stages: [pond, duckling],
};
