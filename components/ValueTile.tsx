import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { formatContents } from '@/domain/calculations/tanks';
import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { compassPoint } from '@/domain/measures/compass';
import { formatValue } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import { useEntity, useOpenAlerts } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';

import { useShownValue } from './DeviceRow';
import { Button } from './ui/Button';
import { Card, Row } from './ui/Layout';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const TILES_IN_A_ROW = 3;

interface TilesProps {
  device: DeviceProfile;
  /** For tiles that lie on a card or a sheet. */
  sunken?: boolean;
}

interface ValueTileProps extends TilesProps {
  channel: ChannelSpec;
  selected?: boolean;
  onPress?(): void;
}

/** What the bare number leaves unsaid. */
function remarkOn(value: number, channel: ChannelSpec, system: UnitSystem): string | undefined {
  const { quantity, kind, depth_cm: depth } = channel;
  if (quantity === 'wind_direction') return `From ${compassPoint(value)}`;
  if (quantity === 'rain' && kind === 'counter') return 'Running total';
  const labelSaysDepth = system === 'metric' && channel.label.endsWith(` ${depth} cm`);
  if (typeof depth === 'number' && !labelSaysDepth)
    return `${formatValue(depth, { quantity: 'distance', unit: 'cm', kind: 'gauge' }, system)} deep`;
  return formatContents(value, channel, system);
}

/** A channel's latest value, in the colour of its alert. A stale one is muted and shows its age. */
export function ValueTile({ device, channel, sunken, selected, onPress }: ValueTileProps): ReactNode {
  const { background, accentText } = usePalette();
  const { text, colour, age, stale } = useShownValue(device, channel);
  const value = useEntity('states', device.id)?.values[channel.slot];
  const system = useUnits();
  const remark = typeof value === 'number' && remarkOn(value, channel, system);
  const caption = [!stale && remark, age].filter(Boolean).join('\n');
  const face = (
    <Card
      gap="xs"
      style={[styles.face, sunken && { backgroundColor: background }, selected && { borderColor: accentText }]}
    >
      <Text variant="caption" colour="muted" numberOfLines={2}>
        {channel.label}
      </Text>
      <Text variant="figure" colour={colour}>
        {text}
      </Text>
      {!!caption && (
        <Text variant="caption" colour="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
  if (!onPress) return <View style={styles.tile}>{face}</View>;
  return (
    <Touchable aria-pressed={selected} accessibilityState={{ selected }} onPress={onPress} style={styles.tile}>
      {face}
    </Touchable>
  );
}

interface ValueTilesProps extends TilesProps {
  /** How many show before "Show all", besides those that are calculated, in breach or selected. */
  atFirst?: number;
  selected?: ChannelSpec;
  onSelect?(channel: ChannelSpec): void;
}

export function ValueTiles({ atFirst = 6, selected, onSelect, ...tile }: ValueTilesProps): ReactNode {
  const { id, channels } = tile.device;
  const [showsAll, setShowsAll] = useState(false);
  const inBreach = useOpenAlerts(id).map((alert) => alert.channel_id);
  const main = channels.filter(
    (channel, index) =>
      index < atFirst ||
      channel.calculation ||
      channel === selected ||
      inBreach.includes(channelIdOf(id, channel.slot)),
  );
  // A button is no shorter than the one row that it would hide.
  const shown = showsAll || channels.length - main.length <= TILES_IN_A_ROW ? channels : main;
  return (
    <>
      <Row wrap style={styles.tiles}>
        {shown.map((channel) => (
          <ValueTile
            key={channel.slot}
            channel={channel}
            selected={channel === selected}
            onPress={onSelect && (() => onSelect(channel))}
            {...tile}
          />
        ))}
      </Row>
      {shown.length < channels.length && (
        <Button kind="quiet" label={`Show all ${channels.length} values`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  face: { flexGrow: 1, paddingVertical: SPACE.s },
});
