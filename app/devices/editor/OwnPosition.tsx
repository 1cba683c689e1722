import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { OffSiteNotice } from '@/components/map/OffSiteNotice';
import { PositionPicker } from '@/components/map/PositionPicker';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { formatPosition, parsePosition } from '@/domain/sites/coordinates';
import { useEntity } from '@/hooks/useEstate';

import type { DeviceForm } from './form';

export function OwnPosition({ form }: { form: DeviceForm }): ReactNode {
  const [siteId, lat, lon] = useWatch({ control: form.control, name: ['site_id', 'lat', 'lon'] });
  const site = useEntity('sites', siteId);
  const [typed, setTyped] = useState<string>();
  const { errors, isSubmitted } = form.formState;

  function place(position: { lat: number | null; lon: number | null }, text?: string): void {
    setTyped(text);
    for (const axis of ['lat', 'lon'] as const)
      form.setValue(axis, position[axis], { shouldDirty: true, shouldValidate: isSubmitted });
  }

  if (!site) return null;
  return (
    <>
      <Card flush>
        <ToggleRow
          label="Own position"
          detail={lat === null ? `Off: its pin stands at ${site.name}.` : 'Tap the map, or type the coordinates.'}
          value={lat !== null}
          onChange={(own) => place(own ? site : { lat: null, lon: null })}
        />
      </Card>
      {lat !== null && lon !== null && (
        <>
          <PositionPicker siteId={siteId} value={Number.isNaN(lat) ? null : { lat, lon }} onChange={place} />
          <TextField
            label="Coordinates"
            autoCorrect={false}
            error={(errors.lat ?? errors.lon) && 'Enter latitude and longitude, like -34.1855, 142.1625'}
            value={typed ?? formatPosition({ lat, lon })}
            onChangeText={(text) => place(parsePosition(text) ?? { lat: NaN, lon: NaN }, text)}
          />
          {!Number.isNaN(lat) && (
            <OffSiteNotice
              subject="device"
              position={{ lat, lon }}
              siteId={siteId}
              onChangeSite={(id) => form.setValue('site_id', id, { shouldDirty: true })}
            />
          )}
        </>
      )}
    </>
  );
}
