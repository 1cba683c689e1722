import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from './useTheme';

/** How much of the screen's lower edge is covered: by the blurred tab bar on iOS, or by the home bar. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  if (useIsWide() || tabBarHeight === undefined) return bottom;
  return Platform.OS === 'ios' ? tabBarHeight : 0;
}
