import { groupBy } from 'es-toolkit';

import type { BulkInsert, BulkValue, Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import { appendReadings } from '@/api/readings/append';
import { freshFor } from '@/domain/devices/status';
import { advance, nextDeadline } from '@/domain/monitor/deadlines';
import { isBlind, type MonitorConfig, type MonitorState } from '@/domain/monitor/state';

import { recordAlertEvents } from './alertEvents';
import { noteSavedState } from './lockedStates';
import type { DeviceMonitor } from './types';
import { queueForWebhooks } from './webhookQueue';

export const DEVICE_CHECK = 'device.check';

export const UPSERT_STATES: BulkInsert = {
  table: 'device_states',
  columns: {
    device_id: 'text',
    config_stamp: 'bigint',
    version: 'bigint',
    state: 'text',
    tail: 'bytea',
    saved_at: 'bigint',
    ok_until: 'bigint',
  },
  onConflict: `on conflict (device_id) do update
    set config_stamp = excluded.config_stamp, version = excluded.version, state = excluded.state, tail = excluded.tail,
      saved_at = excluded.saved_at, ok_until = excluded.ok_until`,
};

const UPSERT_STATUS_CHANGES: BulkInsert = {
  table: 'status_changes',
  columns: { device_id: 'text', at: 'bigint', org_id: 'text', status: 'text', alert_level: 'text' },
  onConflict: 'on conflict (device_id, at) do update set status = excluded.status, alert_level = excluded.alert_level',
};

function recordStatusChanges(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  const values = monitors.flatMap(({ config, events }) => {
    const lastAtEachTime = new Map(events.filter((event) => event.type === 'status').map((event) => [event.at, event]));
    return [...lastAtEachTime.values()].flatMap((event) => [
      config.id,
      event.at,
      config.org_id,
      event.status,
      event.alert_level,
    ]);
  });
  return tx.bulkInsert(UPSERT_STATUS_CHANGES, values);
}

/** A check is only ever moved earlier. One that comes too soon finds nothing to do and sets the next. */
function scheduleChecks(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  const checks = [];
  for (const monitor of monitors) {
    const deadline = nextDeadline(monitor, tx);
    if (deadline >= (monitor.state.check_at ?? Infinity)) continue;
    monitor.state.check_at = deadline;
    checks.push({ key: monitor.config.id, due_at: deadline });
  }
  return scheduleJobs(tx, DEVICE_CHECK, checks);
}

function okUntil(state: MonitorState, config: MonitorConfig): number {
  if (state.last_seen_at === null || state.alert_level !== 'ok' || isBlind(state)) return 0;
  return state.last_seen_at + freshFor(config.expected_interval_s);
}

function writeStates(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  const values: BulkValue[] = [];
  for (const { config, version, state, tail } of monitors) {
    values.push(config.id, config.stamp, version + 1, JSON.stringify(state), tail, tx.now, okUntil(state, config));
    noteSavedState({ device_id: config.id, config_stamp: config.stamp, version: version + 1, state, tail });
  }
  return tx.bulkInsert(UPSERT_STATES, values);
}

function announce(tx: Tx, monitors: DeviceMonitor[]): void {
  for (const [orgId, own] of Object.entries(groupBy(monitors, ({ config }) => config.org_id))) {
    const urgent: string[] = [];
    const routine: string[] = [];
    for (const { config, state, events, accepted, before } of own) {
      if (events.length > 0 || before.blind !== isBlind(state)) urgent.push(config.id);
      else if (accepted.length > 0 || before.last_seen_at !== state.last_seen_at) routine.push(config.id);
    }
    tx.announce({ topic: 'statuses', org_id: orgId, ids: urgent });
    tx.announce({ topic: 'states', org_id: orgId, ids: routine });
  }
}

/** The second half of the path of a reading, shared with timers and edits. Sockets hear of it after the commit. */
export async function saveMonitors(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  for (const monitor of monitors) advance(monitor, tx);
  const eventful = monitors.filter(({ events }) => events.length > 0);
  await appendReadings(tx, monitors);
  await scheduleChecks(tx, monitors);
  await writeStates(tx, monitors);
  await recordStatusChanges(tx, eventful);
  await recordAlertEvents(tx, eventful);
  await queueForWebhooks(tx, monitors);
  announce(tx, monitors);
}
