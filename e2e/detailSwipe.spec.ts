import { openScenario } from './support/app';
import { openBlueprint } from './support/openBlueprint';
import { swipeLeft } from './support/swipeLeft';
import { expect, test } from './support/test';

test("a swipe on the model's image replaces it with the turned diagram", async ({ page }) => {
  await openScenario(page, 'empty');
  await openBlueprint(page, 'Ladder Truck');
  const picture = page.getByRole('img', { name: 'Finished model' });
  await picture.locator('img').waitFor();

  await swipeLeft(page, picture);

  await expect(picture.locator('svg path').first()).toBeVisible();
});
