import { type BenchNote, MAX_NOTE_LENGTH } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';
import { replaceRecord } from '@/utils/collections';
import { countCodePoints } from '@/utils/text';

import { findBlueprint, findNote } from './lookups';

/** Stores the trimmed text, or deletes the note if that is empty. Throws if it is too long. */
export function saveNote(
  data: WorkshopData,
  { blueprintId, text }: Pick<BenchNote, 'blueprintId' | 'text'>,
  { now }: RuleContext,
): WorkshopChanges {
  const trimmedText = text.trim();
  const length = countCodePoints(trimmedText);
  if (length > MAX_NOTE_LENGTH) {
    throw new RangeError(`text has ${length} code points; the maximum is ${MAX_NOTE_LENGTH}`);
  }
  const previousNote = findNote(data, blueprintId);
  if (!findBlueprint(data, blueprintId) || trimmedText === (previousNote?.text ?? '')) {
    return {};
  }
  if (trimmedText === '') {
    return { notes: data.notes.filter((note) => note !== previousNote) };
  }
  const note = { blueprintId, text: trimmedText, updatedAt: now.toISOString() };
  return {
    notes: previousNote ? replaceRecord(data.notes, previousNote, note) : data.notes.concat(note),
  };
}
