import { useMemo } from 'react';

import { getReach } from '@/domain/alerts/calls';
import { defaultPolicy } from '@/domain/alerts/reach';
import type { NotificationPolicy, Reach } from '@/domain/alerts/schemas';
import { useRead, type Read } from '@/hooks/useRead';
import { useHasRole, useUser } from '@/hooks/useSession';

/** The people whom a rule can tell, and the senders that are set up. */
export function useReach(): Read<Reach> {
  return useRead(getReach, useHasRole('operator') ? {} : null, { cache: true });
}

/** The user, by the senders that are set up. It changes once when those have loaded. */
export function useDefaultPolicy(): NotificationPolicy {
  const userId = useUser()?.id;
  const { data: reach } = useReach();
  return useMemo(() => defaultPolicy(userId, reach), [userId, reach]);
}
