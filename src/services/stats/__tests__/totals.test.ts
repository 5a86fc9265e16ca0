import { createStepLogs } from '@test/createStepLogs';
import { createData, createHistoryEntry, createSession, START_TIME } from '@test/factories';

import { calculateTotals, countBuildsByCategory } from '../totals';

describe('calculateTotals', () => {
  it('takes builds and pieces from history entries', () => {
    const history = [createHistoryEntry({ pieceCount: 8 }), createHistoryEntry({ pieceCount: 50 })];

    expect(calculateTotals(createData({ history }))).toMatchObject({
      buildCount: 2,
      pieceCount: 58,
    });
  });

  it('counts archived and recent step logs', () => {
    const data = createData({
      archivedStepLogs: createStepLogs(START_TIME, 3),
      stepLogs: createStepLogs(START_TIME, 2),
    });

    expect(calculateTotals(data).stepCount).toBe(5);
  });

  it('adds the time of open sessions to that of history entries', () => {
    const data = createData({
      history: [createHistoryEntry({ activeSeconds: 600 })],
      sessions: [
        createSession({ state: 'completed', activeSeconds: 600 }),
        createSession({ state: 'paused', activeSeconds: 120 }),
        createSession({ state: 'in_progress', activeSeconds: 60 }),
      ],
    });

    expect(calculateTotals(data).buildMinutes).toBe(13);
  });

  it('rounds build minutes once, after summing', () => {
    const history = [25, 25, 25, 25].map((activeSeconds) => createHistoryEntry({ activeSeconds }));

    expect(calculateTotals(createData({ history })).buildMinutes).toBe(2);
  });
});

describe('countBuildsByCategory', () => {
  it('lists every category, also one without builds', () => {
    const history = ['micro', 'robots', 'micro'].map((category) =>
      createHistoryEntry({ category }),
    );

    expect(countBuildsByCategory(history)).toEqual([
      { category: 'vehicles', buildCount: 0 },
      { category: 'architecture', buildCount: 0 },
      { category: 'robots', buildCount: 1 },
      { category: 'micro', buildCount: 2 },
    ]);
  });
});
