import { uniqBy } from 'es-toolkit';

import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import { found, inScope, type Scope } from '@/api/platform/scope';
import { MAX_CHANNEL_KEY_LENGTH } from '@/domain/devices/schemas';
import type { MessageDetail } from '@/domain/messages/calls';
import { withoutSecrets } from '@/domain/messages/redact';
import type { MonitorState } from '@/domain/monitor/state';
import type { IngestResult, LastMessage } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

import type { DeviceMonitor } from './monitor/types';

const MAX_LISTED = 200;

const UPSERT_DETAILS: BulkInsert = {
  table: 'last_messages',
  columns: { device_id: 'text', detail: 'text' },
  onConflict: 'on conflict (device_id) do update set detail = excluded.detail',
};

export interface ReceivedMessage {
  message: DecodedMessage;
  result: IngestResult;
}

type Detail = MessageDetail & Pick<LastMessage, 'rejected'>;

function detailOf({ message: { text, simulated, ignored = [] }, result }: ReceivedMessage): Detail {
  return {
    text: text && withoutSecrets(text),
    simulated,
    ignored: uniqBy(ignored, ({ field }) => field)
      .slice(0, MAX_LISTED)
      .map(({ field, reason }) => ({ field: field.slice(0, MAX_CHANNEL_KEY_LENGTH), reason })),
    rejected: uniqBy(result.rejected, ({ channel, reason }) => `${channel} ${reason}`).slice(0, MAX_LISTED),
  };
}

/** A device's state holds only the counts, because every reading and every map reads it. The rest has a table. */
export function recordLastMessages(tx: Tx, receipts: Map<DeviceMonitor, ReceivedMessage>): Promise<void> {
  const values: string[] = [];
  for (const [{ config, state }, receipt] of receipts) {
    const { accepted, duplicates, rejected } = receipt.result;
    state.last_message = { at: tx.now, accepted, duplicates, rejected_count: rejected.length, rejected: [] };
    if (receipt.message.text === undefined && rejected.length === 0) continue;
    state.last_message.has_detail = true;
    values.push(config.id, JSON.stringify(detailOf(receipt)));
  }
  return tx.bulkInsert(UPSERT_DETAILS, values);
}

export async function readLastMessage(db: Db, scope: Scope, id: string): Promise<(LastMessage & MessageDetail) | null> {
  const row = await db
    .selectFrom('devices')
    .innerJoin('device_states', 'device_states.device_id', 'id')
    .leftJoin('last_messages', 'last_messages.device_id', 'id')
    .select(['org_id', 'state', 'detail'])
    .where(inScope(scope, 'devices'))
    .where('id', '=', id)
    .executeTakeFirst();
  const { org_id: owner, state, detail } = found(row, 'device');
  const summary = (JSON.parse(state) as MonitorState).last_message;
  if (!summary?.has_detail || !detail) return summary ?? null;
  const { text, ...lists } = JSON.parse(detail) as Detail;
  // A message can name gateways and networks, which sharing a site does not give away.
  return { ...summary, ...lists, text: owner === scope.org_id && scope.role !== 'viewer' ? text : undefined };
}
