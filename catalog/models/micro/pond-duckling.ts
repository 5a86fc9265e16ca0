import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  invertedSlope,
  jumper,
  type ModelSource,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  stage,
  step,
  tile,
} from '../../authoring';

const pond = stage(
  'Pond',
  step(
    'Lay down the pond and float a lily pad in its front right corner.',
    plate('8x8', 'azure', [-4, 0, -4]),
    roundPlate('2x2', 'green', [2, 1, 2]),
  ),
  step(
    'Open a pink flower on the pad, and start a tall pond plant in the back left corner.',
    roundPlate('1x1', 'pink', [3, 2, 2]),
    roundBrick('1x1', 'green', [-4, 1, -4]),
  ),
  step(
    'Give the plant its fuzzy brown top, and leave two bubbles on the water at the front left.',
    cone('1x1', 'brown', [-4, 4, -4]),
    roundTile('1x1', 'white', [-4, 1, 2]),
    roundTile('1x1', 'white', [-2, 1, 3]),
  ),
);

const duckling = stage(
  'Duckling',
  step(
    'Set the belly in the middle of the pond, leaning out on all four sides.',
    addMirrorZ(invertedSlope('2x2', 'yellow', [-1, 1, -3], 'back')),
    addMirrorX(invertedSlope('2x2', 'yellow', [-2, 1, -1], 'left')),
  ),
  step(
    'Build the body along the middle: the tail tips up behind, and the chest slopes forward.',
    invertedSlope('2x2', 'yellow', [-1, 4, -4], 'back'),
    brick('2x3', 'yellow', [-1, 4, -2]),
    slope('2x2', 'yellow', [-1, 4, 1], 'front'),
  ),
  step(
    'Fold a wing against each side, with its tip toward the tail.',
    addMirrorX(slope('1x3', 'lightOrange', [-2, 4, -2], 'back')),
  ),
  step(
    'Give the tail its point, smooth the back, and put a round neck above the chest.',
    slope('2x1', 'yellow', [-1, 7, -4], 'front'),
    tile('2x2', 'yellow', [-1, 7, -3]),
    roundPlate('2x2', 'yellow', [-1, 7, 0]),
  ),
  step(
    'Start the head on the neck, with the orange bill sticking out in front.',
    plate('2x2', 'yellow', [-1, 8, -1]),
    plate('2x3', 'orange', [-1, 8, 1]),
  ),
  step(
    'Lock the bill in with the cheeks, and smooth over its tip.',
    plate('2x3', 'yellow', [-1, 9, -1]),
    tile('2x2', 'orange', [-1, 9, 2]),
  ),
  step(
    'Raise the back of the head, then stack two black plates in front of it for the eyes.',
    brick('2x1', 'yellow', [-1, 10, -1]),
    repeatGroup(plate('2x1', 'black', [-1, 10, 0]), 2, [0, 1, 0]),
  ),
  step(
    'Put a white twinkle on top of the eyes, and slope the face down to the bill.',
    repeatGroup(plate('2x1', 'yellow', [-1, 10, 1]), 2, [0, 1, 0]),
    plate('2x1', 'white', [-1, 12, 0]),
    slope('2x1', 'yellow', [-1, 12, 1], 'front'),
  ),
  step(
    'Crown the head with a little tuft of fluff. Your duckling is ready to paddle.',
    jumper('2x2', 'yellow', [-1, 13, -1]),
    slope('1x1', 'lightOrange', [-0.5, 14, -0.5], 'front'),
  ),
);

export const model: ModelSource = {
  title: 'Pond Duckling',
  description: 'A yellow duckling paddles past a water lily, on a pond that fits in your palm.',
  bestCorner: 'frontLeft',
  stages: [pond, duckling],
};
