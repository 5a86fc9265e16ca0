import {
  addMirrorX,
  createBrick,
  createCone,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPin,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  createTwoHoleBrick,
  fillSlopeRow,
  mirrorX,
  type ModelSource,
  repeatAround,
  repeatGroup,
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

const tailBearing = createHoledBrick('1x2', 'red', [-0.5, TAIL_ROTOR_Y, -16], 'x');
const leftBelly = fillSlopeRow('2x8', 'red', [-3, BELLY_Y, -4], 'left', {
  family: 'invertedSlope',
});

const skids = createStage(
  'Skids and belly',
  createStep(
    'The helicopter lands on two long strips called skids. Lay them six studs apart, with two legs on each.',
    addMirrorX([
      createPlate('1x8', 'darkGray', [-4, 0, -4]),
      repeatGroup(createRoundBrick('1x1', 'lightGray', [-4, 1, -3]), 2, [0, 0, 5]),
    ]),
  ),
  createStep(
    'Smooth each skid between its legs, and turn up its front end.',
    addMirrorX([
      createTile('1x4', 'darkGray', [-4, 1, -2]),
      createPlate('1x3', 'darkGray', [-4, 1, 3]),
      createSlope('1x1', 'darkGray', [-4, 2, 5], 'back'),
    ]),
  ),
  createStep(
    'Join the legs with two crossbars, and lay the red bottom of the cabin along the middle.',
    repeatGroup(createPlate('8x1', 'lightGray', [-4, CROSSBAR_Y, -3]), 2, [0, 0, 5]),
    addMirrorX(createPlate('2x10', 'red', [-2, CROSSBAR_Y + 1, -5])),
  ),
  createStep(
    'Lean the belly outward at the back and along the left.',
    addMirrorX(createInvertedSlope('2x2', 'red', [-2, BELLY_Y, -6], 'back')),
    leftBelly,
  ),
  createStep(
    'Shape the right side to match, and push the chin out in front.',
    mirrorX(leftBelly),
    addMirrorX(createInvertedSlope('2x3', 'red', [-2, BELLY_Y, 4], 'front')),
  ),
  createStep(
    'Cover the belly with the floor. Its edge becomes a yellow stripe.',
    createPlate('4x2', 'yellow', [-2, FLOOR_Y, -6]),
    createPlate('6x8', 'yellow', [-3, FLOOR_Y, -4]),
    createPlate('4x4', 'yellow', [-2, FLOOR_Y, 4]),
  ),
);

const cabin = createStage(
  'Cabin',
  createStep(
    'Start the tail at the back of the floor, with a slope on each side.',
    addMirrorX(createSlope('1x2', 'white', [-2, WALL_Y, -6], 'back')),
    createInvertedSlope('2x3', 'white', [-1, WALL_Y, -8], 'back'),
  ),
  createStep(
    'Raise the left wall and the back of the cabin, and lay the orange stretcher across the floor.',
    createBrick('1x8', 'white', [-3, WALL_Y, -4]),
    createBrick('2x2', 'white', [-1, WALL_Y, -5]),
    createSlope('1x2', 'white', [-2, WALL_Y, -1], 'right'),
    createTile('4x2', 'orange', [-1, WALL_Y, -1]),
  ),
  createStep(
    "Add the pilots' seats, and wall the right side, leaving a doorway for the stretcher.",
    addMirrorX(createSlope('1x2', 'blue', [-2, WALL_Y, 2], 'front')),
    repeatGroup(createBrick('1x3', 'white', [2, WALL_Y, -4]), 2, [0, 0, 5]),
  ),
  createStep(
    'Set the control panel between two little windows, and slope the glass nose ahead of it.',
    createBrick('2x1', 'darkGray', [-1, WALL_Y, 4]),
    addMirrorX([
      createBrick('1x1', 'transBlue', [-2, WALL_Y, 4]),
      createSlope('2x2', 'transBlue', [-2, WALL_Y, 5], 'front'),
    ]),
  ),
  createStep(
    'Finish the tip of the nose in red, with a searchlight on each corner.',
    createSlope('2x1', 'red', [-1, WALL_Y, 7], 'front'),
    addMirrorX(createRoundTile('1x1', 'transYellow', [-2, WALL_Y, 7])),
  ),
  createStep(
    'Lean the left side inward, with two windows, and add the rear corner post.',
    createBrick('1x1', 'white', [-2, WINDOW_Y, -5]),
    createSlope('2x3', 'white', [-3, WINDOW_Y, -4], 'left'),
    createSlope('2x1', 'white', [-3, WINDOW_Y, 1], 'left'),
    repeatGroup(createSlope('2x2', 'transBlue', [-3, WINDOW_Y, -1], 'left'), 2, [0, 0, 3]),
  ),
  createStep(
    'Press the long red tail onto its white base, with the other corner post beside it.',
    createBrick('2x8', 'red', [-1, WINDOW_Y, -11]),
    createBrick('1x1', 'white', [1, WINDOW_Y, -5]),
  ),
  createStep(
    'Lean the right side inward around the doorway, and complete the windshield.',
    createSlope('2x3', 'white', [1, WINDOW_Y, -4], 'right'),
    createSlope('2x1', 'white', [1, WINDOW_Y, 1], 'right'),
    createSlope('2x2', 'transBlue', [1, WINDOW_Y, 2], 'right'),
    addMirrorX(createSlope('2x2', 'transBlue', [-2, WINDOW_Y, 4], 'front')),
  ),
  createStep(
    'Roof the cabin, locking in the tail and the glass.',
    createPlate('4x2', 'red', [-2, ROOF_Y, -5]),
    createPlate('4x8', 'red', [-2, ROOF_Y, -3]),
  ),
);

const tail = createStage(
  'Tail',
  createStep(
    'Make the tail longer with a red plate, and press a white slope up under it.',
    createPlate('2x10', 'red', [-1, ROOF_Y, -15]),
    createInvertedSlope('2x3', 'white', [-1, WINDOW_Y, -14], 'back'),
  ),
  createStep(
    'Put two fin mounts on the tip, lay a small white wing across the tail, and smooth the top.',
    repeatGroup(createJumper('2x1', 'red', [-1, ENGINE_Y, -15]), 2, [0, 0, 1]),
    createPlate('6x2', 'white', [-3, ENGINE_Y, -12]),
    createTile('2x1', 'red', [-1, ENGINE_Y, -13]),
    createTile('2x2', 'red', [-1, ENGINE_Y, -10]),
  ),
  createStep(
    'Sweep the fin up and back from the mounts, and turn up the tips of the small wing.',
    createInvertedSlope('1x2', 'red', [-0.5, ENGINE_Y + 1, -16], 'back'),
    createSlope('1x1', 'red', [-0.5, ENGINE_Y + 1, -14], 'front'),
    addMirrorX(createSlope('1x2', 'red', [-3, ENGINE_Y + 1, -12], 'right')),
  ),
  createStep(
    'Stack the rest of the fin in stripes, with the hole facing sideways.',
    createBrick('1x2', 'white', [-0.5, TAIL_ROTOR_Y - 3, -16]),
    tailBearing,
    createSlope('1x2', 'white', [-0.5, TAIL_ROTOR_Y + 3, -16], 'front'),
  ),
  createStep(
    'Push the smooth pin into the fin from the right.',
    createPin('lightGray', tailBearing, 'right'),
  ),
  createStep(
    'Slide the yellow brick onto the pin, with a blade below and one above. This spinner is the tail rotor.',
    createHoledBrick('1x1', 'yellow', [0.5, TAIL_ROTOR_Y, -15.5], 'x'),
    createPlate('1x3', 'darkGray', [0.5, TAIL_ROTOR_Y - 1, -15.5]),
    createPlate('1x3', 'darkGray', [0.5, TAIL_ROTOR_Y + 3, -17.5]),
  ),
  createStep(
    'Mark the tip of each small blade in yellow.',
    createTile('1x1', 'yellow', [0.5, TAIL_ROTOR_Y, -13.5]),
    createTile('1x1', 'yellow', [0.5, TAIL_ROTOR_Y + 4, -17.5]),
  ),
);

const engine = createStage(
  'Engine and crane',
  createStep(
    'Round off the left edge of the roof.',
    fillSlopeRow('1x8', 'red', [-2, ENGINE_Y, -5], 'left'),
  ),
  createStep(
    'Run the engine from the tail along the roof, with its two air holes facing forward.',
    createSlope('2x3', 'white', [-1, ENGINE_Y, -8], 'back'),
    createBrick('2x6', 'white', [-1, ENGINE_Y, -5]),
    createTwoHoleBrick('2x1', 'lightGray', [-1, ENGINE_Y, 1], 'z'),
  ),
  createStep(
    "Reach the rescue crane's arm out over the doorway, and round off the roof on both sides of it.",
    fillSlopeRow('1x4', 'red', [1, ENGINE_Y, -5], 'right'),
    createPlate('4x2', 'lightGray', [1, ENGINE_Y, -1]),
    createSlope('1x2', 'red', [1, ENGINE_Y, 1], 'right'),
  ),
  createStep(
    "Put the cable's spool on the arm, and hang the cable and its yellow hook under the tip.",
    createRoundPlate('2x2', 'darkGray', [2, ENGINE_Y + 1, -1]),
    createRoundBrick('1x1', 'darkGray', [4, ENGINE_Y - 3, 0]),
    createCone('1x1', 'yellow', [4, ENGINE_Y - 6, 0]),
  ),
  createStep(
    'Smooth the front of the roof, with a blue light on each side.',
    createTile('2x2', 'red', [-1, ENGINE_Y, 2]),
    addMirrorX(createRoundPlate('1x1', 'blue', [-2, ENGINE_Y, 3])),
    createTile('4x1', 'red', [-2, ENGINE_Y, 4]),
  ),
  createStep(
    'Top the engine with four vents and the single stud that the big blades will turn on.',
    addMirrorX(repeatGroup(createGrille('1x2', 'lightGray', [-1, ENGINE_Y + 3, -5]), 2, [0, 0, 2])),
    createJumper('2x2', 'white', [-1, ENGINE_Y + 3, -1]),
    createTile('2x1', 'white', [-1, ENGINE_Y + 3, 1]),
  ),
);

const mainRotor = createStage(
  'Main rotor',
  createStep(
    'Center the round post on that stud, so that it can turn.',
    createRoundBrick('2x2', 'darkGray', [-1, BLADE_Y - 4, -1]),
  ),
  createStep(
    'Put the square plate on the post, and set four blades around its middle like a pinwheel.',
    createPlate('4x4', 'lightGray', [-2, BLADE_Y - 1, -2]),
    repeatAround(createPlate('1x8', 'darkGray', [0, BLADE_Y, 0])),
  ),
  createStep(
    'Lock the blades together with the red cap, and smooth each one.',
    createRoundPlate('2x2', 'red', [-1, BLADE_Y + 1, -1]),
    repeatAround(createTile('1x6', 'darkGray', [0, BLADE_Y + 1, 1])),
  ),
  createStep(
    'Add a yellow tip to every blade, and spin up for takeoff.',
    repeatAround(createTile('1x2', 'yellow', [0, BLADE_Y + 1, 7])),
  ),
);

export const model: ModelSource = {
  title: 'Mountain Rescue Helicopter',
  description:
    'A red and white helicopter on skids, with a rescue crane over its open door and a stretcher inside. ' +
    'The main rotor turns, and the tail rotor spins on a pin.',
  stages: [skids, cabin, tail, engine, mainRotor],
};
