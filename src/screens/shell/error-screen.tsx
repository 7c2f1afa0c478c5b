import { useCanGoBack, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { BackHeader } from '../../ui/back-header';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const canGoBack = useCanGoBack();
  return (
    <Screen>
      {canGoBack && <BackHeader />}
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title="Something went wrong"
        message="This screen couldn't be shown. Your photos and backups aren't affected."
        actions={[{ label: 'Try again', onPress: () => void retry() }]}
      />
    </Screen>
  );
}
