import { createData, createSession, createStepLog } from '@test/factories';
import { createStepLogs } from '@test/storage/storedData';

import { ARCHIVE_THRESHOLD_LOG_COUNT, archiveStepLogs, getAllStepLogs } from '../stepLogArchive';

const ENDED_LOGS = createStepLogs(ARCHIVE_THRESHOLD_LOG_COUNT);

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

test('neither loses nor repeats a log', () => {
  const data = createData({
    sessions: [createSession()],
    archivedStepLogs: [createStepLog({ id: 'archived-log', sessionId: 'deleted' })],
    stepLogs: [...ENDED_LOGS, createStepLog({ id: 'paused-log' })],
  });

  expect(getAllStepLogs({ ...data, ...archiveStepLogs(data) })).toEqual(getAllStepLogs(data));
});
