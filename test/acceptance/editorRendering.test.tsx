import { openStep, renderEditor, searchLibrary } from '@test/editor/editorActions';
import { createBlueprintContent } from '@test/factories';
import { pressButton, typeText } from '@test/renderApp';

import { EditorRow } from '@/screens/BlueprintEditor/components/EditorRow';
import { ColorGroup } from '@/screens/BlueprintEditor/components/parts/ColorGroup';

jest.mock('@/screens/BlueprintEditor/components/EditorRow', () => ({
  EditorRow: jest.fn(
    jest.requireActual('@/screens/BlueprintEditor/components/EditorRow').EditorRow,
  ),
}));

jest.mock('@/screens/BlueprintEditor/components/parts/ColorGroup', () => ({
  ColorGroup: jest.fn(
    jest.requireActual('@/screens/BlueprintEditor/components/parts/ColorGroup').ColorGroup,
  ),
}));

function listRenderedLabels() {
  return EditorRow.mock.calls.map(([{ label }]) => label);
}

beforeEach(() => EditorRow.mockClear());

it('renders no other row for a keystroke in a 200-step blueprint', async () => {
  await renderEditor('Steps', createBlueprintContent({ partCount: 60, stepCount: 200 }));
  await openStep(2);
  EditorRow.mockClear();
  await typeText('Instruction', 'Instruction 2!');

  expect(listRenderedLabels()).toEqual(['Edit step 2, 2 pieces: Instruction 2!']);
});

it('renders no color for a keystroke in the library search', async () => {
  await renderEditor('Parts');
  await pressButton('Add part');
  ColorGroup.mockClear();
  await searchLibrary('2');

  expect(ColorGroup).not.toHaveBeenCalled();
});

it.each(['Parts', 'Steps'])(
  'renders only the first rows of the longest %s list',
  async (segment) => {
    await renderEditor(segment, createBlueprintContent({ partCount: 1000, stepCount: 2000 }));

    const rowCount = new Set(listRenderedLabels()).size;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(100);
  },
);
