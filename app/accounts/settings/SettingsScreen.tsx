import type { ReactNode } from 'react';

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
import { request } from '@/store/request';
import { toastShown } from '@/store/toasts';

import { useServerInfo, useServerUrl } from '../hooks';
import { SignOutButton } from '../SignOutButton';
import { OrgSection } from './OrgSection';
import { DisplaySection, NotificationSection } from './Preferences';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();
  const server = useServerInfo();
  const serverUrl = useServerUrl();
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
        <ListRow icon="lock" title="Change password" onPress={() => navigate('ChangePassword')} />
      </Card>
      {server?.senders.email && !user.email_confirmed && (
        <Notice text="Your address is not confirmed yet. Open the link that was emailed to you.">
          <Button kind="secondary" label="Send the link again" busy={resending} onPress={resend} />
        </Notice>
      )}
      <NotificationSection user={user} senders={server?.senders} />
      <DisplaySection />
      <OrgSection />
      <SignOutButton kind="secondary" icon="logout" />
      <Text selectable variant="caption" colour="muted" style={{ textAlign: 'center' }}>
        Lapwing {server?.version} at {serverUrl}
      </Text>
    </Screen>
  );
}
