import { changeAppState } from '@test/changeAppState';
import { createDailyStepLogs, createStepLogs } from '@test/createStepLogs';
import {
  createBlueprintContent,
  createData,
  createHistoryEntry,
  createSession,
} from '@test/factories';
import { openTab, pressButton, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/setTimeZone';
import { screen } from '@testing-library/react-native';

import { ARCHIVE_THRESHOLD_LOG_COUNT } from '@/services/stepLogArchive';

const TODAY = '2026-03-10';
const YESTERDAY = '2026-03-09';
const SECONDS_UNTIL_MIDNIGHT = 12 * 60 * 60;

const content = createBlueprintContent();
const todayActivity = { stepLogs: createDailyStepLogs(TODAY) };

async function openStats(...records) {
  const dependencies = await renderApp(createData(...records));
  await openTab('Stats');
  return dependencies;
}

describe('streak tile', () => {
  it('shows 2 days and names the blueprint with the most steps in them', async () => {
    await openStats(
      createBlueprintContent({ id: 'a', title: 'Blueprint A' }),
      createBlueprintContent({ id: 'b', title: 'Blueprint B' }),
      { stepLogs: createStepLogs(`${YESTERDAY}T18:00:00.000Z`, 1, 'a') },
      { stepLogs: createStepLogs(`${TODAY}T09:00:00.000Z`, 4, 'b') },
      { stepLogs: createStepLogs(`${TODAY}T10:00:00.000Z`, 1, 'a') },
    );

    const tile = screen.getByRole('button', { name: /^Streak/ });

    expect(tile).toHaveTextContent(/^2 days/);
    expect(tile).toHaveTextContent(/Blueprint B keeps it going/);
  });

  it('opens its blueprint', async () => {
    await openStats(content, todayActivity);

    await pressButton(/^Streak/);

    expect(screen.getByRole('heading', { name: 'Test Crane' })).toBeOnTheScreen();
  });

  it('says when today still needs a step', async () => {
    await openStats(content, { stepLogs: createDailyStepLogs(YESTERDAY) });

    expect(screen.getByRole('button', { name: /^Streak/ })).toHaveAccessibleName(
      'Streak: 1 day. Test Crane keeps it going. Today still needs a step.',
    );
  });

  describe('with a long title', () => {
    const title = 'Transcontinental Harbor Pier with Cranes';

    beforeEach(() => openStats(createBlueprintContent({ title }), todayActivity));

    it('abbreviates the visible title', () => {
      expect(screen.getByText('Transcontinental Harbor Pier… keeps it going')).toBeOnTheScreen();
    });

    it('has the whole title in its accessible name', () => {
      expect(screen.getByRole('button', { name: /^Streak/ })).toHaveAccessibleName(
        new RegExp(title),
      );
    });
  });

  it('names a deleted blueprint by its history entry', async () => {
    await openStats(todayActivity, { history: [createHistoryEntry({ titleSnapshot: 'Barge' })] });

    expect(screen.getByText('Barge keeps it going')).toBeOnTheScreen();
  });

  it('says "a deleted blueprint" when no history entry has its title', async () => {
    await openStats(todayActivity);

    expect(screen.getByText('Kept going by a deleted blueprint')).toBeOnTheScreen();
  });

  it('is not a button for a deleted blueprint', async () => {
    await openStats(todayActivity);

    expect(screen.getByLabelText(/^Streak/)).not.toHaveProp('role', 'button');
  });
});

describe('a lapsed streak', () => {
  beforeEach(() =>
    openStats(content, { stepLogs: createDailyStepLogs('2026-03-07', '2026-03-08') }),
  );

  it('shows 0 days', () => {
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });

  it('names no blueprint', () => {
    expect(screen.queryByText(/Test Crane/)).toBeNull();
  });

  it('still counts as the longest streak', () => {
    expect(screen.getByLabelText('Longest streak: 2 days')).toBeOnTheScreen();
  });
});

describe('Stats without activity', () => {
  it('shows 0 on every tile', async () => {
    await openStats();

    for (const label of ['Builds completed', 'Steps completed', 'Pieces placed', 'Build minutes']) {
      expect(screen.getByLabelText(`${label}: 0`)).toBeOnTheScreen();
    }
    expect(screen.getAllByLabelText(/^(Current|Longest) streak: 0 days$/)).toHaveLength(2);
  });

  it('says how to begin a streak', async () => {
    await openStats();

    expect(screen.getByText('Start a build to begin your streak.')).toBeOnTheScreen();
  });

  it('leads to the catalog', async () => {
    await openStats();

    await pressButton('Browse the catalog');

    expect(screen.getByLabelText('Search models')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it('names each of the last 14 days with its step count', async () => {
    await openStats(todayActivity);

    const days = screen.getAllByRole('img', { name: /: \d+ steps?$/ });

    expect(days).toHaveLength(14);
    expect(days[0]).toHaveAccessibleName('Wednesday, February 25: 0 steps');
    expect(days[13]).toHaveAccessibleName('Today: 1 step');
  });

  it('says what will appear while no day has a step', async () => {
    await openStats();

    expect(screen.getByText('The steps you complete will stack up here.')).toBeOnTheScreen();
  });

  it('includes the steps that launch has archived', async () => {
    await openStats({
      stepLogs: createStepLogs(`${TODAY}T09:00:00.000Z`, ARCHIVE_THRESHOLD_LOG_COUNT),
    });

    expect(screen.getByRole('img', { name: 'Today: 1,000 steps' })).toBeOnTheScreen();
  });

  it('counts builds by category', async () => {
    await openStats({ history: [createHistoryEntry({ category: 'robots' })] });

    expect(screen.getByRole('img', { name: 'Robots: 1 build' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Vehicles: 0 builds' })).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('counts a step that was completed while the tab was hidden', async () => {
    await openStats(content, {
      sessions: [createSession({ currentStep: 2 })],
      stepLogs: createDailyStepLogs(YESTERDAY),
    });
    await pressButton(/^Streak/);
    await pressButton('Resume Build');

    await pressButton('Next');
    await pressButton('Pause');
    await pressButton('Go back');

    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  });

  it('starts a new day at midnight', async () => {
    const { advanceClock } = await renderApp(createData(content, todayActivity));
    advanceClock(SECONDS_UNTIL_MIDNIGHT - 0.2);
    await openTab('Stats');
    expect(screen.getByText("You've built today")).toBeOnTheScreen();

    advanceClock(0.2);

    expect(await screen.findByText('Today still needs a step')).toBeOnTheScreen();
  });

  it('starts a new day on returning to the foreground', async () => {
    const { advanceClock } = await openStats(content, todayActivity);
    await changeAppState('background');
    advanceClock(SECONDS_UNTIL_MIDNIGHT);

    await changeAppState('active');

    expect(screen.getByText('Today still needs a step')).toBeOnTheScreen();
  });

  it('starts a new day on returning to the tab', async () => {
    const { advanceClock } = await openStats(content, todayActivity);
    await openTab('Vault');
    advanceClock(SECONDS_UNTIL_MIDNIGHT);

    await openTab('Stats');

    expect(screen.getByText('Today still needs a step')).toBeOnTheScreen();
  });

  it('follows a time zone that changed in the background', async () => {
    await openStats(content, todayActivity);
    await changeAppState('background');
    setTimeZone('Pacific/Auckland');

    await changeAppState('active');

    expect(screen.getByText('Today still needs a step')).toBeOnTheScreen();
  });
});
