import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { pauseBuild, pauseInterruptedBuilds } from '@/services/sessions/lifecycle';
import type { RootStackParamList } from '@/types/navigation';

import { useDispatch } from './useWorkshop';

/**
 * Mounted once, beside the navigation container: a build that was resumed on the checklist stays
 * in progress on every screen. The route decides whether the time since the last tap counts.
 */
export function usePauseOnBackground(
  navigationRef: NavigationContainerRef<RootStackParamList>,
): void {
  const dispatch = useDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') {
        return;
      }
      const route = navigationRef.getCurrentRoute();
      if (route?.name === 'BuildSteps') {
        void dispatch(pauseBuild, route.params);
      } else {
        void dispatch(pauseInterruptedBuilds, undefined);
      }
    });
    return () => subscription.remove();
  }, [dispatch, navigationRef]);
}
