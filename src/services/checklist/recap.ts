import { getColorName } from '@/services/colorNames';
import type { Part } from '@/types/records';
import { formatNumber } from '@/utils/format';
import { abbreviateName, preventDimensionBreaks } from '@/utils/text';

import type { ReadyChecks } from './readyChecks';

const MAX_LISTED_PART_COUNT = 5;

function getReadiedParts(
  parts: readonly Part[],
  readyChecks: ReadyChecks,
  sessionNumber: number,
): Part[] {
  return parts
    .filter((part) => readyChecks.get(part.id)?.sessionNumber === sessionNumber)
    .map((part) => ({ part, checkedAt: new Date(readyChecks.get(part.id)?.checkedAt ?? 0) }))
    .sort((first, second) => first.checkedAt.getTime() - second.checkedAt.getTime())
    .map(({ part }) => part);
}

/** Names that would repeat once abbreviated are prefixed with their color. */
function listPartNames(parts: readonly Part[]): string[] {
  const names = parts.map((part) => abbreviateName(part.name));
  return names.map((name, index) => {
    const isRepeated = names.indexOf(name) !== names.lastIndexOf(name);
    return isRepeated ? `${getColorName(parts[index].colorHex)} ${name}` : name;
  });
}

/**
 * Names the ready parts that were checked in session `sessionNumber`, if there are any. A part
 * unchecked since `initialChecks` is not replaced by an unlisted one, whose name could be longer.
 */
export function describeRecap(
  parts: readonly Part[],
  readyChecks: ReadyChecks,
  sessionNumber: number,
  initialChecks: ReadyChecks = readyChecks,
): string | undefined {
  const readiedParts = getReadiedParts(parts, readyChecks, sessionNumber);
  if (readiedParts.length === 0) {
    return undefined;
  }
  const remainingParts = getReadiedParts(parts, initialChecks, sessionNumber)
    .slice(0, MAX_LISTED_PART_COUNT)
    .filter((part) => readiedParts.includes(part));
  const listedParts =
    remainingParts.length > 0 ? remainingParts : readiedParts.slice(0, MAX_LISTED_PART_COUNT);
  const unlistedCount = readiedParts.length - listedParts.length;
  const suffix = unlistedCount > 0 ? ` +${formatNumber(unlistedCount)}\u00A0more` : '';
  const nameList = preventDimensionBreaks(listPartNames(listedParts).join(', '));
  return `Last session you readied: ${nameList}${suffix}`;
}
