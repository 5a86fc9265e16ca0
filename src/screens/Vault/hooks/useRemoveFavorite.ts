import { showUndoToast } from '@/components/shared/toasts';
import { useDispatch } from '@/hooks/useWorkshop';
import { removeFavorite, restoreFavorite } from '@/services/favorites';
import type { Favorite } from '@/types/records';

export function useRemoveFavorite(): (favorite: Favorite) => Promise<void> {
  const dispatch = useDispatch();
  return async (favorite) => {
    if (await dispatch(removeFavorite, favorite)) {
      showUndoToast('Removed from Vault', () => dispatch(restoreFavorite, favorite));
    }
  };
}
