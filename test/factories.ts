import type {
  BenchNote,
  Blueprint,
  BuildSession,
  Favorite,
  HistoryEntry,
  Part,
  PartCheck,
  Step,
  StepLog,
} from '@/types/records';
import {
  COLLECTION_NAMES,
  type BlueprintContent,
  type RuleContext,
  type WorkshopChanges,
  type WorkshopData,
} from '@/types/workshop';

/** The default of every timestamp field. */
export const START_TIME = '2026-03-10T12:00:00.000Z';
export const BLUEPRINT_ID = 'crane';
export const SESSION_ID = 'session-1';

export function createBlueprint(overrides: Partial<Blueprint> = {}): Blueprint {
  return {
    id: BLUEPRINT_ID,
    source: 'user',
    title: 'Test Crane',
    category: 'vehicles',
    difficulty: 'beginner',
    estMinutes: 20,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function createPart(overrides: Partial<Part> = {}): Part {
  return {
    id: `${BLUEPRINT_ID}-part-1`,
    blueprintId: BLUEPRINT_ID,
    name: 'Part 1',
    colorHex: '#C91A09',
    quantity: 2,
    ...overrides,
  };
}

export function createStep(overrides: Partial<Step> = {}): Step {
  return {
    id: `${BLUEPRINT_ID}-step-1`,
    blueprintId: BLUEPRINT_ID,
    index: 1,
    text: 'Instruction 1',
    ...overrides,
  };
}

export function createSession(overrides: Partial<BuildSession> = {}): BuildSession {
  return {
    id: SESSION_ID,
    blueprintId: BLUEPRINT_ID,
    state: 'paused',
    currentStep: 1,
    startedAt: START_TIME,
    lastActiveAt: START_TIME,
    activeSeconds: 0,
    sessionCount: 1,
    ...overrides,
  };
}

export function createPartCheck(overrides: Partial<PartCheck> = {}): PartCheck {
  return {
    sessionId: SESSION_ID,
    partId: `${BLUEPRINT_ID}-part-1`,
    ready: true,
    checkedAt: START_TIME,
    sessionNumber: 1,
    ...overrides,
  };
}

export function createStepLog(overrides: Partial<StepLog> = {}): StepLog {
  return {
    id: 'log-1',
    sessionId: SESSION_ID,
    blueprintId: BLUEPRINT_ID,
    stepId: `${BLUEPRINT_ID}-step-1`,
    stepIndex: 1,
    completedAt: START_TIME,
    ...overrides,
  };
}

export function createFavorite(overrides: Partial<Favorite> = {}): Favorite {
  return { blueprintId: BLUEPRINT_ID, addedAt: START_TIME, ...overrides };
}

export function createNote(overrides: Partial<BenchNote> = {}): BenchNote {
  return {
    blueprintId: BLUEPRINT_ID,
    text: 'One plate short',
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function createHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 'entry-1',
    blueprintId: BLUEPRINT_ID,
    titleSnapshot: 'Test Crane',
    category: 'vehicles',
    pieceCount: 8,
    estMinutes: 20,
    finishedAt: START_TIME,
    activeSeconds: 600,
    sessionCount: 1,
    ...overrides,
  };
}

interface ContentOptions extends Partial<Blueprint> {
  partCount?: number;
  stepCount?: number;
}

/** A blueprint with parts "Part n" (`<id>-part-n`) and steps "Instruction n" (`<id>-step-n`). */
export function createBlueprintContent({
  partCount = 4,
  stepCount = 4,
  ...overrides
}: ContentOptions = {}): BlueprintContent {
  const blueprint = createBlueprint(overrides);
  const blueprintId = blueprint.id;
  const parts = Array.from({ length: partCount }, (_, index) =>
    createPart({ id: `${blueprintId}-part-${index + 1}`, blueprintId, name: `Part ${index + 1}` }),
  );
  const steps = Array.from({ length: stepCount }, (_, index) =>
    createStep({
      id: `${blueprintId}-step-${index + 1}`,
      blueprintId,
      index: index + 1,
      text: `Instruction ${index + 1}`,
    }),
  );
  const stepParts = steps.map((step, index) => ({
    stepId: step.id,
    partId: parts[index % partCount].id,
    quantity: 2,
  }));
  return { blueprints: [blueprint], parts, steps, stepParts };
}

/** Concatenates the collections of `sources`. A collection that none of them has is empty. */
export function createData(...sources: WorkshopChanges[]): WorkshopData {
  const entries = COLLECTION_NAMES.map((name) => [
    name,
    sources.flatMap((source): readonly object[] => source[name] ?? []),
  ]);
  return Object.fromEntries(entries);
}

let generatedIdCount = 0;

export function generateSequentialId(): string {
  generatedIdCount += 1;
  return `id-${generatedIdCount}`;
}

export function createRuleContext(secondsAfterStart = 0): RuleContext {
  return {
    now: new Date(Date.parse(START_TIME) + secondsAfterStart * 1000),
    generateId: generateSequentialId,
  };
}
