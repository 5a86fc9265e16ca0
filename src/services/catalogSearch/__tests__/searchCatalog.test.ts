import { createBlueprint, createSession } from '@test/factories';

import { CATALOG_FILTERS } from '../filters';
import { searchCatalog } from '../searchCatalog';

const blueprints = [
  createBlueprint({ id: 'cafe', title: 'Corner Café', category: 'architecture', estMinutes: 15 }),
  createBlueprint({ id: 'bot', title: 'Fire Bot', category: 'robots', estMinutes: 16 }),
  createBlueprint({
    id: 'truck',
    source: 'bundled',
    title: 'Ladder Truck',
    description: 'A fire engine.',
    difficulty: 'expert',
    estMinutes: 61,
  }),
];

function searchIds(text, filterLabels = [], sessions = []) {
  const filters = CATALOG_FILTERS.filter((filter) => filterLabels.includes(filter.label));
  return searchCatalog({ blueprints, sessions }, { text, filters }).map(({ id }) => id);
}

describe('text', () => {
  it.each([
    ['case', 'CORNER'],
    ['accents', 'cafe'],
    ['extra spaces', '  corner   café '],
    ['word order', 'café corner'],
  ])('ignores %s', (_variation, text) => {
    expect(searchIds(text)).toEqual(['cafe']);
  });

  it('matches every blueprint when it is blank', () => {
    expect(searchIds('  ')).toEqual(['cafe', 'bot', 'truck']);
  });

  it('requires every word', () => {
    expect(searchIds('corner truck')).toEqual([]);
  });

  it('is not interpreted as a pattern', () => {
    expect(searchIds('.*(')).toEqual([]);
  });

  it.each([
    ['category', 'vehicle'],
    ['difficulty', 'expert'],
    ['description', 'engine'],
  ])('matches the %s', (_field, text) => {
    expect(searchIds(text)).toEqual(['truck']);
  });

  it('ranks a match in the title before a match in the category', () => {
    const robots = [
      createBlueprint({ id: 'walker', title: 'Walker', category: 'robots' }),
      createBlueprint({ id: 'dog', title: 'Robot Dog', category: 'robots' }),
    ];

    const results = searchCatalog(
      { blueprints: robots, sessions: [] },
      { text: 'robot', filters: [] },
    );

    expect(results.map(({ id }) => id)).toEqual(['dog', 'walker']);
  });
});

describe('filters', () => {
  it.each([
    ['Robots', ['bot']],
    ['Expert', ['truck']],
    ['Up to 15 min', ['cafe']],
    ['Up to 1 h', ['cafe', 'bot']],
    ['My blueprints', ['cafe', 'bot']],
  ])('"%s" keeps %j', (label, expectedIds) => {
    expect(searchIds('', [label])).toEqual(expectedIds);
  });

  it('of one group are alternatives', () => {
    expect(searchIds('', ['Robots', 'Vehicles'])).toEqual(['bot', 'truck']);
  });

  it('of different groups must all match', () => {
    expect(searchIds('', ['Robots', 'Vehicles', 'Beginner'])).toEqual(['bot']);
  });

  it('combine with the text', () => {
    expect(searchIds('fire', ['Beginner'])).toEqual(['bot']);
  });

  it('count open sessions, and no unstarted one, as in progress', () => {
    const sessions = [
      createSession({ blueprintId: 'cafe', state: 'paused' }),
      createSession({ blueprintId: 'bot', state: 'not_started' }),
      createSession({ blueprintId: 'truck', state: 'in_progress' }),
    ];

    expect(searchIds('', ['In progress'], sessions)).toEqual(['cafe', 'truck']);
  });

  it('count a blueprint that is being built again as completed', () => {
    const sessions = [
      createSession({ blueprintId: 'bot', state: 'completed' }),
      createSession({ blueprintId: 'bot', state: 'paused' }),
    ];

    expect(searchIds('', ['Completed'], sessions)).toEqual(['bot']);
  });
});
