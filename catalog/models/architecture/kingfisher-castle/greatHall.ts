import {
  addMirrorX,
  addMirrorZ,
  createCone,
  createOpening,
  createPlate,
  createRoundPlate,
  createStage,
  createStep,
  createTallArch,
  createTallWindowFrame,
  createTile,
  createWindowFrame,
  fillRing,
  type Position,
  repeatGroup,
  selectLevels,
  splitSteps,
  translateSteps,
} from '../../../authoring';
import { GROUND_Y } from './masonry';

/** The origin of this file's coordinates. */
export const HALL_CENTER: Position = [1, GROUND_Y, -12];
const GALLERY_Y = 13;

const fittings = [
  addMirrorX(createTallWindowFrame('2x1', 'brown', [-5, 3, 3], 'front')),
  repeatGroup(createTallWindowFrame('2x1', 'brown', [-5, 3, -4], 'back'), 3, [4, 0, 0]),
  createTallWindowFrame('1x4', 'brown', [5, 3, -2], 'right'),
  createTallArch('4x1', 'white', [-2, 6, 3]),
];
const walls = fillRing(
  'brick',
  '12x8',
  ({ courseIndex }) => (courseIndex === 0 ? 'darkGray' : 'tan'),
  [-6, 0, -4],
  {
    courseCount: 4,
    around: fittings,
    openings: [createOpening('2x1', [-1, 0, 3], 6)],
  },
);

const galleryWindows = [
  addMirrorZ(
    repeatGroup(createWindowFrame('2x1', 'brown', [-5, GALLERY_Y, 3], 'front'), 3, [4, 0, 0]),
  ),
  addMirrorZ(createWindowFrame('1x2', 'brown', [5, GALLERY_Y, 1], 'right')),
];
const galleryWalls = fillRing('brick', '12x8', 'white', [-6, GALLERY_Y, -4], {
  courseCount: 3,
  around: galleryWindows,
});

export const greatHall = createStage(
  'Great hall',
  translateSteps(
    [
      createStep(
        'Outline the great hall against the right side of the keep, with a doorway at the front.',
        selectLevels(walls, 0),
      ),
      createStep(
        'Inside, set two round legs for the feast table, and roll a red carpet in from the door.',
        addMirrorX(createRoundPlate('2x2', 'brown', [-3, 0, -2])),
        createTile('2x4', 'red', [-1, 0, 0]),
      ),
      createStep(
        'Add the tabletop and lay a white cloth on it, with a candle at each end.',
        createPlate('6x2', 'brown', [-3, 1, -2]),
        createTile('4x2', 'white', [-2, 2, -2]),
        addMirrorX(createCone('1x1', 'yellow', [-3, 2, -2])),
      ),
      ...splitSteps(
        [
          'Stand three tall windows along the back wall, with tan bricks between them.',
          'Make the left wall solid, and give the right wall one big, wide window.',
          'At the front, put a tan brick and a tall window on each side of the doorway.',
        ],
        selectLevels([walls, fittings], 3),
      ),
      ...splitSteps(
        [
          'Build up between the back windows, in the back right corner and along the left wall.',
          'Bring that layer around to the front, and set a tall white arch over the door.',
        ],
        selectLevels([walls, fittings], 6),
      ),
      ...splitSteps(
        [
          'One more layer brings the back and the left wall level with the tops of the windows.',
          'Fill the last three gaps: the front right corner and both sides of the arch.',
        ],
        selectLevels(walls, 9),
      ),
      createStep(
        'Cover the hall with a wooden floor. The middle sticks out over the door as a balcony.',
        addMirrorX(createPlate('4x8', 'brown', [-6, GALLERY_Y - 1, -4])),
        createPlate('4x4', 'brown', [-2, GALLERY_Y - 1, -4]),
        createPlate('4x6', 'brown', [-2, GALLERY_Y - 1, 0]),
      ),
      createStep(
        'Stand the upstairs windows around the floor: three at the back, two on the right, three in front.',
        galleryWindows,
      ),
      ...splitSteps(
        [
          'The upstairs walls are white. Lay the left one, and fill in beside the back windows.',
          'Fill the gaps between the right and front windows too.',
          'Stack a second white layer along the left and the back.',
          'Bring the right and the front up to the tops of the windows.',
          'Run long bricks over the back windows, and turn down both sides.',
          'Close the ring along the front, locking in the rest of the windows.',
        ],
        galleryWalls,
      ),
      createStep(
        'Edge the balcony with a low golden rail.',
        addMirrorX(createRoundPlate('1x1', 'yellow', [-2, GALLERY_Y, 5])),
        createTile('4x1', 'yellow', [-2, GALLERY_Y + 1, 5]),
      ),
    ],
    HALL_CENTER,
  ),
);
