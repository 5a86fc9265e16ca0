import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openBlueprint } from '../support/openBlueprint';
import { expect, test } from '../support/test';

test('detail before Start', async ({ page }) => {
  await openScenario(page, 'write-fails');
  await openBlueprint(page, 'Ladder Truck');
  await expect(page.getByRole('button', { name: 'Add note' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'detail');

  await pressButton(page, 'Add note');
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await expect(noteField).toBeFocused();
  await captureScreen(page, 'detail-note-empty');

  await noteField.fill('The wheels are in the blue cup.');
  await expect(page.getByText(/aren't saved yet/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'detail-note-save-failed');
});

test('detail of an open build', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButton(page, /^Resume /);
  await pressButton(page, 'Pause');
  await expect(page.getByText(/in the blue cup/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'detail-paused');

  await pressButton(page, 'Build options');
  await expect(page.getByRole('dialog', { name: 'Build options' })).toBeVisible();
  await captureScreen(page, 'detail-build-options');

  await pressButton(page, 'Start over');
  await expect(page.getByRole('alertdialog', { name: 'Start over?' })).toBeVisible();
  await captureScreen(page, 'detail-start-over');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Build options');
  await pressButton(page, 'Discard build');
  await expect(page.getByRole('alertdialog', { name: 'Discard this build?' })).toBeVisible();
  await captureScreen(page, 'detail-discard');
});

test('detail of a completed model', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButton(page, /^Robots,/);
  await pressButton(page, /, Beginner, .*, Completed$/);
  await expect(page.getByRole('button', { name: 'Build again' })).toBeInViewport();
  await captureScreen(page, 'detail-completed');
});

test('detail of a user blueprint', async ({ page }) => {
  await openScenario(page, 'sample');
  await openBlueprint(page, 'Marble Run');
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeInViewport();
  await captureScreen(page, 'detail-user');

  await pressButton(page, 'Delete');
  await expect(page.getByRole('alertdialog', { name: 'Delete this blueprint?' })).toBeVisible();
  await captureScreen(page, 'detail-delete');
});

test('detail with the longest text', async ({ page }) => {
  await openScenario(page, 'long-text');
  await pressButton(page, /^Wonderfully/);
  await expect(page.getByRole('button', { name: 'Resume Build' })).toBeInViewport();
  await captureScreen(page, 'detail-long-text');

  await pressButton(page, 'Edit note');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('One more thing. ');
  await expect(page.getByText(/^Too long/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'detail-note-too-long');
});

test('detail of a wide model that has been turned', async ({ page }) => {
  await openScenario(page, 'empty');
  await openBlueprint(page, 'Evergreen Steam Locomotive');
  await pressButton(page, 'Turn right');
  await expect(page.getByRole('img', { name: 'Finished model' }).locator('svg')).toBeVisible();
  await captureScreen(page, 'detail-turned');
});

test('detail of a blueprint without steps', async ({ page }) => {
  await openScenario(page, 'incomplete-blueprint');
  await openBlueprint(page, 'Test Crane');
  await expect(page.getByText(/needs at least one part and one step/)).toBeInViewport();
  await captureScreen(page, 'detail-incomplete');
});
