import { CATALOG_FILTERS, toggleFilter } from '../filters';

function toggleLabels(...labels) {
  return labels
    .map((label) => CATALOG_FILTERS.find((filter) => filter.label === label))
    .reduce(toggleFilter, [])
    .map((filter) => filter.label);
}

it('adds a filter to the others of its group', () => {
  expect(toggleLabels('Beginner', 'Expert')).toEqual(['Beginner', 'Expert']);
});

it('removes an active filter', () => {
  expect(toggleLabels('Beginner', 'Expert', 'Beginner')).toEqual(['Expert']);
});

it('replaces the previous time limit', () => {
  expect(toggleLabels('Up to 1 h', 'Robots', 'Up to 15 min')).toEqual(['Robots', 'Up to 15 min']);
});
