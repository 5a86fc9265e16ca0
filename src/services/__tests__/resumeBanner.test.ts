import { createBlueprintContent, createData, createSession, START_TIME } from '@test/factories';

import { findBannerBlueprint } from '../resumeBanner';

const LATER_TIME = '2026-03-11T12:00:00.000Z';
const CONTENT = createData(
  createBlueprintContent(),
  createBlueprintContent({ id: 'tower' }),
  createBlueprintContent({ id: 'stepless', stepCount: 0 }),
);

function findBannerId(changes) {
  return findBannerBlueprint(createData(CONTENT, changes))?.id;
}

it('targets the open session with the latest lastActiveAt', () => {
  const sessions = [
    createSession(),
    createSession({ blueprintId: 'tower', lastActiveAt: LATER_TIME }),
  ];

  expect(findBannerId({ sessions })).toBe('tower');
});

it.each(['not_started', 'completed'] as const)('ignores a %s session', (state) => {
  expect(findBannerId({ sessions: [createSession({ state })] })).toBeUndefined();
});

it.each(['missing', 'stepless'])('skips the session of a %s blueprint', (blueprintId) => {
  const sessions = [createSession(), createSession({ blueprintId, lastActiveAt: LATER_TIME })];

  expect(findBannerId({ sessions })).toBe('crane');
});

it('has no target while the banner is dismissed', () => {
  const settings = [{ contentVersion: 1, fadesEarlierPieces: true, bannerDismissedAt: START_TIME }];

  expect(findBannerId({ sessions: [createSession()], settings })).toBeUndefined();
});
