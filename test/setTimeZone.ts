declare function setProcessTimeZone(timeZone: string): void;

/** Sets the device's IANA time zone until the end of the test. Every test starts in UTC. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
