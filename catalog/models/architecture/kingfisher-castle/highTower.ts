import {
  addMirrorX,
  addMirrorZ,
  brick,
  fillRing,
  invertedSlope,
  mirrorZ,
  plate,
  repeatAround,
  selectLevels,
  slope,
  stage,
  step,
  tile,
  translateSteps,
  windowFrame,
} from '../../../authoring';
import { KEEP_CENTER } from './keep';
import { createTurret } from './masonry';
import { spire } from './towerParts';

// Coordinates are relative to KEEP_CENTER.
const CORBEL_Y = 51;
const TERRACE_Y = 55;

const corbels = repeatAround(
  addMirrorX(invertedSlope('2x2', 'lightGray', [1, CORBEL_Y, 3], 'front')),
);
const lookoutWindows = addMirrorZ(windowFrame('2x1', 'brown', [-1, TERRACE_Y + 3, 1], 'front'));
const lookoutWalls = fillRing('brick', '4x4', 'lightGray', [-2, TERRACE_Y, -2], {
  courseCount: 4,
  around: lookoutWindows,
});
const backTurrets = addMirrorX(createTurret(2, [-5, TERRACE_Y, -5]));

export const highTower = stage(
  'High tower',
  translateSteps(
    [
      step('Lean two supports out from each side of the keep.', corbels),
      step(
        'Fill the gaps between the supports, corners too.',
        fillRing('brick', '8x8', 'lightGray', [-4, CORBEL_Y, -4], { around: corbels }),
      ),
      step(
        'Lay the flat roof like a pinwheel, leaving a hatch in the middle.',
        repeatAround(plate('6x4', 'tan', [-5, TERRACE_Y - 1, 1])),
      ),
      step('Stand a little white tower with a blue cap on each back corner.', backTurrets),
      step(
        'Set two blocks on each edge of the roof. These are battlements, for guards to hide behind.',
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
        "Lay a ring of stone over the high tower's windows.",
        selectLevels(lookoutWalls, TERRACE_Y + 9),
      ),
      step(
        'Add two more little white towers on the front corners of the flat roof.',
        mirrorZ(backTurrets),
      ),
      ...translateSteps(
        [
          step(
            'Lean a support out from each side of the high tower, and fill the corners between them.',
            spire.corbels,
          ),
          step(
            'Rest a wooden floor on the supports, and stand a window in the middle of each edge.',
            spire.floorAndWindows,
          ),
          step('Wall in the two back corners of this little room in white.', spire.backCorners),
          step('Close its front corners the same way.', spire.frontCorners),
          step('Lock the four windows in with a wooden ceiling.', spire.ceiling),
          step('Start the blue roof along the back edge.', spire.backEaves),
          step('Carry the roof down both sides and across the front.', spire.frontEaves),
          step('Go up a level, with two corner slopes at the back.', spire.backPeak),
          step(
            'Add the two front corners, and join all four with a tall blue point.',
            spire.frontPeak,
          ),
          step(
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
