import { getLibraryPart, LIBRARY_PARTS } from '@/services/partLibrary';
import { GLASS, RED } from '@test/diagram/compilePieces';

import { getPartBounds } from '../bounds';
import { buildPartPaths, getPartViewBox } from '../partPaths';

function getPathData(code, colorHex = RED) {
  return buildPartPaths(getLibraryPart(code), colorHex)
    .map(({ pathData }) => pathData)
    .join('');
}

function countSubpaths(pathData) {
  return pathData.match(/M/g).length;
}

describe('buildPartPaths', () => {
  it('draws a round tile with arcs and vertical sides, and no facet line', () => {
    expect(getPathData('98138')).toMatch(/^[Mavz\d .-]+$/);
  });

  it('adds the far faces of a transparent part', () => {
    expect([RED, GLASS].map((colorHex) => countSubpaths(getPathData('3069', colorHex)))).toEqual([
      3, 6,
    ]);
  });

  it('needs at most one element per shade for any part', () => {
    const pathCounts = LIBRARY_PARTS.map((part) => buildPartPaths(part, RED).length);

    expect(Math.max(...pathCounts)).toBeLessThanOrEqual(4);
  });
});

describe('getPartViewBox', () => {
  it('lets a small plate fill less of its picture than a large one', () => {
    const [smallFraction, largeFraction] = ['3024', '41539']
      .map(getLibraryPart)
      .map((part) => getPartBounds(part, 0).width / getPartViewBox(part).width);

    expect(smallFraction).toBeLessThan(0.75 * largeFraction);
  });
});
