import { formatCount, formatDuration } from '../format';

describe('formatDuration', () => {
  it.each([
    [0, '<1 min'],
    [59, '<1 min'],
    [60, '1 min'],
    [3590, '1 h'],
    [5400, '1 h 30 min'],
  ])('formats %i seconds as "%s"', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 pieces'],
    [1, '1 piece'],
    [1456, '1,456 pieces'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'piece')).toBe(expected);
  });
});
