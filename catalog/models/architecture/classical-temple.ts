import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  fillSlopeRow,
  type Group,
  holedBrick,
  jumper,
  type ModelSource,
  type Piece,
  plate,
  repeatAround,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
  tile,
} from '../../authoring';

const FLOOR_Y = 3;
const COLUMN_BRICK_COUNT = 5;
const BEAM_Y = FLOOR_Y + 3 * COLUMN_BRICK_COUNT;
const ROOF_Y = BEAM_Y + 4;
const RIDGE_Y = ROOF_Y + 6;

function createColumn(x: number, z: number): Piece[] {
  return repeatGroup(roundBrick('1x1', 'white', [x, FLOOR_Y, z]), COLUMN_BRICK_COUNT, [0, 3, 0]);
}

/** A row of tiles on the left side, with a marble slope at each pediment. */
function createRoofRow(x: number, y: number): Group {
  return [
    addMirrorZ(slope('3x1', 'white', [x, y, -5], 'left')),
    fillSlopeRow('3x8', 'orange', [x, y, -4], 'left'),
  ];
}

const platform = stage(
  'Platform',
  step(
    'Arrange four plates like a pinwheel for the lowest step, with a small hole in the middle.',
    repeatAround(plate('8x6', 'darkTan', [-7, 0, 1])),
  ),
  step(
    'Join them with the second step, one stud in from every edge.',
    repeatAround(plate('6x6', 'tan', [0, 1, 0])),
  ),
  step(
    'Lay the temple floor as another pinwheel, one stud in again.',
    repeatAround(plate('6x4', 'darkRed', [-5, 2, 1])),
  ),
  step(
    'Stand a round stone table in the hole, and light a flame on top.',
    roundBrick('2x2', 'white', [-1, 2, -1]),
    jumper('2x2', 'yellow', [-1, 5, -1]),
    cone('1x1', 'orange', [-0.5, 6, -0.5]),
  ),
);

const columns = stage(
  'Columns',
  step(
    'Stack a column five bricks high on the back left corner of the floor.',
    createColumn(-5, -5),
  ),
  step('Skip two studs along the back edge, and stack the second column.', createColumn(-2, -5)),
  step('Skip two more for the third column.', createColumn(1, -5)),
  step('End the back row on the right corner.', createColumn(4, -5)),
  step(
    'Continue down the left edge, leaving two studs between columns.',
    addMirrorZ(createColumn(-5, -2)),
  ),
  step('Match those two on the right edge.', addMirrorZ(createColumn(4, -2))),
  step('Start the front row on the left corner.', createColumn(-5, 4)),
  step('Add the column on the left of the entrance.', createColumn(-2, 4)),
  step('Add its twin on the right of the entrance.', createColumn(1, 4)),
  step('Stand the twelfth column on the last corner.', createColumn(4, 4)),
  step(
    'Rest a beam on the middle columns of each side, and a block on each corner.',
    repeatAround([brick('8x1', 'white', [-4, BEAM_Y, 4]), brick('1x1', 'white', [4, BEAM_Y, 4])]),
  ),
  step(
    'Tie the beams and corners together with a pinwheel of blue ceiling plates.',
    repeatAround(plate('6x4', 'blue', [-5, ROOF_Y - 1, 1])),
  ),
);

const roof = stage(
  'Roof',
  step(
    'Run a beam down the middle, and center a golden sun between two blue bricks at each end.',
    brick('2x8', 'white', [-1, ROOF_Y, -4]),
    addMirrorZ([
      holedBrick('2x1', 'yellow', [-1, ROOF_Y, 4], 'z'),
      addMirrorX(brick('1x1', 'blue', [1, ROOF_Y, 4])),
    ]),
  ),
  step(
    'Start the orange roof along both sides, with a white slope at every corner.',
    addMirrorX(createRoofRow(-5, ROOF_Y)),
  ),
  step(
    'Bring the two sides together, making a triangle at each end.',
    addMirrorX(createRoofRow(-3, ROOF_Y + 3)),
  ),
  step(
    'Smooth the top of the roof, and crown each end with a golden ornament.',
    addMirrorZ([
      tile('2x4', 'orange', [-1, RIDGE_Y, 0]),
      jumper('2x1', 'white', [-1, RIDGE_Y, 4]),
      cone('1x1', 'yellow', [-0.5, RIDGE_Y + 1, 4]),
    ]),
  ),
  step(
    'Light a torch on the lowest step, on each side of the entrance.',
    addMirrorX([roundBrick('1x1', 'brown', [2, 1, 6]), cone('1x1', 'orange', [2, 4, 6])]),
  ),
);

export const model: ModelSource = {
  title: 'Temple of the Sun',
  description:
    'A classical temple on three steps, with twelve marble columns around a burning altar. ' +
    'A golden sun shines at each end of its orange roof.',
  stages: [platform, columns, roof],
};
