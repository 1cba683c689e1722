import { useState, type ReactNode } from 'react';

import { ReadView } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { TONE_ICONS } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatClock, formatTime } from '@/domain/clockText';
import { listWebhookDeliveries, type WebhookDelivery } from '@/domain/integrations/webhooks';
import { countOf } from '@/domain/measures/format';
import { useRead } from '@/hooks/useRead';
import { serverNow } from '@/store/server/clock';

const [FIRST_SHOWN, MOST_SHOWN] = [20, 200];

const LOOKS = {
  pending: { label: 'Sending', tone: 'info' },
  ok: { label: 'Delivered', tone: 'ok' },
  failed: { label: 'Failed', tone: 'alarm' },
} as const;

const toTheSecond = (time: string): string => formatTime(time, 'clockWithSeconds');

function DeliveryCard({ delivery }: { delivery: WebhookDelivery }): ReactNode {
  const { type, retries, attempts, retry_at: retryAt } = delivery;
  const { label, tone } = LOOKS[delivery.status];
  return (
    <Card edge={tone} gap="xs">
      <Row gap="xs">
        <Icon name={TONE_ICONS[tone]} size={16} colour={tone} />
        <Text variant="label" colour={tone}>
          {retries > 0 && !retryAt ? `${label} after ${countOf(retries, 'retry', 'retries')}` : label}
        </Text>
      </Row>
      <Text variant="small">
        {type === 'test' ? 'Test' : countOf(delivery.reading_count, type === 'alerts' ? 'alert' : 'reading')} ·{' '}
        {formatClock(delivery.created_at, serverNow())}
      </Text>
      {attempts.map(({ at, status, error, duration_ms: took }, index) => (
        <Text key={index} variant="caption" colour="muted">
          {[
            index === 0 ? 'First try' : `Retry ${index}`,
            toTheSecond(at),
            error ?? `HTTP ${status}`,
            `${took} ms`,
          ].join(' · ')}
        </Text>
      ))}
      {!!retryAt && attempts.length > 0 && <Text variant="caption">Next try at {toTheSecond(retryAt)}</Text>}
    </Card>
  );
}

export function DeliveryLog({ webhookId }: { webhookId: string }): ReactNode {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const read = useRead(
    listWebhookDeliveries,
    { params: { id: webhookId }, query: { limit } },
    { cache: `deliveries ${webhookId}` },
  );
  return (
    <>
      <SectionHeader title="Delivery log" />
      <ReadView read={read}>
        {({ items, next_cursor: more }) => (
          <>
            {items.map((delivery) => (
              <DeliveryCard key={delivery.id} delivery={delivery} />
            ))}
            {items.length === 0 && (
              <Text variant="small" colour="muted">
                Nothing has been sent yet. Send a test, or wait for the next reading or alert.
              </Text>
            )}
            {!!more && limit < MOST_SHOWN && (
              <Button kind="secondary" label="Show earlier deliveries" onPress={() => setLimit(MOST_SHOWN)} />
            )}
          </>
        )}
      </ReadView>
    </>
  );
}
