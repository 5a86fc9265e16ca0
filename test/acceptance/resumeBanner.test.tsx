import { screen } from '@testing-library/react-native';

import { changeAppState } from '@test/changeAppState';
import {
  createBlueprintContent,
  createData,
  createPartCheck,
  createSession,
} from '@test/factories';
import { pressButton, relaunchApp, renderApp } from '@test/renderApp';

const PAUSED_BUILD = createData(createBlueprintContent(), {
  sessions: [createSession({ currentStep: 3 })],
  partChecks: [createPartCheck()],
});

function queryBanner() {
  return screen.queryByRole('button', { name: /^Resume Test Crane/ });
}

it('is hidden without an open session', async () => {
  await renderApp(createBlueprintContent());

  expect(queryBanner()).toBeNull();
});

it.each(['Step 3 of 4', '3 parts unchecked', '50%'])('shows "%s"', async (text) => {
  await renderApp(PAUSED_BUILD);

  expect(queryBanner()).toHaveTextContent(text, { exact: false });
});

it('opens Build Steps at the current step', async () => {
  await renderApp(PAUSED_BUILD);

  await pressButton(/^Resume Test Crane/);

  expect(screen.getByText('Instruction 3')).toBeOnTheScreen();
});

it('stays dismissed on returning to the foreground', async () => {
  await renderApp(PAUSED_BUILD);
  await pressButton('Dismiss banner');

  await changeAppState('background');
  await changeAppState('active');

  expect(queryBanner()).toBeNull();
});

it('returns at the next launch after a dismissal', async () => {
  const dependencies = await renderApp(PAUSED_BUILD);
  await pressButton('Dismiss banner');

  await relaunchApp(dependencies);

  expect(queryBanner()).toBeOnTheScreen();
});
