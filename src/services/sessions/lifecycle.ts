import { removeSessionChecks } from '@/services/checklist/readyChecks';
import { findBlueprint, findOpenSession, findUnfinishedSession } from '@/services/lookups';
import type { BuildSession } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { addActiveTime, touchSession } from './activity';
import {
  type BuildInput,
  createUnstartedSession,
  interruptSession,
  upsertSession,
} from './sessionRecords';

/**
 * Start, Resume and Build again. Runs whenever Build Steps comes on screen: it sets `lastActiveAt`
 * without adding time, which keeps the time spent on other screens out of `activeSeconds`.
 */
export function startBuild(
  data: WorkshopData,
  { blueprintId }: BuildInput,
  context: RuleContext,
): WorkshopChanges {
  if (!findBlueprint(data, blueprintId)) {
    return {};
  }
  const session = touchSession(
    findUnfinishedSession(data, blueprintId) ?? createUnstartedSession(blueprintId, context),
    context.now,
  );
  const startedAt = session.state === 'not_started' ? session.lastActiveAt : session.startedAt;
  return {
    sessions: upsertSession(data.sessions, { ...session, state: 'in_progress', startedAt }),
  };
}

/** For leaving Build Steps, or backgrounding the app on it: the time since the last tap counts. */
export function pauseBuild(
  data: WorkshopData,
  { blueprintId }: BuildInput,
  { now }: RuleContext,
): WorkshopChanges {
  const session = findOpenSession(data, blueprintId);
  if (session?.state !== 'in_progress') {
    return {};
  }
  const pausedSession: BuildSession = {
    ...addActiveTime(session, now),
    state: 'paused',
    lastActiveAt: now.toISOString(),
  };
  return { sessions: upsertSession(data.sessions, pausedSession) };
}

/** For a launch, or backgrounding the app on any screen but Build Steps: no time is added. */
export function pauseInterruptedBuilds(data: WorkshopData): WorkshopChanges {
  if (!data.sessions.some((session) => session.state === 'in_progress')) {
    return {};
  }
  return { sessions: data.sessions.map(interruptSession) };
}

/** Removes the unfinished session and its part checks. Its step logs still count in Stats. */
export function discardBuild(data: WorkshopData, { blueprintId }: BuildInput): WorkshopChanges {
  const discardedSession = findUnfinishedSession(data, blueprintId);
  if (!discardedSession) {
    return {};
  }
  return {
    sessions: data.sessions.filter((session) => session !== discardedSession),
    ...removeSessionChecks(data, discardedSession.id),
  };
}

/** Start over: replaces the unfinished session with a new one, in progress at step 1. */
export function restartBuild(
  data: WorkshopData,
  input: BuildInput,
  context: RuleContext,
): WorkshopChanges {
  const discardChanges = discardBuild(data, input);
  return { ...discardChanges, ...startBuild({ ...data, ...discardChanges }, input, context) };
}
