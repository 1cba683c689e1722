import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ActionsDialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import type { Tone } from '@/constants/theme';
import { sendTestNotification } from '@/domain/alerts/calls';
import { SENDERS, WAY_INFO, type Sender } from '@/domain/alerts/schemas';
import { TEST_WORDING } from '@/domain/notifications/wording';
import { useAction } from '@/hooks/useAction';
import { askForPush, PUSH_DENIED, pushService } from '@/store/platform/push';
import type { PushPermission } from '@/store/platform/pushService';
import { request } from '@/store/server/request';
import { newId } from '@/store/writes/ids';

interface TestResult {
  tone: Tone;
  text: string;
}

/** A browser shows push messages by itself while the app is open, whatever the server can send. */
async function showTestInBrowser(): Promise<boolean> {
  const service = pushService();
  if (!service?.show || (await service.getPermission()) !== 'granted') return false;
  await service.show({ ...TEST_WORDING, id: newId(), link: '/app/alerts' });
  return true;
}

async function sendTest(way: Sender): Promise<TestResult> {
  const { status, reason } = await request(sendTestNotification, { body: { way } });
  const shownHere = way === 'push' && (await showTestInBrowser());
  if (status === 'sent') return { tone: 'ok', text: `${WAY_INFO[way].label} test sent.` };
  const outcome = shownHere
    ? 'This browser shows alerts while Lapwing is open in it, but no phone was reached.'
    : 'The test was not sent.';
  return { tone: status === 'failed' ? 'alarm' : 'warning', text: `${outcome} ${reason}.` };
}

export function useTestMessage(): { send(way: Sender): Promise<void>; busy: boolean; result: TestResult | undefined } {
  const [result, setResult] = useState<TestResult>();
  const [send, busy] = useAction(async (way: Sender) => {
    setResult(undefined);
    setResult(await sendTest(way));
  });
  return { send, busy, result };
}

/** The part of Settings that proves alerts will arrive. */
export function TestNotifications(): ReactNode {
  const [permission, setPermission] = useState<PushPermission>();
  const [choosing, setChoosing] = useState(false);
  const { send, busy, result } = useTestMessage();
  useEffect(() => void pushService()?.getPermission().then(setPermission), []);
  const [allow] = useAction(async () => setPermission(await askForPush()));

  return (
    <Column gap="s">
      {permission === 'denied' && <Notice tone="warning" text={PUSH_DENIED} />}
      {permission === 'undetermined' && (
        <Button kind="secondary" icon="bell-ring-outline" label="Allow push on this device" onPress={allow} />
      )}
      <Button
        kind="secondary"
        icon="send-outline"
        label="Send me a test"
        busy={busy}
        onPress={() => setChoosing(true)}
      />
      {result && <Notice {...result} />}
      {choosing && (
        <ActionsDialog
          title="Send me a test"
          actions={SENDERS.map((way) => ({
            label: WAY_INFO[way].label,
            icon: WAY_INFO[way].icon,
            onPress: () => send(way),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  );
}
