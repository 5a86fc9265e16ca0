import {
  addMirrorX,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  mirrorX,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const CENTER_X = 0.5;
const BELLY_Y = 7;
const BODY_Y = 8;
const NECK_Y = 11;
const JAW_Y = 26;
const EYE_Y = 30;
const EAR_Y = 34;

const backLeftLeg = [
  createPlate('1x1', 'brown', [-1, 0, -4]),
  repeatGroup(createBrick('1x1', 'yellow', [-1, 1, -4]), 2, [0, 3, 0]),
];
const leftLegs = [
  repeatGroup(backLeftLeg, 2, [0, 0, 5]),
  createPlate('1x6', 'yellow', [-1, BELLY_Y, -4]),
];

const body = createStage(
  'Legs and body',
  createStep(
    'Stack two legs on their brown hooves, and join them with a long plate.',
    mirrorX(leftLegs, CENTER_X),
  ),
  createStep(
    'Make a second pair just like the first, and stand it alongside with a gap of one stud.',
    leftLegs,
  ),
  createStep(
    'Start the body across the back legs, with a brown patch in the middle.',
    createBrick('3x1', 'yellow', [-1, BODY_Y, -4]),
    createBrick('3x1', 'brown', [-1, BODY_Y, -3]),
    createBrick('3x1', 'yellow', [-1, BODY_Y, -2]),
  ),
  createStep(
    'Add a second patch, then the chest over the front legs.',
    createBrick('3x1', 'brown', [-1, BODY_Y, -1]),
    createBrick('3x2', 'yellow', [-1, BODY_Y, 0]),
  ),
  createStep(
    'Hang the tail off the end, and slope the back up toward the shoulders.',
    createSlope('1x2', 'brown', [0, NECK_Y, -5], 'back'),
    createSlope('1x2', 'yellow', [0, NECK_Y, -2], 'back'),
  ),
);

const neck = createStage(
  'Neck',
  createStep(
    'Start the neck in the middle of the chest, with a spot at the front.',
    createBrick('1x2', 'yellow', [0, NECK_Y, 0]),
    createBrick('1x1', 'yellow', [0, NECK_Y + 3, 0]),
    createBrick('1x1', 'brown', [0, NECK_Y + 3, 1]),
  ),
  createStep(
    'Keep going up. This time the spot goes at the back.',
    createBrick('1x2', 'yellow', [0, NECK_Y + 6, 0]),
    createBrick('1x1', 'brown', [0, NECK_Y + 9, 0]),
    createBrick('1x1', 'yellow', [0, NECK_Y + 9, 1]),
  ),
  createStep(
    'Finish the neck, and let the chin stick out in front.',
    createBrick('1x2', 'yellow', [0, NECK_Y + 12, 0]),
    createPlate('1x3', 'yellow', [0, JAW_Y, 0]),
  ),
);

const head = createStage(
  'Head',
  createStep(
    'Center the head on the neck, and rest the tan snout on the chin.',
    createBrick('3x2', 'yellow', [-1, JAW_Y + 1, 0]),
    createSlope('3x2', 'tan', [-1, JAW_Y + 1, 2], 'front'),
  ),
  createStep(
    'Raise the back of the head. In front of it go two big eyes, with the nose between them.',
    createBrick('3x1', 'yellow', [-1, EYE_Y, 0]),
    addMirrorX(createBrick('1x1', 'black', [-1, EYE_Y, 1]), CENTER_X),
    createSlope('1x2', 'yellow', [0, EYE_Y, 1], 'front'),
  ),
  createStep(
    'Cover the head, and stick an ear out on each side at the back.',
    createPlate('3x2', 'yellow', [-1, EAR_Y - 1, 0]),
    addMirrorX(createPlate('2x1', 'yellow', [-2, EAR_Y, 0]), CENTER_X),
  ),
  createStep(
    'Stand a little horn on the inner end of each ear. Now it can reach the treetops!',
    addMirrorX(createBrick('1x1', 'brown', [-1, EAR_Y + 1, 0]), CENTER_X),
  ),
);

export const model: ModelSource = {
  title: 'Baby Giraffe',
  description:
    'A spotted calf that is mostly legs and neck. Every piece is a plain one, so it can come out of a mixed tub.',
  bestCorner: 'frontLeft',
  stages: [body, neck, head],
};
