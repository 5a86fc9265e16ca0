import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createHoledBrick,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillHipRoof,
  fillSlopeRow,
  type Piece,
  repeatGroup,
  splitBackRow,
} from '../../../authoring';
import { FACE_Y, NECK_Y } from './levels';

const FACE_Z = 2;
const CHEEK_Y = FACE_Y + 3;
const VISOR_Y = CHEEK_Y + 3;
const HELMET_Y = VISOR_Y + 7;

const helmetSlopes = splitBackRow(
  fillHipRoof('10x6', 'orange', [-5, HELMET_Y, -3], { courseCount: 1 }),
);

function createEyeRow(createPart: typeof createBrick, y: number): Piece[] {
  return [
    createPart('2x1', 'black', [-1, y, FACE_Z]),
    ...addMirrorX([
      createPart('2x1', 'yellow', [1, y, FACE_Z]),
      createPart('1x1', 'black', [3, y, FACE_Z]),
    ]),
  ];
}

export const head = createStage(
  'Head',
  createStep(
    'Build the neck in the middle of the shoulders.',
    addMirrorZ(createBrick('4x2', 'darkGray', [-2, NECK_Y, 0])),
  ),
  createStep(
    'Cross the neck with a second layer.',
    addMirrorX(createBrick('2x4', 'darkGray', [0, NECK_Y + 3, -2])),
  ),
  createStep(
    'Center the white jaw on the neck, with a row of air holes along its back edge.',
    createPlate('8x6', 'white', [-4, FACE_Y - 1, -3]),
    createHoledBrick('6x1', 'white', [-3, FACE_Y, -3], 'z'),
  ),
  createStep(
    'Lean both sides of the jaw outward.',
    addMirrorX(fillSlopeRow('2x6', 'white', [3, FACE_Y, -3], 'right', { family: 'invertedSlope' })),
  ),
  createStep(
    'Close the front with the mouth, a black loudspeaker between two white bricks.',
    createHoledBrick('4x1', 'black', [-2, FACE_Y, FACE_Z], 'z'),
    addMirrorX(createBrick('1x1', 'white', [2, FACE_Y, FACE_Z])),
  ),
  createStep(
    'Go once around the head for the cheeks.',
    addMirrorZ(createBrick('8x1', 'white', [-4, CHEEK_Y, FACE_Z])),
    addMirrorX(createBrick('1x6', 'white', [4, CHEEK_Y, -3])),
  ),
  createStep(
    'Raise the back and the sides, with an orange ear in the middle of each side.',
    createBrick('8x1', 'white', [-4, VISOR_Y, -3]),
    addMirrorX([
      addMirrorZ(createBrick('1x2', 'white', [4, VISOR_Y, 1])),
      createHoledBrick('1x2', 'orange', [4, VISOR_Y, -1], 'x'),
    ]),
  ),
  createStep(
    'Make those three walls one brick taller.',
    createBrick('8x1', 'white', [-4, VISOR_Y + 3, -3]),
    addMirrorX(createBrick('1x6', 'white', [4, VISOR_Y + 3, -3])),
  ),
  createStep(
    'Lay the bottom of the black visor across the front, and light two yellow eyes on it.',
    createPlate('8x1', 'black', [-4, VISOR_Y, FACE_Z]),
    createEyeRow(createBrick, VISOR_Y + 1),
  ),
  createStep(
    'Open the eyes wider with a row of plates in the same colors.',
    createEyeRow(createPlate, VISOR_Y + 4),
  ),
  createStep(
    'Top the visor in black, then close the head. The two middle plates stick out over the ears.',
    createPlate('8x1', 'black', [-4, VISOR_Y + 5, FACE_Z]),
    addMirrorZ(createPlate('10x2', 'white', [-5, HELMET_Y - 1, 1])),
    addMirrorX(createPlate('6x2', 'white', [0, HELMET_Y - 1, -1])),
  ),
  createStep(
    'Raise an antenna over each ear.',
    addMirrorX([
      createSlope('1x2', 'white', [5, HELMET_Y, -1], 'front'),
      createRoundBrick('1x1', 'white', [5, HELMET_Y + 3, -1]),
      createCone('1x1', 'orange', [5, HELMET_Y + 6, -1]),
    ]),
  ),
  createStep('Slope the back of the orange helmet.', helmetSlopes.backRow),
  createStep('Carry the helmet around the sides and over the visor.', helmetSlopes.rest),
  createStep(
    'Smooth the top of the helmet.',
    repeatGroup(createTile('2x4', 'orange', [-4, HELMET_Y + 3, -2]), 4, [2, 0, 0]),
  ),
);
