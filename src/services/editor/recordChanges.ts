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
