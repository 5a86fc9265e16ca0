import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createBlueprintContent } from '@test/factories';
import { openBlueprint } from '@test/openBlueprint';
import { flushUpdates, pressButton, renderApp } from '@test/renderApp';
import { getDisplayedStep, layOutPicture, resumeBuild } from '@test/stepViewer';

describe('Finish', () => {
  it('ignores the second tap of a double tap on Next', async () => {
    const { repository } = await resumeBuild({ currentStep: 3 });
    const mainButton = screen.getByRole('button', { name: 'Next' });

    fireEvent.press(mainButton);
    await flushUpdates();
    fireEvent.press(mainButton);
    await flushUpdates();

    expect(await repository.load('history')).toEqual([]);
  });

  it('becomes enabled shortly after it replaces Next', async () => {
    await resumeBuild({ currentStep: 3 });

    await pressButton('Next');

    expect(
      await screen.findByRole('button', { name: 'Finish', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('logs the last step', async () => {
    const { repository } = await resumeBuild({}, createBlueprintContent({ stepCount: 1 }));

    await pressButton('Finish');

    expect(await repository.load('stepLogs')).toMatchObject([{ stepIndex: 1 }]);
  });

  it('writes one history entry on a double tap', async () => {
    const { repository } = await resumeBuild({ currentStep: 4 });
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
    await flushUpdates();

    expect(await repository.load('history')).toHaveLength(1);
  });

  it('can be tried again after a failed write', async () => {
    const { repository } = await resumeBuild({ currentStep: 4 });
    repository.failNextWrite();
    await pressButton('Finish');

    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: 'You built it!' })).toBeOnTheScreen();
  });
});

describe('the Finish screen', () => {
  async function finishBuild() {
    await resumeBuild({ currentStep: 4, activeSeconds: 2460, sessionCount: 1 });
    await pressButton('Finish');
    await layOutPicture(screen.getByRole('img', { name: 'Test Crane, finished' }));
  }

  function getFirstBrick() {
    return screen.getAllByTestId('falling-brick', { includeHiddenElements: true })[0];
  }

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
    await renderApp(createBlueprintContent({ stepCount: 1 }));
    await openBlueprint('Test Crane');
    await pressButton('Start Build');
    await pressButton('Finish');

    await pressButton('Find your next build');

    expect(screen.getByRole('searchbox', { name: 'Search models' })).toHaveDisplayValue('');
  });

  it('leads to the Catalog, from where the model is built again from step 1', async () => {
    await finishBuild();

    await pressButton('Find your next build');
    await openBlueprint('Test Crane');
    await pressButton('Build again');

    expect(getDisplayedStep()).toBe(1);
  });
});
