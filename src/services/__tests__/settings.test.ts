import { createData, createRuleContext, START_TIME } from '@test/factories';

import { clearBannerDismissal, dismissBanner, setPieceFading } from '../settings';

const SETTINGS = { contentVersion: 7, fadesEarlierPieces: true };
const DISMISSED_SETTINGS = { ...SETTINGS, bannerDismissedAt: START_TIME };
const DATA = createData({ settings: [SETTINGS] });

it('records when the banner was dismissed', () => {
  expect(dismissBanner(DATA, undefined, createRuleContext())).toEqual({
    settings: [DISMISSED_SETTINGS],
  });
});

it('clears the dismissal and keeps the other settings', () => {
  expect(clearBannerDismissal(createData({ settings: [DISMISSED_SETTINGS] }))).toEqual({
    settings: [SETTINGS],
  });
});

it('writes nothing when there is no dismissal to clear', () => {
  expect(clearBannerDismissal(DATA)).toEqual({});
});

it('stores the choice not to fade earlier pieces', () => {
  expect(setPieceFading(DATA, { fadesEarlierPieces: false })).toEqual({
    settings: [{ ...SETTINGS, fadesEarlierPieces: false }],
  });
});
