import {
  listStepTexts,
  openStep,
  pressStepAction,
  renderEditor,
  searchLibrary,
} from '@test/editor/editorActions';
import { createBlueprintContent, createData, createSession } from '@test/factories';
import { pressButton, pressControl, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function createInstructions(...stepIndexes) {
  return stepIndexes.map((stepIndex) => `Instruction ${stepIndex}`);
}

it('adds steps one after another', async () => {
  await renderEditor('Steps');
  await pressButton('Add step');
  await typeText('Instruction', 'Instruction 5');
  await pressButton('Add another');
  await typeText('Instruction', 'Instruction 6');
  await pressButton('Done');

  expect(listStepTexts()).toEqual(createInstructions(1, 2, 3, 4, 5, 6));
});

it.each(['Done', 'Close'])('drops a new step that is still empty on %s', async (buttonName) => {
  await renderEditor('Steps');
  await pressButton('Add step');
  await pressButton(buttonName);

  expect(listStepTexts()).toEqual(createInstructions(1, 2, 3, 4));
});

it('adds one step on a double tap', async () => {
  await renderEditor('Steps');
  const addButton = screen.getByRole('button', { name: 'Add step' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await typeText('Instruction', 'Instruction 5');
  await pressButton('Done');

  expect(listStepTexts()).toEqual(createInstructions(1, 2, 3, 4, 5));
});

it('keeps typed text when the sheet is closed', async () => {
  await renderEditor('Steps');
  await openStep(1);
  await typeText('Instruction', 'Half a sente');
  await pressButton('Close');

  expect(listStepTexts()[0]).toBe('Half a sente');
});

it('inserts a step after another', async () => {
  await renderEditor('Steps');
  await pressStepAction(1, 'Insert step after');
  await typeText('Instruction', 'Instruction 5');
  await pressButton('Done');

  expect(listStepTexts()).toEqual(createInstructions(1, 5, 2, 3, 4));
});

it.each([
  ['Move up', [2, 1, 3, 4]],
  ['Move down', [1, 3, 2, 4]],
  ['Remove step', [1, 3, 4]],
])('applies "%s" to step 2', async (actionName, expectedOrder) => {
  await renderEditor('Steps');
  await pressStepAction(2, actionName);

  expect(listStepTexts()).toEqual(createInstructions(...expectedOrder));
});

it.each([
  ['Move up', 1],
  ['Move down', 4],
])('disables "%s" on step %i of 4', async (actionName, stepIndex) => {
  await renderEditor('Steps');
  await pressButton(`Actions for step ${stepIndex}`);

  expect(screen.getByRole('button', { name: actionName })).toBeDisabled();
});

it('moves a step to a typed position', async () => {
  await renderEditor('Steps');
  await pressStepAction(1, 'Move to position');
  await typeText('New position', '3');
  await pressButton('Move step');

  expect(listStepTexts()).toEqual(createInstructions(2, 3, 1, 4));
});

it('restores a removed step with its parts on Undo', async () => {
  await renderEditor('Steps');
  await pressStepAction(2, 'Remove step');
  await pressButton('Undo');

  expect(
    screen.getByRole('button', { name: 'Edit step 2, 2 pieces: Instruction 2' }),
  ).toBeOnTheScreen();
});

describe("a step's parts", () => {
  beforeEach(async () => {
    await renderEditor('Steps');
    await openStep(1);
  });

  it.each([
    ['Decrease Red Part 1', '1 unassigned'],
    ['Increase Red Part 2', '1 more than listed'],
  ])('after "%s" the picker shows "%s"', async (buttonName, expectedText) => {
    await pressButton('Choose parts');
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('take every unassigned piece of a part that is tapped in the picker', async () => {
    await pressButton('Choose parts');
    await pressButton('Decrease Red Part 1');
    await pressButton('Decrease Red Part 1');
    await pressControl('checkbox', 'Red Part 1, 2 unassigned');

    expect(screen.getByRole('checkbox', { name: 'Red Part 1, All assigned' })).toBeChecked();
  });

  it('take one piece of a tapped part that other steps have used up', async () => {
    await pressButton('Choose parts');
    await pressControl('checkbox', 'Red Part 2, All assigned');

    expect(screen.getByRole('checkbox', { name: 'Red Part 2, 1 more than listed' })).toBeChecked();
  });

  it('lose a selected part that is tapped in the picker', async () => {
    await pressButton('Choose parts');
    await pressControl('checkbox', 'Red Part 1, All assigned');

    expect(screen.getByRole('checkbox', { name: 'Red Part 1, 2 unassigned' })).not.toBeChecked();
  });

  it('include a part that is created from the picker', async () => {
    await pressButton('Choose parts');
    await pressButton('New part');
    await searchLibrary('3001');
    await typeText('Quantity', '6');
    await pressButton('Done');
    await pressButton('Done');

    expect(screen.getByLabelText('Quantity of Red Brick 2 × 4')).toHaveDisplayValue('6');
  });

  it('keep the sheet open while a typed quantity is invalid', async () => {
    await typeText('Quantity of Red Part 1', '1000');
    await pressButton('Done');

    expect(screen.getByRole('alert', { name: /from 1 to 999/ })).toBeOnTheScreen();
  });

  it('keep their quantity when the sheet is closed on an invalid one', async () => {
    await typeText('Quantity of Red Part 1', '100');
    await typeText('Quantity of Red Part 1', '1000');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Edit step 1, 2 pieces/ })).toBeOnTheScreen();
  });

  it('show a hint when their totals differ from the list', async () => {
    await typeText('Quantity of Red Part 1', '12');
    await pressButton('Done');

    expect(screen.getByText(/^Steps use 10 pieces more than listed/)).toBeOnTheScreen();
  });

  it('do not block Save when their totals differ from the list', async () => {
    await typeText('Quantity of Red Part 1', '12');
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Start Build' })).toBeOnTheScreen();
  });
});

it("resumes an open build on the builder's step after an edit", async () => {
  const sessions = [createSession({ currentStep: 3 })];
  await renderEditor('Steps', createData(createBlueprintContent(), { sessions }));
  await pressStepAction(1, 'Remove step');
  await pressButton('Save');
  await pressButton('Resume Build');

  expect(screen.getByText('Instruction 3')).toBeOnTheScreen();
});

it('renumbers the steps after a removed one', async () => {
  await renderEditor('Steps');
  await pressStepAction(2, 'Remove step');

  expect(screen.getByRole('button', { name: /^Edit step 2,/ })).toHaveTextContent(/Instruction 3/);
});
