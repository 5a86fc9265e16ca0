import { createStepLog, START_TIME } from '@test/factories';

import { getDailyActivity, indexArchivedLogs } from '../dailyActivity';

it.each([
  ['an earlier call', getDailyActivity],
  ['indexArchivedLogs', indexArchivedLogs],
])('getDailyActivity reads no archived log after %s', (_, readArchive) => {
  const getCompletedAt = jest.fn(() => START_TIME);
  const archivedStepLogs = [
    Object.defineProperty(createStepLog(), 'completedAt', { get: getCompletedAt }),
  ];
  readArchive({ archivedStepLogs, stepLogs: [] });
  expect(getCompletedAt).toHaveBeenCalled();
  getCompletedAt.mockClear();

  getDailyActivity({ archivedStepLogs, stepLogs: [createStepLog()] });

  expect(getCompletedAt).not.toHaveBeenCalled();
});
