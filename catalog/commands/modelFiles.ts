import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { CATEGORIES, type Category } from '@/types/records';

import type { ModelSource } from '../authoring/types';
import type { CatalogModel } from '../compiler/compileRecords';
import { MODELS_DIRECTORY } from './paths';

export interface ModelFile {
  id: string;
  category: Category;
}

/** `<id>.ts`, or a directory `<id>` with an index.ts. */
const MODEL_ENTRY_PATTERN = /^[a-z0-9][\w-]*(\.ts)?$/i;

const requireModule = createRequire(__filename);

export function listModelFiles(): ModelFile[] {
  return CATEGORIES.flatMap((category) => {
    const directory = path.join(MODELS_DIRECTORY, category);
    return (existsSync(directory) ? readdirSync(directory) : [])
      .filter((entry) => MODEL_ENTRY_PATTERN.test(entry))
      .sort()
      .map((entry) => ({ id: path.basename(entry, '.ts'), category }));
  });
}

export function loadModel({ id, category }: ModelFile): CatalogModel {
  const modulePath = path.join(MODELS_DIRECTORY, category, id);
  const { model }: { model?: ModelSource } = requireModule(modulePath);
  if (!model) {
    throw new Error(`${modulePath} has no export named "model".`);
  }
  return { ...model, id, category };
}
