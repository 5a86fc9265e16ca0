import {
  addMirrorX,
  fillRing,
  plate,
  roundPlate,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';
import { BODY_Y } from './frames';

const STRIPE_Y = BODY_Y + 3;
const LID_Y = STRIPE_Y + 4;
const COAL_Y = LID_Y + 1;

const lowerWalls = fillRing('brick', '6x10', 'green', [-3, BODY_Y, -17]);
const stripe = fillRing('plate', '6x10', 'yellow', [-3, STRIPE_Y, -17], { on: lowerWalls });
const upperWalls = fillRing('brick', '6x10', 'green', [-3, STRIPE_Y + 1, -17], { on: stripe });

export const tender = stage(
  'Coal car',
  step("Wall in the edge of the coal car's deck.", lowerWalls),
  step('Run a yellow stripe around the top.', stripe),
  step('Add a second green layer over the stripe.', upperWalls),
  step(
    'Close the top: green over the water tank at the back, black under the coal.',
    plate('6x2', 'green', [-3, LID_Y, -17]),
    plate('6x8', 'black', [-3, LID_Y, -15]),
  ),
  step(
    'Add the round water hatch, and fence the coal in at the back and sides.',
    roundPlate('2x2', 'yellow', [-1, COAL_Y, -17]),
    tile('6x1', 'green', [-3, COAL_Y, -15]),
    addMirrorX(tile('1x6', 'green', [-3, COAL_Y, -14])),
  ),
  step(
    'Scatter the first lumps of coal against the back fence.',
    slope('2x1', 'black', [-2, COAL_Y, -14], 'back'),
    roundPlate('2x2', 'darkGray', [0, COAL_Y, -14]),
  ),
  step(
    'Pile two big lumps on the left.',
    slope('2x1', 'black', [-2, COAL_Y, -13], 'left'),
    slope('2x2', 'black', [-2, COAL_Y, -12], 'left'),
  ),
  step(
    'Heap more on the right and toward the front, and close the fence.',
    slope('2x2', 'black', [0, COAL_Y, -12], 'right'),
    slope('1x2', 'darkGray', [-2, COAL_Y, -10], 'left'),
    slope('2x2', 'black', [-1, COAL_Y, -10], 'front'),
    slope('1x2', 'darkGray', [1, COAL_Y, -10], 'right'),
    tile('6x1', 'green', [-3, COAL_Y, -8]),
  ),
  step(
    'Tumble a few small lumps over the top of the heap.',
    roundPlate('1x1', 'darkGray', [-1, COAL_Y + 3, -13]),
    slope('1x1', 'black', [-1, COAL_Y + 3, -12], 'back'),
    roundPlate('1x1', 'darkGray', [0, COAL_Y + 3, -12]),
    slope('1x1', 'black', [0, COAL_Y + 3, -11], 'right'),
    roundPlate('1x1', 'darkGray', [-1, COAL_Y + 3, -10]),
  ),
);
