import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { formatContents } from '@/domain/calculations/tanks';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { useEntity } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';

import { useShownValue } from './DeviceRow';
import { Card, Row } from './ui/Layout';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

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

/** A channel's latest value, in the colour of its alert. A stale one is muted and shows its age. */
export function ValueTile({ device, channel, sunken, selected, onPress }: ValueTileProps): ReactNode {
  const { background, accentText } = usePalette();
  const { text, colour, age, stale } = useShownValue(device, channel);
  const value = useEntity('states', device.id)?.values[channel.slot];
  const system = useUnits();
  const contents = typeof value === 'number' && formatContents(value, channel, system);
  const caption = [!stale && contents, age].filter(Boolean).join('\n');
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

export function ValueTiles({ limit, ...tile }: TilesProps & { limit?: number }): ReactNode {
  return (
    <Row wrap style={styles.tiles}>
      {tile.device.channels.slice(0, limit).map((channel) => (
        <ValueTile key={channel.slot} channel={channel} {...tile} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  face: { flexGrow: 1, paddingVertical: SPACE.s },
});
