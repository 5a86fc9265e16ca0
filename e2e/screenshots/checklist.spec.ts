import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openBlueprint } from '../support/openBlueprint';
import { openChecklist } from '../support/openChecklist';
import { expect, test } from '../support/test';

test('checklist filters', async ({ page }) => {
  await openChecklist(page, 'sample');
  await expect(page.getByText(/^Last session you readied/)).toBeVisible();
  await captureScreen(page, 'checklist');
  await page.getByRole('radio', { name: 'This stage' }).click();
  await expect(page.getByRole('heading', { name: /· Steps? \d/ })).toBeVisible();
  await captureScreen(page, 'checklist-stage');
  await page.getByRole('radio', { name: 'Still needed' }).click();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await captureScreen(page, 'checklist-still-needed');
});

test('checklist search', async ({ page }) => {
  await openChecklist(page, 'sample');
  await pressButton(page, 'Search parts');
  await page.getByRole('searchbox').fill('plate 1x4');
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(/Plate 1 × 4/);
  await captureScreen(page, 'checklist-search');
  await page.getByRole('searchbox').fill('propeller');
  await expect(page.getByText('No parts match')).toBeVisible();
  await captureScreen(page, 'checklist-no-match');
});

test('checklist actions', async ({ page }) => {
  await openChecklist(page, 'sample');
  await pressButton(page, 'Reset');
  await expect(page.getByText('Reset the checklist?')).toBeVisible();
  await captureScreen(page, 'checklist-reset');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark all');
  await page.getByRole('radio', { name: 'Still needed' }).click();
  await expect(page.getByText('Nothing left to find')).toBeVisible();
  await captureScreen(page, 'checklist-all-ready');
});

test('checklist with the longest text', async ({ page }) => {
  await openChecklist(page, 'long-text');
  await expect(page.getByText(/^Last session you readied/)).toBeVisible();
  await captureScreen(page, 'checklist-long-text');
  await page.getByRole('checkbox').nth(1).scrollIntoViewIfNeeded();
  await expect(page.getByRole('checkbox').nth(1)).toBeInViewport();
  await captureScreen(page, 'checklist-long-rows');
});

test('checklist before Start', async ({ page }) => {
  await openScenario(page, 'write-fails');
  await openBlueprint(page, 'Pond Duckling');
  await pressButton(page, 'Parts Checklist');
  await expect(page.getByText(/^0 of \d+ ready$/)).toBeVisible();
  await captureScreen(page, 'checklist-fresh');
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText("Couldn't save, try again")).toBeVisible();
  await captureScreen(page, 'checklist-save-failed');
});
