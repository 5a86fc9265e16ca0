import { openScenario, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { swipeLeft } from '../support/swipeLeft';
import { expect, test } from '../support/test';

test.use({ hasTouch: true });

test('empty History', async ({ page }) => {
  await openScenario(page, 'empty');
  await openTab(page, 'History');
  await expect(page.getByText('No builds yet')).toBeInViewport();
  await captureScreen(page, 'history-empty');
});

for (const scenarioName of ['sample', 'long-text']) {
  test(`History in the ${scenarioName} scenario`, async ({ page }) => {
    await openScenario(page, scenarioName);
    await openTab(page, 'History');
    const newestRow = page.getByRole('button', { name: /, finished / }).first();
    await expect(newestRow).toBeInViewport();
    await captureScreen(page, `history-${scenarioName}`);

    await swipeLeft(page, newestRow);
    await expect(page.getByRole('alertdialog', { name: 'Delete this build?' })).toBeVisible();
    await captureScreen(page, `history-delete-${scenarioName}`);

    await pressButton(page, 'Cancel');
    await newestRow.click();
    await expect(page.getByRole('button', { name: 'Build again' })).toBeEnabled();
    await captureScreen(page, `history-detail-${scenarioName}`);
  });
}

test('an entry of a deleted blueprint', async ({ page }) => {
  await openScenario(page, 'long-text');
  await pressButton(page, /^Wonderfully/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete blueprint');
  await openTab(page, 'History');
  await pressButton(page, /, finished /);
  await expect(page.getByText('Blueprint deleted')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Build again' })).toBeDisabled();
  await captureScreen(page, 'history-detail-deleted-blueprint');
});
