import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { confirmEmail, redeemMagicLink } from '@/domain/accounts/calls';
import { webLink } from '@/domain/accounts/links';
import { useAppForm } from '@/hooks/useAppForm';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { request } from '@/store/server/request';
import { chooseServer, completeSignIn } from '@/store/session/account';
import { finishLink, tokenLink } from '@/store/session/tokenLink';
import { toastShown } from '@/store/toasts/slice';

import { Submit } from '../fields';
import { useServerUrl, useTokenLink } from '../hooks';
import { SignOutButton } from '../SignOutButton';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { OpenInApp } from './OpenInApp';

const tokenSchema = z.object({ token: z.string() });

interface SpendLinkProps {
  label: string;
  /** Resolves with what to tell the user. */
  spend(body: { token: string }): Promise<string>;
}

/** A link is used only on a press, so a mail scanner that opens it does not use it up. */
export function SpendLink({ label, spend }: SpendLinkProps): ReactNode {
  const dispatch = useAppDispatch();
  const form = useAppForm(tokenSchema, { token: useTokenLink()?.token }, async (body) => {
    dispatch(toastShown(await spend(body)));
    await finishLink();
  });
  return <Submit form={form} label={label} />;
}

export function RedeemLinkScreen(): ReactNode {
  const user = useUser();
  async function redeem(body: { token: string }): Promise<string> {
    const signedIn = await request(redeemMagicLink, { body });
    await completeSignIn(signedIn);
    return `Signed in as ${signedIn.user.email}`;
  }
  return (
    <WelcomeScreen title="Sign in with your link" lead="It works once, so use it where you want to be signed in.">
      {user && <Notice text={`This takes the place of your sign-in as ${user.email}.`} />}
      <SpendLink label="Sign in here" spend={redeem} />
      <OpenInApp />
      <Button kind="quiet" label="Cancel" onPress={tokenLink.close} />
    </WelcomeScreen>
  );
}

export function ConfirmEmailScreen(): ReactNode {
  return (
    <WelcomeScreen title="Confirm your address" lead={`You are signed in as ${useUser()?.email}.`}>
      <SpendLink
        label="Confirm address"
        spend={(body) => request(confirmEmail, { body }).then(() => 'Your address is confirmed')}
      />
      <Button kind="quiet" label="Not now" onPress={tokenLink.close} />
    </WelcomeScreen>
  );
}

export function OtherServerScreen(): ReactNode {
  const link = useTokenLink();
  const current = useServerUrl();
  const user = useUser();
  if (!link) return null;
  return (
    <WelcomeScreen
      title="Use this server?"
      lead="Your link is for the server below. Go on only if you know its address."
    >
      <Card>
        <Text variant="value">{link.server}</Text>
      </Card>
      {Platform.OS === 'web' ? (
        <Button label="Use this server" onPress={() => openURL(webLink(link))} />
      ) : (
        <>
          {user && (
            <Notice
              tone="warning"
              text={`This signs you out of ${current}, and its alerts stop coming to this phone.`}
            />
          )}
          <SignOutButton label="Use this server" action={() => chooseServer(link.server)} />
        </>
      )}
      <Button kind="quiet" label="Cancel" onPress={tokenLink.close} />
    </WelcomeScreen>
  );
}
