import { useShallow } from 'zustand/react/shallow';

import { getBuildProgress, type BuildProgress } from '@/services/progress';

import { useWorkshop } from './useWorkshop';

export function useBuildProgress(blueprintId: string): BuildProgress {
  return useWorkshop(useShallow((data) => getBuildProgress(data, blueprintId)));
}
