import { minBy } from 'es-toolkit';

import { SEVERITIES, SEVERITY_TONES, type Alert } from '@/domain/alerts/schemas';

import { replica } from '../estate/replica';
import { store } from '../index';
import { toastShown } from './slice';

function toastedAmong(ids: string[]): Alert[] {
  return ids
    .flatMap((id) => replica.maps.alerts.get(id) ?? [])
    .filter((alert) => alert.widget && alert.state === 'active');
}

/** The `widget` way: a toast whenever alerts become active while the app is open. Returns how to stop. */
export function toastActiveAlerts(): () => void {
  const activeIds = (): Set<string> | undefined =>
    replica.loaded ? new Set(toastedAmong([...replica.maps.alerts.keys()]).map(({ id }) => id)) : undefined;
  let known = activeIds();

  return replica.subscribe((change) => {
    const changed = change === 'all' ? [...replica.maps.alerts.keys()] : (change.alerts ?? []);
    const toasted = toastedAmong(changed);
    // What was already wrong when the app opened is for the tab's badge to show.
    const fresh = toasted.filter(({ id }) => known?.has(id) === false);
    if (change === 'all') known = activeIds();
    else {
      for (const id of changed) known?.delete(id);
      for (const { id } of toasted) known?.add(id);
    }
    const worst = minBy(fresh, ({ severity }) => SEVERITIES.indexOf(severity));
    if (!worst) return;
    const where = replica.maps.devices.get(worst.device_id)?.name ?? 'a new device';
    const others = fresh.length > 1 ? `, and ${fresh.length - 1} more` : '';
    store.dispatch(toastShown(`${worst.name}: ${where}${others}`, SEVERITY_TONES[worst.severity]));
  });
}
