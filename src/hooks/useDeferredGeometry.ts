import { useDeferredValue } from 'react';

import { loadGeometry } from '@/repositories/bundledCatalog';
import type { ModelGeometry } from '@/types/geometry';

/** Undefined in the first render, so that loading a large model doesn't delay a screen transition. */
export function useDeferredGeometry(blueprintId: string): ModelGeometry | undefined {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? loadGeometry(blueprintId) : undefined;
}
