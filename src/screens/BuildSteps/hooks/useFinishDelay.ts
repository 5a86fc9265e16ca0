import { useEffect, useState } from 'react';

const FINISH_DELAY_MS = 600;

/** True for `FINISH_DELAY_MS` after Finish replaces a button, so a double tap can't finish. */
export function useFinishDelay(showsFinish: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(showsFinish);
  if (hasElapsed && !showsFinish) {
    setHasElapsed(false);
  }

  useEffect(() => {
    if (showsFinish && !hasElapsed) {
      const timer = setTimeout(() => setHasElapsed(true), FINISH_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [showsFinish, hasElapsed]);

  return showsFinish && !hasElapsed;
}
