import { createContext, use, useLayoutEffect } from 'react';

export const SetTabBarHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Hides the tab bar while the caller is mounted. Has no effect outside the tabs. */
export function useHiddenTabBar(): void {
  const setTabBarHidden = use(SetTabBarHiddenContext);
  useLayoutEffect(() => {
    setTabBarHidden?.(true);
    return () => setTabBarHidden?.(false);
  }, [setTabBarHidden]);
}
