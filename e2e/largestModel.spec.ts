import { openScenario, pressButton } from './support/app';
import { openBlueprint } from './support/openBlueprint';
import { expectStep, findDensestStep, followSteps, MODELS, openLaterStep } from './support/steps';
import { swipeLeft } from './support/swipeLeft';
import { expect, test } from './support/test';

const { title, steps, stages, stepViewIndexes } = MODELS.at(-1);

function getDiagram(page) {
  return page.getByRole('img', { name: /^Diagram/ });
}

/** While zoomed, the first SVG is the overview below the diagram. */
function getDiagramSvg(page) {
  return getDiagram(page).locator('svg').last();
}

async function getViewBoxWidth(page) {
  const viewBox = await getDiagramSvg(page).getAttribute('viewBox');
  return Number(viewBox.split(' ')[2]);
}

async function pinchDiagramOpen(page) {
  const { x, y, width, height } = await getDiagram(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 120; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset) => ({
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openScenario(page);
  await openBlueprint(page, title);
  await pressButton(page, 'Start Build');
});

test('completes a stage without moving the diagram or Next', async ({ page }) => {
  const nextButton = page.getByRole('button', { name: 'Next' });
  const measureBoxes = () =>
    Promise.all([getDiagram(page).boundingBox(), nextButton.boundingBox()]);
  const firstBoxes = await measureBoxes();

  await followSteps(page, 1, stages[1].firstStepIndex);

  await expect(page.getByText(`Stage 2 of ${stages.length}`)).toBeVisible();
  await expect.poll(measureBoxes).toEqual(firstBoxes);
});

test("keeps the diagram's size on the densest step", async ({ page }) => {
  const firstBox = await getDiagram(page).boundingBox();

  await openLaterStep(page, findDensestStep({ steps }).index);

  expect(await getDiagram(page).boundingBox()).toEqual(firstBox);
});

test("starts each step's words at its first piece", async ({ page }) => {
  const { index } = findDensestStep({ steps });
  await openLaterStep(page, index);
  await pressButton(page, 'In words');
  await page
    .getByText(/^Piece \d+ of/)
    .last()
    .scrollIntoViewIfNeeded();

  await pressButton(page, 'Back');

  await expectStep(page, index - 1);
  await expect(page.getByText(/^Piece 1 of/)).toBeInViewport();
});

test("shows each step's text in full on the smallest phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const { index, text } of steps.slice(0, stages[0].lastStepIndex)) {
    await expectStep(page, index);
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Next');
  }
});

test.describe('on the smallest phone, the densest step', () => {
  test.use({ viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } });

  test("keeps the diagram's size", async ({ page }) => {
    const firstBox = await getDiagram(page).boundingBox();

    await openLaterStep(page, findDensestStep({ steps }).index);

    expect(await getDiagram(page).boundingBox()).toEqual(firstBox);
  });

  test('has part pictures of at least 32 points', async ({ page }) => {
    await openLaterStep(page, findDensestStep({ steps }).index);

    const tile = page.getByRole('img', { name: /^\d+ / }).first();
    const { width, height } = await tile.locator('svg').boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(32);
  });
});

test('continues from the last step, picked in the step list', async ({ page }) => {
  await openLaterStep(page, stepViewIndexes.length);

  await pressButton(page, 'Continue from here');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Finish' })).toBeEnabled();
});

test('turns the model', async ({ page }) => {
  await followSteps(page, 1, 3);
  const firstPath = getDiagramSvg(page).locator('path').first();
  await expect(getDiagram(page).locator('svg')).toHaveCount(1);
  const pathData = await firstPath.getAttribute('d');

  await pressButton(page, 'Turn left');

  await expect(page.getByText(/^From the (front|back)/)).toBeVisible();
  await expect(firstPath).not.toHaveAttribute('d', pathData);
});

test('goes to the next step on a swipe', async ({ page }) => {
  await swipeLeft(page, getDiagram(page));

  await expectStep(page, 2);
});

for (const [method, zoomIn] of Object.entries({
  'a pinch': pinchDiagramOpen,
  'a double tap': (page) => getDiagram(page).dblclick(),
  'the button': (page) => pressButton(page, 'Zoom in'),
})) {
  test(`zooms by ${method}, and redraws the diagram unscaled`, async ({ page }) => {
    const viewBoxWidth = await getViewBoxWidth(page);
    const { width } = await getDiagram(page).boundingBox();

    await zoomIn(page);

    await expect.poll(() => getViewBoxWidth(page)).toBeLessThan(viewBoxWidth / 1.5);
    await expect
      .poll(async () => (await getDiagramSvg(page).boundingBox()).width)
      .toBeCloseTo(width, 1);
  });
}
