import type { Layer } from '@/domain/layers/schemas';

export interface LayerRow extends Pick<Layer, 'id' | 'name' | 'kind' | 'attribution' | 'bytes'> {
  org_id: string;
  /** Null for a layer that all members see. */
  site_id: string | null;
  /** JSON, as are the corners. */
  tiles: string;
  corners: string;
}

export interface LayerTables {
  layers: LayerRow;
  /** Made before its layer, with the same id, and swept away after it. `spared_until` covers the upload. */
  layer_contents: { id: string; file_id: string | null; spared_until: number };
  /** `tile` comes from `tileNumber`. */
  layer_tiles: { content_id: string; tile: number; bytes: Uint8Array };
}
