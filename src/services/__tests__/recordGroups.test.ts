import * as fc from 'fast-check';

import { getGroup, replaceGroups } from '../recordGroups';

/** "a1 b1 a2" is three records, of which the first and the last have the key "a". */
function createRecords(names: string) {
  return names.split(' ').map((name) => ({ key: name[0], name }));
}

function formatRecords(records) {
  return records.map((record) => record.name).join(' ');
}

describe('getGroup', () => {
  it('returns the records with the key, in their order', () => {
    expect(formatRecords(getGroup(createRecords('a1 b1 a2'), 'key', 'a'))).toBe('a1 a2');
  });

  it.each(['a', 'missing'])('returns the same reference for the key "%s" each time', (key) => {
    const records = createRecords('a1 b1');

    expect(getGroup(records, 'key', key)).toBe(getGroup(records, 'key', key));
  });
});

describe('replaceGroups', () => {
  const records = createRecords('a1 a2 b1 b2 c1 c2 c3');

  it('appends the records that a group gains', () => {
    const result = replaceGroups(records, 'key', ['a'], createRecords('a3 a4 a5'));

    expect(formatRecords(result)).toBe('a3 a4 b1 b2 c1 c2 c3 a5');
  });

  it('fills the gap of a removed group from the last group', () => {
    expect(formatRecords(replaceGroups(records, 'key', ['a'], []))).toBe('c1 c2 b1 b2 c3');
  });

  it('returns the collection itself if no record differs', () => {
    expect(replaceGroups(records, 'key', ['a'], records.slice(0, 2))).toBe(records);
  });

  it.each(['b', 'c'])('keeps the reference of the unchanged group "%s"', (key) => {
    const result = replaceGroups(records, 'key', ['a'], []);

    expect(getGroup(result, 'key', key)).toBe(getGroup(records, 'key', key));
  });

  it('keeps an earlier replacement through a later one', () => {
    const result = replaceGroups(replaceGroups(records, 'key', ['a'], []), 'key', ['b'], []);

    expect(getGroup(result, 'key', 'a')).toEqual([]);
  });

  it('leaves the groups of its input as they are, in case the save fails', () => {
    replaceGroups(records, 'key', ['a'], []);

    expect(formatRecords(getGroup(records, 'key', 'a'))).toBe('a1 a2');
  });

  it('keeps every group complete and in order, whatever is replaced', () => {
    const keys = ['a', 'b', 'c', 'd', 'e'];
    const recordArbitrary = fc.record({ key: fc.constantFrom(...keys), name: fc.uuid() });
    const property = fc.property(
      fc.array(recordArbitrary, { maxLength: 30, size: 'max' }),
      fc.subarray(keys),
      fc.array(recordArbitrary, { maxLength: 6 }),
      (previous, removedKeys, replacements) => {
        const replacedKeys = [...removedKeys, ...replacements.map((record) => record.key)];
        const kept = previous.filter((record) => !replacedKeys.includes(record.key));
        const listGroups = (collection) => keys.map((key) => getGroup(collection, 'key', key));
        const expectedGroups = listGroups([...kept, ...replacements]);

        const result = replaceGroups(previous, 'key', removedKeys, replacements);

        expect(listGroups(result)).toEqual(expectedGroups);
        // A copy inherits no groups, like the collection that the next launch reads.
        expect(listGroups([...result])).toEqual(expectedGroups);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
