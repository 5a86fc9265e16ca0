import type { Blueprint, Favorite } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';

import { findBlueprint } from './lookups';
import { getBuildProgress, type BuildProgress } from './progress';

export type VaultSortOrder = 'progress_descending' | 'progress_ascending' | 'recently_favorited';

export interface VaultItem {
  favorite: Favorite;
  blueprint: Blueprint;
  progress: BuildProgress;
}

type VaultData = Pick<WorkshopData, 'favorites' | 'blueprints' | 'sessions' | 'steps'>;

type Comparator = (first: VaultItem, second: VaultItem) => number;

const compareByProgress: Comparator = (first, second) =>
  first.progress.percent - second.progress.percent;

const compareNewestFirst: Comparator = (first, second) =>
  Date.parse(second.favorite.addedAt) - Date.parse(first.favorite.addedAt);

const COMPARATORS: Record<VaultSortOrder, Comparator> = {
  progress_descending: (first, second) =>
    compareByProgress(second, first) || compareNewestFirst(first, second),
  progress_ascending: (first, second) =>
    compareByProgress(first, second) || compareNewestFirst(first, second),
  recently_favorited: compareNewestFirst,
};

export function listVaultItems(data: VaultData, sortOrder: VaultSortOrder): VaultItem[] {
  const items = data.favorites.flatMap((favorite) => {
    const blueprint = findBlueprint(data, favorite.blueprintId);
    return blueprint ? { favorite, blueprint, progress: getBuildProgress(data, blueprint.id) } : [];
  });
  return items.sort(COMPARATORS[sortOrder]);
}
