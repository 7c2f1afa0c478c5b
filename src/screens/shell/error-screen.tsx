import { useCanGoBack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader } from '../../ui/back-header';
import { LoadErrorState } from '../../ui/load-error-state';
import { Screen } from '../../ui/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const canGoBack = useCanGoBack();
  return (
    <Screen>
      {canGoBack && <BackHeader />}
      <LoadErrorState
        title="Something went wrong"
        message="This screen couldn't be shown. Your photos and backups aren't affected."
        onRetry={retry}
      />
    </Screen>
  );
}
