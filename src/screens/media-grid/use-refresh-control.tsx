import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../ui/theme/theme';
import { useIsDemo } from '../shell/use-is-demo';
import { useRunAction } from '../shell/use-run-action';

/**
 * Pull to refresh. There is none without `refresh`, or in the demo, which has nothing to reload.
 */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isDemo = useIsDemo();
  const runAction = useRunAction();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh || isDemo) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        runAction(() => refresh().finally(() => setIsRefreshing(false)));
      }}
    />
  );
}
