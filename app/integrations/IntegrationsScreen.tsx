import { useState, type ReactNode } from 'react';

import { SavedList } from '@/components/SavedList';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { apiTokenCalls, integrationKeyCalls } from '@/domain/integrations/keys';
import { listWebhooks } from '@/domain/integrations/webhooks';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';

import { Addresses } from './Addresses';
import { KeyList, NewKeyButton } from './Keys';
import { MqttSourceList } from './MqttSourceList';
import { UnknownDevices } from './UnknownDevices';
import { describeContent, standingOf } from './webhooks';

const PARTS = [
  { value: 'webhooks', label: 'Webhooks' },
  { value: 'lorawan', label: 'LoRaWAN' },
  { value: 'mqtt', label: 'MQTT' },
  { value: 'tokens', label: 'API tokens' },
] as const;

const UPLINK_PATHS = { 'The Things Stack': '/ingest/things-stack', ChirpStack: '/ingest/chirpstack' };
const API_PATHS = { 'Devices and latest values': '/devices', 'Every call, as OpenAPI': '/openapi.json' };

function WebhookList(): ReactNode {
  const { navigate } = useAppNavigation();
  const empty = (
    <EmptyState
      icon="webhook"
      title="No webhooks yet"
      text="Add one to send new readings to an irrigation controller, a database or any other system."
    />
  );
  return (
    <SavedList call={listWebhooks} empty={empty}>
      {(webhook) => {
        const { label, tone } = standingOf(webhook);
        return (
          <ListRow
            leading={<IconTile name="webhook" colour={tone} />}
            title={webhook.name}
            detail={`${label} · ${describeContent(webhook)}`}
            onPress={() => navigate('Webhook', { id: webhook.id })}
          />
        );
      }}
    </SavedList>
  );
}

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>): ReactNode {
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('webhooks');
  const footers = {
    webhooks: <Button icon="plus" label="Add webhook" onPress={() => navigation.navigate('WebhookEditor')} />,
    lorawan: <NewKeyButton calls={integrationKeyCalls} />,
    mqtt: <Button icon="plus" label="Add MQTT source" onPress={() => navigation.navigate('MqttSourceEditor')} />,
    tokens: <NewKeyButton calls={apiTokenCalls} />,
  };
  return (
    <Screen title="Integrations" holdsList={part === 'webhooks'} footer={footers[part]}>
      <Segmented<typeof part> label="Show" options={PARTS} value={part} onChange={setPart} />
      {part === 'webhooks' && <WebhookList />}
      {part === 'mqtt' && <MqttSourceList />}
      {(part === 'lorawan' || part === 'mqtt') && <UnknownDevices />}
      {part === 'lorawan' && (
        <>
          <KeyList
            calls={integrationKeyCalls}
            title="Integration keys"
            emptyText="Make a key for your LoRaWAN server. The devices that it reports then appear here, ready to add."
          />
          <Addresses
            paths={UPLINK_PATHS}
            hint="In your LoRaWAN server, add a JSON webhook to its address here, with the header Authorization set to Bearer, a space and the key."
          />
        </>
      )}
      {part === 'tokens' && (
        <>
          <KeyList
            calls={apiTokenCalls}
            title="API tokens"
            emptyText="Make a token for an analytics tool or a script. It reads every site and changes nothing."
          />
          <Addresses paths={API_PATHS} hint="Send the header Authorization set to Bearer, a space and the token." />
        </>
      )}
    </Screen>
  );
}
