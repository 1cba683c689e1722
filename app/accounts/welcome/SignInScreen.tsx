import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { logIn } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { request } from '@/store/server/request';
import { completeSignIn } from '@/store/session/account';

import { FormEmail, FormPassword, Submit } from '../fields';
import { useServerInfo, useServerUrl, useTokenLink } from '../hooks';
import { OpenInApp } from '../links/OpenInApp';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInScreen({ navigation: { navigate } }: ScreenProps<'SignIn'>): ReactNode {
  const serverUrl = useServerUrl();
  const sendsMail = useServerInfo()?.senders.email;
  const confirming = useTokenLink()?.kind === 'confirm';
  const form = useAppForm(logIn.body, { email: '', password: '' }, async (body) =>
    completeSignIn(await request(logIn, { body })),
  );
  const typed = (): { email?: string } => (form.getValues('email') ? { email: form.getValues('email') } : {});
  return (
    <WelcomeScreen title="Sign in" lead={confirming ? 'Sign in to confirm your address.' : undefined}>
      <FormEmail form={form} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
      <FormPassword form={form} name="password" returnKeyType="go" onSubmitEditing={form.submit} />
      <Submit form={form} label="Sign in" />
      {sendsMail && (
        <Button
          kind="secondary"
          icon="email-fast-outline"
          label="Send me a sign-in link"
          onPress={() => navigate('EmailCode', typed())}
        />
      )}
      {confirming && <OpenInApp />}
      <Row wrap>
        <Button fill kind="quiet" label="Create account" onPress={() => navigate('SignUp', typed())} />
        <Button
          fill
          kind="quiet"
          label="Locked out?"
          onPress={() => navigate('EmailCode', { ...typed(), to: 'reset-password' })}
        />
      </Row>
      {Platform.OS !== 'web' && (
        <Card flush>
          <ListRow icon="server-network" title="Server" detail={serverUrl} onPress={() => navigate('Server')} />
        </Card>
      )}
    </WelcomeScreen>
  );
}
