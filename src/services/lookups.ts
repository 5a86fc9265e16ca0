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
import { groupBy, memoizeByReference, sumBy } from '@/utils/collections';

const DEFAULT_SETTINGS: Settings = { contentVersion: 0, fadesEarlierPieces: true };
const NO_RECORDS: readonly never[] = [];

type Lookup<Item> = (records: readonly Item[], key: string) => readonly Item[];

/**
 * Builds its index once per collection reference. Results keep their reference until the
 * collection changes, so a store selector can return them.
 */
export function createLookup<Item>(getKey: (record: Item) => string): Lookup<Item> {
  const getIndex = memoizeByReference((records: readonly Item[]) => groupBy(records, getKey));
  return (records, key) => getIndex(records).get(key) ?? NO_RECORDS;
}

const lookUpBlueprints = createLookup<Blueprint>((blueprint) => blueprint.id);
const lookUpParts = createLookup<Part>((part) => part.blueprintId);
const lookUpPartsById = createLookup<Part>((part) => part.id);
const lookUpSteps = createLookup<Step>((step) => step.blueprintId);
const lookUpStepParts = createLookup<StepPart>((stepPart) => stepPart.stepId);
const lookUpFavorites = createLookup<Favorite>((favorite) => favorite.blueprintId);
const lookUpNotes = createLookup<BenchNote>((note) => note.blueprintId);
const lookUpSessions = createLookup<BuildSession>((session) => session.blueprintId);
const lookUpHistory = createLookup<HistoryEntry>((entry) => entry.id);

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
  return lookUpBlueprints(data.blueprints, blueprintId)[0];
}

export function getParts(data: Pick<WorkshopData, 'parts'>, blueprintId: string): readonly Part[] {
  return lookUpParts(data.parts, blueprintId);
}

export function findPart(data: Pick<WorkshopData, 'parts'>, partId: string): Part | undefined {
  return lookUpPartsById(data.parts, partId)[0];
}

export function countPieces(data: Pick<WorkshopData, 'parts'>, blueprintId: string): number {
  return sumBy(getParts(data, blueprintId), (part) => part.quantity);
}

/** Ordered by `Step.index`. */
export function getSteps(data: Pick<WorkshopData, 'steps'>, blueprintId: string): readonly Step[] {
  return sortSteps(lookUpSteps(data.steps, blueprintId));
}

export function getStepParts(
  data: Pick<WorkshopData, 'stepParts'>,
  stepId: string,
): readonly StepPart[] {
  return lookUpStepParts(data.stepParts, stepId);
}

export function findFavorite(
  data: Pick<WorkshopData, 'favorites'>,
  blueprintId: string,
): Favorite | undefined {
  return lookUpFavorites(data.favorites, blueprintId)[0];
}

export function findNote(
  data: Pick<WorkshopData, 'notes'>,
  blueprintId: string,
): BenchNote | undefined {
  return lookUpNotes(data.notes, blueprintId)[0];
}

export function getSessions(
  data: Pick<WorkshopData, 'sessions'>,
  blueprintId: string,
): readonly BuildSession[] {
  return lookUpSessions(data.sessions, blueprintId);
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
  return lookUpSessions(filterUnfinishedSessions(data.sessions), blueprintId)[0];
}

export function findOpenSession(
  data: Pick<WorkshopData, 'sessions'>,
  blueprintId: string,
): BuildSession | undefined {
  return lookUpSessions(filterUnfinishedSessions(data.sessions), blueprintId).find(isSessionOpen);
}

export function findHistoryEntry(
  data: Pick<WorkshopData, 'history'>,
  historyEntryId: string,
): HistoryEntry | undefined {
  return lookUpHistory(data.history, historyEntryId)[0];
}

export function getSettings(data: Pick<WorkshopData, 'settings'>): Settings {
  return data.settings[0] ?? DEFAULT_SETTINGS;
}
