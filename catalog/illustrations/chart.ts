import { type Color, createBrick, createPlate, type Group, repeatGroup } from '../authoring';

const BARS: readonly { color: Color; brickCount: number }[] = [
  { color: 'azure', brickCount: 2 },
  { color: 'lime', brickCount: 4 },
  { color: 'yellow', brickCount: 3 },
  { color: 'orange', brickCount: 6 },
];

const base = [createPlate('4x8', 'white', [-1, 0, -1]), createPlate('4x6', 'white', [-1, 0, 7])];

const bars = BARS.map(({ color, brickCount }, index) =>
  repeatGroup(createBrick('2x2', color, [0, 1, 9 - 3 * index]), brickCount, [0, 3, 0]),
);

export const chart: Group = [base, bars];
