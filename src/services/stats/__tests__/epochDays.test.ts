import { setTimeZone } from '@test/setTimeZone';

import { getLocalDate, getLocalEpochDay, parseEpochDay } from '../epochDays';

describe('getLocalEpochDay', () => {
  it.each([
    ['Pacific/Kiritimati', '2026-03-11'],
    ['Asia/Kolkata', '2026-03-10'],
    ['Pacific/Pago_Pago', '2026-03-09'],
  ])('in %s dates the same instant %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);

    expect(getLocalEpochDay(new Date('2026-03-10T10:30:00Z'))).toBe(parseEpochDay(expectedDate));
  });
});

describe('getLocalDate', () => {
  it.each([
    ['2026-03-08', '2026-03-08T00:00:00-05:00'],
    ['2026-03-09', '2026-03-09T00:00:00-04:00'],
    ['2026-11-02', '2026-11-02T00:00:00-05:00'],
  ])('starts %s at local midnight', (date, expectedTime) => {
    setTimeZone('America/New_York');

    expect(getLocalDate(parseEpochDay(date))).toEqual(new Date(expectedTime));
  });

  it('starts a day at 1:00 when daylight saving skips its midnight', () => {
    setTimeZone('America/Santiago');

    expect(getLocalDate(parseEpochDay('2026-09-06'))).toEqual(
      new Date('2026-09-06T01:00:00-03:00'),
    );
  });
});
