import {
  type Color,
  createCone,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  createTile,
  type Piece,
  repeatGroup,
} from '../../../authoring';

function createTulipRow(color: Color, x: number, z: number): Piece[] {
  return repeatGroup(
    [createCone('1x1', 'green', [x, 1, z]), createRoundBrick('1x1', color, [x, 4, z])],
    3,
    [0, 0, 2],
  );
}

export const field = createStage(
  'Tulip field',
  createStep(
    'Lay a path from the door to the front edge, then to the right across the seam.',
    repeatGroup(createTile('2x4', 'tan', [-1, 1, 3]), 2, [0, 0, 4]),
    createTile('6x1', 'tan', [1, 1, 10]),
    createTile('4x1', 'tan', [7, 1, 10]),
  ),
  createStep(
    'Leave two tied sacks of flour on the left of the path.',
    repeatGroup(
      [createRoundBrick('1x1', 'white', [-3, 1, 6]), createRoundPlate('1x1', 'tan', [-3, 4, 6])],
      2,
      [-1, 0, 2],
    ),
  ),
  createStep(
    "Run a ditch from the mill's right wall to the edge, covering the seam.",
    createTile('4x2', 'azure', [4, 1, 2]),
    createTile('2x2', 'azure', [8, 1, 2]),
    createTile('1x2', 'azure', [10, 1, 2]),
  ),
  createStep('Behind the ditch, plant a row of yellow tulips.', createTulipRow('yellow', 7, -4)),
  createStep('Plant a red row next to it.', createTulipRow('red', 9, -4)),
  createStep(
    'In front of the ditch, start with a pink row near the path.',
    createTulipRow('pink', 3, 5),
  ),
  createStep('Follow it with a row of orange.', createTulipRow('orange', 5, 5)),
  createStep('Continue the yellow row on this side of the water.', createTulipRow('yellow', 7, 5)),
  createStep('Finish the field with three more red tulips.', createTulipRow('red', 9, 5)),
);
