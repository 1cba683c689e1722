import { useEffect, useRef } from 'react';

import { listRecentPushes } from '@/domain/alerts/calls';
import { useRead } from '@/hooks/useRead';
import { useIsLive } from '@/hooks/useSession';
import { pushService, registerPushToken } from '@/store/platform/push';
import { toastActiveAlerts } from '@/store/toasts/activeAlerts';

import { openLink } from '../navigation/links';

/** Where no sender can reach the device, the open app shows the push messages that were meant for the user. */
function useOwnPushes(): void {
  const { data } = useRead(listRecentPushes, pushService()?.show ? {} : null);
  const seen = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!data) return;
    seen.current ??= new Set(data.items.map(({ id }) => id));
    const known = seen.current;
    for (const item of data.items.filter(({ id }) => !known.has(id))) {
      known.add(item.id);
      void pushService()?.show?.(item);
    }
  }, [data]);
}

/** Brings alerts to the user on whatever screen is open. */
export function AlertWatcher(): null {
  const live = useIsLive();
  useEffect(() => toastActiveAlerts(), []);
  useEffect(() => pushService()?.onNotification(openLink), []);
  useEffect(() => void (live && registerPushToken()), [live]);
  useOwnPushes();
  return null;
}
