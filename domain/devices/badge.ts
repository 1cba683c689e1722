import type { Alert } from '../alerts/schemas';
import type { DeviceProfile, DeviceState } from './schemas';
import { STATUS_INFO } from './status';
import { inMaintenance } from './view';

/** The small mark on a pin, which tells its state by shape as well as by colour. */
export const BADGES = {
  alarm: { ...STATUS_INFO.alarm, tone: 'alarm' },
  warning: { ...STATUS_INFO.warning, tone: 'warning' },
  offline: { ...STATUS_INFO.offline, tone: 'offline' },
  acknowledged: { label: 'Acknowledged', icon: 'check-bold', tone: 'info' },
  snoozed: { label: 'Snoozed', icon: 'bell-sleep', tone: 'info' },
  maintenance: { label: 'In maintenance', icon: 'wrench', tone: 'info' },
  no_data: { label: 'No data', icon: 'eye-off', tone: 'warning' },
  awaiting: { label: 'Awaiting first reading', icon: 'timer-sand', tone: 'offline' },
} as const;
export type Badge = keyof typeof BADGES;

export function badgeOf(
  device: Pick<DeviceProfile, 'maintenance_until'>,
  state: Pick<DeviceState, 'status' | 'alert_level' | 'blind' | 'last_seen_at'>,
  openAlerts: readonly Pick<Alert, 'state' | 'severity'>[],
  now: number,
): Badge | null {
  if (inMaintenance(device, now)) return 'maintenance';
  if (state.last_seen_at === null) return 'awaiting';
  if (state.status === 'offline') return state.alert_level === 'alarm' ? 'alarm' : 'offline';
  const colouring = openAlerts.filter(({ severity }) => severity !== 'info');
  const attended = colouring.length > 0 && colouring.every((alert) => alert.state !== 'active');
  if (state.status !== 'ok' && !attended) return state.status;
  if (state.blind) return 'no_data';
  if (state.status === 'ok') return null;
  return colouring.some((alert) => alert.state === 'snoozed') ? 'snoozed' : 'acknowledged';
}
