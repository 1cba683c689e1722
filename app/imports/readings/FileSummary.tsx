import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatMoment } from '@/domain/clockText';
import { isHousekeeping } from '@/domain/devices/arrivals';
import type { ReadingResult } from '@/domain/loggers/calls';

import { ColumnGraph } from './ColumnGraph';
import { ReadingCounts } from './ReadingCounts';

export function FileSummary({
  name,
  result,
  timeZone,
}: {
  name: string;
  result: ReadingResult;
  timeZone: string;
}): ReactNode {
  const { from, to, notes, skipped, mapping } = result;
  const drawable = mapping.columns.filter(({ count }) => count > 0);
  const main =
    drawable.find(({ column, quantity, min, max }) => min !== max && !isHousekeeping({ key: column, quantity })) ??
    drawable.at(0);
  return (
    <>
      <ReadingCounts files={[{ name, result }]} />
      {!main && skipped.length > 0 && (
        <Notice tone="warning" text={`No row can be used. Row ${skipped[0].row}: ${skipped[0].reason}.`} />
      )}
      {notes.length > 0 && <Notice text={notes.slice(0, 5).join(' ')} />}
      {main && from && to && (
        <Card gap="s">
          <Text variant="label">{main.label}</Text>
          <ColumnGraph column={main} timeZone={timeZone} />
          <Text variant="caption" colour="muted">
            {formatMoment(from, timeZone)} to {formatMoment(to, timeZone)}, site time
          </Text>
        </Card>
      )}
    </>
  );
}
