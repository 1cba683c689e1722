import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRAPH_COLOURS } from '@/constants/graphColours';
import { formatClock } from '@/domain/clockText';
import { formatLineValue, pointAt, type Line } from '@/domain/graphs/lines';
import { formatNumber } from '@/domain/measures/format';
import { MINUTE } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useThemeName } from '@/hooks/useTheme';

import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { GraphContent } from './useGraph';

interface LegendProps extends Pick<GraphContent, 'period'> {
  /** The time under the finger or pointer. Without one, each line shows its last value. */
  cursor: number | undefined;
}

function LegendValue({ line, cursor, period }: LegendProps & { line: Line }): ReactNode {
  const now = useNow(MINUTE);
  const point = cursor === undefined ? line.points.at(-1) : pointAt(line, cursor, (period.to - period.from) / 100);
  if (!point) {
    return (
      <Text variant="small" colour="muted">
        No readings
      </Text>
    );
  }
  const stale = cursor === undefined && period.to - point.ts > line.reach;
  const spread = cursor !== undefined && line.kind !== 'state' && point.min < point.max;
  return (
    <>
      <Text variant="caption" colour="muted">
        {stale && formatClock(point.ts, now)}
        {spread && `${formatNumber(point.min, line.unit)} to ${formatNumber(point.max, line.unit)}`}
      </Text>
      <Text variant="value" colour={stale ? 'muted' : 'text'}>
        {formatLineValue(line, point.value)}
      </Text>
    </>
  );
}

export function Legend({ lines, ...props }: LegendProps & { lines: Line[] }): ReactNode {
  const colours = GRAPH_COLOURS[useThemeName()].lines;
  return (
    <Column gap="xs">
      {lines.map((line, index) => (
        <Row key={line.channel_id}>
          <View style={[styles.swatch, { backgroundColor: colours[index] }]} />
          <Text variant="small" numberOfLines={2} style={styles.name}>
            {line.name}
          </Text>
          <LegendValue line={line} {...props} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 4, borderRadius: 2 },
  name: { flex: 1 },
});
