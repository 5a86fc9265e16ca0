import { createScreenLayout } from '@/hooks/useScreenLayout';
import { createPart } from '@test/factories';

import { getTileLayout, TILE_GAP_POINTS } from '../tileLayout';

const PHONE = { width: 390, height: 844, fontScale: 1 };
const TILE_HEIGHT_POINTS = 112;
const ROW_WIDTH_POINTS = 358;

function layOutTiles(partCount, { name = 'Brick 1 × 2', fontScale = 1 } = {}) {
  const parts = new Array(partCount).fill(createPart({ name }));
  return getTileLayout(parts, TILE_HEIGHT_POINTS, createScreenLayout({ ...PHONE, fontScale }));
}

function countColumns({ width }) {
  return Math.floor((ROW_WIDTH_POINTS + TILE_GAP_POINTS) / (width + TILE_GAP_POINTS));
}

it.each([
  [1, 1],
  [4, 4],
  [5, 3],
])('puts %i parts in %i columns', (partCount, expected) => {
  expect(countColumns(layOutTiles(partCount))).toBe(expected);
});

it('gives each part a row with large text', () => {
  expect(countColumns(layOutTiles(3, { fontScale: 2 }))).toBe(1);
});

it('gives each part a row when a name is long', () => {
  expect(countColumns(layOutTiles(3, { name: 'Reinforced perpendicular connector' }))).toBe(1);
});

it("takes a name's second line from the panel's height", () => {
  const { panel, labelStyle } = layOutTiles(3);

  const wrappedLayout = layOutTiles(3, { name: 'Inverted Slope 2 × 2' });

  expect(wrappedLayout.panel.height).toBe(panel.height - labelStyle.lineHeight);
});
