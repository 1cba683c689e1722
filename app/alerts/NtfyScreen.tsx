import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { QrCode } from '@/components/QrCode';
import { ReadView } from '@/components/ReadView';
import { SecretBox } from '@/components/SecretBox';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { SectionHeader, ToggleRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { confirmNtfyTopic, getNtfyTopic, replaceNtfyTopic } from '@/domain/notifications/calls';
import { useAction } from '@/hooks/useAction';
import { useRead } from '@/hooks/useRead';
import { request } from '@/store/server/request';

import { useTestMessage } from './TestNotifications';

const PHONES = [
  { value: 'android', label: 'Android' },
  { value: 'other', label: 'iPhone or computer' },
] as const;

const ANDROID_STEPS =
  'Install the ntfy app, then scan this code, or tap the button on that phone. In the app’s settings, let max priority override Do Not Disturb and keep alerting.';
const IPHONE_LIMITS =
  'Do not rely on this to wake you on an iPhone. Your own ntfy server cannot reach a sleeping iPhone, so messages can be hours late, and they do not sound when it is on silent. Use SMS, a call or Night watch.';

/** ntfy's Android app subscribes to the topic of such a link. */
function androidLinkOf(topicUrl: string): string {
  return topicUrl.replace(/^https?/, 'ntfy') + (topicUrl.startsWith('https') ? '' : '?secure=false');
}

function Topic({ url, subscribed }: { url: string; subscribed: boolean }): ReactNode {
  const [phone, setPhone] = useState<'android' | 'other'>('android');
  const [replacing, setReplacing] = useState(false);
  const link = phone === 'android' ? androidLinkOf(url) : url;
  const [open] = useAction(() => Linking.openURL(link));
  const [confirm] = useAction((arrives: boolean) => request(confirmNtfyTopic, { body: { subscribed: arrives } }));
  const test = useTestMessage();
  return (
    <>
      <SectionHeader title="1. Subscribe to your topic" />
      <Segmented<typeof phone> label="Your device" options={PHONES} value={phone} onChange={setPhone} />
      {phone === 'android' ? (
        <Text variant="small">{ANDROID_STEPS}</Text>
      ) : (
        <Notice tone="warning" text={IPHONE_LIMITS} />
      )}
      <QrCode label="QR code of your topic" value={link} />
      <Button icon="open-in-new" label="Open in ntfy" onPress={open} />
      <SecretBox
        label="Topic link"
        value={url}
        hint="Keep it to yourself: whoever has it can read and acknowledge your alerts."
      />
      <SectionHeader title="2. Check that it arrives" />
      <Button
        kind="secondary"
        icon="send-outline"
        label="Send me a test"
        busy={test.busy}
        onPress={() => test.send('push')}
      />
      {test.result && <Notice {...test.result} />}
      <Card flush>
        <ToggleRow
          label="It reaches my phone"
          detail="Until this is on, you do not count as told by it"
          value={subscribed}
          onChange={confirm}
        />
      </Card>
      <Button kind="quiet" label="Replace my topic" onPress={() => setReplacing(true)} />
      {replacing && (
        <ConfirmDialog
          danger
          title="Replace your topic?"
          message="Nothing more is sent to the present one. Each of your phones must then subscribe to the new one."
          confirmLabel="Replace"
          onConfirm={() => request(replaceNtfyTopic, {})}
          onClose={() => setReplacing(false)}
        />
      )}
    </>
  );
}

export function NtfyScreen(): ReactNode {
  const read = useRead(getNtfyTopic, {});
  return (
    <Screen title="Push through ntfy">
      <ReadView read={read}>
        {({ url, subscribed }) =>
          url ? (
            <Topic url={url} subscribed={subscribed} />
          ) : (
            <EmptyState
              icon="bell-off-outline"
              title="Not set up"
              text="Whoever runs this server can turn it on with the setting LAPWING_NTFY_URL."
            />
          )
        }
      </ReadView>
    </Screen>
  );
}
