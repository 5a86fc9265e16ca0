import {
  addMirrorX,
  brick,
  fillSlopeRow,
  grille,
  headlightBrick,
  mirrorX,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
  tile,
  windowFrame,
} from '../../../authoring';
import { BODY_Y } from './frames';

const STRIPE_Y = BODY_Y + 3;
const WINDOW_Y = STRIPE_Y + 4;
const LINTEL_Y = WINDOW_Y + 6;
const ROOF_Y = LINTEL_Y + 1;

const leftWindows = repeatGroup(
  windowFrame('1x2', 'tan', [-3, WINDOW_Y, -4], 'left'),
  2,
  [0, 0, 2],
);

export const cab = stage(
  'Cab',
  step(
    "Near the back of the engine's deck, stand the cab's left wall and light the fire.",
    brick('1x4', 'green', [-3, BODY_Y, -4]),
    roundBrick('1x1', 'transRed', [-1, BODY_Y, -1]),
    roundBrick('1x1', 'transYellow', [0, BODY_Y, -1]),
  ),
  step(
    'Add the front and right walls, and a yellow post behind each side for the crew to hold.',
    brick('6x1', 'green', [-3, BODY_Y, 0]),
    brick('1x4', 'green', [2, BODY_Y, -4]),
    addMirrorX(roundBrick('1x1', 'yellow', [-3, BODY_Y, -5])),
  ),
  step(
    'Tie the posts and walls together with a yellow stripe.',
    addMirrorX(plate('1x6', 'yellow', [-3, STRIPE_Y, -5])),
    plate('4x2', 'yellow', [-2, STRIPE_Y, -1]),
  ),
  step(
    'Set two round dials above the fire, facing back toward the crew.',
    addMirrorX(headlightBrick('1x1', 'white', [-1, STRIPE_Y + 1, -1], 'back')),
  ),
  step(
    'Raise the walls another layer, and slope them down over the posts.',
    addMirrorX([
      brick('1x4', 'green', [-3, STRIPE_Y + 1, -4]),
      slope('1x1', 'green', [-3, STRIPE_Y + 1, -5], 'back'),
    ]),
    brick('6x1', 'green', [-3, STRIPE_Y + 1, 0]),
  ),
  step('Stand two windows on the left wall.', leftWindows),
  step(
    'Put a lookout window at each end of the front wall, and fill in between them.',
    addMirrorX(windowFrame('2x1', 'tan', [-3, WINDOW_Y, 0], 'front')),
    repeatGroup(brick('2x1', 'green', [-1, WINDOW_Y, 0]), 2, [0, 3, 0]),
  ),
  step('Add the two windows on the right.', mirrorX(leftWindows)),
  step(
    'Join the tops of the windows with green strips.',
    addMirrorX(plate('1x6', 'green', [-3, LINTEL_Y, -5])),
    plate('4x1', 'green', [-2, LINTEL_Y, 0]),
  ),
  step(
    'Put on the roof, sticking out at the back to keep the crew dry, and raise its middle.',
    plate('6x8', 'darkRed', [-3, ROOF_Y, -6]),
    plate('4x8', 'darkRed', [-2, ROOF_Y + 1, -6]),
  ),
  step(
    'Curve both edges of the roof.',
    addMirrorX(fillSlopeRow('1x8', 'darkRed', [-3, ROOF_Y + 1, -6], 'left')),
  ),
  step(
    'Smooth the top, with a pair of vents in the center.',
    repeatGroup(tile('4x2', 'darkRed', [-2, ROOF_Y + 2, -6]), 2, [0, 0, 2]),
    addMirrorX([
      tile('1x2', 'darkRed', [-2, ROOF_Y + 2, -2]),
      grille('1x2', 'darkGray', [-1, ROOF_Y + 2, -2]),
    ]),
    tile('4x2', 'darkRed', [-2, ROOF_Y + 2, 0]),
  ),
);
