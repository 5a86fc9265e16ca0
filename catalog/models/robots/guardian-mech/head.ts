import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  fillHipRoof,
  fillSlopeRow,
  holedBrick,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';
import { FACE_Y, NECK_Y } from './levels';

const FACE_Z = 2;
const CHEEK_Y = FACE_Y + 3;
const VISOR_Y = CHEEK_Y + 3;
const HELMET_Y = VISOR_Y + 7;

const helmetSlopes = fillHipRoof('10x6', 'orange', [-5, HELMET_Y, -3], { courseCount: 1 });

function createEyeRow(createPart: typeof brick, y: number): Piece[] {
  return [
    createPart('2x1', 'black', [-1, y, FACE_Z]),
    ...addMirrorX([
      createPart('2x1', 'yellow', [1, y, FACE_Z]),
      createPart('1x1', 'black', [3, y, FACE_Z]),
    ]),
  ];
}

export const head = stage(
  'Head',
  step(
    'Build the neck in the middle of the shoulders.',
    addMirrorZ(brick('4x2', 'darkGray', [-2, NECK_Y, 0])),
  ),
  step(
    'Cross the neck with a second layer.',
    addMirrorX(brick('2x4', 'darkGray', [0, NECK_Y + 3, -2])),
  ),
  step(
    'Center the white jaw on the neck, with a row of air holes along its back edge.',
    plate('8x6', 'white', [-4, FACE_Y - 1, -3]),
    holedBrick('6x1', 'white', [-3, FACE_Y, -3], 'z'),
  ),
  step(
    'Lean both sides of the jaw outward.',
    addMirrorX(fillSlopeRow('2x6', 'white', [3, FACE_Y, -3], 'right', { family: 'invertedSlope' })),
  ),
  step(
    'Close the front with the mouth, a black loudspeaker between two white bricks.',
    holedBrick('4x1', 'black', [-2, FACE_Y, FACE_Z], 'z'),
    addMirrorX(brick('1x1', 'white', [2, FACE_Y, FACE_Z])),
  ),
  step(
    'Go once around the head for the cheeks.',
    addMirrorZ(brick('8x1', 'white', [-4, CHEEK_Y, FACE_Z])),
    addMirrorX(brick('1x6', 'white', [4, CHEEK_Y, -3])),
  ),
  step(
    'Raise the back and the sides, with an orange ear in the middle of each side.',
    brick('8x1', 'white', [-4, VISOR_Y, -3]),
    addMirrorX([
      addMirrorZ(brick('1x2', 'white', [4, VISOR_Y, 1])),
      holedBrick('1x2', 'orange', [4, VISOR_Y, -1], 'x'),
    ]),
  ),
  step(
    'Make those three walls one brick taller.',
    brick('8x1', 'white', [-4, VISOR_Y + 3, -3]),
    addMirrorX(brick('1x6', 'white', [4, VISOR_Y + 3, -3])),
  ),
  step(
    'Lay the bottom of the black visor across the front, and light two yellow eyes on it.',
    plate('8x1', 'black', [-4, VISOR_Y, FACE_Z]),
    createEyeRow(brick, VISOR_Y + 1),
  ),
  step(
    'Open the eyes wider with a row of plates in the same colors.',
    createEyeRow(plate, VISOR_Y + 4),
  ),
  step(
    'Top the visor in black, then close the head. The two middle plates stick out over the ears.',
    plate('8x1', 'black', [-4, VISOR_Y + 5, FACE_Z]),
    addMirrorZ(plate('10x2', 'white', [-5, HELMET_Y - 1, 1])),
    addMirrorX(plate('6x2', 'white', [0, HELMET_Y - 1, -1])),
  ),
  step(
    'Raise an antenna over each ear.',
    addMirrorX([
      slope('1x2', 'white', [5, HELMET_Y, -1], 'front'),
      roundBrick('1x1', 'white', [5, HELMET_Y + 3, -1]),
      cone('1x1', 'orange', [5, HELMET_Y + 6, -1]),
    ]),
  ),
  step(
    'Slope the back of the orange helmet.',
    helmetSlopes.filter(({ z }) => z === -3),
  ),
  step(
    'Carry the helmet around the sides and over the visor.',
    helmetSlopes.filter(({ z }) => z > -3),
  ),
  step(
    'Smooth the top of the helmet.',
    repeatGroup(tile('2x4', 'orange', [-4, HELMET_Y + 3, -2]), 4, [2, 0, 0]),
  ),
);
