import { openScenario, pressButton } from './support/app';
import { openBlueprint } from './support/openBlueprint';
import { followSteps, MODELS } from './support/steps';
import { expect, test } from './support/test';

test('builds the smallest model from the catalog to Finish, across a reload', async ({ page }) => {
  const { title, parts, placements, stepViewIndexes } = MODELS[0];
  const partCount = Object.keys(parts).length;
  const stepCount = stepViewIndexes.length;
  await openScenario(page);

  await test.step('check two parts', async () => {
    await openBlueprint(page, title);
    await pressButton(page, 'Parts Checklist');
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(1).click();
    await expect(page.getByText(`2 of ${partCount} ready`)).toBeVisible();
  });

  await test.step('follow two steps and pause', async () => {
    await pressButton(page, 'Start Build');
    await followSteps(page, 1, 3);
    await expect(
      page
        .getByRole('img', { name: /^Diagram/ })
        .locator('path')
        .first(),
    ).toBeVisible();
    await pressButton(page, 'Pause');
    await expect(page.getByRole('button', { name: 'Resume Build' })).toBeVisible();
  });

  await test.step('reload and resume from the banner', async () => {
    await page.reload();
    await pressButton(
      page,
      `Resume ${title}, Step 3 of ${stepCount}, ${partCount - 2} parts unchecked`,
    );
  });

  await test.step('finish', async () => {
    await followSteps(page, 3, stepCount);
    await pressButton(page, 'Finish');
    await expect(page.getByRole('heading', { name: 'You built it!' })).toBeVisible();
    await expect(
      page.getByLabel(`${placements.length} pieces`).filter({ visible: true }),
    ).toBeVisible();
    await expect(page.getByLabel('2 sessions')).toBeVisible();
  });

  await test.step('find the build in History', async () => {
    await pressButton(page, 'See it in History');
    await expect(
      page.getByRole('button', { name: new RegExp(`^${title},.*2 sessions`) }),
    ).toBeVisible();
  });
});
