import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  cornerBrick,
  type Piece,
  plate,
  repeatAround,
  repeatGroup,
  ridge,
  roundBrick,
  roundPlate,
  slope,
  stage,
  step,
  tile,
  translateSteps,
} from '../../../authoring';
import { GROUND_Y } from './masonry';

const wellSteps = [
  step(
    'Left of the path, start the well with a square of water and a stone wall around its back half.',
    tile('2x2', 'azure', [-1, 0, -1]),
    addMirrorX(cornerBrick('darkGray', [-2, 0, -2], 'backLeft')),
  ),
  step(
    'Close the front of the well, and stack a wooden post on each side.',
    addMirrorX(cornerBrick('darkGray', [-2, 0, 0], 'frontLeft')),
    addMirrorX(repeatGroup(roundBrick('1x1', 'brown', [-2, 3, -1]), 2, [0, 3, 0])),
  ),
  step(
    'Join the posts with a beam, and shelter the well under a little roof.',
    plate('4x2', 'brown', [-2, 9, -1]),
    addMirrorX(ridge('2x2', 'orange', [-2, 10, -1], 'x')),
  ),
];

const appleTreeSteps = [
  step(
    'Plant the trunk of an apple tree on the right of the path.',
    repeatGroup(roundBrick('2x2', 'brown', [-1, 0, -1]), 3, [0, 3, 0]),
  ),
  step(
    'Spread out its lowest leaves, and pile four round clumps on them.',
    plate('4x4', 'green', [-2, 9, -2]),
    repeatAround(roundBrick('2x2', 'green', [0, 10, 0])),
  ),
  step(
    'Hang a red apple on the outer stud of each clump, and join the clumps with young leaves.',
    repeatAround(roundPlate('1x1', 'red', [1, 13, 1])),
    roundPlate('2x2', 'lime', [-1, 13, -1]),
  ),
  step(
    'Round off the tree, with one last apple on top.',
    roundBrick('2x2', 'green', [-1, 14, -1]),
    roundPlate('1x1', 'red', [0, 17, -1]),
  ),
];

const stallSteps = [
  step(
    'Set up a market stall by the left wall, with two tall posts on its counter.',
    brick('2x4', 'brown', [0, 0, -2]),
    addMirrorZ(repeatGroup(roundBrick('1x1', 'brown', [0, 3, -2]), 2, [0, 3, 0])),
  ),
  step(
    'Put apples and cheeses out for sale.',
    repeatGroup(
      [roundPlate('1x1', 'red', [1, 3, -2]), slope('1x1', 'yellow', [1, 3, -1], 'right')],
      2,
      [0, 0, 2],
    ),
  ),
  step(
    'Shade the stall with a red and white striped roof.',
    plate('2x4', 'white', [0, 9, -2]),
    repeatGroup([tile('2x1', 'red', [0, 10, -2]), tile('2x1', 'white', [0, 10, -1])], 2, [0, 0, 2]),
  ),
];

function createCypress(x: number, z: number): Piece[] {
  return [
    roundBrick('2x2', 'brown', [x, GROUND_Y, z]),
    ...repeatGroup(roundBrick('2x2', 'green', [x, GROUND_Y + 3, z]), 2, [0, 3, 0]),
    cone('2x2', 'green', [x, GROUND_Y + 9, z]),
  ];
}

export const courtyard = stage(
  'Courtyard',
  step(
    "Pave a path from the hall's door across the courtyard.",
    repeatGroup(tile('2x4', 'tan', [0, GROUND_Y, -8]), 2, [0, 0, 4]),
    tile('4x1', 'tan', [-2, GROUND_Y, 0]),
  ),
  step(
    'Widen it into a road that heads for the moat.',
    repeatGroup(tile('4x2', 'tan', [-2, GROUND_Y, 1]), 5, [0, 0, 2]),
  ),
  step(
    "Lay a side path along the hall to the keep's door.",
    repeatGroup(tile('4x2', 'tan', [-8, GROUND_Y, -8]), 2, [4, 0, 0]),
    tile('1x2', 'tan', [-9, GROUND_Y, -8]),
    tile('2x1', 'tan', [-9, GROUND_Y, -9]),
  ),
  translateSteps(stallSteps, [-10, GROUND_Y, -1]),
  translateSteps(wellSteps, [-3, GROUND_Y, -3]),
  step(
    'Plant a tall, pointed tree in the front left corner of the courtyard.',
    createCypress(-8, 3),
  ),
  step("Plant another like it by the hall's front right corner.", createCypress(8, -8)),
  translateSteps(appleTreeSteps, [6, GROUND_Y, -1]),
);
