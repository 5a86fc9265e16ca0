import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { StepDiagram } from '@/components/diagram/StepDiagram';
import { bundledCatalog, loadGeometry } from '@/repositories/bundledCatalog';
import { getModelBounds } from '@/services/diagram/bounds';
import { describeStep } from '@/services/stepWords/describeStep';
import { createBlueprintContent, createStep } from '@test/factories';
import { LARGEST_BLUEPRINT } from '@test/largestBlueprint';
import { advanceTimers, pressButton, pressControl, relaunchApp } from '@test/renderApp';
import { GEOMETRY, openDiagram, openPicture, STEP_INDEX } from '@test/stepPicture';
import { getDisplayedStep, layOutPicture, performGesture, swipePage } from '@test/stepViewer';

jest.mock('@/components/diagram/StepDiagram', () => ({ StepDiagram: jest.fn(() => null) }));

function openPhoto() {
  const steps = [createStep({ imageUri: 'photo.jpg' }), createStep({ id: 'last', index: 2 })];
  return openPicture({}, { ...createBlueprintContent(), steps });
}

/** Of the two diagrams in a zoomed picture, the overview is the one that is not animated. */
function getDiagramProps({ isOverview = false } = {}) {
  return screen
    .UNSAFE_queryAllByType(StepDiagram)
    .find(({ props }) => props.animatesNewPieces !== isOverview)?.props;
}

async function pinchPicture(scale) {
  await performGesture('zoom-pinch', { scale, focalX: 144, focalY: 120 }, { scale: 1 });
}

it('shows the whole model in one tap', async () => {
  await openDiagram();

  await pressButton('Show whole model');

  const { viewBox, viewIndex } = getDiagramProps();
  const modelBounds = getModelBounds(GEOMETRY, viewIndex, STEP_INDEX);
  expect(viewBox.width).toBeGreaterThan(modelBounds.width);
  expect(viewBox.height).toBeGreaterThan(modelBounds.height);
});

it("marks the model's front", async () => {
  await openDiagram(LARGEST_BLUEPRINT.id, 1);

  expect(screen.getByText('Front')).toBeOnTheScreen();
});

describe('turning', () => {
  it('reaches all four corners', async () => {
    await openDiagram();
    const viewIndexes = [];

    while (viewIndexes.length < 4) {
      await pressButton('Turn left');
      viewIndexes.push(getDiagramProps().viewIndex);
    }

    expect(viewIndexes.sort()).toEqual([0, 1, 2, 3]);
  });

  it("is reset to the next step's own view", async () => {
    await openDiagram();
    await pressButton('Turn right');

    await pressButton('Next');

    expect(getDiagramProps().viewIndex).toBe(GEOMETRY.stepViewIndexes[STEP_INDEX]);
  });

  it('counts as active time', async () => {
    const { repository, advanceClock } = await openDiagram();
    advanceClock(30);

    await pressButton('Turn left');

    expect(await repository.load('sessions')).toMatchObject([{ activeSeconds: 30 }]);
  });

  it('has a badge only on the step that turned the model', async () => {
    const findTurnOffset = ({ id }) =>
      loadGeometry(id).stepViewIndexes.findIndex((viewIndex, _, [first]) => viewIndex !== first);
    const blueprint = bundledCatalog.blueprints.find((candidate) => findTurnOffset(candidate) > 0);
    await openDiagram(blueprint.id, findTurnOffset(blueprint));
    expect(screen.queryByText(/^Model turned/)).toBeNull();

    await pressButton('Next');

    expect(screen.getByText(/^Model turned/)).toBeOnTheScreen();
  });
});

describe.each([
  ['a diagram', () => openDiagram()],
  ['a photo', openPhoto],
])('zooming %s', (_name, openStep) => {
  it.each([
    ['a pinch', () => pinchPicture(2)],
    ['a double tap', () => performGesture('zoom-double-tap', {})],
    ['the button', () => pressButton('Zoom in')],
  ])('works by %s', async (_method, zoomIn) => {
    await openStep();

    await zoomIn();

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  it('keeps a swipe from changing the step', async () => {
    await openStep();
    const stepIndex = getDisplayedStep();
    await pinchPicture(2);

    await swipePage(-120);

    expect(getDisplayedStep()).toBe(stepIndex);
  });
});

describe('the zoomed diagram', () => {
  it('is redrawn when a pinch is released', async () => {
    await openDiagram();
    const { viewBox } = getDiagramProps();

    await pinchPicture(2);

    expect(getDiagramProps().viewBox.width).toBeCloseTo(viewBox.width / 2);
  });

  it("keeps a pinch's focal point in position", async () => {
    await openDiagram();
    const { x, y } = getDiagramProps().viewBox;

    await performGesture('zoom-pinch', { scale: 2, focalX: 0, focalY: 0 }, { scale: 1 });

    expect(getDiagramProps().viewBox).toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it("is redrawn when the button's animation ends", async () => {
    await openDiagram();
    const { viewBox } = getDiagramProps();

    await pressButton('Zoom in');
    await advanceTimers(1000);

    expect(getDiagramProps().viewBox.width).toBeLessThan(viewBox.width / 2);
  });

  it('is redrawn when a pan is released', async () => {
    await openDiagram();
    await pinchPicture(2);
    const { viewBox, width } = getDiagramProps();

    await performGesture('zoom-pan', { translationX: -width / 4 }, { translationX: 0 });

    expect(getDiagramProps().viewBox.x).toBeCloseTo(viewBox.x + viewBox.width / 4);
  });

  it("has the step's own frame again after leaving the step", async () => {
    await openDiagram();
    const { viewBox } = getDiagramProps();
    await pinchPicture(2);

    await pressButton('Next');
    await pressButton('Back');

    expect(getDiagramProps().viewBox).toEqual(viewBox);
  });
});

describe('the overview below the diagram', () => {
  it('is not drawn without a zoom', async () => {
    await openDiagram();

    expect(getDiagramProps({ isOverview: true })).toBeUndefined();
  });

  it('has the whole model, so that a pan exposes no blank area', async () => {
    await openDiagram();

    await pinchPicture(2);

    const { viewBox, viewIndex } = getDiagramProps({ isOverview: true });
    expect(viewBox.width).toBeGreaterThan(getModelBounds(GEOMETRY, viewIndex, STEP_INDEX).width);
  });
});

it('keeps fading switched off after a relaunch', async () => {
  const dependencies = await openDiagram();
  await pressControl('switch', 'Fade earlier pieces');

  await relaunchApp(dependencies);
  await pressButton(/^Resume /);
  await layOutPicture();

  expect(getDiagramProps().fadesEarlierPieces).toBe(false);
});

describe('the step in words', () => {
  const nextDescriptions = describeStep(GEOMETRY, STEP_INDEX + 1);

  it('stays on screen from step to step once requested', async () => {
    await openDiagram();

    await pressButton('In words');
    await pressButton('Next');

    expect(screen.getAllByText(nextDescriptions[0])[0]).toBeOnTheScreen();
  });

  it("is the diagram's accessible name", async () => {
    await openDiagram(LARGEST_BLUEPRINT.id, STEP_INDEX + 1);

    expect(
      screen.getByRole('img', { name: `Diagram. ${nextDescriptions.join(' ')}` }),
    ).toBeOnTheScreen();
  });

  it('is announced with each step', async () => {
    await openDiagram();

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(nextDescriptions.join(' ')),
    );
  });
});

describe('a missing photo', () => {
  it('offers no zoom', async () => {
    await openPhoto();

    fireEvent(screen.getByLabelText('Step photo'), 'error', {
      nativeEvent: { error: 'Not found' },
    });

    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });
});
