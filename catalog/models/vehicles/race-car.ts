import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createGrille,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  createTwoHoleBrick,
  createWheelHolder,
  createWheels,
  mirrorX,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const BODY_Y = 1;
const COWL_Y = 4;
const REAR_WING_Y = 7;

const rearHolder = createWheelHolder('4x1', 'black', [-2, 0, -6], 'x');
const frontHolder = createWheelHolder('4x1', 'black', [-2, 0, 5], 'x');
const leftSidePod = addMirrorZ(createSlope('1x3', 'lime', [-2, BODY_Y, 0], 'front'));

const chassis = createStage(
  'Frame and wheels',
  createStep(
    'Lay two long plates end to end, and join them with the wide floor.',
    repeatGroup(createPlate('2x8', 'darkGray', [-1, -1, -8]), 2, [0, 0, 8]),
    createPlate('6x6', 'darkBlue', [-3, 0, -3]),
  ),
  createStep(
    'Behind the floor, set the rear wheel holder between two square plates.',
    repeatGroup(createPlate('2x2', 'darkBlue', [-1, 0, -8]), 2, [0, 0, 3]),
    rearHolder,
  ),
  createStep(
    'Ahead of the floor, set the other holder between two small plates, and lay the front wing on the tip.',
    createPlate('2x2', 'darkBlue', [-1, 0, 3]),
    frontHolder,
    createPlate('2x1', 'darkBlue', [-1, 0, 6]),
    createPlate('6x2', 'darkBlue', [-3, 0, 7]),
  ),
  createStep(
    'Click two wheels onto the pins on the left, and give each a tire.',
    createWheels('wide', 'white', [rearHolder, frontHolder], 'left'),
  ),
  createStep(
    'Now the right side, as fast as a pit crew.',
    createWheels('wide', 'white', [rearHolder, frontHolder], 'right'),
  ),
);

const body = createStage(
  'Body',
  createStep("Shape the car's left side from two slopes set back to back.", leftSidePod),
  createStep(
    "Work forward from the tail: two exhaust pipes, the engine, then the driver's white suit.",
    createTwoHoleBrick('2x1', 'lightGray', [-1, BODY_Y, -8], 'z'),
    repeatGroup(createBrick('2x3', 'lime', [-1, BODY_Y, -7]), 2, [0, 0, 3]),
    createBrick('2x2', 'white', [-1, BODY_Y, -1]),
  ),
  createStep(
    'Run the long nose from the driver down to the front wing.',
    createBrick('2x4', 'lime', [-1, BODY_Y, 1]),
    createSlope('2x3', 'lime', [-1, BODY_Y, 5], 'front'),
  ),
  createStep('Shape the right side to match, next to the driver.', mirrorX(leftSidePod)),
  createStep(
    'Smooth both edges of the floor with a white racing stripe.',
    addMirrorX(createTile('1x6', 'white', [-3, BODY_Y, -3])),
  ),
  createStep(
    'Cover the engine with two cooling vents and a tall scoop that gulps in air.',
    addMirrorX(createGrille('1x2', 'darkGray', [-1, COWL_Y, -6])),
    createSlope('2x3', 'lime', [-1, COWL_Y, -4], 'back'),
  ),
  createStep(
    'Stand the red helmet on the suit, with its black visor facing the nose.',
    createRoundBrick('2x2', 'red', [-1, COWL_Y, -1]),
    addMirrorX(createRoundPlate('1x1', 'red', [-1, COWL_Y + 3, -1])),
    createPlate('2x1', 'black', [-1, COWL_Y + 3, 0]),
  ),
  createStep(
    'Cap the helmet, pad the cockpit sides, then add the windshield and the nose stripe.',
    createRoundPlate('2x2', 'red', [-1, COWL_Y + 4, -1]),
    addMirrorX(createSlope('1x2', 'darkBlue', [-2, COWL_Y, -1], 'left')),
    addMirrorX(createSlope('1x1', 'transBlue', [-1, COWL_Y, 1], 'front')),
    createTile('2x4', 'white', [-1, COWL_Y, 2]),
  ),
);

const wings = createStage(
  'Wings',
  createStep(
    'Give the front wing a white front edge, and turn up both of its tips.',
    createTile('4x1', 'white', [-2, BODY_Y, 8]),
    addMirrorX(createSlope('1x2', 'lime', [-3, BODY_Y, 7], 'right')),
  ),
  createStep(
    'Stand the wing mount on the tail, leaning backward over the exhaust pipes.',
    createInvertedSlope('2x2', 'darkGray', [-1, COWL_Y, -9], 'back'),
    createSlope('2x1', 'darkGray', [-1, COWL_Y, -7], 'front'),
  ),
  createStep(
    'Top it with the rear wing, tips turned up to match the front. Start your engine!',
    createPlate('6x2', 'darkBlue', [-3, REAR_WING_Y, -9]),
    createTile('4x2', 'white', [-2, REAR_WING_Y + 1, -9]),
    addMirrorX(createSlope('1x2', 'lime', [-3, REAR_WING_Y + 1, -9], 'right')),
  ),
);

export const model: ModelSource = {
  title: 'Lime Streak Race Car',
  description:
    'A low, open-wheel racer with fat tires, twin exhausts and a wing at each end. ' +
    'Its driver peers over the windshield in a red helmet.',
  stages: [chassis, body, wings],
};
