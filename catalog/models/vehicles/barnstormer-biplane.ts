import {
  addMirrorX,
  createBrick,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPin,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSideStudBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWheelHolder,
  createWheels,
  fillSlopeRow,
  mirrorX,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const BELLY_Y = 4;
const LOWER_WING_Y = 5;
const FUSELAGE_Y = 6;
const SPINE_Y = 9;
const COWL_Y = 10;
const FIN_Y = 12;
const UPPER_WING_Y = 16;

const holder = createWheelHolder('4x1', 'lightGray', [-2, 0, 4], 'x');
const engineBearing = createHoledBrick('2x1', 'lightGray', [-1, FUSELAGE_Y, 6], 'z');

const leftFuselageSide = [
  createSlope('1x3', 'purple', [-2, FUSELAGE_Y, -4], 'back'),
  createBrick('1x6', 'purple', [-2, FUSELAGE_Y, -1]),
];
const leftWingStruts = [
  createPlate('1x3', 'purple', [-7, FUSELAGE_Y, 0]),
  [0, 2].map((z) =>
    repeatGroup(createRoundBrick('1x1', 'white', [-7, FUSELAGE_Y + 1, z]), 3, [0, 3, 0]),
  ),
];

const undercarriage = createStage(
  'Wheels and lower wing',
  createStep(
    'Click a landing wheel and its tire onto each end of the wheel holder.',
    holder,
    createWheels('wide', 'yellow', holder, 'left'),
    createWheels('wide', 'yellow', holder, 'right'),
  ),
  createStep(
    'Stand the landing leg on the holder, and press the front of the belly onto it.',
    createInvertedSlope('2x2', 'lightGray', [-1, 1, 3], 'back'),
    createPlate('4x8', 'purple', [-2, BELLY_Y, -3]),
  ),
  createStep(
    'Lay the two halves of the lower wing across the belly, with the engine tray ahead of them.',
    addMirrorX(createPlate('8x4', 'yellow', [-8, LOWER_WING_Y, -1])),
    createPlate('4x4', 'purple', [-2, LOWER_WING_Y, 3]),
  ),
  createStep(
    'Start the tail behind the wing, with a gray foot under its tip. The plane rests back on this.',
    createPlate('2x6', 'purple', [-1, LOWER_WING_Y, -7]),
    addMirrorX(createPlate('1x3', 'purple', [-2, LOWER_WING_Y, -4])),
    createInvertedSlope('2x2', 'lightGray', [-1, LOWER_WING_Y - 3, -7], 'front'),
  ),
);

const fuselage = createStage(
  'Body',
  createStep(
    "Lock the left wing down with the side of the plane's body, sloping down at the back.",
    leftFuselageSide,
  ),
  createStep(
    'Sweep the tail upward with two slopes side by side.',
    addMirrorX(createInvertedSlope('1x3', 'purple', [-1, FUSELAGE_Y, -9], 'back')),
  ),
  createStep(
    'Build the narrow part of the body ahead of them, then the brown seat.',
    createBrick('2x4', 'purple', [-1, FUSELAGE_Y, -6]),
    createBrick('2x2', 'brown', [-1, FUSELAGE_Y, -2]),
  ),
  createStep(
    'Lock the right wing down with the other side of the body.',
    mirrorX(leftFuselageSide),
  ),
  createStep(
    'Make the engine: an exhaust pipe on each side, then the propeller hole between two round bricks.',
    addMirrorX(createSideStudBrick('1x1', 'darkGray', [-2, FUSELAGE_Y, 5], 'left')),
    engineBearing,
    addMirrorX(createRoundBrick('1x1', 'lightGray', [-2, FUSELAGE_Y, 6])),
  ),
  createStep(
    'Run the spine out past the tail, cover the engine, and edge the cockpit in white.',
    createPlate('2x10', 'white', [-1, SPINE_Y, -12]),
    addMirrorX(createTile('1x3', 'white', [-2, SPINE_Y, -2])),
    createPlate('4x6', 'white', [-2, SPINE_Y, 1]),
  ),
  createStep(
    'Round off the engine cover, with two cooling vents down the middle.',
    addMirrorX([
      fillSlopeRow('1x4', 'purple', [-2, COWL_Y, 3], 'left'),
      createGrille('1x2', 'lightGray', [-1, COWL_Y, 5]),
    ]),
    createTile('2x2', 'purple', [-1, COWL_Y, 3]),
  ),
);

const tail = createStage(
  'Tail and cockpit',
  createStep(
    'Lay the small tail wing across the end of the spine.',
    createPlate('8x2', 'yellow', [-4, COWL_Y, -12]),
    createPlate('4x1', 'yellow', [-2, COWL_Y, -10]),
  ),
  createStep(
    'Stripe its tips, and set three mounts for the fin down the middle.',
    addMirrorX(createTile('1x2', 'purple', [-4, COWL_Y + 1, -12])),
    repeatGroup(createJumper('2x1', 'purple', [-1, COWL_Y + 1, -12]), 3, [0, 0, 1]),
  ),
  createStep(
    'Raise the fin on those center studs, with a white band halfway up.',
    createBrick('1x1', 'purple', [-0.5, FIN_Y, -12]),
    createSlope('1x2', 'purple', [-0.5, FIN_Y, -11], 'front'),
    createPlate('1x2', 'white', [-0.5, FIN_Y + 3, -12]),
    createSlope('1x2', 'yellow', [-0.5, FIN_Y + 4, -12], 'front'),
  ),
  createStep(
    'Smooth the spine, and slope it up into a headrest behind the cockpit.',
    createTile('2x4', 'purple', [-1, COWL_Y, -9]),
    createSlope('2x3', 'purple', [-1, COWL_Y, -5], 'back'),
  ),
  createStep(
    'Start the pilot in the cockpit: leather jacket, red scarf and chin.',
    createJumper('2x2', 'brown', [-1, SPINE_Y, -2]),
    createRoundPlate('1x1', 'red', [-0.5, COWL_Y, -1.5]),
    repeatGroup(createRoundPlate('1x1', 'nougat', [-0.5, COWL_Y + 1, -1.5]), 2, [0, 1, 0]),
  ),
  createStep(
    'Add the goggles and a leather cap.',
    createRoundPlate('1x1', 'transBlue', [-0.5, COWL_Y + 3, -1.5]),
    createRoundTile('1x1', 'brown', [-0.5, COWL_Y + 4, -1.5]),
  ),
  createStep(
    'Put the windshield in front of the pilot.',
    addMirrorX(createSlope('1x1', 'transBlue', [-1, COWL_Y, 1], 'front')),
  ),
  createStep(
    'Stack a short white post on each side, just ahead of the windshield. These hold up the top wing.',
    addMirrorX(repeatGroup(createRoundBrick('1x1', 'white', [-2, COWL_Y, 2]), 2, [0, 3, 0])),
  ),
);

const upperWing = createStage(
  'Upper wing',
  createStep(
    'Slope off both tips of the lower wing.',
    addMirrorX(fillSlopeRow('1x4', 'yellow', [-8, FUSELAGE_Y, -1], 'left')),
  ),
  createStep('Stand two tall posts on a purple foot near the left tip.', leftWingStruts),
  createStep('Stand a matching pair near the right tip.', mirrorX(leftWingStruts)),
  createStep(
    'Press the upper wing onto the posts in three sections, a stud ahead of the lower one.',
    createPlate('8x4', 'yellow', [-4, UPPER_WING_Y, 0]),
    addMirrorX(createPlate('6x4', 'yellow', [-10, UPPER_WING_Y, 0])),
  ),
  createStep(
    'Smooth the middle of the wing, locking both seams.',
    repeatGroup(createTile('2x4', 'yellow', [-5, UPPER_WING_Y + 1, 0]), 5, [2, 0, 0]),
  ),
  createStep(
    'Add an air-show checkerboard toward each tip.',
    addMirrorX([
      repeatGroup(createTile('2x2', 'white', [-9, UPPER_WING_Y + 1, 0]), 2, [2, 0, 2]),
      repeatGroup(createTile('2x2', 'purple', [-9, UPPER_WING_Y + 1, 2]), 2, [2, 0, -2]),
    ]),
  ),
  createStep(
    'Slope off the tips of this wing too.',
    addMirrorX(fillSlopeRow('1x4', 'yellow', [-10, UPPER_WING_Y + 1, 0], 'left')),
  ),
);

const propeller = createStage(
  'Propeller',
  createStep(
    'Push the smooth pin into the hole in the nose.',
    createPin('yellow', engineBearing, 'front'),
  ),
  createStep(
    'Slide the white center of the propeller onto the pin.',
    createHoledBrick('1x1', 'white', [-0.5, FUSELAGE_Y, 7], 'z'),
  ),
  createStep(
    'Press one red blade under it and one on top, pointing opposite ways.',
    createPlate('4x1', 'red', [-0.5, FUSELAGE_Y - 1, 7]),
    createPlate('4x1', 'red', [-3.5, SPINE_Y, 7]),
  ),
  createStep(
    'Smooth each blade and tip it in white, then give the propeller a flick. Ready for takeoff!',
    createTile('2x1', 'red', [0.5, FUSELAGE_Y, 7]),
    createTile('1x1', 'white', [2.5, FUSELAGE_Y, 7]),
    createTile('3x1', 'red', [-2.5, COWL_Y, 7]),
    createTile('1x1', 'white', [-3.5, COWL_Y, 7]),
  ),
);

export const model: ModelSource = {
  title: 'Barnstormer Biplane',
  description:
    'An air-show airplane with two yellow wings, an open cockpit and a pilot in a red scarf. ' +
    'Its propeller spins on a pin, and it parks nose up on two wheels and its tail.',
  stages: [undercarriage, fuselage, tail, upperWing, propeller],
};
