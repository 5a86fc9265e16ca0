import {
  addMirrorX,
  axle,
  axleBrick,
  brick,
  cone,
  grille,
  holedBrick,
  invertedSlope,
  mirrorX,
  plate,
  repeatGroup,
  roundBrick,
  roundTile,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';
import { BACK_Y } from './body';

const LOWER_JAW_Y = 31;
const HINGE_Y = 36;
const UPPER_JAW_Y = 45;
const EYE_Y = 49;

const eye = holedBrick('1x2', 'white', [1, EYE_Y, 8], 'x');
const upperTeeth = repeatGroup(roundBrick('1x1', 'white', [1, UPPER_JAW_Y - 3, 11]), 3, [0, 0, 2]);

export const jaws = stage(
  'Neck and jaws',
  step(
    'Lean the neck forward from the shoulders, with three steel rods on each side.',
    slope('4x2', 'darkGray', [-2, BACK_Y, 2], 'back'),
    addMirrorX([
      repeatGroup(roundBrick('1x1', 'lightGray', [1, BACK_Y, 4]), 3, [0, 0, 1]),
      invertedSlope('2x3', 'darkGray', [0, BACK_Y, 7], 'front'),
    ]),
  ),
  step(
    'Cover the neck, and reach the lower jaw far out in front.',
    plate('4x4', 'lime', [-2, LOWER_JAW_Y, 3]),
    plate('4x8', 'lime', [-2, LOWER_JAW_Y, 7]),
  ),
  step(
    'Stiffen the jaw with a dark layer, and lay the red tongue on it.',
    plate('4x8', 'darkGray', [-2, LOWER_JAW_Y + 1, 3]),
    plate('4x4', 'darkGray', [-2, LOWER_JAW_Y + 1, 11]),
    tile('2x4', 'red', [-1, LOWER_JAW_Y + 2, 9]),
  ),
  step(
    'Stand three sharp teeth along each side of the tongue, and a low one across the front.',
    addMirrorX(repeatGroup(cone('1x1', 'white', [1, LOWER_JAW_Y + 2, 10]), 3, [0, 0, 2])),
    slope('2x1', 'white', [-1, LOWER_JAW_Y + 2, 14], 'back'),
  ),
  step(
    'Behind the tongue, build the red throat, a dark brick and the sloping back of the neck.',
    slope('4x2', 'lightGray', [-2, HINGE_Y - 3, 3], 'back'),
    brick('4x2', 'darkGray', [-2, HINGE_Y - 3, 5]),
    slope('4x2', 'darkRed', [-2, HINGE_Y - 3, 7], 'front'),
  ),
  step(
    'Put an orange jaw hinge on each side, and raise the throat and the back of the neck.',
    holedBrick('4x1', 'lightGray', [-2, HINGE_Y, 4], 'z'),
    addMirrorX(axleBrick('1x2', 'orange', [1, HINGE_Y, 5], 'x')),
    brick('4x1', 'darkRed', [-2, HINGE_Y, 7]),
  ),
  step(
    'Stand two rods on each hinge, close the back, and lean the throat forward.',
    brick('4x1', 'lightGray', [-2, HINGE_Y + 3, 4]),
    addMirrorX([
      repeatGroup(roundBrick('1x1', 'darkGray', [1, HINGE_Y + 3, 5]), 2, [0, 0, 1]),
      invertedSlope('2x2', 'lightGray', [0, HINGE_Y + 3, 7], 'front'),
    ]),
  ),
  step(
    'Add the steel cheeks, leaning out a little farther.',
    addMirrorX([
      brick('2x4', 'lightGray', [0, HINGE_Y + 6, 4]),
      invertedSlope('2x3', 'lightGray', [0, HINGE_Y + 6, 8], 'front'),
    ]),
  ),
  step(
    'Lay the roof of the mouth, reaching out above the lower jaw.',
    plate('4x2', 'darkGray', [-2, UPPER_JAW_Y, 4]),
    addMirrorX(plate('2x10', 'darkGray', [0, UPPER_JAW_Y, 6])),
  ),
);

export const skull = stage(
  'Skull',
  step(
    'Outline the skull: slopes at both ends, and a lime cheek and a holed beam along each side.',
    addMirrorX([
      slope('2x2', 'lime', [0, UPPER_JAW_Y + 1, 4], 'back'),
      brick('1x4', 'lime', [1, UPPER_JAW_Y + 1, 6]),
      holedBrick('1x4', 'lightGray', [1, UPPER_JAW_Y + 1, 10], 'x'),
      slope('2x2', 'lime', [0, UPPER_JAW_Y + 1, 14], 'front'),
    ]),
  ),
  step(
    'Put a white eye on each cheek with a dark brick behind it, and slide the red axle through both as pupils.',
    addMirrorX([brick('1x1', 'darkGray', [1, EYE_Y, 7]), eye]),
    axle(4, 'red', eye, 'left'),
  ),
  step(
    'Slope the head down behind the eyes and in front of them.',
    addMirrorX([
      slope('2x2', 'lime', [0, EYE_Y, 5], 'back'),
      slope('2x2', 'lime', [0, EYE_Y, 10], 'front'),
    ]),
  ),
  step(
    'Cover the snout with vents, and add two black nostrils.',
    addMirrorX(repeatGroup(grille('2x1', 'lightGray', [0, EYE_Y, 12]), 2, [0, 0, 1])),
    addMirrorX(roundTile('1x1', 'black', [1, EYE_Y, 14])),
    tile('2x1', 'lime', [-1, EYE_Y, 14]),
  ),
  step(
    'Close the skull, and give each eye a scowling orange brow.',
    tile('4x1', 'lime', [-2, EYE_Y + 3, 6]),
    plate('4x4', 'darkGray', [-2, EYE_Y + 3, 7]),
    addMirrorX(slope('1x3', 'orange', [1, EYE_Y + 4, 8], 'front')),
  ),
  step(
    'Tile between the brows, and raise an antenna behind each.',
    tile('2x4', 'lightGray', [-1, EYE_Y + 4, 7]),
    addMirrorX([
      roundBrick('1x1', 'darkGray', [1, EYE_Y + 4, 7]),
      cone('1x1', 'lightGray', [1, EYE_Y + 7, 7]),
      roundTile('1x1', 'red', [1, EYE_Y + 10, 7]),
    ]),
  ),
  step('Press three fangs up under the right edge of the snout.', upperTeeth),
  step('Add three more on the left, and stand back for the roar.', mirrorX(upperTeeth)),
);
