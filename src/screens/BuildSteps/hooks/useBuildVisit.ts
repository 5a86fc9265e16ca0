import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useDispatch } from '@/hooks/useWorkshop';
import { pauseBuild, startBuild } from '@/services/sessions/lifecycle';

/**
 * Starts or resumes the build on focus, and pauses it however the screen is closed. The checklist
 * opens above this screen without unmounting it, and so doesn't pause.
 */
export function useBuildVisit(blueprintId: string): void {
  const dispatch = useDispatch();
  useScreenAwake();

  useFocusEffect(
    useCallback(() => {
      void dispatch(startBuild, { blueprintId });
    }, [dispatch, blueprintId]),
  );

  useEffect(() => {
    return () => void dispatch(pauseBuild, { blueprintId });
  }, [dispatch, blueprintId]);
}
