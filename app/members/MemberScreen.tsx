import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { EstatePlaceholder, ReadView } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { getMember, listMembers, removeMember, resendInvitation, updateMember } from '@/domain/members/calls';
import type { Invited, Member } from '@/domain/members/schemas';
import { changesBetween } from '@/domain/patches';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useEstate, useEstateLoaded } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useUser } from '@/hooks/useSession';
import { useWithQueued } from '@/hooks/useWithQueued';
import { submitChange, submitRemoval } from '@/store/queue/listed';
import { request } from '@/store/server/request';

import { AccessFields, memberFormSchema } from './AccessFields';
import { InvitedDialog } from './InviteScreen';
import { describeOffer } from './offers';

const REMOVAL = {
  invited: { verb: 'Withdraw', label: 'Withdraw invitation', message: 'Its link stops working.' },
  active: {
    verb: 'Remove',
    label: 'Remove member',
    message: 'They lose access at once, and get no more alerts or reports. Check that their rules tell someone else.',
  },
};

function MemberForm({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const { sites } = useEstate('sites');
  const isYou = useUser()?.id === member.user_id;
  const [removing, setRemoving] = useState(false);
  const [invited, setInvited] = useState<Invited>();
  const params = { id: member.id };
  const name = member.display_name ?? member.email;
  const removal = REMOVAL[member.status];

  const stillThere = member.site_ids === 'all' ? 'all' : member.site_ids.filter((id) => sites.has(id));
  const access = { email: member.email, role: member.role, site_ids: stillThere } as const;
  const form = useEditForm(memberFormSchema, access, access, async ({ email, ...values }, original) => {
    // A new role comes with its sites, since a viewer would otherwise see all of them.
    const body = values.role === original.role ? changesBetween(original, values) : values;
    await submitChange(updateMember, member.id, body, `Change the access of ${name}`);
    navigation.goBack();
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const [resend, resending] = useAction(async () => setInvited(await request(resendInvitation, { params })));
  async function remove(): Promise<void> {
    form.reset();
    await submitRemoval(removeMember, member.id, `Remove ${name}`);
    navigation.goBack();
  }

  return (
    <FormScreen title={name} form={form}>
      {member.invite_expires_at ? (
        <Notice text={`${describeOffer(member.invite_expires_at, now)}. A new link replaces the last.`}>
          <Button kind="secondary" label="Resend invitation" busy={resending} onPress={resend} />
        </Notice>
      ) : (
        <Text selectable variant="small" colour="muted">
          {member.email}
          {member.email !== member.invited_email && `, invited as ${member.invited_email}`}
        </Text>
      )}
      <AccessFields control={form.control} />
      {isYou && role !== 'admin' && <Notice tone="warning" text="Only another admin can make you an admin again." />}
      {!isYou && <Button kind="danger" label={removal.label} onPress={() => setRemoving(true)} />}
      {removing && (
        <ConfirmDialog
          danger
          title={`${removal.label}?`}
          message={removal.message}
          confirmLabel={removal.verb}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
      {invited && <InvitedDialog invited={invited} onClose={() => setInvited(undefined)} />}
    </FormScreen>
  );
}

export function MemberScreen({ route: { params } }: ScreenProps<'Member'>): ReactNode {
  const read = useRead(getMember, { params });
  // Without a connection the member comes from the stored list.
  const list = useRead(listMembers, read.failure?.status === 0 ? { query: { limit: MAX_PAGE_SIZE } } : null, {
    cache: true,
  });
  const stored = useWithQueued(listMembers.path, list.data?.items, list.asOf);
  const data = read.data ?? stored.find(({ id }) => id === params.id);
  const sitesKnown = useEstateLoaded();
  if (data && sitesKnown) return <MemberForm key={data.id} member={data} />;
  return (
    <Screen title="Member">
      <ReadView read={read}>{() => <EstatePlaceholder />}</ReadView>
    </Screen>
  );
}
