import { splitIntoRows } from '../gridRows';

it('leaves the remainder in a shorter last row', () => {
  expect(splitIntoRows([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

it('gives a full-width item a row to itself', () => {
  const rows = splitIntoRows([1, 'heading', 2], 3, (item) => item === 'heading');

  expect(rows).toEqual([[1], ['heading'], [2]]);
});
