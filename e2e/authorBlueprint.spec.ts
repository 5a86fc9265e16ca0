import { openScenario, pressButton } from './support/app';
import { addPhoto, fillField, openEditor, searchLibrary, selectOption } from './support/editor';
import { openBlueprint } from './support/openBlueprint';
import { expect, test } from './support/test';

test('authors a blueprint with a photo and builds it', async ({ page }) => {
  await openScenario(page);
  await pressButton(page, 'New blueprint');
  await fillField(page, 'Title', 'Tower Crane');

  await pressButton(page, 'Next: Parts');
  await pressButton(page, 'Add part');
  await searchLibrary(page, '2x4');
  await selectOption(page, 'Orange');
  await pressButton(page, 'Done');

  await pressButton(page, 'Next: Steps');
  await pressButton(page, 'Add step');
  await fillField(page, 'Instruction', 'Lay the brick down.');
  await pressButton(page, 'Choose parts');
  await pressButton(page, 'Increase Orange Brick 2 × 4');
  await pressButton(page, 'Done');
  await addPhoto(page);
  await pressButton(page, 'Add another');
  await page.getByRole('heading', { name: 'Step 2' }).waitFor();
  await fillField(page, 'Instruction', 'Hang the hook.');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Start Build' }).waitFor();

  await page.reload();
  await openBlueprint(page, 'Tower Crane');
  await pressButton(page, 'Start Build');
  await expect(page.getByText('Lay the brick down.')).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]:visible')).toHaveCount(1);
  await pressButton(page, 'Next');
  await pressButton(page, 'Finish');

  await expect(page.getByRole('heading', { name: 'You built it!' })).toBeVisible();
});

test('follows fast typing in the parts library', async ({ page }) => {
  await openScenario(page, 'empty');
  await pressButton(page, 'New blueprint');
  await pressButton(page, 'Next: Parts');
  await pressButton(page, 'Add part');
  const searchBox = page.getByRole('searchbox', { name: 'Search the parts library' });

  for (const query of ['gray 2x6 plate', 'blue rubber band', 'yellow slope', 'small wheels']) {
    await searchBox.clear();
    await searchBox.pressSequentially(query);
  }

  await expect(page.getByRole('radio', { name: /^Small Wheel/ })).toBeChecked();
});

test('offers a draft again after a reload', async ({ page }) => {
  await openScenario(page);
  await pressButton(page, 'New blueprint');
  await selectOption(page, /^Steps/);
  await pressButton(page, 'Add step');
  await page.getByRole('textbox', { name: 'Instruction' }).pressSequentially('Half a sente');

  await page.reload();
  await pressButton(page, 'Continue unfinished blueprint: Untitled');
  await selectOption(page, /^Steps/);

  await expect(page.getByText('Half a sente')).toBeVisible();
});

test('scrolls to the first error on Save', async ({ page }) => {
  await openEditor(page, 'long-text', 'Wonderfully');
  await selectOption(page, /^Steps/);
  await pressButton(page, /^Edit step 1,/);
  await fillField(page, 'Instruction', '');
  await pressButton(page, 'Close');
  await pressButton(page, 'Actions for step 1');
  await pressButton(page, 'Move to position');
  await fillField(page, 'New position', '150');
  await pressButton(page, 'Move step');
  await page.getByRole('button', { name: /^Edit step 150,/ }).hover();
  await page.mouse.wheel(0, -100_000);
  await expect(page.getByRole('button', { name: /^Edit step 1,/ })).toBeInViewport();

  await pressButton(page, 'Save');

  await expect(page.getByText('Step 150: Enter an instruction.')).toBeInViewport();
});

test('shows the last added step when the empty step after it is closed', async ({ page }) => {
  await openEditor(page, 'long-text', 'Wonderfully');
  await selectOption(page, /^Steps/);
  await pressButton(page, 'Add step');
  await fillField(page, 'Instruction', 'Hang the hook.');
  await pressButton(page, 'Add another');
  await page.getByRole('heading', { name: 'Step 202' }).waitFor();

  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Edit step 201,/ })).toBeInViewport();
});

test('keeps the focus in each next step', async ({ page }) => {
  await openScenario(page, 'empty');
  await pressButton(page, 'New blueprint');
  await selectOption(page, /^Steps/);
  await pressButton(page, 'Add step');
  await page.getByRole('textbox', { name: 'Instruction' }).click();

  for (let stepIndex = 1; stepIndex <= 12; stepIndex += 1) {
    await page.getByRole('heading', { name: `Step ${stepIndex}` }).waitFor();
    await page.keyboard.type('Add a brick.');
    await expect(page.getByRole('textbox', { name: 'Instruction' })).toHaveValue('Add a brick.');
    await pressButton(page, 'Add another');
  }
});
