import { createDailyStepLogs } from '@test/createStepLogs';
import { setTimeZone } from '@test/setTimeZone';

import { listChartDays } from '../chartDays';
import { getDailyActivity } from '../dailyActivity';
import { parseEpochDay } from '../epochDays';

function listDays(stepLogs, archivedStepLogs = []) {
  return listChartDays(
    getDailyActivity({ stepLogs, archivedStepLogs }),
    parseEpochDay('2026-03-10'),
  );
}

describe('listChartDays', () => {
  it('lists the 14 dates that end today, across a daylight-saving change', () => {
    setTimeZone('America/Los_Angeles');

    expect(listDays([]).map((day) => day.date.getDate())).toEqual([
      25, 26, 27, 28, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
  });

  it('counts the steps of each listed day', () => {
    const logs = createDailyStepLogs('2026-02-24', '2026-02-25', '2026-03-10', '2026-03-10');

    expect(listDays(logs).map((day) => day.stepCount)).toEqual([1, ...Array(12).fill(0), 2]);
  });

  it('adds the archived and recent logs of one day', () => {
    const days = listDays(createDailyStepLogs('2026-03-10'), createDailyStepLogs('2026-03-10'));

    expect(days.at(-1).stepCount).toBe(2);
  });

  it('ends tomorrow when a log is dated tomorrow', () => {
    expect(listDays(createDailyStepLogs('2026-03-11')).slice(-2)).toMatchObject([
      { stepCount: 0, isToday: true },
      { stepCount: 1, isToday: false },
    ]);
  });
});
