import { z } from 'zod';

import { RECORD_SCHEMAS, type CollectionName } from '@/types/workshop';
import { memoizeByReference } from '@/utils/collections';

/** `z.compile` generates one loop over the records with `new Function`, which Hermes supports. */
const getListSchema = memoizeByReference((recordSchema: z.ZodType) =>
  z.compile(z.array(recordSchema)),
);

export function areRecordsValid(collection: CollectionName, records: readonly unknown[]): boolean {
  // Compiling a schema takes as long as validating a thousand records.
  return records.length === 0 || z.validate(getListSchema(RECORD_SCHEMAS[collection]), records);
}

/** A record that the next launch would discard must fail now, while the user can still react. */
export function assertRecordsValid(
  collection: CollectionName,
  records: readonly object[],
  indexes: readonly number[],
): void {
  if (
    areRecordsValid(
      collection,
      indexes.map((index) => records[index]),
    )
  ) {
    return;
  }
  const [index] = indexes.filter((candidate) => !areRecordsValid(collection, [records[candidate]]));
  const { error } = RECORD_SCHEMAS[collection].safeParse(records[index]);
  throw new Error(`Record ${collection}[${index}] is invalid: ${error?.message}`);
}
