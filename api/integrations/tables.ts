import type { Generated, Selectable } from 'kysely';

import type { AccountTables } from '@/api/accounts/tables';
import type { Flag } from '@/api/platform/tables';
import type { MqttSource } from '@/domain/integrations/mqttSources';
import type { WebhookDelivery } from '@/domain/integrations/webhooks';

export interface IntegrationTables {
  webhooks: {
    id: string;
    org_id: string;
    name: string;
    url: string;
    /** Not hashed, because signing needs it. No call returns it. */
    secret: string;
    channel_ids: string;
    alerts: Flag;
    batch_s: number;
    enabled: Flag;
    last_status: number | null;
    failing_since: number | null;
    /** When the last delivery used up its retries. */
    gave_up_at: number | null;
    stopped_at: number | null;
    dropped_readings: Generated<number>;
    created_at: number;
  };
  /** `channel_ids` by device, for the path of a reading. */
  webhook_channels: { device_id: string; webhook_id: string; slot: number };
  /**
   * Readings, or with that `type` changes of alerts, that are not yet delivered. It has no foreign key, so that a
   * deleted webhook's are removed a little at a time.
   */
  webhook_backlog: {
    id: string;
    webhook_id: string;
    type: Generated<'readings' | 'alerts'>;
    queued_at: number;
    reading_count: number;
    readings: string;
  };
  webhook_deliveries: Pick<WebhookDelivery, 'id' | 'webhook_id' | 'type' | 'status' | 'reading_count'> & {
    backlog_ids: string;
    attempts: string;
    /** Null once the delivery is over. */
    retry_at: number | null;
    created_at: number;
  };
  integration_keys: AccountTables['api_tokens'];
  mqtt_sources: Omit<MqttSource, 'enabled' | 'has_password' | 'last_message_at'> & {
    /** Not hashed, because the broker asks for it. No call returns it. */
    password: string;
    enabled: Flag;
    /** Counts edits, after each of which the source connects anew. */
    version: Generated<number>;
    /** What the broker's lasting session holds, to be dropped when the topic changes. */
    subscribed_filter: string | null;
    last_message_at: number | null;
    /** The process that subscribes, where several share the database. */
    holder: string | null;
    leased_until: Generated<number>;
    created_at: number;
  };
  unknown_devices: {
    id: string;
    org_id: string;
    external_id: string;
    name: string;
    lat: number | null;
    lon: number | null;
    expected_interval_s: number;
    /** The newest reading under each key that it has sent. */
    readings: string;
    last_seen_at: number;
  };
}

export type WebhookRow = Selectable<IntegrationTables['webhooks']>;
export type DeliveryRow = IntegrationTables['webhook_deliveries'];
export type MqttSourceRow = Selectable<IntegrationTables['mqtt_sources']>;
