import { cloneDeep, isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { OffSiteNotice } from '@/components/map/OffSiteNotice';
import { Segmented } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Position } from '@/domain/devices/view';
import type { Corners, Layer } from '@/domain/layers/schemas';
import { formatPosition, parsePosition } from '@/domain/sites/coordinates';

import { LayerMap } from './LayerMap';

const CORNERS = [
  { value: 'top_left', label: 'Top left' },
  { value: 'bottom_right', label: 'Bottom right' },
] as const;

/** Stands for text that is no position, so that the form cannot be saved with what it read a letter earlier. */
const UNREADABLE: Position = { lat: NaN, lon: NaN };

interface PlanPlacerProps {
  layer: Layer;
  corners: Corners;
  error?: string;
  onChange(corners: Corners): void;
  onChangeSite(siteId: string): void;
}

export function PlanPlacer({ layer, corners, error, onChange, onChangeSite }: PlanPlacerProps): ReactNode {
  const [corner, setCorner] = useState<keyof Corners>('top_left');
  const [typed, setTyped] = useState<Partial<Record<keyof Corners, string>>>({});
  const unreadable = CORNERS.find(({ value }) => Number.isNaN(corners[value].lat));
  const [shown, setShown] = useState(() => cloneDeep(corners));
  if (!unreadable && !isEqual(shown, corners)) setShown(cloneDeep(corners));

  function place(position: Position | null, text?: string): void {
    setTyped({ ...typed, [corner]: text });
    onChange({ ...corners, [corner]: position ?? UNREADABLE });
  }

  return (
    <>
      <Text variant="small" colour="muted">
        Put two corners of the image where they belong. It turns and grows to fit.
      </Text>
      <Segmented<keyof Corners> label="Corner" options={CORNERS} value={corner} onChange={setCorner} />
      <LayerMap
        layer={{ ...layer, corners: shown }}
        marker={shown[corner]}
        onTap={(_target, position) => place(position)}
        onMarkerMove={place}
      />
      <TextField
        label="Coordinates of this corner"
        hint="Tap the map, drag the yellow pin, or type latitude and longitude."
        value={typed[corner] ?? formatPosition(corners[corner])}
        error={unreadable ? `${unreadable.label}: enter latitude and longitude, like -34.18, 142.16` : error}
        autoCorrect={false}
        onChangeText={(text) => place(parsePosition(text), text)}
      />
      <OffSiteNotice subject="plan" position={shown[corner]} siteId={layer.site_id} onChangeSite={onChangeSite} />
    </>
  );
}
