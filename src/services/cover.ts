import type { Part } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { groupBy, memoizeByReference, sumBy } from '@/utils/collections';

import { getSteps } from './lookups';

/** The `imageUri` of the last step that has one. */
export function findCoverImageUri(
  data: Pick<WorkshopData, 'steps'>,
  blueprintId: string,
): string | undefined {
  return getSteps(data, blueprintId).findLast((step) => step.imageUri)?.imageUri;
}

/** The distinct colors of `parts`, in descending order of piece count. */
export const rankPartColors = memoizeByReference((parts: readonly Part[]): readonly string[] =>
  [...groupBy(parts, (part) => part.colorHex)]
    .map(([colorHex, group]) => ({ colorHex, pieceCount: sumBy(group, (part) => part.quantity) }))
    .sort((first, second) => second.pieceCount - first.pieceCount)
    .map(({ colorHex }) => colorHex),
);
