import { CATEGORIES } from '@/types/records';
import { sumBy } from '@/utils/collections';

import { buildPartPaths } from '../diagram/partPaths';
import { createEmblem } from '../emblems';

function collectColors(partColors) {
  return new Set(createEmblem('architecture', partColors).pieces.map((piece) => piece.colorHex));
}

it('uses the three most used colors', () => {
  const colors = ['#111111', '#222222', '#333333', '#444444'];

  expect(collectColors(colors)).toEqual(new Set(colors.slice(0, 3)));
});

it('repeats a single color', () => {
  expect(collectColors(['#111111'])).toEqual(new Set(['#111111']));
});

it('has three default colors for a blueprint without parts', () => {
  expect(collectColors([]).size).toBe(3);
});

it.each(CATEGORIES)('draws the %s emblem with at most 40 paths', (category) => {
  const { pieces } = createEmblem(category, []);

  const pathCount = sumBy(pieces, ({ part, colorHex }) => buildPartPaths(part, colorHex).length);

  expect(pathCount).toBeLessThanOrEqual(40);
});
