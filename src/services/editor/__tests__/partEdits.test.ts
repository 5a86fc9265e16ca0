import { createTestDraft, getPartId } from '@test/editor/createTestDraft';

import { createPartInput, removePart, upsertPart } from '../partEdits';

const draft = createTestDraft();
const firstPartValues = { name: 'Part 1', colorHex: '#C91A09', quantity: 3 };

describe('adding a part that is already listed', () => {
  it('raises the quantity of its row, whatever the case of the name', () => {
    const result = upsertPart(draft, 'new', { ...firstPartValues, name: 'PART 1' });
    expect(result.draft.parts.map((part) => part.quantity)).toEqual([5, 2, 2, 2]);
  });

  it.each([{ colorHex: '#0055BF' }, { code: 'A1' }])('adds a row if it has %j', (difference) => {
    const result = upsertPart(draft, 'new', { ...firstPartValues, ...difference });
    expect(result.draft.parts).toHaveLength(5);
  });

  it('accepts a total of 999', () => {
    expect(upsertPart(draft, 'new', { ...firstPartValues, quantity: 997 }).part.quantity).toBe(999);
  });

  it('refuses a total of 1,000', () => {
    expect(upsertPart(draft, 'new', { ...firstPartValues, quantity: 998 })).toEqual({
      error: 'The list already has 2 of this part, and the limit is 999.',
    });
  });
});

describe('editing a part', () => {
  it('keeps its id and position', () => {
    const result = upsertPart(draft, getPartId(2), { ...firstPartValues, name: 'Beam' });
    expect(result.draft.parts[1]).toMatchObject({ id: getPartId(2), name: 'Beam' });
  });

  it('refuses to make it equal to another part', () => {
    expect(upsertPart(draft, getPartId(2), firstPartValues)).toEqual({
      error: 'This part is already in the list in this color.',
    });
  });
});

it('removes the step references of a removed part', () => {
  const { stepParts } = removePart(draft, getPartId(2));
  expect(stepParts.map(({ partId }) => partId)).toEqual([1, 3, 4].map(getPartId));
});

it('starts a new part in the color of the last part', () => {
  const result = upsertPart(draft, 'blue', { ...firstPartValues, colorHex: '#0055BF' });
  expect(createPartInput(result.draft, 'new').colorHex).toBe('#0055BF');
});
