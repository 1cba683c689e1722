import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import type { Position } from '@/domain/devices/view';
import type { Area } from '@/domain/sites/schemas';

import { InsetMap } from './InsetMap';
import type { MapHandle } from './MapCanvas';
import { fixedSource } from './source';

interface PreviewMapProps {
  points?: readonly (Position & { name: string })[];
  areas?: readonly Pick<Area, 'name' | 'hectares' | 'geometry'>[];
  height?: number;
}

/** Plain points and boundaries that are not saved yet. It fits them anew whenever a list is a new object. */
export function PreviewMap({ points, areas, height = 280 }: PreviewMapProps): ReactNode {
  const map = useRef<MapHandle>(null);
  const source = useMemo(
    () =>
      fixedSource({
        sites: points?.map(({ lat, lon, name }, index) => [String(index), lat, lon, name, null]),
        areas: areas?.map((area, index) => ({ ...area, id: String(index), site_id: '' })),
      }),
    [points, areas],
  );
  useEffect(() => map.current?.fit(), [source]);
  return <InsetMap ref={map} label="Preview map" source={source} height={height} />;
}
