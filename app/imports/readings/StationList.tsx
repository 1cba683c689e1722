import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { PickerDialog } from '@/components/ui/Select';
import type { ReadingResult } from '@/domain/loggers/calls';
import { useEstate } from '@/hooks/useEstate';

import type { SharedChoices } from './draft';
import { useDeviceOptions } from './useDeviceOptions';

const PAGE = 8;
const LEAVE_OUT = { value: '', label: 'Leave its rows out', icon: 'close' } as const;

interface StationListProps {
  stations: ReadingResult['mapping']['stations'];
  chosen: SharedChoices['stations'];
  onChoose(stations: SharedChoices['stations']): void;
}

/** Those without a device come first. */
export function StationList({ stations, chosen, onChoose }: StationListProps): ReactNode {
  const { devices } = useEstate('devices');
  const options = useDeviceOptions(LEAVE_OUT);
  const [shown, setShown] = useState(PAGE);
  const [open, setOpen] = useState<(typeof stations)[number]>();
  const matched = stations.filter((station) => station.device_id).length;
  return (
    <>
      <SectionHeader title="Stations" detail={`${matched} of ${stations.length} matched`} />
      <Card flush edge={matched < stations.length ? 'warning' : undefined}>
        {sortBy(stations, [(station) => Number(!!station.device_id)])
          .slice(0, shown)
          .map((station, place) => (
            <ListRow
              key={place}
              title={station.name || 'No name'}
              detail={
                station.device_id
                  ? `Goes to ${devices.get(station.device_id)?.name}`
                  : 'Left out until you choose its device'
              }
              onPress={() => setOpen(station)}
            />
          ))}
        {stations.length > shown && <Button kind="quiet" label="Show more" onPress={() => setShown(shown * 4)} />}
      </Card>
      {open && (
        <PickerDialog
          title={`Device for ${open.name}`}
          options={options}
          selected={[open.device_id ?? LEAVE_OUT.value]}
          onPick={(id) => onChoose({ ...chosen, [open.name]: id || null })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
