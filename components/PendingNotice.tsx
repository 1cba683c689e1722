import type { ReactNode } from 'react';

import { useIsLive } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';

import { Notice } from './ui/States';

const NOTICES = {
  pending: 'Pending: your changes are sent when the connection returns.',
  'removal pending': 'Pending: this is deleted when the connection returns.',
};

/** While the link is live a write is pending only for a moment, which is not worth a notice. */
export function PendingNotice({ of: { pending } }: { of: MaybePending<object> }): ReactNode {
  return !useIsLive() && pending && <Notice text={NOTICES[pending]} />;
}
