import { findUnfinishedSession, getParts } from '@/services/lookups';
import { hasSessionTimedOut, touchSession } from '@/services/sessions/activity';
import {
  type BuildInput,
  createUnstartedSession,
  upsertSession,
} from '@/services/sessions/sessionRecords';
import type { BuildSession, PartCheck } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { getReadyChecks, getUncheckedParts, removeSessionChecks } from './readyChecks';

interface PartInput extends BuildInput {
  partId: string;
}

interface PartsInput extends BuildInput {
  partIds: readonly string[];
}

function createCheck(session: BuildSession, partId: string, ready: boolean): PartCheck {
  const check = { sessionId: session.id, partId, ready, sessionNumber: session.sessionCount };
  return ready ? { ...check, checkedAt: session.lastActiveAt } : check;
}

/** Resumes the session first, so that the checks carry its new session number. */
function writeChecks(
  data: WorkshopData,
  { blueprintId, partIds, ready }: PartsInput & { ready: boolean },
  context: RuleContext,
): WorkshopChanges {
  if (partIds.length === 0) {
    return {};
  }
  const session = touchSession(
    findUnfinishedSession(data, blueprintId) ?? createUnstartedSession(blueprintId, context),
    context.now,
  );
  const pendingPartIds = new Set(partIds);
  const partChecks = data.partChecks.map((check) => {
    const isReplaced = check.sessionId === session.id && pendingPartIds.delete(check.partId);
    return isReplaced ? createCheck(session, check.partId, ready) : check;
  });
  for (const partId of pendingPartIds) {
    partChecks.push(createCheck(session, partId, ready));
  }
  return { sessions: upsertSession(data.sessions, session), partChecks };
}

/** Viewing changes nothing, unless the session has timed out: then it is the resume. */
export function openChecklist(
  data: WorkshopData,
  { blueprintId }: BuildInput,
  { now }: RuleContext,
): WorkshopChanges {
  const session = findUnfinishedSession(data, blueprintId);
  if (!session || !hasSessionTimedOut(session, now)) {
    return {};
  }
  return { sessions: upsertSession(data.sessions, touchSession(session, now)) };
}

/** Inverts the stored check, not the displayed one, so that queued taps all count. */
export function togglePartCheck(
  data: WorkshopData,
  { blueprintId, partId }: PartInput,
  context: RuleContext,
): WorkshopChanges {
  if (!getParts(data, blueprintId).some((part) => part.id === partId)) {
    return {};
  }
  const ready = !getReadyChecks(data, blueprintId).has(partId);
  return writeChecks(data, { blueprintId, partIds: [partId], ready }, context);
}

/** Parts that are already ready keep their `checkedAt` and `sessionNumber`. */
export function markAllParts(
  data: WorkshopData,
  { blueprintId }: BuildInput,
  context: RuleContext,
): WorkshopChanges {
  const partIds = getUncheckedParts(data, blueprintId).map((part) => part.id);
  return writeChecks(data, { blueprintId, partIds, ready: true }, context);
}

/** Undoes `markAllParts`, given the parts that were unchecked before it. */
export function uncheckParts(
  data: WorkshopData,
  { blueprintId, partIds }: PartsInput,
  context: RuleContext,
): WorkshopChanges {
  const readyChecks = getReadyChecks(data, blueprintId);
  const readyPartIds = partIds.filter((partId) => readyChecks.has(partId));
  return writeChecks(data, { blueprintId, partIds: readyPartIds, ready: false }, context);
}

export function resetChecklist(data: WorkshopData, { blueprintId }: BuildInput): WorkshopChanges {
  const session = findUnfinishedSession(data, blueprintId);
  return session ? removeSessionChecks(data, session.id) : {};
}
