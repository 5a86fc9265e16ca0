import {
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createStage,
  createStep,
  type Piece,
  type Position,
  repeatGroup,
  translateGroup,
} from '../../../authoring';

export function createMechanic(position: Position): Piece[] {
  const mechanic = [
    createRoundBrick('1x1', 'orange', [0, 0, 0]),
    createRoundPlate('1x1', 'yellow', [0, 3, 0]),
    createRoundTile('1x1', 'white', [0, 4, 0]),
  ];
  return translateGroup(mechanic, position);
}

export const groundCrew = createStage(
  'Ground crew',
  createStep(
    'Leave two fuel barrels in the front right corner.',
    repeatGroup(
      [
        createRoundBrick('2x2', 'blue', [15, 1, 5]),
        createRoundPlate('2x2', 'white', [15, 4, 5]),
        createRoundPlate('2x2', 'blue', [15, 5, 5]),
      ],
      2,
      [3, 0, 0],
    ),
  ),
  createStep(
    'Stand one mechanic in front of the pad and one by the barrels. Cleared for takeoff!',
    createMechanic([0, 1, 7]),
    createMechanic([12, 1, 6]),
  ),
);
