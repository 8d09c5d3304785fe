import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordingIndicator } from '@/components/tracks/RecordingIndicator';
import { colors, fonts } from '@/constants/theme';
import { useAlerts } from '@/hooks/useAlerts';

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'explore', title: 'Explore', icon: Compass },
  { name: 'tracks', title: 'Tracks', icon: Route },
  { name: 'contacts', title: 'Contacts', icon: Users },
  { name: 'profile', title: 'Profile', icon: User },
];

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const openAlertCount = useAlerts().data?.filter((alert) => alert.status === 'alerted').length;
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <RecordingIndicator />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand.DEFAULT,
        tabBarInactiveTintColor: colors.ink.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopColor: colors.divider },
        tabBarBadgeStyle: { backgroundColor: colors.danger.DEFAULT },
      }}
    >
      {TABS.map(({ name, title, icon: Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: (name === 'index' && openAlertCount) || undefined,
            tabBarIcon: ({ color, focused }) => (
              <Icon size={22} color={color} strokeWidth={focused ? 2.4 : 2} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
