import { getVisibleBounds } from '../rectangle';

it('extends the visible bounds past a view box that is narrower than its viewport', () => {
  const viewBox = { x: 0, y: 0, width: 10, height: 10 };

  expect(getVisibleBounds(viewBox, { width: 200, height: 100 })).toEqual({
    x: -5,
    y: 0,
    width: 20,
    height: 10,
  });
});
