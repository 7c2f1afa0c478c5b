import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import Cloud from 'lucide-react-native/icons/cloud';
import Images from 'lucide-react-native/icons/images';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import type { ColorName } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/theme';
import { sizes } from '../../ui/theme/tokens';
import { SetTabBarHiddenContext } from './tab-bar-visibility';

const TABS = [
  { name: 'index', title: 'Timeline', icon: Images },
  { name: 'albums', title: 'Albums', icon: Library },
  { name: 'cloud', title: 'Cloud', icon: Cloud },
  { name: 'settings', title: 'Settings', icon: Settings },
];

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'accent' : 'textSecondary';
}

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isTabBarHidden, setIsTabBarHidden] = useState(false);
  return (
    <SetTabBarHiddenContext value={setIsTabBarHidden}>
      <Tabs
        tabBar={(props) => (isTabBarHidden ? null : <BottomTabBar {...props} />)}
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: {
            height: sizes.tabBar + insets.bottom,
            borderTopWidth: 1,
            borderColor: colors.surfaceMuted,
            elevation: 0,
          },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => <Icon icon={icon} color={getTabColor(focused)} />,
              tabBarLabel: ({ focused }) => (
                <AppText variant="badge" color={getTabColor(focused)} numberOfLines={1}>
                  {title}
                </AppText>
              ),
            }}
          />
        ))}
      </Tabs>
    </SetTabBarHiddenContext>
  );
}
