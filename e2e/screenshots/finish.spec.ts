import { openScenario, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openBlueprint } from '../support/openBlueprint';
import { MODELS, openLaterStep } from '../support/steps';
import { expect, test } from '../support/test';

async function skipToFinish(page, stepCount) {
  await openLaterStep(page, stepCount);
  await pressButton(page, 'Continue from here');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
  await expect(page.getByRole('heading', { name: 'You built it!' })).toBeInViewport();
}

test('Finish of the largest model', async ({ page }) => {
  const { title, steps } = MODELS.at(-1);
  await openScenario(page, 'empty');
  await openBlueprint(page, title);
  await pressButton(page, 'Start Build');
  await skipToFinish(page, steps.length);
  await captureScreen(page, 'finish');
});

test('Finish with the longest text', async ({ page }) => {
  await openScenario(page, 'long-text');
  await pressButton(page, /^Resume /);
  await skipToFinish(page, 200);
  await captureScreen(page, 'finish-long-text');
});
