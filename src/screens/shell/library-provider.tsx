import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { openDemoLibrary } from '../../demo/open-demo-library';
import type { Library } from '../../domain/library/library';
import { refreshLiveQueriesOnChange } from './refresh-live-queries-on-change';
import { useApp } from './use-app';
import { LibraryContext } from './use-library';

interface DemoControls {
  enterDemo: () => Promise<void>;
  leaveDemo: () => void;
}

const DemoControlsContext = createContext<DemoControls | null>(null);

export function LibraryProvider({ children }: { children: ReactNode }): ReactElement {
  const app = useApp();
  const queryClient = useQueryClient();
  const isSignedOut = useStore(app.account.state, ({ stage }) => stage === 'signedOut');
  const [demoLibrary, setDemoLibrary] = useState<Library | null>(null);
  if (demoLibrary && !isSignedOut) setDemoLibrary(null);

  useEffect(() => refreshLiveQueriesOnChange(app.library.browser, queryClient), [app, queryClient]);

  const demoControls = useMemo<DemoControls>(
    () => ({
      enterDemo: async () => {
        const library = await queryClient.fetchQuery({
          queryKey: ['demoLibrary'],
          queryFn: () => openDemoLibrary(app.services),
          staleTime: 'static',
          gcTime: Infinity,
        });
        setDemoLibrary(library);
      },
      leaveDemo: () => setDemoLibrary(null),
    }),
    [app, queryClient],
  );

  return (
    <DemoControlsContext value={demoControls}>
      <LibraryContext value={demoLibrary ?? app.library}>{children}</LibraryContext>
    </DemoControlsContext>
  );
}

export function useDemoControls(): DemoControls {
  const demoControls = use(DemoControlsContext);
  if (!demoControls) throw new Error('useDemoControls was called outside LibraryProvider');
  return demoControls;
}
