import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FONT_SIZE, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { formatClock } from '@/domain/clockText';
import { CHANNELS_GONE } from '@/domain/dashboards/schemas';
import { CATEGORIES } from '@/domain/graphs/annotations';
import { deviceIdsOf } from '@/domain/graphs/channelSearch';
import { spacedOut, type GraphLayout } from '@/domain/graphs/layout';
import type { Plot } from '@/domain/graphs/schemas';
import { MINUTE, toIso } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useHasRole } from '@/hooks/useSession';
import { useIsWide, usePalette } from '@/hooks/useTheme';

import { ReadView } from '../ReadView';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/States';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Drawing, useGraphLayout } from './Drawing';
import { EventRow } from './EventRow';
import { Legend } from './Legend';
import { useCursor } from './useCursor';
import { useGraph, type GraphContent } from './useGraph';

const PANEL_HEIGHT = 170;
const WIDE_PANEL_HEIGHT = 240;
/** Events closer than this share one icon, and are listed together. */
const MARKER_SPACING = 24;

interface CanvasProps {
  content: GraphContent;
  layout: GraphLayout;
  deviceIds: string[];
}

function Canvas({ content: { lines, period, subject }, layout, deviceIds }: CanvasProps): ReactNode {
  const { frame, x, markers } = layout;
  const navigation = useAppNavigation();
  const mayAnnotate = useHasRole('operator');
  const palette = usePalette();
  const now = useNow(MINUTE);
  const [cursor, cursorHandlers] = useCursor(x.invert);
  const [openId, setOpenId] = useState<string>();
  const openAt = markers.find(({ annotation }) => annotation.id === openId)?.left ?? Infinity;
  const plotBox = { top: frame.top, height: frame.bottom - frame.top };

  function addEventAt(position: number): void {
    navigation.navigate('EventEditor', { deviceIds: deviceIds.join(), at: toIso(Math.floor(x.invert(position))) });
  }

  return (
    <Column gap="s">
      <View>
        <Pressable
          role="img"
          aria-label={`Graph of ${lines.map(({ name }) => name).join(', ')}`}
          tabIndex={-1}
          {...cursorHandlers}
          onLongPress={mayAnnotate ? ({ nativeEvent }) => addEventAt(nativeEvent.locationX) : undefined}
        >
          <Drawing layout={layout} />
        </Pressable>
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
      <Row>
        <Text variant="caption" colour="muted" numberOfLines={1} style={styles.subject}>
          {subject}
        </Text>
        <Text variant="caption" colour={cursor === undefined ? 'muted' : 'text'}>
          {cursor === undefined ? 'Last point' : `At ${formatClock(cursor, now)}`}
        </Text>
      </Row>
      <Legend lines={lines} period={period} cursor={cursor} />
    </Column>
  );
}

function LiveGraph({ plot }: { plot: Plot }): ReactNode {
  const read = useGraph(plot);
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
          layout && <Canvas key={JSON.stringify(plot.range)} content={content} layout={layout} deviceIds={deviceIds} />
        }
      </ReadView>
    </Column>
  );
}

export function NoChannels(): ReactNode {
  return <Notice tone="warning" text={CHANNELS_GONE} />;
}

/** Live lines on one time axis, with values under the finger or pointer. A long press adds an event. */
export function Graph({ plot }: { plot: Plot }): ReactNode {
  return plot.channel_ids.length > 0 ? <LiveGraph plot={plot} /> : <NoChannels />;
}

const styles = StyleSheet.create({
  graph: { minHeight: PANEL_HEIGHT + 100 },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  empty: { left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  subject: { flex: 1 },
  event: { marginHorizontal: -SPACE.m },
});
