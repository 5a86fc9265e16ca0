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
const HIP_Y = 2;
const BELLY_Y = 5;
const SHOULDER_Y = 8;
const SCARF_Y = 11;
const BEAK_Y = 12;
const EYE_Y = 15;
const BROW_Y = 18;

const body = createStage(
  'Body',
  createStep(
    'Lay down the ice, and stack the tail at its back edge, two studs from the left.',
    createPlate('8x6', 'white', [-3, 0, -1]),
    createPlate('3x2', 'black', [-1, 1, -1]),
    createSlope('3x2', 'black', [-1, HIP_Y, -1], 'back'),
  ),
  createStep(
    'Plant two big orange feet in front of the tail, one stud apart.',
    addMirrorX(createPlate('2x4', 'orange', [-2, 1, 1]), CENTER_X),
  ),
  createStep(
    'Set the white tummy on the feet, between two black sides. Let the toes peek out.',
    addMirrorX(createBrick('1x3', 'black', [-2, HIP_Y, 0]), CENTER_X),
    createBrick('3x2', 'white', [-1, HIP_Y, 2]),
  ),
  createStep(
    'Make the back, the sides and the tummy one brick taller.',
    createBrick('3x1', 'black', [-1, BELLY_Y, 0]),
    addMirrorX(createBrick('1x3', 'black', [-2, BELLY_Y, 0]), CENTER_X),
    createBrick('3x2', 'white', [-1, BELLY_Y, 2]),
  ),
  createStep(
    'Run the shoulders all the way across the back.',
    createBrick('2x1', 'black', [-2, SHOULDER_Y, 0]),
    createBrick('3x1', 'black', [0, SHOULDER_Y, 0]),
  ),
  createStep(
    'Stick a flipper out on each side, and round off the top of the tummy.',
    addMirrorX(createSlope('2x2', 'black', [-3, SHOULDER_Y, 1], 'left'), CENTER_X),
    createSlope('3x2', 'white', [-1, SHOULDER_Y, 2], 'front'),
  ),
  createStep(
    'Wrap a red scarf around the neck, with its end flying out at the back right.',
    createPlate('1x3', 'red', [-2, SCARF_Y, 0]),
    createPlate('6x1', 'red', [-1, SCARF_Y, 0]),
    createPlate('4x2', 'red', [-1, SCARF_Y, 1]),
  ),
);

const head = createStage(
  'Head',
  createStep(
    'Start the head on the back two rows of the scarf.',
    createBrick('2x2', 'black', [-2, BEAK_Y, 0]),
    createBrick('3x2', 'black', [0, BEAK_Y, 0]),
  ),
  createStep(
    'Poke the orange beak out between two white cheeks.',
    addMirrorX(createBrick('2x1', 'white', [-2, BEAK_Y, 2]), CENTER_X),
    createSlope('1x2', 'orange', [0, BEAK_Y, 2], 'front'),
  ),
  createStep(
    'Raise the back of the head, with the longer brick on the left this time.',
    createBrick('3x2', 'black', [-2, EYE_Y, 0]),
    createBrick('2x2', 'black', [1, EYE_Y, 0]),
  ),
  createStep(
    'Line up the eyes across the face: white, black, white, black, white.',
    addMirrorX(
      [createBrick('1x1', 'white', [-2, EYE_Y, 2]), createBrick('1x1', 'black', [-1, EYE_Y, 2])],
      CENTER_X,
    ),
    createBrick('1x1', 'white', [0, EYE_Y, 2]),
  ),
  createStep(
    'Put a white brow over each eye, and cover the rest of the head in black.',
    addMirrorX(createPlate('2x2', 'black', [-2, BROW_Y, 0]), CENTER_X),
    createPlate('1x3', 'black', [0, BROW_Y, 0]),
    addMirrorX(createPlate('2x1', 'white', [-2, BROW_Y, 2]), CENTER_X),
  ),
  createStep(
    'Round off the top of the head. Your penguin is ready to waddle!',
    addMirrorX(createSlope('2x3', 'black', [-2, BROW_Y + 1, 0], 'left'), CENTER_X),
    createBrick('1x3', 'black', [0, BROW_Y + 1, 0]),
  ),
);

export const model: ModelSource = {
  title: 'Cozy Penguin',
  description:
    'A plump penguin stands on the ice, its red scarf flying in the wind. It takes only plain pieces from a mixed tub.',
  stages: [body, head],
};
