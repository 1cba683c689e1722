import { groupBy, isEqual, sortBy } from 'es-toolkit';

import { SEVERITIES, type Alert } from '@/domain/alerts/schemas';

import { replica } from './replica';

const NONE: Alert[] = [];

let index = { revision: -1, active: 0, byDevice: {} as Record<string, Alert[]> };

function currentIndex(): typeof index {
  if (index.revision === replica.revisions.alerts) return index;
  const open = [...replica.maps.alerts.values()].filter(({ state }) => state !== 'resolved');
  const byDevice = groupBy(
    sortBy(open, [({ severity }) => SEVERITIES.indexOf(severity), 'opened_at']),
    (alert) => alert.device_id,
  );
  for (const id of Object.keys(byDevice))
    if (isEqual(byDevice[id], index.byDevice[id])) byDevice[id] = index.byDevice[id];
  return (index = {
    revision: replica.revisions.alerts,
    active: open.filter(({ state }) => state === 'active').length,
    byDevice,
  });
}

/** A device's open alerts, worst first. The list stays the same object for as long as they do not change. */
export function openAlertsOf(deviceId: string): readonly Alert[] {
  return currentIndex().byDevice[deviceId] ?? NONE;
}

/** How many alerts nobody has acknowledged or snoozed. */
export function activeAlertCount(): number {
  return currentIndex().active;
}
