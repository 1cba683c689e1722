import { useState, type ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { redeemMagicLink, requestMagicLink } from '@/domain/accounts/calls';
import { MAGIC_LINK_MINUTES } from '@/domain/accounts/links';
import { typedCodeSchema } from '@/domain/accounts/schemas';
import { useAction } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useStore';
import { request } from '@/store/server/request';
import { completeSignIn } from '@/store/session/account';
import { setInvitationAside } from '@/store/session/tokenLink';
import { toastShown } from '@/store/toasts/slice';

import { FormEmail, Submit } from '../fields';
import { useServerInfo } from '../hooks';
import { WelcomeScreen } from './WelcomeScreen';

const ENDS_PASSWORD =
  'If you have never confirmed this address, signing in this way ends your password, and you choose a new one.';

function CodeStep({
  email,
  onResend,
  onChangeAddress,
}: {
  email: string;
  onResend(): Promise<void>;
  onChangeAddress(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const form = useAppForm(typedCodeSchema, { email, code: '' }, async (body) =>
    completeSignIn(await request(redeemMagicLink, { body })),
  );
  const [resend, resending] = useAction(async () => {
    await onResend();
    form.reset();
    dispatch(toastShown('A new code is on its way. Earlier ones no longer work.'));
  });
  return (
    <WelcomeScreen
      title="Check your email"
      lead={`If ${email} can use this server, a link and a code are on their way. Open the link or type the code within ${MAGIC_LINK_MINUTES} minutes.`}
    >
      <FormText
        autoFocus
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Continue" />
      <Row wrap>
        <Button fill kind="quiet" label="Send a new code" busy={resending} onPress={resend} />
        <Button fill kind="quiet" label="Change address" onPress={onChangeAddress} />
      </Row>
    </WelcomeScreen>
  );
}

export function EmailCodeScreen({ route: { params } }: ScreenProps<'EmailCode'>): ReactNode {
  const resets = params?.to === 'reset-password';
  const title = resets ? 'Reset your password' : 'Sign in by email';
  const sendsMail = useServerInfo()?.senders.email;
  const [sentTo, setSentTo] = useState<string>();
  async function send({ email }: { email: string }): Promise<void> {
    await request(requestMagicLink, { body: { email, reset_password: resets } });
    await setInvitationAside();
    setSentTo(email);
  }
  const form = useAppForm(requestMagicLink.body, { email: params?.email ?? '' }, send);

  if (sentTo)
    return (
      <CodeStep email={sentTo} onResend={() => send({ email: sentTo })} onChangeAddress={() => setSentTo(undefined)} />
    );
  if (sendsMail === false) {
    return (
      <WelcomeScreen title={title}>
        <Notice text="This server cannot send email. Ask whoever runs it for a new password: they make one with the command “lapwing reset-password”." />
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen
      title={title}
      lead={`You get a link and a code that ${resets ? 'let you choose a new password' : 'sign you in without your password'}.`}
    >
      <FormEmail
        form={form}
        name="email"
        hint={resets ? undefined : ENDS_PASSWORD}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Send link" />
    </WelcomeScreen>
  );
}
