import { z } from 'zod';

import { RECORD_SCHEMAS, type CollectionName } from '@/types/workshop';

import { RECORD_GUARDS } from './recordGuards';

/**
 * The guard is generated from the schema at build time, so that launch compiles nothing. It counts
 * an emoji as two characters, so only the schema may reject a record.
 */
export function isRecordValid(collection: CollectionName, record: unknown): boolean {
  return RECORD_GUARDS[collection](record) || z.validate(RECORD_SCHEMAS[collection], record);
}

/** A record that the next launch would discard must fail now, while the user can still react. */
export function assertRecordsValid(
  collection: CollectionName,
  records: readonly object[],
  indexes: readonly number[],
): void {
  const invalidIndex = indexes.find((index) => !isRecordValid(collection, records[index]));
  if (invalidIndex !== undefined) {
    const { error } = RECORD_SCHEMAS[collection].safeParse(records[invalidIndex]);
    throw new Error(`Record ${collection}[${invalidIndex}] is invalid: ${error?.message}`);
  }
}
