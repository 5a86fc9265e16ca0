import { findUnfinishedSession, getParts } from '@/services/lookups';
import { getGroup } from '@/services/recordGroups';
import type { Part, PartCheck } from '@/types/records';
import type { WorkshopChanges, WorkshopData } from '@/types/workshop';
import { memoizeByReference } from '@/utils/collections';

type ChecklistData = Pick<WorkshopData, 'parts' | 'sessions' | 'partChecks'>;

/** Keyed by `partId`. */
export type ReadyChecks = ReadonlyMap<string, PartCheck>;

export const NO_READY_CHECKS: ReadyChecks = new Map();

const indexReadyChecks = memoizeByReference(
  (checks: readonly PartCheck[]): ReadyChecks =>
    new Map(checks.filter((check) => check.ready).map((check) => [check.partId, check])),
);

/** The ready checks of the blueprint's unfinished session. The reference is stable. */
export function getReadyChecks(data: ChecklistData, blueprintId: string): ReadyChecks {
  const session = findUnfinishedSession(data, blueprintId);
  return session
    ? indexReadyChecks(getGroup(data.partChecks, 'sessionId', session.id))
    : NO_READY_CHECKS;
}

/** The parts that have stayed ready since `snapshot`. Checking a part again makes a new record. */
export function getUnchangedPartIds(snapshot: ReadyChecks, readyChecks: ReadyChecks): Set<string> {
  return new Set(
    [...snapshot.keys()].filter((partId) => snapshot.get(partId) === readyChecks.get(partId)),
  );
}

export function getUncheckedParts(data: ChecklistData, blueprintId: string): Part[] {
  const readyChecks = getReadyChecks(data, blueprintId);
  return getParts(data, blueprintId).filter((part) => !readyChecks.has(part.id));
}

export function countUncheckedParts(data: ChecklistData, blueprintId: string): number {
  return getUncheckedParts(data, blueprintId).length;
}

export function removeSessionChecks(data: ChecklistData, sessionId: string): WorkshopChanges {
  const partChecks = data.partChecks.filter((check) => check.sessionId !== sessionId);
  return partChecks.length === data.partChecks.length ? {} : { partChecks };
}
