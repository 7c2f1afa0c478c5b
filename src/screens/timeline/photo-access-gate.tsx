import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { hasLibraryAccess } from '../../domain/has-library-access';
import { EmptyState } from '../../ui/empty-state';
import { PhotoAccessDenied } from '../shell/photo-access-denied';
import { useApp } from '../shell/use-app';
import { useIsDemo } from '../shell/use-is-demo';
import { useRunAction } from '../shell/use-run-action';

/** Shows `children` while the app may read the phone's library, and otherwise asks for access. */
export function PhotoAccessGate({ children }: { children: ReactNode }): ReactNode {
  const { backup } = useApp();
  const isDemo = useIsDemo();
  const runAction = useRunAction();
  const permission = useStore(backup.state, (state) => state.permission);

  if (isDemo || hasLibraryAccess(permission)) return children;
  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon={Images}
        title="See your photos here"
        message="Allow access to view and back them up."
        actions={[
          { label: 'Continue', onPress: () => runAction(() => backup.requestPermission()) },
        ]}
      />
    );
  }
  return <PhotoAccessDenied />;
}
