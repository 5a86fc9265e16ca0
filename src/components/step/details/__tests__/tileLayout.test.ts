import { createScreenLayout } from '@/hooks/useScreenLayout';
import { createPart } from '@test/factories';

import { getPageMargin } from '../../pageMargin';
import { getTileLayout } from '../tileLayout';

function countColumns(partCount, { name = 'Brick 1 × 2', width = 390, fontScale = 1 } = {}) {
  const screenLayout = createScreenLayout({ width, height: 844, fontScale });
  const tile = getTileLayout(new Array(partCount).fill(createPart({ name })), screenLayout);
  const rowWidth = width - 2 * getPageMargin(screenLayout);
  return Math.floor((rowWidth + tile.gap) / (tile.width + tile.gap));
}

it.each([
  [1, 1],
  [3, 3],
  [4, 2],
  [1000, 2],
])('puts %i parts in %i columns on a phone', (partCount, expected) => {
  expect(countColumns(partCount)).toBe(expected);
});

it('keeps three parts in one row with slightly enlarged text', () => {
  expect(countColumns(3, { width: 360, fontScale: 1.3 })).toBe(3);
});

it('puts four parts in one row on a tablet', () => {
  expect(countColumns(4, { width: 820 })).toBe(4);
});

it('gives each part a row with large text', () => {
  expect(countColumns(3, { fontScale: 2 })).toBe(1);
});

it('gives each part a row when a name is long', () => {
  expect(countColumns(3, { name: 'Reinforced perpendicular connector' })).toBe(1);
});
