import { bundledCatalog } from '@/repositories/bundledCatalog';

import { abbreviateName, countCodePoints } from '../text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🧱')).toBe(2);
  });
});

describe('abbreviateName', () => {
  it('truncates after 28 code points', () => {
    expect(abbreviateName('🧱'.repeat(29))).toBe(`${'🧱'.repeat(28)}…`);
  });

  it('leaves no space before the ellipsis', () => {
    expect(abbreviateName(`${'a'.repeat(27)} beam`)).toBe(`${'a'.repeat(27)}…`);
  });

  it('keeps every bundled title and part name whole', () => {
    const { blueprints, parts } = bundledCatalog;
    const names = [...blueprints.map(({ title }) => title), ...parts.map(({ name }) => name)];

    expect(names.map(abbreviateName)).toEqual(names);
  });
});
