import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLineValue, type Line } from '@/domain/graphs/lines';
import { PLOT_DEFAULTS } from '@/domain/graphs/schemas';

import { AsOf } from '../ReadView';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Drawing, useGraphLayout } from './Drawing';
import { useGraph } from './useGraph';

const HEIGHT = 48;

function describe(line: Line): string {
  const lowest = formatLineValue(line, Math.min(...line.points.map(({ min }) => min)));
  const highest = formatLineValue(line, Math.max(...line.points.map(({ max }) => max)));
  return `Last 24 hours: ${lowest} to ${highest}`;
}

/** A channel's last 24 hours with its thresholds. It keeps its height while it loads. */
export function Sparkline({ channelId }: { channelId: string }): ReactNode {
  const read = useGraph({ ...PLOT_DEFAULTS, channel_ids: [channelId], show_annotations: false });
  const { layout, onLayout } = useGraphLayout(read.data, HEIGHT, 0);
  const line = read.data?.lines.find(({ points }) => points.length > 0);
  const absence = read.failure ? 'The trend is not available right now' : 'Loading the trend…';
  return (
    <View>
      <View onLayout={onLayout} role={line && 'img'} aria-label={line && describe(line)} style={styles.plot}>
        {line ? (
          layout && <Drawing layout={layout} />
        ) : (
          <Text variant="caption" colour="muted" style={styles.absence}>
            {read.data ? 'No readings in the last 24 h' : absence}
          </Text>
        )}
      </View>
      <Row style={styles.ends}>
        <Text variant="caption" colour="muted">
          24 h ago
        </Text>
        <AsOf read={read} />
        <Text variant="caption" colour="muted">
          now
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: HEIGHT + 8, justifyContent: 'center' },
  absence: { textAlign: 'center' },
  ends: { justifyContent: 'space-between' },
});
