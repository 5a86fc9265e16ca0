import {
  addMirrorX,
  brick,
  fillSlopeRow,
  grille,
  holedBrick,
  invertedSlope,
  jumper,
  mirrorX,
  type ModelSource,
  pin,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  sideStudBrick,
  slope,
  stage,
  step,
  tile,
  wheels,
  wheelHolder,
} from '../../authoring';

const BELLY_Y = 4;
const LOWER_WING_Y = 5;
const FUSELAGE_Y = 6;
const SPINE_Y = 9;
const COWL_Y = 10;
const FIN_Y = 12;
const UPPER_WING_Y = 16;

const holder = wheelHolder('4x1', 'lightGray', [-2, 0, 4], 'x');
const engineBearing = holedBrick('2x1', 'lightGray', [-1, FUSELAGE_Y, 6], 'z');

const leftFuselageSide = [
  slope('1x3', 'purple', [-2, FUSELAGE_Y, -4], 'back'),
  brick('1x6', 'purple', [-2, FUSELAGE_Y, -1]),
];
const leftWingStruts = [
  plate('1x3', 'purple', [-7, FUSELAGE_Y, 0]),
  [0, 2].map((z) => repeatGroup(roundBrick('1x1', 'white', [-7, FUSELAGE_Y + 1, z]), 3, [0, 3, 0])),
];

const undercarriage = stage(
  'Wheels and lower wing',
  step(
    'Click a landing wheel and its tire onto each end of the wheel holder.',
    holder,
    wheels('wide', 'yellow', holder, 'left'),
    wheels('wide', 'yellow', holder, 'right'),
  ),
  step(
    'Stand the landing leg on the holder, and press the front of the belly onto it.',
    invertedSlope('2x2', 'lightGray', [-1, 1, 3], 'back'),
    plate('4x8', 'purple', [-2, BELLY_Y, -3]),
  ),
  step(
    'Lay the two halves of the lower wing across the belly, with the engine tray ahead of them.',
    addMirrorX(plate('8x4', 'yellow', [-8, LOWER_WING_Y, -1])),
    plate('4x4', 'purple', [-2, LOWER_WING_Y, 3]),
  ),
  step(
    'Start the tail behind the wing, with a gray foot under its tip. The plane rests back on this.',
    plate('2x6', 'purple', [-1, LOWER_WING_Y, -7]),
    addMirrorX(plate('1x3', 'purple', [-2, LOWER_WING_Y, -4])),
    invertedSlope('2x2', 'lightGray', [-1, LOWER_WING_Y - 3, -7], 'front'),
  ),
);

const fuselage = stage(
  'Body',
  step(
    "Lock the left wing down with the side of the plane's body, sloping down at the back.",
    leftFuselageSide,
  ),
  step(
    'Sweep the tail upward with two slopes side by side.',
    addMirrorX(invertedSlope('1x3', 'purple', [-1, FUSELAGE_Y, -9], 'back')),
  ),
  step(
    'Build the narrow part of the body ahead of them, then the brown seat.',
    brick('2x4', 'purple', [-1, FUSELAGE_Y, -6]),
    brick('2x2', 'brown', [-1, FUSELAGE_Y, -2]),
  ),
  step('Lock the right wing down with the other side of the body.', mirrorX(leftFuselageSide)),
  step(
    'Make the engine: an exhaust pipe on each side, then the propeller hole between two round bricks.',
    addMirrorX(sideStudBrick('1x1', 'darkGray', [-2, FUSELAGE_Y, 5], 'left')),
    engineBearing,
    addMirrorX(roundBrick('1x1', 'lightGray', [-2, FUSELAGE_Y, 6])),
  ),
  step(
    'Run the spine out past the tail, cover the engine, and edge the cockpit in white.',
    plate('2x10', 'white', [-1, SPINE_Y, -12]),
    addMirrorX(tile('1x3', 'white', [-2, SPINE_Y, -2])),
    plate('4x6', 'white', [-2, SPINE_Y, 1]),
  ),
  step(
    'Round off the engine cover, with two cooling vents down the middle.',
    addMirrorX([
      fillSlopeRow('1x4', 'purple', [-2, COWL_Y, 3], 'left'),
      grille('1x2', 'lightGray', [-1, COWL_Y, 5]),
    ]),
    tile('2x2', 'purple', [-1, COWL_Y, 3]),
  ),
);

const tail = stage(
  'Tail and cockpit',
  step(
    'Lay the small tail wing across the end of the spine.',
    plate('8x2', 'yellow', [-4, COWL_Y, -12]),
    plate('4x1', 'yellow', [-2, COWL_Y, -10]),
  ),
  step(
    'Stripe its tips, and set three mounts for the fin down the middle.',
    addMirrorX(tile('1x2', 'purple', [-4, COWL_Y + 1, -12])),
    repeatGroup(jumper('2x1', 'purple', [-1, COWL_Y + 1, -12]), 3, [0, 0, 1]),
  ),
  step(
    'Raise the fin on those center studs, with a white band halfway up.',
    brick('1x1', 'purple', [-0.5, FIN_Y, -12]),
    slope('1x2', 'purple', [-0.5, FIN_Y, -11], 'front'),
    plate('1x2', 'white', [-0.5, FIN_Y + 3, -12]),
    slope('1x2', 'yellow', [-0.5, FIN_Y + 4, -12], 'front'),
  ),
  step(
    'Smooth the spine, and slope it up into a headrest behind the cockpit.',
    tile('2x4', 'purple', [-1, COWL_Y, -9]),
    slope('2x3', 'purple', [-1, COWL_Y, -5], 'back'),
  ),
  step(
    'Start the pilot in the cockpit: leather jacket, red scarf and chin.',
    jumper('2x2', 'brown', [-1, SPINE_Y, -2]),
    roundPlate('1x1', 'red', [-0.5, COWL_Y, -1.5]),
    repeatGroup(roundPlate('1x1', 'nougat', [-0.5, COWL_Y + 1, -1.5]), 2, [0, 1, 0]),
  ),
  step(
    'Add the goggles and a leather cap.',
    roundPlate('1x1', 'transBlue', [-0.5, COWL_Y + 3, -1.5]),
    roundTile('1x1', 'brown', [-0.5, COWL_Y + 4, -1.5]),
  ),
  step(
    'Put the windshield in front of the pilot.',
    addMirrorX(slope('1x1', 'transBlue', [-1, COWL_Y, 1], 'front')),
  ),
  step(
    'Stack a short white post on each side, just ahead of the windshield. These hold up the top wing.',
    addMirrorX(repeatGroup(roundBrick('1x1', 'white', [-2, COWL_Y, 2]), 2, [0, 3, 0])),
  ),
);

const upperWing = stage(
  'Upper wing',
  step(
    'Slope off both tips of the lower wing.',
    addMirrorX(fillSlopeRow('1x4', 'yellow', [-8, FUSELAGE_Y, -1], 'left')),
  ),
  step('Stand two tall posts on a purple foot near the left tip.', leftWingStruts),
  step('Stand a matching pair near the right tip.', mirrorX(leftWingStruts)),
  step(
    'Press the upper wing onto the posts in three sections, a stud ahead of the lower one.',
    plate('8x4', 'yellow', [-4, UPPER_WING_Y, 0]),
    addMirrorX(plate('6x4', 'yellow', [-10, UPPER_WING_Y, 0])),
  ),
  step(
    'Smooth the middle of the wing, locking both seams.',
    repeatGroup(tile('2x4', 'yellow', [-5, UPPER_WING_Y + 1, 0]), 5, [2, 0, 0]),
  ),
  step(
    'Add an air-show checkerboard toward each tip.',
    addMirrorX([
      repeatGroup(tile('2x2', 'white', [-9, UPPER_WING_Y + 1, 0]), 2, [2, 0, 2]),
      repeatGroup(tile('2x2', 'purple', [-9, UPPER_WING_Y + 1, 2]), 2, [2, 0, -2]),
    ]),
  ),
  step(
    'Slope off the tips of this wing too.',
    addMirrorX(fillSlopeRow('1x4', 'yellow', [-10, UPPER_WING_Y + 1, 0], 'left')),
  ),
);

const propeller = stage(
  'Propeller',
  step('Push the smooth pin into the hole in the nose.', pin('yellow', engineBearing, 'front')),
  step(
    'Slide the white center of the propeller onto the pin.',
    holedBrick('1x1', 'white', [-0.5, FUSELAGE_Y, 7], 'z'),
  ),
  step(
    'Press one red blade under it and one on top, pointing opposite ways.',
    plate('4x1', 'red', [-0.5, FUSELAGE_Y - 1, 7]),
    plate('4x1', 'red', [-3.5, SPINE_Y, 7]),
  ),
  step(
    'Smooth each blade and tip it in white, then give the propeller a flick. Ready for takeoff!',
    tile('2x1', 'red', [0.5, FUSELAGE_Y, 7]),
    tile('1x1', 'white', [2.5, FUSELAGE_Y, 7]),
    tile('3x1', 'red', [-2.5, COWL_Y, 7]),
    tile('1x1', 'white', [-3.5, COWL_Y, 7]),
  ),
);

export const model: ModelSource = {
  title: 'Barnstormer Biplane',
  description:
    'An air-show airplane with two yellow wings, an open cockpit and a pilot in a red scarf. ' +
    'Its propeller spins on a pin, and it parks nose up on two wheels and its tail.',
  stages: [undercarriage, fuselage, tail, upperWing, propeller],
};
