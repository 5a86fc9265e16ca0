import {
  addMirrorX,
  addMirrorZ,
  BRICK_HEIGHT_PLATES,
  createCone,
  createCornerBrick,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createWindowFrame,
  fillArea,
  fillRing,
  type Group,
  type Piece,
  type Position,
  repeatAround,
  repeatGroup,
  selectLevels,
  type StepSource,
  translateGroup,
  translateSteps,
} from '../../../authoring';
import { getStoneColor, GROUND_Y } from './masonry';
import { shaftCorbels, spire } from './towerParts';

/** A 4 × 4 shaft and what stands on it. */
interface Tower {
  center: Position;
  /** Relative to `center`. */
  windows: Group;
  /** The shaft has one course, and one step, for each text. */
  courseTexts: readonly string[];
  /** Relative to the center of the shaft's top. */
  topSteps: readonly StepSource[];
}

const lowerWindows = addMirrorZ(createWindowFrame('2x1', 'brown', [-1, 6, 1], 'front'));

function createSideWindows(y: number): Piece[] {
  return addMirrorX(createWindowFrame('1x2', 'brown', [1, y, -1], 'right'));
}

function createTowerSteps({ center, windows, courseTexts, topSteps }: Tower): StepSource[] {
  const courseCount = courseTexts.length;
  const walls = fillRing('brick', '4x4', getStoneColor, [-2, 0, -2], {
    courseCount,
    around: windows,
  });
  const shaftSteps = courseTexts.map((text, index) =>
    createStep(text, selectLevels([walls, windows], index * BRICK_HEIGHT_PLATES)),
  );
  const shaftTop: Position = [0, courseCount * BRICK_HEIGHT_PLATES, 0];
  return translateSteps([...shaftSteps, ...translateSteps(topSteps, shaftTop)], center);
}

export const starTower = createStage(
  'Star tower',
  createStep(
    "Stack a short piece of wall against the hall's back right corner.",
    fillArea('brick', '2x1', getStoneColor, [7, GROUND_Y, -16], { courseCount: 4 }),
    createSlope('2x1', 'darkGray', [7, GROUND_Y + 12, -16], 'back'),
  ),
  createTowerSteps({
    center: [11, GROUND_Y, -15],
    windows: [
      createSideWindows(6),
      createSideWindows(30),
      translateGroup(lowerWindows, [0, 15, 0]),
    ],
    courseTexts: [
      "Mark out the star tower with a dark square in the island's back right corner.",
      'Change to light stone for the second layer, crossing the seams.',
      'Stand a window on the left and on the right, between two long bricks.',
      'Bring the front and back level with the tops of those windows.',
      'Bridge both windows with a full ring of stone.',
      'Add another ring, with the long bricks at the front and back.',
      'Go around once more, with the long bricks on the sides.',
      'This time, face the windows to the front and the back.',
      'Raise the two sides next to them.',
      'Lock in this second pair of windows with a ring on top.',
      'Set a last pair of windows high in the left and right sides.',
      'Bring the front and back up beside them.',
      "Top off the star tower's walls with one more ring.",
    ],
    topSteps: [
      createStep(
        'Widen the top with four leaning supports and a small brick on each corner.',
        spire.corbels,
      ),
      createStep(
        "Lay the floor of the stargazer's room, with a window facing each part of the sky.",
        spire.floorAndWindows,
      ),
      createStep('Stack white corners on both sides of the back window.', spire.backCorners),
      createStep('Two more white corners close the room at the front.', spire.frontCorners),
      createStep('Give the stargazer a wooden ceiling.', spire.ceiling),
      createStep('Line the back of the ceiling with blue slopes.', spire.backEaves),
      createStep('Keep the slopes going until they make a full ring.', spire.frontEaves),
      createStep('Set two corner slopes on the back of that ring.', spire.backPeak),
      createStep(
        'Close the roof at the front, and press the pointed top onto the middle.',
        spire.frontPeak,
      ),
      createStep("Raise the star tower's flag on a white pole.", spire.flag),
    ],
  }),
);

export const watchtower = createStage(
  'Watchtower',
  createTowerSteps({
    center: [-11, GROUND_Y, 9],
    windows: [lowerWindows, createSideWindows(15)],
    courseTexts: [
      "Lay the watchtower's dark base against the front end of the left wall.",
      'Cover the base with a layer of light stone.',
      'Give the watchtower a window at the front and one at the back, with a wall on each side.',
      'Bring the sides up to the tops of the frames.',
      'Tie the four sides together over the windows.',
      'Set the next two windows in the left and right sides.',
      'Raise the front and back beside them.',
      'Bridge the upper windows with a full ring.',
      "One more ring finishes the watchtower's stone walls.",
    ],
    topSteps: [
      createStep(
        'The lookout room is wider than the tower, so lean four supports out and fill the corners.',
        spire.corbels,
      ),
      createStep(
        "Put the lookout's floor on top, with a window on every side to watch for visitors.",
        spire.floorAndWindows,
      ),
      createStep('Fill both back corners with white, two bricks high.', spire.backCorners),
      createStep(
        'Wall in the front corners, and the lookout is out of the wind.',
        spire.frontCorners,
      ),
      createStep('Press a brown ceiling over the walls and windows.', spire.ceiling),
      createStep('Begin one more blue roof, back edge first.', spire.backEaves),
      createStep('Slope the other three edges to match.', spire.frontEaves),
      createStep('Start the narrow part of the roof with its two back corners.', spire.backPeak),
      createStep(
        'Fit the front pair, and hold all four together with the blue cone.',
        spire.frontPeak,
      ),
      createStep('Run the third flag up, blowing the same way as the other two.', spire.flag),
    ],
  }),
);

export const beaconTower = createStage(
  'Signal tower',
  createTowerSteps({
    center: [11, GROUND_Y, 9],
    windows: lowerWindows,
    courseTexts: [
      'The last tower will hold a signal fire. Lay its dark base in the front right corner.',
      'Go around that base in light stone.',
      'Fit a window at the front and one at the back, between two side walls.',
      'Add a second brick to each side wall.',
      'Lock both frames in with a last ring of stone.',
    ],
    topSteps: [
      createStep(
        'This tower stays short. Spread its top with four supports, and fill in the corners.',
        shaftCorbels,
      ),
      createStep(
        'Lay the open platform, and put a battlement on each corner and an iron basket in the middle.',
        createPlate('6x6', 'tan', [-3, 3, -3]),
        repeatAround(createCornerBrick('lightGray', [-3, 4, -3], 'backLeft')),
        createRoundBrick('2x2', 'black', [-1, 4, -1]),
      ),
      createStep(
        'Light the signal fire with four flames.',
        repeatGroup(createCone('1x1', 'orange', [-1, 7, -1]), 2, [1, 0, 1]),
        repeatGroup(createCone('1x1', 'yellow', [0, 7, -1]), 2, [-1, 0, 1]),
      ),
    ],
  }),
);
