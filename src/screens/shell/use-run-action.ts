import { useCallback } from 'react';

import { classifyFailure } from '../../domain/failure';
import { AbortError } from '../../domain/ports/abort-error';
import { useToast } from '../../ui/toast/toast-provider';
import { describeFailure } from './describe-failure';
import { useApp } from './use-app';

type RunAction = (action: () => Promise<unknown>) => void;

/**
 * Returns a function that starts `action` and shows a toast if it fails. A cancellation is silent.
 */
export function useRunAction(): RunAction {
  const { clock } = useApp().services;
  const showToast = useToast();
  return useCallback(
    (action) => {
      action().catch((error: unknown) => {
        if (error instanceof AbortError) return;
        showToast(describeFailure(classifyFailure(error), clock));
      });
    },
    [clock, showToast],
  );
}
