import {
  addMirrorX,
  brick,
  type Color,
  cone,
  holedBrick,
  jumper,
  type Piece,
  pin,
  plate,
  repeatGroup,
  ridge,
  slope,
  stage,
  step,
  tile,
  windowFrame,
} from '../../../authoring';
import { createHouseSteps } from './houseParts';

const GABLE_Z = 2;

const atticWindow = windowFrame('2x1', 'white', [-1, 0, GABLE_Z], 'front');

function createHoist(color: Color, y: number): Piece[] {
  const socket = holedBrick('2x1', color, [-1, y, GABLE_Z], 'z');
  return [socket, pin('black', socket, 'front')];
}

export const blueHouse = stage(
  'Blue house',
  createHouseSteps(
    {
      name: 'blue house',
      centerX: -8,
      wallColor: 'blue',
      doorColor: 'red',
      roofColor: 'red',
      upperFloorNames: ['parlor', 'bedroom'],
      sideWindowX: -4,
    },
    [
      step(
        'Start the neck gable with an attic window, two blue bricks and a white scroll on each side.',
        atticWindow,
        addMirrorX([
          brick('1x1', 'blue', [1, 0, GABLE_Z]),
          slope('2x1', 'white', [2, 0, GABLE_Z], 'right'),
        ]),
      ),
      step(
        'Raise the neck beside the window, curl the scrolls up to it, and bridge the top.',
        addMirrorX([
          brick('1x1', 'blue', [1, 3, GABLE_Z]),
          slope('1x1', 'white', [2, 3, GABLE_Z], 'right'),
        ]),
        brick('4x1', 'blue', [-2, 6, GABLE_Z]),
      ),
      step(
        'Add one more course, with a pin sticking out as the furniture hoist.',
        createHoist('blue', 9),
        addMirrorX(brick('1x1', 'blue', [1, 9, GABLE_Z])),
      ),
      step(
        'Crown the neck with a little white pediment.',
        plate('4x1', 'white', [-2, 12, GABLE_Z]),
        addMirrorX(slope('1x1', 'white', [1, 13, GABLE_Z], 'right')),
        plate('2x1', 'white', [-1, 13, GABLE_Z]),
        ridge('2x1', 'white', [-1, 14, GABLE_Z], 'z'),
      ),
    ],
  ),
);

export const brickHouse = stage(
  'Brick house',
  createHouseSteps(
    {
      name: 'brick house',
      centerX: 0,
      wallColor: 'darkRed',
      doorColor: 'green',
      roofColor: 'darkGray',
      upperFloorNames: ['office', 'storeroom', 'spice loft'],
    },
    [
      step(
        'Start the stepped gable with an attic window, and two steps on each side of it.',
        atticWindow,
        addMirrorX([
          brick('3x1', 'darkRed', [1, 0, GABLE_Z]),
          brick('2x1', 'darkRed', [1, 3, GABLE_Z]),
        ]),
      ),
      step(
        'Step in twice more, and push a hoist pin into the top brick.',
        brick('4x1', 'darkRed', [-2, 6, GABLE_Z]),
        createHoist('darkRed', 9),
      ),
      step(
        'Cap every step in white, with a finial on the very top.',
        addMirrorX(repeatGroup(tile('1x1', 'white', [3, 3, GABLE_Z]), 3, [-1, 3, 0])),
        jumper('2x1', 'white', [-1, 12, GABLE_Z]),
        cone('1x1', 'white', [-0.5, 13, GABLE_Z]),
      ),
    ],
  ),
);

export const yellowHouse = stage(
  'Yellow house',
  createHouseSteps(
    {
      name: 'yellow house',
      centerX: 8,
      wallColor: 'yellow',
      doorColor: 'darkBlue',
      roofColor: 'red',
      upperFloorNames: ['kitchen', 'studio'],
      sideWindowX: 3,
    },
    [
      step(
        'Start the bell gable with an attic window, flaring out to both corners.',
        atticWindow,
        addMirrorX(slope('3x1', 'yellow', [1, 0, GABLE_Z], 'right')),
      ),
      step(
        'Raise the waist of the bell, and band it in white above the window.',
        addMirrorX(brick('1x1', 'yellow', [1, 3, GABLE_Z])),
        plate('4x1', 'white', [-2, 6, GABLE_Z]),
      ),
      step(
        'Fit the last hoist between two small bricks.',
        createHoist('yellow', 7),
        addMirrorX(brick('1x1', 'yellow', [1, 7, GABLE_Z])),
      ),
      step(
        'Round the bell’s shoulders, and cap it in white.',
        addMirrorX(slope('2x1', 'yellow', [0, 10, GABLE_Z], 'right')),
        tile('2x1', 'white', [-1, 13, GABLE_Z]),
      ),
    ],
  ),
);
