import {
  createBlueprintContent,
  createPart,
  createPartCheck,
  createRuleContext,
} from '@test/factories';

import { describeRecap } from '../recap';

function checkParts(parts, overridesByIndex = []) {
  return new Map(
    parts.map((part, index) => [
      part.id,
      createPartCheck({ partId: part.id, ...overridesByIndex[index] }),
    ]),
  );
}

it('lists only the parts of the given session number', () => {
  const { parts } = createBlueprintContent({ partCount: 3 });
  const checks = checkParts(parts, [
    { sessionNumber: 1 },
    { sessionNumber: 2 },
    { sessionNumber: 3 },
  ]);

  expect(describeRecap(parts, checks, 2)).toBe('Last session you readied: Part 2');
});

it('is absent when that session readied no part', () => {
  const { parts } = createBlueprintContent();

  expect(describeRecap(parts, checkParts(parts), 2)).toBeUndefined();
});

it('orders the names by checkedAt', () => {
  const { parts } = createBlueprintContent({ partCount: 3 });
  const times = [30, 10, 20].map((seconds) => ({
    checkedAt: createRuleContext(seconds).now.toISOString(),
  }));

  expect(describeRecap(parts, checkParts(parts, times), 1)).toBe(
    'Last session you readied: Part 2, Part 3, Part 1',
  );
});

it('lists five names and counts the rest', () => {
  const { parts } = createBlueprintContent({ partCount: 7 });

  expect(describeRecap(parts, checkParts(parts), 1)).toBe(
    'Last session you readied: Part 1, Part 2, Part 3, Part 4, Part 5 +2\u00A0more',
  );
});

it('does not replace a name that was unchecked since initialChecks', () => {
  const { parts } = createBlueprintContent({ partCount: 7 });

  expect(describeRecap(parts, checkParts(parts.slice(1)), 1, checkParts(parts))).toBe(
    'Last session you readied: Part 2, Part 3, Part 4, Part 5 +2\u00A0more',
  );
});

it('lists the following names once all five are unchecked', () => {
  const { parts } = createBlueprintContent({ partCount: 7 });

  expect(describeRecap(parts, checkParts(parts.slice(5)), 1, checkParts(parts))).toBe(
    'Last session you readied: Part 6, Part 7',
  );
});

it('adds the color to names that would repeat', () => {
  const parts = [
    createPart({ id: 'red', name: 'Brick', colorHex: '#C91A09' }),
    createPart({ id: 'blue', name: 'Brick', colorHex: '#0055BF' }),
    createPart({ id: 'tile', name: 'Tile' }),
  ];

  expect(describeRecap(parts, checkParts(parts), 1)).toBe(
    'Last session you readied: Red Brick, Blue Brick, Tile',
  );
});

it('abbreviates a long name', () => {
  const parts = [createPart({ name: 'Perpendicular connector beam with pins' })];

  expect(describeRecap(parts, checkParts(parts), 1)).toBe(
    'Last session you readied: Perpendicular connector beam…',
  );
});

it('adds the color to names that differ only in their abbreviated ending', () => {
  const parts = [
    createPart({ id: 'left', name: 'Perpendicular connector beam, left', colorHex: '#C91A09' }),
    createPart({ id: 'right', name: 'Perpendicular connector beam, right', colorHex: '#0055BF' }),
  ];

  expect(describeRecap(parts, checkParts(parts), 1)).toBe(
    'Last session you readied: Red Perpendicular connector beam…, Blue Perpendicular connector beam…',
  );
});
