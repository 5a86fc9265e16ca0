import type { z } from 'zod';

import { draftSchema, draftStepSchema } from './draft';
import {
  benchNoteSchema,
  blueprintSchema,
  buildSessionSchema,
  favoriteSchema,
  historyEntrySchema,
  partCheckSchema,
  partSchema,
  settingsSchema,
  stepLogSchema,
  stepPartSchema,
  stepSchema,
} from './records';

export const RECORD_SCHEMAS = {
  blueprints: blueprintSchema,
  parts: partSchema,
  steps: stepSchema,
  stepParts: stepPartSchema,
  favorites: favoriteSchema,
  sessions: buildSessionSchema,
  partChecks: partCheckSchema,
  /** The recent logs and those of unfinished sessions. The others are in `archivedStepLogs`. */
  stepLogs: stepLogSchema,
  archivedStepLogs: stepLogSchema,
  notes: benchNoteSchema,
  history: historyEntrySchema,
  /** At most one record. */
  settings: settingsSchema,
  drafts: draftSchema,
  draftParts: partSchema,
  draftSteps: draftStepSchema,
  draftStepParts: stepPartSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
type CollectionRecord<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** Every stored record. Collections and records are immutable: a change is a new reference. */
export type WorkshopData = { readonly [Name in CollectionName]: readonly CollectionRecord<Name>[] };

export const EMPTY_WORKSHOP_DATA: WorkshopData = {
  blueprints: [],
  parts: [],
  steps: [],
  stepParts: [],
  favorites: [],
  sessions: [],
  partChecks: [],
  stepLogs: [],
  archivedStepLogs: [],
  notes: [],
  history: [],
  settings: [],
  drafts: [],
  draftParts: [],
  draftSteps: [],
  draftStepParts: [],
};

/** The collections that an action replaces, each in full. */
export type WorkshopChanges = Partial<WorkshopData>;

export interface RuleContext {
  now: Date;
  generateId: () => string;
}

/** A pure function from the records and an action's input to the changes to store. */
export type Rule<Input> = (
  data: WorkshopData,
  input: Input,
  context: RuleContext,
) => WorkshopChanges;

export type BlueprintContent = Pick<WorkshopData, 'blueprints' | 'parts' | 'steps' | 'stepParts'>;

export interface BundledCatalog extends BlueprintContent {
  contentVersion: number;
}
