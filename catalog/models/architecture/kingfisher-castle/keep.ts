import {
  addMirrorX,
  addMirrorZ,
  arch,
  brick,
  fillArea,
  fillRing,
  invertedSlope,
  mirrorZ,
  opening,
  type Piece,
  plate,
  type Position,
  repeatAround,
  rotateGroup,
  selectLevels,
  slope,
  splitSteps,
  stage,
  step,
  type StepSource,
  tile,
  translateSteps,
  windowFrame,
} from '../../../authoring';
import { createTurret, GROUND_Y, paintStone } from './masonry';
import { createSpireSteps } from './towerParts';

/** The origin of this file's coordinates. */
const KEEP_CENTER: Position = [-9, GROUND_Y, -13];
const ARMORY_Y = 13;
const LIBRARY_Y = 26;
const BEDROOM_Y = 39;
const CORBEL_Y = 51;
const TERRACE_Y = 55;

const doorArch = arch('4x1', 'tan', [-1, 9, 3]);
const backButtresses = addMirrorX([
  fillArea('brick', '1x1', paintStone, [-3, 0, -5], { courseCount: 4 }),
  slope('1x1', 'darkGray', [-3, 12, -5], 'back'),
]);
const cellar = fillRing('brick', '8x8', paintStone, [-4, 0, -4], {
  courseCount: 4,
  maxLength: 4,
  around: doorArch,
  openings: [opening('2x1', [0, 0, 3], 9)],
});

/** Quarter turns from the front. The hall covers the right side of the lower stories. */
const EXPOSED_TURN_COUNTS = [0, 2, 3];
const ALL_TURN_COUNTS = [0, 1, 2, 3];

/** Four courses, with an arched window on each side that `turnCounts` selects. */
function createStorySteps(
  roomName: string,
  y: number,
  turnCounts: readonly number[],
): StepSource[] {
  const frontWindow = [
    windowFrame('2x1', 'brown', [-1, y + 3, 3], 'front'),
    arch('4x1', 'tan', [-2, y + 9, 3]),
  ];
  const windows = turnCounts.map((turnCount) => rotateGroup(frontWindow, turnCount));
  const walls = fillRing('brick', '8x8', 'lightGray', [-4, y, -4], {
    courseCount: 4,
    maxLength: 4,
    around: windows,
  });
  return [
    step(
      `Start the ${roomName} with a full course of stone on top of the band.`,
      selectLevels(walls, y),
    ),
    ...splitSteps(
      [
        `Give the ${roomName} a window at the back and one on the left, and fill the back corners.`,
        `Carry the ${roomName}’s window course around the right side and the front.`,
      ],
      selectLevels([walls, windows], y + 3),
    ),
    ...splitSteps(
      [
        `Raise the back half of the ${roomName} to the tops of the frames.`,
        `Bring the front half of the ${roomName} up to match.`,
      ],
      selectLevels(walls, y + 6),
    ),
    step(
      `Bridge each of the ${roomName}’s windows with a sandstone arch.`,
      selectLevels(windows, y + 9),
    ),
    step(`Fill in the ${roomName}’s wall between the arches.`, selectLevels(walls, y + 9)),
  ];
}

function createBand(y: number): Piece[] {
  return fillRing('plate', '8x8', 'darkGray', [-4, y, -4]);
}

const corbels = repeatAround(
  addMirrorX(invertedSlope('2x2', 'lightGray', [1, CORBEL_Y, 3], 'front')),
);
const lookoutWindows = addMirrorZ(windowFrame('2x1', 'brown', [-1, TERRACE_Y + 3, 1], 'front'));
const lookoutWalls = fillRing('brick', '4x4', 'lightGray', [-2, TERRACE_Y, -2], {
  courseCount: 4,
  around: lookoutWindows,
});
const backTurrets = addMirrorX(createTurret(2, [-5, TERRACE_Y, -5]));

export const keep = stage(
  'Keep',
  translateSteps(
    [
      step(
        'Near the island’s back left corner, stack two buttresses on the back edge.',
        backButtresses,
      ),
      step(
        'Stack two more on the left edge, also sloping toward the moat.',
        rotateGroup(backButtresses, 1),
      ),
      step(
        'Lay the keep’s dark footing against the buttresses, with a gap at the front for its door.',
        selectLevels(cellar, 0),
      ),
      step(
        'Go around again in light stone, crossing the seams of the footing.',
        selectLevels(cellar, 3),
      ),
      step('Add a third course, still keeping the doorway clear.', selectLevels(cellar, 6)),
      ...splitSteps(
        [
          'Bring the back half level with the tops of the buttresses.',
          'Close the front with a sandstone arch over the door.',
        ],
        selectLevels(cellar, 9),
        doorArch,
      ),
      step('Finish the ground floor with a thin dark band.', createBand(ARMORY_Y - 1)),
      ...createStorySteps('armory', ARMORY_Y, EXPOSED_TURN_COUNTS),
      step('Run a second dark band around the top of the armory.', createBand(LIBRARY_Y - 1)),
      ...createStorySteps('library', LIBRARY_Y, EXPOSED_TURN_COUNTS),
      step('Band the top of the library too. One story to go.', createBand(BEDROOM_Y - 1)),
      ...createStorySteps('royal bedroom', BEDROOM_Y, ALL_TURN_COUNTS),
    ],
    KEEP_CENTER,
  ),
);

export const highTower = stage(
  'High tower',
  translateSteps(
    [
      step('Lean two brackets out from each side of the keep.', corbels),
      step(
        'Fill the gaps between the brackets, corners too.',
        fillRing('brick', '8x8', 'lightGray', [-4, CORBEL_Y, -4], { around: corbels }),
      ),
      step(
        'Lay the terrace like a pinwheel, leaving a hatch in the middle.',
        repeatAround(plate('6x4', 'tan', [-5, TERRACE_Y - 1, 1])),
      ),
      step('Stand a white turret with a blue cap on each back corner.', backTurrets),
      step(
        'Set two battlements on each edge of the terrace.',
        repeatAround(addMirrorX(brick('1x1', 'lightGray', [1, TERRACE_Y, 4]))),
      ),
      step(
        'Cap each battlement with a stone that slopes outward.',
        repeatAround(addMirrorX(slope('1x1', 'darkGray', [1, TERRACE_Y + 3, 4], 'front'))),
      ),
      step(
        'Pave a walk on each side, just inside the battlements.',
        repeatAround(tile('4x2', 'tan', [-2, TERRACE_Y, 2])),
      ),
      step(
        'Start the high tower around the hatch. It joins the four plates.',
        selectLevels(lookoutWalls, TERRACE_Y),
      ),
      step(
        'Give the high tower two side walls, with a window at the front and the back.',
        selectLevels(lookoutWalls, TERRACE_Y + 3),
        lookoutWindows,
      ),
      step('Raise both of those side walls.', selectLevels(lookoutWalls, TERRACE_Y + 6)),
      step(
        'Close a course over the high tower’s windows.',
        selectLevels(lookoutWalls, TERRACE_Y + 9),
      ),
      step('Add the other two turrets on the front corners of the terrace.', mirrorZ(backTurrets)),
      ...createSpireSteps('high tower', [0, TERRACE_Y + 12, 0]),
    ],
    KEEP_CENTER,
  ),
);
