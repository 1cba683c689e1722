import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { listMqttSources } from '@/domain/integrations/mqttSources';
import { listStoppedWebhooks } from '@/domain/integrations/webhooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';

import { MQTT_ICON } from './mqttSources';

/** Tells admins on the map, since a server may have neither mail nor push. */
export function BrokenIntegrationsNotice(): ReactNode {
  const { navigate } = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const webhooks = useRead(listStoppedWebhooks, isAdmin ? {} : null).data?.items ?? [];
  const sources = useRead(listMqttSources, isAdmin ? { query: {} } : null).data?.items ?? [];
  const [hidden, setHidden] = useState<string[]>([]);
  const source = sources.find(({ id, state }) => state === 'failing' && !hidden.includes(id));
  const broken = source ?? webhooks.find(({ id }) => !hidden.includes(id));
  if (!broken) return null;
  const { id, name } = broken;
  return (
    <Card flush edge="alarm" style={{ marginBottom: SPACE.xs }}>
      <Row gap="none">
        <ListRow
          icon={source ? MQTT_ICON : 'webhook'}
          title={source ? 'MQTT source not connected' : 'Webhook disabled'}
          detail={source ? `Nothing arrives from ${name}` : `${name} failed for 24 hours`}
          trailing={<></>}
          style={{ flex: 1 }}
          onPress={() => navigate(source ? 'MqttSource' : 'Webhook', { id })}
        />
        <IconButton
          icon="close"
          label={`Hide the ${source ? 'MQTT' : 'webhook'} notice`}
          colour="muted"
          onPress={() => setHidden([...hidden, id])}
        />
      </Row>
    </Card>
  );
}
