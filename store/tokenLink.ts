import { Platform } from 'react-native';

import type { TokenLink } from '@/domain/accounts/links';

let held: TokenLink | undefined;
const listeners = new Set<() => void>();

function set(link: TokenLink | undefined): void {
  held = link;
  listeners.forEach((listener) => listener());
}

/** The sign-in, confirmation or invitation link that has been opened and not yet dealt with. It is never stored. */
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
