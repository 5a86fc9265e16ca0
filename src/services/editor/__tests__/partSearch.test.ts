import { createPart } from '@test/factories';

import { LIBRARY_PARTS } from '@/services/partLibrary';

import { searchParts, suggestParts } from '../partSearch';

describe('suggestParts', () => {
  it.each(['2x4', '2 × 4', '4x2', '4 X 2', '3001', ' BRICK  2x4 ', '2x4 brick'])(
    'suggests the 2 × 4 brick first for "%s"',
    (query) => {
      expect(suggestParts(query).parts[0].name).toBe('Brick 2 × 4');
    },
  );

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
    expect(suggestParts(' Red Gear ')).toEqual({ parts: [{ name: 'Red Gear', code: '' }] });
  });
});

describe('searchParts', () => {
  const beam = createPart({ name: 'Beam', code: 'B-15', colorHex: '#0055BF' });

  it.each(['beam', 'blue', 'b-15'])('finds a part by "%s"', (query) => {
    expect(searchParts([createPart(), beam], query)).toEqual([beam]);
  });
});
