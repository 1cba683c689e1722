import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FONT_SIZE, SPACE, tint, TOUCH_TARGET } from '@/constants/theme';
import { CHANNELS_GONE } from '@/domain/dashboards/schemas';
import { CATEGORIES } from '@/domain/graphs/annotations';
import { deviceIdsOf } from '@/domain/graphs/channelSearch';
import { spacedOut, type GraphLayout } from '@/domain/graphs/layout';
import type { FixedRange, Range } from '@/domain/graphs/ranges';
import type { Plot } from '@/domain/graphs/schemas';
import { toIso } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';
import { useIsWide, usePalette } from '@/hooks/useTheme';

import { MarkHandles } from '../marks/MarkHandles';
import { ReadView } from '../ReadView';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/States';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Drawing, useGraphLayout } from './Drawing';
import { EventRow } from './EventRow';
import { Legend, LineRow } from './Legend';
import { SpanDialog } from './SpanDialog';
import { useCursor } from './useCursor';
import { useGraph, type GraphContent } from './useGraph';
import { SIDEWAYS_DRAG, useSelection } from './useSelection';
import { useZoom } from './useZoom';

const PANEL_HEIGHT = 170;
const WIDE_PANEL_HEIGHT = 240;
/** Events closer than this share one icon, and are listed together. */
const MARKER_SPACING = 24;

interface CanvasProps {
  content: GraphContent;
  layout: GraphLayout;
  deviceIds: string[];
  onZoom(range: FixedRange): void;
}

function Canvas({ content, layout, deviceIds, onZoom }: CanvasProps): ReactNode {
  const { lines, period } = content;
  const { frame, x, markers } = layout;
  const navigation = useAppNavigation();
  const mayAnnotate = useHasRole('operator');
  const palette = usePalette();
  const timeAt = (position: number): number => Math.min(period.to, Math.floor(x.invert(position)));
  const [cursor, cursorHandlers] = useCursor(timeAt);
  const selection = useSelection(timeAt);
  const [followUp, setFollowUp] = useState<ReactNode>();
  const [openId, setOpenId] = useState<string>();
  const openAt = markers.find(({ annotation }) => annotation.id === openId)?.left ?? Infinity;
  const plotBox = { top: frame.top, height: frame.bottom - frame.top };

  function addEventAt(position: number): void {
    navigation.navigate('EventEditor', { deviceIds: deviceIds.join(), at: toIso(timeAt(position)) });
  }

  return (
    <Column gap="s">
      {lines.length === 1 && <LineRow line={lines[0]} content={content} cursor={cursor} />}
      <View>
        <View {...selection.handlers} style={SIDEWAYS_DRAG}>
          <Pressable
            role="img"
            aria-label={`Graph of ${lines.map(({ name }) => name).join(', ')}`}
            tabIndex={-1}
            {...cursorHandlers}
            onLongPress={mayAnnotate ? ({ nativeEvent }) => addEventAt(nativeEvent.locationX) : undefined}
          >
            <Drawing layout={layout} />
          </Pressable>
        </View>
        {selection.span && (
          <View
            style={[
              styles.overlay,
              styles.selection,
              plotBox,
              { left: x(selection.span.from), width: x(selection.span.to) - x(selection.span.from) },
              { borderColor: palette.accentText, backgroundColor: tint(palette.accent) },
            ]}
          />
        )}
        <MarkHandles layout={layout} channelId={lines[0].channel_id} />
        {lines.every(({ points }) => points.length === 0) && (
          <View style={[styles.overlay, styles.empty, plotBox]}>
            <Text variant="small" colour="muted">
              No readings in this range
            </Text>
          </View>
        )}
        {cursor !== undefined && (
          <View style={[styles.overlay, plotBox, { left: x(cursor), width: 1, backgroundColor: palette.text }]} />
        )}
        {spacedOut(markers, MARKER_SPACING).map(({ annotation: { id, category, text }, left }) => (
          <Touchable
            key={id}
            aria-label={`${CATEGORIES[category].label} event: ${text}`}
            aria-expanded={id === openId}
            onPress={() => setOpenId(id === openId ? undefined : id)}
            style={[styles.marker, { left: left - TOUCH_TARGET / 2, top: frame.top - TOUCH_TARGET / 2 - 10 }]}
          >
            <Icon name={CATEGORIES[category].icon} size={18} colour="accentText" />
          </Touchable>
        ))}
      </View>
      {markers
        .filter(({ left }) => left >= openAt && left < openAt + MARKER_SPACING)
        .map(({ annotation }) => (
          <View key={annotation.id} style={styles.event}>
            <EventRow event={annotation} deviceIds={deviceIds} />
          </View>
        ))}
      <Legend content={content} cursor={cursor} />
      {selection.span && selection.isChosen && (
        <SpanDialog
          content={content}
          span={selection.span}
          onZoom={onZoom}
          onFollowUp={setFollowUp}
          onClose={selection.clear}
        />
      )}
      {followUp}
    </Column>
  );
}

interface GraphProps {
  plot: Plot;
  /** Told of a zoom, where the screen shows the range too. */
  onRange?(range: Range): void;
}

function LiveGraph({ plot, onRange }: GraphProps): ReactNode {
  const { range, zoomIn, zoomOut } = useZoom(plot.range, onRange);
  const [asSent, setAsSent] = useState(false);
  const read = useGraph({ ...plot, range }, asSent);
  const { layout, onLayout } = useGraphLayout(
    read.data,
    useIsWide() ? WIDE_PANEL_HEIGHT : PANEL_HEIGHT,
    FONT_SIZE.caption,
  );
  const deviceIds = deviceIdsOf(plot.channel_ids);
  if (read.data?.lines.length === 0) return <NoChannels />;
  return (
    <Column gap="xs" onLayout={onLayout} style={styles.graph}>
      <ReadView read={read}>
        {(content) =>
          layout && (
            <Canvas
              key={JSON.stringify(range)}
              content={content}
              layout={layout}
              deviceIds={deviceIds}
              onZoom={zoomIn}
            />
          )
        }
      </ReadView>
      {(asSent || read.data?.lines.some(({ corrected }) => corrected.length > 0)) && (
        <Row>
          <Chip icon="eye-outline" label="Show as sent" selected={asSent} onPress={() => setAsSent(!asSent)} />
        </Row>
      )}
      {zoomOut && <Button kind="quiet" icon="magnify-minus-outline" label="Zoom out" onPress={zoomOut} />}
    </Column>
  );
}

export function NoChannels(): ReactNode {
  return <Notice tone="warning" text={CHANNELS_GONE} />;
}

/** Live lines with values under the finger. A drag selects a span, and a long press adds an event. */
export function Graph(props: GraphProps): ReactNode {
  return props.plot.channel_ids.length > 0 ? <LiveGraph {...props} /> : <NoChannels />;
}

const styles = StyleSheet.create({
  graph: { minHeight: PANEL_HEIGHT + 100 },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  empty: { left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  selection: { borderLeftWidth: 1, borderRightWidth: 1 },
  event: { marginHorizontal: -SPACE.m },
});
