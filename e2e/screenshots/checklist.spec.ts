import { pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openChecklist } from '../support/openChecklist';
import { test } from '../support/test';

test('checklist filters', async ({ page }) => {
  await openChecklist(page, 'sample');
  await captureScreen(page, 'checklist');
  await page.getByRole('radio', { name: 'This stage' }).click();
  await captureScreen(page, 'checklist-stage');
  await page.getByRole('radio', { name: 'Still needed' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'checklist-still-needed');
});

test('checklist search', async ({ page }) => {
  await openChecklist(page, 'sample');
  await pressButton(page, 'Search parts');
  await page.getByRole('searchbox').fill('plate 2x4');
  await captureScreen(page, 'checklist-search');
  await page.getByRole('searchbox').fill('propeller');
  await captureScreen(page, 'checklist-no-match');
});

test('checklist actions', async ({ page }) => {
  await openChecklist(page, 'sample');
  await pressButton(page, 'Reset');
  await captureScreen(page, 'checklist-reset');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark all');
  await page.getByRole('radio', { name: 'Still needed' }).click();
  await captureScreen(page, 'checklist-all-ready');
});

test('checklist with the longest text', async ({ page }) => {
  await openChecklist(page, 'long-text');
  await captureScreen(page, 'checklist-long-text');
  await page.getByRole('checkbox').nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, 'checklist-long-rows');
});
