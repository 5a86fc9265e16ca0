import { z } from 'zod';

import { blueprintSchema, stepSchema } from './records';

/** In UTF-16 units. A draft holds text that Save would reject, but a stored page has a size limit. */
export const MAX_DRAFT_TEXT_LENGTH = 5000;

const draftTextSchema = z.string().max(MAX_DRAFT_TEXT_LENGTH);

/** The editor's unsaved details. Its parts, steps and step parts are in collections of their own. */
export const draftSchema = z.object({
  blueprintId: blueprintSchema.shape.id,
  title: draftTextSchema,
  category: blueprintSchema.shape.category,
  difficulty: blueprintSchema.shape.difficulty,
  estMinutes: draftTextSchema,
  /** The step that the open photo picker is for. Android may destroy the app meanwhile. */
  pendingPhotoStepId: stepSchema.shape.id.optional(),
  updatedAt: blueprintSchema.shape.updatedAt,
});

export const draftStepSchema = stepSchema.extend({ text: draftTextSchema });

export type Draft = z.infer<typeof draftSchema>;
export type DraftStep = z.infer<typeof draftStepSchema>;
