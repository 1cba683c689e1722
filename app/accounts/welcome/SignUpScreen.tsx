import type { ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/States';
import { signUp } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { completeSignIn } from '@/store/account';
import { request } from '@/store/request';
import { tokenLink } from '@/store/tokenLink';

import { FormEmail, FormPassword, Submit } from '../fields';
import { useServerInfo, useTokenLink } from '../hooks';
import { WelcomeScreen } from './WelcomeScreen';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactNode {
  const link = useTokenLink();
  const invitation = link?.kind === 'invite' ? link.token : undefined;
  const inviteOnly = useServerInfo()?.signup === 'invite';
  const form = useAppForm(
    signUp.body,
    { display_name: '', email: route.params?.email ?? '', password: '' },
    async (body) => {
      await completeSignIn(await request(signUp, { body: { ...body, invite_token: invitation } }));
      tokenLink.close();
    },
  );
  return (
    <WelcomeScreen title="Create account">
      {inviteOnly && !invitation && (
        <Notice text="After its first account, this server admits only people with an invitation." />
      )}
      <FormText
        form={form}
        name="display_name"
        label="Your name"
        hint="Your team sees it on the alerts that you answer."
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormEmail form={form} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
      <FormPassword isNew form={form} name="password" returnKeyType="go" onSubmitEditing={form.submit} />
      <Submit form={form} label={invitation ? 'Sign up and join' : 'Sign up'} />
      {!invitation && (
        <Button kind="quiet" label="I have an invitation" onPress={() => navigation.navigate('PasteInvitation')} />
      )}
    </WelcomeScreen>
  );
}
