import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { badgeOf, BADGES } from '@/domain/devices/badge';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { STATUS_INFO, type Status } from '@/domain/devices/status';
import { iconOf, type DeviceIcon } from '@/domain/devices/view';
import { MINUTE } from '@/domain/time';
import { useEntity, useOpenAlerts } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useIsLive } from '@/hooks/useSession';

import { useEdges, useFills } from './ui/colours';
import { Icon } from './ui/Icon';

interface PinProps {
  status: Status;
  icon: DeviceIcon;
  badge: (typeof BADGES)[keyof typeof BADGES] | null;
  archived: boolean;
}

/** A device as the map draws it. Only a live status is filled in; a stored one is an outline. */
export function StatusPin({ device }: { device: DeviceProfile }): ReactNode {
  const state = useEntity('states', device.id);
  const alerts = useOpenAlerts(device.id);
  const now = useNow(MINUTE);
  const status = state && !device.archived ? state.status : 'offline';
  const badgeName = state ? badgeOf(device, state, alerts, now) : 'awaiting';
  const badge = badgeName && !device.archived ? BADGES[badgeName] : null;
  return <Pin status={status} icon={iconOf(device)} badge={badge} archived={device.archived} />;
}

/** Apart, so that neither a new value nor another device that looks the same draws it again. */
const Pin = memo(function Pin({ status, icon, badge, archived }: PinProps): ReactNode {
  const [fills, edges] = [useFills(), useEdges()];
  const live = useIsLive();
  const filled = live && status !== 'offline';
  const words = new Set([archived ? 'Archived' : STATUS_INFO[status].label, badge?.label, !live && 'not live']);
  return (
    <View
      role="img"
      aria-label={[...words].filter(Boolean).join(', ')}
      style={[styles.pin, edges[status], filled && fills[status], status === 'offline' && styles.dashed]}
    >
      <Icon name={icon} size={20} colour={filled ? 'onStatus' : status} />
      {badge && (
        <View style={[styles.badge, fills[badge.tone], edges.card]}>
          <Icon name={badge.icon} size={11} colour="onStatus" />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pin: { width: 36, height: 36, borderRadius: 18, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  dashed: { borderStyle: 'dashed' },
  badge: {
    position: 'absolute',
    top: -8,
    right: -9,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
