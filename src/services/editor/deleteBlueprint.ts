import { findBlueprint, getSessions } from '@/services/lookups';
import { replaceGroups } from '@/services/recordGroups';
import { EMPTY_WORKSHOP_DATA, type WorkshopChanges, type WorkshopData } from '@/types/workshop';

import { deleteDraft } from './draftStorage';
import {
  omitUnchangedCollections,
  replaceBlueprintContent,
  replaceBlueprintRecords,
} from './recordChanges';

/** For user blueprints only. Its step logs and history entries stay. */
export function deleteBlueprint(
  data: WorkshopData,
  { blueprintId }: { blueprintId: string },
): WorkshopChanges {
  if (findBlueprint(data, blueprintId)?.source !== 'user') {
    return {};
  }
  const sessionIds = getSessions(data, blueprintId).map((session) => session.id);
  return omitUnchangedCollections(data, {
    ...replaceBlueprintContent(data, blueprintId, EMPTY_WORKSHOP_DATA),
    ...deleteDraft(data, { blueprintId }),
    favorites: replaceBlueprintRecords(data.favorites, blueprintId, []),
    notes: replaceBlueprintRecords(data.notes, blueprintId, []),
    sessions: replaceGroups(data.sessions, 'id', sessionIds, []),
    partChecks: replaceGroups(data.partChecks, 'sessionId', sessionIds, []),
  });
}
