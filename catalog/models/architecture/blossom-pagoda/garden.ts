import {
  addMirrorX,
  addMirrorZ,
  arch,
  brick,
  cone,
  fillArea,
  fillRing,
  type Group,
  type Piece,
  plate,
  repeatAround,
  repeatGroup,
  roundBrick,
  roundPlate,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';

const lawn = fillArea('plate', '24x16', 'green', [-8, 0, -7]);

export const terrace = stage(
  'Platform',
  step('Lay out the garden, three plates wide and two deep.', lawn),
  step(
    'Outline the stone platform toward the left, across the seams.',
    fillRing('brick', '10x10', 'lightGray', [-5, 1, -5], { on: lawn }),
  ),
  step(
    'Cover the platform with four plates, arranged like a pinwheel.',
    repeatAround(plate('6x4', 'lightGray', [-5, 4, 1])),
  ),
  step(
    'Add a stone step at the front, and a gravel path that leads off to the right.',
    slope('2x1', 'lightGray', [-1, 1, 5], 'front'),
    tile('2x1', 'tan', [-1, 1, 6]),
    repeatGroup(tile('4x2', 'tan', [-1, 1, 7]), 3, [4, 0, 0]),
  ),
);

const backPool = [
  tile('4x1', 'azure', [9, 1, -2]),
  repeatGroup(tile('4x2', 'azure', [7, 1, -1]), 2, [4, 0, 0]),
  tile('4x2', 'azure', [9, 1, 1]),
];
const frontPool = [
  tile('2x2', 'azure', [8, 1, 3]),
  tile('2x1', 'azure', [10, 1, 3]),
  tile('2x1', 'orange', [10, 1, 4]),
  tile('2x2', 'azure', [12, 1, 3]),
  tile('4x2', 'azure', [9, 1, 5]),
];

function createBamboo(segmentCount: number, x: number, z: number): Group {
  return [
    repeatGroup(roundBrick('1x1', 'lime', [x, 1, z]), segmentCount, [0, 3, 0]),
    plate('2x1', 'lime', [x, 1 + 3 * segmentCount, z]),
  ];
}

function createLantern(x: number, z: number): Piece[] {
  return [
    roundBrick('1x1', 'lightGray', [x, 1, z]),
    roundPlate('1x1', 'yellow', [x, 4, z]),
    plate('1x1', 'lightGray', [x, 5, z]),
    cone('1x1', 'lightGray', [x, 6, z]),
  ];
}

export const garden = stage(
  'Garden',
  step(
    "Plant the cherry tree's trunk in the back right corner.",
    repeatGroup(roundBrick('2x2', 'brown', [12, 1, -6]), 3, [0, 3, 0]),
  ),
  step('Start the pond in front of the tree, narrowing it to a stream.', backPool),
  step('Widen it again at the front, where an orange fish swims.', frontPool),
  step(
    'Lay a flat stone on each side of the stream, ready for the bridge.',
    addMirrorX(plate('2x2', 'lightGray', [7, 1, 1]), 11),
  ),
  step(
    'Cross two pink plates on the trunk for the lowest branches.',
    plate('8x4', 'pink', [9, 10, -7]),
    plate('4x8', 'pink', [11, 11, -9]),
  ),
  step(
    'Heap blossoms in the middle, and at the end of each branch.',
    addMirrorZ(brick('4x2', 'pink', [11, 12, -7]), -5),
    addMirrorX(roundPlate('2x2', 'white', [9, 11, -6]), 13),
    addMirrorZ(roundPlate('2x2', 'white', [12, 12, -9]), -5),
  ),
  step(
    'Dot the corners of the treetop with white flowers.',
    repeatAround(roundPlate('1x1', 'white', [14, 15, -4]), [13, -5]),
  ),
  step(
    'Round off the top of the tree.',
    repeatAround(slope('2x1', 'pink', [12, 15, -4], 'front'), [13, -5]),
    roundPlate('2x2', 'white', [12, 15, -6]),
  ),
  step(
    'Cross the stream with two red arches, and put a step at each end.',
    repeatGroup(arch('6x1', 'red', [8, 2, 1]), 2, [0, 0, 1]),
    addMirrorX(tile('1x2', 'tan', [7, 2, 1]), 11),
  ),
  step(
    'Curve the top of the bridge, with a slope at each end and a plate between them.',
    addMirrorX(slope('1x2', 'red', [8, 5, 1], 'left'), 11),
    plate('4x2', 'red', [9, 5, 1]),
  ),
  step('Lay four boards across the top.', repeatGroup(tile('1x2', 'tan', [9, 6, 1]), 4, [1, 0, 0])),
  step(
    'Grow two stalks of bamboo in the front left corner.',
    createBamboo(3, -7, 6),
    createBamboo(2, -6, 8),
  ),
  step("Light a stone lantern on each side of the pagoda's step.", addMirrorX(createLantern(3, 6))),
  step(
    'Finish with a mossy boulder by the pond, and a low rock over the seam on the right edge.',
    slope('2x2', 'darkGray', [13, 1, 7], 'right'),
    roundPlate('1x1', 'lime', [13, 4, 7]),
    slope('1x2', 'darkGray', [15, 1, 0], 'right'),
  ),
);
