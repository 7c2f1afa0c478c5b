import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';

interface LoadErrorStateProps {
  title: string;
  message?: string;
  /** Reports its own failure, by leaving this state on screen. */
  onRetry: () => Promise<unknown>;
}

export function LoadErrorState({ title, message, onRetry }: LoadErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={message}
      actions={[{ label: 'Try again', onPress: () => void onRetry() }]}
    />
  );
}
