import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { getServerInfo } from '@/domain/accounts/calls';
import type { TokenLink } from '@/domain/accounts/links';
import type { ServerInfo } from '@/domain/accounts/schemas';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { tokenLink } from '@/store/session/tokenLink';

export function useTokenLink(): TokenLink | undefined {
  return useSyncExternalStore(tokenLink.subscribe, tokenLink.get);
}

/** The server that the user has chosen: typed on a phone, visited in a browser. Empty until then. */
export function useServerUrl(): string {
  return useAppSelector((state) => (Platform.OS === 'web' ? location.origin : state.session.serverUrl));
}

export function useServerInfo(): ServerInfo | undefined {
  return useRead(getServerInfo, {}, { cache: true }).data;
}
