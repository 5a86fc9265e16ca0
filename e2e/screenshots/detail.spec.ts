import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openBlueprint } from '../support/openBlueprint';
import { test } from '../support/test';

test('detail before Start', async ({ page }) => {
  await openScenario(page, 'write-fails');
  await openBlueprint(page, 'Ladder Truck');
  await captureScreen(page, 'detail');
  await pressButton(page, 'Add note');
  await captureScreen(page, 'detail-note-empty');
  await page.getByRole('textbox', { name: 'Note' }).fill('The wheels are in the blue cup.');
  await captureScreen(page, 'detail-note-save-failed');
});

test('detail of an open build', async ({ page }) => {
  await openScenario(page, 'sample');
  await openBlueprint(page, 'Ladder Truck');
  await pressButton(page, 'Turn left');
  await captureScreen(page, 'detail-paused');
  await pressButton(page, 'Start over');
  await captureScreen(page, 'detail-start-over');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard build');
  await captureScreen(page, 'detail-discard');
});

test('detail of a user blueprint', async ({ page }) => {
  await openScenario(page, 'sample');
  await openBlueprint(page, 'Marble Run');
  await captureScreen(page, 'detail-user');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'detail-delete');
});

test('detail with the longest text', async ({ page }) => {
  await openScenario(page, 'long-text');
  await pressButton(page, /^Wonderfully/);
  await captureScreen(page, 'detail-long-text');
  await pressButton(page, 'Edit note');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('One more thing. ');
  await captureScreen(page, 'detail-note-too-long');
});
