import { z } from 'zod';

import { RECORD_SCHEMAS, type CollectionName } from '@/types/workshop';
import { memoizeByReference } from '@/utils/collections';

const getCompiledSchema = memoizeByReference((schema: z.ZodType<object, object>) =>
  z.compile(schema),
);

export function isRecordValid(collection: CollectionName, record: unknown): boolean {
  return z.validate(getCompiledSchema(RECORD_SCHEMAS[collection]), record);
}

/** A record that the next launch would discard must fail now, while the user can still react. */
export function assertRecordValid(collection: CollectionName, record: object, index: number): void {
  if (!isRecordValid(collection, record)) {
    const { error } = RECORD_SCHEMAS[collection].safeParse(record);
    throw new Error(`Record ${collection}[${index}] is invalid: ${error?.message}`);
  }
}
