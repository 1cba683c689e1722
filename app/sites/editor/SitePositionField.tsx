import { useState, type ReactNode } from 'react';

import { PositionPicker } from '@/components/map/PositionPicker';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import type { Position } from '@/domain/devices/view';
import { formatPosition, parsePosition } from '@/domain/sites/coordinates';
import { useAction } from '@/hooks/useAction';

import { findMyLocation } from './myLocation';

/** A phone that may give only an approximate location is out by kilometres. */
const ROUGH_FIX_M = 200;

interface SitePositionFieldProps {
  /** The coordinates as typed. */
  value: string;
  error?: string;
  onChange(text: string): void;
}

function inWords({ lat, lon }: Position): string {
  return `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'south' : 'north'}, ${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'west' : 'east'}`;
}

/** Coordinates that are typed, taken from where the user stands, or picked on a map. */
export function SitePositionField({ value, error, onChange }: SitePositionFieldProps): ReactNode {
  const position = parsePosition(value);
  const [caution, setCaution] = useState<string>();

  function change(text: string): void {
    setCaution(undefined);
    onChange(text);
  }
  const [locate, locating] = useAction(async () => {
    try {
      const fix = await findMyLocation();
      change(formatPosition(fix));
      if ((fix.accuracyM ?? 0) > ROUGH_FIX_M) setCaution('This is only a rough location. Check the pin on the map.');
    } catch (failure) {
      setCaution(`${(failure as Error).message} Tap the map or type the coordinates instead.`);
    }
  });

  return (
    <Column gap="s">
      <TextField
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint={position ? inWords(position) : 'Type or paste them in decimals or degrees and minutes, or tap the map.'}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        onChangeText={change}
      />
      <Button kind="secondary" icon="crosshairs-gps" label="Use my location" busy={locating} onPress={locate} />
      {!!caution && <Notice tone="warning" text={caution} />}
      <PositionPicker height={220} value={position} onChange={(picked) => change(formatPosition(picked))} />
    </Column>
  );
}
