import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { SecretBox } from '@/components/SecretBox';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/States';
import { inviteMember } from '@/domain/members/calls';
import { OFFER_DAYS, type Invited } from '@/domain/members/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { request } from '@/store/server/request';

import { FormEmail } from '../accounts/fields';
import { AccessFields, memberFormSchema } from './AccessFields';

export function InvitedDialog({ invited, onClose }: { invited: Invited; onClose(): void }): ReactNode {
  return (
    <Dialog
      shownOnce
      title={invited.emailed ? 'Invitation sent' : 'Pass this link on'}
      onClose={onClose}
      footer={<Button fill label="Done" onPress={onClose} />}
    >
      {invited.emailed ? (
        <Notice tone="ok" text={`It was emailed to ${invited.email}. You can also pass the link on yourself.`} />
      ) : (
        <Notice text={`The server could not email it, so send the link to ${invited.email} yourself.`} />
      )}
      <SecretBox
        label="Invitation link"
        value={invited.invite_url}
        hint={`Shown only now. Whoever has it can join, once, within ${OFFER_DAYS} days.`}
      />
    </Dialog>
  );
}

export function InviteScreen({ navigation }: ScreenProps<'InviteMember'>): ReactNode {
  const [invited, setInvited] = useState<Invited>();
  const form = useAppForm(memberFormSchema, { email: '', role: 'operator', site_ids: [] }, async (body) =>
    setInvited(await request(inviteMember, { body })),
  );
  return (
    <FormScreen title="Invite someone" form={form} submitLabel="Invite">
      <FormEmail form={form} name="email" autoComplete="off" />
      <AccessFields control={form.control} />
      {invited && <InvitedDialog invited={invited} onClose={() => (setInvited(undefined), navigation.goBack())} />}
    </FormScreen>
  );
}
