import {
  addMirrorX,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  type ModelSource,
} from '../../authoring';

const CENTER_X = 0.5;
const PAW_Y = 1;
const LEG_Y = 4;
const CHEST_Y = 7;
const NECK_Y = 10;
const CHEEK_Y = 11;
const EYE_Y = 14;
const FOREHEAD_Y = 17;

const tail = createStage(
  'Tail',
  createStep(
    'Lay down the grass, and stretch the tail along its back edge.',
    createPlate('8x6', 'green', [-2, 0, -2]),
    createBrick('6x2', 'orange', [-1, PAW_Y, -2]),
  ),
  createStep(
    'Curl the tail upward at its right end, leaning out one stud at a time.',
    createBrick('3x2', 'orange', [3, LEG_Y, -2]),
    createSlope('2x2', 'orange', [3, CHEST_Y, -2], 'left'),
    createBrick('2x2', 'orange', [5, CHEST_Y, -2]),
  ),
  createStep(
    'Give the tail its pointed white tip.',
    createSlope('2x2', 'white', [4, NECK_Y, -2], 'left'),
    createBrick('1x2', 'white', [6, NECK_Y, -2]),
    createSlope('2x2', 'white', [5, NECK_Y + 3, -2], 'left'),
  ),
);

const body = createStage(
  'Body',
  createStep(
    'Tuck the back legs against the tail, one stud apart, and put a brown paw in front of each.',
    addMirrorX(createSlope('2x2', 'orange', [-2, PAW_Y, 0], 'left'), CENTER_X),
    addMirrorX(createBrick('1x1', 'brown', [-1, PAW_Y, 2]), CENTER_X),
  ),
  createStep(
    'Bridge the back legs with two slopes that run down onto the tail.',
    createSlope('1x2', 'orange', [-1, LEG_Y, -1], 'back'),
    createSlope('2x2', 'orange', [0, LEG_Y, -1], 'back'),
  ),
  createStep(
    'Stand a front leg on each paw.',
    addMirrorX(createBrick('1x2', 'orange', [-1, LEG_Y, 1]), CENTER_X),
  ),
  createStep(
    'Lay the shoulders across the back, and puff out a white chest over the legs.',
    createBrick('3x1', 'orange', [-1, CHEST_Y, 0]),
    createSlope('3x2', 'white', [-1, CHEST_Y, 1], 'front'),
  ),
);

const head = createStage(
  'Head',
  createStep(
    'Join the shoulders and chest with the neck, and point the chin forward from its middle.',
    createPlate('3x2', 'orange', [-1, NECK_Y, 0]),
    createPlate('1x3', 'white', [0, CHEEK_Y, 0]),
  ),
  createStep(
    'Stack the snout on the chin, white and then orange, and dot its tip with a black nose.',
    createPlate('1x4', 'white', [0, CHEEK_Y + 1, 0]),
    createPlate('1x3', 'orange', [0, CHEEK_Y + 2, 0]),
    createPlate('1x1', 'black', [0, CHEEK_Y + 2, 3]),
  ),
  createStep(
    'Stick a wide, fluffy cheek out on each side of the snout.',
    addMirrorX(createBrick('3x2', 'white', [-3, CHEEK_Y, 0]), CENTER_X),
  ),
  createStep(
    'Join the cheeks with the back of the head, and slope the fur down to both sides.',
    createBrick('3x1', 'orange', [-1, EYE_Y, 0]),
    addMirrorX(createSlope('2x2', 'orange', [-3, EYE_Y, 0], 'left'), CENTER_X),
  ),
  createStep(
    'Pop in two black eyes, with orange between them.',
    addMirrorX(createBrick('1x1', 'black', [-1, EYE_Y, 1]), CENTER_X),
    createBrick('1x1', 'orange', [0, EYE_Y, 1]),
  ),
  createStep(
    'Cover the top of the head.',
    createPlate('3x2', 'orange', [-2, FOREHEAD_Y, 0]),
    createPlate('2x2', 'orange', [1, FOREHEAD_Y, 0]),
  ),
  createStep(
    'Perk up two brown-tipped ears on the back row, sloping toward each other. Shh, your fox is listening!',
    addMirrorX(
      [
        createSlope('2x1', 'orange', [-2, FOREHEAD_Y + 1, 0], 'right'),
        createPlate('1x1', 'brown', [-2, FOREHEAD_Y + 4, 0]),
      ],
      CENTER_X,
    ),
  ),
);

export const model: ModelSource = {
  title: 'Bushy-Tailed Fox',
  description:
    'A young fox sits in the grass with its ears up and its tail held high. Plain pieces from a mixed tub are all it needs.',
  stages: [tail, body, head],
};
