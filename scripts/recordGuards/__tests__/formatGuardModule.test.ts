import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { RECORD_SCHEMAS } from '@/types/workshop';

import { formatGuardModule } from '../formatGuardModule';
import { GUARD_MODULE_PATH } from '../guardModulePath';

test('the committed guards are those that `npm run build:guards` writes', () => {
  expect(readFileSync(GUARD_MODULE_PATH, 'utf8')).toBe(formatGuardModule(RECORD_SCHEMAS));
});

test.each([
  ['multipleOf', z.int().multipleOf(5)],
  ['minLength', z.string().min(2)],
  ['format', z.url()],
  ['refinement', z.string().refine((text) => text !== 'reserved')],
])('throws for a %s that a guard cannot check', (keyword, fieldSchema) => {
  const schemas = { items: z.object({ field: fieldSchema }) };

  expect(() => formatGuardModule(schemas)).toThrow(keyword);
});
