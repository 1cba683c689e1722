import { minBy } from 'es-toolkit';

import { TOUCH_TARGET } from '@/constants/theme';
import { boxAt, distance, overlaps, type Point } from '@/domain/layers/mercator';

import { toCanvas } from '../frame';
import type { Marker } from '../model/markers';
import type { Scene } from '../model/scene';
import { areaContains, siteOf, type Area, type Cluster, type Feature } from '../model/features';

function areaAt({ areas }: Scene, point: Point): Area | undefined {
  return areas.findLast(({ area }) => areaContains(area, point))?.area;
}

/** What a tap at this point of the world means: the marker under it, else one that a thumb would cover, else an area. */
export function hitAt(scene: Scene, point: Point): Feature | Cluster | undefined {
  const at = toCanvas(scene.frame, point);
  const away = (marker: Marker): number => distance(marker, at);
  const withinThumb = scene.markers.filter((marker) => away(marker) <= Math.max(marker.radius + 6, TOUCH_TARGET / 2));
  const marker = withinThumb.findLast((candidate) => away(candidate) <= candidate.radius) ?? minBy(withinThumb, away);
  if (marker) return marker.member ?? marker.cluster;
  const title = scene.names.find(({ feature, box }) => feature.kind === 'site' && overlaps(box, boxAt(at, 12)));
  return title?.feature ?? areaAt(scene, point);
}

export function siteIdNear(scene: Scene, point: Point): string | null {
  const at = toCanvas(scene.frame, point);
  const nearest = minBy(scene.markers, (marker) => distance(marker, at));
  return areaAt(scene, point)?.site_id ?? (nearest ? siteOf(nearest.member ?? nearest.cluster.members[0]).id : null);
}
