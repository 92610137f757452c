import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/common/Icon';
import { fontFamilies } from '~/constants/theme';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePalette } from '~/hooks/usePalette';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.jobs', icon: 'clipboard-text-outline' },
  { routeName: 'customers', labelKey: 'common.tabs.customers', icon: 'account-multiple-outline' },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'cog-outline' },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.background },
        tabBarActiveTintColor: palette.accentText,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fontFamilies.medium,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: palette.background,
          borderTopColor: palette.divider,
          elevation: 0,
        },
      }}>
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'accentText' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
