import {
  addMirrorZ,
  cone,
  holedBrick,
  type ModelSource,
  repeatGroup,
  rotateGroup,
  roundBrick,
  slope,
  stage,
  step,
} from '../../authoring';

const TANK_Y = 6;
const CABIN_Y = 12;
const NOSE_Y = 15;

const rightFin = repeatGroup(slope('2x1', 'red', [1, 0, -1], 'right'), 2, [-1, 3, 0]);
const backAndLeftFins = [rotateGroup(rightFin, 1), rotateGroup(rightFin, 2)];

const rocket = stage(
  'Rocket',
  step(
    'Stack the slopes in pairs to make two fins. Hook them onto the yellow engine, pointing back and left.',
    roundBrick('2x2', 'yellow', [-1, 0, -1]),
    backAndLeftFins,
  ),
  step(
    'Make two more fins for the front and the right, so that the four form a pinwheel.',
    rotateGroup(backAndLeftFins, 2),
  ),
  step(
    'Stack the fuel tank in the middle. It locks all the fins in place.',
    repeatGroup(roundBrick('2x2', 'white', [-1, TANK_Y, -1]), 2, [0, 3, 0]),
  ),
  step(
    'Line up the two halves of the cabin, so that you can see right through the round window.',
    addMirrorZ(holedBrick('2x1', 'azure', [-1, CABIN_Y, -1], 'z')),
  ),
  step(
    'Seal the cabin and top it with the nose cone. Three, two, one, liftoff!',
    roundBrick('2x2', 'white', [-1, NOSE_Y, -1]),
    cone('2x2', 'red', [-1, NOSE_Y + 3, -1]),
  ),
);

export const model: ModelSource = {
  title: 'Pocket Rocket',
  description:
    'A little spaceship with four red fins and a porthole to peek through. It makes a quick first build.',
  stages: [rocket],
};
