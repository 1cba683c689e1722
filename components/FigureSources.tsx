import type { ReactElement, ReactNode } from 'react';

import { splitChannelId } from '@/domain/devices/channelId';
import { withThousands } from '@/domain/measures/format';
import { getFigures, LEFT_OUT_REASONS, type Figure, type LeftOut, type Source } from '@/domain/sites/figures/calls';
import { figureText, sourceText, trendText } from '@/domain/sites/figures/describe';
import { FIGURES } from '@/domain/sites/figures/specs';
import { MINUTE } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useRead } from '@/hooks/useRead';
import { useUnits } from '@/hooks/useSession';

import { StatusPin } from './StatusPin';
import { Dialog } from './ui/Dialog';
import { Card } from './ui/Layout';
import { ListRow } from './ui/ListRow';
import { LongList } from './ui/LongList';
import { Text } from './ui/Text';

const LONG_LIST = 8;

function SourceRow({ entry, onOpen }: { entry: Source | LeftOut; onOpen(): void }): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const device = useEntity('devices', entry.device_id);
  if (!device) return null;
  const channel = device.channels.find(({ slot }) => slot === splitChannelId(entry.channel_id).slot);
  const remarks =
    'reason' in entry
      ? ['Left out', LEFT_OUT_REASONS[entry.reason]]
      : [trendText(entry, units), entry.gaps && 'Some readings are missing', entry.flagged && 'A jump was not counted'];
  return (
    <ListRow
      title={device.name}
      detail={[channel?.label, ...remarks].filter(Boolean).join(' · ')}
      leading={<StatusPin device={device} />}
      trailing={'reason' in entry ? undefined : <Text variant="value">{sourceText(entry, units)}</Text>}
      onPress={() => (onOpen(), navigation.navigate('DeviceDetail', { id: device.id }))}
    />
  );
}

interface FigureSourcesProps {
  siteId: string;
  areaId?: string;
  /** The figure with its first few sources, which is all that there is offline. */
  summary: Figure;
  onClose(): void;
}

/** How a key figure was worked out: the devices behind it, and those that had to be left out. */
export function FigureSources({ siteId, areaId, summary, onClose }: FigureSourcesProps): ReactNode {
  const isCut = summary.sources.length < summary.source_count || summary.left_out.length < summary.left_out_count;
  const whole = useRead(
    getFigures,
    isCut ? { params: { id: siteId }, query: { area_id: areaId, figure: summary.id } } : null,
    { everyMs: MINUTE },
  );
  const figure = whole.data?.figures[0] ?? summary;
  const entries = [...figure.sources, ...figure.left_out];
  const missing = figure.source_count + figure.left_out_count - entries.length;
  const long = entries.length > LONG_LIST;
  const { label, about } = FIGURES[figure.id];
  const row = (entry: Source | LeftOut): ReactElement => (
    <SourceRow key={entry.channel_id} entry={entry} onOpen={onClose} />
  );
  return (
    <Dialog title={`${label}: ${figureText(figure, useUnits())}`} holdsList={long} onClose={onClose}>
      <Text variant="small" colour="muted">
        {about}
      </Text>
      <Card flush fill={long}>
        {long ? <LongList data={entries} renderItem={({ item }) => row(item)} /> : entries.map(row)}
      </Card>
      {missing > 0 && (
        <Text variant="caption" colour="muted">
          {withThousands(missing)} more {whole.failure ? 'need a connection.' : 'are loading.'}
        </Text>
      )}
    </Dialog>
  );
}
