import { brick, type Color, type Group, plate, repeatGroup } from '../authoring';

const BARS: readonly { color: Color; brickCount: number }[] = [
  { color: 'azure', brickCount: 2 },
  { color: 'lime', brickCount: 4 },
  { color: 'yellow', brickCount: 3 },
  { color: 'orange', brickCount: 6 },
];

const base = [plate('4x8', 'white', [-1, 0, -1]), plate('4x6', 'white', [-1, 0, 7])];

const bars = BARS.map(({ color, brickCount }, index) =>
  repeatGroup(brick('2x2', color, [0, 1, 9 - 3 * index]), brickCount, [0, 3, 0]),
);

export const chart: Group = [base, bars];
