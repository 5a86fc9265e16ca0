import { openScenario, pressButton } from './support/app';
import { openBlueprint } from './support/openBlueprint';
import { openChecklist } from './support/openChecklist';
import { MODELS } from './support/steps';
import { expect, test } from './support/test';

async function expectRowToStayWhenChecked(page) {
  await page.getByRole('radio', { name: 'Still needed' }).click();
  const name = await page
    .getByRole('checkbox', { checked: false })
    .first()
    .getAttribute('aria-label');
  const row = page.getByRole('checkbox', { name, exact: true });
  await row.hover();
  const expectedBox = await row.boundingBox();

  await row.click();

  await expect(row).toBeChecked();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
}

test('a row stays in position when checking it removes the recap', async ({ page }) => {
  await openChecklist(page, 'sample');
  await expect(page.getByText(/^Last session you readied/)).toBeVisible();

  await expectRowToStayWhenChecked(page);

  await expect(page.getByText(/^Last session you readied/)).toBeHidden();
});

test('a row stays in position when checking it adds the recap', async ({ page }) => {
  await openChecklist(page, 'sample');
  await pressButton(page, 'Reset');
  await pressButton(page, 'Reset');
  await pressButton(page, 'Mark all');
  await page.getByRole('checkbox', { checked: true }).first().click();
  await pressButton(page, 'Resume Build');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Parts Checklist');
  await expect(page.getByText('Tap each part as you find it.')).toBeVisible();

  await expectRowToStayWhenChecked(page);

  await expect(page.getByText('Tap each part as you find it.')).toBeHidden();
});

test('a search that is typed quickly narrows a long, scrolled list', async ({ page }) => {
  await openScenario(page, 'empty');
  await openBlueprint(page, MODELS.at(-1).title);
  await pressButton(page, 'Parts Checklist');
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 900);
  await pressButton(page, 'Search parts');

  for (const query of ['plate 2x4', 'black brick', 'tile 1x2']) {
    await page.getByRole('searchbox').clear();
    await page.getByRole('searchbox').pressSequentially(query);
  }

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(/Tile 1 × 2/);
});
