import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import type { ChannelSpec } from '@/domain/devices/schemas';
import type { ColumnChoice, ImportedColumn, ReadingResult } from '@/domain/loggers/calls';
import { countOf } from '@/domain/measures/format';
import { QUANTITIES } from '@/domain/measures/quantities';
import { DIMENSIONS } from '@/domain/measures/units';

import type { SharedChoices } from './draft';
import { ColumnGraph } from './ColumnGraph';
import { valuesText } from './wording';

const SHOWN_AT_FIRST = 12;

export interface ColumnProps {
  columns: ImportedColumn[];
  chosen: SharedChoices['columns'];
  onChoose(columns: SharedChoices['columns']): void;
}

function unitOptions({ unit, quantity }: ImportedColumn): Option<string>[] {
  const likely = quantity ? DIMENSIONS[QUANTITIES[quantity].dimension] : [];
  const symbols = [...likely, ...Object.values(DIMENSIONS).flat()].map(({ symbol }) => symbol);
  return uniq([unit ?? '', ...symbols]).map((value) => ({ value, label: value || 'No unit' }));
}

function channelOptions({ column }: ImportedColumn, channels: ChannelSpec[]): Option<string | null>[] {
  return [
    ...(channels.some(({ key }) => key === column)
      ? []
      : [{ value: column, label: 'A new channel', icon: 'plus' as const }]),
    { value: null, label: 'Leave it out', icon: 'close' },
    ...channels
      .filter(({ calculation }) => !calculation)
      .map(({ key, label, unit }) => ({ value: key, label, detail: unit })),
  ];
}

function detailOf(column: ImportedColumn, channels: ChannelSpec[]): string {
  const channel = channels.find(({ key }) => key === column.channel);
  return column.left_out ?? `${valuesText(column)} · ${channel ? `Adds to ${channel.label}` : 'New channel'}`;
}

interface ColumnListProps extends ColumnProps {
  unused: ReadingResult['mapping']['unused'];
  /** Those of the first station's device. */
  channels: ChannelSpec[];
  timeZone: string;
}

export function ColumnList({ columns, unused, channels, timeZone, chosen = {}, onChoose }: ColumnListProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [openName, setOpenName] = useState<string>();
  const open = columns.find(({ column }) => column === openName);
  const close = (): void => setOpenName(undefined);
  const choose = ({ column }: ImportedColumn, choice: ColumnChoice): void =>
    onChoose({ ...chosen, [column]: { ...chosen[column], ...choice } });
  const choice = open && { unit: open.unit ?? '', channel: open.channel, ...chosen[open.column] };
  return (
    <>
      <SectionHeader title="Columns" detail={String(columns.length)} />
      <Card flush>
        {(showsAll ? columns : columns.slice(0, SHOWN_AT_FIRST)).map((column) => (
          <ListRow
            key={column.column}
            title={column.label}
            colour={column.left_out ? 'muted' : undefined}
            detail={detailOf(column, channels)}
            onPress={() => setOpenName(column.column)}
          />
        ))}
        {!showsAll && columns.length > SHOWN_AT_FIRST && (
          <Button kind="quiet" label={`Show all ${columns.length}`} onPress={() => setShowsAll(true)} />
        )}
      </Card>
      {unused.length > 0 && (
        <Text variant="caption" colour="muted">
          Not readings: {unused.map(({ column }) => column).join(', ')}
        </Text>
      )}
      {open && choice && (
        <Dialog title={open.label} onClose={close} footer={<Button fill label="Done" onPress={close} />}>
          <Text variant="small" colour="muted">
            {open.column} · {countOf(open.count, 'reading')}
          </Text>
          <ColumnGraph column={open} timeZone={timeZone} />
          <Select
            label="Unit in the file"
            options={unitOptions(open)}
            value={choice.unit}
            onChange={(unit) => choose(open, { unit })}
          />
          <Select
            label="Goes to"
            hint="Values are converted to the channel's unit."
            options={channelOptions(open, channels)}
            value={choice.channel}
            onChange={(channel) => choose(open, { channel })}
          />
        </Dialog>
      )}
    </>
  );
}
