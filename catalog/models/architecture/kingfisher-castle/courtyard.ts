import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createCornerBrick,
  createPlate,
  createRidge,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  type Piece,
  repeatAround,
  repeatGroup,
  translateSteps,
} from '../../../authoring';
import { GROUND_Y } from './masonry';

const wellSteps = [
  createStep(
    'Left of the path, start the well with a square of water and a stone wall around its back half.',
    createTile('2x2', 'azure', [-1, 0, -1]),
    addMirrorX(createCornerBrick('darkGray', [-2, 0, -2], 'backLeft')),
  ),
  createStep(
    'Close the front of the well, and stack a wooden post on each side.',
    addMirrorX(createCornerBrick('darkGray', [-2, 0, 0], 'frontLeft')),
    addMirrorX(repeatGroup(createRoundBrick('1x1', 'brown', [-2, 3, -1]), 2, [0, 3, 0])),
  ),
  createStep(
    'Join the posts with a beam, and shelter the well under a little roof.',
    createPlate('4x2', 'brown', [-2, 9, -1]),
    addMirrorX(createRidge('2x2', 'orange', [-2, 10, -1], 'x')),
  ),
];

const appleTreeSteps = [
  createStep(
    'Plant the trunk of an apple tree on the right of the path.',
    repeatGroup(createRoundBrick('2x2', 'brown', [-1, 0, -1]), 3, [0, 3, 0]),
  ),
  createStep(
    'Spread out its lowest leaves, and pile four round clumps on them.',
    createPlate('4x4', 'green', [-2, 9, -2]),
    repeatAround(createRoundBrick('2x2', 'green', [0, 10, 0])),
  ),
  createStep(
    'Hang a red apple on the outer stud of each clump, and join the clumps with young leaves.',
    repeatAround(createRoundPlate('1x1', 'red', [1, 13, 1])),
    createRoundPlate('2x2', 'lime', [-1, 13, -1]),
  ),
  createStep(
    'Round off the tree, with one last apple on top.',
    createRoundBrick('2x2', 'green', [-1, 14, -1]),
    createRoundPlate('1x1', 'red', [0, 17, -1]),
  ),
];

const stallSteps = [
  createStep(
    'Set up a market stall by the left wall, with two tall posts on its counter.',
    createBrick('2x4', 'brown', [0, 0, -2]),
    addMirrorZ(repeatGroup(createRoundBrick('1x1', 'brown', [0, 3, -2]), 2, [0, 3, 0])),
  ),
  createStep(
    'Put apples and cheeses out for sale.',
    repeatGroup(
      [
        createRoundPlate('1x1', 'red', [1, 3, -2]),
        createSlope('1x1', 'yellow', [1, 3, -1], 'right'),
      ],
      2,
      [0, 0, 2],
    ),
  ),
  createStep(
    'Shade the stall with a red and white striped roof.',
    createPlate('2x4', 'white', [0, 9, -2]),
    repeatGroup(
      [createTile('2x1', 'red', [0, 10, -2]), createTile('2x1', 'white', [0, 10, -1])],
      2,
      [0, 0, 2],
    ),
  ),
];

function createCypress(x: number, z: number): Piece[] {
  return [
    createRoundBrick('2x2', 'brown', [x, GROUND_Y, z]),
    ...repeatGroup(createRoundBrick('2x2', 'green', [x, GROUND_Y + 3, z]), 2, [0, 3, 0]),
    createCone('2x2', 'green', [x, GROUND_Y + 9, z]),
  ];
}

export const courtyard = createStage(
  'Courtyard',
  createStep(
    "Pave a path from the hall's door across the courtyard.",
    repeatGroup(createTile('2x4', 'tan', [0, GROUND_Y, -8]), 2, [0, 0, 4]),
    createTile('4x1', 'tan', [-2, GROUND_Y, 0]),
  ),
  createStep(
    'Widen it into a road that heads for the moat.',
    repeatGroup(createTile('4x2', 'tan', [-2, GROUND_Y, 1]), 5, [0, 0, 2]),
  ),
  createStep(
    "Lay a side path along the hall to the keep's door.",
    repeatGroup(createTile('4x2', 'tan', [-8, GROUND_Y, -8]), 2, [4, 0, 0]),
    createTile('1x2', 'tan', [-9, GROUND_Y, -8]),
    createTile('2x1', 'tan', [-9, GROUND_Y, -9]),
  ),
  translateSteps(stallSteps, [-10, GROUND_Y, -1]),
  translateSteps(wellSteps, [-3, GROUND_Y, -3]),
  createStep(
    'Plant a tall, pointed tree in the front left corner of the courtyard.',
    createCypress(-8, 3),
  ),
  createStep("Plant another like it by the hall's front right corner.", createCypress(8, -8)),
  translateSteps(appleTreeSteps, [6, GROUND_Y, -1]),
);
