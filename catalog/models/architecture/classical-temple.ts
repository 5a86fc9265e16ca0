import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createHoledBrick,
  createJumper,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillSlopeRow,
  type Group,
  type ModelSource,
  type Piece,
  repeatAround,
  repeatGroup,
} from '../../authoring';

const FLOOR_Y = 3;
const COLUMN_BRICK_COUNT = 5;
const BEAM_Y = FLOOR_Y + 3 * COLUMN_BRICK_COUNT;
const ROOF_Y = BEAM_Y + 4;
const RIDGE_Y = ROOF_Y + 6;

function createColumn(x: number, z: number): Piece[] {
  return repeatGroup(
    createRoundBrick('1x1', 'white', [x, FLOOR_Y, z]),
    COLUMN_BRICK_COUNT,
    [0, 3, 0],
  );
}

/** A row of slopes on the left side, with a white one at each end. */
function createRoofRow(x: number, y: number): Group {
  return [
    addMirrorZ(createSlope('3x1', 'white', [x, y, -5], 'left')),
    fillSlopeRow('3x8', 'orange', [x, y, -4], 'left'),
  ];
}

const platform = createStage(
  'Platform',
  createStep(
    'Arrange four plates like a pinwheel for the lowest step, with a small hole in the middle.',
    repeatAround(createPlate('8x6', 'darkTan', [-7, 0, 1])),
  ),
  createStep(
    'Join them with the second step, one stud in from every edge.',
    repeatAround(createPlate('6x6', 'tan', [0, 1, 0])),
  ),
  createStep(
    'Lay the temple floor as another pinwheel, one stud in again.',
    repeatAround(createPlate('6x4', 'darkRed', [-5, 2, 1])),
  ),
  createStep(
    'Stand a round stone table in the hole, and light a flame on top.',
    createRoundBrick('2x2', 'white', [-1, 2, -1]),
    createJumper('2x2', 'yellow', [-1, 5, -1]),
    createCone('1x1', 'orange', [-0.5, 6, -0.5]),
  ),
);

const columns = createStage(
  'Columns',
  createStep(
    'Stack a column five bricks high on the back left corner of the floor.',
    createColumn(-5, -5),
  ),
  createStep(
    'Skip two studs along the back edge, and stack the second column.',
    createColumn(-2, -5),
  ),
  createStep('Skip two more for the third column.', createColumn(1, -5)),
  createStep('End the back row on the right corner.', createColumn(4, -5)),
  createStep(
    'Continue down the left edge, leaving two studs between columns.',
    addMirrorZ(createColumn(-5, -2)),
  ),
  createStep('Match those two on the right edge.', addMirrorZ(createColumn(4, -2))),
  createStep('Start the front row on the left corner.', createColumn(-5, 4)),
  createStep('Add the column on the left of the entrance.', createColumn(-2, 4)),
  createStep('Add its twin on the right of the entrance.', createColumn(1, 4)),
  createStep('Stand the twelfth column on the last corner.', createColumn(4, 4)),
  createStep(
    'Rest a beam on the middle columns of each side, and a block on each corner.',
    repeatAround([
      createBrick('8x1', 'white', [-4, BEAM_Y, 4]),
      createBrick('1x1', 'white', [4, BEAM_Y, 4]),
    ]),
  ),
  createStep(
    'Tie the beams and corners together with a pinwheel of blue ceiling plates.',
    repeatAround(createPlate('6x4', 'blue', [-5, ROOF_Y - 1, 1])),
  ),
);

const roof = createStage(
  'Roof',
  createStep(
    'Run a beam down the middle, and center a golden sun between two blue bricks at each end.',
    createBrick('2x8', 'white', [-1, ROOF_Y, -4]),
    addMirrorZ([
      createHoledBrick('2x1', 'yellow', [-1, ROOF_Y, 4], 'z'),
      addMirrorX(createBrick('1x1', 'blue', [1, ROOF_Y, 4])),
    ]),
  ),
  createStep(
    'Start the orange roof along both sides, with a white slope at every corner.',
    addMirrorX(createRoofRow(-5, ROOF_Y)),
  ),
  createStep(
    'Bring the two sides together, making a triangle at each end.',
    addMirrorX(createRoofRow(-3, ROOF_Y + 3)),
  ),
  createStep(
    'Smooth the top of the roof, and crown each end with a golden ornament.',
    addMirrorZ([
      createTile('2x4', 'orange', [-1, RIDGE_Y, 0]),
      createJumper('2x1', 'white', [-1, RIDGE_Y, 4]),
      createCone('1x1', 'yellow', [-0.5, RIDGE_Y + 1, 4]),
    ]),
  ),
  createStep(
    'Light a torch on the lowest step, on each side of the entrance.',
    addMirrorX([
      createRoundBrick('1x1', 'brown', [2, 1, 6]),
      createCone('1x1', 'orange', [2, 4, 6]),
    ]),
  ),
);

export const model: ModelSource = {
  title: 'Temple of the Sun',
  description:
    'A classical temple on three steps, with twelve marble columns around a burning altar. ' +
    'A golden sun shines at each end of its orange roof.',
  stages: [platform, columns, roof],
};
