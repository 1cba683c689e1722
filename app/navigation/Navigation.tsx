import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { useEffect, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { usePalette, useThemeName } from '@/hooks/useTheme';
import { selectOwner } from '@/store/selectors';
import { reportEndedSignIns } from '@/store/session/endedSignIns';

import { useGate } from '../accounts/gates';
import { attachTabs, listenForLinks, waitingPath } from './links';
import type { ScreenList } from './screenList';
import { screensOf, TABS } from './screens';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';

type Paths = NonNullable<LinkingOptions<ParamListBase>['config']>;

function pathsOf(screens: ScreenList, path: string, first = Object.keys(screens)[0]): Paths {
  return { path, initialRouteName: first, screens: mapValues(screens, (screen) => screen?.path ?? '') };
}

const TAB_PATHS = {
  path: 'app',
  screens: Object.fromEntries(
    TABS.map(({ name }) => [`${name}Tab`, pathsOf(screensOf(name), name.toLowerCase(), name)]),
  ),
} as Paths;

listenForLinks();

function Container({
  paths,
  ...props
}: ComponentProps<typeof NavigationContainer<ParamListBase>> & { paths: Paths }): ReactNode {
  const palette = usePalette();
  const base = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, ...palette, primary: palette.accentText } }),
    [base, palette],
  );
  // This only keeps a browser's address and history in step. Incoming links go through `openLink`.
  const linking = useMemo(() => ({ enabled: Platform.OS === 'web', prefixes: [], config: paths }), [paths]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Lapwing` : 'Lapwing') }}
      {...props}
    />
  );
}

function OrgTabs({ orgId }: { orgId: string }): ReactNode {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [start] = useState(() => getStateFromPath(waitingPath() ?? '', TAB_PATHS) ?? { routes: [{ name: 'MapTab' }] });
  useEffect(() => {
    function show(path: string): void {
      const state = getStateFromPath(path, TAB_PATHS);
      const action = state && getActionFromState(state, TAB_PATHS);
      if (action) navigation.dispatch(action);
    }
    return attachTabs({ orgId, show });
  }, [navigation, orgId]);
  return (
    <Container ref={navigation} paths={TAB_PATHS} initialState={start}>
      <Tabs />
    </Container>
  );
}

/** The keys start navigation afresh for each user and organisation, so that no screen of another stays open. */
export function Navigation(): ReactNode {
  const owner = useAppSelector(selectOwner);
  const gate = useGate();
  useEffect(() => void reportEndedSignIns(), []);
  if (!gate) return owner && <OrgTabs key={`${owner.userId} ${owner.orgId}`} orgId={owner.orgId} />;
  return (
    <Container key={gate.key} paths={pathsOf(gate.screens, 'app')}>
      <ScreenStack screens={gate.screens} />
    </Container>
  );
}
