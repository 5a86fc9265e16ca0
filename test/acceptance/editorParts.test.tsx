import {
  addPart,
  loadUserRecords,
  openSegment,
  renderEditor,
  searchLibrary,
} from '@test/editor/editorActions';
import { createBlueprintContent } from '@test/factories';
import { listRowLabels } from '@test/listRowLabels';
import { pressButton, pressControl, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function saveAndLoadLastPart(dependencies) {
  await pressButton('Done');
  await pressButton('Save');
  return (await loadUserRecords(dependencies, 'parts')).at(-1);
}

async function renderPartSheet() {
  const dependencies = await renderEditor('Parts');
  await pressButton('Add part');
  return dependencies;
}

it('adds a library part in a named color', async () => {
  const dependencies = await renderPartSheet();
  await searchLibrary('4x2');
  await pressControl('radio', 'Plate 2 × 4, 3020');
  await pressControl('radio', 'Orange');
  await pressButton('Increase quantity');

  expect(await saveAndLoadLastPart(dependencies)).toMatchObject({
    name: 'Plate 2 × 4',
    code: '3020',
    colorHex: '#FE8A18',
    quantity: 2,
  });
});

it('decreases a quantity over the limit to the limit', async () => {
  await renderPartSheet();
  await typeText('Quantity', '5000');
  await pressButton('Decrease quantity');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('999');
});

it('selects the first match and the color that the search names', async () => {
  await renderPartSheet();
  await searchLibrary('blue 2x4');

  expect(screen.getByRole('radio', { name: 'Brick 2 × 4, 3001' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

it('restores the picked color when the search no longer names one', async () => {
  await renderPartSheet();
  await pressControl('radio', 'Green');
  await searchLibrary('tan');
  await searchLibrary('tank');

  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});

it('keeps a color that was picked after the search named another', async () => {
  await renderPartSheet();
  await searchLibrary('blue 2x4');
  await pressControl('radio', 'Green');
  await searchLibrary('blue 2x6');

  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});

it('adds a part with a free name, code and color', async () => {
  const dependencies = await renderPartSheet();
  await pressButton(/^Not listed/);
  await typeText('Name', ' Gear ');
  await typeText('Code', 'G-24');
  await pressControl('radio', 'Other color');
  await typeText('Hex color', 'ff8800');
  await typeText('Quantity', '999');

  expect(await saveAndLoadLastPart(dependencies)).toMatchObject({
    name: 'Gear',
    code: 'G-24',
    colorHex: '#FF8800',
    quantity: 999,
  });
});

it('keeps the sheet open with an error for an invalid quantity', async () => {
  await renderPartSheet();
  await searchLibrary('3001');
  await typeText('Quantity', '1.5');
  await pressButton('Done');

  expect(screen.getByRole('alert', { name: /quantity must be a whole number/ })).toBeOnTheScreen();
});

it('asks for a part when none is chosen', async () => {
  await renderPartSheet();
  await pressButton('Add another');

  expect(screen.getByRole('alert', { name: 'Choose a part or type its name.' })).toBeOnTheScreen();
});

describe('Add another', () => {
  beforeEach(async () => {
    await renderPartSheet();
    await searchLibrary('orange 3001');
    await typeText('Quantity', '6');
    await pressButton('Add another');
  });

  it('confirms the added part', () => {
    expect(screen.getByText('Added Orange Brick 2 × 4, 6 pieces.')).toBeOnTheScreen();
  });

  it('resets everything but the color', () => {
    expect(screen.getByLabelText('Search the parts library')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
    expect(screen.getByRole('radio', { name: 'Orange' })).toBeChecked();
  });

  it('lets Done close the untouched form', async () => {
    await pressButton('Done');
    expect(screen.getByRole('radio', { name: 'Parts · 5' })).toBeOnTheScreen();
  });
});

it('merges a part that is added again into its row', async () => {
  await renderEditor('Parts');
  await addPart('2x4');
  await addPart('3001');

  expect(listRowLabels(/^Edit Red Brick/)).toEqual(['Edit Red Brick 2 × 4, 2 pieces, 0 in steps']);
  expect(screen.getByText(/was already listed/)).toBeOnTheScreen();
});

it('clears the error of a duplicate part when another color is picked', async () => {
  await renderEditor('Parts');
  await pressButton(/^Edit Red Part 2,/);
  await typeText('Name', 'Part 1');
  await pressButton('Done');
  const error = screen.getByRole('alert', { name: /already in the list/ });
  await pressControl('radio', 'Blue');

  expect(error).not.toBeOnTheScreen();
});

it('edits a part in its row', async () => {
  await renderEditor('Parts');
  await pressButton(/^Edit Red Part 2,/);
  await typeText('Name', 'Beam');
  await pressButton('Done');

  expect(listRowLabels(/^Edit Red/)[1]).toBe('Edit Red Beam, 2 pieces');
});

describe('closing the sheet with typed input', () => {
  beforeEach(async () => {
    await renderPartSheet();
    await searchLibrary('Worm gear');
    await pressButton('Close');
  });

  it('keeps the input when the user continues editing', async () => {
    await pressButton('Continue editing');
    expect(screen.getByRole('radio', { name: 'Worm gear, Your own part' })).toBeChecked();
  });

  it('leaves no change when the user discards it', async () => {
    await pressButton('Discard');
    await pressButton('Close editor');
    expect(screen.getByRole('button', { name: 'Start Build' })).toBeOnTheScreen();
  });
});

describe('removing a part', () => {
  beforeEach(async () => {
    await renderEditor('Parts', createBlueprintContent({ partCount: 2 }));
    await pressButton('Remove Red Part 2');
  });

  it('asks first and names the steps', () => {
    expect(screen.getByText('It will also be removed from steps 2 and 4.')).toBeOnTheScreen();
  });

  it('keeps the part on Cancel', async () => {
    await pressButton('Cancel');
    expect(screen.getByRole('radio', { name: 'Parts · 2' })).toBeOnTheScreen();
  });

  it('removes it from its steps', async () => {
    await pressButton('Remove part');
    await openSegment('Steps');
    expect(listRowLabels(/No parts/)).toEqual([
      'Edit step 2, No parts: Instruction 2',
      'Edit step 4, No parts: Instruction 4',
    ]);
  });
});

it('searches a long parts list', async () => {
  await renderEditor('Parts', createBlueprintContent({ partCount: 12, stepCount: 12 }));
  await typeText('Search your parts', 'part 12');

  expect(listRowLabels(/^Edit Red/)).toEqual(['Edit Red Part 12, 2 pieces']);
});
