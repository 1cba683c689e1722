import { isEqual, uniq } from 'es-toolkit';
import type { Map as LeafletMap } from 'leaflet';

import { unproject } from '@/domain/layers/mercator';

import { emit } from '../bridge';
import type { Scene } from '../model/scene';
import { siteOf } from '../model/features';
import type { World } from '../model/world';
import type { InSight } from '../protocol';
import { fromLatLng } from './leaflet';

export function reportView(map: LeafletMap): void {
  emit({ type: 'view', view: { ...unproject(fromLatLng(map, map.getCenter())), zoom: map.getZoom() } });
}

/** Tells the app what is in sight if that differs from `before`, and drops the labels that it will stop sending. */
export function reportInSight({ markers }: Scene, world: World, before: InSight | undefined): InSight {
  const members = markers.flatMap(({ member }) => member ?? []);
  const inSight = {
    siteIds: uniq(members.map((member) => siteOf(member).id)).sort(),
    deviceIds: members.flatMap(({ kind, id }) => (kind === 'device' ? id : [])).sort(),
  };
  if (isEqual(inSight, before)) return inSight;
  const kept = new Set(inSight.deviceIds);
  for (const id of world.labels.keys()) if (!kept.has(id)) world.labels.delete(id);
  emit({ type: 'inSight', ...inSight });
  return inSight;
}
