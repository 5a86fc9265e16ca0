import { z } from 'zod';

import {
  blueprintSchema,
  MAX_EST_MINUTES,
  MAX_PART_CODE_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY,
  MAX_STEP_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  partSchema,
} from '@/types/records';

/** `subject` names the field in the error message. */
function createTrimmedTextSchema(subject: string, maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `${subject} can have up to ${maxLength} characters.`);
}

/** Digits only: `Number` alone would accept "1.5" and "1e3". */
function createIntegerSchema(subject: string, maximum: number): z.ZodType<number, string> {
  const message = `${subject} must be a whole number from 1 to ${maximum}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= 1 && value <= maximum, message);
}

export const quantityFieldSchema = createIntegerSchema('The quantity', MAX_PART_QUANTITY);

export const colorFieldSchema = z
  .string()
  .trim()
  .toUpperCase()
  .transform((text) => (text.startsWith('#') ? text : `#${text}`))
  .refine(
    (hex) => partSchema.shape.colorHex.safeParse(hex).success,
    'Enter six hex digits, like #FF8800.',
  );

export const detailsFormSchema = z.object({
  title: createTrimmedTextSchema('The title', MAX_TITLE_LENGTH).min(1, 'Enter a title.'),
  category: blueprintSchema.shape.category,
  difficulty: blueprintSchema.shape.difficulty,
  estMinutes: createIntegerSchema('The minutes', MAX_EST_MINUTES),
});

export const partFormSchema = z.object({
  name: createTrimmedTextSchema('The name', MAX_PART_NAME_LENGTH).min(
    1,
    'Choose a part or type its name.',
  ),
  code: createTrimmedTextSchema('The code', MAX_PART_CODE_LENGTH).transform(
    (code) => code || undefined,
  ),
  colorHex: colorFieldSchema,
  quantity: quantityFieldSchema,
});

export type DetailsInput = z.input<typeof detailsFormSchema>;
export type DetailsValues = z.output<typeof detailsFormSchema>;
export type PartValues = z.output<typeof partFormSchema>;

export const stepFormSchema = z.object({
  text: createTrimmedTextSchema('The instruction', MAX_STEP_TEXT_LENGTH).min(
    1,
    'Enter an instruction.',
  ),
});

export function createPositionFormSchema(
  stepCount: number,
): z.ZodType<{ position: number }, { position: string }> {
  return z.object({ position: createIntegerSchema('The position', stepCount) });
}
