import { differenceBy } from 'es-toolkit';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Me } from '@/domain/accounts/schemas';
import { HEARTBEAT_MS } from '@/domain/live/protocol';

import { showQueuedEdits } from '../estate/overlay';
import { keepListsReady } from '../estate/readyLists';
import { store, type RootState } from '../index';
import { sendQueue } from '../queue/sender';
import { selectOwner, selectPendingWrites } from '../selectors';
import { folderOf } from '../storage/cache';
import { clearDocuments } from '../storage/documents';
import { toastShown } from '../toasts/slice';
import { EstateLink } from './link';

function watch<Value>(select: (state: RootState) => Value, onChange: (value: Value, before: Value) => void): void {
  let seen = select(store.getState());
  store.subscribe(() => {
    const before = seen;
    seen = select(store.getState());
    if (seen !== before) onChange(seen, before);
  });
}

function selectOwnFolders({ session: { me } }: RootState): string[] | undefined {
  return me?.memberships.map(({ org_id: orgId }) => folderOf({ userId: me.user.id, orgId }));
}

/** Whatever is stored of an organisation that the user has left, or of the user before, goes. */
function forgetOthers(): void {
  const ownFolders = selectOwnFolders(store.getState());
  if (ownFolders) clearDocuments(ownFolders).catch(() => {});
}

function tellOfLostMemberships(me: Me | null, before: Me | null): void {
  if (!me || me.user.id !== before?.user.id) return;
  for (const lost of differenceBy(before.memberships, me.memberships, (membership) => membership.org_id))
    store.dispatch(toastShown(`You are no longer a member of ${lost.org_name}.`, 'warning'));
}

/** Ties the estate's link to whoever is signed in, and to the phone's network and foreground. Call once, after rehydration. */
export function startSync(): void {
  let link: EstateLink | undefined;
  const follow = (): void => {
    const owner = selectOwner(store.getState());
    if (link && selectOwnFolders(store.getState())?.includes(folderOf(link.owner))) link.cache.writeNow();
    link?.stop();
    link = owner ? new EstateLink(owner) : undefined;
    showQueuedEdits();
    void sendQueue();
  };
  watch(selectOwner, follow);
  watch((state) => selectOwnFolders(state)?.join(), forgetOthers);
  watch((state) => state.session.me, tellOfLostMemberships);
  watch(selectPendingWrites, showQueuedEdits);
  watch(
    (state) => state.settings.lowData,
    () => link?.reconnect(),
  );
  keepListsReady();
  follow();
  forgetOthers();

  // Whether the internet is reachable does not matter: a server on the farm's own network is live.
  let network: string | undefined;
  addNetworkStateListener(({ isConnected, type }) => {
    const before = network;
    network = `${isConnected} ${type}`;
    if (network !== before) link?.reconnect(isConnected === false ? 'offline' : undefined);
  });

  let leftAt = Infinity;
  AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      leftAt = Date.now();
      link?.cache.writeNow();
    } else if (state === 'active') {
      // A phone suspends the app without closing its socket, which would go on looking live.
      if (Date.now() - leftAt > HEARTBEAT_MS) link?.reconnect();
      leftAt = Infinity;
    }
  });
}
