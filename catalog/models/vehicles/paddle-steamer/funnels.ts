import {
  addMirrorX,
  createCone,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  type Piece,
  repeatAround,
  repeatGroup,
} from '../../../authoring';
import { TOP_DECK_Y } from './layout';

const BRACE_Y = TOP_DECK_Y + 18;
const CROWN_Y = BRACE_Y + 10;
const FUNNEL_Z = 10;

function createFunnelCourses(y: number, courseCount: number): Piece[] {
  return addMirrorX(
    repeatGroup(createRoundBrick('2x2', 'black', [-4, y, FUNNEL_Z]), courseCount, [0, 3, 0]),
  );
}

export const funnels = createStage(
  'Smokestacks',
  createStep(
    "Start two smokestacks ahead of the pilot's room, each on a red foot.",
    addMirrorX(createRoundBrick('2x2', 'red', [-4, TOP_DECK_Y, FUNNEL_Z])),
    createFunnelCourses(TOP_DECK_Y + 3, 2),
  ),
  createStep('Stack each one three bricks higher.', createFunnelCourses(TOP_DECK_Y + 9, 3)),
  createStep(
    'Steady them with a yellow bar from one to the other.',
    createPlate('8x1', 'yellow', [-4, BRACE_Y, FUNNEL_Z]),
    addMirrorX(createPlate('2x1', 'yellow', [-4, BRACE_Y, FUNNEL_Z + 1])),
  ),
  createStep(
    'Build both smokestacks three more bricks above the bar.',
    createFunnelCourses(BRACE_Y + 1, 3),
  ),
  createStep(
    'Crown each smokestack with a yellow ring and four points.',
    addMirrorX([
      createRoundPlate('2x2', 'yellow', [-4, CROWN_Y, FUNNEL_Z]),
      repeatAround(createCone('1x1', 'yellow', [-4, CROWN_Y + 1, FUNNEL_Z]), [-3, FUNNEL_Z + 1]),
    ]),
  ),
);
