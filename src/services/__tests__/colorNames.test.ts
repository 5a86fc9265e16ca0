import { getColorName } from '../colorNames';

it('names a transparent color only on an exact match', () => {
  expect(['#FCFCFC', '#FCFCFB'].map(getColorName)).toEqual(['Trans-Clear', 'White']);
});

it.each([
  ['#FF8800', 'Orange'],
  ['#FF0000', 'Red'],
  ['#0000FF', 'Blue'],
  ['#008000', 'Green'],
  ['#800080', 'Purple'],
  ['#000000', 'Black'],
])('names %s after the nearest color, %s', (hex, expected) => {
  expect(getColorName(hex)).toBe(expected);
});
