import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';

import type { Position } from '@/domain/devices/view';
import type { Site } from '@/domain/sites/schemas';

import { InsetMap } from './InsetMap';
import type { MapHandle } from './MapCanvas';
import { useEstateFeed } from './useEstateFeed';

const DISTRICT_ZOOM = 9;
const SITE_ZOOM = 14;
const FIELD_ZOOM = 16;

interface PositionPickerProps {
  value: Position | null;
  onChange(position: Position): void;
  /** Shows this site's areas and devices to place by. Without it, every site. */
  siteId?: string;
  height?: number;
}

/** A tap or a drag sets the position. The map follows one that is set in another way, such as by typing. */
export function PositionPicker({ value, onChange, siteId, height = 260 }: PositionPickerProps): ReactNode {
  const map = useRef<MapHandle>(null);
  const picked = useRef(value);
  const source = useEstateFeed({ siteFilter: useCallback((site: Site) => !siteId || site.id === siteId, [siteId]) });
  const zoom = siteId ? FIELD_ZOOM : DISTRICT_ZOOM;
  const { lat, lon } = value ?? {};

  useEffect(() => {
    if (lat === undefined || lon === undefined) map.current?.fit();
    else if (!isEqual({ lat, lon }, picked.current)) map.current?.setView({ lat, lon, zoom });
  }, [lat, lon, zoom, siteId]);

  function pick(position: Position): void {
    picked.current = position;
    onChange(position);
  }

  return (
    <InsetMap
      ref={map}
      label="Position on the map"
      source={source}
      height={height}
      initialView={value && { lat: value.lat, lon: value.lon, zoom: Math.max(zoom, SITE_ZOOM) }}
      marker={value}
      onTap={(_target, position) => pick(position)}
      onMarkerMove={pick}
    />
  );
}
