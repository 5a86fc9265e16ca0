import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  cornerSlope,
  fillSlopeRow,
  grille,
  holedBrick,
  mirrorZ,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
} from '../../../authoring';
import { FACE_Y, NECK_Y } from './levels';

const EYE_Y = FACE_Y + 4;
const HELMET_Y = EYE_Y + 4;

const helmetFront = addMirrorX([
  cornerSlope('blue', [2, HELMET_Y, 0], 'frontRight'),
  slope('1x2', 'blue', [1, HELMET_Y, 0], 'front'),
]);

export const head = stage(
  'Head',
  step(
    'Build the neck in the middle of the shoulders, with a row of vents on each side.',
    addMirrorX(addMirrorZ(grille('1x2', 'darkGray', [4, NECK_Y, 0]))),
    addMirrorZ(brick('4x2', 'darkGray', [-2, NECK_Y, 0])),
  ),
  step(
    'Cross the neck with a second layer, and slope a collar in front of it.',
    addMirrorX(plate('2x4', 'darkGray', [0, NECK_Y + 3, -2])),
    fillSlopeRow('8x1', 'white', [-4, NECK_Y, 2], 'front'),
  ),
  step(
    'Lay the jaw on the neck, and raise the back and the cheeks of the helmet.',
    plate('8x4', 'blue', [-4, FACE_Y - 1, -2]),
    holedBrick('6x1', 'darkGray', [-3, FACE_Y, -2], 'z'),
    addMirrorX(brick('1x4', 'blue', [3, FACE_Y, -2])),
  ),
  step(
    'Fit the face mask: two white cheeks, and a gray mouth guard sticking out between them.',
    addMirrorX(brick('2x1', 'white', [1, FACE_Y, 1])),
    slope('2x2', 'lightGray', [-1, FACE_Y, 1], 'front'),
  ),
  step(
    'Cover the mask in white and the back half in blue.',
    plate('8x2', 'blue', [-4, EYE_Y - 1, -2]),
    plate('6x2', 'white', [-3, EYE_Y - 1, 0]),
    addMirrorX(plate('1x2', 'blue', [3, EYE_Y - 1, 0])),
  ),
  step(
    'Go around again, with an earpiece on each side and a black brick on each front corner.',
    brick('8x1', 'blue', [-4, EYE_Y, -2]),
    addMirrorX([
      holedBrick('1x2', 'orange', [3, EYE_Y, -1], 'x'),
      brick('1x1', 'black', [3, EYE_Y, 1]),
    ]),
  ),
  step(
    'Light two wide yellow eyes in the black visor.',
    addMirrorX(brick('2x1', 'yellow', [1, EYE_Y, 1])),
    brick('2x1', 'black', [-1, EYE_Y, 1]),
  ),
  step(
    'Close the head. The middle plate sticks out over both ears.',
    addMirrorZ(plate('8x1', 'blue', [-4, HELMET_Y - 1, 1])),
    plate('10x2', 'blue', [-5, HELMET_Y - 1, -1]),
  ),
  step(
    'Raise a white antenna over each ear.',
    addMirrorX([
      slope('1x2', 'white', [4, HELMET_Y, -1], 'front'),
      roundBrick('1x1', 'white', [4, HELMET_Y + 3, -1]),
      cone('1x1', 'white', [4, HELMET_Y + 6, -1]),
    ]),
  ),
  step(
    'Slope the back of the helmet, with an orange stripe in the middle.',
    mirrorZ(helmetFront),
    slope('2x2', 'orange', [-1, HELMET_Y, -2], 'back'),
  ),
  step(
    'Slope the front to match, and carry the stripe up into a crest.',
    helmetFront,
    repeatGroup(slope('2x2', 'orange', [-1, HELMET_Y, 0], 'front'), 2, [0, 3, -1]),
    slope('2x1', 'orange', [-1, HELMET_Y + 6, -1], 'front'),
  ),
);
