import type { ReactNode } from 'react';

import { changePassword } from '@/domain/accounts/calls';
import { optionalPhoneField, updateMe } from '@/domain/accounts/profile';
import { useAppForm } from '@/hooks/useAppForm';
import { useUser } from '@/hooks/useSession';
import { request } from '@/store/server/request';

import { FormPassword, FormPhone, Submit } from '../fields';
import { SignOutButton } from '../SignOutButton';
import { WelcomeScreen } from './WelcomeScreen';

const schema = changePassword.body.extend({ phone: optionalPhoneField });

/** The phone number is shown too, because whoever registered the address first may have entered their own. */
export function SetPasswordScreen(): ReactNode {
  const user = useUser();
  const form = useAppForm(schema, { new_password: '', phone: user?.phone ?? '' }, async ({ phone, ...body }) => {
    if (phone !== user?.phone) await request(updateMe, { body: { phone } });
    await request(changePassword, { body });
  });
  return (
    <WelcomeScreen
      title="Choose a password"
      lead={`You have shown that ${user?.email} is yours. Any earlier password or sign-in no longer works.`}
    >
      <FormPassword isNew form={form} name="new_password" label="New password" onSubmitEditing={form.submit} />
      {!!user?.phone && (
        <FormPhone form={form} name="phone" hint="Your SMS alerts and calls go here. Clear it if it is not yours." />
      )}
      <Submit form={form} label="Save password" />
      <SignOutButton kind="quiet" />
    </WelcomeScreen>
  );
}
