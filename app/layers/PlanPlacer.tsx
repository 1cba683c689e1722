import { useState, type ReactNode } from 'react';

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

interface PlanPlacerProps {
  layer: Layer;
  corners: Corners;
  error?: string;
  onChange(corners: Corners): void;
}

export function PlanPlacer({ layer, corners, error, onChange }: PlanPlacerProps): ReactNode {
  const [corner, setCorner] = useState<keyof Corners>('top_left');
  const [typed, setTyped] = useState<string>();

  function place(position: Position | null, text?: string): void {
    setTyped(text);
    if (position) onChange({ ...corners, [corner]: position });
  }

  function choose(next: keyof Corners): void {
    setCorner(next);
    setTyped(undefined);
  }

  return (
    <>
      <Text variant="small" colour="muted">
        Put two corners of the image where they belong. It turns and grows to fit.
      </Text>
      <Segmented label="Corner" options={CORNERS} value={corner} onChange={choose} />
      <LayerMap
        layer={{ ...layer, corners }}
        marker={corners[corner]}
        onTap={(_target, position) => place(position)}
        onMarkerMove={place}
      />
      <TextField
        label="Coordinates of this corner"
        hint="Tap the map, drag the yellow pin, or type latitude and longitude."
        value={typed ?? formatPosition(corners[corner])}
        error={
          typed === undefined || parsePosition(typed) ? error : 'Enter latitude and longitude, like -34.18, 142.16'
        }
        autoCorrect={false}
        onChangeText={(text) => place(parsePosition(text), text)}
      />
    </>
  );
}
