import { useState, type ReactNode } from 'react';

import { PendingNotice } from '@/components/PendingNotice';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog, Menu } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { IconTile, ListRow, ToggleRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Notice } from '@/components/ui/States';
import { WithSaved } from '@/components/WithSaved';
import { formatClock } from '@/domain/clockText';
import {
  BACKLOG_LIMITS,
  deleteWebhook,
  testWebhook,
  updateWebhook,
  type Webhook,
} from '@/domain/integrations/webhooks';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useStore';
import type { MaybePending } from '@/hooks/useWithQueued';
import { submitChange, submitRemoval } from '@/store/queue/listed';
import { serverNow } from '@/store/server/clock';
import { request } from '@/store/server/request';
import { toastShown } from '@/store/toasts/slice';

import { DeliveryLog } from './DeliveryLog';
import { countLostChannels, describeBatch, describeContent, standingOf, WEBHOOK } from './webhooks';

function Troubles({ webhook }: { webhook: Webhook }): ReactNode {
  const { enabled, failing_since: failingSince, stopped_at: stoppedAt, dropped_readings: dropped } = webhook;
  const lost = countLostChannels(webhook);
  return (
    <>
      {lost > 0 && (
        <Notice
          tone="warning"
          text={`${countOf(lost, 'channel')} ${lost === 1 ? 'is' : 'are'} deleted or no longer shared with you. Edit the webhook to choose others.`}
        />
      )}
      {enabled && !!failingSince && (
        <Notice
          tone="warning"
          text={`Failing since ${formatClock(failingSince, serverNow())}. Its readings are sent when the target recovers. After 24 hours of failures it is disabled.`}
        />
      )}
      {!enabled && !!stoppedAt && (
        <Notice
          tone="alarm"
          text="Disabled after 24 hours of failures. Mend the target and enable it again, and the readings that have waited are sent."
        />
      )}
      {dropped > 0 && (
        <Notice text={`${countOf(dropped, 'reading')} waited too long to be sent. Export still has every reading.`} />
      )}
    </>
  );
}

function WebhookView({ webhook }: { webhook: MaybePending<Webhook> }): ReactNode {
  const { id, name } = webhook;
  const params = { id };
  const { navigate, goBack } = useAppNavigation();
  const dispatch = useAppDispatch();
  const [deleting, setDeleting] = useState(false);
  const [setEnabled] = useAction((enabled: boolean) =>
    submitChange(updateWebhook, id, { enabled }, `${enabled ? 'Enable' : 'Disable'} webhook ${name}`),
  );
  const [sendTest, testing] = useAction(async () => {
    const [{ error, status }] = (await request(testWebhook, { params })).attempts;
    dispatch(error ? toastShown(`The test failed. ${error}`, 'alarm') : toastShown(`The test arrived: HTTP ${status}`));
  });
  const { label, tone } = standingOf(webhook);
  const actions = (
    <>
      <IconButton icon="pencil" label="Edit webhook" onPress={() => navigate('WebhookEditor', params)} />
      <Menu
        actions={[{ label: 'Delete webhook', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) }]}
      />
    </>
  );
  return (
    <Screen title={name} actions={actions}>
      <PendingNotice of={webhook} />
      <Troubles webhook={webhook} />
      <Card flush>
        <ListRow leading={<IconTile name="webhook" colour={tone} />} title={label} detail={webhook.url} />
        <ListRow
          leading={<IconTile name="chart-line" />}
          title={describeContent(webhook)}
          detail={describeBatch(webhook.batch_s)}
        />
        <ToggleRow
          label="Enabled"
          detail={`While off, up to ${countOf(BACKLOG_LIMITS.readings, 'reading')} wait for ${BACKLOG_LIMITS.days} days`}
          value={webhook.enabled}
          onChange={setEnabled}
        />
      </Card>
      <Button icon="send" label="Send test" busy={testing} onPress={sendTest} />
      <DeliveryLog webhookId={id} />
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${name}?`}
          message="Nothing more is sent to it, and its delivery log is deleted."
          confirmLabel="Delete"
          onConfirm={() => submitRemoval(deleteWebhook, id, `Delete webhook ${name}`).then(goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function WebhookScreen({ route }: ScreenProps<'Webhook'>): ReactNode {
  return (
    <WithSaved kind={WEBHOOK} id={route.params.id}>
      {(webhook) => <WebhookView webhook={webhook} />}
    </WithSaved>
  );
}
