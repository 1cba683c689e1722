import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Loading, Notice } from '@/components/ui/States';
import { ROLE_WORDS } from '@/domain/accounts/roles';
import { acceptInvitation, previewInvitation } from '@/domain/members/calls';
import type { Invitation } from '@/domain/members/schemas';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useUser } from '@/hooks/useSession';
import { failureOf, type Failure } from '@/store/server/http';
import { request } from '@/store/server/request';
import { enterOrg } from '@/store/session/account';
import { tokenLink } from '@/store/session/tokenLink';

import { ROLE_ICONS } from '../../members/roleIcons';
import { useTokenLink } from '../hooks';
import { SignOutButton } from '../SignOutButton';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { SpendLink } from './LinkScreens';
import { OpenInApp } from './OpenInApp';

interface Preview {
  invitation?: Invitation;
  failure?: Failure;
}

/** Not a `useRead`, which would put the token in a URL. */
function usePreview(token: string | undefined): Preview & { retry(): void } {
  const [preview, setPreview] = useState<Preview>();
  useEffect(() => {
    if (!token || preview) return;
    request(previewInvitation, { body: { token } }).then(
      (invitation) => setPreview({ invitation }),
      (error: unknown) => setPreview({ failure: failureOf(error) }),
    );
  }, [token, preview]);
  return { ...preview, retry: () => setPreview(undefined) };
}

export function InvitationScreen({ navigation: { navigate } }: ScreenProps<'Invitation'>): ReactNode {
  const user = useUser();
  const { invitation, failure, retry } = usePreview(useTokenLink()?.token);
  if (!invitation) {
    return (
      <WelcomeScreen title="Your invitation">
        {failure ? <Notice tone="warning" text={failure.message} /> : <Loading />}
        {failure && failure.status !== 404 && <Button label="Try again" onPress={retry} />}
        <Button kind="secondary" label="Go on without it" onPress={tokenLink.close} />
      </WelcomeScreen>
    );
  }

  const { org_name: orgName, role, invited_by: inviter, invited_email: email } = invitation;
  async function accept(body: { token: string }): Promise<string> {
    await enterOrg((await request(acceptInvitation, { body })).org_id);
    return `You have joined ${orgName}`;
  }
  return (
    <WelcomeScreen title={`Join ${orgName}`} lead={`${inviter ?? 'An admin'} has invited ${email}.`}>
      <Card flush>
        <ListRow icon={ROLE_ICONS[role]} title={ROLE_WORDS[role].name} detail={ROLE_WORDS[role].can} />
      </Card>
      {user && user.email !== email && (
        <Notice text={`You are signed in as ${user.email}, and will join with that account.`} />
      )}
      {user ? (
        <SpendLink label="Accept invitation" spend={accept} />
      ) : (
        <>
          <Button label="Create account" onPress={() => navigate('SignUp', { email })} />
          <Button kind="secondary" label="I already have an account" onPress={() => navigate('SignIn')} />
        </>
      )}
      <OpenInApp />
      <Row wrap>
        <Button fill kind="quiet" label="Not now" onPress={tokenLink.close} />
        {user && <SignOutButton fill kind="quiet" />}
      </Row>
    </WelcomeScreen>
  );
}
