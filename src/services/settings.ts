import type { Settings } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { getSettings } from './lookups';

export function dismissBanner(
  data: WorkshopData,
  _input: void,
  { now }: RuleContext,
): WorkshopChanges {
  return { settings: [{ ...getSettings(data), bannerDismissedAt: now.toISOString() }] };
}

/** Runs at a cold launch only. */
export function clearBannerDismissal(data: WorkshopData): WorkshopChanges {
  const { bannerDismissedAt, ...otherSettings } = getSettings(data);
  return bannerDismissedAt === undefined ? {} : { settings: [otherSettings] };
}

export function setPieceFading(
  data: WorkshopData,
  { fadesEarlierPieces }: Pick<Settings, 'fadesEarlierPieces'>,
): WorkshopChanges {
  const settings = getSettings(data);
  if (settings.fadesEarlierPieces === fadesEarlierPieces) {
    return {};
  }
  return { settings: [{ ...settings, fadesEarlierPieces }] };
}
