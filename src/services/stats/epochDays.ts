import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/**
 * A calendar date, as the number of days since 1970-01-01. It has no time zone, so consecutive
 * dates always differ by 1, also across a daylight-saving change.
 */
export type EpochDay = number;

/** `isoDate` is `yyyy-MM-dd`, which JavaScript parses as midnight UTC. */
export function parseEpochDay(isoDate: string): EpochDay {
  return Date.parse(isoDate) / millisecondsInDay;
}

/** The date of `time` in the device's time zone. */
export function getLocalEpochDay(time: Date): EpochDay {
  return parseEpochDay(formatISO(time, { representation: 'date' }));
}

/** The start of `day` in the device's time zone. */
export function getLocalDate(day: EpochDay): Date {
  return new Date(1970, 0, 1 + day);
}
