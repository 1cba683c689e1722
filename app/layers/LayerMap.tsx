import { useCallback, type ReactNode } from 'react';

import { InsetMap } from '@/components/map/InsetMap';
import type { MapCanvasProps } from '@/components/map/MapCanvas';
import { useEstateFeed } from '@/components/map/useEstateFeed';
import { useMapLayers } from '@/components/map/useMapLayers';
import { centreOf, spanOf, unproject, zoomFor } from '@/domain/layers/mercator';
import type { Layer } from '@/domain/layers/schemas';
import { reachOf } from '@/domain/layers/tiles';
import type { Site } from '@/domain/sites/schemas';

const HEIGHT = 340;

/** One layer as it would be saved, under the pins of its site. A plan lies on the packs that are switched on. */
export function LayerMap({ layer, ...props }: MapCanvasProps & { layer: Layer }): ReactNode {
  const { site_id: siteId } = layer;
  const siteFilter = useCallback((site: Site) => siteId === 'all' || site.id === siteId, [siteId]);
  const source = useEstateFeed({ siteFilter });
  const packs = useMapLayers().layers.filter(({ tiles }) => tiles && layer.kind === 'plan');
  const reach = reachOf(layer);
  const zoom = Math.max(zoomFor(spanOf(reach), 0.85 * HEIGHT), (layer.tiles?.min_zoom ?? 0) - 1);
  return (
    <InsetMap
      label={`Map of ${layer.name}`}
      height={HEIGHT}
      source={source}
      layers={[...packs, layer]}
      initialView={{ ...unproject(centreOf(reach)), zoom }}
      {...props}
    />
  );
}
