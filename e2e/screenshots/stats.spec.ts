import { addDays } from 'date-fns/addDays';

import { openScenario, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

for (const scenarioName of ['empty', 'sample', 'long-text']) {
  test(`Stats in the ${scenarioName} scenario`, async ({ page }) => {
    await openScenario(page, scenarioName);
    await openTab(page, 'Stats');
    await expect(page.getByText('Builds completed')).toBeInViewport();
    await captureScreen(page, `stats-${scenarioName}`);

    await page.getByText('Steps per day').evaluate((node) => node.scrollIntoView());
    await expect(page.getByText('Builds by category')).toBeInViewport();
    await captureScreen(page, `stats-charts-${scenarioName}`);
  });
}

for (const { stateName, elapsedDayCount, expectedText } of [
  { stateName: 'step-needed', elapsedDayCount: 1, expectedText: 'Today still needs a step' },
  { stateName: 'lapsed', elapsedDayCount: 2, expectedText: 'start a new streak' },
]) {
  test(`a streak in the ${stateName} state`, async ({ page }) => {
    await openScenario(page, 'sample');
    await page.clock.setSystemTime(addDays(new Date(), elapsedDayCount));
    await openTab(page, 'Stats');
    await expect(page.getByText(expectedText)).toBeInViewport();
    await captureScreen(page, `stats-${stateName}`);
  });
}

test('a streak of a deleted blueprint', async ({ page }) => {
  await openScenario(page, 'long-text');
  await openTab(page, 'Stats');
  await pressButton(page, /^Streak/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete blueprint');
  await expect(page.getByLabel(/^Streak: 3 days\. Wonderfully/)).toBeInViewport();
  await expect(page.getByText('Blueprint deleted')).toBeHidden();
  await captureScreen(page, 'stats-deleted-blueprint');
});
