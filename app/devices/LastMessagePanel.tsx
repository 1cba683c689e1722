import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AsOf } from '@/components/ReadView';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { formatClock } from '@/domain/clockText';
import { getLastMessage } from '@/domain/devices/calls';
import { isUndescribed } from '@/domain/devices/channels';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { latestOf } from '@/domain/devices/view';
import { MINUTE, SECOND } from '@/domain/time';
import { useEntity } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { pointKeyAt } from '@/store/writes/devices';

import { MessageOutcome } from './MessageOutcome';

/** Asked for again and again, because a message that cannot be read changes nothing that the live socket carries. */
const ASK_EVERY = 5 * SECOND;
const FEW_KEYS = 3;

function PointKeyDialog({
  device,
  source,
  onClose,
}: {
  device: DeviceProfile;
  source: ChannelSpec;
  onClose(): void;
}): ReactNode {
  const [slot, setSlot] = useState<number>();
  const others = device.channels.filter((channel) => channel.slot !== source.slot && !channel.calculation);
  const target = others.find((channel) => channel.slot === slot);
  return (
    <ConfirmDialog
      title={`What is ${source.key}?`}
      message="Its readings, past and future, go to the channel that you choose, whose rules then watch them. If it is a measurement of its own, describe it under Edit instead."
      confirmLabel="Point it there"
      disabled={!target}
      onConfirm={() => target && pointKeyAt(device, source, target)}
      onClose={onClose}
    >
      <Select
        label="Channel"
        hint={
          target?.unit &&
          (source.unit
            ? `Values in ${source.unit} are stored in ${target.unit}.`
            : `Its values are taken to be in ${target.unit}.`)
        }
        options={others.map((channel) => ({ value: channel.slot, label: channel.label, detail: channel.unit }))}
        value={slot}
        onChange={setSlot}
      />
    </ConfirmDialog>
  );
}

/** Keys that may be another name for a channel. A maker's many fields are offered only once a channel is silent. */
function UnknownKeys({ device, now }: { device: DeviceProfile; now: number }): ReactNode {
  const [source, setSource] = useState<ChannelSpec>();
  const state = useEntity('states', device.id);
  const silent = device.channels.filter(
    (channel) => !channel.from_device && !channel.calculation && state && latestOf(device, state, channel, now)?.stale,
  );
  const successors = device.channels.filter(
    ({ from_device, quantity }) => from_device && quantity && silent.some((channel) => channel.quantity === quantity),
  );
  const undescribed = device.channels.filter(isUndescribed);
  const unknown = [...successors, ...(silent.length > 0 || undescribed.length <= FEW_KEYS ? undescribed : [])];
  return (
    <>
      {unknown.length > 0 && unknown.length < device.channels.length && (
        <Card flush edge="info">
          {unknown.map((channel) => (
            <ListRow
              key={channel.slot}
              title={`Unknown key: ${channel.key}`}
              detail="Point it at one of the device's channels"
              onPress={() => setSource(channel)}
            />
          ))}
        </Card>
      )}
      {source && <PointKeyDialog device={device} source={source} onClose={() => setSource(undefined)} />}
    </>
  );
}

/** What became of the device's last message. It draws nothing until there has been one. */
export function LastMessagePanel({ device }: { device: DeviceProfile }): ReactNode {
  const now = useNow(MINUTE);
  const mayManage = useMayManage(device);
  const spacing = useAppSelector((state) => (state.settings.lowData ? MINUTE : ASK_EVERY));
  const read = useRead(
    getLastMessage,
    { params: { id: device.id } },
    { everyMs: useIsFocused() ? spacing : undefined },
  );
  const message = read.data?.last_message;
  return (
    <>
      {message && (
        <>
          <SectionHeader title="Last message" detail={formatClock(message.at, now)} />
          <AsOf read={read} />
          <MessageOutcome message={message} />
        </>
      )}
      {mayManage && <UnknownKeys device={device} now={now} />}
    </>
  );
}
