import { createStepLog, START_TIME } from '@test/factories';

import { getDailyActivity } from '../dailyActivity';

describe('getDailyActivity', () => {
  it('reads no archived log again after a step is logged', () => {
    const getCompletedAt = jest.fn(() => START_TIME);
    const archivedStepLogs = [
      Object.defineProperty(createStepLog(), 'completedAt', { get: getCompletedAt }),
    ];
    getDailyActivity({ archivedStepLogs, stepLogs: [] });
    expect(getCompletedAt).toHaveBeenCalled();
    getCompletedAt.mockClear();

    getDailyActivity({ archivedStepLogs, stepLogs: [createStepLog()] });

    expect(getCompletedAt).not.toHaveBeenCalled();
  });
});
