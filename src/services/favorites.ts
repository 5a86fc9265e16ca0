import type { Favorite } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { findBlueprint, findFavorite } from './lookups';

/** Undoes a removal. The original `addedAt` returns the favorite to its position in the Vault. */
export function restoreFavorite(data: WorkshopData, favorite: Favorite): WorkshopChanges {
  if (!findBlueprint(data, favorite.blueprintId) || findFavorite(data, favorite.blueprintId)) {
    return {};
  }
  return { favorites: data.favorites.concat(favorite) };
}

/** Unlike `toggleFavorite`, this is idempotent, so a double tap can't add the favorite back. */
export function removeFavorite(
  data: WorkshopData,
  { blueprintId }: Pick<Favorite, 'blueprintId'>,
): WorkshopChanges {
  if (!findFavorite(data, blueprintId)) {
    return {};
  }
  return { favorites: data.favorites.filter((favorite) => favorite.blueprintId !== blueprintId) };
}

export function toggleFavorite(
  data: WorkshopData,
  { blueprintId }: Pick<Favorite, 'blueprintId'>,
  { now }: RuleContext,
): WorkshopChanges {
  if (findFavorite(data, blueprintId)) {
    return removeFavorite(data, { blueprintId });
  }
  return restoreFavorite(data, { blueprintId, addedAt: now.toISOString() });
}
