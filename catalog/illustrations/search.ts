import { createBrick, createRoundTile, fillOval, type Group } from '../authoring';

const rim = fillOval('brick', '10x10', 'blue', [0, 0, 0], { thickness: 1.2 });

const lens = [
  fillOval('plate', '10x10', 'white', [0, 0, 0], { around: rim }),
  fillOval('plate', '10x10', 'transBlue', [0, 1, 0], { around: rim }),
  createRoundTile('1x1', 'white', [3, 2, 4]),
];

const handle = [
  createBrick('1x2', 'lightGray', [10, 0, 4]),
  createBrick('6x2', 'orange', [11, 0, 4]),
];

export const search: Group = [rim, lens, handle];
