import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { resendConfirmation } from '@/domain/accounts/calls';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { request } from '@/store/server/request';
import { toastShown } from '@/store/toasts/slice';

import { DeleteAccountDialog } from '../DeleteAccountDialog';
import { useServerInfo, useServerUrl } from '../hooks';
import { PrivacyLink } from '../PrivacyLink';
import { SignOutButton } from '../SignOutButton';
import { OrgSection } from './OrgSection';
import { DisplaySection, NotificationSection } from './Preferences';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();
  const server = useServerInfo();
  const serverUrl = useServerUrl();
  const [deleting, setDeleting] = useState(false);
  const [resend, resending] = useAction(async () => {
    await request(resendConfirmation, {});
    dispatch(toastShown('A new link is on its way'));
  });
  if (!user) return null;
  return (
    <Screen title="Settings">
      <SectionHeader title="Account" />
      <Card flush>
        <ListRow icon="account" title={user.display_name} detail={user.email} onPress={() => navigate('Profile')} />
        <ListRow
          icon="phone"
          title="Phone number"
          detail={user.phone ?? 'Add one for alerts by SMS and voice call'}
          onPress={() => navigate('Profile')}
        />
        <ListRow icon="email" title="Change email" onPress={() => navigate('ChangeEmail')} />
        <ListRow icon="lock" title="Change password" onPress={() => navigate('ChangePassword')} />
        <ListRow icon="devices" title="Sign-ins" detail="Sign out a lost phone" onPress={() => navigate('SignIns')} />
      </Card>
      {server?.senders.email && (!!user.pending_email || !user.email_confirmed) && (
        <Notice
          text={
            user.pending_email
              ? `Your address changes when you open the link that was emailed to ${user.pending_email}.`
              : 'Your address is not confirmed yet. Open the link that was emailed to you.'
          }
        >
          <Button kind="secondary" label="Send the link again" busy={resending} onPress={resend} />
        </Notice>
      )}
      <NotificationSection user={user} senders={server?.senders} />
      <DisplaySection />
      <OrgSection />
      <SignOutButton kind="secondary" icon="logout" />
      <Card flush>
        <ListRow
          icon="account-remove"
          colour="alarm"
          title="Delete account"
          trailing={null}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
      <PrivacyLink />
      <Text selectable variant="caption" colour="muted" style={{ textAlign: 'center' }}>
        Lapwing {server?.version} at {serverUrl}
      </Text>
    </Screen>
  );
}
