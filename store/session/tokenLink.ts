import { Platform } from 'react-native';

import { MAGIC_LINK_MINUTES, type TokenLink } from '@/domain/accounts/links';
import { MINUTE } from '@/domain/time';

import { secureStorage } from '../storage/secure';

let held: TokenLink | undefined;
const listeners = new Set<() => void>();

function set(link: TokenLink | undefined): void {
  held = link;
  listeners.forEach((listener) => listener());
}

/** The sign-in, confirmation or invitation link that has been opened and not yet dealt with. */
export const tokenLink = {
  get: (): TokenLink | undefined => held,
  open: (link: TokenLink): void => set(link),
  close(): void {
    // Navigation would carry the token in the address bar on to the next screen.
    if (Platform.OS === 'web') history.replaceState(history.state, '', location.pathname);
    set(undefined);
  },
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

const INVITATION_KEY = 'lapwing.invitation';

/** A sign-in link opens in another tab or starts the app afresh, so an open invitation is stored while that link lasts. */
export async function setInvitationAside(): Promise<void> {
  if (held?.kind !== 'invite') return;
  const until = Date.now() + MAGIC_LINK_MINUTES * MINUTE;
  await secureStorage.setItem(INVITATION_KEY, JSON.stringify({ link: held, until }));
}

/** Closes a link that has been used. After a sign-in link, the invitation that was set aside for it opens again. */
export async function finishLink(): Promise<void> {
  const used = held;
  const text = (await secureStorage.getItem(INVITATION_KEY)) as string | null;
  if (text) await secureStorage.removeItem(INVITATION_KEY);
  tokenLink.close();
  if (!text || used?.kind !== 'magic') return;
  const { link, until } = JSON.parse(text) as { link: TokenLink; until: number };
  if (link.server === used.server && until > Date.now()) tokenLink.open(link);
}
