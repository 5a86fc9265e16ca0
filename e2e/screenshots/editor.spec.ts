import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { addPhoto, fillField, openEditor, searchLibrary, selectOption } from '../support/editor';
import { expect, test } from '../support/test';

async function openNewBlueprint(page, segmentName, scenarioName = 'empty') {
  await openScenario(page, scenarioName);
  await pressButton(page, 'New blueprint');
  await selectOption(page, segmentName);
}

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeInViewport();
  await captureScreen(page, name);
}

test('empty segments and their errors', async ({ page }) => {
  await openNewBlueprint(page, 'Details');
  await captureState(page, 'editor-details-empty', 'Estimated minutes');
  await selectOption(page, /^Parts/);
  await captureState(page, 'editor-parts-empty', 'No parts yet');
  await selectOption(page, /^Steps/);
  await captureState(page, 'editor-steps-empty', 'No steps yet');

  await pressButton(page, 'Save');
  await fillField(page, 'Estimated minutes', '1.5');
  await captureState(page, 'editor-details-error', 'Enter a title.');
  await selectOption(page, /^Parts/);
  await captureState(page, 'editor-parts-error', 'Add at least one part.');
});

test('failed write', async ({ page }) => {
  await openNewBlueprint(page, 'Details', 'write-fails');
  await fillField(page, 'Title', 'Tower Crane');
  await captureState(page, 'editor-write-failed', "Couldn't save, try again");
});

test('new part sheet', async ({ page }) => {
  await openNewBlueprint(page, /^Parts/);
  await pressButton(page, 'Add part');
  await captureState(page, 'editor-part-sheet-empty', '3005');
  await searchLibrary(page, 'flat 2x2');
  await captureState(page, 'editor-part-sheet-similar', 'Your own part');
  await searchLibrary(page, 'gray Worm gear');
  await fillField(page, 'Quantity', '1000');
  await pressButton(page, 'Done');
  await captureState(page, 'editor-part-sheet-error', 'from 1 to 999');

  await fillField(page, 'Quantity', '2');
  await pressButton(page, /^Not listed/);
  await selectOption(page, 'Other color');
  await fillField(page, 'Hex color', '008a88');
  await captureState(page, 'editor-part-sheet-custom', 'Teal · #008A88');
  await pressButton(page, 'Close');
  await captureState(page, 'editor-discard-part-dialog', 'Discard this part?');
});

test('new step sheet', async ({ page }) => {
  await openNewBlueprint(page, /^Steps/, 'photo-denied');
  await pressButton(page, 'Add step');
  await captureState(page, 'editor-step-sheet-empty', 'Add photo');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Add another');
  await captureState(page, 'editor-step-sheet-error', 'Allow photo access in Settings');
  await pressButton(page, 'Choose parts');
  await captureState(page, 'editor-part-picker-empty', 'No parts yet');
});

test('typical parts', async ({ page }) => {
  await openEditor(page, 'sample', 'Marble Run');
  await selectOption(page, /^Parts/);
  await pressButton(page, 'Add part');
  await searchLibrary(page, 'blue arch');
  await pressButton(page, 'Add another');
  await page.getByText(/^Added/).waitFor();
  await searchLibrary(page, '2x4');
  await captureState(page, 'editor-part-sheet', 'Plate 2 × 4');
  await pressButton(page, 'Done');
  await captureState(page, 'editor-parts', 'Blue · 3001');
  await pressButton(page, 'Remove Orange Brick 2 × 4');
  await captureState(page, 'editor-remove-part-dialog', 'removed from step 2.');
});

test('draft', async ({ page }) => {
  await openNewBlueprint(page, 'Details');
  await fillField(page, 'Title', 'Tower Crane');
  await pressButton(page, 'Close editor');
  await captureState(page, 'editor-leave-dialog', 'Leave without saving?');
  await pressButton(page, 'Keep as draft');
  await captureState(page, 'editor-draft-card', 'Unfinished blueprint');
  await pressButton(page, 'New blueprint');
  await captureState(page, 'editor-draft-offer', 'Unfinished blueprint');
  await pressButton(page, /^Continue unfinished blueprint/);
  await captureState(page, 'editor-draft-restored', 'Draft restored.');
  await pressButton(page, 'Discard');
  await captureState(page, 'editor-discard-draft-dialog', 'Discard this draft?');
});

test('typical steps', async ({ page }) => {
  await openEditor(page, 'sample', 'Marble Run');
  await selectOption(page, /^Steps/);
  await pressButton(page, /^Edit step 2,/);
  await addPhoto(page);
  await captureState(page, 'editor-step-sheet', 'Replace photo');
  await pressButton(page, 'Choose parts');
  await captureState(page, 'editor-part-picker', 'Parts for step 2');
  await pressButton(page, 'Done');
  await fillField(page, 'Quantity of Orange Brick 2 × 4', '14');
  await captureState(page, 'editor-step-sheet-excess', '2 more than listed');
  await fillField(page, 'Quantity of Orange Brick 2 × 4', '0');
  await captureState(page, 'editor-step-quantity-error', 'from 1 to 999');
  await fillField(page, 'Quantity of Orange Brick 2 × 4', '12');
  await pressButton(page, 'Done');
  await captureState(page, 'editor-steps', '12 pieces');

  await pressButton(page, 'Actions for step 3');
  await captureState(page, 'editor-step-actions', 'Remove step');
  await pressButton(page, 'Move to position');
  await captureState(page, 'editor-step-position', 'New position');
  await pressButton(page, 'Close');
  await pressButton(page, 'Actions for step 3');
  await pressButton(page, 'Remove step');
  await captureState(page, 'editor-step-removed', 'Step 3 removed');
});

test('longest text', async ({ page }) => {
  await openEditor(page, 'long-text', 'Wonderfully');
  await captureState(page, 'editor-long-details', '80 / 80');
  await selectOption(page, /^Parts/);
  await captureState(page, 'editor-long-parts', '60 parts');
  await pressButton(page, /^Edit .* Part 1 /);
  await captureState(page, 'editor-long-part-sheet', '40 / 40');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox', { name: 'Search your parts' }).fill('propeller');
  await captureState(page, 'editor-parts-no-match', 'No parts match');

  await selectOption(page, /^Steps/);
  await pressButton(page, /^Edit step 2,/);
  await captureState(page, 'editor-long-step-sheet', '500 / 500');
  await pressButton(page, 'Choose parts');
  await captureState(page, 'editor-long-part-picker', 'Parts for step 2');
  await pressButton(page, 'Done');
  await fillField(page, 'Instruction', '');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save');
  await captureState(page, 'editor-long-steps-error', 'Step 2: Enter an instruction.');
});
