import { countCodePoints } from '../text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🧱')).toBe(2);
  });
});
