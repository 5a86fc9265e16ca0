import { createBlueprint } from '@test/factories';

import { summarizeCategories } from '../categorySummaries';

const BEGINNER_MODEL = createBlueprint({ id: 'cart', source: 'bundled' });
const USER_BLUEPRINT = createBlueprint({ difficulty: 'intermediate' });

function summarizeVehicles(blueprints) {
  return summarizeCategories(blueprints).find(({ category }) => category === 'vehicles');
}

it('counts the bundled and user blueprints of the category', () => {
  const robot = createBlueprint({ id: 'robot', category: 'robots' });

  expect(summarizeVehicles([BEGINNER_MODEL, USER_BLUEPRINT, robot]).modelCount).toBe(2);
});

it('prefers an intermediate model as the cover', () => {
  const truck = createBlueprint({ id: 'truck', source: 'bundled', difficulty: 'intermediate' });

  expect(summarizeVehicles([BEGINNER_MODEL, truck]).coverBlueprint).toBe(truck);
});

it('never takes a user blueprint as the cover', () => {
  expect(summarizeVehicles([USER_BLUEPRINT, BEGINNER_MODEL]).coverBlueprint).toBe(BEGINNER_MODEL);
});
