import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createRuleContext,
} from '@test/factories';

import { findBlueprint, findPart, getStepParts, getSteps } from '@/services/lookups';

import { duplicateBlueprint } from '../duplicateBlueprint';

function createCopy(options = {}) {
  const data = createData(createBlueprintContent(options));
  return duplicateBlueprint(
    data,
    { blueprintId: BLUEPRINT_ID, copyId: 'copy' },
    createRuleContext(),
  );
}

it('gives every copied part and step a new id', () => {
  const { parts, steps } = createCopy();
  expect(new Set([...parts, ...steps].map(({ id }) => id)).size).toBe(16);
});

it('points each copied step at the copied part', () => {
  const changes = createCopy({ stepCount: 2 });
  const usedParts = getSteps(changes, 'copy').map((step) =>
    findPart(changes, getStepParts(changes, step.id)[0].partId),
  );
  expect(usedParts).toMatchObject([
    { blueprintId: 'copy', name: 'Part 1' },
    { blueprintId: 'copy', name: 'Part 2' },
  ]);
});

it.each([
  ['Crane', 'Crane (copy)'],
  ['Crane (copy)', 'Crane (copy 2)'],
])('names the copy of "%s" "%s"', (title, expectedTitle) => {
  expect(findBlueprint(createCopy({ title }), 'copy').title).toBe(expectedTitle);
});

it('shortens a title at the limit by whole code points', () => {
  const { title } = findBlueprint(createCopy({ title: '🧱'.repeat(80) }), 'copy');
  expect(title).toBe(`${'🧱'.repeat(73)} (copy)`);
});

it('rejects a bundled blueprint', () => {
  expect(() => createCopy({ source: 'bundled' })).toThrow('No user blueprint');
});
