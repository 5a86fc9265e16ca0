import { BLUEPRINT_ID, createPart, createStep } from '@test/factories';

import { findCoverImageUri, rankPartColors } from '../cover';

it('takes the photo of the last step that has one', () => {
  const steps = [
    createStep({ index: 2, imageUri: 'second.jpg' }),
    createStep({ index: 1, imageUri: 'first.jpg' }),
    createStep({ index: 3 }),
  ];

  expect(findCoverImageUri({ steps }, BLUEPRINT_ID)).toBe('second.jpg');
});

it('ranks colors by their summed quantities', () => {
  const parts = [
    createPart({ colorHex: '#FF0000', quantity: 5 }),
    createPart({ colorHex: '#0000FF', quantity: 3 }),
    createPart({ colorHex: '#0000FF', quantity: 3 }),
  ];

  expect(rankPartColors(parts)).toEqual(['#0000FF', '#FF0000']);
});
