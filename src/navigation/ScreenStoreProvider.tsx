import { useIsFocused } from '@react-navigation/native';
import {
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore } from 'zustand';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { ScreenStoreContext, useWorkshopStore } from '@/hooks/useWorkshop';
import type { WorkshopData } from '@/types/workshop';

interface ScreenStoreProviderProps {
  /** Once it returns true the screen closes, and keeps its previous data for the transition. */
  isRecordDeleted?: (data: WorkshopData) => boolean;
  children: ReactNode;
}

/** Hidden screens stay mounted. With a replica that follows focus, they do no work meanwhile. */
export function ScreenStoreProvider({
  isRecordDeleted,
  children,
}: ScreenStoreProviderProps): ReactElement {
  const store = useWorkshopStore();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();

  const updateScreen = useEffectEvent(() => {
    const state = store.getState();
    if (!isRecordDeleted?.(state.data)) {
      screenStore.setState(state);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  useLayoutEffect(() => {
    if (isFocused) {
      updateScreen();
      return store.subscribe(() => updateScreen());
    }
  }, [isFocused, store]);

  return <ScreenStoreContext value={screenStore}>{children}</ScreenStoreContext>;
}
