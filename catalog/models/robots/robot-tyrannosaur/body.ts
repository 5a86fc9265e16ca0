import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  fillSlopeRow,
  type Piece,
  repeatGroup,
} from '../../../authoring';
import { HIP_Y } from './legs';

const RIB_Y = 20;
const FLANK_Y = 24;
export const BACK_Y = 28;

export const body = createStage(
  'Body',
  createStep(
    'Put a hip motor over each leg, with its holes facing outward.',
    addMirrorX([
      createBrick('2x4', 'lightGray', [2, HIP_Y, -2]),
      createHoledBrick('1x4', 'lightGray', [4, HIP_Y, -2], 'x'),
    ]),
  ),
  createStep(
    'Between them, lean the rear end out backward, and lay the belly so that it sticks out in front.',
    addMirrorX([
      createInvertedSlope('2x3', 'darkGray', [0, HIP_Y, -4], 'back'),
      createBrick('2x4', 'darkGray', [0, HIP_Y, -1]),
    ]),
  ),
  createStep(
    'Press a plate under the front of the belly to make a ledge.',
    createPlate('4x2', 'darkGray', [-2, HIP_Y - 1, 2]),
  ),
  createStep(
    'Curve the chest up from that ledge.',
    addMirrorX(createInvertedSlope('2x3', 'darkGray', [0, HIP_Y, 3], 'front')),
  ),
  createStep(
    'Make the body longer at both ends, leaning out over the rear and the chest.',
    addMirrorX([
      createInvertedSlope('2x3', 'darkGray', [0, RIB_Y, -6], 'back'),
      createInvertedSlope('2x2', 'darkGray', [0, RIB_Y, 5], 'front'),
    ]),
  ),
  createStep(
    'Fill in the left side with a beam and four round ribs.',
    createBrick('1x4', 'darkGray', [-2, RIB_Y, -3]),
    repeatGroup(createRoundBrick('1x1', 'lightGray', [-2, RIB_Y, 1]), 4, [0, 0, 1]),
  ),
  createStep(
    'Give the right side its beam and ribs.',
    createBrick('1x4', 'darkGray', [1, RIB_Y, -3]),
    repeatGroup(createRoundBrick('1x1', 'lightGray', [1, RIB_Y, 1]), 4, [0, 0, 1]),
  ),
  createStep(
    'Armor both hips with lime slopes, low side out.',
    addMirrorX(addMirrorZ(createSlope('3x2', 'lime', [2, RIB_Y, 0], 'right'))),
  ),
  createStep(
    'Raise two exhaust pipes at the back of each hip.',
    addMirrorX(
      repeatGroup(
        repeatGroup(createRoundBrick('1x1', 'lightGray', [2, RIB_Y + 3, -2]), 2, [0, 3, 0]),
        2,
        [0, 0, 1],
      ),
    ),
  ),
  createStep(
    'Light a flame on each pipe, and lay a vent in front of each pair.',
    addMirrorX([
      repeatGroup(
        [
          createRoundPlate('1x1', 'black', [2, RIB_Y + 9, -2]),
          createCone('1x1', 'transRed', [2, RIB_Y + 10, -2]),
        ],
        2,
        [0, 0, 1],
      ),
      createGrille('1x2', 'black', [2, RIB_Y + 3, 0]),
    ]),
  ),
  createStep(
    'Cover the ribs with gray plates. The last one goes sideways, to carry the arms.',
    createPlate('4x4', 'lightGray', [-2, FLANK_Y - 1, -6]),
    createPlate('4x8', 'lightGray', [-2, FLANK_Y - 1, -2]),
    createPlate('6x1', 'lightGray', [-3, FLANK_Y - 1, 6]),
  ),
  createStep(
    'Hang a tiny arm under each end of that plate, with a white claw at its tip.',
    addMirrorX([
      createRoundBrick('1x1', 'lightGray', [2, RIB_Y, 6]),
      createPlate('1x4', 'lime', [2, RIB_Y - 1, 6]),
      createSlope('1x1', 'white', [2, RIB_Y, 9], 'front'),
    ]),
  ),
  createStep(
    'Start the tail on the back four rows, with a slope on each side, and add the lime chest in front.',
    createBrick('2x8', 'darkGray', [-1, FLANK_Y, -10]),
    addMirrorX(createSlope('1x3', 'lime', [1, FLANK_Y, -6], 'back')),
    createBrick('4x2', 'lime', [-2, FLANK_Y, 5]),
  ),
  createStep(
    'Line each side with a lime panel and four blue batteries.',
    addMirrorX([
      createBrick('1x4', 'lime', [1, FLANK_Y, -3]),
      repeatGroup(createRoundBrick('1x1', 'azure', [1, FLANK_Y, 1]), 4, [0, 0, 1]),
    ]),
  ),
  createStep(
    'Close the back, locking the tail in place.',
    createPlate('4x4', 'lime', [-2, BACK_Y - 1, -4]),
    createPlate('4x8', 'lime', [-2, BACK_Y - 1, 0]),
  ),
);

function createFin(y: number, z: number): Piece[] {
  return [
    createJumper('2x1', 'darkGray', [-1, y, z]),
    createJumper('2x1', 'darkGray', [-1, y, z + 1]),
    createSlope('1x2', 'orange', [-0.5, y + 1, z], 'front'),
  ];
}

export const tail = createStage(
  'Tail and fins',
  createStep(
    'Press a long plate under the tail, and lay two holed beams on its free end.',
    createPlate('2x10', 'lightGray', [-1, FLANK_Y - 1, -16]),
    addMirrorX(createHoledBrick('1x4', 'darkGray', [0, FLANK_Y, -14], 'x')),
  ),
  createStep(
    'Curve the end of the tail upward.',
    createBrick('2x1', 'darkGray', [-1, FLANK_Y, -15]),
    createInvertedSlope('2x3', 'darkGray', [-1, FLANK_Y, -18], 'back'),
  ),
  createStep(
    'Armor the top of the tail, and stand a red warning light on its tip.',
    createPlate('2x6', 'lime', [-1, BACK_Y - 1, -18]),
    createPlate('2x8', 'lime', [-1, BACK_Y - 1, -12]),
    createCone('2x2', 'lightGray', [-1, BACK_Y, -18]),
    createRoundBrick('1x1', 'transRed', [-0.5, BACK_Y + 6, -17.5]),
  ),
  createStep(
    'Lay four vents across the tail, two studs apart.',
    repeatGroup(createGrille('2x1', 'lightGray', [-1, BACK_Y, -14]), 4, [0, 0, 3]),
  ),
  createStep(
    'Put two mounts in each gap, and center an orange fin on them.',
    [-13, -10, -7].map((z) => createFin(BACK_Y, z)),
  ),
  createStep(
    'Round off both edges of the back.',
    addMirrorX(fillSlopeRow('1x6', 'lime', [1, BACK_Y, -4], 'right')),
  ),
  createStep(
    'Raise the spine between them, and carry on with two more fins.',
    createBrick('2x6', 'darkGray', [-1, BACK_Y, -4]),
    [-4, -1].map((z) => createFin(BACK_Y + 3, z)),
  ),
);
