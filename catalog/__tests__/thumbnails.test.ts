import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/utils/collections';

import { ASSETS_DIRECTORY } from '../commands/paths';

it('keeps the thumbnails under 2.8 MB in total', () => {
  const directory = path.join(ASSETS_DIRECTORY, 'thumbnails');
  const byteCount = sumBy(
    readdirSync(directory),
    (name) => statSync(path.join(directory, name)).size,
  );
  expect(byteCount).toBeLessThan(2_800_000);
});
