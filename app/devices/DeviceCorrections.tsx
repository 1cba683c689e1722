import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { Card, Column } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listCorrections, type Correction } from '@/domain/corrections/calls';
import { correctionSpan, correctionTitle } from '@/domain/corrections/wording';
import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import type { Site } from '@/domain/sites/schemas';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';
import { useWithQueued, type MaybePending } from '@/hooks/useWithQueued';
import { undoCorrection } from '@/store/writes/corrections';

import { EnterReadingDialog } from './EnterReadingDialog';

const SHOWN_AT_FIRST = 5;
const AS_SENT_AGAIN = 'These readings count again as they did before.';

const ACTIONS: Record<Correction['action'], { icon: IconName; onUndo: string }> = {
  exclude: { icon: 'eye-off-outline', onUndo: AS_SENT_AGAIN },
  offset: { icon: 'tune-vertical', onUndo: AS_SENT_AGAIN },
  drift: { icon: 'tune-vertical', onUndo: AS_SENT_AGAIN },
  convert: {
    icon: 'swap-horizontal',
    onUndo: 'The older readings get their numbers as sent back, but keep the new unit.',
  },
  enter: { icon: 'pencil-outline', onUndo: 'The reading is deleted.' },
};

interface CorrectionRowProps {
  correction: MaybePending<Correction>;
  channel: ChannelSpec;
  timeZone: string;
  mayUndo: boolean;
}

function CorrectionRow({ correction, channel, timeZone, mayUndo }: CorrectionRowProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const { icon, onUndo } = ACTIONS[correction.action];
  return (
    <>
      <ListRow
        icon={icon}
        title={correctionTitle(correction, channel.unit)}
        detail={[channel.label, correctionSpan(correction, timeZone), correction.reason, correction.pending]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          mayUndo &&
          correction.pending !== 'removal pending' && (
            <Button kind="quiet" label="Undo" onPress={() => setAsking(true)} />
          )
        }
      />
      {asking && (
        <ConfirmDialog
          title="Undo this?"
          message={onUndo}
          confirmLabel="Undo it"
          onConfirm={() => undoCorrection(correction.id, channel.label)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** What people have changed in a device's readings, or added to them. */
export function DeviceCorrections({ device, site }: { device: DeviceProfile; site: Site }): ReactNode {
  const mayCorrect = useHasRole('operator') && !site.shared_by;
  const [entering, setEntering] = useState(false);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const read = useRead(listCorrections, { query: { device_id: device.id, limit } }, { cache: true });
  const corrections = useWithQueued(listCorrections.path, read.data?.items, read.asOf).flatMap((correction) => {
    const channel = device.channels.find(({ slot }) => channelIdOf(device.id, slot) === correction.channel_id);
    return channel ? { correction, channel } : [];
  });
  if (corrections.length === 0 && (!mayCorrect || device.channels.length === 0)) return null;
  return (
    <Column>
      <SectionHeader
        title="Corrections"
        action={
          mayCorrect && <Button kind="quiet" icon="plus" label="Enter a reading" onPress={() => setEntering(true)} />
        }
      />
      {corrections.length === 0 ? (
        <Text variant="small" colour="muted">
          Drag across the graph to leave out a spike, or to correct an offset or a drift.
        </Text>
      ) : (
        <Card flush>
          {corrections.map((row) => (
            <CorrectionRow key={row.correction.id} {...row} timeZone={site.timezone} mayUndo={mayCorrect} />
          ))}
          {!!read.data?.next_cursor && limit < MAX_PAGE_SIZE && (
            <Button
              kind="quiet"
              label="Show earlier corrections"
              onPress={() => setLimit(Math.min(MAX_PAGE_SIZE, 6 * limit))}
            />
          )}
        </Card>
      )}
      {entering && <EnterReadingDialog device={device} onClose={() => setEntering(false)} />}
    </Column>
  );
}
