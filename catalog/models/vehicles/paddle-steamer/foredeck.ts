import {
  addMirrorX,
  brick,
  jumper,
  plate,
  repeatGroup,
  roundBrick,
  stage,
  step,
  tile,
} from '../../../authoring';
import { MAIN_DECK_Y } from './layout';

const FLAG_Y = MAIN_DECK_Y + 13;

export const foredeck = stage(
  'Front deck',
  step(
    'Trim both edges of the bow in white.',
    addMirrorX([
      tile('1x4', 'white', [-4, MAIN_DECK_Y, 15]),
      repeatGroup(tile('1x2', 'white', [-3, MAIN_DECK_Y, 19]), 2, [1, 0, 2]),
    ]),
  ),
  step(
    'Load the cargo: a crate to the left of the entrance and a barrel to the right.',
    brick('2x2', 'nougat', [-3, MAIN_DECK_Y, 16]),
    tile('2x2', 'nougat', [-3, MAIN_DECK_Y + 3, 16]),
    roundBrick('2x2', 'brown', [1, MAIN_DECK_Y, 16]),
  ),
  step(
    'Roll out the red carpet, and stand the flagpole on the tip of the bow.',
    tile('2x4', 'red', [-1, MAIN_DECK_Y, 15]),
    jumper('2x2', 'white', [-1, MAIN_DECK_Y, 23]),
    repeatGroup(roundBrick('1x1', 'white', [-0.5, MAIN_DECK_Y + 1, 23.5]), 4, [0, 3, 0]),
  ),
  step(
    'Fly a red flag from the top, and steam off down the river!',
    plate('1x3', 'red', [-0.5, FLAG_Y, 21.5]),
    plate('1x2', 'red', [-0.5, FLAG_Y + 1, 22.5]),
    tile('1x3', 'red', [-0.5, FLAG_Y + 2, 21.5]),
  ),
);
