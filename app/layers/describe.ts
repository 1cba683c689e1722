import { compact } from 'es-toolkit';

import { formatBytes, LAYER_KINDS, type Layer } from '@/domain/layers/schemas';

export function describeLayer({ kind, tiles, bytes }: Layer): string {
  const zooms = tiles && `zoom ${tiles.min_zoom} to ${tiles.max_zoom}`;
  return compact([LAYER_KINDS[kind].label, zooms, formatBytes(bytes)]).join(' · ');
}
