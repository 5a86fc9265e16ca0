import { openScenario, openTab, pressButton } from './support/app';
import { expect, test } from './support/test';

// At this width some titles wrap, so the cards of a row differ in their natural height.
test.use({ viewport: { width: 320, height: 568 } });

test('the cards of a row have equal heights after filtering', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButton(page, 'Time');
  await page.getByRole('radio', { name: 'Up to 1 h' }).check();
  await pressButton(page, /^Show /);
  await pressButton(page, 'Status');
  await page.getByRole('checkbox', { name: 'Completed' }).check();
  await pressButton(page, /^Show /);

  const cards = page.getByRole('button', { name: /, Completed$/ });
  const [firstHeight, secondHeight] = await cards.evaluateAll((nodes) =>
    nodes
      .map((node) => node.getBoundingClientRect())
      .sort((first, second) => first.top - second.top)
      .map((box) => box.height),
  );

  expect(firstHeight).toBeCloseTo(secondHeight);
});

test('Browse the catalog returns to the top of a scrolled Catalog', async ({ page }) => {
  await openScenario(page, 'empty');
  const heading = page.getByRole('heading', { name: 'Catalog' });
  await page.getByRole('searchbox').fill('robot');
  await expect(heading).not.toBeInViewport();
  await openTab(page, 'Vault');

  await pressButton(page, 'Browse the catalog');

  await expect(heading).toBeInViewport();
});
