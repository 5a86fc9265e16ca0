import { findLibraryColor, findLibraryPart, getLibraryPart, LIBRARY_PARTS } from '../partLibrary';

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
});
