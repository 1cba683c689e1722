import { intersection, union } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatClock } from '@/domain/clockText';
import { BADGES } from '@/domain/devices/badge';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { STATUS_INFO } from '@/domain/devices/status';
import { pinChannel } from '@/domain/map/measuring';
import { countOf, formatValue } from '@/domain/measures/format';
import { useEntity } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import type { MapTarget } from '@/map/protocol';
import { replica } from '@/store/estate/replica';
import { rollups } from '@/store/estate/rollups';

import { useColouredQuantity } from '../measure/useColouring';
import { RowList } from '../RowList';
import { useOverview } from '../OverviewProvider';
import type { Replay } from './useReplay';

interface PastRowProps extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'style'> {
  replay: Replay;
  device: DeviceProfile;
}

/** A device as it was in the frame. It shares no part with the live rows, which would show the present. */
export function PastRow({ replay: { statusReader, window }, device, ...row }: PastRowProps): ReactNode {
  const site = useEntity('sites', device.site_id);
  const units = useUnits();
  const channel = pinChannel(device.channels, useColouredQuantity());
  const value = statusReader.pinValueOf(device);
  const { badge = 'awaiting' } = statusReader.appearanceOf(device) ?? {};
  const appearance = badge ? BADGES[badge] : ({ ...STATUS_INFO.ok, tone: 'ok' } as const);
  const [problem] = statusReader.problemsOf(device, undefined, window.to);
  const began =
    problem?.since && `${problem.since === window.from ? 'at least ' : ''}${formatClock(problem.since, window.to)}`;
  return (
    <ListRow
      title={device.name}
      detail={[began ? `${problem.title} since ${began}` : appearance.label, site?.name].join(' · ')}
      leading={<Icon name={appearance.icon} colour={appearance.tone} />}
      trailing={<Text variant="value">{channel && value !== null && formatValue(value, channel, units)}</Text>}
      {...row}
    />
  );
}

export interface ReplayListProps {
  replay: Replay;
  /** The pins on a spot that was tapped, to list in place of the problems. */
  spot: MapTarget[] | undefined;
  onShow(target: MapTarget): void;
}

/** Worst first and then earliest first, so the top row is where the trouble began. */
export function usePastDevices({ replay, spot }: Pick<ReplayListProps, 'replay' | 'spot'>): {
  title: string;
  devices: DeviceProfile[];
} {
  const { problems } = useOverview();
  if (!spot) return { title: 'Problems at that time', devices: problems.map(({ device }) => device) };
  const onSpot = spot
    .flatMap(({ kind, id }) => (kind === 'site' ? rollups.site(id).devices : (replica.maps.devices.get(id) ?? [])))
    .filter((device) => replay.statusReader.appearanceOf(device));
  const troubled = intersection(
    problems.map(({ device }) => device),
    onSpot,
  );
  return { title: 'On this spot at that time', devices: union(troubled, onSpot) };
}

export function PastRows({
  replay,
  devices,
  onShow,
}: Omit<ReplayListProps, 'spot'> & { devices: DeviceProfile[] }): ReactNode {
  return (
    <RowList
      data={devices}
      extraData={replay}
      windowSize={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item: device }) => (
        <PastRow
          replay={replay}
          device={device}
          onPress={() => onShow({ kind: 'device', id: device.id })}
          style={styles.inset}
        />
      )}
    />
  );
}

export function ReplayList({ replay, spot, onShow }: ReplayListProps): ReactNode {
  const { title, devices } = usePastDevices({ replay, spot });
  if (!replay.history) return null;
  return (
    <View role="region" aria-label={title} style={styles.list}>
      <View style={styles.inset}>
        <SectionHeader title={title} detail={devices.length > 0 ? countOf(devices.length, 'device') : 'None'} />
      </View>
      <PastRows replay={replay} devices={devices} onShow={onShow} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, paddingTop: SPACE.s }, inset: { paddingHorizontal: SPACE.l } });
