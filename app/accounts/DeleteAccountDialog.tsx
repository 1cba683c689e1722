import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { deleteAccount } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import { useUser } from '@/hooks/useSession';
import { deleteOwnAccount } from '@/store/session/account';

import { FormPassword, Submit } from './fields';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const form = useAppForm(deleteAccount.body, { password: '' }, deleteOwnAccount);
  return (
    <Dialog title="Delete your account?" onClose={onClose}>
      <Text>
        This deletes {useUser()?.email} with your profile and private dashboards, and you get no more alerts. It cannot
        be undone. What you made for a team stays with it.
      </Text>
      <FormPassword form={form} name="password" />
      <Submit form={form} kind="danger" label="Delete permanently" />
    </Dialog>
  );
}
