import { createNote } from '@test/factories';

import { benchNoteSchema, MAX_NOTE_LENGTH } from '../records';

function isTextValid(text: string) {
  return benchNoteSchema.safeParse(createNote({ text })).success;
}

// Installed apps hold such text, so a stricter measure would discard their records.
it.each([
  ['letters', 'a'],
  ['line breaks', '\n'],
  ['emoji', '🧱'],
  ['lone surrogates', '\ud83e'],
])('accepts the maximum number of %s', (_, character) => {
  expect(isTextValid(character.repeat(MAX_NOTE_LENGTH))).toBe(true);
});

it.each([0, MAX_NOTE_LENGTH + 1])('rejects text of %i characters', (length) => {
  expect(isTextValid('a'.repeat(length))).toBe(false);
});
