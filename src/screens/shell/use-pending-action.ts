import { useState } from 'react';

import { useRunAction } from './use-run-action';

interface PendingAction {
  isLoading: boolean;
  onPress: () => void;
}

/** The props of a `Button` that shows a spinner while `action` runs, and a toast if it fails. */
export function usePendingAction(action: () => Promise<unknown>): PendingAction {
  const runAction = useRunAction();
  const [isLoading, setIsLoading] = useState(false);
  return {
    isLoading,
    onPress: () => {
      setIsLoading(true);
      runAction(() => action().finally(() => setIsLoading(false)));
    },
  };
}
