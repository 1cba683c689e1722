import type { ReactNode } from 'react';

import { listDeliveries } from '@/domain/alerts/calls';
import { WAY_INFO, type Delivery } from '@/domain/alerts/schemas';
import { formatClock } from '@/domain/clockText';
import { MINUTE } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';

import { ReadView } from '../ReadView';
import { Dialog } from '../ui/Dialog';
import { Card } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const OUTCOMES = {
  pending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'ok' },
  failed: { label: 'Failed', tone: 'alarm' },
  skipped: { label: 'Skipped', tone: 'warning' },
} as const;

const KIND_LABELS = {
  opened: 'First notice',
  escalated: 'Escalation',
  reminder: 'Reminder',
  cleared: 'Happened and cleared',
  blind: 'No data',
};

function DeliveryEntry({ delivery }: { delivery: Delivery }): ReactNode {
  const now = useNow(MINUTE);
  const { label, tone } = OUTCOMES[delivery.status];
  const lines = [
    `${KIND_LABELS[delivery.kind]} · ${formatClock(delivery.created_at, now)}`,
    delivery.reason,
    delivery.retry_at && `Next try at ${formatClock(delivery.retry_at, now)}`,
  ];
  return (
    <Card flush edge={tone}>
      <ListRow
        icon={WAY_INFO[delivery.way].icon}
        title={`${WAY_INFO[delivery.way].label} to ${delivery.user_name}`}
        detail={lines.filter(Boolean).join('\n')}
        trailing={
          <Text variant="label" colour={tone}>
            {label}
          </Text>
        }
      />
    </Card>
  );
}

export function DeliveriesDialog({ alertId, onClose }: { alertId: string; onClose(): void }): ReactNode {
  const read = useRead(listDeliveries, { params: { id: alertId } });
  return (
    <Dialog title="Deliveries" onClose={onClose}>
      <ReadView read={read}>
        {({ items, next_cursor: more }) => (
          <>
            {items.length === 0 && <Text colour="muted">No message about this alert has left the app.</Text>}
            {items.map((delivery) => (
              <DeliveryEntry key={delivery.id} delivery={delivery} />
            ))}
            {!!more && <Text variant="caption" colour="muted">{`These are the latest ${items.length}.`}</Text>}
          </>
        )}
      </ReadView>
    </Dialog>
  );
}
