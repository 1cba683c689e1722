import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { usePalette, useThemeName } from '@/hooks/useTheme';
import { selectOwner, selectUserId } from '@/store/selectors';

import { firstOrgScreens, signedOutScreens } from '../accounts/screens';
import { linkingFor, onLinkFollowed } from './links';
import type { ScreenList } from './screenList';
import { screensOf, TABS } from './screens';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';

type LinkConfig = LinkingOptions<ParamListBase>['config'];

function pathsOf(screens: ScreenList, first = Object.keys(screens)[0]): LinkConfig {
  return { initialRouteName: first, screens: mapValues(screens, (screen) => screen?.path ?? '') };
}

const TAB_PATHS = {
  screens: Object.fromEntries(
    TABS.map(({ name }) => [`${name}Tab`, { path: name.toLowerCase(), ...pathsOf(screensOf(name), name) }]),
  ),
} as LinkConfig;

export function Navigation(): ReactNode {
  const userId = useAppSelector(selectUserId);
  const owner = useAppSelector(selectOwner);
  const palette = usePalette();
  const base = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, ...palette, primary: palette.accentText } }),
    [base, palette],
  );
  const outside = owner ? undefined : userId ? firstOrgScreens : signedOutScreens;
  const linking = useMemo(() => linkingFor(outside ? pathsOf(outside) : TAB_PATHS), [outside]);
  return (
    // The key starts navigation afresh for each user and organisation, so that no screen of another stays open.
    <NavigationContainer
      key={`${userId} ${owner?.orgId}`}
      theme={theme}
      linking={linking}
      onReady={onLinkFollowed}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Lapwing` : 'Lapwing') }}
    >
      {outside ? <ScreenStack screens={outside} /> : <Tabs />}
    </NavigationContainer>
  );
}
