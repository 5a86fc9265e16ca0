import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('catalog on a fresh install', async ({ page }) => {
  await openScenario(page, 'empty');
  await captureScreen(page, 'catalog-fresh');
  await page.getByRole('searchbox').fill('qwerty');
  await captureScreen(page, 'catalog-no-match');
});

test('catalog filters', async ({ page }) => {
  await openScenario(page, 'sample');
  await captureScreen(page, 'catalog');
  await pressButton(page, 'Time');
  await page.getByRole('radio', { name: 'Up to 1 h' }).click();
  await captureScreen(page, 'catalog-time-filter');
  await pressButton(page, /^Show /);
  await captureScreen(page, 'catalog-filtered');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'My blueprints' }).click();
  await captureScreen(page, 'catalog-all-filters');
});

test('category collection', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButton(page, /^Vehicles,/);
  await captureScreen(page, 'catalog-collection');
});

test('catalog with the longest text', async ({ page }) => {
  await openScenario(page, 'long-text');
  await captureScreen(page, 'catalog-long-text');
  await pressButton(page, /^Architecture,/);
  await captureScreen(page, 'catalog-collection-long-text');
});
