import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  fillRing,
  fillSlopeRow,
  mirrorZ,
  opening,
  type Piece,
  plate,
  type Position,
  repeatGroup,
  ridge,
  roundBrick,
  roundPlate,
  selectLevels,
  slope,
  splitSteps,
  stage,
  step,
  tallArch,
  tallWindowFrame,
  tile,
  translateGroup,
  translateSteps,
  windowFrame,
} from '../../../authoring';
import { GROUND_Y } from './masonry';

/** The origin of this file's coordinates. */
const HALL_CENTER: Position = [1, GROUND_Y, -12];
const GALLERY_Y = 13;
const ROOF_Y = 23;
const RIDGE_Y = 35;

const fittings = [
  addMirrorX(tallWindowFrame('2x1', 'brown', [-5, 3, 3], 'front')),
  repeatGroup(tallWindowFrame('2x1', 'brown', [-5, 3, -4], 'back'), 3, [4, 0, 0]),
  tallWindowFrame('1x4', 'brown', [5, 3, -2], 'right'),
  tallArch('4x1', 'white', [-2, 6, 3]),
];
const walls = fillRing(
  'brick',
  '12x8',
  ({ courseIndex }) => (courseIndex === 0 ? 'darkGray' : 'tan'),
  [-6, 0, -4],
  {
    courseCount: 4,
    around: fittings,
    openings: [opening('2x1', [-1, 0, 3], 6)],
  },
);

const galleryWindows = [
  addMirrorZ(repeatGroup(windowFrame('2x1', 'brown', [-5, GALLERY_Y, 3], 'front'), 3, [4, 0, 0])),
  addMirrorZ(windowFrame('1x2', 'brown', [5, GALLERY_Y, 1], 'right')),
];
const galleryWalls = fillRing('brick', '12x8', 'white', [-6, GALLERY_Y, -4], {
  courseCount: 3,
  around: galleryWindows,
});

function createFrontRoofRow(rowIndex: number): Piece[] {
  return fillSlopeRow('12x2', 'red', [-6, ROOF_Y + 3 * rowIndex, 3 - rowIndex], 'front', {
    isStaggered: rowIndex % 2 === 0,
  });
}

/** A front row with a gap for each dormer. */
function createDormerRoofRow(rowIndex: number): Piece[] {
  const row = [
    addMirrorX(slope('2x2', 'red', [-6, 0, 0], 'front')),
    slope('4x2', 'red', [-2, 0, 0], 'front'),
  ];
  return translateGroup(row, [0, ROOF_Y + 3 * rowIndex, 3 - rowIndex]);
}

export const greatHall = stage(
  'Great hall',
  translateSteps(
    [
      step(
        'Outline the great hall against the right side of the keep, with a doorway at the front.',
        selectLevels(walls, 0),
      ),
      step(
        'Inside, set two round legs for the feast table, and roll a red carpet in from the door.',
        addMirrorX(roundPlate('2x2', 'brown', [-3, 0, -2])),
        tile('2x4', 'red', [-1, 0, 0]),
      ),
      step(
        'Add the tabletop and lay a white cloth on it, with a candle at each end.',
        plate('6x2', 'brown', [-3, 1, -2]),
        tile('4x2', 'white', [-2, 2, -2]),
        addMirrorX(cone('1x1', 'yellow', [-3, 2, -2])),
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
      step(
        'Cover the hall with a wooden floor. The middle sticks out over the door as a balcony.',
        addMirrorX(plate('4x8', 'brown', [-6, GALLERY_Y - 1, -4])),
        plate('4x4', 'brown', [-2, GALLERY_Y - 1, -4]),
        plate('4x6', 'brown', [-2, GALLERY_Y - 1, 0]),
      ),
      step(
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
      step(
        'Edge the balcony with a low golden rail.',
        addMirrorX(roundPlate('1x1', 'yellow', [-2, GALLERY_Y, 5])),
        tile('4x1', 'yellow', [-2, GALLERY_Y + 1, 5]),
      ),
    ],
    HALL_CENTER,
  ),
);

export const hallRoof = stage(
  'Hall roof',
  translateSteps(
    [
      step(
        'Cover the upstairs room with the attic floor.',
        addMirrorX(plate('6x8', 'brown', [-6, ROOF_Y - 1, -4])),
      ),
      step(
        'Hang the red roof one stud over the back wall, and start a white wall at each end.',
        mirrorZ(createFrontRoofRow(0)),
        addMirrorX(brick('1x6', 'white', [-6, ROOF_Y, -3])),
      ),
      step(
        'Step the back of the roof and both end walls up a row.',
        mirrorZ(createFrontRoofRow(1)),
        addMirrorX(brick('1x4', 'white', [-6, ROOF_Y + 3, -2])),
      ),
      step(
        'Add a third row at the back, and the tip of each end wall.',
        mirrorZ(createFrontRoofRow(2)),
        addMirrorX(brick('1x2', 'white', [-6, ROOF_Y + 6, -1])),
      ),
      step(
        'Near the front, stack two brown posts. The attic windows will stand against them.',
        addMirrorX(repeatGroup(brick('2x1', 'brown', [-4, ROOF_Y, 2]), 3, [0, 3, 0])),
      ),
      step(
        'Hang the front edge of the roof, and stand an attic window on it in front of each post.',
        createFrontRoofRow(0),
        addMirrorX(windowFrame('2x1', 'white', [-4, ROOF_Y + 3, 3], 'front')),
      ),
      step(
        'Add two rows of roof beside and between the attic windows.',
        createDormerRoofRow(1),
        createDormerRoofRow(2),
      ),
      step('Bring the two sides of the roof together.', addMirrorZ(createFrontRoofRow(3))),
      step(
        'Seal the top with the ridge, leaving the right end open.',
        fillSlopeRow('10x2', 'red', [-6, RIDGE_Y, -1], 'front', { family: 'ridge' }),
      ),
      step(
        'Stand the chimney there, with two pipes on top.',
        brick('2x2', 'tan', [4, RIDGE_Y, -1]),
        plate('2x2', 'darkGray', [4, RIDGE_Y + 3, -1]),
        repeatGroup(roundBrick('1x1', 'brown', [4, RIDGE_Y + 4, 0]), 2, [1, 0, -1]),
      ),
      step(
        'Give each attic window a little pointed roof.',
        addMirrorX(ridge('2x2', 'red', [-4, ROOF_Y + 9, 2], 'z')),
      ),
    ],
    HALL_CENTER,
  ),
);
