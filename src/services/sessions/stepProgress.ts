import { removeSessionChecks } from '@/services/checklist/readyChecks';
import { countPieces, findBlueprint, findOpenSession, getSteps } from '@/services/lookups';
import type { Blueprint, BuildSession, HistoryEntry } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { applyStepTap } from './activity';
import { type BuildInput, upsertSession } from './sessionRecords';
import { logStepOnce } from './stepLogs';

interface StepInput extends BuildInput {
  /** The displayed step. */
  stepIndex: number;
}

/** Any tap in Build Steps that doesn't move `currentStep`. */
export function recordStepActivity(
  data: WorkshopData,
  { blueprintId }: BuildInput,
  { now }: RuleContext,
): WorkshopChanges {
  const session = findOpenSession(data, blueprintId);
  return session ? { sessions: upsertSession(data.sessions, applyStepTap(session, now)) } : {};
}

function finishBuild(
  data: WorkshopData,
  blueprint: Blueprint,
  session: BuildSession,
  { now, generateId }: RuleContext,
): WorkshopChanges {
  const historyEntry: HistoryEntry = {
    id: generateId(),
    blueprintId: blueprint.id,
    titleSnapshot: blueprint.title,
    category: blueprint.category,
    pieceCount: countPieces(data, blueprint.id),
    estMinutes: blueprint.estMinutes,
    finishedAt: now.toISOString(),
    activeSeconds: session.activeSeconds,
    sessionCount: session.sessionCount,
  };
  return {
    sessions: upsertSession(data.sessions, { ...session, state: 'completed' }),
    history: data.history.concat(historyEntry),
    // Nothing reads a completed session's checks, and keeping them would slow every later check.
    ...removeSessionChecks(data, session.id),
  };
}

/** Next and Finish. With a `stepIndex` other than `currentStep`, it counts only as a tap. */
export function completeStep(
  data: WorkshopData,
  { blueprintId, stepIndex }: StepInput,
  context: RuleContext,
): WorkshopChanges {
  const blueprint = findBlueprint(data, blueprintId);
  const openSession = findOpenSession(data, blueprintId);
  const steps = getSteps(data, blueprintId);
  const step = steps.at(stepIndex - 1);
  // `currentStep` exceeds the step count if corrupt steps were dropped at launch.
  const isCurrent = openSession && Math.min(openSession.currentStep, steps.length) === stepIndex;
  if (!blueprint || !step || !isCurrent) {
    return recordStepActivity(data, { blueprintId }, context);
  }
  const session = applyStepTap(openSession, context.now);
  const logChanges = logStepOnce(data.stepLogs, session, step, context);
  if (stepIndex === steps.length) {
    return { ...logChanges, ...finishBuild(data, blueprint, session, context) };
  }
  const sessions = upsertSession(data.sessions, { ...session, currentStep: stepIndex + 1 });
  return { ...logChanges, sessions };
}

/** Moves `currentStep` forward to `stepIndex` and logs none of the skipped steps. */
export function continueFromStep(
  data: WorkshopData,
  { blueprintId, stepIndex }: StepInput,
  { now }: RuleContext,
): WorkshopChanges {
  const session = findOpenSession(data, blueprintId);
  const stepCount = getSteps(data, blueprintId).length;
  if (!session || stepIndex <= session.currentStep || stepIndex > stepCount) {
    return {};
  }
  const nextSession = { ...applyStepTap(session, now), currentStep: stepIndex };
  return { sessions: upsertSession(data.sessions, nextSession) };
}
