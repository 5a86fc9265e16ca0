import { createBrick, createSlope } from '..';

it('turns a part to match its footprint', () => {
  expect(createBrick('2x4', 'red', [0, 0, 0])).toMatchObject({
    code: '3001',
    quarterTurnCount: 1,
  });
});

it('selects a slope by its run toward the side that it faces', () => {
  expect(createSlope('3x2', 'red', [0, 0, 0], 'left')).toMatchObject({
    code: '3298',
    quarterTurnCount: 3,
  });
});

it('lists the sizes that exist when a size does not', () => {
  expect(() => createBrick('5x1', 'red', [0, 0, 0])).toThrow(/No brick has size 5x1.*4x1/);
});
