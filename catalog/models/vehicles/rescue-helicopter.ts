import {
  addMirrorX,
  brick,
  cone,
  fillSlopeRow,
  grille,
  holedBrick,
  invertedSlope,
  jumper,
  mirrorX,
  type ModelSource,
  pin,
  plate,
  repeatAround,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  stage,
  step,
  tile,
  twoHoleBrick,
} from '../../authoring';

const CROSSBAR_Y = 4;
const BELLY_Y = 6;
const FLOOR_Y = 9;
const WALL_Y = 10;
const WINDOW_Y = 13;
const ROOF_Y = 16;
const ENGINE_Y = 17;
/** High enough that the rotating blades clear the boom. */
const TAIL_ROTOR_Y = 24;
const BLADE_Y = 25;

const tailBearing = holedBrick('1x2', 'red', [-0.5, TAIL_ROTOR_Y, -16], 'x');
const leftBelly = fillSlopeRow('2x8', 'red', [-3, BELLY_Y, -4], 'left', {
  family: 'invertedSlope',
});

const skids = stage(
  'Skids and belly',
  step(
    'The helicopter lands on two long strips called skids. Lay them six studs apart, with two legs on each.',
    addMirrorX([
      plate('1x8', 'darkGray', [-4, 0, -4]),
      repeatGroup(roundBrick('1x1', 'lightGray', [-4, 1, -3]), 2, [0, 0, 5]),
    ]),
  ),
  step(
    'Smooth each skid between its legs, and turn up its front end.',
    addMirrorX([
      tile('1x4', 'darkGray', [-4, 1, -2]),
      plate('1x3', 'darkGray', [-4, 1, 3]),
      slope('1x1', 'darkGray', [-4, 2, 5], 'back'),
    ]),
  ),
  step(
    'Join the legs with two crossbars, and lay the red bottom of the cabin along the middle.',
    repeatGroup(plate('8x1', 'lightGray', [-4, CROSSBAR_Y, -3]), 2, [0, 0, 5]),
    addMirrorX(plate('2x10', 'red', [-2, CROSSBAR_Y + 1, -5])),
  ),
  step(
    'Lean the belly outward at the back and along the left.',
    addMirrorX(invertedSlope('2x2', 'red', [-2, BELLY_Y, -6], 'back')),
    leftBelly,
  ),
  step(
    'Shape the right side to match, and push the chin out in front.',
    mirrorX(leftBelly),
    addMirrorX(invertedSlope('2x3', 'red', [-2, BELLY_Y, 4], 'front')),
  ),
  step(
    'Cover the belly with the floor. Its edge becomes a yellow stripe.',
    plate('4x2', 'yellow', [-2, FLOOR_Y, -6]),
    plate('6x8', 'yellow', [-3, FLOOR_Y, -4]),
    plate('4x4', 'yellow', [-2, FLOOR_Y, 4]),
  ),
);

const cabin = stage(
  'Cabin',
  step(
    'Start the tail at the back of the floor, with a slope on each side.',
    addMirrorX(slope('1x2', 'white', [-2, WALL_Y, -6], 'back')),
    invertedSlope('2x3', 'white', [-1, WALL_Y, -8], 'back'),
  ),
  step(
    'Raise the left wall and the back of the cabin, and lay the orange stretcher across the floor.',
    brick('1x8', 'white', [-3, WALL_Y, -4]),
    brick('2x2', 'white', [-1, WALL_Y, -5]),
    slope('1x2', 'white', [-2, WALL_Y, -1], 'right'),
    tile('4x2', 'orange', [-1, WALL_Y, -1]),
  ),
  step(
    "Add the pilots' seats, and wall the right side, leaving a doorway for the stretcher.",
    addMirrorX(slope('1x2', 'blue', [-2, WALL_Y, 2], 'front')),
    repeatGroup(brick('1x3', 'white', [2, WALL_Y, -4]), 2, [0, 0, 5]),
  ),
  step(
    'Set the control panel between two little windows, and slope the glass nose ahead of it.',
    brick('2x1', 'darkGray', [-1, WALL_Y, 4]),
    addMirrorX([
      brick('1x1', 'transBlue', [-2, WALL_Y, 4]),
      slope('2x2', 'transBlue', [-2, WALL_Y, 5], 'front'),
    ]),
  ),
  step(
    'Finish the tip of the nose in red, with a searchlight on each corner.',
    slope('2x1', 'red', [-1, WALL_Y, 7], 'front'),
    addMirrorX(roundTile('1x1', 'transYellow', [-2, WALL_Y, 7])),
  ),
  step(
    'Lean the left side inward, with two windows, and add the rear corner post.',
    brick('1x1', 'white', [-2, WINDOW_Y, -5]),
    slope('2x3', 'white', [-3, WINDOW_Y, -4], 'left'),
    slope('2x1', 'white', [-3, WINDOW_Y, 1], 'left'),
    repeatGroup(slope('2x2', 'transBlue', [-3, WINDOW_Y, -1], 'left'), 2, [0, 0, 3]),
  ),
  step(
    'Press the long red tail onto its white base, with the other corner post beside it.',
    brick('2x8', 'red', [-1, WINDOW_Y, -11]),
    brick('1x1', 'white', [1, WINDOW_Y, -5]),
  ),
  step(
    'Lean the right side inward around the doorway, and complete the windshield.',
    slope('2x3', 'white', [1, WINDOW_Y, -4], 'right'),
    slope('2x1', 'white', [1, WINDOW_Y, 1], 'right'),
    slope('2x2', 'transBlue', [1, WINDOW_Y, 2], 'right'),
    addMirrorX(slope('2x2', 'transBlue', [-2, WINDOW_Y, 4], 'front')),
  ),
  step(
    'Roof the cabin, locking in the tail and the glass.',
    plate('4x2', 'red', [-2, ROOF_Y, -5]),
    plate('4x8', 'red', [-2, ROOF_Y, -3]),
  ),
);

const tail = stage(
  'Tail',
  step(
    'Make the tail longer with a red plate, and press a white slope up under it.',
    plate('2x10', 'red', [-1, ROOF_Y, -15]),
    invertedSlope('2x3', 'white', [-1, WINDOW_Y, -14], 'back'),
  ),
  step(
    'Put two fin mounts on the tip, lay a small white wing across the tail, and smooth the top.',
    repeatGroup(jumper('2x1', 'red', [-1, ENGINE_Y, -15]), 2, [0, 0, 1]),
    plate('6x2', 'white', [-3, ENGINE_Y, -12]),
    tile('2x1', 'red', [-1, ENGINE_Y, -13]),
    tile('2x2', 'red', [-1, ENGINE_Y, -10]),
  ),
  step(
    'Sweep the fin up and back from the mounts, and turn up the tips of the small wing.',
    invertedSlope('1x2', 'red', [-0.5, ENGINE_Y + 1, -16], 'back'),
    slope('1x1', 'red', [-0.5, ENGINE_Y + 1, -14], 'front'),
    addMirrorX(slope('1x2', 'red', [-3, ENGINE_Y + 1, -12], 'right')),
  ),
  step(
    'Stack the rest of the fin in stripes, with the hole facing sideways.',
    brick('1x2', 'white', [-0.5, TAIL_ROTOR_Y - 3, -16]),
    tailBearing,
    slope('1x2', 'white', [-0.5, TAIL_ROTOR_Y + 3, -16], 'front'),
  ),
  step('Push the smooth pin into the fin from the right.', pin('lightGray', tailBearing, 'right')),
  step(
    'Slide the yellow brick onto the pin, with a blade below and one above. This spinner is the tail rotor.',
    holedBrick('1x1', 'yellow', [0.5, TAIL_ROTOR_Y, -15.5], 'x'),
    plate('1x3', 'darkGray', [0.5, TAIL_ROTOR_Y - 1, -15.5]),
    plate('1x3', 'darkGray', [0.5, TAIL_ROTOR_Y + 3, -17.5]),
  ),
  step(
    'Mark the tip of each small blade in yellow.',
    tile('1x1', 'yellow', [0.5, TAIL_ROTOR_Y, -13.5]),
    tile('1x1', 'yellow', [0.5, TAIL_ROTOR_Y + 4, -17.5]),
  ),
);

const engine = stage(
  'Engine and crane',
  step(
    'Round off the left edge of the roof.',
    fillSlopeRow('1x8', 'red', [-2, ENGINE_Y, -5], 'left'),
  ),
  step(
    'Run the engine from the tail along the roof, with its two air holes facing forward.',
    slope('2x3', 'white', [-1, ENGINE_Y, -8], 'back'),
    brick('2x6', 'white', [-1, ENGINE_Y, -5]),
    twoHoleBrick('2x1', 'lightGray', [-1, ENGINE_Y, 1], 'z'),
  ),
  step(
    "Reach the rescue crane's arm out over the doorway, and round off the roof on both sides of it.",
    fillSlopeRow('1x4', 'red', [1, ENGINE_Y, -5], 'right'),
    plate('4x2', 'lightGray', [1, ENGINE_Y, -1]),
    slope('1x2', 'red', [1, ENGINE_Y, 1], 'right'),
  ),
  step(
    "Put the cable's spool on the arm, and hang the cable and its yellow hook under the tip.",
    roundPlate('2x2', 'darkGray', [2, ENGINE_Y + 1, -1]),
    roundBrick('1x1', 'darkGray', [4, ENGINE_Y - 3, 0]),
    cone('1x1', 'yellow', [4, ENGINE_Y - 6, 0]),
  ),
  step(
    'Smooth the front of the roof, with a blue light on each side.',
    tile('2x2', 'red', [-1, ENGINE_Y, 2]),
    addMirrorX(roundPlate('1x1', 'blue', [-2, ENGINE_Y, 3])),
    tile('4x1', 'red', [-2, ENGINE_Y, 4]),
  ),
  step(
    'Top the engine with four vents and the single stud that the big blades will turn on.',
    addMirrorX(repeatGroup(grille('1x2', 'lightGray', [-1, ENGINE_Y + 3, -5]), 2, [0, 0, 2])),
    jumper('2x2', 'white', [-1, ENGINE_Y + 3, -1]),
    tile('2x1', 'white', [-1, ENGINE_Y + 3, 1]),
  ),
);

const mainRotor = stage(
  'Main rotor',
  step(
    'Center the round post on that stud, so that it can turn.',
    roundBrick('2x2', 'darkGray', [-1, BLADE_Y - 4, -1]),
  ),
  step(
    'Put the square plate on the post, and set four blades around its middle like a pinwheel.',
    plate('4x4', 'lightGray', [-2, BLADE_Y - 1, -2]),
    repeatAround(plate('1x8', 'darkGray', [0, BLADE_Y, 0])),
  ),
  step(
    'Lock the blades together with the red cap, and smooth each one.',
    roundPlate('2x2', 'red', [-1, BLADE_Y + 1, -1]),
    repeatAround(tile('1x6', 'darkGray', [0, BLADE_Y + 1, 1])),
  ),
  step(
    'Add a yellow tip to every blade, and spin up for takeoff.',
    repeatAround(tile('1x2', 'yellow', [0, BLADE_Y + 1, 7])),
  ),
);

export const model: ModelSource = {
  title: 'Mountain Rescue Helicopter',
  description:
    'A red and white helicopter on skids, with a rescue crane over its open door and a stretcher inside. ' +
    'The main rotor turns, and the tail rotor spins on a pin.',
  stages: [skids, cabin, tail, engine, mainRotor],
};
