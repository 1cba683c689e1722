import { memo, type ComponentProps, type ReactNode } from 'react';

import type { Palette } from '@/constants/theme';
import { SEVERITY_TONES } from '@/domain/alerts/schemas';
import { badgeOf, BADGES } from '@/domain/devices/badge';
import { channelIdOf } from '@/domain/devices/channelId';
import { DEVICE_TYPES, type ChannelSpec, type DeviceProfile } from '@/domain/devices/schemas';
import { formatLatest, latestOf } from '@/domain/devices/view';
import { formatAge } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity, useIsPending, useOpenAlerts } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useUnits, useValuesAreCurrent } from '@/hooks/useSession';

import { StatusPin } from './StatusPin';
import { Column } from './ui/Layout';
import { ListRow } from './ui/ListRow';
import { Text } from './ui/Text';

export interface ShownValue {
  text: string;
  /** That of the worst alert on the channel; muted when stale. */
  colour: keyof Palette;
  /** Set when it must be shown: the value is stale, or a newer one may be on its way. */
  age: string | undefined;
  stale: boolean;
}

/** A channel's latest value in the user's units, kept current. */
export function useShownValue(device: DeviceProfile, channel: ChannelSpec): ShownValue {
  const state = useEntity('states', device.id);
  const alert = useOpenAlerts(device.id).find((open) => open.channel_id === channelIdOf(device.id, channel.slot));
  const now = useNow();
  const units = useUnits();
  const isCurrent = useValuesAreCurrent();
  const latest = state && latestOf(device, state, channel, now);
  if (!latest) return { text: '—', colour: 'muted', age: undefined, stale: false };
  const colour = alert ? SEVERITY_TONES[alert.severity] : latest.stale ? 'muted' : 'text';
  // The alert can arrive before the value that raised it.
  const isOvertaken = !isCurrent && alert && latest.at < Date.parse(alert.started_at ?? alert.opened_at);
  return {
    text: formatLatest(latest, channel, units),
    colour: isOvertaken ? 'muted' : colour,
    age: latest.stale || !isCurrent ? `${formatAge(now - latest.at)} ago` : undefined,
    stale: latest.stale,
  };
}

function TrailingValue({ device, channel }: { device: DeviceProfile; channel: ChannelSpec }): ReactNode {
  return <ValueWithAge {...useShownValue(device, channel)} />;
}

export function ValueWithAge({ text, colour, age }: ShownValue): ReactNode {
  const value = (
    <Text variant="value" colour={colour}>
      {text}
    </Text>
  );
  if (!age) return value;
  return (
    <Column gap="none" style={{ alignItems: 'flex-end' }}>
      {value}
      <Text variant="caption" colour="muted">
        {age}
      </Text>
    </Column>
  );
}

interface DeviceRowProps extends Partial<ComponentProps<typeof ListRow>> {
  device: DeviceProfile;
  /** The channel to show and name, in place of the main one. */
  channel?: ChannelSpec;
  showSite?: boolean;
}

/** A live row with a device's problem and its main value, or the value in breach. It opens Device Detail. */
export const DeviceRow = memo(function DeviceRow({
  device,
  channel: chosen,
  showSite,
  ...row
}: DeviceRowProps): ReactNode {
  const navigation = useAppNavigation();
  const site = useEntity('sites', device.site_id);
  const state = useEntity('states', device.id);
  const alerts = useOpenAlerts(device.id);
  const now = useNow();
  const pending = [useIsPending(device.id), useIsPending(alerts[0]?.id ?? '')].includes(true);
  const badge = state && badgeOf(device, state, alerts, now);
  const channel =
    chosen ??
    device.channels.find(({ slot }) => channelIdOf(device.id, slot) === alerts[0]?.channel_id) ??
    device.channels[0];
  const isNamedByAlert = badge === 'alarm' || badge === 'warning' || badge === alerts[0]?.condition;
  const remark = device.archived ? 'Archived' : badge && !isNamedByAlert && BADGES[badge].label;
  const detail = [
    chosen?.label,
    alerts[0]?.name ?? (!remark && !chosen && DEVICE_TYPES[device.type].label),
    remark,
    pending && 'pending',
    showSite ? site?.name : state?.last_seen_at && `seen ${formatAge(now - state.last_seen_at)} ago`,
  ];
  return (
    <ListRow
      title={device.name}
      detail={detail.filter(Boolean).join(' · ')}
      leading={<StatusPin device={device} />}
      trailing={channel ? <TrailingValue device={device} channel={channel} /> : null}
      onPress={() => navigation.navigate('DeviceDetail', { id: device.id })}
      {...row}
    />
  );
});
