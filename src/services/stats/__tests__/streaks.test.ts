import { createDailyStepLogs, createStepLogs } from '@test/createStepLogs';
import { createBlueprint, createData, createHistoryEntry } from '@test/factories';

import { calculateStats } from '../calculateStats';
import { parseEpochDay } from '../epochDays';
import { findLastKnownTitle } from '../streaks';

const TODAY = parseEpochDay('2026-03-10');

function getStats(stepLogs, archivedStepLogs = []) {
  return calculateStats(createData({ stepLogs, archivedStepLogs }), TODAY);
}

describe('current streak', () => {
  it('is absent without step logs', () => {
    expect(getStats([]).currentStreak).toBeUndefined();
  });

  it('counts the consecutive days that end today', () => {
    const logs = createDailyStepLogs('2026-03-07', '2026-03-09', '2026-03-10');

    expect(getStats(logs).currentStreak).toMatchObject({ dayCount: 2, needsStepToday: false });
  });

  it('ends yesterday while today has no log', () => {
    const logs = createDailyStepLogs('2026-03-08', '2026-03-09');

    expect(getStats(logs).currentStreak).toMatchObject({ dayCount: 2, needsStepToday: true });
  });

  it('lapses after a whole day without a log', () => {
    const logs = createDailyStepLogs('2026-03-07', '2026-03-08');

    expect(getStats(logs).currentStreak).toBeUndefined();
  });

  it('counts logs that are out of date order', () => {
    const logs = createDailyStepLogs('2026-03-10', '2026-03-08', '2026-03-09', '2026-03-08');

    expect(getStats(logs).currentStreak.dayCount).toBe(3);
  });

  it('spans archived and recent logs', () => {
    const archivedLogs = createDailyStepLogs('2026-03-08', '2026-03-09');
    const recentLogs = createDailyStepLogs('2026-03-09', '2026-03-10');

    expect(getStats(recentLogs, archivedLogs).currentStreak.dayCount).toBe(3);
  });

  it('ignores a log that a wrong clock dated far in the future', () => {
    const logs = createDailyStepLogs('2031-01-01', '2026-03-09', '2026-03-10');

    expect(getStats(logs).currentStreak.dayCount).toBe(2);
  });
});

describe('longest streak', () => {
  it('is 0 without step logs', () => {
    expect(getStats([]).longestStreakDayCount).toBe(0);
  });

  it('remains after the streak has lapsed', () => {
    const logs = createDailyStepLogs('2026-02-27', '2026-02-28', '2026-03-01', '2026-03-05');

    expect(getStats(logs).longestStreakDayCount).toBe(3);
  });

  it('includes the current streak', () => {
    const logs = createDailyStepLogs('2026-03-01', '2026-03-09', '2026-03-10');

    expect(getStats(logs).longestStreakDayCount).toBe(2);
  });
});

describe('blueprint of the streak', () => {
  it('has the most logs over the whole run', () => {
    const logs = [
      ...createStepLogs('2026-03-08T09:00:00Z', 2, 'crane'),
      ...createStepLogs('2026-03-09T09:00:00Z', 2, 'crane'),
      ...createStepLogs('2026-03-10T09:00:00Z', 3, 'tower'),
    ];

    expect(getStats(logs).currentStreak.blueprintId).toBe('crane');
  });

  it('ignores logs from before the run', () => {
    const logs = [
      ...createStepLogs('2026-03-08T09:00:00Z', 9, 'crane'),
      ...createStepLogs('2026-03-10T09:00:00Z', 1, 'tower'),
    ];

    expect(getStats(logs).currentStreak.blueprintId).toBe('tower');
  });

  it('breaks a tie by the most recent log', () => {
    const logs = [
      ...createStepLogs('2026-03-10T07:00:00Z', 1, 'crane'),
      ...createStepLogs('2026-03-10T08:00:00Z', 1, 'tower'),
      ...createStepLogs('2026-03-10T09:00:00Z', 2, 'robot'),
      ...createStepLogs('2026-03-10T10:00:00Z', 1, 'crane'),
      ...createStepLogs('2026-03-10T11:00:00Z', 1, 'tower'),
    ];

    expect(getStats(logs).currentStreak.blueprintId).toBe('tower');
  });

  it('breaks a tie by instant when the logs have different UTC offsets', () => {
    const logs = [
      ...createStepLogs('2026-03-10T16:00:00+09:00', 1, 'crane'),
      ...createStepLogs('2026-03-10T11:00:00-07:00', 1, 'tower'),
    ];

    expect(getStats(logs).currentStreak.blueprintId).toBe('tower');
  });

  it('breaks a tie in favor of an archived log that is more recent', () => {
    const recentLogs = createStepLogs('2026-03-10T08:00:00Z', 1, 'crane');
    const archivedLogs = createStepLogs('2026-03-10T09:00:00Z', 1, 'tower');

    expect(getStats(recentLogs, archivedLogs).currentStreak.blueprintId).toBe('tower');
  });
});

describe('findLastKnownTitle', () => {
  const history = [
    createHistoryEntry({ titleSnapshot: 'First Title' }),
    createHistoryEntry({ titleSnapshot: 'Second Title' }),
  ];

  it('prefers the current title', () => {
    const blueprints = [createBlueprint({ title: 'Current Title' })];

    expect(findLastKnownTitle({ blueprints, history }, 'crane')).toBe('Current Title');
  });

  it('uses the latest titleSnapshot of a deleted blueprint', () => {
    expect(findLastKnownTitle({ blueprints: [], history }, 'crane')).toBe('Second Title');
  });

  it('finds none for a deleted blueprint without a history entry', () => {
    expect(findLastKnownTitle({ blueprints: [], history }, 'tower')).toBeUndefined();
  });
});
