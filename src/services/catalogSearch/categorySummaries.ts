import { CATEGORIES, type Blueprint, type Category } from '@/types/records';
import { memoizeByReference } from '@/utils/collections';

import { listCategoryBlueprints } from './order';

export interface CategorySummary {
  category: Category;
  /** Includes user blueprints. */
  modelCount: number;
  coverBlueprint: Blueprint | undefined;
}

/** An intermediate model has detail, and is still legible at the size of a tile. */
function selectCoverBlueprint(blueprints: readonly Blueprint[]): Blueprint | undefined {
  const candidates = blueprints.filter((blueprint) => blueprint.source === 'bundled');
  return candidates.find((blueprint) => blueprint.difficulty === 'intermediate') ?? candidates[0];
}

export const summarizeCategories = memoizeByReference(
  (blueprints: readonly Blueprint[]): CategorySummary[] =>
    CATEGORIES.map((category) => {
      const members = listCategoryBlueprints(blueprints, category);
      return {
        category,
        modelCount: members.length,
        coverBlueprint: selectCoverBlueprint(members),
      };
    }),
);
