import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createSession,
  generateSequentialId,
} from '@test/factories';
import { setTimeZone } from '@test/setTimeZone';

import { completeStep } from '@/services/sessions/stepProgress';

import { calculateStats } from '../calculateStats';
import { getLocalEpochDay } from '../epochDays';

let data;

beforeEach(() => {
  setTimeZone('America/New_York');
  data = createData(createBlueprintContent({ stepCount: 10 }), { sessions: [createSession()] });
});

/** Writes the logs with the real rule, so each gets the offset of the current time zone. */
function completeStepsAt(...times) {
  for (const time of times) {
    const input = { blueprintId: BLUEPRINT_ID, stepIndex: data.sessions[0].currentStep };
    const context = { now: new Date(time), generateId: generateSequentialId };
    data = { ...data, ...completeStep(data, input, context) };
  }
}

function getStreakAt(time) {
  return calculateStats(data, getLocalEpochDay(new Date(time))).currentStreak;
}

describe('across midnight', () => {
  it('counts two days for steps on both sides of local midnight', () => {
    completeStepsAt('2026-01-14T23:59:59-05:00', '2026-01-15T00:00:00-05:00');

    expect(getStreakAt('2026-01-15T00:00:00-05:00').dayCount).toBe(2);
  });

  it('counts one day for steps on both sides of midnight UTC', () => {
    completeStepsAt('2026-01-14T23:59:00Z', '2026-01-15T00:01:00Z');

    expect(getStreakAt('2026-01-15T00:02:00Z').dayCount).toBe(1);
  });

  it('lapses exactly at the end of the first day without a step', () => {
    completeStepsAt('2026-01-14T00:00:00-05:00');

    expect(getStreakAt('2026-01-15T23:59:59-05:00').dayCount).toBe(1);
    expect(getStreakAt('2026-01-16T00:00:00-05:00')).toBeUndefined();
  });

  it('continues into a new year', () => {
    completeStepsAt('2026-12-31T23:30:00-05:00', '2027-01-01T00:30:00-05:00');

    expect(getStreakAt('2027-01-01T09:00:00-05:00').dayCount).toBe(2);
  });

  it('is broken by a leap day without a step', () => {
    completeStepsAt('2028-02-28T12:00:00-05:00', '2028-03-01T12:00:00-05:00');

    expect(getStreakAt('2028-03-01T12:00:00-05:00').dayCount).toBe(1);
  });
});

describe('across a daylight-saving change', () => {
  it('continues through the 23-hour day', () => {
    completeStepsAt(
      '2026-03-07T23:30:00-05:00',
      '2026-03-08T23:30:00-04:00',
      '2026-03-09T00:15:00-04:00',
    );

    expect(getStreakAt('2026-03-09T00:20:00-04:00').dayCount).toBe(3);
  });

  it('is broken by skipping the 23-hour day, though the steps are under 24 hours apart', () => {
    completeStepsAt('2026-03-07T23:45:00-05:00', '2026-03-09T00:15:00-04:00');

    expect(getStreakAt('2026-03-09T00:20:00-04:00').dayCount).toBe(1);
  });

  it('continues through the 25-hour day', () => {
    completeStepsAt(
      '2026-10-31T00:15:00-04:00',
      '2026-11-01T23:45:00-05:00',
      '2026-11-02T23:45:00-05:00',
    );

    expect(getStreakAt('2026-11-02T23:50:00-05:00').dayCount).toBe(3);
  });

  it('counts the 25-hour day once, though the steps are over 24 hours apart', () => {
    completeStepsAt('2026-11-01T00:15:00-04:00', '2026-11-01T23:45:00-05:00');

    expect(getStreakAt('2026-11-01T23:50:00-05:00').dayCount).toBe(1);
  });
});

describe('across a change of time zone', () => {
  it('keeps two days that would be one day in the new time zone', () => {
    completeStepsAt('2026-01-14T22:00:00-05:00', '2026-01-15T07:00:00-05:00');
    setTimeZone('Asia/Tokyo');

    expect(getStreakAt('2026-01-16T15:00:00+09:00')).toMatchObject({
      dayCount: 2,
      needsStepToday: true,
    });
  });

  it('keeps a day that is still tomorrow after a flight west', () => {
    setTimeZone('Asia/Tokyo');
    completeStepsAt('2026-01-14T09:00:00+09:00', '2026-01-15T00:30:00+09:00');
    setTimeZone('Pacific/Honolulu');

    expect(getStreakAt('2026-01-14T14:00:00-10:00')).toMatchObject({
      dayCount: 2,
      needsStepToday: false,
    });
  });

  it('keeps a streak whose only day is still tomorrow', () => {
    setTimeZone('Asia/Tokyo');
    completeStepsAt('2026-01-15T00:30:00+09:00');
    setTimeZone('Pacific/Honolulu');

    expect(getStreakAt('2026-01-14T14:00:00-10:00').dayCount).toBe(1);
  });

  it('joins two runs with a step on the date that a flight west repeats', () => {
    setTimeZone('Asia/Tokyo');
    completeStepsAt('2026-01-13T09:00:00+09:00', '2026-01-15T00:30:00+09:00');
    setTimeZone('Pacific/Honolulu');
    completeStepsAt('2026-01-14T14:00:00-10:00');

    expect(getStreakAt('2026-01-14T14:05:00-10:00').dayCount).toBe(3);
  });
});
