import type { Page } from '@playwright/test';

import { test } from './test';

/** Long enough for layout passes, image decoding and the release of a pressed control. */
const SETTLE_DURATION_MS = 400;

export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `output/screenshots/${test.info().project.name}/${name}.png` });
}
