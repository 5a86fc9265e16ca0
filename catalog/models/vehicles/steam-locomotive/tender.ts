import {
  addMirrorX,
  createPlate,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillRing,
} from '../../../authoring';
import { BODY_Y } from './frames';

const STRIPE_Y = BODY_Y + 3;
const LID_Y = STRIPE_Y + 4;
const COAL_Y = LID_Y + 1;

const lowerWalls = fillRing('brick', '6x10', 'green', [-3, BODY_Y, -17]);
const stripe = fillRing('plate', '6x10', 'yellow', [-3, STRIPE_Y, -17], { on: lowerWalls });
const upperWalls = fillRing('brick', '6x10', 'green', [-3, STRIPE_Y + 1, -17], { on: stripe });

export const tender = createStage(
  'Coal car',
  createStep("Wall in the edge of the coal car's deck.", lowerWalls),
  createStep('Run a yellow stripe around the top.', stripe),
  createStep('Add a second green layer over the stripe.', upperWalls),
  createStep(
    'Close the top: green over the water tank at the back, black under the coal.',
    createPlate('6x2', 'green', [-3, LID_Y, -17]),
    createPlate('6x8', 'black', [-3, LID_Y, -15]),
  ),
  createStep(
    'Add the round water hatch, and fence the coal in at the back and sides.',
    createRoundPlate('2x2', 'yellow', [-1, COAL_Y, -17]),
    createTile('6x1', 'green', [-3, COAL_Y, -15]),
    addMirrorX(createTile('1x6', 'green', [-3, COAL_Y, -14])),
  ),
  createStep(
    'Scatter the first lumps of coal against the back fence.',
    createSlope('2x1', 'black', [-2, COAL_Y, -14], 'back'),
    createRoundPlate('2x2', 'darkGray', [0, COAL_Y, -14]),
  ),
  createStep(
    'Pile two big lumps on the left.',
    createSlope('2x1', 'black', [-2, COAL_Y, -13], 'left'),
    createSlope('2x2', 'black', [-2, COAL_Y, -12], 'left'),
  ),
  createStep(
    'Heap more on the right and toward the front, and close the fence.',
    createSlope('2x2', 'black', [0, COAL_Y, -12], 'right'),
    createSlope('1x2', 'darkGray', [-2, COAL_Y, -10], 'left'),
    createSlope('2x2', 'black', [-1, COAL_Y, -10], 'front'),
    createSlope('1x2', 'darkGray', [1, COAL_Y, -10], 'right'),
    createTile('6x1', 'green', [-3, COAL_Y, -8]),
  ),
  createStep(
    'Tumble a few small lumps over the top of the heap.',
    createRoundPlate('1x1', 'darkGray', [-1, COAL_Y + 3, -13]),
    createSlope('1x1', 'black', [-1, COAL_Y + 3, -12], 'back'),
    createRoundPlate('1x1', 'darkGray', [0, COAL_Y + 3, -12]),
    createSlope('1x1', 'black', [0, COAL_Y + 3, -11], 'right'),
    createRoundPlate('1x1', 'darkGray', [-1, COAL_Y + 3, -10]),
  ),
);
