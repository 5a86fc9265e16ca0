import { groupBy, memoizeByReference, sumBy } from '@/utils/collections';

/** A group is the records of a collection that have the same value in one field, in their order. */
type Groups<Item> = ReadonlyMap<string, readonly Item[]>;

/** An edited collection shares `initialGroups` with its source, so an edit copies no index. */
interface GroupIndex<Item> {
  initialGroups: Groups<Item>;
  replacedGroups: Groups<Item>;
}

const NO_RECORDS: readonly never[] = [];

const getIndexesByField = memoizeByReference(
  (_records: readonly object[]) => new Map<string, GroupIndex<object>>(),
);

function getGroupIndex<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  field: Field,
): GroupIndex<Item> {
  const indexesByField = getIndexesByField(records);
  if (!indexesByField.has(field)) {
    const initialGroups = groupBy(records, (record) => record[field]);
    indexesByField.set(field, { initialGroups, replacedGroups: new Map() });
  }
  return indexesByField.get(field) as GroupIndex<Item>;
}

/**
 * The records whose `field` is `key`. The result keeps its reference for as long as `records`
 * does, so a store selector can return it.
 */
export function getGroup<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  field: Field,
  key: string,
): readonly Item[] {
  const { initialGroups, replacedGroups } = getGroupIndex(records, field);
  return replacedGroups.get(key) ?? initialGroups.get(key) ?? NO_RECORDS;
}

function hasSameReferences(first: readonly object[], second: readonly object[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/** Writes `changedGroups` over the indexes of their previous records, and appends what is left. */
function overwriteGroups<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  field: Field,
  changedGroups: Groups<Item>,
): Item[] {
  const addedCount = sumBy(
    [...changedGroups],
    ([key, group]) => group.length - getGroup(records, field, key).length,
  );
  const length = records.length + addedCount;

  // The records past `length` fill the gaps. Their whole groups are written, to keep their order.
  const writtenGroups = new Map(changedGroups);
  for (const { [field]: key } of records.slice(length)) {
    if (!writtenGroups.has(key)) {
      writtenGroups.set(key, getGroup(records, field, key));
    }
  }

  const previousRecords = new Set(
    [...writtenGroups.keys()].flatMap((key) => getGroup(records, field, key)),
  );
  const writtenRecords = [...writtenGroups.values()].flat();
  let nextIndex = 0;
  return records
    .slice(0, length)
    .map((record) => (previousRecords.has(record) ? writtenRecords[nextIndex++] : record))
    .concat(writtenRecords.slice(nextIndex));
}

/**
 * Removes the records whose `field` is in `removedKeys`, and stores each group of `replacements`.
 * Returns `records` itself if no reference differs.
 *
 * Storage fills its pages by index, so the other records don't shift: only the last ones move, into
 * the gaps. Each group keeps its order, but may not be contiguous.
 */
export function replaceGroups<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  field: Field,
  removedKeys: readonly string[],
  replacements: readonly Item[],
): readonly Item[] {
  const replacementGroups = groupBy(replacements, (record): string => record[field]);
  const changedGroups = new Map<string, readonly Item[]>();
  for (const key of new Set([...replacementGroups.keys(), ...removedKeys])) {
    const group = replacementGroups.get(key) ?? NO_RECORDS;
    if (!hasSameReferences(group, getGroup(records, field, key))) {
      changedGroups.set(key, group);
    }
  }
  if (changedGroups.size === 0) {
    return records;
  }

  // The result inherits the unchanged groups, so their subscribers don't render again.
  const result = overwriteGroups(records, field, changedGroups);
  const { initialGroups, replacedGroups } = getGroupIndex(records, field);
  getIndexesByField(result).set(field, {
    initialGroups,
    replacedGroups: new Map([...replacedGroups, ...changedGroups]),
  });
  return result;
}
