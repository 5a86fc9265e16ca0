import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export function readCsvRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(path.join(__dirname, fileName)), { columns: true });
  return z.array(rowSchema).parse(rows);
}
