import type { Page } from '@playwright/test';

/** Opens a scenario of dev/scenarios.ts, or real storage when `scenarioName` is left out. */
export async function openScenario(page: Page, scenarioName?: string) {
  await page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
  await page.getByRole('heading').first().waitFor();
}

/** A string matches the whole accessible name. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
