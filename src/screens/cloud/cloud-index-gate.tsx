import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../ui/empty-state';
import { LoadErrorState } from '../../ui/load-error-state';
import { GridPlaceholder } from '../media-grid/grid-placeholder';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';
import { useIsDemo } from '../shell/use-is-demo';
import { useIsOffline } from './use-is-offline';

export const LIBRARY_ERROR_TITLE = "Couldn't load your library";

interface CloudIndexGateProps {
  errorTitle?: string;
  placeholder?: ReactNode;
  /** An empty state, which would be untrue before the repository has been read. */
  children: ReactNode;
}

/** Shows `children` once the phone has the repository's index, and until then why it has none. */
export function CloudIndexGate({
  errorTitle = LIBRARY_ERROR_TITLE,
  placeholder = <GridPlaceholder />,
  children,
}: CloudIndexGateProps): ReactNode {
  const { cloudLibrary, services } = useApp();
  const isDemo = useIsDemo();
  const isOffline = useIsOffline();
  const { hasIndex, isSyncing, failure } = useStore(cloudLibrary.state);

  if (hasIndex || isDemo) return children;
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="You're offline"
        message="Connect to see your library."
      />
    );
  }
  if (failure && !isSyncing) {
    return (
      <LoadErrorState
        title={errorTitle}
        message={describeFailure(failure, services.clock)}
        onRetry={() => cloudLibrary.refresh()}
      />
    );
  }
  return placeholder;
}
