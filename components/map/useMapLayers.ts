import type { MapCanvasProps } from './MapCanvas';

/** The layers that are switched on, as props for a `MapCanvas`. */
export function useMapLayers(): Pick<MapCanvasProps, 'layers' | 'loadLayerFile'> {
  return {};
}
