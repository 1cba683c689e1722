import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Page } from '@/domain/fields';
import { listLayers } from '@/domain/layers/calls';
import { LAYER_LIMITS, type Layer } from '@/domain/layers/schemas';
import { useEstate } from '@/hooks/useEstate';
import { useRead, type Read } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { useWithQueued } from '@/hooks/useWithQueued';
import { loadLayerFile } from '@/store/layers/files';

import type { MapCanvasProps } from './MapCanvas';

/** The layers that the user may see. Those of a deleted site go with it at once. */
export function useLayers(): Read<Layer[]> {
  const read: Read<Page<Layer>> = useRead(listLayers, { query: { limit: LAYER_LIMITS.layersInOrg } }, { cache: true });
  const estate = useEstate('sites');
  const items = useWithQueued(listLayers.path, read.data?.items, read.asOf);
  const data = useMemo(
    () => items.filter(({ site_id }) => site_id === 'all' || !estate.loaded || estate.sites.has(site_id)),
    [items, estate],
  );
  return { ...read, data: read.data && data };
}

/** The layers that are switched on, as props for a `MapCanvas`: the more detailed on top, and plans above all. */
export function useMapLayers(): Required<Pick<MapCanvasProps, 'layers' | 'loadLayerFile'>> {
  const { data } = useLayers();
  const hiddenIds = useAppSelector((state) => state.layers.hiddenIds);
  return useMemo(() => {
    const shown = data?.filter(({ id }) => !hiddenIds.includes(id)) ?? [];
    return { layers: sortBy(shown, [({ tiles }) => tiles?.max_zoom ?? Infinity]), loadLayerFile };
  }, [data, hiddenIds]);
}
