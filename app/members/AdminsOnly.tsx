import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';

export function AdminsOnly(): ReactNode {
  return (
    <Screen title="Members & Sharing">
      <EmptyState
        icon="lock-outline"
        title="For admins"
        text="Ask an admin of this organisation to invite someone or share a site."
      />
    </Screen>
  );
}
