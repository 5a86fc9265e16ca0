import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { ScreenStoreContext, useWorkshopStore } from '@/hooks/useWorkshop';

/** Hidden screens stay mounted. With a replica that follows focus, they do no work meanwhile. */
function ScreenStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useWorkshopStore();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      screenStore.setState(store.getState());
      return store.subscribe((state) => screenStore.setState(state));
    }
  }, [isFocused, screenStore, store]);

  return <ScreenStoreContext value={screenStore}>{children}</ScreenStoreContext>;
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}
