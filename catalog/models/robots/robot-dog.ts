import {
  addMirrorX,
  addMirrorZ,
  createAxleBrick,
  createBrick,
  createCone,
  createCornerBrick,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createPin,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillSlopeRow,
  type Group,
  mirrorX,
  type ModelSource,
  type Piece,
  repeatGroup,
} from '../../authoring';

const HIP_Y = 8;
const FLANK_Y = 10;
const BACK_Y = 17;
const JAW_Y = 21;
const SNOUT_Y = 23;
const EYE_Y = 26;
const CROWN_Y = 29;

/** Copies a group from the right hind leg to all four legs. */
function repeatAtLegs(group: Group): Piece[] {
  return repeatGroup(addMirrorX(group), 2, [0, 0, 8]);
}

const legs = createStage(
  'Legs',
  createStep(
    'Set out four paws, two studs apart across and five apart lengthwise, with white toes in front.',
    repeatAtLegs([
      createPlate('2x3', 'purple', [1, 0, -7]),
      createSlope('2x1', 'white', [1, 1, -5], 'front'),
    ]),
  ),
  createStep(
    'Stand a round shin behind the toes of each paw, and top it with a dark knee.',
    repeatAtLegs([
      createRoundBrick('2x2', 'lightGray', [1, 1, -7]),
      createRoundPlate('2x2', 'black', [1, 4, -7]),
    ]),
  ),
  createStep(
    'Add the upper legs, then join each left leg to its right one.',
    repeatAtLegs(createRoundBrick('2x2', 'lightGray', [1, 5, -7])),
    repeatGroup(createPlate('6x2', 'purple', [-3, HIP_Y, -7]), 2, [0, 0, 8]),
  ),
  createStep(
    'Link the hind legs to the front legs with the two long belly plates.',
    addMirrorX(createPlate('2x10', 'lightGray', [0, HIP_Y + 1, -7])),
  ),
  createStep(
    'Put a hip joint above each leg, and cap it with a purple slope, low side out.',
    repeatAtLegs([
      createHoledBrick('1x2', 'darkGray', [2, HIP_Y + 1, -7], 'x'),
      createSlope('1x2', 'purple', [2, HIP_Y + 4, -7], 'right'),
    ]),
  ),
);

const body = createStage(
  'Body',
  createStep(
    'Build the rear and the chest at the two ends of the belly, each with a gray rib on its inner side.',
    addMirrorZ(
      [
        createBrick('4x2', 'white', [-2, FLANK_Y, -7]),
        createBrick('4x1', 'darkGray', [-2, FLANK_Y, -5]),
      ],
      -2,
    ),
  ),
  createStep(
    'Load four green batteries along each side.',
    addMirrorX(repeatGroup(createRoundBrick('1x1', 'lime', [1, FLANK_Y, -4]), 4, [0, 0, 1])),
  ),
  createStep(
    'Hold the batteries down with long bricks. Add a charging port at the rear and close the chest.',
    createHoledBrick('4x1', 'lightGray', [-2, FLANK_Y + 3, -7], 'z'),
    addMirrorX(createBrick('1x8', 'white', [1, FLANK_Y + 3, -6])),
    createBrick('4x1', 'white', [-2, FLANK_Y + 3, 2]),
  ),
  createStep(
    "Cover the dog's back.",
    createPlate('4x6', 'white', [-2, BACK_Y - 1, -7]),
    createPlate('4x4', 'white', [-2, BACK_Y - 1, -1]),
  ),
  createStep(
    'Round off both edges of the back, with a purple patch in the middle of each.',
    (['white', 'purple', 'white'] as const).map((color, index) =>
      addMirrorX(createSlope('1x2', color, [1, BACK_Y, 2 * index - 7], 'right')),
    ),
  ),
  createStep(
    'Between the edges, fit the base of the tail, then a purple patch with two cooling vents on it.',
    createCone('2x2', 'lightGray', [-1, BACK_Y, -7]),
    createPlate('2x4', 'purple', [-1, BACK_Y, -5]),
    repeatGroup(createGrille('2x1', 'lightGray', [-1, BACK_Y + 1, -5]), 2, [0, 0, 1]),
  ),
  createStep(
    'The tail is an antenna: stack it up and finish it with a red light.',
    createCone('1x1', 'lightGray', [-0.5, BACK_Y + 6, -6.5]),
    createRoundBrick('1x1', 'transRed', [-0.5, BACK_Y + 9, -6.5]),
  ),
  createStep(
    'Lay the red collar so that it sticks out over the chest. Hang the tag under it, and add the neck.',
    createPlate('4x4', 'red', [-2, BACK_Y, 0]),
    createAxleBrick('2x1', 'yellow', [-1, BACK_Y - 3, 3], 'z'),
    createRoundBrick('2x2', 'darkGray', [-1, BACK_Y + 1, 1]),
  ),
);

const eye = createHoledBrick('2x1', 'azure', [1, EYE_Y, 2], 'z');
const earFlap = [
  createBrick('1x2', 'purple', [3, EYE_Y, 0]),
  createInvertedSlope('1x2', 'purple', [3, SNOUT_Y, 0], 'front'),
];

const head = createStage(
  'Head',
  createStep(
    'Point the lower jaw forward from the neck. Put the base of the head on it, and a tongue that sticks out.',
    createPlate('4x6', 'lightGray', [-2, JAW_Y, 0]),
    createPlate('6x4', 'white', [-3, JAW_Y + 1, -1]),
    createTile('2x4', 'red', [-1, JAW_Y + 1, 3]),
  ),
  createStep(
    'Wall in the back of the head and the cheeks.',
    createBrick('6x1', 'white', [-3, SNOUT_Y, -1]),
    addMirrorX(createBrick('1x3', 'white', [2, SNOUT_Y, 0])),
  ),
  createStep(
    'Reach the snout out over the tongue. The end of the black brick is the nose.',
    createBrick('1x4', 'white', [-2, SNOUT_Y, 2]),
    createBrick('2x4', 'black', [-1, SNOUT_Y, 2]),
    createBrick('1x4', 'white', [1, SNOUT_Y, 2]),
  ),
  createStep(
    'Set two blue eyes above the snout, and push a black pin into each from behind, as a pupil.',
    createBrick('2x1', 'white', [-1, EYE_Y, 2]),
    addMirrorX([eye, createPin('black', eye, 'back')]),
  ),
  createStep(
    'Close the back of the head, with a gray service panel in the middle.',
    createAxleBrick('2x1', 'lightGray', [-1, EYE_Y, -1], 'z'),
    addMirrorX(createCornerBrick('white', [1, EYE_Y, -1], 'backRight')),
  ),
  createStep(
    'Smooth the top of the snout, with a black tile over the nose.',
    createTile('2x2', 'white', [-1, EYE_Y, 3]),
    createTile('2x1', 'black', [-1, EYE_Y, 5]),
    addMirrorX(createTile('1x3', 'white', [1, EYE_Y, 3])),
  ),
  createStep(
    'Close the head. The purple plate sticks out on both sides to carry the ears.',
    repeatGroup(createPlate('6x1', 'white', [-3, CROWN_Y, -1]), 2, [0, 0, 3]),
    createPlate('8x2', 'purple', [-4, CROWN_Y, 0]),
  ),
  createStep(
    'Slope the forehead and the back of the head.',
    addMirrorZ(fillSlopeRow('6x1', 'white', [-3, CROWN_Y + 1, -1], 'back'), 1),
  ),
  createStep(
    'Start an ear at each end of the purple plate, and smooth the top of the head between them.',
    createTile('4x2', 'white', [-2, CROWN_Y + 1, 0]),
    addMirrorX(createSlope('2x2', 'purple', [2, CROWN_Y + 1, 0], 'right')),
  ),
  createStep('Let the ear on the right flop down beside the cheek.', earFlap),
  createStep('Hang the other ear to match. Good dog!', mirrorX(earFlap)),
);

export const model: ModelSource = {
  title: 'Floppy-Eared Robot Dog',
  description:
    'A battery-powered pup with long purple ears, an antenna for a tail and its tongue hanging out.',
  stages: [legs, body, head],
};
