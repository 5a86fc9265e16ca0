import {
  addMirrorX,
  createBrick,
  createGrille,
  createHeadlightBrick,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  fillSlopeRow,
  mirrorX,
  repeatGroup,
} from '../../../authoring';
import { BODY_Y } from './frames';

const STRIPE_Y = BODY_Y + 3;
const WINDOW_Y = STRIPE_Y + 4;
const LINTEL_Y = WINDOW_Y + 6;
const ROOF_Y = LINTEL_Y + 1;

const leftWindows = repeatGroup(
  createWindowFrame('1x2', 'tan', [-3, WINDOW_Y, -4], 'left'),
  2,
  [0, 0, 2],
);

export const cab = createStage(
  'Cab',
  createStep(
    "Near the back of the engine's deck, stand the cab's left wall and light the fire.",
    createBrick('1x4', 'green', [-3, BODY_Y, -4]),
    createRoundBrick('1x1', 'transRed', [-1, BODY_Y, -1]),
    createRoundBrick('1x1', 'transYellow', [0, BODY_Y, -1]),
  ),
  createStep(
    'Add the front and right walls, and a yellow post behind each side for the crew to hold.',
    createBrick('6x1', 'green', [-3, BODY_Y, 0]),
    createBrick('1x4', 'green', [2, BODY_Y, -4]),
    addMirrorX(createRoundBrick('1x1', 'yellow', [-3, BODY_Y, -5])),
  ),
  createStep(
    'Tie the posts and walls together with a yellow stripe.',
    addMirrorX(createPlate('1x6', 'yellow', [-3, STRIPE_Y, -5])),
    createPlate('4x2', 'yellow', [-2, STRIPE_Y, -1]),
  ),
  createStep(
    'Set two round dials above the fire, facing back toward the crew.',
    addMirrorX(createHeadlightBrick('1x1', 'white', [-1, STRIPE_Y + 1, -1], 'back')),
  ),
  createStep(
    'Raise the walls another layer, and slope them down over the posts.',
    addMirrorX([
      createBrick('1x4', 'green', [-3, STRIPE_Y + 1, -4]),
      createSlope('1x1', 'green', [-3, STRIPE_Y + 1, -5], 'back'),
    ]),
    createBrick('6x1', 'green', [-3, STRIPE_Y + 1, 0]),
  ),
  createStep('Stand two windows on the left wall.', leftWindows),
  createStep(
    'Put a lookout window at each end of the front wall, and fill in between them.',
    addMirrorX(createWindowFrame('2x1', 'tan', [-3, WINDOW_Y, 0], 'front')),
    repeatGroup(createBrick('2x1', 'green', [-1, WINDOW_Y, 0]), 2, [0, 3, 0]),
  ),
  createStep('Add the two windows on the right.', mirrorX(leftWindows)),
  createStep(
    'Join the tops of the windows with green strips.',
    addMirrorX(createPlate('1x6', 'green', [-3, LINTEL_Y, -5])),
    createPlate('4x1', 'green', [-2, LINTEL_Y, 0]),
  ),
  createStep(
    'Put on the roof, sticking out at the back to keep the crew dry, and raise its middle.',
    createPlate('6x8', 'darkRed', [-3, ROOF_Y, -6]),
    createPlate('4x8', 'darkRed', [-2, ROOF_Y + 1, -6]),
  ),
  createStep(
    'Curve both edges of the roof.',
    addMirrorX(fillSlopeRow('1x8', 'darkRed', [-3, ROOF_Y + 1, -6], 'left')),
  ),
  createStep(
    'Smooth the top, with a pair of vents in the center.',
    repeatGroup(createTile('4x2', 'darkRed', [-2, ROOF_Y + 2, -6]), 2, [0, 0, 2]),
    addMirrorX([
      createTile('1x2', 'darkRed', [-2, ROOF_Y + 2, -2]),
      createGrille('1x2', 'darkGray', [-1, ROOF_Y + 2, -2]),
    ]),
    createTile('4x2', 'darkRed', [-2, ROOF_Y + 2, 0]),
  ),
);
