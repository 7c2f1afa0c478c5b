import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

const HeightContext = createContext(0);
const SetHeightContext = createContext<((height: number) => void) | null>(null);

export function BottomBarHeightProvider({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <SetHeightContext value={setHeight}>
      <HeightContext value={height}>{children}</HeightContext>
    </SetHeightContext>
  );
}

/** For a screen whose bottom bar is taller than the tab bar. `height` includes the bottom inset. */
export function useReportBottomBarHeight(height: number): void {
  const setHeight = use(SetHeightContext);
  useEffect(() => {
    setHeight?.(height);
    return () => setHeight?.(0);
  }, [height, setHeight]);
}

/** The distance from the bottom of the window at which a toast or a card clears the bottom bar. */
export function useOverlayBottom(): number {
  const tabBarHeight = useSafeAreaInsets().bottom + sizes.tabBar;
  return Math.max(tabBarHeight, use(HeightContext)) + spacing.md;
}
