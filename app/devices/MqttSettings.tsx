import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { MQTT_PORT_IS_OFF, useMqttAddress } from '@/hooks/useServerAddress';

import { SettingsCard } from './SettingsCard';

const OWN_BROKER = 'If the device already publishes to a broker of yours, add that broker under More, Integrations.';

export function MqttSettings({ deviceKey }: { deviceKey: string }): ReactNode {
  const address = useMqttAddress();
  if (!address) return <Notice text={`${MQTT_PORT_IS_OFF} ${OWN_BROKER}`} />;
  return (
    <>
      <Text variant="small" colour="muted">
        Enter these in the device’s MQTT settings, and choose QoS 1 if it is offered. Any topic will do, and each field
        becomes a channel. {OWN_BROKER}
      </Text>
      <SettingsCard
        fields={[
          ['Host', address.host],
          ['Port', String(address.port)],
          ['TLS', address.tls ? 'On' : 'Off'],
          ['Username', 'device'],
          ['Password', deviceKey],
        ]}
      />
    </>
  );
}
