import {
  addMirrorX,
  createBrick,
  createJumper,
  createPlate,
  createRoundBrick,
  createStage,
  createStep,
  createTile,
  repeatGroup,
} from '../../../authoring';
import { MAIN_DECK_Y } from './layout';

const FLAG_Y = MAIN_DECK_Y + 13;

export const foredeck = createStage(
  'Front deck',
  createStep(
    'Trim both edges of the bow in white.',
    addMirrorX([
      createTile('1x4', 'white', [-4, MAIN_DECK_Y, 15]),
      repeatGroup(createTile('1x2', 'white', [-3, MAIN_DECK_Y, 19]), 2, [1, 0, 2]),
    ]),
  ),
  createStep(
    'Load the cargo: a crate to the left of the entrance and a barrel to the right.',
    createBrick('2x2', 'nougat', [-3, MAIN_DECK_Y, 16]),
    createTile('2x2', 'nougat', [-3, MAIN_DECK_Y + 3, 16]),
    createRoundBrick('2x2', 'brown', [1, MAIN_DECK_Y, 16]),
  ),
  createStep(
    'Roll out the red carpet, and stand the flagpole on the tip of the bow.',
    createTile('2x4', 'red', [-1, MAIN_DECK_Y, 15]),
    createJumper('2x2', 'white', [-1, MAIN_DECK_Y, 23]),
    repeatGroup(createRoundBrick('1x1', 'white', [-0.5, MAIN_DECK_Y + 1, 23.5]), 4, [0, 3, 0]),
  ),
  createStep(
    'Fly a red flag from the top, and steam off down the river!',
    createPlate('1x3', 'red', [-0.5, FLAG_Y, 21.5]),
    createPlate('1x2', 'red', [-0.5, FLAG_Y + 1, 22.5]),
    createTile('1x3', 'red', [-0.5, FLAG_Y + 2, 21.5]),
  ),
);
