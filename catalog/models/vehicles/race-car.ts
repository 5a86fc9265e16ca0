import {
  addMirrorX,
  addMirrorZ,
  brick,
  grille,
  invertedSlope,
  mirrorX,
  type ModelSource,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  slope,
  stage,
  step,
  tile,
  twoHoleBrick,
  wheels,
  wheelHolder,
} from '../../authoring';

const BODY_Y = 1;
const COWL_Y = 4;
const REAR_WING_Y = 7;

const rearHolder = wheelHolder('4x1', 'black', [-2, 0, -6], 'x');
const frontHolder = wheelHolder('4x1', 'black', [-2, 0, 5], 'x');
const leftSidePod = addMirrorZ(slope('1x3', 'lime', [-2, BODY_Y, 0], 'front'));

const chassis = stage(
  'Frame and wheels',
  step(
    'Lay two long plates end to end, and join them with the wide floor.',
    repeatGroup(plate('2x8', 'darkGray', [-1, -1, -8]), 2, [0, 0, 8]),
    plate('6x6', 'darkBlue', [-3, 0, -3]),
  ),
  step(
    'Behind the floor, set the rear wheel holder between two square plates.',
    repeatGroup(plate('2x2', 'darkBlue', [-1, 0, -8]), 2, [0, 0, 3]),
    rearHolder,
  ),
  step(
    'Ahead of the floor, set the other holder between two small plates, and lay the front wing on the tip.',
    plate('2x2', 'darkBlue', [-1, 0, 3]),
    frontHolder,
    plate('2x1', 'darkBlue', [-1, 0, 6]),
    plate('6x2', 'darkBlue', [-3, 0, 7]),
  ),
  step(
    'Click two wheels onto the pins on the left, and give each a tire.',
    wheels('wide', 'white', [rearHolder, frontHolder], 'left'),
  ),
  step(
    'Now the right side, as fast as a pit crew.',
    wheels('wide', 'white', [rearHolder, frontHolder], 'right'),
  ),
);

const body = stage(
  'Body',
  step("Shape the car's left side from two slopes set back to back.", leftSidePod),
  step(
    "Work forward from the tail: two exhaust pipes, the engine, then the driver's white suit.",
    twoHoleBrick('2x1', 'lightGray', [-1, BODY_Y, -8], 'z'),
    repeatGroup(brick('2x3', 'lime', [-1, BODY_Y, -7]), 2, [0, 0, 3]),
    brick('2x2', 'white', [-1, BODY_Y, -1]),
  ),
  step(
    'Run the long nose from the driver down to the front wing.',
    brick('2x4', 'lime', [-1, BODY_Y, 1]),
    slope('2x3', 'lime', [-1, BODY_Y, 5], 'front'),
  ),
  step('Shape the right side to match, next to the driver.', mirrorX(leftSidePod)),
  step(
    'Smooth both edges of the floor with a white racing stripe.',
    addMirrorX(tile('1x6', 'white', [-3, BODY_Y, -3])),
  ),
  step(
    'Cover the engine with two cooling vents and a tall scoop that gulps in air.',
    addMirrorX(grille('1x2', 'darkGray', [-1, COWL_Y, -6])),
    slope('2x3', 'lime', [-1, COWL_Y, -4], 'back'),
  ),
  step(
    'Stand the red helmet on the suit, with its black visor facing the nose.',
    roundBrick('2x2', 'red', [-1, COWL_Y, -1]),
    addMirrorX(roundPlate('1x1', 'red', [-1, COWL_Y + 3, -1])),
    plate('2x1', 'black', [-1, COWL_Y + 3, 0]),
  ),
  step(
    'Cap the helmet, pad the cockpit sides, then add the windshield and the nose stripe.',
    roundPlate('2x2', 'red', [-1, COWL_Y + 4, -1]),
    addMirrorX(slope('1x2', 'darkBlue', [-2, COWL_Y, -1], 'left')),
    addMirrorX(slope('1x1', 'transBlue', [-1, COWL_Y, 1], 'front')),
    tile('2x4', 'white', [-1, COWL_Y, 2]),
  ),
);

const wings = stage(
  'Wings',
  step(
    'Give the front wing a white front edge, and turn up both of its tips.',
    tile('4x1', 'white', [-2, BODY_Y, 8]),
    addMirrorX(slope('1x2', 'lime', [-3, BODY_Y, 7], 'right')),
  ),
  step(
    'Stand the wing mount on the tail, leaning backward over the exhaust pipes.',
    invertedSlope('2x2', 'darkGray', [-1, COWL_Y, -9], 'back'),
    slope('2x1', 'darkGray', [-1, COWL_Y, -7], 'front'),
  ),
  step(
    'Top it with the rear wing, tips turned up to match the front. Start your engine!',
    plate('6x2', 'darkBlue', [-3, REAR_WING_Y, -9]),
    tile('4x2', 'white', [-2, REAR_WING_Y + 1, -9]),
    addMirrorX(slope('1x2', 'lime', [-3, REAR_WING_Y + 1, -9], 'right')),
  ),
);

export const model: ModelSource = {
  title: 'Lime Streak Race Car',
  description:
    'A low, open-wheel racer with fat tires, twin exhausts and a wing at each end. ' +
    'Its driver peers over the windshield in a red helmet.',
  stages: [chassis, body, wings],
};
