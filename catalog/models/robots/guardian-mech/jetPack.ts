import {
  addMirrorX,
  createBrick,
  createCone,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  mirrorX,
  repeatGroup,
  selectLevels,
} from '../../../authoring';
import { COCKPIT_Y } from './levels';

const TANK_Z = -6;
const WING_Z = -8;

const wings = addMirrorX(
  repeatGroup(
    [
      createSlope('3x2', 'lightGray', [2, COCKPIT_Y, WING_Z], 'left'),
      createInvertedSlope('3x2', 'lightGray', [5, COCKPIT_Y, WING_Z], 'right'),
    ],
    3,
    [2, 3, 0],
  ),
);
const wingTip = [
  createSlope('3x2', 'orange', [8, COCKPIT_Y + 9, WING_Z], 'left'),
  createInvertedSlope('3x2', 'orange', [11, COCKPIT_Y + 9, WING_Z], 'right'),
  createTile('4x2', 'orange', [10, COCKPIT_Y + 12, WING_Z]),
];

export const jetPack = createStage(
  'Jet pack',
  createStep(
    'Hang a rocket nozzle under the back of each gray shelf.',
    addMirrorX(createCone('2x2', 'darkGray', [3.5, COCKPIT_Y - 7, WING_Z - 0.5])),
  ),
  createStep(
    'Light a flame under each nozzle: yellow, with an orange tip.',
    addMirrorX([
      createRoundBrick('2x2', 'yellow', [3.5, COCKPIT_Y - 10, WING_Z - 0.5]),
      createRoundBrick('1x1', 'orange', [4, COCKPIT_Y - 13, WING_Z]),
    ]),
  ),
  createStep(
    'Bridge the shelves with the engine, two studs in from the back, and add its air holes.',
    createBrick('6x2', 'lightGray', [-3, COCKPIT_Y, TANK_Z]),
    repeatGroup(
      createHoledBrick('6x1', 'darkGray', [-3, COCKPIT_Y + 3, TANK_Z], 'z'),
      2,
      [0, 0, 1],
    ),
  ),
  createStep(
    'Close the engine, and stack a fuel tank at each end of it.',
    createBrick('6x2', 'lightGray', [-3, COCKPIT_Y + 6, TANK_Z]),
    addMirrorX(
      repeatGroup(createRoundBrick('2x2', 'lightGray', [3, COCKPIT_Y, TANK_Z]), 3, [0, 3, 0]),
    ),
  ),
  createStep(
    'Strap the tanks to the engine with a long plate, and cover its middle with vents.',
    createPlate('10x2', 'darkGray', [-5, COCKPIT_Y + 9, TANK_Z]),
    repeatGroup(createGrille('1x2', 'lightGray', [-3, COCKPIT_Y + 10, TANK_Z]), 6, [1, 0, 0]),
  ),
  createStep(
    'Finish both tanks with pointed noses.',
    addMirrorX(createCone('2x2', 'lightGray', [3, COCKPIT_Y + 10, TANK_Z])),
  ),
  createStep(
    'Behind the tanks, sweep a wing up and out on each side, two layers to start.',
    selectLevels(wings, COCKPIT_Y, COCKPIT_Y + 6),
  ),
  createStep('Add a third layer, two studs farther out.', selectLevels(wings, COCKPIT_Y + 6)),
  createStep('Give the left wing a smooth orange tip.', mirrorX(wingTip)),
  createStep('Tip the right wing to match.', wingTip),
);
