import { z } from 'zod';

import { blueprintSchema, partSchema, stepSchema, type Part, type StepPart } from './records';

/** A draft holds text that Save would reject, but a stored page has a size limit. */
export const MAX_DRAFT_TEXT_LENGTH = 5000;

const draftTextSchema = z.string().max(MAX_DRAFT_TEXT_LENGTH);

const partInputSchema = z.object({
  name: draftTextSchema,
  code: draftTextSchema,
  colorHex: draftTextSchema,
  quantity: draftTextSchema,
});

/** The editor's unsaved details. Its parts, steps and step parts are in collections of their own. */
export const draftSchema = z.object({
  blueprintId: blueprintSchema.shape.id,
  title: draftTextSchema,
  category: blueprintSchema.shape.category,
  difficulty: blueprintSchema.shape.difficulty,
  estMinutes: draftTextSchema,
  /** The part sheet's input that isn't submitted yet. */
  pendingPart: z.object({ partId: partSchema.shape.id, input: partInputSchema }).optional(),
  /** The step that the open photo picker is for. Android may destroy the app meanwhile. */
  pendingPhotoStepId: stepSchema.shape.id.optional(),
  /** Images that the draft no longer uses. Their files stay until it is saved or discarded. */
  removedImageUris: z.array(z.string()).optional(),
  updatedAt: blueprintSchema.shape.updatedAt,
});

/** A draft's steps are stored in order, so moving one changes no other record. */
export const draftStepSchema = stepSchema.omit({ index: true }).extend({ text: draftTextSchema });

export type Draft = z.infer<typeof draftSchema>;
export type DraftStep = z.infer<typeof draftStepSchema>;
export type PartInput = z.infer<typeof partInputSchema>;

/** One draft with all of its records. It is immutable: an edit keeps every unchanged reference. */
export interface BlueprintDraft extends Omit<Draft, 'updatedAt'> {
  parts: readonly Part[];
  steps: readonly DraftStep[];
  stepParts: readonly StepPart[];
}
