import { getColorName } from '@/services/colorNames';
import { LIBRARY_COLORS, LIBRARY_PARTS } from '@/services/partLibrary';
import { createPart } from '@test/factories';

import { searchParts, suggestParts } from '../partSearch';

describe('suggestParts', () => {
  it.each([
    '2x4',
    '2 × 4',
    '4x2',
    '4 X 2',
    '3001',
    ' BRICK  2x4 ',
    '2x4 brick',
    '2 by 4',
    'brick, 2x4',
    'red, 2x4',
    '#3001',
  ])('suggests the 2 × 4 brick first for "%s"', (query) => {
    expect(suggestParts(query).parts[0].name).toBe('Brick 2 × 4');
  });

  it.each(['name', 'code'])('suggests every library part first for its own %s', (field) => {
    const firstSuggestions = LIBRARY_PARTS.map((part) => suggestParts(part[field]).parts[0]);
    expect(firstSuggestions).toEqual(LIBRARY_PARTS);
  });

  it('suggests the whole library for an empty query', () => {
    expect(suggestParts('').parts).toEqual(LIBRARY_PARTS);
  });

  it('takes the longest color name out of the query', () => {
    const { parts, colorHex } = suggestParts('2x4 Dark Red');
    expect([parts[0].code, colorHex]).toEqual(['3001', '#720E0F']);
  });

  it('suggests a custom part named after a query that matches nothing', () => {
    expect(suggestParts(' Worm Gears ')).toEqual({ parts: [{ name: 'Worm Gears', code: '' }] });
  });

  it('suggests similar library parts after the custom part', () => {
    const names = suggestParts('connector pins').parts.map(({ name }) => name);
    expect(names).toEqual(['connector pins', 'Smooth Pin', 'Friction Pin']);
  });

  it("leaves the color out of a custom part's name, since both are displayed together", () => {
    expect(suggestParts('blue Rubber Band')).toEqual({
      parts: [{ name: 'Rubber Band', code: '' }],
      colorHex: '#0055BF',
    });
  });

  it.each([
    ['wheels', 'Wheel Holder 2 × 2'],
    ['2x4 Plates', 'Plate 2 × 4'],
    ['tyres', 'Small Tire'],
    ['arches', 'Arch 1 × 3'],
  ])('finds a part by the plural "%s"', (query, expectedName) => {
    expect(suggestParts(query).parts[0].name).toBe(expectedName);
  });

  it.each([
    ['gray', 'Light Bluish Gray'],
    ['Dark  Grey', 'Dark Bluish Gray'],
    ['brown', 'Reddish Brown'],
    ['light blue', 'Medium Blue'],
    ['navy', 'Dark Blue'],
    ['clear red', 'Trans-Red'],
    ['transparent', 'Trans-Clear'],
    ['transparent green', 'Green'],
    ['transparent light blue', 'Trans-Light Blue'],
    ['trans light blue', 'Trans-Light Blue'],
  ])('takes "%s" for the color %s', (colorText, expectedName) => {
    expect(getColorName(suggestParts(`${colorText} 2x4`).colorHex)).toBe(expectedName);
  });

  it('takes the name of every library color for that color', () => {
    const hexes = LIBRARY_COLORS.map(({ name }) => suggestParts(`2x4 ${name}`).colorHex);
    expect(hexes).toEqual(LIBRARY_COLORS.map(({ hex }) => hex));
  });
});

describe('searchParts', () => {
  const beam = createPart({ name: 'Beam', code: 'B-15', colorHex: '#0055BF' });

  it.each(['beam', 'beams', 'blue', 'b-15'])('finds a part by "%s"', (query) => {
    expect(searchParts([createPart(), beam], query)).toEqual([beam]);
  });

  it.each(['grey', 'gray', 'tyre', 'tire', 'tyr'])(
    'finds a gray tyre by the spelling "%s"',
    (query) => {
      const tire = createPart({ name: 'Tyre', colorHex: '#A0A5A9' });
      expect(searchParts([beam, tire], query)).toEqual([tire]);
    },
  );
});
