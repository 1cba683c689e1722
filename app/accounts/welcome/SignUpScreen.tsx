import type { ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/States';
import { signUp } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { request } from '@/store/server/request';
import { completeSignIn } from '@/store/session/account';
import { tokenLink } from '@/store/session/tokenLink';

import { FormEmail, FormPassword, Submit } from '../fields';
import { useServerInfo, useTokenLink } from '../hooks';
import { OpenInApp } from '../links/OpenInApp';
import { PrivacyLink } from '../PrivacyLink';
import { WelcomeScreen } from './WelcomeScreen';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactNode {
  const link = useTokenLink();
  const invitation = link?.kind === 'invite' ? link.token : undefined;
  const setupToken = link?.kind === 'setup' ? link.token : undefined;
  const hasLink = Boolean(invitation ?? setupToken);
  const inviteOnly = useServerInfo()?.signup === 'invite';
  const form = useAppForm(
    signUp.body,
    { display_name: '', email: route.params?.email ?? '', password: '' },
    async (body) => {
      await completeSignIn(
        await request(signUp, { body: { ...body, invite_token: invitation, setup_token: setupToken } }),
      );
      tokenLink.close();
    },
  );
  return (
    <WelcomeScreen
      title={setupToken ? 'Create the first account' : 'Create account'}
      lead={setupToken && 'After you, only invited people can join this server.'}
    >
      {inviteOnly && !hasLink && (
        <Notice text="This server admits only invited people. If you have just installed it, open the link that it printed when it started." />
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
      {!!setupToken && (
        <>
          <OpenInApp />
          <Button kind="quiet" label="I already have an account" onPress={tokenLink.close} />
        </>
      )}
      {!hasLink && (
        <Button kind="quiet" label="I have an invitation" onPress={() => navigation.navigate('PasteInvitation')} />
      )}
      <PrivacyLink />
    </WelcomeScreen>
  );
}
