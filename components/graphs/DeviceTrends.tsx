import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { channelIdOf } from '@/domain/devices/channelId';
import type { DeviceProfile } from '@/domain/devices/schemas';
import type { Range } from '@/domain/graphs/ranges';
import { MAX_LINES, PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenAlerts } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useHasRole } from '@/hooks/useSession';

import { MarksDialog } from '../marks/MarksDialog';
import { ReadView } from '../ReadView';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { Card, Column, Row } from '../ui/Layout';
import { SectionHeader } from '../ui/ListRow';
import { MultiSelect } from '../ui/Select';
import { Text } from '../ui/Text';
import { EventRow } from './EventRow';
import { RangedGraph } from './RangedGraph';
import { useDeviceEvents } from './useDeviceEvents';

const MOST_CHIPS = 8;
const EVENTS_AT_FIRST = 5;
const EVENTS_IN_A_STEP = 25;

interface TrendProps {
  device: DeviceProfile;
  /** The channel to start with, in place of the one in breach or the main one. */
  channelId?: string;
  range: Range;
  onRange(range: Range): void;
}

function Trend({ device, channelId, range, onRange }: TrendProps): ReactNode {
  const [marking, setMarking] = useState(false);
  const alerts = useOpenAlerts(device.id);
  // Chosen once, so that the graph stays as it is when an alert opens or resolves.
  const [picked, setPicked] = useState(() =>
    channelId ? [channelId] : alerts.flatMap((alert) => alert.channel_id ?? []).slice(0, 1),
  );
  const options = device.channels.map(({ slot, label, key }) => ({
    value: channelIdOf(device.id, slot),
    label: label || key,
  }));
  const stillThere = picked.filter((id) => options.some(({ value }) => value === id)).slice(-MAX_LINES);
  const shown = stillThere.length > 0 ? stillThere : [options[0].value];
  const sole = device.channels.find(({ slot }) => shown.join() === channelIdOf(device.id, slot));
  const setMarks = useMayManage(device) && sole?.kind === 'gauge' && (
    <Button kind="quiet" icon="arrow-expand-vertical" label="Set marks" onPress={() => setMarking(true)} />
  );
  return (
    <>
      <SectionHeader title="Trend" action={setMarks} />
      {marking && sole && <MarksDialog device={device} channel={sole} onClose={() => setMarking(false)} />}
      <RangedGraph plot={{ ...PLOT_DEFAULTS, channel_ids: shown, range }} onRange={onRange} />
      {options.length > MOST_CHIPS && (
        <MultiSelect label="Channels on the graph" options={options} value={shown} onChange={setPicked} />
      )}
      {options.length > 1 && options.length <= MOST_CHIPS && (
        <Row wrap style={{ rowGap: 0 }}>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              name={`Graph ${label}`}
              selected={shown.includes(value)}
              onPress={() => setPicked(xor(shown, [value]))}
            />
          ))}
        </Row>
      )}
    </>
  );
}

function Events({ deviceId }: { deviceId: string }): ReactNode {
  const navigation = useAppNavigation();
  const read = useDeviceEvents(deviceId);
  const [count, setCount] = useState(EVENTS_AT_FIRST);
  const add = useHasRole('operator') && (
    <Button
      kind="quiet"
      icon="plus"
      label="Add event"
      onPress={() => navigation.navigate('EventEditor', { deviceIds: deviceId })}
    />
  );
  return (
    <>
      <SectionHeader title="Events" action={add} />
      <ReadView read={read}>
        {(events) =>
          events.length === 0 ? (
            <Text variant="small" colour="muted">
              No events yet. Irrigation, spraying and other work noted here is marked on this device’s graphs.
            </Text>
          ) : (
            <Card flush>
              {events.slice(0, count).map((event) => (
                <EventRow key={event.id} event={event} deviceIds={[deviceId]} />
              ))}
              {events.length > count && (
                <Button kind="quiet" label="Show earlier events" onPress={() => setCount(count + EVENTS_IN_A_STEP)} />
              )}
            </Card>
          )
        }
      </ReadView>
    </>
  );
}

/** The trend and events sections of Device Detail, with their headers. */
export function DeviceTrends({ device, ...trend }: TrendProps): ReactNode {
  return (
    <Column>
      {device.channels.length > 0 && <Trend device={device} {...trend} />}
      <Events deviceId={device.id} />
    </Column>
  );
}
