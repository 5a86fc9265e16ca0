import {
  addMirrorX,
  addMirrorZ,
  axleBrick,
  brick,
  cone,
  cornerBrick,
  fillSlopeRow,
  grille,
  type Group,
  holedBrick,
  invertedSlope,
  mirrorX,
  type ModelSource,
  type Piece,
  pin,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  slope,
  stage,
  step,
  tile,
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

const legs = stage(
  'Legs',
  step(
    'Set out four paws, two studs apart across and five apart lengthwise, with white toes in front.',
    repeatAtLegs([plate('2x3', 'purple', [1, 0, -7]), slope('2x1', 'white', [1, 1, -5], 'front')]),
  ),
  step(
    'Stand a round shin behind the toes of each paw, and top it with a dark knee.',
    repeatAtLegs([
      roundBrick('2x2', 'lightGray', [1, 1, -7]),
      roundPlate('2x2', 'black', [1, 4, -7]),
    ]),
  ),
  step(
    'Add the upper legs, then join each left leg to its right one.',
    repeatAtLegs(roundBrick('2x2', 'lightGray', [1, 5, -7])),
    repeatGroup(plate('6x2', 'purple', [-3, HIP_Y, -7]), 2, [0, 0, 8]),
  ),
  step(
    'Link the hind legs to the front legs with the two long belly plates.',
    addMirrorX(plate('2x10', 'lightGray', [0, HIP_Y + 1, -7])),
  ),
  step(
    'Put a hip joint above each leg, and cap it with a purple slope, low side out.',
    repeatAtLegs([
      holedBrick('1x2', 'darkGray', [2, HIP_Y + 1, -7], 'x'),
      slope('1x2', 'purple', [2, HIP_Y + 4, -7], 'right'),
    ]),
  ),
);

const body = stage(
  'Body',
  step(
    'Build the rear and the chest at the two ends of the belly, each with a gray rib on its inner side.',
    addMirrorZ(
      [brick('4x2', 'white', [-2, FLANK_Y, -7]), brick('4x1', 'darkGray', [-2, FLANK_Y, -5])],
      -2,
    ),
  ),
  step(
    'Load four green batteries along each side.',
    addMirrorX(repeatGroup(roundBrick('1x1', 'lime', [1, FLANK_Y, -4]), 4, [0, 0, 1])),
  ),
  step(
    'Hold the batteries down with long bricks. Add a charging port at the rear and close the chest.',
    holedBrick('4x1', 'lightGray', [-2, FLANK_Y + 3, -7], 'z'),
    addMirrorX(brick('1x8', 'white', [1, FLANK_Y + 3, -6])),
    brick('4x1', 'white', [-2, FLANK_Y + 3, 2]),
  ),
  step(
    "Cover the dog's back.",
    plate('4x6', 'white', [-2, BACK_Y - 1, -7]),
    plate('4x4', 'white', [-2, BACK_Y - 1, -1]),
  ),
  step(
    'Round off both edges of the back, with a purple patch in the middle of each.',
    (['white', 'purple', 'white'] as const).map((color, index) =>
      addMirrorX(slope('1x2', color, [1, BACK_Y, 2 * index - 7], 'right')),
    ),
  ),
  step(
    'Between the edges, fit the base of the tail, then a purple patch with two cooling vents on it.',
    cone('2x2', 'lightGray', [-1, BACK_Y, -7]),
    plate('2x4', 'purple', [-1, BACK_Y, -5]),
    repeatGroup(grille('2x1', 'lightGray', [-1, BACK_Y + 1, -5]), 2, [0, 0, 1]),
  ),
  step(
    'The tail is an antenna: stack it up and finish it with a red light.',
    cone('1x1', 'lightGray', [-0.5, BACK_Y + 6, -6.5]),
    roundBrick('1x1', 'transRed', [-0.5, BACK_Y + 9, -6.5]),
  ),
  step(
    'Lay the red collar so that it sticks out over the chest. Hang the tag under it, and add the neck.',
    plate('4x4', 'red', [-2, BACK_Y, 0]),
    axleBrick('2x1', 'yellow', [-1, BACK_Y - 3, 3], 'z'),
    roundBrick('2x2', 'darkGray', [-1, BACK_Y + 1, 1]),
  ),
);

const eye = holedBrick('2x1', 'azure', [1, EYE_Y, 2], 'z');
const earFlap = [
  brick('1x2', 'purple', [3, EYE_Y, 0]),
  invertedSlope('1x2', 'purple', [3, SNOUT_Y, 0], 'front'),
];

const head = stage(
  'Head',
  step(
    'Point the lower jaw forward from the neck. Put the base of the head on it, and a tongue that sticks out.',
    plate('4x6', 'lightGray', [-2, JAW_Y, 0]),
    plate('6x4', 'white', [-3, JAW_Y + 1, -1]),
    tile('2x4', 'red', [-1, JAW_Y + 1, 3]),
  ),
  step(
    'Wall in the back of the head and the cheeks.',
    brick('6x1', 'white', [-3, SNOUT_Y, -1]),
    addMirrorX(brick('1x3', 'white', [2, SNOUT_Y, 0])),
  ),
  step(
    'Reach the snout out over the tongue. The end of the black brick is the nose.',
    brick('1x4', 'white', [-2, SNOUT_Y, 2]),
    brick('2x4', 'black', [-1, SNOUT_Y, 2]),
    brick('1x4', 'white', [1, SNOUT_Y, 2]),
  ),
  step(
    'Set two blue eyes above the snout, and push a black pin into each from behind, as a pupil.',
    brick('2x1', 'white', [-1, EYE_Y, 2]),
    addMirrorX([eye, pin('black', eye, 'back')]),
  ),
  step(
    'Close the back of the head, with a gray service panel in the middle.',
    axleBrick('2x1', 'lightGray', [-1, EYE_Y, -1], 'z'),
    addMirrorX(cornerBrick('white', [1, EYE_Y, -1], 'backRight')),
  ),
  step(
    'Smooth the top of the snout, with a black tile over the nose.',
    tile('2x2', 'white', [-1, EYE_Y, 3]),
    tile('2x1', 'black', [-1, EYE_Y, 5]),
    addMirrorX(tile('1x3', 'white', [1, EYE_Y, 3])),
  ),
  step(
    'Close the head. The purple plate sticks out on both sides to carry the ears.',
    repeatGroup(plate('6x1', 'white', [-3, CROWN_Y, -1]), 2, [0, 0, 3]),
    plate('8x2', 'purple', [-4, CROWN_Y, 0]),
  ),
  step(
    'Slope the forehead and the back of the head.',
    addMirrorZ(fillSlopeRow('6x1', 'white', [-3, CROWN_Y + 1, -1], 'back'), 1),
  ),
  step(
    'Start an ear at each end of the purple plate, and smooth the top of the head between them.',
    tile('4x2', 'white', [-2, CROWN_Y + 1, 0]),
    addMirrorX(slope('2x2', 'purple', [2, CROWN_Y + 1, 0], 'right')),
  ),
  step('Let the ear on the right flop down beside the cheek.', earFlap),
  step('Hang the other ear to match. Good dog!', mirrorX(earFlap)),
);

export const model: ModelSource = {
  title: 'Floppy-Eared Robot Dog',
  description:
    'A battery-powered pup with long purple ears, an antenna for a tail and its tongue hanging out.',
  stages: [legs, body, head],
};
