import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 10;
const MOVE_DISTANCE_PIXELS = 14;

/** Playwright's touchscreen can only tap, so the swipe goes through the DevTools protocol. */
export async function swipeLeft(page: Page, target: Locator) {
  const box = await target.boundingBox();
  const x = box.x + box.width * 0.8;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y }]);
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    await dispatchTouch('touchMove', [{ x: x - index * MOVE_DISTANCE_PIXELS, y }]);
  }
  await dispatchTouch('touchEnd', []);
}
