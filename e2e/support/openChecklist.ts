import type { Page } from '@playwright/test';

import { openScenario, pressButton } from './app';
import { openBlueprint } from './openBlueprint';

/** Opens the checklist of the banner's build from its Detail screen, which doesn't resume it. */
export async function openChecklist(page: Page, scenarioName: string) {
  await openScenario(page, scenarioName);
  const bannerLabel = await page
    .getByRole('button', { name: /^Resume / })
    .getAttribute('aria-label');
  await openBlueprint(page, /^Resume ([^,]+)/.exec(bannerLabel)[1]);
  await pressButton(page, 'Parts Checklist');
  await page.getByRole('radio', { name: 'All' }).waitFor();
}
