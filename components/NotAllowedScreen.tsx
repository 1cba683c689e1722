import type { ReactNode } from 'react';

import { Screen } from './ui/Screen';
import { EmptyState } from './ui/States';

const TITLES = { admin: 'For admins', operator: 'For operators and admins' };

export type NeededRole = keyof typeof TITLES;

function Locked({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Screen title="No access">
      <EmptyState icon="lock-outline" title={title} text={text} />
    </Screen>
  );
}

/** In place of a screen that was opened by its address, or was open when the user's role changed. */
export function NotAllowedScreen({ needed }: { needed: NeededRole }): ReactNode {
  return <Locked title={TITLES[needed]} text="Ask an admin of this organisation to do this, or to change your role." />;
}

export function SharedWithYouScreen({ sharedBy }: { sharedBy: string }): ReactNode {
  return <Locked title="Read-only" text={`${sharedBy} shares this with you, and only they can change it.`} />;
}
