import type { ReactNode } from 'react';

import { useIsLive } from '@/hooks/useSession';

import { Notice } from './ui/States';

/** While the link is live a write is pending only for a moment, which is not worth a notice. */
export function PendingNotice({ of }: { of: { pending?: boolean } }): ReactNode {
  return !useIsLive() && of.pending && <Notice text="Pending: your changes are sent when the connection returns." />;
}
