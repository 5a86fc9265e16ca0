import type { BuildSession } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { formatStepPosition } from '@/utils/format';

import { findOpenSession, getSteps, hasCompletedSession } from './lookups';

export interface BuildProgress {
  state: BuildSession['state'];
  currentStep: number;
  stepCount: number;
  /** Rounded down, so that only a completed build reaches 100. */
  percent: number;
}

/** The open session's progress; otherwise 100% if any session is completed; otherwise 0%. */
export function getBuildProgress(
  data: Pick<WorkshopData, 'sessions' | 'steps'>,
  blueprintId: string,
): BuildProgress {
  const stepCount = getSteps(data, blueprintId).length;
  const openSession = findOpenSession(data, blueprintId);
  if (openSession && stepCount > 0) {
    const { state, currentStep } = openSession;
    const percent = Math.floor(((currentStep - 1) * 100) / stepCount);
    return { state, currentStep, stepCount, percent };
  }
  if (hasCompletedSession(data, blueprintId)) {
    return { state: 'completed', currentStep: stepCount, stepCount, percent: 100 };
  }
  return { state: 'not_started', currentStep: 1, stepCount, percent: 0 };
}

export function describeProgress({ state, currentStep, stepCount }: BuildProgress): string {
  switch (state) {
    case 'not_started':
      return 'Not started';
    case 'completed':
      return 'Completed';
    default:
      return formatStepPosition(currentStep, stepCount);
  }
}
