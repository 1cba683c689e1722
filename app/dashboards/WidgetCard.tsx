import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceRow } from '@/components/DeviceRow';
import { Graph, NoChannels } from '@/components/graphs/Graph';
import { AsOf, EstatePlaceholder } from '@/components/ReadView';
import { Menu, type MenuActions } from '@/components/ui/Dialog';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ValueTile } from '@/components/ValueTile';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { widgetTitle, type Widget } from '@/domain/dashboards/schemas';
import { channelName, findChannels } from '@/domain/graphs/channelSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';

function LatestValues({ widget }: { widget: Widget }): ReactNode {
  const navigation = useAppNavigation();
  const { devices, loaded } = useEstate('devices');
  const channels = findChannels(devices, widget.channel_ids);
  if (channels.length === 0) return loaded ? <NoChannels /> : <EstatePlaceholder />;
  return (
    <>
      <AsOf />
      {widget.type === 'value' ? (
        <Row wrap style={styles.tiles}>
          {channels.map(({ id, device, channel }) => (
            <View key={id} style={styles.tile}>
              <ValueTile
                sunken
                device={device}
                channel={{ ...channel, label: channelName(device, channel) }}
                onPress={() => navigation.navigate('DeviceDetail', { id: device.id })}
              />
            </View>
          ))}
        </Row>
      ) : (
        <View style={styles.rows}>
          {channels.map(({ id, device, channel }) => (
            <DeviceRow key={id} device={device} channel={channel} showSite />
          ))}
        </View>
      )}
    </>
  );
}

export function WidgetCard({ widget, actions = [] }: { widget: Widget; actions?: MenuActions }): ReactNode {
  const title = widgetTitle(widget);
  return (
    <Card gap="xs" style={styles.card}>
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {title}
        </Text>
        <Menu label={`Actions for ${title}`} actions={actions} />
      </Row>
      {widget.type === 'line' ? <Graph plot={widget} /> : <LatestValues widget={widget} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: SPACE.xs },
  header: { minHeight: TOUCH_TARGET, marginRight: -SPACE.m },
  title: { flex: 1 },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 140 },
  rows: { marginHorizontal: -SPACE.m },
});
