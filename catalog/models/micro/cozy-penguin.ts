import { addMirrorX, brick, type ModelSource, plate, slope, stage, step } from '../../authoring';

const CENTER_X = 0.5;
const HIP_Y = 2;
const BELLY_Y = 5;
const SHOULDER_Y = 8;
const SCARF_Y = 11;
const BEAK_Y = 12;
const EYE_Y = 15;
const BROW_Y = 18;

const body = stage(
  'Body',
  step(
    'Lay down the ice, and stack the tail at its back edge, two studs from the left.',
    plate('8x6', 'white', [-3, 0, -1]),
    plate('3x2', 'black', [-1, 1, -1]),
    slope('3x2', 'black', [-1, HIP_Y, -1], 'back'),
  ),
  step(
    'Plant two big orange feet in front of the tail, one stud apart.',
    addMirrorX(plate('2x4', 'orange', [-2, 1, 1]), CENTER_X),
  ),
  step(
    'Set the white tummy on the feet, between two black sides. Let the toes peek out.',
    addMirrorX(brick('1x3', 'black', [-2, HIP_Y, 0]), CENTER_X),
    brick('3x2', 'white', [-1, HIP_Y, 2]),
  ),
  step(
    'Make the back, the sides and the tummy one brick taller.',
    brick('3x1', 'black', [-1, BELLY_Y, 0]),
    addMirrorX(brick('1x3', 'black', [-2, BELLY_Y, 0]), CENTER_X),
    brick('3x2', 'white', [-1, BELLY_Y, 2]),
  ),
  step(
    'Run the shoulders all the way across the back.',
    brick('2x1', 'black', [-2, SHOULDER_Y, 0]),
    brick('3x1', 'black', [0, SHOULDER_Y, 0]),
  ),
  step(
    'Stick a flipper out on each side, and round off the top of the tummy.',
    addMirrorX(slope('2x2', 'black', [-3, SHOULDER_Y, 1], 'left'), CENTER_X),
    slope('3x2', 'white', [-1, SHOULDER_Y, 2], 'front'),
  ),
  step(
    'Wrap a red scarf around the neck, with its end flying out at the back right.',
    plate('1x3', 'red', [-2, SCARF_Y, 0]),
    plate('6x1', 'red', [-1, SCARF_Y, 0]),
    plate('4x2', 'red', [-1, SCARF_Y, 1]),
  ),
);

const head = stage(
  'Head',
  step(
    'Start the head on the back two rows of the scarf.',
    brick('2x2', 'black', [-2, BEAK_Y, 0]),
    brick('3x2', 'black', [0, BEAK_Y, 0]),
  ),
  step(
    'Poke the orange beak out between two white cheeks.',
    addMirrorX(brick('2x1', 'white', [-2, BEAK_Y, 2]), CENTER_X),
    slope('1x2', 'orange', [0, BEAK_Y, 2], 'front'),
  ),
  step(
    'Raise the back of the head, with the longer brick on the left this time.',
    brick('3x2', 'black', [-2, EYE_Y, 0]),
    brick('2x2', 'black', [1, EYE_Y, 0]),
  ),
  step(
    'Line up the eyes across the face: white, black, white, black, white.',
    addMirrorX(
      [brick('1x1', 'white', [-2, EYE_Y, 2]), brick('1x1', 'black', [-1, EYE_Y, 2])],
      CENTER_X,
    ),
    brick('1x1', 'white', [0, EYE_Y, 2]),
  ),
  step(
    'Put a white brow over each eye, and cover the rest of the head in black.',
    addMirrorX(plate('2x2', 'black', [-2, BROW_Y, 0]), CENTER_X),
    plate('1x3', 'black', [0, BROW_Y, 0]),
    addMirrorX(plate('2x1', 'white', [-2, BROW_Y, 2]), CENTER_X),
  ),
  step(
    'Round off the top of the head. Your penguin is ready to waddle!',
    addMirrorX(slope('2x3', 'black', [-2, BROW_Y + 1, 0], 'left'), CENTER_X),
    brick('1x3', 'black', [0, BROW_Y + 1, 0]),
  ),
);

export const model: ModelSource = {
  title: 'Cozy Penguin',
  description:
    'A plump penguin stands on the ice, its red scarf flying in the wind. It takes only plain pieces from a mixed tub.',
  stages: [body, head],
};
