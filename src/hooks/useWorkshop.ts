import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { WorkshopState, WorkshopStore } from '@/store/workshopStore';
import type { WorkshopData } from '@/types/workshop';

import { useRequiredContext } from './useRequiredContext';

export const WorkshopStoreContext = createContext<WorkshopStore | null>(null);

/** A screen's replica of the store, which is updated only while that screen is focused. */
export const ScreenStoreContext = createContext<WorkshopStore | null>(null);

export function useWorkshopStore(): WorkshopStore {
  return useRequiredContext(WorkshopStoreContext, 'WorkshopStoreContext');
}

/**
 * `selector` returns a primitive or a stable reference; wrap any other in `useShallow`.
 * In a hidden screen it doesn't run until the screen is focused again.
 */
export function useWorkshop<Selection>(selector: (data: WorkshopData) => Selection): Selection {
  const store = useWorkshopStore();
  const screenStore = useContext(ScreenStoreContext);
  return useStore(screenStore ?? store, (state) => selector(state.data));
}

export function useDispatch(): WorkshopState['dispatch'] {
  return useWorkshopStore().getState().dispatch;
}
