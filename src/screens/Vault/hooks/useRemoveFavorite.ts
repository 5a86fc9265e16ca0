import { useCallback } from 'react';

import { showUndoToast } from '@/components/shared/toasts';
import { useDispatch } from '@/hooks/useWorkshop';
import { restoreFavorite } from '@/services/favorites';
import { removeFavorite, type VaultItem } from '@/services/vault';

export function useRemoveFavorite(): (item: VaultItem) => Promise<void> {
  const dispatch = useDispatch();
  return useCallback(
    async ({ favorite, blueprint }) => {
      if (await dispatch(removeFavorite, favorite)) {
        showUndoToast(`Removed ${blueprint.title}`, () => dispatch(restoreFavorite, favorite));
      }
    },
    [dispatch],
  );
}
