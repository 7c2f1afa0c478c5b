import { useEffect, useState } from 'react';

import { durationsMs } from './theme/tokens';

/** False for a moment after mounting, so that a quick load shows no spinner. */
export function useIsLoadingDelayOver(): boolean {
  const [isOver, setIsOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), durationsMs.loadingDelay);
    return () => clearTimeout(timer);
  }, []);

  return isOver;
}
