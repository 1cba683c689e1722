import { useState, type ReactNode } from 'react';

import { AlertCard } from '@/components/AlertCard';
import { Sparkline } from '@/components/graphs/Sparkline';
import { StatusPin } from '@/components/StatusPin';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { ValueTiles } from '@/components/ValueTile';
import { watchedChannel } from '@/domain/alerts/describe';
import { formatClock } from '@/domain/clockText';
import { BADGES } from '@/domain/devices/badge';
import { channelIdOf } from '@/domain/devices/channelId';
import { DEVICE_TYPES, type ChannelSpec, type DeviceProfile } from '@/domain/devices/schemas';
import { inMaintenance, positionOf } from '@/domain/devices/view';
import { formatAge } from '@/domain/measures/format';
import type { Site } from '@/domain/sites/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity, useOpenAlerts } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useNow } from '@/hooks/useNow';
import { useDistanceTo } from '@/hooks/useOwnPosition';

import { BlindRulesNotice } from '../../devices/BlindRulesNotice';
import { MatchFieldsNotice } from '../../devices/MatchFieldsNotice';
import { DetailSheet, type SheetActions } from './DetailSheet';
import { DirectionsButton } from './DirectionsButton';

/** The latest values, and the last day of the one that was tapped: at first the one in breach, else the main one. */
function Readings({ device, inBreach }: { device: DeviceProfile; inBreach: ChannelSpec | undefined }): ReactNode {
  const { channels } = device;
  const [slot, setSlot] = useState(inBreach?.slot);
  const graphed = channels.find((channel) => channel.slot === slot) ?? channels[0];
  return (
    <>
      <ValueTiles
        sunken
        device={device}
        selected={channels.length > 1 ? graphed : undefined}
        onSelect={(channel) => setSlot(channel.slot)}
      />
      <Sparkline channelId={channelIdOf(device.id, graphed.slot)} />
    </>
  );
}

export function DeviceSheet({
  device,
  site,
  onShow,
  onMove,
  onClose,
}: SheetActions & { device: DeviceProfile; site: Site }): ReactNode {
  const navigation = useAppNavigation();
  const state = useEntity('states', device.id);
  const alerts = useOpenAlerts(device.id);
  const mayManage = useMayManage(device);
  const now = useNow();
  const position = positionOf(device, state, site);
  const distance = useDistanceTo(position);
  const { id, maintenance_until: maintenanceEnd } = device;
  const seenAt = state?.last_seen_at;
  const seen = seenAt ? `seen ${formatAge(now - seenAt)} ago` : BADGES.awaiting.label;
  const isOffline = state?.status === 'offline';
  const firstUnattended = alerts.find((alert) => alert.state === 'active');
  return (
    <DetailSheet
      title={device.name}
      detail={[site.name, DEVICE_TYPES[device.type].label, seen, distance].filter(Boolean).join(' · ')}
      leading={<StatusPin device={device} />}
      actions={[
        { label: 'Show its site', icon: 'map-marker-radius', onPress: () => onShow({ kind: 'site', id: site.id }) },
        mayManage && !state?.fix && { label: 'Move pin', icon: 'cursor-move', onPress: onMove },
        mayManage && {
          label: 'Edit device',
          icon: 'pencil',
          onPress: () => navigation.navigate('DeviceEditor', { id }),
        },
      ]}
      onClose={onClose}
    >
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} leading={alert === firstUnattended} />
      ))}
      {maintenanceEnd !== null && inMaintenance(device, now) && (
        <Notice text={`In maintenance until ${formatClock(maintenanceEnd, now)}`} />
      )}
      {isOffline && !!seenAt && !alerts.some(({ condition }) => condition === 'offline') && (
        <Notice tone="offline" text={`Not reporting since ${formatClock(seenAt, now)}`} />
      )}
      {!isOffline && state?.blind && <BlindRulesNotice device={device} />}
      <MatchFieldsNotice device={device} />
      {!!seenAt && device.channels.length > 0 && (
        <Readings device={device} inBreach={watchedChannel(device, alerts[0]?.channel_id ?? null)} />
      )}
      {!seenAt && mayManage && (
        <Button
          icon="code-braces"
          label="Connect the device"
          onPress={() => navigation.navigate('DeviceKey', { id })}
        />
      )}
      <Row wrap>
        <DirectionsButton position={position} />
        <Button
          fill
          kind="secondary"
          icon="chart-line"
          label="Device detail"
          onPress={() => navigation.navigate('DeviceDetail', { id })}
        />
      </Row>
    </DetailSheet>
  );
}
