import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createInvertedSlope,
  createPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  fillRing,
  mirrorZ,
  repeatAround,
  selectLevels,
  translateSteps,
} from '../../../authoring';
import { KEEP_CENTER } from './keep';
import { createTurret } from './masonry';
import { spire } from './towerParts';

// Coordinates are relative to KEEP_CENTER.
const CORBEL_Y = 51;
const TERRACE_Y = 55;

const corbels = repeatAround(
  addMirrorX(createInvertedSlope('2x2', 'lightGray', [1, CORBEL_Y, 3], 'front')),
);
const lookoutWindows = addMirrorZ(
  createWindowFrame('2x1', 'brown', [-1, TERRACE_Y + 3, 1], 'front'),
);
const lookoutWalls = fillRing('brick', '4x4', 'lightGray', [-2, TERRACE_Y, -2], {
  courseCount: 4,
  around: lookoutWindows,
});
const backTurrets = addMirrorX(createTurret(2, [-5, TERRACE_Y, -5]));

export const highTower = createStage(
  'High tower',
  translateSteps(
    [
      createStep('Lean two supports out from each side of the keep.', corbels),
      createStep(
        'Fill the gaps between the supports, corners too.',
        fillRing('brick', '8x8', 'lightGray', [-4, CORBEL_Y, -4], { around: corbels }),
      ),
      createStep(
        'Lay the flat roof like a pinwheel, leaving a hatch in the middle.',
        repeatAround(createPlate('6x4', 'tan', [-5, TERRACE_Y - 1, 1])),
      ),
      createStep('Stand a little white tower with a blue cap on each back corner.', backTurrets),
      createStep(
        'Set two blocks on each edge of the roof. These are battlements, for guards to hide behind.',
        repeatAround(addMirrorX(createBrick('1x1', 'lightGray', [1, TERRACE_Y, 4]))),
      ),
      createStep(
        'Cap each battlement with a stone that slopes outward.',
        repeatAround(addMirrorX(createSlope('1x1', 'darkGray', [1, TERRACE_Y + 3, 4], 'front'))),
      ),
      createStep(
        'Pave a walk on each side, just inside the battlements.',
        repeatAround(createTile('4x2', 'tan', [-2, TERRACE_Y, 2])),
      ),
      createStep(
        'Start the high tower around the hatch. It joins the four plates.',
        selectLevels(lookoutWalls, TERRACE_Y),
      ),
      createStep(
        'Give the high tower two side walls, with a window at the front and the back.',
        selectLevels(lookoutWalls, TERRACE_Y + 3),
        lookoutWindows,
      ),
      createStep('Raise both of those side walls.', selectLevels(lookoutWalls, TERRACE_Y + 6)),
      createStep(
        "Lay a ring of stone over the high tower's windows.",
        selectLevels(lookoutWalls, TERRACE_Y + 9),
      ),
      createStep(
        'Add two more little white towers on the front corners of the flat roof.',
        mirrorZ(backTurrets),
      ),
      ...translateSteps(
        [
          createStep(
            'Lean a support out from each side of the high tower, and fill the corners between them.',
            spire.corbels,
          ),
          createStep(
            'Rest a wooden floor on the supports, and stand a window in the middle of each edge.',
            spire.floorAndWindows,
          ),
          createStep(
            'Wall in the two back corners of this little room in white.',
            spire.backCorners,
          ),
          createStep('Close its front corners the same way.', spire.frontCorners),
          createStep('Lock the four windows in with a wooden ceiling.', spire.ceiling),
          createStep('Start the blue roof along the back edge.', spire.backEaves),
          createStep('Carry the roof down both sides and across the front.', spire.frontEaves),
          createStep('Go up a level, with two corner slopes at the back.', spire.backPeak),
          createStep(
            'Add the two front corners, and join all four with a tall blue point.',
            spire.frontPeak,
          ),
          createStep(
            "Fly an orange and yellow flag from the top. It's the highest spot in the castle!",
            spire.flag,
          ),
        ],
        [0, TERRACE_Y + 12, 0],
      ),
    ],
    KEEP_CENTER,
  ),
);
