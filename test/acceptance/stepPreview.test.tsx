import { screen } from '@testing-library/react-native';

import { createBlueprintContent, createData, createSession } from '@test/factories';
import { openBlueprint } from '@test/openBlueprint';
import { pressButton, renderApp } from '@test/renderApp';
import { getDisplayedStep, openStep, swipePage } from '@test/stepViewer';

async function openPreview() {
  const sessions = [createSession({ currentStep: 2 })];
  const dependencies = await renderApp(createData(createBlueprintContent(), { sessions }));
  await openBlueprint('Test Crane');
  await pressButton('Preview steps');
  return dependencies;
}

it('moves on from step 1 by Next and by a swipe', async () => {
  await openPreview();

  await pressButton('Next');
  await swipePage(-120);

  expect(getDisplayedStep()).toBe(3);
});

it('leaves a paused build untouched', async () => {
  const { repository, advanceClock } = await openPreview();
  advanceClock(60);

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Go back');

  expect(await repository.load('sessions')).toEqual([createSession({ currentStep: 2 })]);
});

it('returns to Detail from the last step', async () => {
  await openPreview();
  await openStep(4);

  await pressButton('Close preview');

  expect(screen.getByRole('button', { name: 'Resume Build' })).toBeOnTheScreen();
});
