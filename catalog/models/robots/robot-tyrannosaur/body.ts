import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  fillSlopeRow,
  grille,
  holedBrick,
  invertedSlope,
  jumper,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  slope,
  stage,
  step,
} from '../../../authoring';
import { HIP_Y } from './legs';

const RIB_Y = 20;
const FLANK_Y = 24;
export const BACK_Y = 28;

export const body = stage(
  'Body',
  step(
    'Put a hip motor over each leg, with its holes facing outward.',
    addMirrorX([
      brick('2x4', 'lightGray', [2, HIP_Y, -2]),
      holedBrick('1x4', 'lightGray', [4, HIP_Y, -2], 'x'),
    ]),
  ),
  step(
    'Between them, lean the rear end out backward, and lay the belly so that it sticks out in front.',
    addMirrorX([
      invertedSlope('2x3', 'darkGray', [0, HIP_Y, -4], 'back'),
      brick('2x4', 'darkGray', [0, HIP_Y, -1]),
    ]),
  ),
  step(
    'Press a plate under the front of the belly to make a ledge.',
    plate('4x2', 'darkGray', [-2, HIP_Y - 1, 2]),
  ),
  step(
    'Curve the chest up from that ledge.',
    addMirrorX(invertedSlope('2x3', 'darkGray', [0, HIP_Y, 3], 'front')),
  ),
  step(
    'Make the body longer at both ends, leaning out over the rear and the chest.',
    addMirrorX([
      invertedSlope('2x3', 'darkGray', [0, RIB_Y, -6], 'back'),
      invertedSlope('2x2', 'darkGray', [0, RIB_Y, 5], 'front'),
    ]),
  ),
  step(
    'Fill in the left side with a beam and four round ribs.',
    brick('1x4', 'darkGray', [-2, RIB_Y, -3]),
    repeatGroup(roundBrick('1x1', 'lightGray', [-2, RIB_Y, 1]), 4, [0, 0, 1]),
  ),
  step(
    'Give the right side its beam and ribs.',
    brick('1x4', 'darkGray', [1, RIB_Y, -3]),
    repeatGroup(roundBrick('1x1', 'lightGray', [1, RIB_Y, 1]), 4, [0, 0, 1]),
  ),

  step(
    'Armor both hips with lime slopes, low side out.',
    addMirrorX(addMirrorZ(slope('3x2', 'lime', [2, RIB_Y, 0], 'right'))),
  ),
  step(
    'Raise two exhaust pipes at the back of each hip.',
    addMirrorX(
      repeatGroup(
        repeatGroup(roundBrick('1x1', 'lightGray', [2, RIB_Y + 3, -2]), 2, [0, 3, 0]),
        2,
        [0, 0, 1],
      ),
    ),
  ),
  step(
    'Light a flame on each pipe, and lay a vent in front of each pair.',
    addMirrorX([
      repeatGroup(
        [
          roundPlate('1x1', 'black', [2, RIB_Y + 9, -2]),
          cone('1x1', 'transRed', [2, RIB_Y + 10, -2]),
        ],
        2,
        [0, 0, 1],
      ),
      grille('1x2', 'black', [2, RIB_Y + 3, 0]),
    ]),
  ),
  step(
    'Cover the ribs with gray plates. The last one goes sideways, to carry the arms.',
    plate('4x4', 'lightGray', [-2, FLANK_Y - 1, -6]),
    plate('4x8', 'lightGray', [-2, FLANK_Y - 1, -2]),
    plate('6x1', 'lightGray', [-3, FLANK_Y - 1, 6]),
  ),
  step(
    'Hang a tiny arm under each end of that plate, with a white claw at its tip.',
    addMirrorX([
      roundBrick('1x1', 'lightGray', [2, RIB_Y, 6]),
      plate('1x4', 'lime', [2, RIB_Y - 1, 6]),
      slope('1x1', 'white', [2, RIB_Y, 9], 'front'),
    ]),
  ),
  step(
    'Start the tail on the back four rows, with a slope on each side, and add the lime chest in front.',
    brick('2x8', 'darkGray', [-1, FLANK_Y, -10]),
    addMirrorX(slope('1x3', 'lime', [1, FLANK_Y, -6], 'back')),
    brick('4x2', 'lime', [-2, FLANK_Y, 5]),
  ),
  step(
    'Line each side with a lime panel and four blue batteries.',
    addMirrorX([
      brick('1x4', 'lime', [1, FLANK_Y, -3]),
      repeatGroup(roundBrick('1x1', 'azure', [1, FLANK_Y, 1]), 4, [0, 0, 1]),
    ]),
  ),

  step(
    'Close the back, locking the tail in place.',
    plate('4x4', 'lime', [-2, BACK_Y - 1, -4]),
    plate('4x8', 'lime', [-2, BACK_Y - 1, 0]),
  ),
);

function createFin(y: number, z: number): Piece[] {
  return [
    jumper('2x1', 'darkGray', [-1, y, z]),
    jumper('2x1', 'darkGray', [-1, y, z + 1]),
    slope('1x2', 'orange', [-0.5, y + 1, z], 'front'),
  ];
}

export const tail = stage(
  'Tail and fins',
  step(
    'Press a long plate under the tail, and lay two holed beams on its free end.',
    plate('2x10', 'lightGray', [-1, FLANK_Y - 1, -16]),
    addMirrorX(holedBrick('1x4', 'darkGray', [0, FLANK_Y, -14], 'x')),
  ),
  step(
    'Curve the end of the tail upward.',
    brick('2x1', 'darkGray', [-1, FLANK_Y, -15]),
    invertedSlope('2x3', 'darkGray', [-1, FLANK_Y, -18], 'back'),
  ),
  step(
    'Armor the top of the tail, and stand a red warning light on its tip.',
    plate('2x6', 'lime', [-1, BACK_Y - 1, -18]),
    plate('2x8', 'lime', [-1, BACK_Y - 1, -12]),
    cone('2x2', 'lightGray', [-1, BACK_Y, -18]),
    roundBrick('1x1', 'transRed', [-0.5, BACK_Y + 6, -17.5]),
  ),
  step(
    'Lay four vents across the tail, two studs apart.',
    repeatGroup(grille('2x1', 'lightGray', [-1, BACK_Y, -14]), 4, [0, 0, 3]),
  ),
  step(
    'Put two mounts in each gap, and center an orange fin on them.',
    [-13, -10, -7].map((z) => createFin(BACK_Y, z)),
  ),
  step(
    'Round off both edges of the back.',
    addMirrorX(fillSlopeRow('1x6', 'lime', [1, BACK_Y, -4], 'right')),
  ),
  step(
    'Raise the spine between them, and carry on with two more fins.',
    brick('2x6', 'darkGray', [-1, BACK_Y, -4]),
    [-4, -1].map((z) => createFin(BACK_Y + 3, z)),
  ),
);
