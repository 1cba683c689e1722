import { minBy } from 'es-toolkit';

import { SEVERITIES, SEVERITY_TONES, type Alert } from '@/domain/alerts/schemas';

import { replica } from './estate/replica';
import { store } from './index';
import { toastShown } from './toasts';

/** The `widget` way: a toast whenever alerts become active while the app is open. Returns how to stop. */
export function toastActiveAlerts(): () => void {
  const isToasted = (alert: Alert): boolean => alert.widget && alert.state === 'active';
  const activeIds = (): Set<string> | undefined =>
    replica.loaded ? new Set([...replica.maps.alerts.values()].filter(isToasted).map(({ id }) => id)) : undefined;
  let known = activeIds();

  return replica.subscribe((change) => {
    if (change !== 'all' && !change.alerts) return;
    const before = known;
    known = activeIds();
    // What was already wrong when the app opened is for the tab's badge to show.
    if (!before || !known) return;
    const fresh = [...known].flatMap((id) => (before.has(id) ? [] : (replica.maps.alerts.get(id) ?? [])));
    const worst = minBy(fresh, ({ severity }) => SEVERITIES.indexOf(severity));
    if (!worst) return;
    const where = replica.maps.devices.get(worst.device_id)?.name ?? 'a new device';
    const others = fresh.length > 1 ? `, and ${fresh.length - 1} more` : '';
    store.dispatch(toastShown(`${worst.name}: ${where}${others}`, SEVERITY_TONES[worst.severity]));
  });
}
