import { addDays } from 'date-fns/addDays';

import { openScenario, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { swipeLeft } from '../support/swipeLeft';
import { test } from '../support/test';

test.use({ hasTouch: true });

async function captureTabs(page, state) {
  await openTab(page, 'Vault');
  await captureScreen(page, `vault-${state}`);
  await openTab(page, 'Stats');
  await captureScreen(page, `stats-${state}`);
  await page
    .getByRole('heading', { name: 'Steps per day' })
    .evaluate((node) => node.scrollIntoView());
  await captureScreen(page, `stats-charts-${state}`);
  await openTab(page, 'History');
  await captureScreen(page, `history-${state}`);
}

function getNewestHistoryRow(page) {
  return page.getByRole('button', { name: /, finished / }).first();
}

test('empty tabs', async ({ page }) => {
  await openScenario(page, 'empty');
  await captureTabs(page, 'empty');
});

for (const scenarioName of ['sample', 'long-text']) {
  test(`tabs in the ${scenarioName} scenario`, async ({ page }) => {
    await openScenario(page, scenarioName);
    await captureTabs(page, scenarioName);
    await swipeLeft(page, getNewestHistoryRow(page));
    await captureScreen(page, `history-delete-${scenarioName}`);
    await pressButton(page, 'Cancel');
    await getNewestHistoryRow(page).click();
    await captureScreen(page, `history-detail-${scenarioName}`);
    await pressButton(page, 'Go back');
    await openTab(page, 'Vault');
    await page
      .getByRole('button', { name: /from Vault$/ })
      .first()
      .click();
    await captureScreen(page, `vault-undo-${scenarioName}`);
  });
}

test('a streak that needs a step, and then lapses', async ({ page }) => {
  await openScenario(page, 'sample');
  await page.clock.setSystemTime(addDays(new Date(), 1));
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats-step-needed');
  await openTab(page, 'Vault');
  await page.clock.setSystemTime(addDays(new Date(), 2));
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats-lapsed');
});

test('a deleted blueprint', async ({ page }) => {
  await openScenario(page, 'long-text');
  await openTab(page, 'Stats');
  await pressButton(page, /^Streak/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete blueprint');
  await captureScreen(page, 'stats-deleted-blueprint');
  await openTab(page, 'History');
  await getNewestHistoryRow(page).click();
  await captureScreen(page, 'history-detail-deleted-blueprint');
});
