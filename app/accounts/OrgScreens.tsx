import { useState, type ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTimeZone } from '@/components/TimeZoneSelect';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { createOrg } from '@/domain/accounts/calls';
import type { Org } from '@/domain/accounts/schemas';
import { useAppForm, type AppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useMayCreateOrgs, useMembership } from '@/hooks/useSession';
import { deviceTimeZone } from '@/store/platform/timeZone';
import { failureOf } from '@/store/server/http';
import { request } from '@/store/server/request';
import { enterOrg, saveOrg } from '@/store/session/account';
import { newId } from '@/store/writes/ids';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { Submit } from './fields';
import { SignOutButton } from './SignOutButton';
import { WelcomeScreen } from './welcome/WelcomeScreen';

type OrgValues = Pick<Org, 'name' | 'timezone'>;
type OrgForm = AppForm<OrgValues, OrgValues>;

const schema = createOrg.body.omit({ id: true });

function OrgFields({ form }: { form: OrgForm }): ReactNode {
  return (
    <>
      <FormText
        form={form}
        name="name"
        label="Organisation name"
        autoComplete="organization"
        onSubmitEditing={form.submit}
      />
      <FormTimeZone form={form} name="timezone" hint="For reports. Each site keeps the zone of its own position." />
    </>
  );
}

function useNewOrgForm(): OrgForm {
  const [id] = useState(newId);
  return useAppForm(schema, { name: '', timezone: deviceTimeZone() }, async (values) => {
    await request(createOrg, { body: { ...values, id } }).catch((error: unknown) => {
      // An earlier try went through, and its answer was lost.
      if (failureOf(error).code !== 'duplicate') throw error;
    });
    await enterOrg(id);
  });
}

const CREATING = {
  title: 'Create your organisation',
  lead: 'It holds your sites, devices and team: a farm, a water scheme, a plant. You will be its admin.',
};
const WAITING = {
  title: 'You are in no organisation',
  lead: 'On this server only admins create organisations. Ask one of them for an invitation.',
};

export function FirstOrgScreen({ navigation }: ScreenProps<'CreateOrg'>): ReactNode {
  const form = useNewOrgForm();
  const mayCreate = useMayCreateOrgs();
  const [deleting, setDeleting] = useState(false);
  return (
    <WelcomeScreen {...(mayCreate ? CREATING : WAITING)}>
      {mayCreate && (
        <>
          <OrgFields form={form} />
          <Submit form={form} label="Create organisation" />
        </>
      )}
      <Button
        kind={mayCreate ? 'secondary' : 'primary'}
        label="I have an invitation"
        onPress={() => navigation.navigate('PasteInvitation')}
      />
      <Row wrap>
        <SignOutButton fill kind="quiet" />
        <Button fill kind="quiet" label="Delete account" onPress={() => setDeleting(true)} />
      </Row>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </WelcomeScreen>
  );
}

export function CreateOrgScreen(): ReactNode {
  const form = useNewOrgForm();
  return (
    <FormScreen title="New organisation" form={form} submitLabel="Create organisation">
      <OrgFields form={form} />
    </FormScreen>
  );
}

export function EditOrgScreen({ navigation }: ScreenProps<'EditOrg'>): ReactNode {
  const own = useMembership();
  const org = { name: own?.org_name, timezone: own?.timezone };
  const form = useEditForm(schema, org, org, async (values, original) => {
    if (own) await saveOrg(own.org_id, values, original);
    navigation.goBack();
  });
  return (
    <FormScreen title="Organisation" form={form}>
      <OrgFields form={form} />
    </FormScreen>
  );
}
