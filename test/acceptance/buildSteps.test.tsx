import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { createBlueprintContent, createHistoryEntry } from '@test/factories';
import { openBlueprint } from '@test/openBlueprint';
import {
  flushUpdates,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '@test/renderApp';
import { getDisplayedStep, resumeBuild, swipePage } from '@test/stepViewer';

describe('Pause', () => {
  it('leaves step 3 and every part unchecked on the banner after two steps', async () => {
    await renderApp(createBlueprintContent({ partCount: 5, stepCount: 4 }));
    await openBlueprint('Test Crane');
    await pressButton('Start Build');
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('Pause');
    await pressButton('Go back');

    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText('5 parts unchecked')).toBeOnTheScreen();
  });

  it('keeps the step for the banner after a force-close', async () => {
    const dependencies = await resumeBuild({ currentStep: 2 });
    await pressButton('Next');
    await pressButton('Pause');

    await relaunchApp(dependencies);
    await pressButton(/^Resume Test Crane/);

    expect(getDisplayedStep()).toBe(3);
  });

  it('leads to Detail when the banner opened the build', async () => {
    await resumeBuild();

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume Build' })).toBeOnTheScreen();
  });

  it('resumes at the furthest step, not the displayed one', async () => {
    await resumeBuild({ currentStep: 3 });
    await pressButton('Back');

    await pressButton('Pause');
    await pressButton('Resume Build');

    expect(getDisplayedStep()).toBe(3);
  });

  it('also happens on hardware Back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { repository } = await resumeBuild();
    const [, pressHardwareBack] = addEventListener.mock.lastCall;

    await act(async () => pressHardwareBack());

    expect(await repository.load('sessions')).toMatchObject([{ state: 'paused' }]);
  });

  it.each(['Parts Checklist', 'Notes'])('does not happen on opening %s', async (name) => {
    const { repository } = await resumeBuild();

    await pressButton(name);

    expect(await repository.load('sessions')).toMatchObject([{ state: 'in_progress' }]);
  });
});

describe('Next', () => {
  it("shows the following step's text and parts", async () => {
    await resumeBuild();

    await pressButton('Next');

    expect(screen.getByText('Instruction 2')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '2 Red Part 2' })).toBeOnTheScreen();
  });

  it('announces the following step', async () => {
    await resumeBuild();

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 2 of 4. Instruction 2',
    );
  });

  it('logs a step once although it is passed twice', async () => {
    const { repository } = await resumeBuild();

    await pressButton('Next');
    await pressButton('Back');
    await pressButton('Next');
    await pressButton('Next');

    expect(await repository.load('stepLogs')).toMatchObject([{ stepIndex: 1 }, { stepIndex: 2 }]);
  });

  it('plays a haptic only for a newly completed step', async () => {
    const { playLightHaptic } = await resumeBuild();

    await pressButton('Next');
    await pressButton('Back');
    await pressButton('Next');

    expect(playLightHaptic).toHaveBeenCalledTimes(1);
  });

  it('skips no unseen step when it is tapped again during the save', async () => {
    await resumeBuild();
    const nextButton = screen.getByRole('button', { name: 'Next' });

    fireEvent.press(nextButton);
    fireEvent.press(nextButton);
    await flushUpdates();

    expect(getDisplayedStep()).toBe(2);
  });

  it('stays on the step when the write fails', async () => {
    const { repository } = await resumeBuild();
    repository.failNextWrite();

    await pressButton('Next');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getDisplayedStep()).toBe(1);
  });

  it('starts the build if saving it failed on Start Build', async () => {
    const { repository } = await renderApp(createBlueprintContent());
    await openBlueprint('Test Crane');
    repository.failNextWrite();
    await pressButton('Start Build');

    await pressButton('Next');

    expect(await repository.load('sessions')).toMatchObject([{ currentStep: 2 }]);
  });
});

describe('Back', () => {
  it('changes only the displayed step', async () => {
    const { repository } = await resumeBuild({ currentStep: 3 });

    await pressButton('Back');

    expect(getDisplayedStep()).toBe(2);
    expect(await repository.load('sessions')).toMatchObject([{ currentStep: 3 }]);
  });

  it('is disabled on the first step', async () => {
    await resumeBuild();

    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });
});

describe('a swipe', () => {
  it.each([
    ['to the left acts as Next', -120, 3],
    ['to the right acts as Back', 120, 1],
    ['of a few points does nothing', -30, 2],
  ])('%s', async (_name, translationX, expectedStep) => {
    await resumeBuild({ currentStep: 2 });

    await swipePage(translationX);

    expect(getDisplayedStep()).toBe(expectedStep);
  });

  it('logs the step that it completes', async () => {
    const { repository } = await resumeBuild();

    await swipePage(-120);

    expect(await repository.load('stepLogs')).toMatchObject([{ stepIndex: 1 }]);
  });

  it('never finishes the build', async () => {
    const { repository } = await resumeBuild({ currentStep: 4 });

    await swipePage(-120);

    expect(await repository.load('history')).toEqual([]);
  });
});

describe('active time', () => {
  it.each(['Next', 'Back', 'All steps', 'Notes', 'Pause'])('grows on "%s"', async (name) => {
    const { repository, advanceClock } = await resumeBuild({ currentStep: 2 });
    advanceClock(45);

    await pressButton(name);

    expect(await repository.load('sessions')).toMatchObject([{ activeSeconds: 45 }]);
  });

  it('caps an idle gap at 10 minutes', async () => {
    const { repository, advanceClock } = await resumeBuild();
    advanceClock(1500);

    await pressButton('Next');

    expect(await repository.load('sessions')).toMatchObject([{ activeSeconds: 600 }]);
  });

  it('leaves out the time on the checklist', async () => {
    const { repository, advanceClock } = await resumeBuild();
    advanceClock(10);
    await pressButton('Parts Checklist');
    advanceClock(300);
    await pressButton('Go back');
    advanceClock(5);

    await pressButton('Next');

    expect(await repository.load('sessions')).toMatchObject([{ activeSeconds: 15 }]);
  });
});

it('saves the build note from Notes', async () => {
  const { repository } = await resumeBuild();

  await pressButton('Notes');
  await typeText('Note', 'One plate short');
  await pressButton('Save note');

  expect(await repository.load('notes')).toMatchObject([{ text: 'One plate short' }]);
});

it('says so when storage has lost the steps', async () => {
  await renderApp({ ...createBlueprintContent(), steps: [], history: [createHistoryEntry()] });
  await openTab('History');
  await pressButton(/^Test Crane,/);

  await pressButton('Build again');

  expect(screen.getByText('No steps to show')).toBeOnTheScreen();
});

it('keeps the screen awake until Build Steps closes', async () => {
  const { keepScreenAwake } = await resumeBuild();
  const [{ value: releaseScreen }] = keepScreenAwake.mock.results;
  expect(releaseScreen).not.toHaveBeenCalled();

  await pressButton('Pause');

  expect(releaseScreen).toHaveBeenCalled();
});
