import {
  addMirrorZ,
  createCone,
  createHoledBrick,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  type ModelSource,
  repeatGroup,
  rotateGroup,
} from '../../authoring';

const TANK_Y = 6;
const CABIN_Y = 12;
const NOSE_Y = 15;

const rightFin = repeatGroup(createSlope('2x1', 'red', [1, 0, -1], 'right'), 2, [-1, 3, 0]);
const backAndLeftFins = [rotateGroup(rightFin, 1), rotateGroup(rightFin, 2)];

const rocket = createStage(
  'Rocket',
  createStep(
    'Stack the slopes in pairs to make two fins. Hook them onto the yellow engine, pointing back and left.',
    createRoundBrick('2x2', 'yellow', [-1, 0, -1]),
    backAndLeftFins,
  ),
  createStep(
    'Make two more fins for the front and the right, so that the four form a pinwheel.',
    rotateGroup(backAndLeftFins, 2),
  ),
  createStep(
    'Stack the fuel tank in the middle. It locks all the fins in place.',
    repeatGroup(createRoundBrick('2x2', 'white', [-1, TANK_Y, -1]), 2, [0, 3, 0]),
  ),
  createStep(
    'Line up the two halves of the cabin, so that you can see right through the round window.',
    addMirrorZ(createHoledBrick('2x1', 'azure', [-1, CABIN_Y, -1], 'z')),
  ),
  createStep(
    'Seal the cabin and top it with the nose cone. Three, two, one, liftoff!',
    createRoundBrick('2x2', 'white', [-1, NOSE_Y, -1]),
    createCone('2x2', 'red', [-1, NOSE_Y + 3, -1]),
  ),
);

export const model: ModelSource = {
  title: 'Pocket Rocket',
  description:
    'A little spaceship with four red fins and a porthole to peek through. It makes a quick first build.',
  stages: [rocket],
};
