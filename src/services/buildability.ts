import type { WorkshopData } from '@/types/workshop';

import { getParts, getSteps } from './lookups';

/** The editor requires a part and a step, so only corrupt storage makes this false. */
export function isBuildable(
  data: Pick<WorkshopData, 'parts' | 'steps'>,
  blueprintId: string,
): boolean {
  return getParts(data, blueprintId).length > 0 && getSteps(data, blueprintId).length > 0;
}
