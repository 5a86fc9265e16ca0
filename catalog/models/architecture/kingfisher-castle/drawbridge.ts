import {
  addMirrorX,
  createCone,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  createTile,
  fillSlopeRow,
  repeatGroup,
} from '../../../authoring';
import { GROUND_Y } from './masonry';
import { createRoseBush } from './ornaments';

const topiary = [
  createRoundPlate('1x1', 'brown', [7, GROUND_Y, 11]),
  createRoundBrick('1x1', 'lime', [7, GROUND_Y + 1, 11]),
  createCone('1x1', 'green', [7, GROUND_Y + 4, 11]),
];

export const drawbridge = createStage(
  'Drawbridge',
  createStep(
    'Lower the drawbridge from the gate to the far bank, and lay four planks a stud apart.',
    createPlate('4x8', 'brown', [-2, GROUND_Y, 11]),
    repeatGroup(createTile('4x1', 'tan', [-2, GROUND_Y + 1, 11]), 4, [0, 0, 2]),
  ),
  createStep(
    'Fill in the darker planks, and ramp the road up to meet them.',
    repeatGroup(createTile('4x1', 'brown', [-2, GROUND_Y + 1, 12]), 4, [0, 0, 2]),
    fillSlopeRow('4x1', 'tan', [-2, GROUND_Y, 19], 'front'),
  ),
  createStep(
    'Plant a rose bush at the foot of the right wall.',
    createRoseBush([12, GROUND_Y, -8]),
  ),
  createStep('Plant a second bush nearer the front.', createRoseBush([12, GROUND_Y, -2])),
  createStep(
    'Stand a small, neat tree on the shore on each side of the gatehouse.',
    addMirrorX(topiary),
  ),
  createStep(
    'Light a torch on each side of the bridge. The castle is ready for visitors.',
    addMirrorX([
      createRoundPlate('1x1', 'darkGray', [3, GROUND_Y, 18]),
      createRoundBrick('1x1', 'brown', [3, GROUND_Y + 1, 18]),
      createCone('1x1', 'orange', [3, GROUND_Y + 4, 18]),
    ]),
  ),
);
