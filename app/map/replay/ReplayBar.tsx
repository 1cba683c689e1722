import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { Notice, Progress } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/domain/clockText';
import { MAX_REPLAYED_CHANNELS } from '@/domain/map/replay';
import { countOf } from '@/domain/measures/format';
import { useEntity } from '@/hooks/useEstate';
import { useIsWide } from '@/hooks/useTheme';
import type { MapTarget } from '@/map/protocol';

import { MapCard } from '../MapCard';
import { useOverview } from '../OverviewProvider';
import { ReplayDrawer } from './ReplayDrawer';
import { PastRow, type ReplayListProps } from './ReplayList';
import { Timeline } from './Timeline';

const SPAN_OPTIONS = [
  { value: '24h', label: '24 hours' },
  { value: '7d', label: '7 days' },
] as const;

export function ReplayBar({
  replay,
  spot,
  selected,
  onShow,
}: ReplayListProps & { selected: MapTarget | null }): ReactNode {
  const { history, failure, frame, playing, window, change } = replay;
  const device = useEntity('devices', selected?.kind === 'device' ? selected.id : null);
  const wide = useIsWide();
  const { counts } = useOverview();
  const atEnd = frame === window.frames - 1;
  const step = (by: number): void => change({ frame: frame + by, playing: false });
  return (
    <MapCard role="group" aria-label="Replay controls">
      {history && counts.total === 0 && (
        <Text variant="small" colour="muted">
          No device had begun to report. Move the slider to a later time.
        </Text>
      )}
      {!wide && counts.total > 0 && <ReplayDrawer key={spot?.[0].id} replay={replay} spot={spot} onShow={onShow} />}
      {history && device && <PastRow replay={replay} device={device} style={styles.device} />}
      {failure && (
        <Notice tone="warning" text={failure.message}>
          <Button kind="secondary" label="Try again" onPress={replay.reload} />
        </Notice>
      )}
      {!history && !failure && <Progress label="Loading the history…" />}
      {history && (
        <Column gap="none">
          <Timeline replay={replay} history={history} />
          <Row style={styles.ends}>
            {[window.from, window.to].map((time) => (
              <Text key={time} variant="caption" colour="muted">
                {formatClock(time, window.to)}
              </Text>
            ))}
          </Row>
        </Column>
      )}
      <Row wrap style={styles.apart}>
        <Row gap="xs">
          <IconButton
            active
            icon={playing ? 'pause' : 'play'}
            label={playing ? 'Pause' : 'Play'}
            disabled={!history}
            onPress={() => change({ playing: !playing, frame: atEnd && !playing ? 0 : frame })}
          />
          <IconButton icon="chevron-left" label="Earlier" disabled={!history || frame === 0} onPress={() => step(-1)} />
          <IconButton icon="chevron-right" label="Later" disabled={!history || atEnd} onPress={() => step(1)} />
        </Row>
        <Segmented
          label="Length of the replay"
          options={SPAN_OPTIONS}
          value={replay.span}
          onChange={(span) => change({ span, frame: 0, playing: false })}
        />
      </Row>
      {replay.partial && (
        <Text variant="caption" colour="muted">
          Values are shown for the {countOf(MAX_REPLAYED_CHANNELS, 'device')} nearest the middle of the map.
        </Text>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  device: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  apart: { justifyContent: 'space-between' },
  ends: { justifyContent: 'space-between', marginTop: -8, pointerEvents: 'none' },
});
