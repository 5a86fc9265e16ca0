import path from 'node:path';

export const GUARD_MODULE_PATH = path.join(
  __dirname,
  '../../src/repositories/storage/recordGuards.ts',
);
