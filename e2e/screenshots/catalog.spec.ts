import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { fillField } from '../support/editor';
import { expect, test } from '../support/test';

test('catalog on a fresh install', async ({ page }) => {
  await openScenario(page, 'empty');
  await expect(page.getByRole('button', { name: /^Vehicles,/ })).toBeInViewport();
  await captureScreen(page, 'catalog-fresh');

  await page.getByRole('searchbox').fill('qwerty');
  await expect(page.getByText('No models match')).toBeInViewport();
  await captureScreen(page, 'catalog-no-match');
});

test('catalog filters', async ({ page }) => {
  await openScenario(page, 'sample');
  await expect(page.getByRole('button', { name: 'Status' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'catalog');

  await pressButton(page, 'Time');
  await page.getByRole('radio', { name: 'Up to 1 h' }).check();
  await expect(page.getByRole('dialog', { name: 'Time' })).toBeVisible();
  await captureScreen(page, 'catalog-filter-sheet');

  await pressButton(page, /^Show /);
  await pressButton(page, 'Status');
  await page.getByRole('checkbox', { name: 'Completed' }).check();
  await captureScreen(page, 'catalog-filter-sheet-status');

  await pressButton(page, /^Show /);
  await expect(page.getByRole('button', { name: /^Remove filter/ })).toHaveCount(2);
  await captureScreen(page, 'catalog-filtered');
});

test('category collection', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButton(page, /^Vehicles,/);
  await expect(page.getByRole('heading', { name: 'Vehicles' })).toBeVisible();
  await captureScreen(page, 'catalog-collection');
});

test('catalog with the longest text', async ({ page }) => {
  await openScenario(page, 'long-text');
  await expect(page.getByRole('button', { name: /^Resume Wonderfully/ })).toBeInViewport();
  await captureScreen(page, 'catalog-long-text');

  await page.getByRole('searchbox').fill('harbor');
  await expect(page.getByRole('button', { name: /^Wonderfully/ })).toBeInViewport();
  await captureScreen(page, 'catalog-search-long-text');
});

test('category collection with the longest text', async ({ page }) => {
  await openScenario(page, 'long-text');
  await pressButton(page, /^Architecture,/);
  await expect(page.getByRole('heading', { name: 'Architecture' })).toBeVisible();
  await page.getByRole('button', { name: /^Wonderfully/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-collection-long-text');
});

test('catalog with many drafts', async ({ page }) => {
  await openScenario(page, 'empty');
  for (const title of ['Tower Crane', 'Moon Buggy', 'Tree House']) {
    await pressButton(page, 'New blueprint');
    await fillField(page, 'Title', title);
    await pressButton(page, 'Close editor');
    await pressButton(page, 'Keep as draft');
  }
  await expect(page.getByText('Tree House')).toBeInViewport();
  await captureScreen(page, 'catalog-drafts');

  await pressButton(page, 'Show 2 more drafts');
  await expect(page.getByText('Tower Crane')).toBeInViewport();
  await captureScreen(page, 'catalog-drafts-expanded');
});

test('catalog after a failed write', async ({ page }) => {
  await openScenario(page, 'write-fails');
  await pressButton(page, 'Favorite Kingfisher Castle');
  await expect(page.getByText("Couldn't save, try again")).toBeInViewport();
  await captureScreen(page, 'catalog-save-failed');
});
