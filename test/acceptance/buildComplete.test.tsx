import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createBlueprintContent } from '@test/factories';
import { launchDetail } from '@test/launchDetail';
import { openBlueprint } from '@test/openBlueprint';
import { pressButton } from '@test/renderApp';
import { getDisplayedStep, resumeBuild } from '@test/stepViewer';

async function finishBuild() {
  await resumeBuild({ currentStep: 4, activeSeconds: 2460, sessionCount: 1 });
  await pressButton('Finish');
}

function getFirstBrick() {
  return screen.getAllByTestId('falling-brick', { includeHiddenElements: true })[0];
}

it('names the finished model', async () => {
  await finishBuild();

  expect(screen.getByRole('img', { name: 'Test Crane, finished' })).toBeOnTheScreen();
});

it.each(['8 pieces', '41 min building', '2 sessions'])('shows "%s"', async (label) => {
  await finishBuild();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('starts with its bricks transparent', async () => {
  await finishBuild();

  expect(getFirstBrick()).toHaveStyle({ opacity: 0 });
});

it('starts with its bricks opaque under reduced motion', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

  await finishBuild();

  expect(getFirstBrick()).toHaveStyle({ opacity: 1 });
});

it('leads to History', async () => {
  await finishBuild();

  await pressButton('See it in History');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

it('leads to the Catalog without the search that found the model', async () => {
  await launchDetail(createBlueprintContent({ stepCount: 1 }));
  await pressButton('Start Build');
  await pressButton('Finish');

  await pressButton('Find your next build');

  expect(screen.getByRole('searchbox', { name: 'Search models' })).toHaveDisplayValue('');
});

it('leaves the model to be built again from step 1', async () => {
  await finishBuild();
  await pressButton('Find your next build');
  await openBlueprint('Test Crane');

  await pressButton('Build again');

  expect(getDisplayedStep()).toBe(1);
});
