import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/src/components/controls/Icon';
import { colors, TAB_BAR_HEIGHT } from '@/src/theme';

const MAX_TABS_WIDTH = 450;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Play', icon: 'piano' },
  { name: 'sound', title: 'Sound', icon: 'tune-vertical' },
  { name: 'midi', title: 'MIDI', icon: 'midi-port' },
];

export function TabLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = Math.max(0, (useWindowDimensions().width - MAX_TABS_WIDTH) / 2);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom, paddingHorizontal }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color }) => <Icon color={color} name={icon} size={24} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
  tabBar: { backgroundColor: colors.chrome, borderColor: colors.border },
  label: { fontFamily: 'System', fontWeight: '600' },
});
