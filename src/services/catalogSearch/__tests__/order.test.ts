import { CATEGORIES } from '@/types/records';
import { createBlueprint } from '@test/factories';

import { listCategoryBlueprints, orderCatalog } from '../order';

const BUNDLED_BLUEPRINTS = CATEGORIES.flatMap((category) => [
  createBlueprint({ source: 'bundled', category, difficulty: 'beginner' }),
  createBlueprint({ source: 'bundled', category, difficulty: 'expert' }),
]);

describe('listCategoryBlueprints', () => {
  it('sorts by difficulty, then by time', () => {
    const blueprints = [
      createBlueprint({ id: 'advanced', difficulty: 'advanced', estMinutes: 5 }),
      createBlueprint({ id: 'long', difficulty: 'intermediate', estMinutes: 90 }),
      createBlueprint({ id: 'short', difficulty: 'intermediate', estMinutes: 10 }),
    ];

    const ids = listCategoryBlueprints(blueprints, 'vehicles').map(({ id }) => id);

    expect(ids).toEqual(['short', 'long', 'advanced']);
  });

  it('puts the older of two equal blueprints first, whatever their stored order', () => {
    const newer = createBlueprint({ createdAt: '2026-02-01T00:00:00Z' });
    const older = createBlueprint({ createdAt: '2026-01-01T00:00:00Z' });

    expect(listCategoryBlueprints([newer, older], 'vehicles')).toEqual([older, newer]);
  });
});

describe('orderCatalog', () => {
  it('starts with one model of each category', () => {
    const categories = orderCatalog(BUNDLED_BLUEPRINTS).map(({ category }) => category);

    expect(new Set(categories.slice(0, 4))).toEqual(new Set(CATEGORIES));
  });

  it('starts with a large build beside a quick one', () => {
    const [first, second] = orderCatalog(BUNDLED_BLUEPRINTS);

    expect([first.difficulty, second.difficulty]).toEqual(['expert', 'beginner']);
  });

  it('puts the newest user blueprint first', () => {
    const older = createBlueprint({ id: 'older', createdAt: '2026-01-01T00:00:00Z' });
    const newer = createBlueprint({ id: 'newer', createdAt: '2026-02-01T00:00:00Z' });

    expect(orderCatalog([...BUNDLED_BLUEPRINTS, older, newer])[0]).toBe(newer);
  });

  it('lists every blueprint once', () => {
    const userBlueprints = ['a', 'b', 'c'].map((id) => createBlueprint({ id }));
    const blueprints = [...BUNDLED_BLUEPRINTS, ...userBlueprints];

    const ordered = orderCatalog(blueprints);

    expect(ordered).toHaveLength(blueprints.length);
    expect(new Set(ordered)).toEqual(new Set(blueprints));
  });
});
