import { getMe, logOut } from '@/domain/accounts/calls';
import type { Me, SignedIn } from '@/domain/accounts/schemas';

import { send } from './http';
import { store } from './index';
import { writesRemoved } from './queue/slice';
import { reads } from './reads';
import { request } from './request';
import { selectOwnWrites } from './selectors';
import { signedIn, signedOut } from './session';
import { clearDocuments } from './storage/documents';

export async function completeSignIn({ token }: SignedIn): Promise<void> {
  const me = await send<Me>(store, { url: getMe.path, headers: { Authorization: `Bearer ${token}` } });
  store.dispatch(signedIn({ token, me }));
}

/** Forgets the user's stored data and unsent writes. The screen warns of those first. */
export async function signOut(): Promise<void> {
  request(logOut, {}).catch(() => {});
  store.dispatch(writesRemoved(selectOwnWrites(store.getState()).map(({ id }) => id)));
  store.dispatch(signedOut());
  store.dispatch(reads.util.resetApiState());
  await clearDocuments();
}
