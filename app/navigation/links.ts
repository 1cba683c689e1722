import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { parseTokenLink } from '@/domain/accounts/links';
import { store } from '@/store';
import { orgChosen } from '@/store/session/slice';
import { tokenLink } from '@/store/session/tokenLink';

/** A link to a screen in the tabs. It waits through signing in and switching organisation. */
let waiting: { path: string; orgId?: string } | undefined;
let tabs: { orgId: string; show(path: string): void } | undefined;

function switchToLinkedOrg(): void {
  if (!waiting?.orgId) return;
  const { orgId } = waiting;
  const { me, orgId: activeId } = store.getState().session;
  if (orgId !== activeId && me?.memberships.some((own) => own.org_id === orgId)) store.dispatch(orgChosen(orgId));
}

/** Opens a link of the app, as from an email or a tapped notification. It can name its organisation as `?org=`. */
export function openLink(url: string): void {
  const withToken = parseTokenLink(url);
  if (withToken) return tokenLink.open(withToken);
  // `https://host/app/map`, `lapwing://app/map` and a development server's link all give `/app/map`.
  const path = /\/app\/[^#]+/.exec(url)?.[0];
  if (!path) return;
  waiting = {
    path: path.replace(/([?&])org=[^&]*&?/, '$1').replace(/[?&]$/, ''),
    orgId: /[?&]org=([^&]+)/.exec(path)?.[1],
  };
  switchToLinkedOrg();
  if (tabs?.orgId !== store.getState().session.orgId) return;
  tabs.show(waiting.path);
  waiting = undefined;
}

export function waitingPath(): string | undefined {
  return waiting?.path;
}

/** The tabs start on the waiting link, and from then on are shown links as they come. */
export function attachTabs(opened: NonNullable<typeof tabs>): () => void {
  [tabs, waiting] = [opened, undefined];
  return () => {
    tabs = undefined;
  };
}

export function listenForLinks(): void {
  store.subscribe(switchToLinkedOrg);
  openLink(Linking.getLinkingURL() ?? '');
  // In a browser Expo reports every window message as a link, the map's too.
  if (Platform.OS === 'web') addEventListener('hashchange', ({ newURL }) => location.hash && openLink(newURL));
  else Linking.addEventListener('url', ({ url }) => openLink(url));
}
