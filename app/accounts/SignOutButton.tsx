import { useState, type ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/hooks/useStore';
import { selectPendingWrites } from '@/store/selectors';
import { signOut } from '@/store/session/account';

interface SignOutButtonProps extends Partial<Pick<ButtonProps, 'kind' | 'label' | 'icon' | 'fill'>> {
  /** Something else that signs out as it goes, such as a change of server. */
  action?(): Promise<void>;
}

/** Asks first when writes would be lost. */
export function SignOutButton({ label = 'Sign out', action = signOut, ...button }: SignOutButtonProps): ReactNode {
  const unsent = useAppSelector(selectPendingWrites).length;
  const [asking, setAsking] = useState(false);
  const [run, busy] = useAction(action);
  return (
    <>
      <Button {...button} label={label} busy={busy} onPress={unsent > 0 ? () => setAsking(true) : run} />
      {asking && (
        <ConfirmDialog
          danger
          title="Lose unsent changes?"
          message={`You have ${countOf(unsent, 'change')} waiting to be sent. Signing out now discards whatever has not reached the server.`}
          cancelLabel="Stay signed in"
          confirmLabel="Discard and sign out"
          onConfirm={action}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
