import type { ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { logIn } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import { completeSignIn } from '@/store/account';
import { request } from '@/store/request';

export function SignInScreen(): ReactNode {
  const form = useAppForm(logIn.body, { email: '', password: '' }, async (body) =>
    completeSignIn(await request(logIn, { body })),
  );
  return (
    <FormScreen title="Lapwing" form={form} submitLabel="Sign in">
      <FormText form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" autoComplete="email" />
      <FormText
        form={form}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
