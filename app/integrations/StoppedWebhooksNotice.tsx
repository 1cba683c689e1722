import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { listStoppedWebhooks } from '@/domain/integrations/webhooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';

/** Tells admins on the map, since a server may have neither mail nor push. */
export function StoppedWebhooksNotice(): ReactNode {
  const { navigate } = useAppNavigation();
  const stopped = useRead(listStoppedWebhooks, useHasRole('admin') ? {} : null).data?.items;
  const [hidden, setHidden] = useState<string[]>([]);
  const webhook = stopped?.find(({ id }) => !hidden.includes(id));
  if (!webhook) return null;
  return (
    <Card flush edge="alarm" style={{ marginBottom: SPACE.xs }}>
      <Row gap="none">
        <ListRow
          icon="webhook"
          title="Webhook disabled"
          detail={`${webhook.name} failed for 24 hours`}
          trailing={<></>}
          style={{ flex: 1 }}
          onPress={() => navigate('Webhook', { id: webhook.id })}
        />
        <IconButton
          icon="close"
          label="Hide the webhook notice"
          colour="muted"
          onPress={() => setHidden([...hidden, webhook.id])}
        />
      </Row>
    </Card>
  );
}
