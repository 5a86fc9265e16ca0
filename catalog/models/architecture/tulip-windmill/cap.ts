import {
  addMirrorX,
  createAxle,
  createAxleBrick,
  createBrick,
  createHoledBrick,
  createPlate,
  createRidge,
  createStage,
  createStep,
  fillGableRoof,
  selectLevels,
} from '../../../authoring';
import { CAP_Y } from './tower';

export const bearing = createHoledBrick('4x1', 'darkGray', [-2, CAP_Y, 3], 'z');
const tailSocket = createAxleBrick('2x1', 'darkGray', [-1, CAP_Y, -2], 'z');
const capRoof = fillGableRoof('4x6', 'darkGray', [-2, CAP_Y + 3, -2], { ridgeAxis: 'z' });

export const cap = createStage(
  'Top floor',
  createStep(
    'Lay the top floor, sticking out in front. Three round holes go there, and the X-shaped hole at the back.',
    createPlate('4x6', 'white', [-2, CAP_Y - 1, -2]),
    bearing,
    tailSocket,
  ),
  createStep(
    'Slide an axle into the back, and push the yellow tail onto its end. It points the mill into the wind.',
    createAxle(4, 'black', tailSocket, 'back'),
    createAxleBrick('2x1', 'yellow', [-1, CAP_Y, -5], 'z'),
    createRidge('2x1', 'yellow', [-1, CAP_Y + 3, -5], 'z'),
  ),
  createStep(
    'Wall in both sides of the top floor.',
    addMirrorX([
      createBrick('1x2', 'darkGray', [-2, CAP_Y, -2]),
      createBrick('1x3', 'darkGray', [-2, CAP_Y, 0]),
    ]),
  ),
  createStep('Slope the roof down to the left and the right.', selectLevels(capRoof, CAP_Y + 3)),
  createStep('Run the ridge from back to front.', selectLevels(capRoof, CAP_Y + 6)),
);
