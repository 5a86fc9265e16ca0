import { getSteps } from '@/services/lookups';
import { replaceGroups } from '@/services/recordGroups';
import {
  COLLECTION_NAMES,
  type BlueprintContent,
  type WorkshopChanges,
  type WorkshopData,
} from '@/types/workshop';

/** A shallow comparison, in which a missing field equals an `undefined` one. */
export function hasSameFields<Item extends object>(first: Item, second: Item): boolean {
  if (first === second) {
    return true;
  }
  const keys = Object.keys({ ...first, ...second }) as (keyof Item)[];
  return keys.every((key) => first[key] === second[key]);
}

/**
 * Puts `replacements` at the index of the first matching record, or at the end, so that few stored
 * pages change. Returns `records` itself if no reference differs.
 */
export function replaceMatchingRecords<Item>(
  records: readonly Item[],
  isMatch: (record: Item) => boolean,
  replacements: readonly Item[],
): readonly Item[] {
  const matchIndex = records.findIndex(isMatch);
  const startIndex = matchIndex === -1 ? records.length : matchIndex;
  const laterRecords = records.slice(startIndex).filter((record) => !isMatch(record));
  const result = records.slice(0, startIndex).concat(replacements, laterRecords);
  const isUnchanged =
    result.length === records.length && result.every((record, index) => record === records[index]);
  return isUnchanged ? records : result;
}

export function replaceBlueprintRecords<Item extends { blueprintId: string }>(
  records: readonly Item[],
  blueprintId: string,
  replacements: readonly Item[],
): readonly Item[] {
  return replaceGroups(records, 'blueprintId', [blueprintId], replacements);
}

export function replaceBlueprintContent(
  data: WorkshopData,
  blueprintId: string,
  { blueprints, parts, steps, stepParts }: BlueprintContent,
): BlueprintContent {
  const stepIds = getSteps(data, blueprintId).map((step) => step.id);
  return {
    blueprints: replaceGroups(data.blueprints, 'id', [blueprintId], blueprints),
    parts: replaceBlueprintRecords(data.parts, blueprintId, parts),
    steps: replaceBlueprintRecords(data.steps, blueprintId, steps),
    stepParts: replaceGroups(data.stepParts, 'stepId', stepIds, stepParts),
  };
}

export function omitUnchangedCollections(
  data: WorkshopData,
  changes: WorkshopChanges,
): WorkshopChanges {
  const names = COLLECTION_NAMES.filter((name) => name in changes && changes[name] !== data[name]);
  return Object.fromEntries(names.map((name) => [name, changes[name]]));
}
