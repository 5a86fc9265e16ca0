import { createSearchMatcher } from '../search';

describe('createSearchMatcher', () => {
  it.each([
    ['case', 'LADDER truck', 'Ladder Truck'],
    ['accents in the text', 'cafe', 'Corner Café'],
    ['accents in the query', 'trück', 'Ladder Truck'],
    ['stroked letters', 'lodz', 'Łódź Tram'],
    ['extra spaces', '  ladder   truck ', 'Ladder Truck'],
    ['word order', 'truck ladder', 'Ladder Truck'],
    ['the kind of apostrophe', 'mia’s', "Mia's Crane"],
  ])('ignores %s', (_, query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(true);
  });

  it.each(['2x4', '2 × 4', '4x2', '2 X 4', '2*4'])('finds a size typed as %s', (query) => {
    expect(createSearchMatcher(query)('Brick 2 × 4')).toBe(true);
  });

  it('matches a size by whole numbers', () => {
    expect(createSearchMatcher('1x1')('Plate 1 × 10')).toBe(false);
  });

  it('requires every word of the query', () => {
    expect(createSearchMatcher('ladder boat')('Ladder Truck')).toBe(false);
  });

  it('matches any text for a blank query', () => {
    expect(createSearchMatcher('  ')('Ladder Truck')).toBe(true);
  });
});
