import { minBy, uniqBy } from 'es-toolkit';

import { parseChannels } from '@/api/fleet/load';
import type { Db } from '@/api/platform/database/types';
import type { AlertState } from '@/domain/alerts/schemas';
import { freshFor } from '@/domain/devices/status';
import type { MonitorState, OnlyWhile, ResolveCause } from '@/domain/monitor/state';
import type { Subject } from '@/domain/notifications/wording';

export interface MessageSubject extends Subject {
  /** This and the alert's other fields are null for a rule that has gone blind. */
  alert_id: string | null;
  state: AlertState | null;
  resolve_cause: ResolveCause | null;
  maintenance_until: number | null;
}

/** What a message is about, as it stands now. What is still open comes first. */
export async function loadSubjects(db: Db, message: { id: string; created_at: number }): Promise<MessageSubject[]> {
  const rows = await db
    .selectFrom('message_subjects')
    .innerJoin('rules', 'rules.id', 'message_subjects.rule_id')
    .innerJoin('devices', 'devices.id', 'rules.device_id')
    .innerJoin('device_states', 'device_states.device_id', 'devices.id')
    .innerJoin('sites', 'sites.id', 'devices.site_id')
    .leftJoin('alerts', 'alerts.id', 'message_subjects.alert_id')
    .select(['rules.id', 'rules.org_id', 'rules.device_id', 'rules.slot', 'only_while'])
    .select(['rules.name', 'rules.condition', 'rules.severity'])
    .select(({ fn }) => fn.coalesce('alerts.threshold', 'rules.threshold').as('threshold'))
    .select(['devices.name as device_name', 'channels', 'expected_interval_s', 'maintenance_until'])
    .select(['device_states.state as monitor', 'site_id', 'sites.name as site_name', 'sites.timezone'])
    .select(['alert_id', 'alerts.state', 'alerts.value', 'started_at', 'resolved_at', 'resolve_cause'])
    .where('message_id', '=', message.id)
    .orderBy((row) => row('resolved_at', 'is not', null))
    .orderBy('devices.name')
    .orderBy('opened_at')
    .orderBy('rules.name')
    .execute();
  return uniqBy(rows, (row) => row.alert_id ?? row.id).map((row) => {
    const { values, times } = JSON.parse(row.monitor) as MonitorState;
    // A rule goes blind by either of its channels, and the message names the one that went stale.
    const other = row.alert_id ? null : (JSON.parse(row.only_while ?? 'null') as OnlyWhile | null);
    const channel = minBy(
      parseChannels(row.channels).filter(({ slot }) => slot === row.slot || slot === other?.slot),
      ({ slot, expected_interval_s: interval }) => (times[slot] ?? 0) + freshFor(interval ?? row.expected_interval_s),
    );
    const latest = channel ? (values[channel.slot] ?? null) : null;
    return Object.assign(row, { channel, latest, started_at: row.started_at ?? message.created_at });
  });
}
