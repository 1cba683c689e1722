import { isEqual, sortBy } from 'es-toolkit';

import { SEVERITIES, type Alert } from '@/domain/alerts/schemas';

import { replica } from './replica';

const NONE: Alert[] = [];

const open = new Map<string, Alert>();
const byDevice = new Map<string, Alert[]>();
let activeCount = 0;

function refile(id: string): void {
  const [before, latest] = [open.get(id), replica.maps.alerts.get(id)];
  const after = latest?.state === 'resolved' ? undefined : latest;
  const deviceId = (before ?? after)?.device_id;
  if (!deviceId || isEqual(before, after)) return;
  if (after) open.set(id, after);
  else open.delete(id);
  activeCount += Number(after?.state === 'active') - Number(before?.state === 'active');
  const alerts = openAlertsOf(deviceId)
    .filter((alert) => alert !== before)
    .concat(after ?? []);
  if (alerts.length === 0) byDevice.delete(deviceId);
  else byDevice.set(deviceId, sortBy(alerts, [({ severity }) => SEVERITIES.indexOf(severity), 'opened_at', 'id']));
}

replica.subscribe((change) =>
  (change === 'all' ? [...open.keys(), ...replica.maps.alerts.keys()] : change.alerts)?.forEach(refile),
);

/** A device's open alerts, worst first. The list stays the same object for as long as they do not change. */
export function openAlertsOf(deviceId: string): readonly Alert[] {
  return byDevice.get(deviceId) ?? NONE;
}

export function alertedDeviceIds(): Iterable<string> {
  return byDevice.keys();
}

/** How many alerts nobody has acknowledged or snoozed. */
export function activeAlertCount(): number {
  return activeCount;
}
