import type { ReactNode } from 'react';

import { ReadView } from '@/components/ReadView';
import { Card } from '@/components/ui/Layout';
import { IconTile, ListRow, SectionHeader } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { listMqttSources } from '@/domain/integrations/mqttSources';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSavedList } from '@/hooks/useSavedList';
import { MQTT_PORT_IS_OFF, useMqttAddress } from '@/hooks/useServerAddress';

import { MQTT_ICON, stateOf } from './mqttSources';

const EMPTY = (
  <EmptyState
    icon={MQTT_ICON}
    title="No MQTT sources yet"
    text="Add your own broker, or that of your LoRaWAN server. The devices heard there then appear here, ready to add."
  />
);

export function MqttSourceList(): ReactNode {
  const { navigate } = useAppNavigation();
  const address = useMqttAddress();
  return (
    <>
      <ReadView read={useSavedList(listMqttSources)}>
        {(sources) => (
          <>
            {sources.length === 0 ? EMPTY : <SectionHeader title="Sources" detail={String(sources.length)} />}
            {sources.map((source) => (
              <Card flush key={source.id}>
                <ListRow
                  leading={<IconTile name={MQTT_ICON} colour={stateOf(source).tone} />}
                  title={source.name}
                  detail={`${stateOf(source).label} · ${source.topic}`}
                  onPress={() => navigate('MqttSource', { id: source.id })}
                />
              </Card>
            ))}
          </>
        )}
      </ReadView>
      <SectionHeader title="Without a broker" />
      <Text variant="small" colour="muted">
        {address
          ? `Devices can publish straight to ${address.host}, port ${address.port}, each with its key as the password.`
          : MQTT_PORT_IS_OFF}
      </Text>
    </>
  );
}
