import { useEffect, useId } from 'react';

import { useDependencies } from './useDependencies';

/** Keeps the screen on while the calling component is mounted. */
export function useScreenAwake(): void {
  const { keepScreenAwake } = useDependencies();
  const tag = useId();
  useEffect(() => keepScreenAwake(tag), [keepScreenAwake, tag]);
}
