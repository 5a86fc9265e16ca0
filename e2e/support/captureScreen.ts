import type { Page } from '@playwright/test';

import { expect, test } from './test';

/** Long enough for layout passes, image decoding and the release of a pressed control. */
const SETTLE_DURATION_MS = 400;

const MIN_TARGET_POINTS = 44;
const CONTROL_SELECTOR =
  'input:not([type=file]), textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Lists each visible control that has no accessible name, or is too small for a thumb. */
async function listInaccessibleControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  return controls.filter(({ name, size }) => !name || size < MIN_TARGET_POINTS);
}

export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `output/screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await listInaccessibleControls(page), name).toEqual([]);
}
