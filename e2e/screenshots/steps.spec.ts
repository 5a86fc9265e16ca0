import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openBlueprint } from '../support/openBlueprint';
import { MODELS, openLaterStep } from '../support/steps';
import { test } from '../support/test';

const LARGEST_MODEL = MODELS.at(-1);

async function resumeBuild(page, scenarioName) {
  await openScenario(page, scenarioName);
  await pressButton(page, /parts unchecked/);
}

async function skipToFinish(page) {
  await pressButton(page, 'Continue from here');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
}

test('steps of a bundled model', async ({ page }) => {
  await resumeBuild(page, 'sample');
  await captureScreen(page, 'steps');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'steps-zoomed');
  await pressButton(page, 'Turn left');
  await page.getByRole('switch', { name: 'Fade earlier pieces' }).click();
  await captureScreen(page, 'steps-turned-unfaded');
  await pressButton(page, 'In words');
  await captureScreen(page, 'steps-in-words');
  await pressButton(page, 'Back');
  await pressButton(page, 'All steps');
  await captureScreen(page, 'steps-list');
  await pressButton(page, 'Close');
  await pressButton(page, 'Notes');
  await captureScreen(page, 'steps-note');
});

test('steps and Finish of the largest model', async ({ page }) => {
  await openScenario(page, 'write-fails');
  await openBlueprint(page, LARGEST_MODEL.title);
  await pressButton(page, 'Start Build');
  await captureScreen(page, 'steps-save-failed');
  await openLaterStep(page, LARGEST_MODEL.stepViewIndexes.length);
  await captureScreen(page, 'steps-ahead');
  await pressButton(page, 'Show whole model');
  await captureScreen(page, 'steps-whole-model');
  await pressButton(page, 'Continue from here');
  await captureScreen(page, 'steps-continue');
  await pressButton(page, 'Cancel');
  await skipToFinish(page);
  await captureScreen(page, 'finish');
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
  await captureScreen(page, 'steps-text');
  await pressButton(page, 'Next');
  await captureScreen(page, 'steps-photo');
});

test('steps and Finish with the longest text', async ({ page }) => {
  await resumeBuild(page, 'long-text');
  await captureScreen(page, 'steps-long-text');
  await pressButton(page, 'Next');
  await captureScreen(page, 'steps-missing-photo');
  await openLaterStep(page, 200);
  await skipToFinish(page);
  await captureScreen(page, 'finish-long-text');
});
