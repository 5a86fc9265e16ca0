import {
  addMirrorX,
  type Color,
  createArch,
  createBrick,
  createCornerBrick,
  createHoledBrick,
  createPlate,
  createRoundBrick,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  fillRing,
  type Group,
  type Piece,
  repeatGroup,
  selectLevels,
} from '../../../authoring';
import { frontLeftWallSteps } from './curtainWalls';
import { createTurret, getStoneColor, GROUND_Y } from './masonry';
import { createGuard } from './ornaments';

const ARCH_Y = 14;
const GUARDROOM_Y = 18;
const ROOF_Y = 25;

const arches = [7, 10].map((z) => createArch('6x1', 'tan', [-3, ARCH_Y, z]));
const piers = addMirrorX(
  fillRing('brick', '3x4', getStoneColor, [-5, GROUND_Y, 7], { courseCount: 4 }),
);
const windows = addMirrorX(createWindowFrame('2x1', 'brown', [-3, GUARDROOM_Y, 7], 'back'));

const coatOfArms = [
  createBrick('1x1', 'blue', [-1, GUARDROOM_Y, 10]),
  createBrick('1x1', 'orange', [0, GUARDROOM_Y, 10]),
  createBrick('1x1', 'orange', [-1, GUARDROOM_Y + 3, 10]),
  createBrick('1x1', 'blue', [0, GUARDROOM_Y + 3, 10]),
];
const guardroom = fillRing('brick', '10x4', 'lightGray', [-5, GUARDROOM_Y, 7], {
  courseCount: 2,
  around: [windows, coatOfArms],
});

/** The side plates extend over the round towers, which ties them to the gatehouse. */
function createFloor(y: number, color: Color): Group {
  return [createPlate('6x4', color, [-3, y, 7]), addMirrorX(createPlate('2x6', color, [-5, y, 7]))];
}

function createRoundTowers(y: number, brickCount: number): Piece[] {
  return addMirrorX(
    repeatGroup(createRoundBrick('2x2', 'lightGray', [-5, y, 11]), brickCount, [0, 3, 0]),
  );
}

export const gatehouse = createStage(
  'Gatehouse',
  frontLeftWallSteps,
  createStep(
    'Start the gate with a dark base on each side of the road, at the front of the courtyard.',
    selectLevels(piers, GROUND_Y),
  ),
  createStep(
    'Raise both sides of the gate with a layer of light stone.',
    selectLevels(piers, GROUND_Y + 3),
  ),
  createStep('Add another layer to both, crossing the seams.', selectLevels(piers, GROUND_Y + 6)),
  createStep('Take the two sides up to four bricks high.', selectLevels(piers, GROUND_Y + 9)),
  createStep(
    'Bridge the road with two arches and the black iron gate between them, and fill in both ends.',
    arches,
    createHoledBrick('6x1', 'black', [-3, ARCH_Y, 9], 'z'),
    addMirrorX(createBrick('2x4', 'lightGray', [-5, ARCH_Y, 7])),
  ),
  createStep(
    'Stack a round tower in front of each side of the gate, dark stone first.',
    addMirrorX(createRoundBrick('2x2', 'darkGray', [-5, GROUND_Y, 11])),
    createRoundTowers(GROUND_Y + 3, 4),
  ),
  createStep(
    'Tie the arches and the round towers together with the guardroom floor.',
    createFloor(GUARDROOM_Y - 1, 'darkGray'),
  ),
  createStep('Stand two windows on the back edge, looking into the courtyard.', windows),
  createStep(
    'Wall in the guardroom, leaving a gap in the middle of the front.',
    selectLevels(guardroom, GUARDROOM_Y),
  ),
  createStep(
    "Bring the guardroom's walls level with the tops of its windows.",
    selectLevels(guardroom, GUARDROOM_Y + 3),
  ),
  createStep(
    "Fill the gap with the royal family's shield, checkered in orange and blue.",
    coatOfArms,
  ),
  createStep('Raise both round towers to the same height.', createRoundTowers(GUARDROOM_Y, 2)),
  createStep(
    'Roof the guardroom, reaching out over the round towers again.',
    createFloor(ROOF_Y - 1, 'tan'),
  ),
  createStep(
    'Put battlements on the back corners, and one in the middle of each long edge.',
    addMirrorX(createCornerBrick('lightGray', [-5, ROOF_Y, 7], 'backLeft')),
    [7, 10].map((z) => createBrick('2x1', 'lightGray', [-1, ROOF_Y, z])),
  ),
  createStep('Pave the middle of the roof.', createTile('4x2', 'tan', [-2, ROOF_Y, 8])),
  createStep(
    'Post two guards in red cloaks on the roof.',
    addMirrorX(createGuard([-3, ROOF_Y, 9])),
  ),
  createStep(
    'Crown each round tower with a white top and a blue cap.',
    addMirrorX(createTurret(1, [-5, ROOF_Y, 11])),
  ),
);
