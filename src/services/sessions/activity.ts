import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { getUnixTime } from 'date-fns/getUnixTime';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { BuildSession } from '@/types/records';
import { clamp } from '@/utils/math';

const SESSION_TIMEOUT_MINUTES = 30;
const MAX_IDLE_SECONDS = 600;

export function hasSessionTimedOut(session: BuildSession, now: Date): boolean {
  const gapMilliseconds = differenceInMilliseconds(now, session.lastActiveAt);
  return gapMilliseconds > minutesToMilliseconds(SESSION_TIMEOUT_MINUTES);
}

/** Sets `lastActiveAt`, and resumes after a pause or a timeout. Adds no active time. */
export function touchSession(session: BuildSession, now: Date): BuildSession {
  const isPaused = session.state === 'paused';
  const isResuming = isPaused || hasSessionTimedOut(session, now);
  return {
    ...session,
    state: isPaused ? 'in_progress' : session.state,
    sessionCount: session.sessionCount + (isResuming ? 1 : 0),
    lastActiveAt: now.toISOString(),
  };
}

/** Adds the time since `lastActiveAt`, during which Build Steps must have been on screen. */
export function addActiveTime(session: BuildSession, now: Date): BuildSession {
  if (session.state !== 'in_progress') {
    return session;
  }
  // Truncating both timestamps, not their difference, carries the fraction over to the next gap.
  const gapSeconds = getUnixTime(now) - getUnixTime(session.lastActiveAt);
  return {
    ...session,
    activeSeconds: session.activeSeconds + clamp(gapSeconds, 0, MAX_IDLE_SECONDS),
  };
}

export function applyStepTap(session: BuildSession, now: Date): BuildSession {
  return touchSession(addActiveTime(session, now), now);
}
