import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createPlate,
  createRidge,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createWindowFrame,
  fillSlopeRow,
  mirrorZ,
  type Piece,
  repeatGroup,
  translateGroup,
  translateSteps,
} from '../../../authoring';
import { HALL_CENTER } from './greatHall';

// Coordinates are relative to HALL_CENTER.
const ROOF_Y = 23;
const RIDGE_Y = 35;

function createFrontRoofRow(rowIndex: number): Piece[] {
  return fillSlopeRow('12x2', 'red', [-6, ROOF_Y + 3 * rowIndex, 3 - rowIndex], 'front', {
    isStaggered: rowIndex % 2 === 0,
  });
}

/** A front row with a gap for each dormer. */
function createDormerRoofRow(rowIndex: number): Piece[] {
  const row = [
    addMirrorX(createSlope('2x2', 'red', [-6, 0, 0], 'front')),
    createSlope('4x2', 'red', [-2, 0, 0], 'front'),
  ];
  return translateGroup(row, [0, ROOF_Y + 3 * rowIndex, 3 - rowIndex]);
}

export const hallRoof = createStage(
  'Hall roof',
  translateSteps(
    [
      createStep(
        'Cover the upstairs room with the attic floor.',
        addMirrorX(createPlate('6x8', 'brown', [-6, ROOF_Y - 1, -4])),
      ),
      createStep(
        'Hang the red roof one stud over the back wall, and start a white wall at each end.',
        mirrorZ(createFrontRoofRow(0)),
        addMirrorX(createBrick('1x6', 'white', [-6, ROOF_Y, -3])),
      ),
      createStep(
        'Step the back of the roof and both end walls up a row.',
        mirrorZ(createFrontRoofRow(1)),
        addMirrorX(createBrick('1x4', 'white', [-6, ROOF_Y + 3, -2])),
      ),
      createStep(
        'Add a third row at the back, and the tip of each end wall.',
        mirrorZ(createFrontRoofRow(2)),
        addMirrorX(createBrick('1x2', 'white', [-6, ROOF_Y + 6, -1])),
      ),
      createStep(
        'Near the front, stack two brown posts. The attic windows will stand against them.',
        addMirrorX(repeatGroup(createBrick('2x1', 'brown', [-4, ROOF_Y, 2]), 3, [0, 3, 0])),
      ),
      createStep(
        'Hang the front edge of the roof, and stand an attic window on it in front of each post.',
        createFrontRoofRow(0),
        addMirrorX(createWindowFrame('2x1', 'white', [-4, ROOF_Y + 3, 3], 'front')),
      ),
      createStep(
        'Add two rows of roof beside and between the attic windows.',
        createDormerRoofRow(1),
        createDormerRoofRow(2),
      ),
      createStep('Bring the two sides of the roof together.', addMirrorZ(createFrontRoofRow(3))),
      createStep(
        'Seal the top with the ridge, leaving the right end open.',
        fillSlopeRow('10x2', 'red', [-6, RIDGE_Y, -1], 'front', { family: 'ridge' }),
      ),
      createStep(
        'Stand the chimney there, with two pipes on top.',
        createBrick('2x2', 'tan', [4, RIDGE_Y, -1]),
        createPlate('2x2', 'darkGray', [4, RIDGE_Y + 3, -1]),
        repeatGroup(createRoundBrick('1x1', 'brown', [4, RIDGE_Y + 4, 0]), 2, [1, 0, -1]),
      ),
      createStep(
        'Give each attic window a little pointed roof.',
        addMirrorX(createRidge('2x2', 'red', [-4, ROOF_Y + 9, 2], 'z')),
      ),
    ],
    HALL_CENTER,
  ),
);
