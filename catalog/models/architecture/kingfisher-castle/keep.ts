import {
  addMirrorX,
  createArch,
  createOpening,
  createSlope,
  createStage,
  createStep,
  createWindowFrame,
  fillArea,
  fillRing,
  type Piece,
  type Position,
  rotateGroup,
  selectLevels,
  splitSteps,
  type StepSource,
  translateSteps,
} from '../../../authoring';
import { getStoneColor, GROUND_Y } from './masonry';

type StoryTexts = Record<
  'base' | 'backWindows' | 'frontWindows' | 'backWalls' | 'frontWalls' | 'arches' | 'betweenArches',
  string
>;

/** The origin of this file's coordinates. */
export const KEEP_CENTER: Position = [-9, GROUND_Y, -13];
const ARMORY_Y = 13;
const LIBRARY_Y = 26;
const BEDROOM_Y = 39;

const doorArch = createArch('4x1', 'tan', [-1, 9, 3]);
const backButtresses = addMirrorX([
  fillArea('brick', '1x1', getStoneColor, [-3, 0, -5], { courseCount: 4 }),
  createSlope('1x1', 'darkGray', [-3, 12, -5], 'back'),
]);
const groundFloor = fillRing('brick', '8x8', getStoneColor, [-4, 0, -4], {
  courseCount: 4,
  maxLength: 4,
  around: doorArch,
  openings: [createOpening('2x1', [0, 0, 3], 9)],
});

/** Quarter turns from the front. The hall covers the right side of the lower stories. */
const EXPOSED_TURN_COUNTS = [0, 2, 3];
const ALL_TURN_COUNTS = [0, 1, 2, 3];

/** Four courses, with an arched window on each side that `turnCounts` selects. */
function createStorySteps(
  y: number,
  turnCounts: readonly number[],
  texts: StoryTexts,
): StepSource[] {
  const frontWindow = [
    createWindowFrame('2x1', 'brown', [-1, y + 3, 3], 'front'),
    createArch('4x1', 'tan', [-2, y + 9, 3]),
  ];
  const windows = turnCounts.map((turnCount) => rotateGroup(frontWindow, turnCount));
  const walls = fillRing('brick', '8x8', 'lightGray', [-4, y, -4], {
    courseCount: 4,
    maxLength: 4,
    around: windows,
  });
  return [
    createStep(texts.base, selectLevels(walls, y)),
    ...splitSteps([texts.backWindows, texts.frontWindows], selectLevels([walls, windows], y + 3)),
    ...splitSteps([texts.backWalls, texts.frontWalls], selectLevels(walls, y + 6)),
    createStep(texts.arches, selectLevels(windows, y + 9)),
    createStep(texts.betweenArches, selectLevels(walls, y + 9)),
  ];
}

function createBand(y: number): Piece[] {
  return fillRing('plate', '8x8', 'darkGray', [-4, y, -4]);
}

export const keep = createStage(
  'Keep',
  translateSteps(
    [
      createStep(
        "Near the island's back left corner, stack two stone posts on the back edge to prop up a wall.",
        backButtresses,
      ),
      createStep(
        'Stack two more on the left edge, also sloping toward the moat.',
        rotateGroup(backButtresses, 1),
      ),
      createStep(
        "The keep is the castle's biggest tower. Lay its dark base against the posts, with a door gap in front.",
        selectLevels(groundFloor, 0),
      ),
      createStep(
        'Go around again in light stone, crossing the seams of the base.',
        selectLevels(groundFloor, 3),
      ),
      createStep(
        'Add a third layer, still keeping the doorway clear.',
        selectLevels(groundFloor, 6),
      ),
      ...splitSteps(
        [
          'Bring the back half up to where the posts begin to slope.',
          'Close the front with a tan arch over the door.',
        ],
        selectLevels(groundFloor, 9),
        doorArch,
      ),
      createStep('Finish the ground floor with a thin dark band.', createBand(ARMORY_Y - 1)),
      ...createStorySteps(ARMORY_Y, EXPOSED_TURN_COUNTS, {
        base: 'The knights store their armor on the next floor. Start it with a ring of stone on the band.',
        backWindows: 'Stand a window at the back and one on the left, and fill the back corners.',
        frontWindows:
          'Bring the wall around to a third window in front. The right side stays solid.',
        backWalls: 'Raise the back half to the tops of the windows.',
        frontWalls: 'Bring the front half up to match.',
        arches: 'Bridge each of the three windows with a tan arch.',
        betweenArches: 'Fill in the wall between the arches.',
      }),
      createStep(
        'Run a second dark band around the top of the armor room.',
        createBand(LIBRARY_Y - 1),
      ),
      ...createStorySteps(LIBRARY_Y, EXPOSED_TURN_COUNTS, {
        base: 'Next comes the library. Go once around the band in light gray.',
        backWindows:
          'Readers need light: set windows above the back and left ones, with stone in the back corners.',
        frontWindows: "Add the library's front window, and close the rest of this layer.",
        backWalls: 'Build up beside the back window and around both back corners.',
        frontWalls: 'Do the same at the front, until the wall is level all around.',
        arches: 'Give these three windows their arches too.',
        betweenArches: 'Pack stone between the arches to finish the library.',
      }),
      createStep('Band the top of the library too. One floor to go.', createBand(BEDROOM_Y - 1)),
      ...createStorySteps(BEDROOM_Y, ALL_TURN_COUNTS, {
        base: 'The royal bedroom is at the top. Lay its first ring of stone.',
        backWindows:
          'This room looks out all four ways. Start with the back and left windows and the back corners.',
        frontWindows: 'Now add the right and front windows, and fill the front corners.',
        backWalls: 'Make both back corners one brick taller.',
        frontWalls: 'Raise the two front corners to the same height.',
        arches: 'Crown all four royal windows with arches.',
        betweenArches: "Fill the four corners, and the keep's walls are done.",
      }),
    ],
    KEEP_CENTER,
  ),
);
