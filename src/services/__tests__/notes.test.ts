import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createNote,
  createRuleContext,
} from '@test/factories';

import { saveNote } from '../notes';

const WITHOUT_NOTE = createData(createBlueprintContent());
const WITH_NOTE = createData(createBlueprintContent(), { notes: [createNote({ text: 'Old' })] });

function saveText(data, text) {
  return saveNote(data, { blueprintId: BLUEPRINT_ID, text }, createRuleContext());
}

it('stores the trimmed text', () => {
  expect(saveText(WITHOUT_NOTE, '  Blue cup\n')).toEqual({
    notes: [createNote({ text: 'Blue cup' })],
  });
});

it('keeps one note per blueprint', () => {
  expect(saveText(WITH_NOTE, 'New')).toEqual({ notes: [createNote({ text: 'New' })] });
});

it('deletes the note when only whitespace is saved', () => {
  expect(saveText(WITH_NOTE, ' \n\t')).toEqual({ notes: [] });
});

it('writes nothing for unchanged text', () => {
  expect(saveText(WITH_NOTE, 'Old ')).toEqual({});
});

it('accepts 2,000 code points', () => {
  expect(saveText(WITHOUT_NOTE, '🧱'.repeat(2000)).notes).toHaveLength(1);
});

it('rejects 2,001 code points', () => {
  expect(() => saveText(WITH_NOTE, 'a'.repeat(2001))).toThrow('text has 2001 code points');
});

it('ignores a deleted blueprint', () => {
  expect(saveText(createData(), 'Blue cup')).toEqual({});
});
