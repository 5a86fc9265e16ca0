import type { Blueprint } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';

import { isBuildable } from './buildability';
import { findBlueprint, getSettings, isSessionOpen } from './lookups';

/** The blueprint of the open session with the latest `lastActiveAt`, unless the banner is dismissed. */
export function findBannerBlueprint(data: WorkshopData): Blueprint | undefined {
  if (getSettings(data).bannerDismissedAt !== undefined) {
    return undefined;
  }
  return data.sessions
    .filter(isSessionOpen)
    .sort((first, second) => Date.parse(second.lastActiveAt) - Date.parse(first.lastActiveAt))
    .map((session) => findBlueprint(data, session.blueprintId))
    .find((blueprint) => blueprint && isBuildable(data, blueprint.id));
}
