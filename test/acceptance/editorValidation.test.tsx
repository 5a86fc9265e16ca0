import {
  addPart,
  fillBlueprint,
  loadUserRecords,
  openSegment,
  openStep,
  renderEditor,
  renderNewBlueprint,
} from '@test/editor/editorActions';
import { createBlueprintContent } from '@test/factories';
import { flushUpdates, pressButton, pressControl, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

it('shows an inline error and saves nothing when the title is empty', async () => {
  const dependencies = await renderNewBlueprint();
  const saveAll = jest.spyOn(dependencies.repository, 'saveAll');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Enter a title.' })).toBeOnTheScreen();
  expect(saveAll).not.toHaveBeenCalled();
});

it('clears an error as soon as it is corrected', async () => {
  await renderNewBlueprint();
  await pressButton('Save');
  await typeText('Title', 'Tower');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('returns to Details for an error there', async () => {
  await renderEditor('Details');
  await typeText('Estimated minutes', '1e3');
  await openSegment('Steps');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /whole number from 1 to 6000/ })).toBeOnTheScreen();
});

it('shows a long estimate in hours', async () => {
  await renderNewBlueprint();
  await typeText('Estimated minutes', '150');

  expect(screen.getByText('2 h 30 min')).toBeOnTheScreen();
});

it('asks for at least one part', async () => {
  await renderNewBlueprint();
  await typeText('Title', 'Tower');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Add at least one part.' })).toBeOnTheScreen();
});

it('asks for at least one step', async () => {
  await renderNewBlueprint();
  await typeText('Title', 'Tower');
  await pressButton('Next: Parts');
  await addPart('2x4');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Add at least one step.' })).toBeOnTheScreen();
});

it('names the step whose text is too long', async () => {
  await renderEditor('Steps');
  await openStep(3);
  await typeText('Instruction', 'a'.repeat(501));
  await pressButton('Close');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Step 3: The instruction can have up to 500 characters.',
  );
});

it('saves the details of a new blueprint', async () => {
  const dependencies = await renderNewBlueprint();
  await typeText('Estimated minutes', '45');
  await pressControl('radio', 'Robots');
  await pressControl('radio', 'Expert');
  await fillBlueprint('  Tower ');
  await pressButton('Save');

  expect(await loadUserRecords(dependencies, 'blueprints')).toMatchObject([
    { title: 'Tower', category: 'robots', difficulty: 'expert', estMinutes: 45 },
  ]);
});

it.each([
  '🏗️ Crane 👩‍🔧',
  'Château d’Ærø',
  'Cafe\u0301',
  'رافعة البرج',
  '<b>Crane</b> &amp; **{{hook}}**',
])('opens Detail after Save, with the title "%s" as typed', async (title) => {
  await renderNewBlueprint();
  await fillBlueprint(title);
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it("goes back from a new blueprint's Detail to the Catalog", async () => {
  await renderNewBlueprint();
  await fillBlueprint('Tower');
  await pressButton('Save');
  await pressButton('Go back');

  expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
});

it('writes once on a double tap of Save', async () => {
  const { repository } = await renderEditor('Details');
  const saveAll = jest.spyOn(repository, 'saveAll');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(saveAll).toHaveBeenCalledTimes(1);
});

describe('limits', () => {
  it('adds part 1,000', async () => {
    await renderEditor('Parts', createBlueprintContent({ partCount: 999 }));
    await addPart('2x4');

    expect(screen.getByRole('radio', { name: 'Parts · 1,000' })).toBeOnTheScreen();
  });

  it('refuses part 1,001', async () => {
    await renderEditor('Parts', createBlueprintContent({ partCount: 1000 }));
    await pressButton('Add part');

    expect(screen.getByText('A blueprint can have up to 1,000 parts.')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Add a part' })).not.toBeOnTheScreen();
  });

  it('adds step 2,000', async () => {
    await renderEditor('Steps', createBlueprintContent({ stepCount: 1999 }));
    await pressButton('Add step');

    expect(screen.getByRole('heading', { name: 'Step 2000' })).toBeOnTheScreen();
  });

  it('refuses step 2,001', async () => {
    await renderEditor('Steps', createBlueprintContent({ stepCount: 2000 }));
    await pressButton('Add step');

    expect(screen.getByText('A blueprint can have up to 2,000 steps.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Steps · 2,000' })).toBeOnTheScreen();
  });
});
