import { createBlueprintContent, createData, createFavorite, createSession } from '@test/factories';

import { listVaultItems } from '../vault';

function createFavoriteRecords(blueprintId, addedDate, ...sessions) {
  return {
    ...createBlueprintContent({ id: blueprintId, stepCount: 3 }),
    favorites: [createFavorite({ blueprintId, addedAt: `${addedDate}T12:00:00.000Z` })],
    sessions: sessions.map((session) => createSession({ blueprintId, ...session })),
  };
}

describe('listVaultItems', () => {
  const data = createData(
    createFavoriteRecords('old-unstarted', '2026-03-01'),
    createFavoriteRecords('completed', '2026-03-02', { state: 'completed' }),
    createFavoriteRecords('paused', '2026-03-04', { currentStep: 2 }),
    createFavoriteRecords('new-unstarted', '2026-03-03'),
  );

  it.each([
    ['progress_descending', ['completed', 'paused', 'new-unstarted', 'old-unstarted']],
    ['progress_ascending', ['new-unstarted', 'old-unstarted', 'paused', 'completed']],
    ['recently_favorited', ['paused', 'new-unstarted', 'completed', 'old-unstarted']],
  ])('sorts by %s, with ties going to the newest favorite', (sortOrder, expectedIds) => {
    expect(listVaultItems(data, sortOrder).map((item) => item.blueprint.id)).toEqual(expectedIds);
  });

  it('shows the progress of the open session, rounded down, when a blueprint is built again', () => {
    const records = createFavoriteRecords(
      'crane',
      '2026-03-01',
      { state: 'completed' },
      { currentStep: 3 },
    );

    const [item] = listVaultItems(createData(records), 'progress_descending');

    expect(item.progress.percent).toBe(66);
  });

  it('omits a favorite whose blueprint is missing', () => {
    expect(
      listVaultItems(createData({ favorites: [createFavorite()] }), 'recently_favorited'),
    ).toEqual([]);
  });
});
