import { openScenario, pressButton } from './support/app';
import { openBlueprint } from './support/openBlueprint';
import { MODELS, openLaterStep } from './support/steps';
import { expect, test } from './support/test';

async function openListOnStep(page, title, stepIndex) {
  await openScenario(page, 'empty');
  await openBlueprint(page, title);
  await pressButton(page, 'Preview steps');
  await openLaterStep(page, stepIndex);
  await pressButton(page, 'All steps');
}

function getRow(page, stepIndex) {
  return page.getByRole('button', { name: `Step ${stepIndex},` });
}

test("opens on the displayed step, below a late stage's heading", async ({ page }) => {
  const { title, stages } = MODELS.at(-1);
  const { firstStepIndex } = stages.at(-3);

  await openListOnStep(page, title, firstStepIndex);

  await expect(getRow(page, firstStepIndex)).toBeInViewport({ ratio: 1 });
});

test('shows the first row on the last step when every row fits', async ({ page }) => {
  const { title, steps } = MODELS.find((model) => model.steps.length === 9);
  await page.setViewportSize({ width: 820, height: 1180 });

  await openListOnStep(page, title, steps.length);

  await expect(getRow(page, 1)).toBeInViewport();
});
