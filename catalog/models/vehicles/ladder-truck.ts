import {
  addMirrorX,
  brick,
  cone,
  cornerBrick,
  fillRing,
  fillSlopeRow,
  grille,
  headlightBrick,
  type ModelSource,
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

const DECK_Y = 4;
const STRIPE_Y = 8;
const CAB_ROOF_Y = 12;
const RAIL_Y = 14;

const holders = [-6, -3, 4].map((z) => wheelHolder('4x1', 'black', [-2, 0, z], 'x'));

const chassis = stage(
  'Frame and wheels',
  step(
    'Line up the rear bumper, two wheel holders and the wide gray step, and join them with a beam.',
    plate('6x2', 'lightGray', [-3, 0, -9]),
    holders.slice(0, 2),
    plate('6x4', 'lightGray', [-3, 0, -1]),
    brick('2x8', 'black', [-1, 1, -8]),
  ),
  step(
    'Carry the beam forward over the last wheel holder and onto the front bumper.',
    holders[2],
    plate('6x2', 'lightGray', [-3, 0, 7]),
    brick('2x8', 'black', [-1, 1, 0]),
  ),
  step(
    'Click three wheels onto the pins on the left, and give each a tire.',
    wheels('wide', 'lightGray', holders, 'left'),
  ),
  step(
    'Do the same on the right, and the truck is ready to roll.',
    wheels('wide', 'lightGray', holders, 'right'),
  ),
  step(
    'Close the back on both sides of the beam, with a red light at each corner.',
    addMirrorX([brick('1x1', 'transRed', [-3, 1, -8]), brick('1x1', 'red', [-2, 1, -8])]),
  ),
  step(
    'Stand a low red wall on each edge of the gray step, and wrap both front corners.',
    addMirrorX([brick('1x4', 'red', [-3, 1, -1]), cornerBrick('red', [-3, 1, 6], 'frontLeft')]),
  ),
  step(
    'Cover the whole frame with the red deck.',
    plate('6x6', 'red', [-3, DECK_Y, -8]),
    plate('6x4', 'red', [-3, DECK_Y, -2]),
    plate('6x6', 'red', [-3, DECK_Y, 2]),
  ),
);

const lockers = stage(
  'Lockers',
  step(
    'Put a wall across the very back, and the blue water tank just ahead of it.',
    brick('6x1', 'red', [-3, 5, -8]),
    brick('2x6', 'blue', [-1, 5, -7]),
  ),
  step(
    'Line each side with two gray locker doors and a red post between them.',
    addMirrorX([
      repeatGroup(brick('1x3', 'lightGray', [-3, 5, -7]), 2, [0, 0, 4]),
      brick('1x1', 'red', [-3, 5, -4]),
    ]),
  ),
  step(
    'Close the lockers at the front, then add the pump with a hose outlet facing each side.',
    brick('6x1', 'red', [-3, 5, 0]),
    brick('4x1', 'darkGray', [-2, 5, 1]),
    addMirrorX(headlightBrick('1x1', 'yellow', [-3, 5, 1], 'left')),
  ),
  step(
    'Roof the lockers and the pump in white. The edge becomes the stripe down the side.',
    plate('6x4', 'white', [-3, STRIPE_Y, -8]),
    plate('6x6', 'white', [-3, STRIPE_Y, -4]),
  ),
  step(
    "Down the middle of that roof, set the ladder's round black base and two coiled hoses.",
    roundPlate('2x2', 'black', [-1, 9, -7]),
    repeatGroup(roundPlate('2x2', 'yellow', [-1, 9, -4]), 2, [0, 0, 3]),
  ),
  step(
    'Lay a nonslip walkway along each side of them.',
    addMirrorX(repeatGroup(grille('1x2', 'darkGray', [-2, 9, -7]), 4, [0, 0, 2])),
  ),
  step(
    'Round off both edges of the roof with red slopes, low side out.',
    addMirrorX(fillSlopeRow('1x8', 'red', [-3, 9, -7], 'left')),
  ),
  step(
    'Finish the rear edge with a red strip and a yellow warning light on each corner.',
    tile('4x1', 'red', [-2, 9, -8]),
    addMirrorX(roundBrick('1x1', 'transYellow', [-3, 9, -8])),
  ),
  step(
    "Stand the ladder's round post on its black base, and a nozzle above each hose outlet.",
    roundBrick('2x2', 'darkGray', [-1, 10, -7]),
    addMirrorX(cone('1x1', 'lightGray', [-3, 9, 1])),
  ),
);

const cab = stage(
  'Cab',
  step(
    'Start the cab with its back wall against the pump, and a bench seat for the crew.',
    brick('6x1', 'red', [-3, 5, 2]),
    slope('4x2', 'tan', [-2, 5, 3], 'front'),
  ),
  step(
    'Add a door on each side, with the dashboard between their front ends.',
    addMirrorX(brick('1x4', 'red', [-3, 5, 3])),
    brick('4x1', 'darkGray', [-2, 5, 6]),
  ),
  step(
    "Stack the engine's air vent in the middle of the nose: black, gray, black.",
    plate('4x1', 'black', [-2, 5, 7]),
    plate('4x1', 'lightGray', [-2, 6, 7]),
    plate('4x1', 'black', [-2, 7, 7]),
  ),
  step(
    'Point a headlight forward on each side of it, and put two fog lights on the bumper.',
    addMirrorX([
      sideStudBrick('1x1', 'yellow', [-3, 5, 7], 'front'),
      slope('1x1', 'transYellow', [-3, 1, 8], 'front'),
    ]),
  ),
  step(
    'Run the white stripe all the way around the cab.',
    fillRing('plate', '6x6', 'white', [-3, STRIPE_Y, 2]),
  ),
  step(
    'Raise the back of the cab, turning the corner on both sides.',
    addMirrorX(cornerBrick('red', [-3, 9, 2], 'backLeft')),
    brick('2x1', 'red', [-1, 9, 2]),
  ),
  step(
    'Fit the side windows, then slope the windshield across the front.',
    addMirrorX(repeatGroup(brick('1x1', 'transBlue', [-3, 9, 4]), 2, [0, 0, 1])),
    fillSlopeRow('6x2', 'transBlue', [-3, 9, 6], 'front'),
  ),
  step(
    'Lock the glass in with the cab roof.',
    plate('6x1', 'red', [-3, CAB_ROOF_Y, 2]),
    plate('6x4', 'red', [-3, CAB_ROOF_Y, 3]),
  ),
  step(
    'Put the light bar above the windshield, with a blue flasher at each end.',
    fillSlopeRow('4x1', 'white', [-2, 13, 6], 'front'),
    addMirrorX([roundPlate('1x1', 'blue', [-3, 13, 6]), roundTile('1x1', 'blue', [-3, 14, 6])]),
  ),
);

const ladder = stage(
  'Ladder',
  step(
    'Put one ladder rest on the round post, and one over the back edge of the cab.',
    repeatGroup(plate('4x2', 'darkGray', [-2, 13, -7]), 2, [0, 0, 8]),
  ),
  step(
    'Bridge the two rests with the long rails, and extend each rail at both ends.',
    addMirrorX([
      plate('1x3', 'lightGray', [-2, RAIL_Y, -9]),
      plate('1x8', 'lightGray', [-2, RAIL_Y, -6]),
      plate('1x2', 'lightGray', [-2, RAIL_Y, 2]),
    ]),
  ),
  step(
    'Lay the rungs across the rails, a stud apart. The truck is ready for its first call.',
    repeatGroup(tile('4x1', 'white', [-2, RAIL_Y + 1, -9]), 7, [0, 0, 2]),
  ),
);

export const model: ModelSource = {
  title: 'Ladder Truck',
  description:
    'A six-wheeled fire truck with a glass cab, equipment lockers and coiled hoses. ' +
    'Its long rescue ladder rides on top, and a water tank hides inside.',
  stages: [chassis, lockers, cab, ladder],
};
