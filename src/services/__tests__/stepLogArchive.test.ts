import { createEndedSessionLogs } from '@test/createStepLogs';
import { createData, createSession, createStepLog } from '@test/factories';

import { ARCHIVE_THRESHOLD_LOG_COUNT, archiveStepLogs } from '../stepLogArchive';

const ENDED_LOGS = createEndedSessionLogs(ARCHIVE_THRESHOLD_LOG_COUNT);

test('changes nothing below the threshold', () => {
  expect(archiveStepLogs(createData({ stepLogs: ENDED_LOGS.slice(1) }))).toEqual({});
});

test('keeps only the logs of unfinished sessions in stepLogs', () => {
  const pausedLog = createStepLog({ id: 'paused-log', sessionId: 'paused' });
  const data = createData({
    sessions: [createSession({ id: 'paused' }), createSession({ state: 'completed' })],
    stepLogs: [pausedLog, createStepLog({ id: 'completed-log' }), ...ENDED_LOGS],
  });

  expect(archiveStepLogs(data).stepLogs).toEqual([pausedLog]);
});

test('appends the logs of ended sessions to the archive', () => {
  const archivedLog = createStepLog({ id: 'archived-log' });
  const data = createData({ archivedStepLogs: [archivedLog], stepLogs: ENDED_LOGS });

  expect(archiveStepLogs(data).archivedStepLogs).toEqual([archivedLog, ...ENDED_LOGS]);
});
