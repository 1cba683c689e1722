import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';

/** In place of an editor that was opened by its address. */
export function NotAllowedScreen({ title, sharedBy }: { title: string; sharedBy?: string | null }): ReactNode {
  const text = sharedBy
    ? `${sharedBy} shares this with you, and only they can change it.`
    : 'Ask an admin to make this change.';
  return (
    <Screen title={title}>
      <EmptyState icon="lock-outline" title="Read-only" text={text} />
    </Screen>
  );
}
