import { BLUEPRINT_ID, createStepLog, generateSequentialId } from './factories';

/** `count` step logs of one blueprint, all with the timestamp `completedAt`. */
export function createStepLogs(completedAt: string, count = 1, blueprintId = BLUEPRINT_ID) {
  return Array.from({ length: count }, () =>
    createStepLog({ id: generateSequentialId(), blueprintId, completedAt }),
  );
}

/** One step log at noon UTC on each of `dates` (`yyyy-MM-dd`). */
export function createDailyStepLogs(...dates: string[]) {
  return dates.flatMap((date) => createStepLogs(`${date}T12:00:00.000+00:00`));
}

/** Each log is of another session, which no longer exists. Equal calls give equal logs. */
export function createEndedSessionLogs(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createStepLog({ id: `log-${index}`, sessionId: `earlier-session-${index}` }),
  );
}
