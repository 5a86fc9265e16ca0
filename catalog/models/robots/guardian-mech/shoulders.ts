import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createHoledBrick,
  createPlate,
  createStage,
  createStep,
  createTile,
  fillHipRoof,
  mirrorX,
  splitBackRow,
} from '../../../authoring';
import { NECK_Y, SHOULDER_Y } from './levels';

// These shapes are the right shoulder's. The left shoulder uses their mirror images.
const walls = [
  createPlate('6x6', 'blue', [6, SHOULDER_Y - 1, -3]),
  addMirrorZ(createBrick('6x1', 'blue', [6, SHOULDER_Y, 2])),
  createHoledBrick('1x4', 'blue', [11, SHOULDER_Y, -2], 'x'),
];
const topPlate = createPlate('8x6', 'blue', [4, NECK_Y - 1, -3]);
const slopes = splitBackRow(fillHipRoof('6x6', 'blue', [6, NECK_Y, -3], { courseCount: 1 }));
const tiles = addMirrorZ(createTile('4x2', 'blue', [7, NECK_Y + 3, 0]));

export const shoulders = createStage(
  'Shoulder armor',
  createStep(
    'Lay a wide plate on the sword arm, touching the chest, and wall it in with the holes on the outside.',
    mirrorX(walls),
  ),
  createStep(
    'Lock that shoulder to the chest with a big plate, and roof the cockpit with another.',
    mirrorX(topPlate),
    createPlate('8x6', 'blue', [-4, NECK_Y - 1, -3]),
  ),
  createStep('Build a matching shoulder on the free arm.', walls),
  createStep('Lock it to the chest with a third big plate.', topPlate),
  createStep('Slope the back edge of each shoulder.', addMirrorX(slopes.backRow)),
  createStep('Bring the slopes around to the front of the left shoulder.', mirrorX(slopes.rest)),
  createStep('Round off the right shoulder the same way.', slopes.rest),
  createStep('Close the top of each shoulder with smooth armor.', addMirrorX(tiles)),
);
