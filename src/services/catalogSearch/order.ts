import { DIFFICULTIES, type Blueprint, type Category } from '@/types/records';
import { memoizeByReference } from '@/utils/collections';

function compareEffort(first: Blueprint, second: Blueprint): number {
  return (
    DIFFICULTIES.indexOf(first.difficulty) - DIFFICULTIES.indexOf(second.difficulty) ||
    first.estMinutes - second.estMinutes ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Sorted by difficulty, then by time, then oldest first. */
export function listCategoryBlueprints(
  blueprints: readonly Blueprint[],
  category: Category,
): Blueprint[] {
  return blueprints.filter((blueprint) => blueprint.category === category).sort(compareEffort);
}

/** The first item of every list, then the second of every list, and so on. */
function interleaveLists<Item>(lists: readonly Item[][]): Item[] {
  const maxLength = Math.max(...lists.map((list) => list.length));
  return Array.from({ length: maxLength }).flatMap((_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  );
}

/**
 * Alternates two user blueprints, newest first, with one model of each category. Two categories
 * start at their largest model, so that the first screenful has both large and quick builds.
 */
export const orderCatalog = memoizeByReference((blueprints: readonly Blueprint[]): Blueprint[] => {
  const bundledBlueprints = blueprints.filter((blueprint) => blueprint.source === 'bundled');
  const userBlueprints = blueprints
    .filter((blueprint) => blueprint.source === 'user')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return interleaveLists([
    userBlueprints.filter((_, index) => index % 2 === 0),
    userBlueprints.filter((_, index) => index % 2 === 1),
    listCategoryBlueprints(bundledBlueprints, 'architecture').reverse(),
    listCategoryBlueprints(bundledBlueprints, 'robots'),
    listCategoryBlueprints(bundledBlueprints, 'micro'),
    listCategoryBlueprints(bundledBlueprints, 'vehicles').reverse(),
  ]);
});
