import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['ios', 'android'];
/** Metro writes each source as a path from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|catalog|e2e|benchmarks|src\/(.+\/)?__tests__)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readBundleSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

function findErrors(sources: readonly string[]): string[] {
  // Without this, a missing source map or another path format would pass the check.
  if (!sources.includes(ENTRY_SOURCE)) {
    return [`no source map lists ${ENTRY_SOURCE}; run expo export with --source-maps`];
  }
  return sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `the production bundle contains ${source}`);
}

const exportDirectory = process.argv[2] ?? 'dist/native';
for (const platform of PLATFORMS) {
  const sources = readBundleSources(exportDirectory, platform);
  const errors = findErrors(sources);
  if (errors.length > 0) {
    errors.forEach((error) => console.error(`${platform}: ${error}`));
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sources.length} sources, none of them development code`);
  }
}
