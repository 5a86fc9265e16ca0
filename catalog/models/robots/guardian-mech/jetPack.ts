import {
  addMirrorX,
  brick,
  cone,
  grille,
  holedBrick,
  invertedSlope,
  mirrorX,
  plate,
  repeatGroup,
  roundBrick,
  selectLevels,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';
import { COCKPIT_Y } from './levels';

const TANK_Z = -6;
const WING_Z = -8;

const wings = addMirrorX(
  repeatGroup(
    [
      slope('3x2', 'lightGray', [2, COCKPIT_Y, WING_Z], 'left'),
      invertedSlope('3x2', 'lightGray', [5, COCKPIT_Y, WING_Z], 'right'),
    ],
    3,
    [2, 3, 0],
  ),
);
const wingTip = [
  slope('3x2', 'orange', [8, COCKPIT_Y + 9, WING_Z], 'left'),
  invertedSlope('3x2', 'orange', [11, COCKPIT_Y + 9, WING_Z], 'right'),
  tile('4x2', 'orange', [10, COCKPIT_Y + 12, WING_Z]),
];

export const jetPack = stage(
  'Jet pack',
  step(
    'Hang a rocket nozzle under the back of each gray shelf.',
    addMirrorX(cone('2x2', 'darkGray', [3.5, COCKPIT_Y - 7, WING_Z - 0.5])),
  ),
  step(
    'Light a flame under each nozzle: yellow, with an orange tip.',
    addMirrorX([
      roundBrick('2x2', 'yellow', [3.5, COCKPIT_Y - 10, WING_Z - 0.5]),
      roundBrick('1x1', 'orange', [4, COCKPIT_Y - 13, WING_Z]),
    ]),
  ),
  step(
    'Bridge the shelves with the engine, two studs in from the back, and add its air holes.',
    brick('6x2', 'lightGray', [-3, COCKPIT_Y, TANK_Z]),
    repeatGroup(holedBrick('6x1', 'darkGray', [-3, COCKPIT_Y + 3, TANK_Z], 'z'), 2, [0, 0, 1]),
  ),
  step(
    'Close the engine, and stack a fuel tank at each end of it.',
    brick('6x2', 'lightGray', [-3, COCKPIT_Y + 6, TANK_Z]),
    addMirrorX(repeatGroup(roundBrick('2x2', 'lightGray', [3, COCKPIT_Y, TANK_Z]), 3, [0, 3, 0])),
  ),
  step(
    'Strap the tanks to the engine with a long plate, and cover its middle with vents.',
    plate('10x2', 'darkGray', [-5, COCKPIT_Y + 9, TANK_Z]),
    repeatGroup(grille('1x2', 'lightGray', [-3, COCKPIT_Y + 10, TANK_Z]), 6, [1, 0, 0]),
  ),
  step(
    'Finish both tanks with pointed noses.',
    addMirrorX(cone('2x2', 'lightGray', [3, COCKPIT_Y + 10, TANK_Z])),
  ),
  step(
    'Behind the tanks, sweep a wing up and out on each side, two layers to start.',
    selectLevels(wings, COCKPIT_Y, COCKPIT_Y + 6),
  ),
  step('Add a third layer, two studs farther out.', selectLevels(wings, COCKPIT_Y + 6)),
  step('Give the left wing a smooth orange tip.', mirrorX(wingTip)),
  step('Tip the right wing to match.', wingTip),
);
