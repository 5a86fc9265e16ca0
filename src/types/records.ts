import { z } from 'zod';

export const MAX_TITLE_LENGTH = 80;
export const MAX_EST_MINUTES = 6000;
export const MAX_PART_NAME_LENGTH = 80;
export const MAX_PART_CODE_LENGTH = 40;
export const MAX_PART_QUANTITY = 999;
export const MAX_STEP_TEXT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PART_COUNT = 1000;
export const MAX_STEP_COUNT = 2000;

export const CATEGORIES = ['vehicles', 'architecture', 'robots', 'micro'] as const;
export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced', 'expert'] as const;

/** zod measures a string in code points, so an emoji counts as one character. */
function createTextSchema(maxLength: number): z.ZodString {
  return z.string().min(1).max(maxLength);
}

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime({ offset: true });
const countSchema = z.int().min(1);
const secondsSchema = z.int().min(0);
const quantitySchema = countSchema.max(MAX_PART_QUANTITY);

export const blueprintSchema = z.object({
  id: idSchema,
  source: z.enum(['bundled', 'user']),
  title: createTextSchema(MAX_TITLE_LENGTH),
  /** Bundled blueprints only. */
  description: z.string().optional(),
  category: z.enum(CATEGORIES),
  difficulty: z.enum(DIFFICULTIES),
  estMinutes: countSchema.max(MAX_EST_MINUTES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const partSchema = z.object({
  id: idSchema,
  blueprintId: idSchema,
  name: createTextSchema(MAX_PART_NAME_LENGTH),
  code: createTextSchema(MAX_PART_CODE_LENGTH).optional(),
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/),
  quantity: quantitySchema,
});

export const stepSchema = z.object({
  id: idSchema,
  blueprintId: idSchema,
  /** Starts at 1. */
  index: countSchema,
  text: createTextSchema(MAX_STEP_TEXT_LENGTH),
  /** Relative to the document directory, whose path changes across app updates on iOS. */
  imageUri: z.string().optional(),
});

export const stepPartSchema = z.object({
  stepId: idSchema,
  partId: idSchema,
  quantity: quantitySchema,
});

export const favoriteSchema = z.object({
  blueprintId: idSchema,
  addedAt: timestampSchema,
});

export const buildSessionSchema = z.object({
  id: idSchema,
  blueprintId: idSchema,
  state: z.enum(['not_started', 'in_progress', 'paused', 'completed']),
  /** The furthest step reached. */
  currentStep: countSchema,
  startedAt: timestampSchema,
  lastActiveAt: timestampSchema,
  activeSeconds: secondsSchema,
  sessionCount: countSchema,
});

export const partCheckSchema = z.object({
  sessionId: idSchema,
  partId: idSchema,
  ready: z.boolean(),
  checkedAt: timestampSchema.optional(),
  sessionNumber: countSchema,
});

export const stepLogSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  blueprintId: idSchema,
  /** Unique within a session. `stepIndex` is not, because an edit changes indexes. */
  stepId: idSchema,
  stepIndex: countSchema,
  /** Written with the local UTC offset: its first 10 characters are the day it counts for. */
  completedAt: timestampSchema,
});

export const benchNoteSchema = z.object({
  blueprintId: idSchema,
  text: createTextSchema(MAX_NOTE_LENGTH),
  updatedAt: timestampSchema,
});

export const historyEntrySchema = z.object({
  id: idSchema,
  blueprintId: idSchema,
  titleSnapshot: createTextSchema(MAX_TITLE_LENGTH),
  category: z.enum(CATEGORIES),
  pieceCount: countSchema,
  /** The blueprint's estimate at Finish, kept so that an edit or a deletion cannot change it. */
  estMinutes: countSchema,
  finishedAt: timestampSchema,
  activeSeconds: secondsSchema,
  sessionCount: countSchema,
});

export const settingsSchema = z.object({
  bannerDismissedAt: timestampSchema.optional(),
  contentVersion: z.int().min(0),
  fadesEarlierPieces: z.boolean(),
});

export type Category = (typeof CATEGORIES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type Blueprint = z.infer<typeof blueprintSchema>;
export type Part = z.infer<typeof partSchema>;
export type Step = z.infer<typeof stepSchema>;
export type StepPart = z.infer<typeof stepPartSchema>;
export type Favorite = z.infer<typeof favoriteSchema>;
export type BuildSession = z.infer<typeof buildSessionSchema>;
export type PartCheck = z.infer<typeof partCheckSchema>;
export type StepLog = z.infer<typeof stepLogSchema>;
export type BenchNote = z.infer<typeof benchNoteSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type Settings = z.infer<typeof settingsSchema>;
