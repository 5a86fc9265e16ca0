import {
  addMirrorX,
  createBrick,
  createCone,
  createCornerBrick,
  createGrille,
  createHeadlightBrick,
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
  fillRing,
  fillSlopeRow,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const BEAM_Y = 1;
const DECK_Y = 4;
const WALL_Y = 5;
const STRIPE_Y = 8;
const WALKWAY_Y = 9;
const WINDOW_Y = 9;
const CAB_ROOF_Y = 12;
const RAIL_Y = 14;

const holders = [-6, -3, 4].map((z) => createWheelHolder('4x1', 'black', [-2, 0, z], 'x'));

const chassis = createStage(
  'Frame and wheels',
  createStep(
    'Line up the rear bumper, two wheel holders and the wide gray step, and join them with a beam.',
    createPlate('6x2', 'lightGray', [-3, 0, -9]),
    holders.slice(0, 2),
    createPlate('6x4', 'lightGray', [-3, 0, -1]),
    createBrick('2x8', 'black', [-1, BEAM_Y, -8]),
  ),
  createStep(
    'Carry the beam forward over the last wheel holder and onto the front bumper.',
    holders[2],
    createPlate('6x2', 'lightGray', [-3, 0, 7]),
    createBrick('2x8', 'black', [-1, BEAM_Y, 0]),
  ),
  createStep(
    'Click three wheels onto the pins on the left, and give each a tire.',
    createWheels('wide', 'lightGray', holders, 'left'),
  ),
  createStep(
    'Do the same on the right, and the truck is ready to roll.',
    createWheels('wide', 'lightGray', holders, 'right'),
  ),
  createStep(
    'Close the back on both sides of the beam, with a red light at each corner.',
    addMirrorX([
      createBrick('1x1', 'transRed', [-3, BEAM_Y, -8]),
      createBrick('1x1', 'red', [-2, BEAM_Y, -8]),
    ]),
  ),
  createStep(
    'Stand a low red wall on each edge of the gray step, and wrap both front corners.',
    addMirrorX([
      createBrick('1x4', 'red', [-3, BEAM_Y, -1]),
      createCornerBrick('red', [-3, BEAM_Y, 6], 'frontLeft'),
    ]),
  ),
  createStep(
    'Cover the whole frame with the red deck.',
    createPlate('6x6', 'red', [-3, DECK_Y, -8]),
    createPlate('6x4', 'red', [-3, DECK_Y, -2]),
    createPlate('6x6', 'red', [-3, DECK_Y, 2]),
  ),
);

const lockers = createStage(
  'Lockers',
  createStep(
    'Put a wall across the very back, and the blue water tank just ahead of it.',
    createBrick('6x1', 'red', [-3, WALL_Y, -8]),
    createBrick('2x6', 'blue', [-1, WALL_Y, -7]),
  ),
  createStep(
    'Line each side with two gray locker doors and a red post between them.',
    addMirrorX([
      repeatGroup(createBrick('1x3', 'lightGray', [-3, WALL_Y, -7]), 2, [0, 0, 4]),
      createBrick('1x1', 'red', [-3, WALL_Y, -4]),
    ]),
  ),
  createStep(
    'Close the lockers at the front, then add the pump with a hose outlet facing each side.',
    createBrick('6x1', 'red', [-3, WALL_Y, 0]),
    createBrick('4x1', 'darkGray', [-2, WALL_Y, 1]),
    addMirrorX(createHeadlightBrick('1x1', 'yellow', [-3, WALL_Y, 1], 'left')),
  ),
  createStep(
    'Roof the lockers and the pump in white. The edge becomes the stripe down the side.',
    createPlate('6x4', 'white', [-3, STRIPE_Y, -8]),
    createPlate('6x6', 'white', [-3, STRIPE_Y, -4]),
  ),
  createStep(
    "Down the middle of that roof, set the ladder's round black base and two coiled hoses.",
    createRoundPlate('2x2', 'black', [-1, WALKWAY_Y, -7]),
    repeatGroup(createRoundPlate('2x2', 'yellow', [-1, WALKWAY_Y, -4]), 2, [0, 0, 3]),
  ),
  createStep(
    'Lay a nonslip walkway along each side of them.',
    addMirrorX(repeatGroup(createGrille('1x2', 'darkGray', [-2, WALKWAY_Y, -7]), 4, [0, 0, 2])),
  ),
  createStep(
    'Round off both edges of the roof with red slopes, low side out.',
    addMirrorX(fillSlopeRow('1x8', 'red', [-3, WALKWAY_Y, -7], 'left')),
  ),
  createStep(
    'Finish the rear edge with a red strip and a yellow warning light on each corner.',
    createTile('4x1', 'red', [-2, WALKWAY_Y, -8]),
    addMirrorX(createRoundBrick('1x1', 'transYellow', [-3, WALKWAY_Y, -8])),
  ),
  createStep(
    "Stand the ladder's round post on its black base, and a nozzle above each hose outlet.",
    createRoundBrick('2x2', 'darkGray', [-1, WALKWAY_Y + 1, -7]),
    addMirrorX(createCone('1x1', 'lightGray', [-3, WALKWAY_Y, 1])),
  ),
);

const cab = createStage(
  'Cab',
  createStep(
    'Start the cab with its back wall against the pump, and a bench seat for the crew.',
    createBrick('6x1', 'red', [-3, WALL_Y, 2]),
    createSlope('4x2', 'tan', [-2, WALL_Y, 3], 'front'),
  ),
  createStep(
    'Add a door on each side, with the dashboard between their front ends.',
    addMirrorX(createBrick('1x4', 'red', [-3, WALL_Y, 3])),
    createBrick('4x1', 'darkGray', [-2, WALL_Y, 6]),
  ),
  createStep(
    "Stack the engine's air vent in the middle of the nose: black, gray, black.",
    createPlate('4x1', 'black', [-2, WALL_Y, 7]),
    createPlate('4x1', 'lightGray', [-2, WALL_Y + 1, 7]),
    createPlate('4x1', 'black', [-2, WALL_Y + 2, 7]),
  ),
  createStep(
    'Point a headlight forward on each side of it, and put two fog lights on the bumper.',
    addMirrorX([
      createSideStudBrick('1x1', 'yellow', [-3, WALL_Y, 7], 'front'),
      createSlope('1x1', 'transYellow', [-3, BEAM_Y, 8], 'front'),
    ]),
  ),
  createStep(
    'Run the white stripe all the way around the cab.',
    fillRing('plate', '6x6', 'white', [-3, STRIPE_Y, 2]),
  ),
  createStep(
    'Raise the back of the cab, turning the corner on both sides.',
    addMirrorX(createCornerBrick('red', [-3, WINDOW_Y, 2], 'backLeft')),
    createBrick('2x1', 'red', [-1, WINDOW_Y, 2]),
  ),
  createStep(
    'Fit the side windows, then slope the windshield across the front.',
    addMirrorX(repeatGroup(createBrick('1x1', 'transBlue', [-3, WINDOW_Y, 4]), 2, [0, 0, 1])),
    fillSlopeRow('6x2', 'transBlue', [-3, WINDOW_Y, 6], 'front'),
  ),
  createStep(
    'Lock the glass in with the cab roof.',
    createPlate('6x1', 'red', [-3, CAB_ROOF_Y, 2]),
    createPlate('6x4', 'red', [-3, CAB_ROOF_Y, 3]),
  ),
  createStep(
    'Put the light bar above the windshield, with a blue flasher at each end.',
    fillSlopeRow('4x1', 'white', [-2, CAB_ROOF_Y + 1, 6], 'front'),
    addMirrorX([
      createRoundPlate('1x1', 'blue', [-3, CAB_ROOF_Y + 1, 6]),
      createRoundTile('1x1', 'blue', [-3, CAB_ROOF_Y + 2, 6]),
    ]),
  ),
);

const ladder = createStage(
  'Ladder',
  createStep(
    'Put one ladder rest on the round post, and one over the back edge of the cab.',
    repeatGroup(createPlate('4x2', 'darkGray', [-2, RAIL_Y - 1, -7]), 2, [0, 0, 8]),
  ),
  createStep(
    'Bridge the two rests with the long rails, and extend each rail at both ends.',
    addMirrorX([
      createPlate('1x3', 'lightGray', [-2, RAIL_Y, -9]),
      createPlate('1x8', 'lightGray', [-2, RAIL_Y, -6]),
      createPlate('1x2', 'lightGray', [-2, RAIL_Y, 2]),
    ]),
  ),
  createStep(
    'Lay the rungs across the rails, a stud apart. The truck is ready for its first call.',
    repeatGroup(createTile('4x1', 'white', [-2, RAIL_Y + 1, -9]), 7, [0, 0, 2]),
  ),
);

export const model: ModelSource = {
  title: 'Ladder Truck',
  description:
    'A six-wheeled fire truck with a glass cab, equipment lockers and coiled hoses. ' +
    'Its long rescue ladder rides on top, and a water tank hides inside.',
  stages: [chassis, lockers, cab, ladder],
};
