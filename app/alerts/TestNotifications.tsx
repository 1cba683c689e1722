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
import { newId } from '@/store/ids';
import { askForPush, PUSH_DENIED, pushService } from '@/store/push';
import type { PushPermission } from '@/store/pushService';
import { request } from '@/store/request';

/** The part of Settings that proves alerts will arrive. */
export function TestNotifications(): ReactNode {
  const [permission, setPermission] = useState<PushPermission>();
  const [choosing, setChoosing] = useState(false);
  const [result, setResult] = useState<{ tone: Tone; text: string }>();
  useEffect(() => void pushService()?.getPermission().then(setPermission), []);

  const [allow] = useAction(async () => setPermission(await askForPush()));
  const [test, busy] = useAction(async (way: Sender) => {
    setResult(undefined);
    if (way === 'push') await pushService()?.show?.({ ...TEST_WORDING, id: newId(), link: '/app/alerts' });
    const { status, reason } = await request(sendTestNotification, { body: { way } });
    setResult(
      status === 'sent'
        ? { tone: 'ok', text: `${WAY_INFO[way].label} test sent.` }
        : { tone: status === 'failed' ? 'alarm' : 'warning', text: `The test was not sent. ${reason}.` },
    );
  });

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
            onPress: () => test(way),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  );
}
