import { createData, createHistoryEntry, createSession, createStepLog } from '@test/factories';
import { setTimeZone } from '@test/setTimeZone';
import { format } from 'date-fns/format';

import { calculateMinutesOverEstimate, deleteHistoryEntry, listHistoryItems } from '../history';

function describeItems(finishTimesById) {
  const history = Object.entries(finishTimesById).map(([id, finishedAt]) =>
    createHistoryEntry({ id, finishedAt }),
  );
  return listHistoryItems(history).map((item) =>
    item.type === 'month'
      ? `${format(item.startTimeMs, 'yyyy-MM')} (${item.buildCount})`
      : item.entry.id,
  );
}

describe('listHistoryItems', () => {
  it('lists entries newest first under their months', () => {
    const items = describeItems({
      second: '2026-03-02T12:00:00Z',
      first: '2026-01-20T12:00:00Z',
      third: '2026-03-09T12:00:00Z',
    });

    expect(items).toEqual(['2026-03 (2)', 'third', 'second', '2026-01 (1)', 'first']);
  });

  it('separates the same month of different years', () => {
    const items = describeItems({ first: '2025-03-02T12:00:00Z', second: '2026-03-02T12:00:00Z' });

    expect(items).toEqual(['2026-03 (1)', 'second', '2025-03 (1)', 'first']);
  });

  it('groups by the local month', () => {
    setTimeZone('America/Los_Angeles');

    expect(describeItems({ first: '2027-01-01T03:00:00Z' })).toEqual(['2026-12 (1)', 'first']);
  });
});

describe('calculateMinutesOverEstimate', () => {
  it.each([
    [900, -5],
    [1229, 0],
    [1230, 1],
  ])('compares %i seconds with a 20-minute estimate as %i', (activeSeconds, expectedMinutes) => {
    const entry = createHistoryEntry({ activeSeconds, estMinutes: 20 });

    expect(calculateMinutesOverEstimate(entry)).toBe(expectedMinutes);
  });
});

describe('deleteHistoryEntry', () => {
  const data = createData({
    history: [createHistoryEntry({ id: 'first' }), createHistoryEntry({ id: 'second' })],
    sessions: [createSession({ state: 'completed' })],
    stepLogs: [createStepLog()],
  });

  it('removes the entry and no other record', () => {
    expect(deleteHistoryEntry(data, { historyEntryId: 'first' })).toEqual({
      history: [data.history[1]],
    });
  });

  it('changes nothing for an unknown historyEntryId', () => {
    expect(deleteHistoryEntry(data, { historyEntryId: 'unknown' })).toEqual({});
  });
});
