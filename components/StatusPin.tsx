import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { badgeOf, BADGES } from '@/domain/devices/badge';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { STATUS_INFO } from '@/domain/devices/status';
import { iconOf } from '@/domain/devices/view';
import { MINUTE } from '@/domain/time';
import { useEntity, useOpenAlerts } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useIsLive } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';

import { Icon } from './ui/Icon';

/** A device as the map draws it. Only a live status is filled in; a stored one is an outline. */
export function StatusPin({ device }: { device: DeviceProfile }): ReactNode {
  const palette = usePalette();
  const state = useEntity('states', device.id);
  const alerts = useOpenAlerts(device.id);
  const now = useNow(MINUTE);
  const live = useIsLive();
  const status = state && !device.archived ? state.status : 'offline';
  const badgeName = state ? badgeOf(device, state, alerts, now) : 'awaiting';
  const badge = badgeName && !device.archived ? BADGES[badgeName] : null;
  const filled = live && status !== 'offline';
  const words = new Set([device.archived ? 'Archived' : STATUS_INFO[status].label, badge?.label, !live && 'not live']);
  return (
    <View role="img" aria-label={[...words].filter(Boolean).join(', ')}>
      <View
        style={[
          styles.pin,
          { borderColor: palette[status] },
          filled && { backgroundColor: palette[status] },
          status === 'offline' && styles.dashed,
        ]}
      >
        <Icon name={iconOf(device)} size={20} colour={filled ? 'onStatus' : status} />
      </View>
      {badge && (
        <View style={[styles.badge, { backgroundColor: palette[badge.tone], borderColor: palette.card }]}>
          <Icon name={badge.icon} size={11} colour="onStatus" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: 36, height: 36, borderRadius: 18, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  dashed: { borderStyle: 'dashed' },
  badge: {
    position: 'absolute',
    top: -6,
    right: -7,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
