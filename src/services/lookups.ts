import type {
  BenchNote,
  Blueprint,
  BuildSession,
  Favorite,
  HistoryEntry,
  Part,
  Settings,
  Step,
  StepPart,
} from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { memoizeByReference, sumBy } from '@/utils/collections';

import { getGroup } from './recordGroups';

const DEFAULT_SETTINGS: Settings = { contentVersion: 0, fadesEarlierPieces: true };

const sortSteps = memoizeByReference((steps: readonly Step[]) =>
  [...steps].sort((first, second) => first.index - second.index),
);

// Every tap in a build replaces `sessions`, so the index that it rebuilds leaves out the history.
const filterUnfinishedSessions = memoizeByReference((sessions: readonly BuildSession[]) =>
  sessions.filter((session) => session.state !== 'completed'),
);

export function findBlueprint(
  data: Pick<WorkshopData, 'blueprints'>,
  blueprintId: string,
): Blueprint | undefined {
  return getGroup(data.blueprints, 'id', blueprintId)[0];
}

export function getParts(data: Pick<WorkshopData, 'parts'>, blueprintId: string): readonly Part[] {
  return getGroup(data.parts, 'blueprintId', blueprintId);
}

export function findPart(data: Pick<WorkshopData, 'parts'>, partId: string): Part | undefined {
  return getGroup(data.parts, 'id', partId)[0];
}

export function countPieces(data: Pick<WorkshopData, 'parts'>, blueprintId: string): number {
  return sumBy(getParts(data, blueprintId), (part) => part.quantity);
}

/** Ordered by `Step.index`. */
export function getSteps(data: Pick<WorkshopData, 'steps'>, blueprintId: string): readonly Step[] {
  return sortSteps(getGroup(data.steps, 'blueprintId', blueprintId));
}

export function getStepParts(
  data: Pick<WorkshopData, 'stepParts'>,
  stepId: string,
): readonly StepPart[] {
  return getGroup(data.stepParts, 'stepId', stepId);
}

export function findFavorite(
  data: Pick<WorkshopData, 'favorites'>,
  blueprintId: string,
): Favorite | undefined {
  return getGroup(data.favorites, 'blueprintId', blueprintId)[0];
}

export function findNote(
  data: Pick<WorkshopData, 'notes'>,
  blueprintId: string,
): BenchNote | undefined {
  return getGroup(data.notes, 'blueprintId', blueprintId)[0];
}

export function getSessions(
  data: Pick<WorkshopData, 'sessions'>,
  blueprintId: string,
): readonly BuildSession[] {
  return getGroup(data.sessions, 'blueprintId', blueprintId);
}

export function hasCompletedSession(
  data: Pick<WorkshopData, 'sessions'>,
  blueprintId: string,
): boolean {
  return getSessions(data, blueprintId).some((session) => session.state === 'completed');
}

export function isSessionOpen(session: BuildSession): boolean {
  return session.state === 'in_progress' || session.state === 'paused';
}

/** A blueprint has at most one session that is `not_started`, `in_progress` or `paused`. */
export function findUnfinishedSession(
  data: Pick<WorkshopData, 'sessions'>,
  blueprintId: string,
): BuildSession | undefined {
  return getGroup(filterUnfinishedSessions(data.sessions), 'blueprintId', blueprintId)[0];
}

export function findOpenSession(
  data: Pick<WorkshopData, 'sessions'>,
  blueprintId: string,
): BuildSession | undefined {
  return getGroup(filterUnfinishedSessions(data.sessions), 'blueprintId', blueprintId).find(
    isSessionOpen,
  );
}

export function findHistoryEntry(
  data: Pick<WorkshopData, 'history'>,
  historyEntryId: string,
): HistoryEntry | undefined {
  return getGroup(data.history, 'id', historyEntryId)[0];
}

export function getSettings(data: Pick<WorkshopData, 'settings'>): Settings {
  return data.settings[0] ?? DEFAULT_SETTINGS;
}
