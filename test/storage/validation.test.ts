import { RECORD_GUARDS } from '@/repositories/storage/recordGuards';
import { isRecordValid } from '@/repositories/storage/validation';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/types/workshop';
import { START_TIME } from '@test/factories';

import version1 from './fixtures/version1.json';

const LIMITS = [0, 40, 80, 500, 999, 2000, 5000, 6000];
const BOUNDARIES = LIMITS.flatMap((limit) => [limit, limit + 1]);
const FIELD_VALUES = [
  ...[undefined, null, true, {}, [], ['text'], [7]],
  ...[-1, 1.5, NaN, Infinity, 2 ** 53, ...BOUNDARIES],
  ...['#FF8800', '#ff8800', 'micro', 'expert', 'user', 'paused', '7'],
  ...[START_TIME, '2026-03-10T12:00:00+05:30', '2026-02-30T12:00:00Z', '2026-03-10'],
  ...BOUNDARIES.flatMap((length) => ['a'.repeat(length), '🧱'.repeat(length)]),
];

/** `FIELD_VALUES`, and every copy of `value` with one field, at any depth, replaced by one of them. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return FIELD_VALUES;
  }
  const copies = Object.entries(value).flatMap(([field, fieldValue]) =>
    listMutations(fieldValue).map((mutation) => ({ ...value, [field]: mutation })),
  );
  return [...FIELD_VALUES, ...copies];
}

describe.each(COLLECTION_NAMES)('a record of %s', (collection) => {
  const records: unknown[] = version1.expectedRecords[collection];

  test('passes its guard', () => {
    expect(RECORD_GUARDS[collection](records[0])).toBe(true);
  });

  test('with any field changed is valid exactly if its schema accepts it', () => {
    const schema = RECORD_SCHEMAS[collection];

    const mismatches = records
      .flatMap(listMutations)
      .filter((record) => isRecordValid(collection, record) !== schema.safeParse(record).success);

    expect(mismatches).toEqual([]);
  });
});
