import {
  addMirrorX,
  addMirrorZ,
  cone,
  cornerBrick,
  fillArea,
  fillRing,
  type Group,
  type Piece,
  plate,
  type Position,
  repeatAround,
  repeatGroup,
  roundBrick,
  selectLevels,
  slope,
  stage,
  step,
  type StepSource,
  translateGroup,
  translateSteps,
  windowFrame,
} from '../../../authoring';
import { COURSE_HEIGHT_PLATES, GROUND_Y, paintStone } from './masonry';
import { createCorbelStep, createSpireSteps } from './towerParts';

const lowerWindows = addMirrorZ(windowFrame('2x1', 'brown', [-1, 6, 1], 'front'));

function createSideWindows(y: number): Piece[] {
  return addMirrorX(windowFrame('1x2', 'brown', [1, y, -1], 'right'));
}

/** A 4 × 4 shaft with one course, and one step, for each of `sentences`. */
function createShaftSteps(
  sentences: readonly string[],
  windows: Group,
  center: Position,
): StepSource[] {
  const walls = fillRing('brick', '4x4', paintStone, [-2, 0, -2], {
    courseCount: sentences.length,
    around: windows,
  });
  const steps = sentences.map((text, index) =>
    step(text, selectLevels([walls, windows], index * COURSE_HEIGHT_PLATES)),
  );
  return translateSteps(steps, center);
}

export const starTower = stage(
  'Star tower',
  step(
    'Stack a short piece of wall against the hall’s back right corner.',
    fillArea('brick', '2x1', paintStone, [7, GROUND_Y, -16], { courseCount: 4 }),
    slope('2x1', 'darkGray', [7, GROUND_Y + 12, -16], 'back'),
  ),
  createShaftSteps(
    [
      'Mark out the star tower with a dark square in the island’s back right corner.',
      'Change to light stone for the second course, crossing the seams.',
      'Stand a window on the left and on the right, between two long bricks.',
      'Bring the front and back level with the tops of those windows.',
      'Bridge both windows with a full course.',
      'Add the star tower’s sixth course.',
      'Go around once more, to clear the wall that will meet this tower.',
      'This time, face the windows to the front and the back.',
      'Raise the two sides next to them.',
      'Close the course over the second pair of windows.',
      'Set a last pair of windows high in the left and right sides.',
      'Bring the front and back up beside them.',
      'Top off the star tower’s shaft with one more course.',
    ],
    [createSideWindows(6), createSideWindows(30), translateGroup(lowerWindows, [0, 15, 0])],
    [11, GROUND_Y, -15],
  ),
  createSpireSteps('star tower', [11, GROUND_Y + 13 * COURSE_HEIGHT_PLATES, -15]),
);

export const watchtower = stage(
  'Watchtower',
  createShaftSteps(
    [
      'Lay the watchtower’s dark footing against the front end of the left wall.',
      'Cover the footing with a course of light stone.',
      'Give the watchtower a window at the front and one at the back, with a wall on each side.',
      'Bring the sides up to the tops of the frames.',
      'Tie the four sides together over the windows.',
      'Set the next two windows in the left and right sides.',
      'Raise the front and back beside them.',
      'Bridge the upper windows with a full course.',
      'Finish the watchtower’s shaft with a ninth course.',
    ],
    [lowerWindows, createSideWindows(15)],
    [-11, GROUND_Y, 9],
  ),
  createSpireSteps('watchtower', [-11, GROUND_Y + 9 * COURSE_HEIGHT_PLATES, 9]),
);

export const beaconTower = stage(
  'Beacon tower',
  createShaftSteps(
    [
      'Fill the last corner, at the front right, with the beacon tower’s footing.',
      'Go around the beacon tower in light stone.',
      'Fit a window toward the moat and one opposite, between two side walls.',
      'Add a second brick to each side wall.',
      'Lock the frames in with the beacon tower’s last full course.',
    ],
    lowerWindows,
    [11, GROUND_Y, 9],
  ),
  translateSteps(
    [
      createCorbelStep('beacon tower'),
      step(
        'Lay the open platform, and put a battlement on each corner and an iron basket in the middle.',
        plate('6x6', 'tan', [-3, 3, -3]),
        repeatAround(cornerBrick('lightGray', [-3, 4, -3], 'backLeft')),
        roundBrick('2x2', 'black', [-1, 4, -1]),
      ),
      step(
        'Light the beacon with four flames.',
        repeatGroup(cone('1x1', 'orange', [-1, 7, -1]), 2, [1, 0, 1]),
        repeatGroup(cone('1x1', 'yellow', [0, 7, -1]), 2, [-1, 0, 1]),
      ),
    ],
    [11, GROUND_Y + 5 * COURSE_HEIGHT_PLATES, 9],
  ),
);
