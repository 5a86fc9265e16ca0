import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { addPhoto, fillField, searchLibrary, selectOption } from '../support/editor';
import { test } from '../support/test';

async function openEditor(page, scenarioName, titleStart) {
  await openScenario(page, scenarioName);
  await page.getByRole('searchbox', { name: 'Search models' }).fill(titleStart);
  await pressButton(page, new RegExp(`^${titleStart}`));
  await pressButton(page, 'Edit');
}

test('empty editor and its errors', async ({ page }) => {
  await openScenario(page, 'photo-denied');
  await pressButton(page, 'New blueprint');
  await captureScreen(page, 'editor-details-empty');
  await selectOption(page, /^Steps/);
  await captureScreen(page, 'editor-steps-empty');

  await pressButton(page, 'Save');
  await fillField(page, 'Estimated minutes', '1.5');
  await captureScreen(page, 'editor-details-error');
  await selectOption(page, /^Parts/);
  await captureScreen(page, 'editor-parts-error');

  await pressButton(page, 'Add part');
  await captureScreen(page, 'editor-part-sheet-empty');
  await searchLibrary(page, 'Worm gear');
  await fillField(page, 'Quantity', '1000');
  await pressButton(page, 'Done');
  await captureScreen(page, 'editor-part-sheet-error');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-discard-part-dialog');
  await pressButton(page, 'Discard');

  await selectOption(page, /^Steps/);
  await pressButton(page, 'Add step');
  await captureScreen(page, 'editor-step-sheet-empty');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Add another');
  await captureScreen(page, 'editor-step-sheet-error');
});

test('typical parts and draft', async ({ page }) => {
  await openEditor(page, 'sample', 'Marble Run');
  await selectOption(page, /^Parts/);
  await pressButton(page, 'Add part');
  await searchLibrary(page, 'blue arch');
  await pressButton(page, 'Add another');
  await page.getByText(/^Added/).waitFor();
  await searchLibrary(page, '2x4');
  await captureScreen(page, 'editor-part-sheet');
  await pressButton(page, 'Done');
  await captureScreen(page, 'editor-parts');
  await pressButton(page, 'Remove Orange Brick 2 × 4');
  await captureScreen(page, 'editor-remove-part-dialog');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Close editor');
  await captureScreen(page, 'editor-leave-dialog');
  await pressButton(page, 'Keep as draft');
  await pressButton(page, 'Go back');
  await pressButton(page, 'New blueprint');
  await captureScreen(page, 'editor-draft-offer');
  await pressButton(page, /^Continue unsaved changes/);
  await captureScreen(page, 'editor-draft-restored');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'editor-discard-draft-dialog');
});

test('typical steps', async ({ page }) => {
  await openEditor(page, 'sample', 'Marble Run');
  await selectOption(page, /^Steps/);
  await pressButton(page, /^Edit step 2,/);
  await addPhoto(page);
  await captureScreen(page, 'editor-step-sheet');
  await pressButton(page, 'Choose parts');
  await captureScreen(page, 'editor-part-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Done');
  await captureScreen(page, 'editor-steps');

  await pressButton(page, 'Actions for step 3');
  await captureScreen(page, 'editor-step-actions');
  await pressButton(page, 'Move to position');
  await captureScreen(page, 'editor-step-position');
  await pressButton(page, 'Close');
  await pressButton(page, 'Actions for step 3');
  await pressButton(page, 'Remove step');
  await captureScreen(page, 'editor-step-removed');
});

test('longest text', async ({ page }) => {
  await openEditor(page, 'long-text', 'Wonderfully');
  await captureScreen(page, 'editor-long-details');
  await selectOption(page, /^Parts/);
  await captureScreen(page, 'editor-long-parts');
  await pressButton(page, /^Edit .* Part 1 /);
  await captureScreen(page, 'editor-long-part-sheet');
  await pressButton(page, 'Close');

  await selectOption(page, /^Steps/);
  await pressButton(page, /^Edit step 2,/);
  await captureScreen(page, 'editor-long-step-sheet');
  await pressButton(page, 'Choose parts');
  await captureScreen(page, 'editor-long-part-picker');
  await pressButton(page, 'Done');
  await fillField(page, 'Instruction', '');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-long-steps-error');
});
