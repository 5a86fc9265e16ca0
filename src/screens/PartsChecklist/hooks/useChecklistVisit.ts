import { useEffect } from 'react';

import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useDispatch } from '@/hooks/useWorkshop';
import { openChecklist } from '@/services/checklist/partChecks';

/** Keeps the screen awake, and resumes a build whose session has timed out. */
export function useChecklistVisit(blueprintId: string): void {
  const dispatch = useDispatch();
  useScreenAwake();

  useEffect(() => {
    void dispatch(openChecklist, { blueprintId });
  }, [dispatch, blueprintId]);
}
