import { acknowledgeAlert, resolveAlert, snoozeAlert } from '@/domain/alerts/calls';
import type { Alert } from '@/domain/alerts/schemas';
import { SECOND, toIso } from '@/domain/time';

import { serverNow } from './clock';
import type { Edit } from './estate/replica';
import { store } from './index';
import { submit } from './queue/sender';

function shownAs(verb: string, { id, name }: Alert, patch: Partial<Alert>): { label: string; edits: Edit[] } {
  return { label: `${verb} ${name}`, edits: [{ kind: 'alerts', id, patch }] };
}

export async function acknowledge(alert: Alert): Promise<void> {
  const { id = null, display_name: name = null } = store.getState().session.me?.user ?? {};
  const patch = { state: 'acknowledged', ack_by: id, ack_by_name: name, snooze_until: null } as const;
  await submit(acknowledgeAlert, { params: { id: alert.id }, body: {} }, shownAs('Acknowledge', alert, patch));
}

/** The write carries the end time, so that time spent in the queue does not lengthen the snooze. */
export async function snooze(alert: Alert, seconds: number): Promise<void> {
  const until = toIso(serverNow() + seconds * SECOND);
  const patch = { state: 'snoozed', snooze_until: until } as const;
  await submit(snoozeAlert, { params: { id: alert.id }, body: { until } }, shownAs('Snooze', alert, patch));
}

export async function resolve(alert: Alert, note: string): Promise<void> {
  const patch = { state: 'resolved', resolved_at: toIso(serverNow()), snooze_until: null, note } as const;
  await submit(resolveAlert, { params: { id: alert.id }, body: { note } }, shownAs('Resolve', alert, patch));
}
