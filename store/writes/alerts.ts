import { acknowledgeAlert, acknowledgeAlerts, resolveAlert, snoozeAlert } from '@/domain/alerts/calls';
import type { Alert } from '@/domain/alerts/schemas';
import { countOf } from '@/domain/measures/format';
import { SECOND, toIso } from '@/domain/time';

import type { Edit } from '../estate/replica';
import { store } from '../index';
import { submit } from '../queue/sender';
import { serverNow } from '../server/clock';

function shownAs(verb: string, { id, name }: Alert, patch: Partial<Alert>): { label: string; edits: Edit[] } {
  return { label: `${verb} ${name}`, edits: [{ kind: 'alerts', id, patch }] };
}

function ownName(): string | null {
  return store.getState().session.me?.user.display_name ?? null;
}

function acknowledgement(): Partial<Alert> {
  const ownId = store.getState().session.me?.user.id ?? null;
  return { state: 'acknowledged', ack_by: ownId, ack_by_name: ownName(), snooze_until: null };
}

export async function acknowledge(alert: Alert): Promise<void> {
  await submit(
    acknowledgeAlert,
    { params: { id: alert.id }, body: {} },
    shownAs('Acknowledge', alert, acknowledgement()),
  );
}

export async function acknowledgeAll(alerts: Alert[]): Promise<void> {
  const ids = alerts.map(({ id }) => id);
  const patch = acknowledgement();
  const edits = ids.map((id): Edit => ({ kind: 'alerts', id, patch }));
  await submit(acknowledgeAlerts, { body: { ids } }, { label: `Acknowledge ${countOf(ids.length, 'alert')}`, edits });
}

/** The write carries the end time, so that time spent in the queue does not lengthen the snooze. */
export async function snooze(alert: Alert, seconds: number): Promise<void> {
  const until = toIso(serverNow() + seconds * SECOND);
  const patch = { state: 'snoozed', snooze_until: until, responded_by_name: ownName() } as const;
  await submit(snoozeAlert, { params: { id: alert.id }, body: { until } }, shownAs('Snooze', alert, patch));
}

export async function resolve(alert: Alert, note: string): Promise<void> {
  const patch = {
    state: 'resolved',
    resolved_at: toIso(serverNow()),
    snooze_until: null,
    responded_by_name: ownName(),
    note,
  } as const;
  await submit(resolveAlert, { params: { id: alert.id }, body: { note } }, shownAs('Resolve', alert, patch));
}
