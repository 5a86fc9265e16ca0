import { openScenario, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openBlueprint } from '../support/openBlueprint';
import { findDensestStep, MODELS, openLaterStep } from '../support/steps';
import { expect, test } from '../support/test';

const LARGEST_MODEL = MODELS.at(-1);

async function resumeBuild(page, scenarioName) {
  await openScenario(page, scenarioName);
  await pressButton(page, /parts unchecked/);
}

test('steps of a bundled model', async ({ page }) => {
  await resumeBuild(page, 'sample');
  await expect(page.getByRole('img', { name: /^Diagram/ })).toBeVisible();
  await captureScreen(page, 'steps');
  await pressButton(page, 'Zoom in');
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await captureScreen(page, 'steps-zoomed');
  await pressButton(page, 'Turn left');
  await page.getByRole('switch', { name: 'Fade earlier pieces' }).click();
  await expect(page.getByText(/^From the (front|back)/)).toBeVisible();
  await captureScreen(page, 'steps-turned-unfaded');
  await pressButton(page, 'In words');
  await expect(page.getByText(/^Piece 1 of/)).toBeVisible();
  await captureScreen(page, 'steps-in-words');
  await pressButton(page, 'Back');
  await pressButton(page, 'All steps');
  await expect(page.getByRole('button', { name: /^Step \d+, current/ })).toBeVisible();
  await captureScreen(page, 'steps-list');
  await pressButton(page, 'Close');
  await pressButton(page, 'Notes');
  await expect(page.getByRole('button', { name: 'Save note' })).toBeVisible();
  await captureScreen(page, 'steps-note');
});

test('a failed save', async ({ page }) => {
  await openScenario(page, 'write-fails');
  await openBlueprint(page, LARGEST_MODEL.title);
  await pressButton(page, 'Start Build');
  await expect(page.getByText("Couldn't save, try again")).toBeVisible();
  await captureScreen(page, 'steps-save-failed');
});

test('the last step of the largest model', async ({ page }) => {
  await openScenario(page, 'empty');
  await openBlueprint(page, LARGEST_MODEL.title);
  await pressButton(page, 'Start Build');
  await openLaterStep(page, LARGEST_MODEL.stepViewIndexes.length);
  await expect(page.getByRole('button', { name: 'Continue from here' })).toBeVisible();
  await captureScreen(page, 'steps-ahead');
  await pressButton(page, 'Show whole model');
  await expect(page.getByText('Whole model so far')).toBeVisible();
  await captureScreen(page, 'steps-whole-model');
  await pressButton(page, 'Continue from here');
  await expect(page.getByText(/^Continue from step/)).toBeVisible();
  await captureScreen(page, 'steps-continue');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeEnabled();
  await captureScreen(page, 'steps-last');
});

test('the step with the most parts and the longest text', async ({ page }) => {
  await openScenario(page, 'empty');
  await openBlueprint(page, LARGEST_MODEL.title);
  await pressButton(page, 'Preview steps');
  await openLaterStep(page, findDensestStep(LARGEST_MODEL).index);
  await captureScreen(page, 'steps-four-parts');
});

test('preview of a step that turns the model', async ({ page }) => {
  const { title, stepViewIndexes } = MODELS.find(
    (model) => new Set(model.stepViewIndexes).size > 1,
  );
  await openScenario(page, 'empty');
  await openBlueprint(page, title);
  await pressButton(page, 'Preview steps');
  await openLaterStep(
    page,
    stepViewIndexes.findIndex((viewIndex) => viewIndex !== stepViewIndexes[0]) + 1,
  );
  await expect(page.getByText(/^Model turned/)).toBeVisible();
  await captureScreen(page, 'steps-preview');
});

test('steps of a user blueprint, without and with a photo', async ({ page }) => {
  await openScenario(page, 'sample');
  await openBlueprint(page, 'Marble Run');
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: /^Steps/ }).click();
  await pressButton(page, /^Edit step 2,/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles(`assets/catalog/thumbnails/${LARGEST_MODEL.id}.png`);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await pressButton(page, 'Start Build');
  await expect(page.getByRole('heading', { name: 'Step 1 of' })).toBeVisible();
  await captureScreen(page, 'steps-text');
  await pressButton(page, 'Next');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await captureScreen(page, 'steps-photo');
});

test('steps with the longest text', async ({ page }) => {
  await resumeBuild(page, 'long-text');
  await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();
  await captureScreen(page, 'steps-long-text');
  await pressButton(page, 'Next');
  await expect(page.getByText('Photo not found')).toBeVisible();
  await captureScreen(page, 'steps-missing-photo');
  await pressButton(page, 'All steps');
  await expect(page.getByRole('button', { name: /^Step \d+, current/ })).toBeVisible();
  await captureScreen(page, 'steps-list-long-text');
});

test('a blueprint whose steps were lost', async ({ page }) => {
  await openScenario(page, 'incomplete-blueprint');
  await openTab(page, 'History');
  await pressButton(page, /^Test Crane,/);
  await pressButton(page, 'Build again');
  await expect(page.getByText('No steps to show')).toBeVisible();
  await captureScreen(page, 'steps-empty');
});
