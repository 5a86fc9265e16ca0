import { screen } from '@testing-library/react-native';

import {
  createBlueprintContent,
  createData,
  createFavorite,
  createHistoryEntry,
  createSession,
  createStepLog,
} from '@test/factories';
import { openTab, pressButton, renderApp } from '@test/renderApp';

const DATA = createData(createBlueprintContent(), {
  sessions: [createSession({ currentStep: 2 })],
  stepLogs: [createStepLog()],
  favorites: [createFavorite()],
  history: [createHistoryEntry()],
});

async function pressButtons(names) {
  for (const name of names) {
    await pressButton(name);
  }
}

describe('Go back after Pause', () => {
  it.each([
    { tab: 'Catalog', buttons: [/^Resume Test Crane/], expectedHeading: 'Catalog' },
    {
      tab: 'Catalog',
      buttons: [/^Vehicles,/, /^Test Crane,/, 'Parts Checklist', 'Resume Build'],
      expectedHeading: 'Vehicles',
    },
    { tab: 'Vault', buttons: [/^Test Crane,/, 'Resume Build'], expectedHeading: 'Vault' },
    { tab: 'History', buttons: [/^Test Crane,/, 'Build again'], expectedHeading: 'Finished build' },
    { tab: 'Stats', buttons: [/^Streak/, 'Resume Build'], expectedHeading: 'Stats' },
  ])('returns to $expectedHeading when the build was opened from there', async (route) => {
    await renderApp(DATA);
    await openTab(route.tab);
    await pressButtons(route.buttons);

    await pressButtons(['Pause', 'Go back']);

    expect(screen.getByRole('heading', { name: route.expectedHeading })).toBeOnTheScreen();
  });
});

it('disables Build again on returning to an entry whose blueprint was just deleted', async () => {
  await renderApp(DATA);
  await openTab('History');
  await pressButtons([/^Test Crane,/, 'Build again', 'Pause']);

  await pressButtons(['Delete', 'Delete blueprint']);

  expect(screen.getByRole('button', { name: 'Build again' })).toBeDisabled();
});
