import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import type { Position } from '@/domain/devices/view';
import type { Line } from '@/domain/lines/schemas';
import type { Area } from '@/domain/sites/schemas';

import { InsetMap } from './InsetMap';
import type { MapHandle } from './MapCanvas';
import { fixedSource } from './source';

interface PreviewMapProps {
  points?: readonly (Position & { name: string })[];
  areas?: readonly Pick<Area, 'name' | 'hectares' | 'geometry'>[];
  lines?: readonly Pick<Line, 'name' | 'kind' | 'geometry'>[];
  height?: number;
}

/** Plain points, boundaries and lines that are not saved yet. It fits them anew whenever a list is a new object. */
export function PreviewMap({ points, areas, lines, height = 280 }: PreviewMapProps): ReactNode {
  const map = useRef<MapHandle>(null);
  const source = useMemo(
    () =>
      fixedSource({
        sites: points?.map(({ lat, lon, name }, index) => [String(index), lat, lon, name, null]),
        areas: areas?.map((area, index) => ({ ...area, id: String(index), site_id: '' })),
        lines: lines?.map((line, index) => ({ ...line, id: `line ${index}`, site_id: '' })),
      }),
    [points, areas, lines],
  );
  useEffect(() => map.current?.fit(), [source]);
  return <InsetMap ref={map} label="Preview map" source={source} height={height} />;
}
