import { useState, type ReactNode } from 'react';

import { PendingNotice } from '@/components/PendingNotice';
import { AsOf } from '@/components/ReadView';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog, Menu } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { IconTile, ListRow, ToggleRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Notice } from '@/components/ui/States';
import { WithSaved } from '@/components/WithSaved';
import { formatClock } from '@/domain/clockText';
import { deleteMqttSource, MQTT_FORMATS, updateMqttSource, type MqttSource } from '@/domain/integrations/mqttSources';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import type { MaybePending } from '@/hooks/useWithQueued';
import { submitChange, submitRemoval } from '@/store/queue/listed';
import { serverNow } from '@/store/server/clock';

import { MQTT_ICON, MQTT_SOURCE, stateOf } from './mqttSources';
import { UnknownDevices } from './UnknownDevices';

function Troubles({ source: { state, problem, last_unreadable: unreadable } }: { source: MqttSource }): ReactNode {
  return (
    <>
      {!!problem && state === 'failing' && <Notice tone="alarm" text={`${problem}. Lapwing keeps trying.`} />}
      {!!problem && state === 'connected' && <Notice tone="warning" text={`${problem}.`} />}
      {!!unreadable && <Notice tone="warning" text={`The last message that could not be read was on ${unreadable}.`} />}
    </>
  );
}

function MqttSourceView({ source }: { source: MaybePending<MqttSource> }): ReactNode {
  const { id, name, last_message_at: heardAt } = source;
  const { navigate, goBack } = useAppNavigation();
  const [deleting, setDeleting] = useState(false);
  const [setEnabled] = useAction((enabled: boolean) =>
    submitChange(updateMqttSource, id, { enabled }, `${enabled ? 'Enable' : 'Disable'} MQTT source ${name}`),
  );
  const { label, tone } = stateOf(source);
  const actions = (
    <>
      <IconButton icon="pencil" label="Edit source" onPress={() => navigate('MqttSourceEditor', { id })} />
      <Menu
        actions={[{ label: 'Delete source', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) }]}
      />
    </>
  );
  return (
    <Screen title={name} actions={actions}>
      <PendingNotice of={source} />
      <AsOf />
      <Troubles source={source} />
      <Card flush>
        <ListRow leading={<IconTile name={MQTT_ICON} colour={tone} />} title={label} detail={source.url} />
        <ListRow
          leading={<IconTile name="message-text-outline" />}
          title={heardAt ? `Last message ${formatClock(heardAt, serverNow())}` : 'No message yet'}
          detail={`${MQTT_FORMATS[source.format].label} on ${source.topic}`}
        />
        <ToggleRow
          label="Enabled"
          detail="While off, messages wait at the broker, up to its limit"
          value={source.enabled}
          onChange={setEnabled}
        />
      </Card>
      <UnknownDevices />
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${name}?`}
          message="Its devices and their readings stay, but nothing more arrives from this topic."
          confirmLabel="Delete"
          onConfirm={() => submitRemoval(deleteMqttSource, id, `Delete MQTT source ${name}`).then(goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function MqttSourceScreen({ route }: ScreenProps<'MqttSource'>): ReactNode {
  return (
    <WithSaved kind={MQTT_SOURCE} id={route.params.id}>
      {(source) => <MqttSourceView source={source} />}
    </WithSaved>
  );
}
