import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import { useDeferredValue, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { FONT } from '@/constants/fonts';
import type { TabParams } from '@/constants/screens';
import { useFromEstate } from '@/hooks/useEstate';
import { useIsWide, usePalette, useThemeName } from '@/hooks/useTheme';
import { activeAlertCount } from '@/store/estate/alertIndex';

import { screensOf, TABS } from './screens';
import { ScreenStack } from './ScreenStack';

const BAR_HEIGHT = 60;
const UNSEEN = { visibility: 'hidden' } as ViewStyle;

const Tab = createBottomTabNavigator<TabParams>();

/** On the web, the other tabs lie behind the open one, where the keyboard would wander into them. */
function HiddenWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const open = useIsFocused();
  // The tab that is opened is painted first.
  const justOpen = useDeferredValue(open);
  const hidden = Platform.OS === 'web' && !open && !justOpen;
  return <View style={[styles.scene, hidden && UNSEEN]}>{children}</View>;
}

const STACKS = TABS.map((tab) => {
  const screens = screensOf(tab.name);
  return {
    ...tab,
    Stack: (): ReactNode => (
      <HiddenWhileCovered>
        <ScreenStack screens={screens} first={tab.name} />
      </HiddenWhileCovered>
    ),
  };
});

/** The navigator is drawn again when this changes, so not at all while a flood of alerts comes and goes. */
function alertBadge(): number | string | undefined {
  return activeAlertCount() > 99 ? '99+' : activeAlertCount() || undefined;
}

export function Tabs(): ReactNode {
  const palette = usePalette();
  const theme = useThemeName();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const badge = useFromEstate(alertBadge);
  const blurred = Platform.OS === 'ios' && !wide;
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenListeners={{ tabPress: () => void (Platform.OS !== 'web' && selectionAsync()) }}
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarVariant: wide ? 'material' : 'uikit',
        tabBarLabelPosition: 'below-icon',
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarActiveTintColor: palette.accentText,
        tabBarInactiveTintColor: palette.muted,
        tabBarActiveBackgroundColor: 'transparent',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { backgroundColor: palette.alarm, color: palette.onStatus }],
        tabBarStyle: wide ? styles.rail : [{ height: BAR_HEIGHT + bottom }, blurred && styles.overContent],
        tabBarBackground: blurred
          ? () => <BlurView tint={theme} intensity={90} style={StyleSheet.absoluteFill} />
          : undefined,
      }}
    >
      {STACKS.map(({ name, icon, Stack }) => {
        const count = name === 'Alerts' ? badge : undefined;
        return (
          <Tab.Screen
            key={name}
            name={`${name}Tab`}
            component={Stack}
            options={{
              title: name,
              tabBarAccessibilityLabel: count ? `${name}, ${count} active` : name,
              tabBarIcon: ({ focused }) => <Icon name={icon} size={24} colour={focused ? 'accentText' : 'muted'} />,
              tabBarBadge: count,
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  label: { fontFamily: FONT.regular, fontSize: 11, lineHeight: 16, marginHorizontal: -10, maxWidth: 88 },
  badge: { fontFamily: FONT.strong, fontSize: 11 },
  rail: { width: 88, minWidth: 88, paddingStart: 0, paddingEnd: 0 },
  overContent: { position: 'absolute' },
});
