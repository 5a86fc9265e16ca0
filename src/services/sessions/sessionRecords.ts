import type { BuildSession } from '@/types/records';
import type { RuleContext } from '@/types/workshop';

export interface BuildInput {
  blueprintId: string;
}

export function createUnstartedSession(
  blueprintId: string,
  { now, generateId }: RuleContext,
): BuildSession {
  return {
    id: generateId(),
    blueprintId,
    state: 'not_started',
    currentStep: 1,
    startedAt: now.toISOString(),
    lastActiveAt: now.toISOString(),
    activeSeconds: 0,
    sessionCount: 1,
  };
}

/** Pauses without a tap, so neither `activeSeconds` nor `lastActiveAt` changes. */
export function interruptSession(session: BuildSession): BuildSession {
  return session.state === 'in_progress' ? { ...session, state: 'paused' } : session;
}

/** Replaces or appends `next`. At most one session is in progress, so it interrupts any other. */
export function upsertSession(
  sessions: readonly BuildSession[],
  next: BuildSession,
): BuildSession[] {
  const index = sessions.findLastIndex((session) => session.id === next.id);
  const isStarting = next.state === 'in_progress' && sessions[index]?.state !== 'in_progress';
  const result = isStarting ? sessions.map(interruptSession) : [...sessions];
  result[index === -1 ? sessions.length : index] = next;
  return result;
}
