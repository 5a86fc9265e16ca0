import {
  addMirrorX,
  addMirrorZ,
  createArch,
  createBrick,
  createCone,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  type Group,
  type Piece,
  repeatAround,
  repeatGroup,
} from '../../../authoring';

const backPool = [
  createTile('4x1', 'azure', [9, 1, -2]),
  repeatGroup(createTile('4x2', 'azure', [7, 1, -1]), 2, [4, 0, 0]),
  createTile('4x2', 'azure', [9, 1, 1]),
];
const frontPool = [
  createTile('2x2', 'azure', [8, 1, 3]),
  createTile('2x1', 'azure', [10, 1, 3]),
  createTile('2x1', 'orange', [10, 1, 4]),
  createTile('2x2', 'azure', [12, 1, 3]),
  createTile('4x2', 'azure', [9, 1, 5]),
];

function createBamboo(segmentCount: number, x: number, z: number): Group {
  return [
    repeatGroup(createRoundBrick('1x1', 'lime', [x, 1, z]), segmentCount, [0, 3, 0]),
    createPlate('2x1', 'lime', [x, 1 + 3 * segmentCount, z]),
  ];
}

function createLantern(x: number, z: number): Piece[] {
  return [
    createRoundBrick('1x1', 'lightGray', [x, 1, z]),
    createRoundPlate('1x1', 'yellow', [x, 4, z]),
    createPlate('1x1', 'lightGray', [x, 5, z]),
    createCone('1x1', 'lightGray', [x, 6, z]),
  ];
}

export const garden = createStage(
  'Garden',
  createStep(
    "Plant the cherry tree's trunk in the back right corner.",
    repeatGroup(createRoundBrick('2x2', 'brown', [12, 1, -6]), 3, [0, 3, 0]),
  ),
  createStep('Start the pond in front of the tree, narrowing it to a stream.', backPool),
  createStep('Widen it again at the front, where an orange fish swims.', frontPool),
  createStep(
    'Lay a flat stone on each side of the stream, ready for the bridge.',
    addMirrorX(createPlate('2x2', 'lightGray', [7, 1, 1]), 11),
  ),
  createStep(
    'Cross two pink plates on the trunk for the lowest branches.',
    createPlate('8x4', 'pink', [9, 10, -7]),
    createPlate('4x8', 'pink', [11, 11, -9]),
  ),
  createStep(
    'Heap blossoms in the middle, and at the end of each branch.',
    addMirrorZ(createBrick('4x2', 'pink', [11, 12, -7]), -5),
    addMirrorX(createRoundPlate('2x2', 'white', [9, 11, -6]), 13),
    addMirrorZ(createRoundPlate('2x2', 'white', [12, 12, -9]), -5),
  ),
  createStep(
    'Dot the corners of the treetop with white flowers.',
    repeatAround(createRoundPlate('1x1', 'white', [14, 15, -4]), [13, -5]),
  ),
  createStep(
    'Round off the top of the tree.',
    repeatAround(createSlope('2x1', 'pink', [12, 15, -4], 'front'), [13, -5]),
    createRoundPlate('2x2', 'white', [12, 15, -6]),
  ),
  createStep(
    'Cross the stream with two red arches, and put a step at each end.',
    repeatGroup(createArch('6x1', 'red', [8, 2, 1]), 2, [0, 0, 1]),
    addMirrorX(createTile('1x2', 'tan', [7, 2, 1]), 11),
  ),
  createStep(
    'Curve the top of the bridge, with a slope at each end and a plate between them.',
    addMirrorX(createSlope('1x2', 'red', [8, 5, 1], 'left'), 11),
    createPlate('4x2', 'red', [9, 5, 1]),
  ),
  createStep(
    'Lay four boards across the top.',
    repeatGroup(createTile('1x2', 'tan', [9, 6, 1]), 4, [1, 0, 0]),
  ),
  createStep(
    'Grow two stalks of bamboo in the front left corner.',
    createBamboo(3, -7, 6),
    createBamboo(2, -6, 8),
  ),
  createStep(
    "Light a stone lantern on each side of the pagoda's step.",
    addMirrorX(createLantern(3, 6)),
  ),
  createStep(
    'Finish with a mossy boulder by the pond, and a low rock over the seam on the right edge.',
    createSlope('2x2', 'darkGray', [13, 1, 7], 'right'),
    createRoundPlate('1x1', 'lime', [13, 4, 7]),
    createSlope('1x2', 'darkGray', [15, 1, 0], 'right'),
  ),
);
