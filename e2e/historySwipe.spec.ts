import { openScenario, openTab, pressButton } from './support/app';
import { swipeLeft } from './support/swipeLeft';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

/** Returns the newest entry's row, located by a name that no other row has. */
async function openHistory(page) {
  await openScenario(page, 'sample');
  await openTab(page, 'History');
  const name = await page
    .getByRole('button', { name: /, finished / })
    .first()
    .getAttribute('aria-label');
  return page.getByRole('button', { name });
}

test('a swipe deletes a History entry after confirmation', async ({ page }) => {
  const row = await openHistory(page);

  await swipeLeft(page, row);
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(row).toBeHidden();
});

test('a swiped row closes on Cancel', async ({ page }) => {
  const row = await openHistory(page);
  const initialBox = await row.boundingBox();

  await swipeLeft(page, row);
  await pressButton(page, 'Cancel');

  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('no row stays open after a deleted row is recycled', async ({ page }) => {
  const row = await openHistory(page);
  const initialBox = await row.boundingBox();

  await swipeLeft(page, row);
  await pressButton(page, 'Delete');

  const rows = page.getByRole('button', { name: /, finished / });
  await expect
    .poll(() =>
      rows.evaluateAll((nodes) => Math.min(...nodes.map((node) => node.getBoundingClientRect().x))),
    )
    .toBe(initialBox.x);
});

test('releasing a dragged row does not open its entry', async ({ page }) => {
  const row = await openHistory(page);
  const { y, height } = await row.boundingBox();

  await row.hover();
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});
