import type { WorkshopChanges, WorkshopData } from '@/types/workshop';

export const ARCHIVE_THRESHOLD_LOG_COUNT = 1000;

/**
 * Runs at launch. Next copies and compares all of `stepLogs`, so it must not grow with the history.
 * An unfinished session's logs stay there, because Next checks them for a duplicate.
 */
export function archiveStepLogs(data: WorkshopData): WorkshopChanges {
  const unfinishedSessionIds = new Set(
    data.sessions.filter((session) => session.state !== 'completed').map((session) => session.id),
  );
  const endedLogs = data.stepLogs.filter((log) => !unfinishedSessionIds.has(log.sessionId));
  if (endedLogs.length < ARCHIVE_THRESHOLD_LOG_COUNT) {
    return {};
  }
  return {
    stepLogs: data.stepLogs.filter((log) => unfinishedSessionIds.has(log.sessionId)),
    archivedStepLogs: data.archivedStepLogs.concat(endedLogs),
  };
}
