import { useState, type ComponentProps, type ReactNode } from 'react';

import { useSiteOptions } from '@/components/options';
import { Chip, Segmented } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { MultiSelect, Select } from '@/components/ui/Select';
import type { BulkChanges } from '@/domain/devices/calls';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countOf, formatInterval } from '@/domain/measures/format';
import { DAY, HOUR, SECOND, toIso } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { changeDevices } from '@/store/writes/devices';
import { tellOfChange } from '@/store/writes/fleet';

import { INTERVAL_HINT, intervalOptions, useGroupOptions } from './options';
import { TagsField } from './TagsField';

/** Each dialog serves one device or many. */
export interface ChangeProps {
  devices: DeviceProfile[];
  onChanged?(): void;
  onClose(): void;
}

export function nameOf(devices: DeviceProfile[]): string {
  return devices.length === 1 ? devices[0].name : countOf(devices.length, 'device');
}

function ChangeDialog({
  devices,
  changes,
  onChanged,
  ...dialog
}: ChangeProps & { changes: BulkChanges } & Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm'>): ReactNode {
  async function confirm(): Promise<void> {
    const ids = devices.map(({ id }) => id);
    tellOfChange(nameOf(devices), await changeDevices(ids, changes));
    onChanged?.();
  }
  return <ConfirmDialog {...dialog} onConfirm={confirm} />;
}

export function MoveDialog(props: ChangeProps): ReactNode {
  const [siteId, setSiteId] = useState<string>();
  return (
    <ChangeDialog
      {...props}
      title={`Move ${nameOf(props.devices)}`}
      confirmLabel="Move"
      disabled={!siteId}
      changes={{ site_id: siteId }}
    >
      <Select
        label="To site"
        hint="A device with a position of its own keeps it."
        options={useSiteOptions()}
        value={siteId}
        onChange={setSiteId}
      />
    </ChangeDialog>
  );
}

const DIRECTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
] as const;

function ListChangeDialog({ list, ...props }: ChangeProps & { list: 'tags' | 'group_ids' }): ReactNode {
  const [direction, setDirection] = useState<'add' | 'remove'>('add');
  const [entries, setEntries] = useState<string[]>([]);
  const groups = useGroupOptions();
  return (
    <ChangeDialog
      {...props}
      title={`${list === 'tags' ? 'Tag' : 'Group'} ${nameOf(props.devices)}`}
      confirmLabel="Apply"
      disabled={entries.length === 0}
      changes={{ [`${direction}_${list}`]: entries }}
    >
      <Segmented<'add' | 'remove'>
        label="Add or remove"
        options={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      {list === 'tags' ? (
        <TagsField value={entries} onChange={setEntries} />
      ) : (
        <MultiSelect
          label="Groups"
          hint="Groups that follow a filter choose their own members."
          options={groups}
          value={entries}
          onChange={setEntries}
        />
      )}
    </ChangeDialog>
  );
}

export const GroupDialog = (props: ChangeProps): ReactNode => <ListChangeDialog {...props} list="group_ids" />;
export const TagDialog = (props: ChangeProps): ReactNode => <ListChangeDialog {...props} list="tags" />;

export function IntervalDialog(props: ChangeProps): ReactNode {
  const [seconds, setSeconds] = useState<number>();
  return (
    <ChangeDialog
      {...props}
      title={`Interval of ${nameOf(props.devices)}`}
      confirmLabel="Set interval"
      disabled={!seconds}
      changes={{ expected_interval_s: seconds }}
    >
      <Select
        label="Reports every"
        hint={INTERVAL_HINT}
        options={intervalOptions()}
        value={seconds}
        onChange={setSeconds}
      />
    </ChangeDialog>
  );
}

const MAINTENANCE_LENGTHS = [HOUR, 4 * HOUR, DAY, 7 * DAY];

export function MaintenanceDialog(props: ChangeProps): ReactNode {
  const now = useNow();
  const [openedAt] = useState(now);
  const [until, setUntil] = useState(toIso(openedAt + 4 * HOUR));
  const isAhead = Date.parse(until) > now;
  return (
    <ChangeDialog
      {...props}
      title={`Put ${nameOf(props.devices)} in maintenance`}
      message="Readings are still recorded, but nobody is notified. Alerts that are still open at the end are announced then."
      confirmLabel="Start"
      disabled={!isAhead}
      changes={{ maintenance_until: until }}
    >
      <Row wrap>
        {MAINTENANCE_LENGTHS.map((length) => (
          <Chip
            key={length}
            label={formatInterval(length / SECOND)}
            selected={until === toIso(openedAt + length)}
            onPress={() => setUntil(toIso(openedAt + length))}
          />
        ))}
      </Row>
      <DateTimeField
        label="Until"
        value={until}
        onChange={setUntil}
        error={isAhead ? undefined : 'Choose a time in the future'}
      />
    </ChangeDialog>
  );
}

export function EndMaintenanceDialog(props: ChangeProps): ReactNode {
  return (
    <ChangeDialog
      {...props}
      title={`End maintenance of ${nameOf(props.devices)}?`}
      message="Notifications start again, and alerts that are still open are announced."
      confirmLabel="End now"
      changes={{ maintenance_until: null }}
    />
  );
}

export function ArchiveDialog(props: ChangeProps): ReactNode {
  return (
    <ChangeDialog
      {...props}
      title={`Archive ${nameOf(props.devices)}?`}
      message="An archived device keeps its history. It leaves the map, its alerts close, its rules stop and its key is refused until you restore it."
      confirmLabel="Archive"
      changes={{ archived: true }}
    />
  );
}

export function RestoreDialog(props: ChangeProps): ReactNode {
  return (
    <ChangeDialog
      {...props}
      title={`Restore ${nameOf(props.devices)}?`}
      message="A restored device returns to the map, and its key and rules work again."
      confirmLabel="Restore"
      changes={{ archived: false }}
    />
  );
}
