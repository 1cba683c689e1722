import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/States';
import { useAppSelector } from '@/hooks/useStore';

export function ConnectionNotice({ job }: { job: 'Importing' | 'Exporting' }): ReactNode {
  const offline = useAppSelector((state) => state.connection.status === 'offline');
  return offline && <Notice tone="offline" text={`${job} needs a connection to the server.`} />;
}
