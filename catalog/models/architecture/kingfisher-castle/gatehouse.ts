import {
  addMirrorX,
  arch,
  brick,
  type Color,
  cornerBrick,
  fillRing,
  type Group,
  holedBrick,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  selectLevels,
  stage,
  step,
  tile,
  windowFrame,
} from '../../../authoring';
import { frontLeftWallSteps } from './curtainWalls';
import { createTurret, GROUND_Y, paintStone } from './masonry';
import { createGuard } from './ornaments';

const ARCH_Y = 14;
const GUARDROOM_Y = 18;
const ROOF_Y = 25;

const arches = [7, 10].map((z) => arch('6x1', 'tan', [-3, ARCH_Y, z]));
const piers = addMirrorX(
  fillRing('brick', '3x4', paintStone, [-5, GROUND_Y, 7], { courseCount: 4 }),
);
const windows = addMirrorX(windowFrame('2x1', 'brown', [-3, GUARDROOM_Y, 7], 'back'));

const coatOfArms = [
  brick('1x1', 'blue', [-1, GUARDROOM_Y, 10]),
  brick('1x1', 'orange', [0, GUARDROOM_Y, 10]),
  brick('1x1', 'orange', [-1, GUARDROOM_Y + 3, 10]),
  brick('1x1', 'blue', [0, GUARDROOM_Y + 3, 10]),
];
const guardroom = fillRing('brick', '10x4', 'lightGray', [-5, GUARDROOM_Y, 7], {
  courseCount: 2,
  around: [windows, coatOfArms],
});

/** The side plates extend over the round towers, which ties them to the gatehouse. */
function createFloor(y: number, color: Color): Group {
  return [plate('6x4', color, [-3, y, 7]), addMirrorX(plate('2x6', color, [-5, y, 7]))];
}

function createRoundTowers(y: number, brickCount: number): Piece[] {
  return addMirrorX(
    repeatGroup(roundBrick('2x2', 'lightGray', [-5, y, 11]), brickCount, [0, 3, 0]),
  );
}

export const gatehouse = stage(
  'Gatehouse',
  frontLeftWallSteps,
  step(
    'Start the gate with a dark base on each side of the road, at the front of the courtyard.',
    selectLevels(piers, GROUND_Y),
  ),
  step(
    'Raise both sides of the gate with a layer of light stone.',
    selectLevels(piers, GROUND_Y + 3),
  ),
  step('Add another layer to both, crossing the seams.', selectLevels(piers, GROUND_Y + 6)),
  step('Take the two sides up to four bricks high.', selectLevels(piers, GROUND_Y + 9)),
  step(
    'Bridge the road with two arches and the black iron gate between them, and fill in both ends.',
    arches,
    holedBrick('6x1', 'black', [-3, ARCH_Y, 9], 'z'),
    addMirrorX(brick('2x4', 'lightGray', [-5, ARCH_Y, 7])),
  ),
  step(
    'Stack a round tower in front of each side of the gate, dark stone first.',
    addMirrorX(roundBrick('2x2', 'darkGray', [-5, GROUND_Y, 11])),
    createRoundTowers(GROUND_Y + 3, 4),
  ),
  step(
    'Tie the arches and the round towers together with the guardroom floor.',
    createFloor(GUARDROOM_Y - 1, 'darkGray'),
  ),
  step('Stand two windows on the back edge, looking into the courtyard.', windows),
  step(
    'Wall in the guardroom, leaving a gap in the middle of the front.',
    selectLevels(guardroom, GUARDROOM_Y),
  ),
  step(
    "Bring the guardroom's walls level with the tops of its windows.",
    selectLevels(guardroom, GUARDROOM_Y + 3),
  ),
  step("Fill the gap with the royal family's shield, checkered in orange and blue.", coatOfArms),
  step('Raise both round towers to the same height.', createRoundTowers(GUARDROOM_Y, 2)),
  step(
    'Roof the guardroom, reaching out over the round towers again.',
    createFloor(ROOF_Y - 1, 'tan'),
  ),
  step(
    'Put battlements on the back corners, and one in the middle of each long edge.',
    addMirrorX(cornerBrick('lightGray', [-5, ROOF_Y, 7], 'backLeft')),
    [7, 10].map((z) => brick('2x1', 'lightGray', [-1, ROOF_Y, z])),
  ),
  step('Pave the middle of the roof.', tile('4x2', 'tan', [-2, ROOF_Y, 8])),
  step('Post two guards in red cloaks on the roof.', addMirrorX(createGuard([-3, ROOF_Y, 9]))),
  step(
    'Crown each round tower with a white top and a blue cap.',
    addMirrorX(createTurret(1, [-5, ROOF_Y, 11])),
  ),
);
