import {
  addMirrorX,
  createCone,
  createCornerSlope,
  createJumper,
  createPlate,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  repeatAround,
  repeatGroup,
  splitSteps,
} from '../../../authoring';
import { TOP_DECK_Y } from './layout';

const CABIN_ROOF_Y = TOP_DECK_Y + 6;
const PILOTHOUSE_Y = CABIN_ROOF_Y + 1;
const PILOTHOUSE_ROOF_Y = PILOTHOUSE_Y + 6;

export const pilothouse = createStage(
  "Pilot's room",
  createStep(
    "Roof the crew's cabin in red, with two skylights toward the back.",
    createPlate('4x8', 'red', [-2, CABIN_ROOF_Y, -8]),
    createPlate('4x6', 'red', [-2, CABIN_ROOF_Y, 0]),
    repeatGroup(createTile('2x2', 'white', [-1, PILOTHOUSE_Y, -7]), 2, [0, 0, 4]),
  ),
  createStep(
    "The pilot steers from the front of that roof. Stand the back and side windows of the pilot's room.",
    addMirrorX([
      createWindowFrame('2x1', 'white', [-2, PILOTHOUSE_Y, 1], 'back'),
      createWindowFrame('1x2', 'white', [-2, PILOTHOUSE_Y, 2], 'left'),
    ]),
  ),
  createStep(
    'Add the two front windows, and hold all six with the ceiling.',
    addMirrorX(createWindowFrame('2x1', 'white', [-2, PILOTHOUSE_Y, 4], 'front')),
    createPlate('4x4', 'red', [-2, PILOTHOUSE_ROOF_Y, 1]),
  ),
  splitSteps(
    ['Slope the back of the roof down to both corners.', 'Complete the roof at the front.'],
    repeatAround(createCornerSlope('red', [0, PILOTHOUSE_ROOF_Y + 1, 3], 'frontRight'), [0, 3]),
  ),
  createStep(
    'Top it with the yellow steam whistle.',
    createJumper('2x2', 'white', [-1, PILOTHOUSE_ROOF_Y + 4, 2]),
    createCone('1x1', 'yellow', [-0.5, PILOTHOUSE_ROOF_Y + 5, 2.5]),
  ),
);
