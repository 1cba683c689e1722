import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRAPH_COLOURS } from '@/constants/graphColours';
import type { Palette } from '@/constants/theme';
import { splitChannelId } from '@/domain/devices/channelId';
import { hasFailed } from '@/domain/devices/view';
import { barCaption } from '@/domain/graphs/bars';
import { waterColour } from '@/domain/graphs/layout';
import { lineFigures, lineRemarks } from '@/domain/graphs/legend';
import { formatLineValue, pointAt, type Line } from '@/domain/graphs/lines';
import { foreignZoneName, formatSiteClock } from '@/domain/graphs/timeAxis';
import { markTone } from '@/domain/marks/wording';
import { formatNumber } from '@/domain/measures/format';
import { MINUTE } from '@/domain/time';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useThemeName } from '@/hooks/useTheme';
import { deviceTimeZone } from '@/store/platform/timeZone';

import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { GraphContent } from './useGraph';

interface LegendProps {
  content: GraphContent;
  /** The time under the finger or pointer. Without one, each line shows its last reading or its total. */
  cursor: number | undefined;
}

interface Readout {
  value?: number | null;
  caption?: string;
  colour?: keyof Palette;
}

function restingReadout(line: Line, { timeZone }: GraphContent, now: number, failed: boolean): Readout {
  const { stats, marks } = line;
  if (!stats) return { value: line.points.at(-1)?.value, caption: 'Last point' };
  if (line.isBars) return { value: stats.total, caption: 'Total' };
  if (stats.last === null || stats.last_at === null) return {};
  const at = Date.parse(stats.last_at);
  if (failed || now - at > line.freshFor)
    return { value: stats.last, caption: formatSiteClock(at, timeZone, now), colour: 'muted' };
  return { value: stats.last, colour: marks ? markTone(stats.last, marks, line.dueAt, now) : 'text' };
}

function readoutAt(cursor: number, line: Line, { period, timeZone }: GraphContent, now: number): Readout {
  const point = pointAt(line, cursor, (period.to - period.from) / 100);
  if (!point) return {};
  const { value, min, max } = point;
  if (line.isBars) return { value, caption: barCaption(point, timeZone) + (point.partial ? ', in part' : '') };
  const [low, high] = [min, max].map((end) => formatNumber(end, line.unit));
  const spread = line.kind !== 'state' && low !== high && `${low} to ${high}`;
  return { value, caption: [formatSiteClock(point.ts, timeZone, now), spread].filter(Boolean).join(' · ') };
}

/** A line's name and value. Without a swatch it is the heading of a graph that has no other line. */
export function LineRow({ line, swatch, content, cursor }: LegendProps & { line: Line; swatch?: string }): ReactNode {
  const now = useNow(MINUTE);
  const { deviceId, slot } = splitChannelId(line.channel_id);
  const state = useEntity('states', deviceId);
  const failed = !!state && hasFailed(state, slot);
  const { value, caption, colour } =
    cursor === undefined ? restingReadout(line, content, now, failed) : readoutAt(cursor, line, content, now);
  const hasValue = typeof value === 'number';
  return (
    <Row style={styles.line}>
      {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
      <Text variant={swatch ? 'small' : 'body'} numberOfLines={swatch ? 2 : 1} style={styles.name}>
        {line.name}
      </Text>
      <Text variant="caption" colour="muted">
        {hasValue ? caption : 'No readings'}
      </Text>
      {hasValue && (
        <Text variant={swatch ? 'value' : 'figure'} colour={colour}>
          {formatLineValue(line, value)}
        </Text>
      )}
    </Row>
  );
}

function Figures({ line }: { line: Line }): ReactNode {
  return (
    <Row wrap>
      {lineFigures(line).map(({ label, text }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${text}`} style={styles.figure}>
          <Text variant="caption" colour="muted">
            {label}
          </Text>
          <Text variant="value">{text}</Text>
        </View>
      ))}
    </Row>
  );
}

/** The figures that the line's own row does not already show. */
function figuresText(line: Line): string {
  const others = lineFigures(line).filter(({ label }) => label !== 'Last' && label !== 'Total');
  return others.map(({ label, text }) => `${label} ${text}`).join(' · ');
}

export function Legend(props: LegendProps): ReactNode {
  const { lines, water, subject, timeZone, period } = props.content;
  const colours = GRAPH_COLOURS[useThemeName()];
  const about = [subject, foreignZoneName(timeZone, deviceTimeZone(), period)].filter(Boolean).join(' · ');
  const footnote = [about, uniq(lines.flatMap(lineRemarks)).join(' ')].filter(Boolean).join('\n');
  return (
    <Column gap="s">
      {lines.length === 1 ? (
        <Figures line={lines[0]} />
      ) : (
        lines.map((line, index) => (
          <View key={line.channel_id}>
            <LineRow line={line} swatch={colours.lines[index]} {...props} />
            <Text variant="caption" colour="muted" style={styles.underName}>
              {figuresText(line)}
            </Text>
          </View>
        ))
      )}
      {water.map((line) => (
        <LineRow key={line.channel_id} line={line} swatch={waterColour(line, colours)} {...props} />
      ))}
      <Text variant="caption" colour="muted">
        {footnote}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 24 },
  swatch: { width: 14, height: 4, borderRadius: 2 },
  name: { flex: 1 },
  underName: { marginLeft: 22 },
  figure: { flexGrow: 1 },
});
