import type { ReactNode } from 'react';

import { Segmented } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader, ToggleRow } from '@/components/ui/ListRow';
import { Field } from '@/components/ui/TextField';
import type { Preferences, ServerInfo, User } from '@/domain/accounts/schemas';
import { SENDERS, WAY_INFO, type Sender } from '@/domain/alerts/schemas';
import type { ResponseOf } from '@/domain/call';
import { getNtfyTopic } from '@/domain/notifications/calls';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useUnits } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { failureOf } from '@/store/server/http';
import { saveProfile } from '@/store/session/profile';
import { settingsChanged } from '@/store/settings';
import { toastShown } from '@/store/toasts/slice';

import { TestNotifications } from '../../alerts/TestNotifications';

const UNITS = [
  { value: 'metric', label: 'Metric (°C, mm)' },
  { value: 'us', label: 'US (°F, in)' },
] as const;

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** Unlike `useAction`, it takes a second change while the first is on its way. */
function usePreferenceSaver(): (preferences: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  return (preferences) =>
    void saveProfile({ preferences }).catch((error: unknown) =>
      dispatch(toastShown(failureOf(error).message, 'alarm')),
    );
}

function destinationOf(
  way: Sender,
  { email, phone, push_tokens: phones, preferences }: User,
  ntfy?: ResponseOf<typeof getNtfyTopic>,
): string {
  if (!preferences[way]) return 'Off for every rule, critical ones too';
  if (way === 'email') return `To ${email}`;
  if (way === 'push' && ntfy?.subscribed) return 'To your ntfy topic';
  if (way === 'push' && ntfy?.app_push === false) return 'Needs the ntfy app on your phone';
  if (way === 'push') return phones.length > 0 ? 'To the phones where you allowed it' : 'Not yet allowed on any phone';
  return phone ? `To ${phone}` : 'Needs your phone number';
}

export function NotificationSection({ user, senders }: { user: User; senders?: ServerInfo['senders'] }): ReactNode {
  const navigation = useAppNavigation();
  const save = usePreferenceSaver();
  const { data: ntfy } = useRead(getNtfyTopic, {});
  return (
    <>
      <SectionHeader title="How alerts reach you" />
      <Card flush>
        {SENDERS.map((way) =>
          senders?.[way] === false ? (
            <ListRow key={way} title={WAY_INFO[way].label} colour="muted" detail="Not set up on this server" />
          ) : (
            <ToggleRow
              key={way}
              label={WAY_INFO[way].label}
              detail={destinationOf(way, user, ntfy)}
              value={user.preferences[way]}
              onChange={(wanted) => save({ [way]: wanted })}
            />
          ),
        )}
        {!!ntfy?.url && (
          <ListRow
            title="Push through ntfy"
            detail={
              ntfy.subscribed
                ? 'Your topic, as a link and a QR code'
                : 'Set it up to get alerts while Lapwing is closed'
            }
            onPress={() => navigation.navigate('Ntfy')}
          />
        )}
      </Card>
      <TestNotifications />
    </>
  );
}

export function DisplaySection(): ReactNode {
  const dispatch = useAppDispatch();
  const save = usePreferenceSaver();
  const settings = useAppSelector((state) => state.settings);
  return (
    <>
      <SectionHeader title="Display and data" />
      <Field label="Units">
        <Segmented label="Units" options={UNITS} value={useUnits()} onChange={(units) => save({ units })} />
      </Field>
      <Field label="Theme" hint="Light is easier to read in sunlight.">
        <Segmented
          label="Theme"
          options={THEMES}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
      </Field>
      <Card flush>
        <ToggleRow
          label="Use less data"
          detail="Only values on screen update, once a minute. Alarms still come at once"
          value={settings.lowData}
          onChange={(lowData) => dispatch(settingsChanged({ lowData }))}
        />
      </Card>
    </>
  );
}
