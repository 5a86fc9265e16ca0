import {
  findLibraryColor,
  findLibraryPart,
  getColorName,
  getLibraryPart,
  LIBRARY_PARTS,
} from '../partLibrary';

describe('parts', () => {
  it('shows a short name', () => {
    expect(getLibraryPart('3039').name).toBe('Slope 45° 2 × 2');
  });

  it('gives every part its own name', () => {
    expect(new Set(LIBRARY_PARTS.map(({ name }) => name)).size).toBe(LIBRARY_PARTS.length);
  });

  it('finds no part for a code that a user made up', () => {
    expect(findLibraryPart('constructor')).toBeUndefined();
  });

  it('names the code when a required part is missing', () => {
    expect(() => getLibraryPart('0000')).toThrow('"0000"');
  });
});

describe('colors', () => {
  it('finds a color whatever the case of its hex value', () => {
    expect(findLibraryColor('#c91a09').name).toBe('Red');
  });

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
});
