import { findFreeCorner } from '../badgeCorner';
import { getZoomLimits } from '../zoom';

const BOTTOM_LEFT = { vertical: 'bottom', horizontal: 'left' };
const BOTTOM_RIGHT = { vertical: 'bottom', horizontal: 'right' };

function findCornerBeside(piece) {
  const layout = { newPieces: [piece], zoomLimits: getZoomLimits({ width: 300, height: 200 }) };
  return findFreeCorner(layout, [BOTTOM_LEFT, BOTTOM_RIGHT], { width: 60, height: 30 });
}

it('takes the first corner when the new piece is above it', () => {
  expect(findCornerBeside({ x: 10, y: 130, width: 40, height: 40 })).toBe(BOTTOM_LEFT);
});

it('skips a corner that holds a new piece', () => {
  expect(findCornerBeside({ x: 10, y: 150, width: 40, height: 40 })).toBe(BOTTOM_RIGHT);
});

it('finds none when a new piece reaches every corner', () => {
  expect(findCornerBeside({ x: 10, y: 150, width: 280, height: 40 })).toBeUndefined();
});
