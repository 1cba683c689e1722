import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { store } from '@/store';
import { orgChosen } from '@/store/session';

const SCHEME = 'lapwing://';

/** `https://host/app/map`, `lapwing://app/map` and a development server's link all give `/app/map`. */
function appPathOf(url: string | null): string | undefined {
  return /\/app\/.+/.exec(url ?? '')?.[0];
}

/** A link that no screen could take yet. It waits through signing in and switching organisation. */
let waitingPath = appPathOf(Linking.getLinkingURL());
let followed = false;
let navigate: ((url: string) => void) | undefined;

/** A link can name its organisation as `?org=`. Returns whether that made navigation start afresh. */
function switchToOrgOf(path: string): boolean {
  const { me, orgId: activeId } = store.getState().session;
  const orgId = /[?&]org=([^&]+)/.exec(path)?.[1];
  const mustSwitch =
    !!orgId && orgId !== activeId && !!me?.memberships.some((membership) => membership.org_id === orgId);
  if (mustSwitch) store.dispatch(orgChosen(orgId));
  return mustSwitch;
}

/** Opens a link of the app, as from an email or a tapped notification. */
export function openLink(url: string): void {
  waitingPath = appPathOf(url);
  if (!waitingPath || switchToOrgOf(waitingPath)) return;
  navigate?.(SCHEME + waitingPath.slice(1));
  onLinkFollowed();
}

export function onLinkFollowed(): void {
  if (followed && waitingPath && !switchToOrgOf(waitingPath)) waitingPath = undefined;
  followed = false;
}

export function linkingFor(config: LinkingOptions<ParamListBase>['config']): LinkingOptions<ParamListBase> {
  return {
    prefixes: [SCHEME],
    config: config && { ...config, path: 'app' },
    getInitialURL: () => SCHEME,
    subscribe(listener) {
      navigate = listener;
      const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
      return () => subscription.remove();
    },
    getStateFromPath(path, options) {
      const resolve = (candidate: string): ReturnType<typeof getStateFromPath> =>
        getStateFromPath(candidate.replace(/([?&])org=[^&]+&?/, '$1'), options);
      const linked = waitingPath ? resolve(waitingPath) : undefined;
      followed = linked !== undefined;
      return linked ?? (Platform.OS === 'web' ? resolve(path) : undefined);
    },
  };
}
