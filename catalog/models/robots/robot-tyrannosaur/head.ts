import {
  addMirrorX,
  createAxle,
  createAxleBrick,
  createBrick,
  createCone,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  mirrorX,
  repeatGroup,
} from '../../../authoring';
import { BACK_Y } from './body';

const LOWER_JAW_Y = 31;
const HINGE_Y = 36;
const UPPER_JAW_Y = 45;
const EYE_Y = 49;

const eye = createHoledBrick('1x2', 'white', [1, EYE_Y, 8], 'x');
const upperTeeth = repeatGroup(
  createRoundBrick('1x1', 'white', [1, UPPER_JAW_Y - 3, 11]),
  3,
  [0, 0, 2],
);

export const jaws = createStage(
  'Neck and jaws',
  createStep(
    'Lean the neck forward from the shoulders, with three steel rods on each side.',
    createSlope('4x2', 'darkGray', [-2, BACK_Y, 2], 'back'),
    addMirrorX([
      repeatGroup(createRoundBrick('1x1', 'lightGray', [1, BACK_Y, 4]), 3, [0, 0, 1]),
      createInvertedSlope('2x3', 'darkGray', [0, BACK_Y, 7], 'front'),
    ]),
  ),
  createStep(
    'Cover the neck, and reach the lower jaw far out in front.',
    createPlate('4x4', 'lime', [-2, LOWER_JAW_Y, 3]),
    createPlate('4x8', 'lime', [-2, LOWER_JAW_Y, 7]),
  ),
  createStep(
    'Stiffen the jaw with a dark layer, and lay the red tongue on it.',
    createPlate('4x8', 'darkGray', [-2, LOWER_JAW_Y + 1, 3]),
    createPlate('4x4', 'darkGray', [-2, LOWER_JAW_Y + 1, 11]),
    createTile('2x4', 'red', [-1, LOWER_JAW_Y + 2, 9]),
  ),
  createStep(
    'Stand three sharp teeth along each side of the tongue, and a low one across the front.',
    addMirrorX(repeatGroup(createCone('1x1', 'white', [1, LOWER_JAW_Y + 2, 10]), 3, [0, 0, 2])),
    createSlope('2x1', 'white', [-1, LOWER_JAW_Y + 2, 14], 'back'),
  ),
  createStep(
    'Behind the tongue, build the red throat, a dark brick and the sloping back of the neck.',
    createSlope('4x2', 'lightGray', [-2, HINGE_Y - 3, 3], 'back'),
    createBrick('4x2', 'darkGray', [-2, HINGE_Y - 3, 5]),
    createSlope('4x2', 'darkRed', [-2, HINGE_Y - 3, 7], 'front'),
  ),
  createStep(
    'Put an orange jaw hinge on each side, and raise the throat and the back of the neck.',
    createHoledBrick('4x1', 'lightGray', [-2, HINGE_Y, 4], 'z'),
    addMirrorX(createAxleBrick('1x2', 'orange', [1, HINGE_Y, 5], 'x')),
    createBrick('4x1', 'darkRed', [-2, HINGE_Y, 7]),
  ),
  createStep(
    'Stand two rods on each hinge, close the back, and lean the front outward.',
    createBrick('4x1', 'lightGray', [-2, HINGE_Y + 3, 4]),
    addMirrorX([
      repeatGroup(createRoundBrick('1x1', 'darkGray', [1, HINGE_Y + 3, 5]), 2, [0, 0, 1]),
      createInvertedSlope('2x2', 'lightGray', [0, HINGE_Y + 3, 7], 'front'),
    ]),
  ),
  createStep(
    'Add the steel cheeks, leaning out a little farther.',
    addMirrorX([
      createBrick('2x4', 'lightGray', [0, HINGE_Y + 6, 4]),
      createInvertedSlope('2x3', 'lightGray', [0, HINGE_Y + 6, 8], 'front'),
    ]),
  ),
  createStep(
    'Lay the roof of the mouth, reaching out above the lower jaw.',
    createPlate('4x2', 'darkGray', [-2, UPPER_JAW_Y, 4]),
    addMirrorX(createPlate('2x10', 'darkGray', [0, UPPER_JAW_Y, 6])),
  ),
);

export const skull = createStage(
  'Skull',
  createStep(
    'Outline the skull: slopes at both ends, and a lime cheek and a holed beam along each side.',
    addMirrorX([
      createSlope('2x2', 'lime', [0, UPPER_JAW_Y + 1, 4], 'back'),
      createBrick('1x4', 'lime', [1, UPPER_JAW_Y + 1, 6]),
      createHoledBrick('1x4', 'lightGray', [1, UPPER_JAW_Y + 1, 10], 'x'),
      createSlope('2x2', 'lime', [0, UPPER_JAW_Y + 1, 14], 'front'),
    ]),
  ),
  createStep(
    'Put a white eye on each cheek with a dark brick behind it, and slide the red axle through both as pupils.',
    addMirrorX([createBrick('1x1', 'darkGray', [1, EYE_Y, 7]), eye]),
    createAxle(4, 'red', eye, 'left'),
  ),
  createStep(
    'Slope the head down behind the eyes and in front of them.',
    addMirrorX([
      createSlope('2x2', 'lime', [0, EYE_Y, 5], 'back'),
      createSlope('2x2', 'lime', [0, EYE_Y, 10], 'front'),
    ]),
  ),
  createStep(
    'Cover the snout with vents, and add two black nostrils.',
    addMirrorX(repeatGroup(createGrille('2x1', 'lightGray', [0, EYE_Y, 12]), 2, [0, 0, 1])),
    addMirrorX(createRoundTile('1x1', 'black', [1, EYE_Y, 14])),
    createTile('2x1', 'lime', [-1, EYE_Y, 14]),
  ),
  createStep(
    'Close the skull, and give each eye a scowling orange brow.',
    createTile('4x1', 'lime', [-2, EYE_Y + 3, 6]),
    createPlate('4x4', 'darkGray', [-2, EYE_Y + 3, 7]),
    addMirrorX(createSlope('1x3', 'orange', [1, EYE_Y + 4, 8], 'front')),
  ),
  createStep(
    'Tile between the brows, and raise an antenna behind each.',
    createTile('2x4', 'lightGray', [-1, EYE_Y + 4, 7]),
    addMirrorX([
      createRoundBrick('1x1', 'darkGray', [1, EYE_Y + 4, 7]),
      createCone('1x1', 'lightGray', [1, EYE_Y + 7, 7]),
      createRoundTile('1x1', 'red', [1, EYE_Y + 10, 7]),
    ]),
  ),
  createStep('Press three fangs up under the right edge of the snout.', upperTeeth),
  createStep('Add three more on the left, and stand back for the roar.', mirrorX(upperTeeth)),
);
