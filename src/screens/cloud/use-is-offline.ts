import { useStore } from 'zustand';

import { useApp } from '../shell/use-app';
import { useIsDemo } from '../shell/use-is-demo';

/** False in the demo, which needs no network. */
export function useIsOffline(): boolean {
  const isDemo = useIsDemo();
  return (
    useStore(useApp().connection, ({ connectionType }) => connectionType === 'offline') && !isDemo
  );
}
