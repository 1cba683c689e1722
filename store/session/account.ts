import axios from 'axios';

import { deleteAccount, getMe, getServerInfo, updateOrg } from '@/domain/accounts/calls';
import { serverInfoSchema, type Me, type Org, type SignedIn } from '@/domain/accounts/schemas';
import type { BodyOf } from '@/domain/call';
import { changesBetween } from '@/domain/patches';
import { SECOND } from '@/domain/time';

import { persistor, store } from '../index';
import { submit } from '../queue/sender';
import { writesRemoved } from '../queue/slice';
import { selectOwnWrites } from '../selectors';
import { send } from '../server/http';
import { reads } from '../server/reads';
import { request } from '../server/request';
import { clearDocuments } from '../storage/documents';
import { toastShown } from '../toasts/slice';
import { endSignIn } from './endedSignIns';
import { meLoaded, orgChosen, serverChosen, signedIn, signedOut } from './slice';

const SERVER_PATIENCE = 12 * SECOND;

async function endCurrentSignIn(): Promise<void> {
  const { session, credentials } = store.getState();
  if (credentials.token) await endSignIn({ serverUrl: session.serverUrl, token: credentials.token });
}

export async function completeSignIn({ token }: SignedIn): Promise<void> {
  const me = await send<Me>(store, { url: getMe.path, headers: { Authorization: `Bearer ${token}` } });
  await endCurrentSignIn();
  store.dispatch(signedIn({ token, me }));
}

async function forgetUser(): Promise<void> {
  store.dispatch(writesRemoved(selectOwnWrites(store.getState()).map(({ id }) => id)));
  store.dispatch(signedOut());
  store.dispatch(reads.util.resetApiState());
  await clearDocuments();
}

/** Forgets the user's stored data and unsent writes. The screen warns of those first. */
export async function signOut(): Promise<void> {
  // The iOS keychain outlives the app, so after a reinstall there can be a token whose server is not known.
  if (store.getState().session.me) await endCurrentSignIn();
  await forgetUser();
}

export async function deleteOwnAccount(body: BodyOf<typeof deleteAccount>): Promise<void> {
  await request(deleteAccount, { body });
  await forgetUser();
  store.dispatch(toastShown('Your account is deleted'));
}

/** The address is tried without any token, and used only once the last server's token is gone. */
export async function chooseServer(url: string): Promise<void> {
  const answer = await axios
    .get(url + getServerInfo.path, { timeout: SERVER_PATIENCE, validateStatus: null })
    .catch(() => {
      throw new Error(`Nothing answers at ${url}. Check the address, its http:// or https://, and your connection.`);
    });
  if (!serverInfoSchema.pick({ product: true }).safeParse(answer.data).success) {
    throw new Error(`What answers at ${url} is not a Lapwing server. Check the address and its port.`);
  }
  await signOut();
  await persistor.flush();
  store.dispatch(serverChosen(url));
}

/** Switches to an organisation that the user has just made or joined. */
export async function enterOrg(orgId: string): Promise<void> {
  const known = store.getState().session.me?.memberships.some((membership) => membership.org_id === orgId);
  if (!known) store.dispatch(meLoaded(await request(getMe, {})));
  store.dispatch(orgChosen(orgId));
}

/** Shows a queued change at once. The queue reloads the real thing when the server has answered. */
export function foresee(change: (me: Me) => Partial<Me>): void {
  const { me } = store.getState().session;
  if (me) store.dispatch(meLoaded({ ...me, ...change(me) }));
}

type OrgFields = Pick<Org, 'name' | 'timezone'>;

export async function saveOrg(id: string, fields: OrgFields, original: Partial<OrgFields>): Promise<void> {
  const body = changesBetween(original, fields);
  foresee(({ memberships }) => ({
    memberships: memberships.map((own) =>
      own.org_id === id
        ? { ...own, org_name: body.name ?? own.org_name, timezone: body.timezone ?? own.timezone }
        : own,
    ),
  }));
  await submit(updateOrg, { params: { id }, body }, { label: `Change ${fields.name}` });
}
