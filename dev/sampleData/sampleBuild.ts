import { createHistoryEntry, createSession, generateSequentialId } from '@test/factories';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import { countPieces, getParts, getSteps } from '@/services/lookups';
import type { Blueprint, StepLog } from '@/types/records';
import type { BlueprintContent, WorkshopChanges } from '@/types/workshop';

const ACTUAL_TO_ESTIMATED_TIME = 0.9;
const UNCHECKED_PART_COUNT = 4;

export interface SampleBuild {
  blueprint: Blueprint;
  /** 1 finishes the build. */
  completedFraction: number;
  /** One entry per session, oldest first. The completed steps are spread evenly over them. */
  daysAgo: number[];
}

/** The session, step logs and part checks or history entry that `build` would have left. */
export function createBuildRecords(
  content: BlueprintContent,
  { blueprint, completedFraction, daysAgo }: SampleBuild,
  now: Date,
): WorkshopChanges {
  const blueprintId = blueprint.id;
  const steps = getSteps(content, blueprintId);
  const completedSteps = steps.slice(0, Math.floor(steps.length * completedFraction));
  const isFinished = completedSteps.length === steps.length;
  const dates = daysAgo.map((dayCount) => subDays(now, dayCount));

  const session = createSession({
    id: generateSequentialId(),
    blueprintId,
    state: isFinished ? 'completed' : 'paused',
    currentStep: Math.min(completedSteps.length + 1, steps.length),
    startedAt: dates[0].toISOString(),
    lastActiveAt: dates[dates.length - 1].toISOString(),
    activeSeconds: Math.round(
      blueprint.estMinutes * 60 * completedFraction * ACTUAL_TO_ESTIMATED_TIME,
    ),
    sessionCount: dates.length,
  });
  const stepLogs = completedSteps.map((step, index): StepLog => ({
    id: generateSequentialId(),
    sessionId: session.id,
    blueprintId,
    stepId: step.id,
    stepIndex: step.index,
    completedAt: formatISO(dates[Math.floor((index * dates.length) / completedSteps.length)]),
  }));

  if (isFinished) {
    const entry = createHistoryEntry({
      id: generateSequentialId(),
      blueprintId,
      titleSnapshot: blueprint.title,
      category: blueprint.category,
      pieceCount: countPieces(content, blueprintId),
      estMinutes: blueprint.estMinutes,
      finishedAt: session.lastActiveAt,
      activeSeconds: session.activeSeconds,
      sessionCount: session.sessionCount,
    });
    return { sessions: [session], stepLogs, history: [entry] };
  }

  const partChecks = getParts(content, blueprintId)
    .slice(0, -UNCHECKED_PART_COUNT)
    .map((part) => ({
      sessionId: session.id,
      partId: part.id,
      ready: true,
      checkedAt: session.lastActiveAt,
      sessionNumber: Math.max(1, session.sessionCount - 1),
    }));
  return { sessions: [session], stepLogs, partChecks };
}
