import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { showErrorToast, showNoticeToast } from '@/components/shared/toasts';
import { useDependencies } from '@/hooks/useDependencies';
import { WorkshopStoreContext } from '@/hooks/useWorkshop';
import { RecoveryScreen } from '@/screens/Recovery/RecoveryScreen';
import { createWorkshopStore } from '@/store/workshopStore';

/** Loads the stored records, and renders `children` once they are ready. */
export function WorkshopLoader({ children }: { children: ReactNode }): ReactElement | null {
  const dependencies = useDependencies();
  const [store] = useState(() =>
    createWorkshopStore(dependencies, {
      onSaveFailed: () => showErrorToast("Couldn't save, try again"),
      onDataRepaired: () =>
        showNoticeToast("Some saved data was damaged and couldn't be opened. The rest is safe."),
    }),
  );
  const status = useStore(store, (state) => state.status);
  const load = useStore(store, (state) => state.load);

  useEffect(() => {
    load();
  }, [load]);

  switch (status) {
    case 'loading':
      return null;
    case 'ready':
      return <WorkshopStoreContext value={store}>{children}</WorkshopStoreContext>;
    default:
      return <RecoveryScreen cause={status} onRetry={load} />;
  }
}
