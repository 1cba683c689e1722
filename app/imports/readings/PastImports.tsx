import { useState, type ReactNode } from 'react';

import { useDeviceZone } from '@/components/graphs/useSiteZone';
import { ReadView } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/domain/clockText';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { listReadingImports, undoReadingImport, type ReadingImport } from '@/domain/loggers/calls';
import { countOf } from '@/domain/measures/format';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { refreshTopics, request } from '@/store/server/request';

import { daysText } from './wording';

const PAGE = 20;
const UNDO_STATES: Partial<Record<ReadingImport['state'], string>> = { undoing: 'Being undone', undone: 'Undone' };

function PastImport({ past, onUndone }: { past: ReadingImport; onUndone(): void }): ReactNode {
  const { id, filename, device_ids: deviceIds, accepted, from, to, state } = past;
  const [isAsking, setAsking] = useState(false);
  const device = useEntity('devices', deviceIds[0]);
  const zone = useDeviceZone(deviceIds[0]);
  const now = useNow();
  const readings = countOf(accepted, 'reading');
  const where = deviceIds.length === 1 ? (device?.name ?? 'A deleted device') : countOf(deviceIds.length, 'device');
  const lines = [
    [where, formatClock(past.created_at, now), state === 'unfinished' && 'Not finished'],
    [readings, from && to && daysText(from, to, zone)],
  ];
  async function undo(): Promise<void> {
    await request(undoReadingImport, { params: { id } });
    await refreshTopics();
    onUndone();
  }
  return (
    <>
      <ListRow
        title={filename}
        detail={lines.map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
        trailing={
          UNDO_STATES[state] ? (
            <Text variant="small" colour="muted">
              {UNDO_STATES[state]}
            </Text>
          ) : (
            <Button kind="quiet" label="Undo" onPress={() => setAsking(true)} />
          )
        }
      />
      {isAsking && (
        <ConfirmDialog
          danger
          title="Undo this import?"
          message={`This removes the ${readings} that ${filename} added, and any channel that it made and nothing else has fed. Other readings stay.`}
          confirmLabel="Undo import"
          onConfirm={undo}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PastImports({ deviceId, onUndone }: { deviceId: string | undefined; onUndone(): void }): ReactNode {
  const [shown, setShown] = useState(PAGE);
  const read = useRead(listReadingImports, { query: { device_id: deviceId, limit: MAX_PAGE_SIZE } });
  return (
    <>
      <SectionHeader title="Past imports" detail="Can be undone for 30 days" />
      <ReadView read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="small" colour="muted">
              No readings have been imported in the last 30 days.
            </Text>
          ) : (
            <Card flush>
              {items.slice(0, shown).map((past) => (
                <PastImport key={past.id} past={past} onUndone={onUndone} />
              ))}
              {items.length > shown && (
                <Button kind="quiet" label="Show earlier ones" onPress={() => setShown(shown + PAGE)} />
              )}
            </Card>
          )
        }
      </ReadView>
    </>
  );
}
