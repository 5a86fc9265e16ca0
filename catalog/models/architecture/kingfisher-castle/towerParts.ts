import {
  addMirrorX,
  brick,
  cone,
  cornerBrick,
  cornerSlope,
  fillHipRoof,
  invertedSlope,
  mirrorZ,
  plate,
  type Position,
  repeatAround,
  repeatGroup,
  step,
  type StepSource,
  translateSteps,
  windowFrame,
} from '../../../authoring';
import { createFlag } from './ornaments';

// Every shape here is centered on x = 0 and z = 0, with its underside at y = 0.
const corbels = repeatAround([
  invertedSlope('2x2', 'lightGray', [-1, 0, 1], 'front'),
  brick('1x1', 'lightGray', [1, 0, 1]),
]);
const roomCorner = repeatGroup(cornerBrick('white', [-3, 4, -3], 'backLeft'), 2, [0, 3, 0]);
const roomWindows = repeatAround(windowFrame('2x1', 'brown', [-1, 4, 2], 'front'));
const roof = fillHipRoof('6x6', 'blue', [-3, 11, -3], { courseCount: 1 });
const backPeak = addMirrorX(cornerSlope('blue', [-2, 14, -2], 'backLeft'));

/** Widens a 4 × 4 shaft to take a 6 × 6 floor at y = 3. */
export function createCorbelStep(towerName: string): StepSource {
  return step(
    `Lean a bracket out from each side of the ${towerName}, and fill the corners between them.`,
    corbels,
  );
}

/** An overhanging white room under a blue spire, for the top of a 4 × 4 shaft. */
export function createSpireSteps(towerName: string, center: Position): StepSource[] {
  return translateSteps(
    [
      createCorbelStep(towerName),
      step(
        `Lay the floor of the ${towerName}’s top room, and stand a window in the middle of each edge.`,
        plate('6x6', 'brown', [-3, 3, -3]),
        roomWindows,
      ),
      step(`Wall in the two back corners of the ${towerName}’s room.`, addMirrorX(roomCorner)),
      step(
        `Close the front corners of the ${towerName}’s room the same way.`,
        mirrorZ(addMirrorX(roomCorner)),
      ),
      step(
        `Lock the ${towerName}’s windows in with a wooden ceiling.`,
        plate('6x6', 'brown', [-3, 10, -3]),
      ),
      step(
        `Start the ${towerName}’s blue roof along the back edge.`,
        roof.filter(({ z }) => z === -3),
      ),
      step(
        `Carry the ${towerName}’s slates down both sides and across the front.`,
        roof.filter(({ z }) => z > -3),
      ),
      step(`Draw the ${towerName}’s roof inward with two corners at the back.`, backPeak),
      step(
        `Add the two front corners, and join all four with the ${towerName}’s spire.`,
        mirrorZ(backPeak),
        cone('2x2', 'blue', [-1, 17, -1]),
      ),
      step(`Fly a pennant from the ${towerName}.`, createFlag([-0.5, 23, -0.5])),
    ],
    center,
  );
}
